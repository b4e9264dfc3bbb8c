package order_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func sendLink(patient *apitest.Patient, order *apitest.Order, personID uuid.UUID) *apitest.Response {
	return patient.Post("/order-links", api.OrderLinkInput{Folio: order.Folio, AccessCode: *order.AccessCode, ForPersonID: personID})
}

func TestLinkOrder_AddsTheOrderForAPersonWithItsBirthDate(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	mateo := ana.AddDependent("Mateo Ortega")
	order := s.NewOrder(nil)
	order.BirthDate = mateo.BirthDate
	order.Publish()

	actual := apitest.Decode[api.OrderSummary](sendLink(ana, order, mateo.ID), http.StatusOK)

	assert.Equal(t, &mateo.ID, actual.ForPersonID)
	assert.Equal(t, []string{order.ID}, listOrderIDs(ana, "?personId="+mateo.ID.String()))
}

func TestLinkOrder_RejectsAPersonWithAnotherBirthDate(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()

	sendLink(ana, s.PublishOrder(nil), ana.AddDependent("Mateo Ortega").ID).RequireProblem(http.StatusBadRequest, api.ErrorCodeBirthDateMismatch)
}

func TestLinkOrder_RejectsAPersonOfAnotherAccount(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)

	sendLink(s.NewPatient(), s.PublishOrder(nil), s.NewPatient().ID).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestLinkOrder_RevealsNothingToAWrongCode(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	stranger := s.NewPatient()
	order := s.PublishOrder(s.NewPatient())
	order.AccessCode = new(wrongCode)

	sendLink(stranger, order, stranger.AddDependent("Diego Luna").ID).RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidFolioOrCode)
}

func TestLinkOrder_FailuresCountTowardsTheLock(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	mateo := ana.AddDependent("Mateo Ortega")
	order := s.PublishOrder(nil)
	failGuesses(s.Anonymous, order.Folio, 3)

	for range 2 {
		sendLink(ana, order, mateo.ID).RequireProblem(http.StatusBadRequest, api.ErrorCodeBirthDateMismatch)
	}

	sendLink(ana, order, ana.ID).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeFolioLocked)
}

func TestLinkOrder_GivesTheOrderToOneOfSeveralParallelAccounts(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	patients := []*apitest.Patient{s.NewPatient(), s.NewPatient(), s.NewPatient(), s.NewPatient()}
	order := s.PublishOrder(nil)

	actual := apitest.SendParallel(len(patients), func(index int) *apitest.Response {
		return sendLink(patients[index], order, patients[index].ID)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 3}, actual)
}

func TestPublishOrder_WithoutPatientIDKeepsTheLinkAndNotifiesItsOwner(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.PublishOrder(nil, newStudy("glucosa", api.StudyStatusInProcess))
	sendLink(ana, order, ana.ID).RequireStatus(http.StatusOK)

	order.Studies[0] = s.NewReadyStudy("glucosa")

	assert.True(t, order.Publish().IsLinked)
	assert.Equal(t, []string{"result_ready glucosa"}, listEvents(t, s, ana))
}

func TestPublishOrder_KeepsThePersonIDOfADeletedDependent(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	mateo := ana.AddDependent("Mateo Ortega")
	order := s.NewOrder(ana)
	order.ForPersonID = &mateo.ID
	order.Publish()
	ana.Delete("/dependents/" + mateo.ID.String()).RequireStatus(http.StatusNoContent)

	order.Publish()
	order.ForPersonID = nil
	order.Publish()

	assert.Equal(t, &mateo.ID, order.GetAs(ana.Client).ForPersonID)
	assert.Empty(t, listOrderIDs(ana, "?personId="+ana.ID.String()))
}

func TestPublishOrder_ForADeletedAccountIsUnlinked(t *testing.T) {
	t.Parallel()
	order := apitest.New(t).NewOrder(nil)
	order.PatientID, order.ForPersonID = new(uuid.New()), new(uuid.New())

	assert.False(t, order.Publish().IsLinked)
	assert.NotNil(t, order.GetAs(order.NewGuest()).Studies[0].ResultFileKey)
}

func TestPublishOrder_ForADeletedAccountKeepsALinkThatThePatientMade(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	deleted, current := s.NewPatient(), s.NewPatient()
	order := s.PublishOrder(deleted, newStudy(apitest.OrderStudyID, api.StudyStatusInProcess))
	deleted.Delete("/me").RequireStatus(http.StatusNoContent)
	sendLink(current, order, current.ID).RequireStatus(http.StatusOK)

	order.Publish()
	order.Studies = []api.OrderStudyInput{s.NewReadyStudy(apitest.OrderStudyID)}
	order.Publish()

	assert.Equal(t, []string{order.ID}, listOrderIDs(current, ""))
	assert.Equal(t, []string{"result_ready glucosa"}, listEvents(t, s, current))
}

func TestPublishOrder_ForADeletedAccountEndsALinkThatTheLabMade(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.PublishOrder(s.NewPatient())

	order.PatientID = new(uuid.New())

	assert.False(t, order.Publish().IsLinked)
}

func TestPublishOrder_AcceptsADeletedDependentWhoseUnitWasRedeemed(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	mateo, order := ana.AddDependent("Mateo Ortega"), s.NewOrder(ana)
	voucher := s.GetVoucher(ana.CreatePaidPurchase(apitest.NewPurchaseItem(apitest.OrderStudyID, mateo.ID, 1)).Folio)
	redemption := api.RedemptionInput{BranchID: apitest.OrderBranchID, UnitIds: []uuid.UUID{voucher.Units[0].ID}}
	s.Lab.WithNewIdempotencyKey().Post("/lab/vouchers/"+voucher.Folio+"/redemptions", redemption).RequireStatus(http.StatusOK)
	ana.Delete("/dependents/" + mateo.ID.String()).RequireStatus(http.StatusNoContent)

	order.ForPersonID = &mateo.ID
	order.Publish()

	assert.Equal(t, &mateo.ID, order.GetAs(ana.Client).ForPersonID)
}

func TestPublishOrder_ForAnotherAccountMovesTheOrderAndItsNotifications(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	former, next := s.NewPatient(), s.NewPatient()
	order := s.PublishOrder(former)

	order.PatientID = &next.ID
	order.Publish()

	former.Get("/orders/" + order.ID).RequireStatus(http.StatusNotFound)
	assert.Empty(t, listEvents(t, s, former))
	assert.Equal(t, &next.ID, order.GetAs(next.Client).ForPersonID)
	assert.Equal(t, []string{"result_ready glucosa"}, listEvents(t, s, next))
}

func TestUnlinkOrder_LeavesNothingOfItInTheAccount(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.PublishOrder(ana)
	order.GetAs(ana.Client)
	keptOrder := s.PublishOrder(ana, s.NewReadyStudy("kept"))

	s.Lab.Delete("/lab/orders/" + order.ID + "/link").RequireStatus(http.StatusNoContent)

	ana.Get("/orders/" + order.ID).RequireStatus(http.StatusNotFound)
	ana.Get("/files/" + *order.Studies[0].ResultFileKey).RequireStatus(http.StatusNotFound)
	assert.Equal(t, []string{keptOrder.ID}, listOrderIDs(ana, ""))
	assert.Equal(t, []string{"result_ready kept"}, listEvents(t, s, ana))
	assert.Empty(t, apitest.Decode[api.AccessLogPage](ana.Get("/access-log"), http.StatusOK).Items)
}

func TestUnlinkOrder_IsNotUndoneByARepeatedRevision(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.PublishOrder(s.NewPatient())
	s.Lab.Delete("/lab/orders/" + order.ID + "/link").RequireStatus(http.StatusNoContent)

	assert.False(t, apitest.Decode[api.PublishedOrder](order.Send(), http.StatusOK).IsLinked)
}

func TestUnlinkOrder_AcceptsAnUnlinkedOrder(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)

	s.Lab.Delete("/lab/orders/" + s.PublishOrder(nil).ID + "/link").RequireStatus(http.StatusNoContent)
}

func TestUnlinkOrder_RejectsAnUnknownOrder(t *testing.T) {
	t.Parallel()

	apitest.New(t).Lab.Delete("/lab/orders/unknown/link").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}
