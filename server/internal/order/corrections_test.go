package order_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func TestPublishOrder_NotifiesProgressOncePerOrderAndResultsPerStudy(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.PublishOrder(ana, newStudy("a", api.StudyStatusRegistered), newStudy("b", api.StudyStatusRegistered))

	for _, status := range []api.StudyStatus{api.StudyStatusSampleTaken, api.StudyStatusInProcess, api.StudyStatusValidated, api.StudyStatusDelivered} {
		for index := range order.Studies {
			if status == api.StudyStatusValidated {
				order.Studies[index].ResultFileKey = s.UploadPDF()
			}
			order.Studies[index].Status = status
			order.Publish()
		}
	}

	assert.Equal(t, []string{"sample_taken", "in_process", "result_ready a", "result_ready b"}, listEvents(t, s, ana))
}

func TestPublishOrder_NotifiesAnInterruptionOnceAndShowsItsNote(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	expectedEvents := map[api.StudyStatus]string{
		api.StudyStatusSampleRejected: "sample_rejected glucosa",
		api.StudyStatusCancelled:      "study_cancelled glucosa",
	}
	for status, expected := range expectedEvents {
		ana := s.NewPatient()
		order := s.PublishOrder(ana, newStudy("glucosa", api.StudyStatusRegistered))

		order.Studies[0].Status, order.Studies[0].StatusNote = status, new("Muestra insuficiente.")
		order.Publish()
		order.Publish()

		assert.Equal(t, []string{expected}, listEvents(t, s, ana))
		actual := order.GetAs(ana.Client).Studies[0]
		assert.Equal(t, new("Muestra insuficiente."), actual.StatusNote)
		assert.Nil(t, actual.EstimatedReadyAt)
	}
}

func TestPublishOrder_CorrectionIsDatedAndNotified(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.NewOrder(ana, s.NewReadyStudy("glucosa", newGlucose("180")))
	order.Studies[0].UpdatedAt = new(s.Clock.Now())
	order.Publish()
	s.Clock.Advance(24 * time.Hour)

	order.Studies[0].Values[0] = newGlucose("108")
	order.Publish()

	actual := order.GetAs(ana.Client).Studies[0]
	assert.Equal(t, new(s.Clock.Now()), actual.CorrectedAt)
	assert.Equal(t, "108", actual.Values[0].ValueText)
	assert.Equal(t, []string{"result_ready glucosa", "result_corrected glucosa"}, listEvents(t, s, ana))
}

func TestPublishOrder_DeliveryKeepsTheDateOfACorrection(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.PublishOrder(ana)
	order.Studies[0].ResultFileKey = s.UploadPDF()
	order.Publish()
	expected := s.Clock.Now()
	s.Clock.Advance(time.Hour)

	order.Studies[0].Status = api.StudyStatusDelivered
	order.Publish()

	assert.Equal(t, &expected, order.GetAs(ana.Client).Studies[0].CorrectedAt)
	assert.Len(t, listEvents(t, s, ana), 2)
}

func TestPublishOrder_CorrectionEndsTheLinksToTheOldFileOnly(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.PublishOrder(ana, s.NewReadyStudy("a"), s.NewReadyStudy("b"))
	oldKey := *order.Studies[0].ResultFileKey
	oldURL, otherURL := getFileURL(ana.Client, oldKey), getFileURL(ana.Client, *order.Studies[1].ResultFileKey)

	order.Studies[0].ResultFileKey = s.UploadPDF()
	order.Publish()

	ana.Get("/files/"+oldKey).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	s.Anonymous.Get(oldURL).RequireStatus(http.StatusNotFound)
	s.Anonymous.Get(otherURL).RequireStatus(http.StatusOK)
	s.Anonymous.Get(getFileURL(ana.Client, *order.Studies[0].ResultFileKey)).RequireStatus(http.StatusOK)
}

func TestPublishOrder_LosingAResultWithdrawsIt(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	changes := map[string]func(*apitest.Order){
		"withdrawn":       func(o *apitest.Order) { o.Studies[0].Status = api.StudyStatusWithdrawn },
		"back in process": func(o *apitest.Order) { o.Studies[0].Status = api.StudyStatusInProcess },
		"left out":        func(o *apitest.Order) { o.Studies[0] = newStudy("other", api.StudyStatusRegistered) },
	}
	for name, change := range changes {
		ana := s.NewPatient()
		study := s.NewReadyStudy("glucosa", newGlucose("108"))
		imageKey := s.UploadFile(api.FileContentTypeImagePng, apitest.PNGContent)
		study.ImageSeries = []api.ImageItem{{Key: imageKey, Modality: api.ModalityXray, Width: 1, Height: 1}}
		order := s.PublishOrder(ana, study)
		issuedURLs := []string{getFileURL(ana.Client, *study.ResultFileKey), getFileURL(ana.Client, imageKey)}

		change(order)
		order.Publish()

		actual := order.GetAs(ana.Client).Studies[0]
		assert.Nil(t, actual.ResultFileKey, name)
		assert.Empty(t, actual.Values, name)
		assert.Empty(t, actual.ImageSeries, name)
		assert.Equal(t, []string{"result_ready glucosa", "result_withdrawn glucosa"}, listEvents(t, s, ana), name)
		for _, url := range issuedURLs {
			s.Anonymous.Get(url).RequireStatus(http.StatusNotFound)
		}
	}
}

func TestPublishOrder_ResultAfterAWithdrawalIsACorrection(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.PublishOrder(ana)
	order.Studies[0].Status = api.StudyStatusWithdrawn
	order.Publish()

	order.Studies[0] = s.NewReadyStudy("glucosa")
	order.Publish()

	assert.NotNil(t, order.GetAs(ana.Client).Studies[0].CorrectedAt)
	assert.Equal(t, "result_corrected glucosa", listEvents(t, s, ana)[2])
}

func TestPublishOrder_RejectedCorrectionKeepsTheResult(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.PublishOrder(ana)
	expected := order.GetAs(ana.Client)

	order.Studies[0].ResultFileKey = new("unknown")
	order.SendNextRevision().RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidFile)

	assert.Equal(t, expected, order.GetAs(ana.Client))
	s.Anonymous.Get(getFileURL(ana.Client, *expected.Studies[0].ResultFileKey)).RequireStatus(http.StatusOK)
}
