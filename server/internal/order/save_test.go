package order_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

const fullBatchSize = 8

// sendAsOneBatch publishes fullBatchSize orders while another publication waits for a row lock, which
// makes them share a transaction.
func sendAsOneBatch(t *testing.T, s *apitest.Server, orders []*apitest.Order) []*apitest.Response {
	blocked := s.PublishOrder(nil)
	tx := s.DB.Begin()
	require.NoError(t, tx.Exec(`SELECT FROM orders WHERE id = ? FOR UPDATE`, blocked.ID).Error)
	getBlockedResponse := apitest.StartRequest(blocked.SendNextRevision)
	defer getBlockedResponse()
	defer tx.Rollback()
	s.WaitForBlockedConnections(1)

	var getters []func() *apitest.Response
	for _, order := range orders {
		getters = append(getters, apitest.StartRequest(order.SendNextRevision))
	}
	var responses []*apitest.Response
	for _, getResponse := range getters {
		responses = append(responses, getResponse())
	}
	return responses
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

	sendAsOneBatch(t, s, orders)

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

	responses := sendAsOneBatch(t, s, orders)

	responses[0].RequireProblem(http.StatusConflict, api.ErrorCodeFolioInUse)
	assert.Empty(t, listEvents(t, s, patients[0]))
	for index := 1; index < fullBatchSize; index++ {
		responses[index].RequireStatus(http.StatusOK)
		assert.Len(t, listEvents(t, s, patients[index]), 1)
	}
}
