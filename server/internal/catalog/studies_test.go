package catalog_test

import (
	"compress/gzip"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func listStudies(s *apitest.Server) []api.Study {
	return apitest.Decode[[]api.Study](s.Anonymous.Get("/studies"), http.StatusOK)
}

func asPackageOf(studyIDs ...string) func(*api.StudyInput) {
	return func(study *api.StudyInput) {
		study.Category, study.IncludedStudyIds = api.StudyCategoryPackages, studyIDs
	}
}

func TestPublicRoutes_AnswerEmptyListsBeforeAnyPublish(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)

	for path, expected := range map[string]string{"/studies": `[]`, "/branches": `[]`, "/guide": `{"articles":[]}`} {
		assert.JSONEq(t, expected, string(s.Anonymous.Get(path).RequireStatus(http.StatusOK).Body), path)
	}
}

func TestPublicRoutes_RunNoQuery(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	s.PublishStudy("glucosa")
	patient := s.NewPatient()

	for _, path := range []string{"/studies", "/branches", "/guide"} {
		assert.Zero(t, s.CountQueries(func() { patient.Get(path).RequireStatus(http.StatusOK) }), path)
	}
}

func TestListStudies_OmitsInactiveStudies(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	s.PublishStudy("glucosa")
	s.PublishStudy("insulina")
	s.PublishStudy("insulina", func(study *api.StudyInput) { study.Active = false })

	actual := listStudies(s)

	require.Len(t, actual, 1)
	assert.Equal(t, "glucosa", actual[0].ID)
}

func TestListStudies_AnswersNotModifiedUntilAStudyChanges(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	s.PublishStudy("glucosa")
	revalidating := s.Anonymous.WithHeader("If-None-Match", s.Anonymous.Get("/studies").Header.Get("ETag"))

	s.PublishBranch("del-valle")
	s.PublishStudy("glucosa")
	assert.Empty(t, revalidating.Get("/studies").RequireStatus(http.StatusNotModified).Body)

	s.PublishStudy("glucosa", func(study *api.StudyInput) { study.PriceMXN = "99.00" })
	revalidating.Get("/studies").RequireStatus(http.StatusOK)
}

func TestListStudies_CompressesOnlyWhenTheClientAcceptsGzip(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	s.PublishStudy("glucosa")
	identity := s.Anonymous.WithHeader("Accept-Encoding", "gzip;q=0, identity").Get("/studies")
	require.Empty(t, identity.Header.Get("Content-Encoding"))

	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, s.URL+"/studies", nil)
	require.NoError(t, err)
	request.Header.Set("Accept-Encoding", "br, gzip")
	request.Close = true
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	reader, err := gzip.NewReader(response.Body)
	require.NoError(t, err)
	actual, err := io.ReadAll(reader)
	require.NoError(t, err)

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	assert.Equal(t, identity.Body, actual)
}

func TestPublishStudy_NormalizesPriceAndNames(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	s.PublishStudy("biometria", func(study *api.StudyInput) {
		study.Name, study.PriceMXN = " Biometri\u0301a\u00a0 hemática\r\n", "165.5"
		study.English = &api.StudyTranslation{Name: new(" ")}
	})

	actual := listStudies(s)[0]

	assert.Equal(t, "Biometría hemática", actual.Name)
	assert.Equal(t, "165.50", actual.PriceMXN)
	assert.Nil(t, actual.English.Name)
}

func TestPublishStudy_RejectsInvalidInputAndChangesNothing(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	s.PublishStudy("glucosa")
	s.PublishStudy("chequeo", asPackageOf("glucosa"))
	s.PublishStudy("perfil")
	expected := listStudies(s)

	for _, testCase := range []struct {
		expectedField string
		modify        func(*api.StudyInput)
	}{
		{"name", func(study *api.StudyInput) { study.Name = "  " }},
		{"priceMXN", func(study *api.StudyInput) { study.PriceMXN = "1,290.00" }},
		{"includedStudyIds.1", asPackageOf("glucosa", "unknown")},
		{"includedStudyIds.1", asPackageOf("glucosa", "glucosa")},
		{"includedStudyIds.0", asPackageOf("chequeo")},
		{"includedStudyIds.0", asPackageOf("perfil")},
	} {
		input := apitest.NewStudyInput("Perfil")
		testCase.modify(&input)
		s.Lab.Put("/lab/studies/perfil", input).RequireInvalid(testCase.expectedField)
	}

	assert.Equal(t, expected, listStudies(s))
}
