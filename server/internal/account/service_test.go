package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/dev/fakepayment"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/live"
)

// household is an account with a row in every table that can refer to a patient.
type household struct {
	*apitest.Patient
	server   *apitest.Server
	mateo    api.Dependent
	order    *apitest.Order
	purchase api.Purchase
	// appointment is Ana's own, and holds one of the purchase's three units.
	appointment api.Appointment
	doctorURL   string
}

func newHousehold(t *testing.T) household {
	server := apitest.New(t)
	h := household{server: server, Patient: server.NewPatient(func(input *api.ProfileInput) {
		input.Phone, input.Rfc = "3398765432", new("RASA780301AB1")
	})}
	h.mateo = h.AddDependent("Mateo Ortega Ramírez")

	h.order = server.PublishOrder(h.Patient)
	h.order.GetAs(h.Client)
	link := h.Post("/orders/"+h.order.ID+"/doctor-links", api.DoctorLinkInput{ValidDays: 7})
	h.doctorURL = apitest.Decode[api.CreatedDoctorLink](link, http.StatusCreated).URL

	pending := apitest.Decode[api.Purchase](h.WithNewIdempotencyKey().Post("/purchases", api.PurchaseInput{
		Items: []api.PurchaseItemInput{
			apitest.NewPurchaseItem(apitest.OrderStudyID, h.ID, 1),
			apitest.NewPurchaseItem(apitest.OrderStudyID, h.mateo.ID, 2),
		},
		WantsInvoice:   true,
		BillingDetails: &api.BillingDetails{Rfc: "RASA780301AB1", LegalName: "Ana Ramírez Soto", PostalCode: "03100", TaxRegime: "605", CfdiUse: "D01"},
	}), http.StatusCreated)
	server.SubmitCard(pending, fakepayment.CardApproved)
	h.purchase = h.GetPurchase(pending.ID)
	h.appointment = h.bookSlot(h.ID)
	server.Lab.Put("/lab/invoices/A-1", api.InvoiceInput{
		PurchaseID: &h.purchase.ID, Folio: "A-1", UUIDFiscal: uuid.New(), TotalMXN: "285.00", IssuedAt: server.Clock.Now(),
		PdfKey: *server.UploadPDF(), XMLKey: server.UploadFile(api.FileContentTypeApplicationXML, "<cfdi/>"),
	}).RequireStatus(http.StatusNoContent)

	h.Post("/device-tokens", api.DeviceToken{Token: uuid.New(), Platform: "ios"}).RequireStatus(http.StatusNoContent)
	h.Put("/notification-settings", api.NotificationSettings{Payment: true}).RequireStatus(http.StatusOK)
	server.Anonymous.Post("/auth/request-code", api.SignInCodeRequest{Email: h.Email}).RequireStatus(http.StatusNoContent)
	return h
}

func (h household) bookSlot(personID uuid.UUID) api.Appointment {
	return h.BookAppointment(api.AppointmentInput{
		ForPersonID: personID, BranchID: apitest.OrderBranchID, StudyIds: []string{apitest.OrderStudyID},
		PurchaseID: &h.purchase.ID, SlotStart: apitest.TomorrowSlot,
	})
}

func (h household) deleteMateo() *apitest.Response {
	return h.Delete("/dependents/" + h.mateo.ID.String())
}

func getSummary(patient *apitest.Patient) api.DeletionSummary {
	return apitest.Decode[api.DeletionSummary](patient.Get("/me/deletion-summary"), http.StatusOK)
}

// findTables returns the tables in which any column of any row contains text.
func findTables(t *testing.T, server *apitest.Server, text string) []string {
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	var matches []string
	for _, table := range tables {
		var rowCount int64
		require.NoError(t, server.DB.Table(table+" AS scanned").Where("scanned::text ILIKE ?", "%"+text+"%").Count(&rowCount).Error)
		if rowCount > 0 {
			matches = append(matches, table)
		}
	}
	return matches
}

func TestGetDeletionSummary_CountsWhatIsLost(t *testing.T) {
	t.Parallel()
	ana := newHousehold(t)

	expected := api.DeletionSummary{UnusedUnitCount: 3, FutureAppointmentCount: 1, OrderCount: 1, DependentCount: 1}
	assert.Equal(t, expected, getSummary(ana.Patient))
}

func TestDeleteAccount_LeavesPersonalDataOnlyInTheLabsRecords(t *testing.T) {
	t.Parallel()
	ana := newHousehold(t)
	expectedTablesByText := map[string][]string{
		ana.Email:              nil,
		"3398765432":           nil,
		ana.SessionID.String(): nil,
		"2015-06-12":           nil,
		"1978-03-01":           {"orders"},
		"RASA780301AB1":        {"purchases"},
		"Ana Ram":              {"orders", "purchases", "purchase_units"},
		"Mateo":                {"purchase_units"},
		// A unit keeps the ID that tells its person from the purchase's other people.
		ana.ID.String():       {"purchase_units"},
		ana.mateo.ID.String(): {"purchase_units"},
	}
	for text, expected := range expectedTablesByText {
		require.Greater(t, len(findTables(t, ana.server, text)), len(expected), "%q before the deletion", text)
	}

	ana.Delete("/me").RequireStatus(http.StatusNoContent)

	for text, expected := range expectedTablesByText {
		assert.ElementsMatch(t, expected, findTables(t, ana.server, text), "%q after the deletion", text)
	}
}

func TestDeleteAccount_EndsTokensAndSocketsAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	phone := server.NewPatient()
	tablet := server.SignIn(phone.Email)
	socket := server.ConnectSocket(tablet)

	phone.Delete("/me").RequireStatus(http.StatusNoContent)

	tablet.Get("/me").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	server.Anonymous.Post("/auth/refresh", api.RefreshRequest{RefreshToken: tablet.RefreshToken}).RequireStatus(http.StatusUnauthorized)
	socket.RequireClose(live.CloseTokenRejected)
}

func TestDeleteAccount_CancelsAppointments(t *testing.T) {
	t.Parallel()
	ana := newHousehold(t)

	ana.Delete("/me").RequireStatus(http.StatusNoContent)

	var actual api.AppointmentStatus
	require.NoError(t, ana.server.DB.Raw(`SELECT status FROM appointments WHERE id = ?`, ana.appointment.ID).Row().Scan(&actual))
	assert.Equal(t, api.AppointmentStatusCancelled, actual)
}

func TestDeleteAccount_RevokesDoctorLinks(t *testing.T) {
	t.Parallel()
	ana := newHousehold(t)
	ana.server.Anonymous.Get(ana.doctorURL).RequireStatus(http.StatusOK)

	ana.Delete("/me").RequireStatus(http.StatusNoContent)

	ana.server.Anonymous.Get(ana.doctorURL).RequireStatus(http.StatusNotFound)
}

func TestDeleteAccount_KeepsTheLabsRecordsUnlinked(t *testing.T) {
	t.Parallel()
	ana := newHousehold(t)

	ana.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, ana.order.Folio, ana.order.GetAs(ana.order.NewGuest()).Folio)
	assert.Nil(t, ana.server.GetVoucher(ana.purchase.Folio).PatientID)
	assert.Contains(t, findTables(t, ana.server, "A-1"), "invoices")
}

func TestDeleteAccount_LetsTheSameEmailStartEmpty(t *testing.T) {
	t.Parallel()
	ana := newHousehold(t)
	ana.Delete("/me").RequireStatus(http.StatusNoContent)

	returning := ana.server.SignIn(ana.Email)

	assert.NotEqual(t, ana.ID, returning.ID)
	assert.Zero(t, getSummary(returning))
	for _, path := range []string{"/orders", "/purchases", "/invoices", "/appointments?period=past", "/notifications", "/access-log"} {
		assert.Empty(t, apitest.Decode[struct{ Items []any }](returning.Get(path), http.StatusOK).Items, path)
	}
	assert.JSONEq(t, "{}", string(returning.Get("/billing-details").Body))
}

func TestDeleteAccount_LeavesOtherAccountsUnchanged(t *testing.T) {
	t.Parallel()
	ana := newHousehold(t)
	expected := getSummary(ana.Patient)

	ana.server.NewPatient().Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, getSummary(ana.Patient))
}

func TestDeleteAccount_FailsNoParallelRequestWithAServerError(t *testing.T) {
	t.Parallel()
	ana := newHousehold(t)
	requests := []func(index int) *apitest.Response{
		func(int) *apitest.Response { return ana.Post("/dependents", apitest.NewDependentInput("Lucía")) },
		func(int) *apitest.Response { return ana.Put("/notification-settings", api.NotificationSettings{}) },
		func(int) *apitest.Response {
			return ana.Post("/device-tokens", api.DeviceToken{Token: uuid.New(), Platform: "ios"})
		},
		func(int) *apitest.Response {
			return ana.Post("/orders/"+ana.order.ID+"/doctor-links", api.DoctorLinkInput{ValidDays: 7})
		},
		func(int) *apitest.Response {
			items := []api.PurchaseItemInput{apitest.NewPurchaseItem(apitest.OrderStudyID, ana.ID, 1)}
			return ana.WithNewIdempotencyKey().Post("/purchases", api.PurchaseInput{Items: items})
		},
		func(index int) *apitest.Response {
			return ana.SendBooking(api.AppointmentInput{
				ForPersonID: ana.mateo.ID, BranchID: apitest.OrderBranchID, StudyIds: []string{apitest.OrderStudyID},
				PurchaseID: &ana.purchase.ID, SlotStart: apitest.TomorrowSlot.Add(time.Duration(index) * 15 * time.Minute),
			})
		},
		func(int) *apitest.Response { return ana.Delete("/me") },
	}

	statuses := apitest.SendParallel(3*len(requests), func(index int) *apitest.Response { return requests[index%len(requests)](index) })

	for status := range statuses {
		assert.Less(t, status, http.StatusInternalServerError)
	}
	assert.Equal(t, []string{"purchase_units"}, findTables(t, ana.server, ana.ID.String()))
}

func TestDeleteAccount_DoesNotDeadlockWithAResultBeingPublished(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	order := server.PublishOrder(ana, api.OrderStudyInput{StudyID: apitest.OrderStudyID, Status: api.StudyStatusInProcess})
	order.Studies[0] = server.NewReadyStudy(apitest.OrderStudyID)
	// The deletion writes to appointments after it locks the account and before it locks the order.
	unlock := server.BlockWrites("appointments")
	getDeletion := apitest.StartRequest(func() *apitest.Response { return ana.Delete("/me") })
	server.WaitForBlockedConnections(1)
	getPublication := apitest.StartRequest(order.SendNextRevision)
	server.WaitForBlockedConnections(2)

	unlock()

	getDeletion().RequireStatus(http.StatusNoContent)
	assert.False(t, apitest.Decode[api.PublishedOrder](getPublication(), http.StatusOK).IsLinked)
}

func TestDeleteDependent_IsRefusedUntilTheirAppointmentIsCancelled(t *testing.T) {
	t.Parallel()
	ana := newHousehold(t)
	appointment := ana.bookSlot(ana.mateo.ID)

	ana.deleteMateo().RequireProblem(http.StatusConflict, api.ErrorCodeDependentHasAppointments)
	ana.Delete("/appointments/" + appointment.ID.String()).RequireStatus(http.StatusNoContent)
	ana.deleteMateo().RequireStatus(http.StatusNoContent)

	assert.Zero(t, getSummary(ana.Patient).DependentCount)
}

func TestDeleteDependent_MovesUnusedUnitsToTheHolder(t *testing.T) {
	t.Parallel()
	ana := newHousehold(t)

	ana.deleteMateo().RequireStatus(http.StatusNoContent)

	units := ana.server.GetVoucher(ana.purchase.Folio).Units
	require.Len(t, units, 3)
	for _, unit := range units {
		assert.Equal(t, ana.ID, unit.ForPersonID)
	}
}

func TestDeleteDependent_KeepsTheirOrdersUnderTheirOwnIDAndName(t *testing.T) {
	t.Parallel()
	ana := newHousehold(t)
	order := ana.server.NewOrder(ana.Patient)
	order.ForPersonID, order.PersonName, order.BirthDate = &ana.mateo.ID, ana.mateo.FullName, ana.mateo.BirthDate
	order.Publish()

	ana.deleteMateo().RequireStatus(http.StatusNoContent)

	actual := order.GetAs(ana.Client)
	assert.Equal(t, &ana.mateo.ID, actual.ForPersonID)
	assert.Equal(t, ana.mateo.FullName, actual.PersonName)
}

func TestDeleteDependent_HidesAnyOtherID(t *testing.T) {
	t.Parallel()
	ana := newHousehold(t)

	ana.server.NewPatient().Delete("/dependents/"+ana.mateo.ID.String()).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	ana.Delete("/dependents/"+ana.ID.String()).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Equal(t, 1, getSummary(ana.Patient).DependentCount)
}
