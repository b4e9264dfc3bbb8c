package catalog_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/catalog"
)

// loadStore returns the store of a replica that does not poll.
func loadStore(t *testing.T, s *apitest.Server) *catalog.Store {
	t.Helper()
	store, err := catalog.LoadStore(t.Context(), s.DB)
	require.NoError(t, err)
	return store
}

func TestPollChanges_BringsAPublishToAnotherReplica(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	replica := s.StartReplica()

	s.PublishStudy("glucosa")

	expectedETag := s.Anonymous.Get("/studies").Header.Get("ETag")
	assert.Eventually(t, func() bool {
		return replica.Anonymous.Get("/studies").Header.Get("ETag") == expectedETag
	}, time.Minute, 50*time.Millisecond)
}

func TestGetSnapshotWith_FindsAStudyJustPublishedOnAnotherReplica(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	store := loadStore(t, s)
	s.PublishStudy("glucosa", func(study *api.StudyInput) { study.Active = false })

	snapshot, err := store.GetSnapshotWith(t.Context(), []string{"glucosa"})

	require.NoError(t, err)
	study, found := snapshot.FindStudy("glucosa")
	require.True(t, found)
	assert.Equal(t, int64(9500), study.PriceCentavos)
}

func TestGetSnapshotWith_FindsABranchJustPublishedOnAnotherReplica(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	store := loadStore(t, s)
	s.PublishBranch("tijuana", func(branch *api.BranchInput) { branch.TimeZone = "America/Tijuana" })

	snapshot, err := store.GetSnapshotWith(t.Context(), nil, "tijuana")

	require.NoError(t, err)
	branch, found := snapshot.FindBranch("tijuana")
	require.True(t, found)
	assert.Equal(t, "America/Tijuana", branch.Location.String())
}

func TestRefreshSnapshot_MissesNoParallelPublish(t *testing.T) {
	t.Parallel()
	const studyCount = 60
	s := apitest.New(t)
	replicas := []*apitest.Server{s, s.StartReplica()}

	statuses := apitest.SendParallel(studyCount, func(index int) *apitest.Response {
		return replicas[index%2].Lab.Put(fmt.Sprintf("/lab/studies/study-%d", index), apitest.NewStudyInput("Estudio"))
	})
	s.PublishBranch("del-valle")

	require.Equal(t, map[int]int{http.StatusNoContent: studyCount}, statuses)
	assert.Len(t, listStudies(s), studyCount)
}
