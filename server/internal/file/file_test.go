package file_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/config"
	"aclara.mx/server/internal/file"
)

func createUpload(s *apitest.Server) api.FileUpload {
	input := api.FileUploadInput{ContentType: api.FileContentTypeApplicationPdf, ByteCount: int64(len(apitest.PDFContent))}
	return apitest.Decode[api.FileUpload](s.Lab.Post("/lab/files", input), http.StatusCreated)
}

func getLink(patient *apitest.Patient, order *apitest.Order) api.FileLink {
	return apitest.Decode[api.FileLink](patient.Get("/files/"+*order.Studies[0].ResultFileKey), http.StatusOK)
}

// startReplicaWithoutStorage returns a replica whose bucket refuses every request.
func startReplicaWithoutStorage(s *apitest.Server) *apitest.Server {
	return s.StartReplica(func(settings *config.Config) { settings.S3.SecretKey = "revoked-secret" })
}

func sendNextRevision(lab *apitest.Client, order *apitest.Order) *apitest.Response {
	order.Revision++
	return lab.Put("/lab/orders/"+order.ID, order.OrderInput)
}

func TestCreateFileUpload_LinkCannotOverwrite(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	upload := createUpload(s)
	s.SendUpload(upload, apitest.PDFContent).RequireStatus(http.StatusOK)

	s.SendUpload(upload, strings.ToLower(apitest.PDFContent)).RequireStatus(http.StatusPreconditionFailed)
}

func TestGetFileLink_WorksForTenMinutes(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()

	link := getLink(ana, s.PublishOrder(ana))

	assert.Equal(t, s.Clock.Now().Add(10*time.Minute), link.ExpiresAt)
	s.Clock.Advance(9 * time.Minute)
	assert.Equal(t, apitest.PDFContent, string(s.Anonymous.Get(link.URL).RequireStatus(http.StatusOK).Body))
	s.Clock.Advance(2 * time.Minute)
	s.Anonymous.Get(link.URL).RequireStatus(http.StatusForbidden)
}

func TestVerify_RejectsAnUnusableResultFile(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	withdrawn := s.PublishOrder(nil)
	withdrawn.Studies[0].Status = api.StudyStatusWithdrawn
	withdrawn.Publish()
	keysByReason := map[string]string{
		"must be a key from":     "unknown",
		"was not uploaded":       createUpload(s).Key,
		"must be a file of type": s.UploadFile(api.FileContentTypeImagePng, apitest.PNGContent),
		"is not application/pdf": s.UploadFile(api.FileContentTypeApplicationPdf, "<html>Error 500</html>"),
		"of another order":       *s.PublishOrder(nil).Studies[0].ResultFileKey,
		"replaced or withdrawn":  *withdrawn.Studies[0].ResultFileKey,
	}

	for reason, key := range keysByReason {
		order := s.NewOrder(nil)
		order.Studies[0].ResultFileKey = &key
		actual := order.SendNextRevision().RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidFile)
		assert.Equal(t, new("studies.0.resultFileKey"), actual.Field)
		assert.Contains(t, actual.Detail, reason)
	}
}

func TestVerify_RejectsAnImageThatIsNotOfItsDeclaredType(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.NewOrder(nil)
	for _, contentType := range []api.FileContentType{api.FileContentTypeImagePng, api.FileContentTypeImageJpeg} {
		image := api.ImageItem{Key: s.UploadFile(contentType, apitest.PNGContent), Modality: api.ModalityXray, Width: 1, Height: 1}
		order.Studies[0].ImageSeries = append(order.Studies[0].ImageSeries, image)
	}

	actual := order.SendNextRevision().RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidFile)

	assert.Equal(t, new("studies.0.imageSeries.1.key"), actual.Field)
}

func TestVerify_RejectsAFileThatTwoStudiesShare(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.NewOrder(nil, s.NewReadyStudy("a"), s.NewReadyStudy("b"))
	order.Studies[1].ResultFileKey = order.Studies[0].ResultFileKey

	actual := order.SendNextRevision().RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidFile)

	assert.Equal(t, new("studies.1.resultFileKey"), actual.Field)
}

func TestVerify_AcceptsAPDFAfterAByteOrderMark(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.NewOrder(nil)
	order.Studies[0].ResultFileKey = new(s.UploadFile(api.FileContentTypeApplicationPdf, "\ufeff\r\n"+apitest.PDFContent))

	order.SendNextRevision().RequireStatus(http.StatusOK)
}

func TestVerify_NeedsTheBucketOnlyForNewFiles(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	lab := startReplicaWithoutStorage(s).Lab
	order := s.PublishOrder(nil)

	order.Studies[0].Status = api.StudyStatusDelivered
	sendNextRevision(lab, order).RequireStatus(http.StatusOK)

	order.Studies[0].ResultFileKey = s.UploadPDF()
	sendNextRevision(lab, order).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestAttach_GivesAFileToOneOfSeveralParallelOrders(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	study := s.NewReadyStudy("glucosa")
	orders := make([]*apitest.Order, 10)
	for index := range orders {
		orders[index] = s.NewOrder(nil, study)
	}

	actual := apitest.SendParallel(len(orders), func(index int) *apitest.Response { return orders[index].SendNextRevision() })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 9}, actual)
}

func TestArchivePending_EndsTheLinksThatAnOutageLeftWorking(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.PublishOrder(ana)
	key, link := *order.Studies[0].ResultFileKey, getLink(ana, order)
	order.Studies[0].Status = api.StudyStatusWithdrawn
	sendNextRevision(startReplicaWithoutStorage(s).Lab, order).RequireStatus(http.StatusOK)
	ana.Get("/files/" + key).RequireStatus(http.StatusNotFound)
	s.Anonymous.Get(link.URL).RequireStatus(http.StatusOK)

	s.RunJob(file.ArchiveJobName)

	s.Anonymous.Get(link.URL).RequireStatus(http.StatusNotFound)
	archived, err := s.App.Bucket.Head(t.Context(), "revoked/"+key)
	require.NoError(t, err)
	assert.EqualValues(t, len(apitest.PDFContent), archived.ByteCount)
}

func TestArchivePending_FinishesAMoveThatWasNotRecorded(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.PublishOrder(nil)
	order.Studies[0].Status = api.StudyStatusWithdrawn
	order.Publish()
	require.NoError(t, s.DB.Exec(`UPDATE files SET archived_at = NULL`).Error)

	s.RunJob(file.ArchiveJobName)

	var pendingCount int64
	require.NoError(t, s.DB.Table("files").Where("archived_at IS NULL").Count(&pendingCount).Error)
	assert.Zero(t, pendingCount)
}
