package order_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/config"
)

const fullBatchSize = 8

// lockOrder blocks writes to order until unlock is called or the test ends.
func lockOrder(t *testing.T, s *apitest.Server, order *apitest.Order) (unlock func()) {
	tx := s.DB.Begin()
	unlock = func() { tx.Rollback() }
	t.Cleanup(unlock)
	require.NoError(t, tx.Exec(`SELECT FROM orders WHERE id = ? FOR UPDATE`, order.ID).Error)
	return unlock
}

// startBatch publishes orders while another publication waits for a lock, so that they gather in a batch.
func startBatch(t *testing.T, s *apitest.Server, orders []*apitest.Order) (getResponses func() []*apitest.Response) {
	blocked := s.PublishOrder(nil)
	unlock := lockOrder(t, s, blocked)
	getBlockedResponse := apitest.StartRequest(blocked.SendNextRevision)
	s.WaitForBlockedConnections(1)

	var getters []func() *apitest.Response
	for _, order := range orders {
		getters = append(getters, apitest.StartRequest(order.SendNextRevision))
	}
	return func() (responses []*apitest.Response) {
		for _, getResponse := range getters {
			responses = append(responses, getResponse())
		}
		unlock()
		getBlockedResponse()
		return responses
	}
}

// newOrderPerPatient returns fullBatchSize unpublished orders, each of a patient of its own.
func newOrderPerPatient(s *apitest.Server) (patients []*apitest.Patient, orders []*apitest.Order) {
	for range fullBatchSize {
		patient := s.NewPatient()
		patients, orders = append(patients, patient), append(orders, s.NewOrder(patient))
	}
	return patients, orders
}

func TestPublishOrder_GivesEachOrderOfABatchToItsOwner(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	patients, orders := newOrderPerPatient(s)

	startBatch(t, s, orders)()

	for index, patient := range patients {
		assert.Equal(t, []string{orders[index].ID}, listOrderIDs(patient, ""))
		assert.Equal(t, []string{"result_ready " + apitest.OrderStudyID}, listEvents(t, s, patient))
	}
}

func TestPublishOrder_RefusesOnlyTheConflictingOrderOfABatch(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	patients, orders := newOrderPerPatient(s)
	orders[0].Folio = s.PublishOrder(nil).Folio

	responses := startBatch(t, s, orders)()

	responses[0].RequireProblem(http.StatusConflict, api.ErrorCodeFolioInUse)
	assert.Empty(t, listEvents(t, s, patients[0]))
	for index := 1; index < fullBatchSize; index++ {
		responses[index].RequireStatus(http.StatusOK)
		assert.Len(t, listEvents(t, s, patients[index]), 1)
	}
}

func TestPublishOrder_BatchDoesNotDeadlockWithAnAccountDeletion(t *testing.T) {
	t.Parallel()
	s := apitest.New(t, func(settings *config.Config) { settings.DatabaseMaxConnections = 8 })
	ana := s.NewPatient()
	// A registered study adds no notification, which would lock the account by itself.
	registered := newStudy("a", api.StudyStatusRegistered)
	updated, locked, created := s.NewOrder(ana, registered), s.NewOrder(nil, registered), s.NewOrder(ana, registered)
	updated.ID, locked.ID, created.ID = "order-1", "order-2", "order-3"
	updated.Publish()
	locked.Publish()
	unlock := lockOrder(t, s, locked)
	getPublications := startBatch(t, s, []*apitest.Order{updated, locked, created})
	s.WaitForBlockedConnections(2)
	deletion := make(chan *apitest.Response, 1)
	go func() { deletion <- ana.Delete("/me") }()
	// The deletion does not block if a slow machine has split the batch.
	require.Eventually(t, func() bool { return s.CountBlockedConnections() == 3 || len(deletion) == 1 }, 5*time.Second, time.Millisecond)

	unlock()

	for _, response := range getPublications() {
		response.RequireStatus(http.StatusOK)
	}
	(<-deletion).RequireStatus(http.StatusNoContent)
}
