package file_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/file"
	"aclara.mx/server/internal/storage"
)

const expiredAge = file.UnattachedLifetime + time.Second

func assertDeleted(t *testing.T, s *apitest.Server, key string) {
	t.Helper()
	for _, objectKey := range []string{file.GetObjectKey(key), "revoked/" + key} {
		_, err := s.App.Bucket.Head(t.Context(), objectKey)
		assert.ErrorIs(t, err, storage.ErrNotFound, objectKey)
	}
}

func TestDeleteUnattached_DeletesAnExpiredUpload(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	key := *s.UploadPDF()
	s.Clock.Advance(expiredAge)

	s.RunJob(file.UnattachedJobName)

	assertDeleted(t, s, key)
}

func TestDeleteUnattached_KeepsAnUploadForItsWholeLifetime(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.NewOrder(nil)
	s.Clock.Advance(file.UnattachedLifetime)

	s.RunJob(file.UnattachedJobName)

	order.SendNextRevision().RequireStatus(http.StatusOK)
}

func TestDeleteUnattached_KeepsBothFilesOfACorrectedResult(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.PublishOrder(ana)
	replacedKey := *order.Studies[0].ResultFileKey
	order.Studies[0].ResultFileKey = s.UploadPDF()
	order.Publish()
	s.Clock.Advance(expiredAge)

	s.RunJob(file.UnattachedJobName)

	s.Anonymous.Get(getLink(ana, order).URL).RequireStatus(http.StatusOK)
	_, err := s.App.Bucket.Head(t.Context(), "revoked/"+replacedKey)
	assert.NoError(t, err)
}

func TestDeleteUnattached_KeepsAWithdrawnFileThatIsNotArchivedYet(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.PublishOrder(nil)
	order.Studies[0].Status = api.StudyStatusWithdrawn
	sendNextRevision(startReplicaWithoutStorage(s).Lab, order).RequireStatus(http.StatusOK)
	s.Clock.Advance(expiredAge)

	s.RunJob(file.UnattachedJobName)

	_, err := s.App.Bucket.Head(t.Context(), file.GetObjectKey(*order.Studies[0].ResultFileKey))
	assert.NoError(t, err)
}

func TestDeleteUnattached_FinishesAfterAnOutageWithoutArchiving(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	key := *s.UploadPDF()
	s.Clock.Advance(expiredAge)
	require.Error(t, startReplicaWithoutStorage(s).App.Jobs.RunOnce(t.Context(), file.UnattachedJobName))

	s.RunJob(file.ArchiveJobName)
	s.RunJob(file.UnattachedJobName)

	assertDeleted(t, s, key)
}

func TestDeleteUnattached_MakesALaterPublishNameTheCause(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.NewOrder(nil)
	s.Clock.Advance(expiredAge)
	s.RunJob(file.UnattachedJobName)

	actual := order.SendNextRevision().RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidFile)

	assert.Contains(t, actual.Detail, "expired")
}

func TestDeleteUnattached_RejectsAPublishThatVerifiedTheFileBeforehand(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.NewOrder(nil)
	s.Clock.Advance(expiredAge)
	unlock := s.BlockWrites("orders")
	getResponse := apitest.StartRequest(order.SendNextRevision)
	s.WaitForBlockedConnections(1)

	s.RunJob(file.UnattachedJobName)
	unlock()

	getResponse().RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidFile)
}

func TestDeleteUnattached_KeepsAFileThatAnOpenTransactionAttaches(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	key := *s.UploadPDF()
	s.Clock.Advance(expiredAge)
	tx := s.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, file.Attach(tx, file.Reference{Key: key, Owner: file.Owner{Type: file.OwnerInvoice, ID: "A-1"}}))
	jobError := make(chan error, 1)
	go func() { jobError <- s.App.Jobs.RunOnce(t.Context(), file.UnattachedJobName) }()
	s.WaitForBlockedConnections(1)

	require.NoError(t, tx.Commit().Error)

	require.NoError(t, <-jobError)
	_, err := s.App.Bucket.Head(t.Context(), file.GetObjectKey(key))
	assert.NoError(t, err)
}
