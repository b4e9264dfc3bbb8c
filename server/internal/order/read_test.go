package order_test

import (
	"crypto/rand"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func TestListOrders_ReturnsOnlyTheAccountsOrdersNewestFirst(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	newer, older := s.PublishOrder(ana), s.NewOrder(ana)
	older.Date = newer.Date.Add(-time.Hour)
	older.Publish()
	s.PublishOrder(s.NewPatient())
	s.PublishOrder(nil)

	assert.Equal(t, []string{newer.ID, older.ID}, listOrderIDs(ana, ""))
}

func TestListOrders_PagesThroughOrdersWithTheSameDate(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	expected := []string{s.PublishOrder(ana).ID, s.PublishOrder(ana).ID, s.PublishOrder(ana).ID}

	first := apitest.Decode[api.OrderPage](ana.Get("/orders?limit=2"), http.StatusOK)
	require.NotNil(t, first.NextCursor)
	actual := append(listOrderIDs(ana, "?limit=2&cursor="+*first.NextCursor), first.Items[0].ID, first.Items[1].ID)

	assert.ElementsMatch(t, expected, actual)
}

func TestListOrders_FiltersByPersonWithinTheAccount(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	mateo := ana.AddDependent("Mateo Ortega")
	s.PublishOrder(ana)
	order := s.NewOrder(ana)
	order.ForPersonID = &mateo.ID
	order.Publish()

	assert.Equal(t, []string{order.ID}, listOrderIDs(ana, "?personId="+mateo.ID.String()))
	assert.Empty(t, listOrderIDs(s.NewPatient(), "?personId="+mateo.ID.String()))
}

func TestListOrders_NamesAStudyThatAnotherReplicaJustPublished(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	replica := s.StartReplica()
	ana := s.NewPatient()
	s.PublishOrder(ana)

	actual := apitest.Decode[api.OrderPage](ana.WithServer(replica).Get("/orders"), http.StatusOK)

	assert.Equal(t, "Estudio glucosa", actual.Items[0].Studies[0].Name)
}

func TestListOrders_HoldsEveryStudyOfAnOrderTooLongForTheIndex(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	studies := make([]api.OrderStudyInput, 100)
	for index := range studies {
		studies[index] = newStudy(rand.Text()+rand.Text(), api.StudyStatusInProcess)
	}
	s.PublishOrder(ana, studies...)

	actual := apitest.Decode[api.OrderPage](ana.Get("/orders"), http.StatusOK)

	assert.Len(t, actual.Items[0].Studies, len(studies))
}

func TestReadOrders_RunOneQuery(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	s.PublishOrder(ana)
	order := s.PublishOrder(ana, s.NewReadyStudy("a", newGlucose("90")), s.NewReadyStudy("b", newGlucose("91")))

	assert.Equal(t, 1, s.CountQueries(func() { listOrderIDs(ana, "") }))
	assert.Equal(t, 1, s.CountQueries(func() { order.GetAs(ana.Client) }))
}

func TestGetOrder_AuthorizesEachOfManyParallelViewers(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana, luis := s.NewPatient(), s.NewPatient()
	order := s.PublishOrder(ana)
	expectedStatuses := map[*apitest.Client]int{ana.Client: http.StatusOK, order.NewGuest(): http.StatusOK, luis.Client: http.StatusNotFound}

	var requests sync.WaitGroup
	for range 20 {
		for client, expected := range expectedStatuses {
			requests.Go(func() { assert.Equal(t, expected, client.Get("/orders/"+order.ID).Status) })
		}
	}
	requests.Wait()
}

func TestGetOrder_HidesTheOrderAndItsFileFromOtherPatientsAndGuests(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	otherGuest := s.PublishOrder(ana).NewGuest()

	for _, order := range []*apitest.Order{s.PublishOrder(ana), s.PublishOrder(nil)} {
		for _, stranger := range []*apitest.Client{s.NewPatient().Client, otherGuest} {
			assert.Equal(t, stranger.Get("/orders/unknown").Body, stranger.Get("/orders/"+order.ID).RequireStatus(http.StatusNotFound).Body)
			assert.Equal(t, stranger.Get("/files/unknown").Body, stranger.Get("/files/"+*order.Studies[0].ResultFileKey).RequireStatus(http.StatusNotFound).Body)
		}
	}
}

func TestGetOrder_ServesNothingBeforeValidation(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	study := s.NewReadyStudy("glucosa", newGlucose("108"))
	imageKey := s.UploadFile(api.FileContentTypeImagePng, apitest.PNGContent)
	study.ImageSeries = []api.ImageItem{{Key: imageKey, Modality: api.ModalityXray, Width: 1, Height: 1, ReportText: new("Preliminar")}}
	study.Status = api.StudyStatusInProcess
	order := s.PublishOrder(ana, study, s.NewReadyStudy("other"))

	for _, client := range []*apitest.Client{ana.Client, order.NewGuest()} {
		actual := order.GetAs(client).Studies[0]
		assert.Nil(t, actual.ResultFileKey)
		assert.Empty(t, actual.Values)
		assert.Empty(t, actual.ImageSeries)
		client.Get("/files/" + *study.ResultFileKey).RequireStatus(http.StatusNotFound)
		client.Get("/files/" + imageKey).RequireStatus(http.StatusNotFound)
	}
}

func TestGetOrder_LogsOnlyAnOpeningThatHoldsAResult(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	s.PublishOrder(ana, newStudy("glucosa", api.StudyStatusInProcess)).GetAs(ana.Client)
	order := s.PublishOrder(ana)

	order.GetAs(ana.Client)
	order.GetAs(order.NewGuest())
	s.NewPatient().Get("/orders/" + order.ID).RequireStatus(http.StatusNotFound)

	var actual []string
	require.NoError(t, s.DB.Raw(`SELECT order_id || ' ' || viewer FROM access_log`).Scan(&actual).Error)
	assert.ElementsMatch(t, []string{order.ID + " owner", order.ID + " guest"}, actual)
}
