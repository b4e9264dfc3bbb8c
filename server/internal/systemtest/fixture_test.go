package systemtest

import (
	"net/http"
	"net/netip"
	"testing"
	"time"

	"github.com/google/uuid"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/config"
)

const (
	studyID  = apitest.OrderStudyID
	branchID = apitest.OrderBranchID
	// No other part of a log line can look like this value.
	resultValueText = "Reactivo 1:1280"
)

// fixture is one patient's account. Its methods create the resources that a request needs.
type fixture struct {
	server *apitest.Server
	owner  *apitest.Patient
	// order is the last one published, if any.
	order *apitest.Order
	// privateTexts identify the owner's resources, so no response to anyone else may hold one.
	privateTexts []string
}

// startServer returns a server with one study and one branch, and without per-IP limits.
func startServer(t *testing.T, configure ...func(*config.Config)) *apitest.Server {
	server := apitest.New(t, append(configure, func(settings *config.Config) {
		settings.RateLimitExemptNetworks = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	})...)
	server.PublishStudy(studyID)
	server.PublishBranch(branchID, func(branch *api.BranchInput) { branch.SlotCapacity = 1000 })
	return server
}

func newFixture(server *apitest.Server) *fixture {
	owner := server.NewPatient()
	return &fixture{server: server, owner: owner, privateTexts: []string{owner.ID.String(), owner.Email}}
}

func (f *fixture) markPrivate(text string) string {
	f.privateTexts = append(f.privateTexts, text)
	return text
}

func (f *fixture) addDependent() string {
	return f.markPrivate(f.owner.AddDependent("Mateo Ramírez").ID.String())
}

func (f *fixture) newOrder(owner *apitest.Patient) *apitest.Order {
	return f.server.NewOrder(owner, f.server.NewReadyStudy(studyID, apitest.NewGlucoseValue(resultValueText, "mg/dL")))
}

func (f *fixture) publishOrder() *apitest.Order {
	f.order = f.newOrder(f.owner)
	f.order.Publish()
	f.markPrivate(f.order.ID)
	return f.order
}

func (f *fixture) publishUnlinkedOrder() *apitest.Order {
	order := f.newOrder(nil)
	order.Publish()
	return order
}

func (f *fixture) newPurchaseItem() api.PurchaseItemInput {
	return apitest.NewPurchaseItem(studyID, f.owner.ID, 1)
}

func (f *fixture) newPurchaseInput() api.PurchaseInput {
	return api.PurchaseInput{
		Items:        []api.PurchaseItemInput{f.newPurchaseItem()},
		WantsInvoice: true,
		BillingDetails: &api.BillingDetails{
			Rfc: f.markPrivate("RASA780301AB1"), LegalName: "ANA RAMÍREZ SOTO", PostalCode: "03100", TaxRegime: "605", CfdiUse: api.CfdiUseD01,
		},
	}
}

func (f *fixture) buyStudy() api.Purchase {
	purchase := f.owner.CreatePaidPurchase(f.newPurchaseItem())
	f.markPrivate(purchase.ID.String())
	return purchase
}

func (f *fixture) newAppointmentInput() api.AppointmentInput {
	return api.AppointmentInput{ForPersonID: f.owner.ID, BranchID: branchID, StudyIds: []string{studyID}, SlotStart: apitest.TomorrowSlot}
}

func (f *fixture) bookAppointment() string {
	return f.markPrivate(f.owner.BookAppointment(f.newAppointmentInput()).ID.String())
}

func (f *fixture) newInvoiceInput() api.InvoiceInput {
	return api.InvoiceInput{
		PatientID: &f.owner.ID, Folio: "A-1", UUIDFiscal: uuid.New(), TotalMXN: "95.00", IssuedAt: f.server.Clock.Now().Add(-time.Hour),
		PdfKey: f.markPrivate(*f.server.UploadPDF()), XMLKey: f.server.UploadFile(api.FileContentTypeApplicationXML, "<cfdi/>"),
	}
}

func (f *fixture) publishInvoice() api.InvoiceInput {
	input := f.newInvoiceInput()
	f.server.Lab.Put("/lab/invoices/"+uuid.NewString(), input).RequireStatus(http.StatusNoContent)
	return input
}

func (f *fixture) requestSignInCode() api.SignInCodeVerification {
	email := uuid.NewString() + "@example.com"
	f.server.Anonymous.Post("/auth/request-code", api.SignInCodeRequest{Email: email}).RequireStatus(http.StatusNoContent)
	return api.SignInCodeVerification{Email: email, Code: f.server.ReadCode(email)}
}
