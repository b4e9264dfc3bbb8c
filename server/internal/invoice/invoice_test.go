package invoice_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

const xmlContent = `<?xml version="1.0"?><Comprobante Version="4.0"/>`

func newInput(s *apitest.Server, patientID *uuid.UUID) api.InvoiceInput {
	return api.InvoiceInput{
		PatientID: patientID, Folio: "A-1001", UUIDFiscal: uuid.New(), TotalMXN: "575.5", IssuedAt: s.Clock.Now(),
		PdfKey: *s.UploadPDF(), XMLKey: s.UploadFile(api.FileContentTypeApplicationXML, xmlContent),
	}
}

func publishInvoice(s *apitest.Server, invoiceID string, input api.InvoiceInput) {
	s.Lab.Put("/lab/invoices/"+invoiceID, input).RequireStatus(http.StatusNoContent)
}

func getPage(patient *apitest.Patient, query string) api.InvoicePage {
	return apitest.Decode[api.InvoicePage](patient.Get("/invoices?"+query), http.StatusOK)
}

func listIDs(patient *apitest.Patient, query string) []string {
	var ids []string
	for _, invoice := range getPage(patient, query).Items {
		ids = append(ids, invoice.ID)
	}
	return ids
}

func TestPublishInvoice_ListsItForThePatient(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	input := newInput(s, &ana.ID)

	publishInvoice(s, "inv-1", input)

	assert.Equal(t, []api.Invoice{{
		ID: "inv-1", Folio: "A-1001", UUIDFiscal: input.UUIDFiscal, TotalMXN: "575.50", IssuedAt: input.IssuedAt,
		PdfKey: input.PdfKey, XMLKey: input.XMLKey,
	}}, getPage(ana, "").Items)
}

func TestPublishInvoice_GoesToTheAccountOfItsPurchase(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	s.PublishStudy("glucosa")
	payer, orderOwner := s.NewPatient(), s.NewPatient()
	input := newInput(s, nil)
	input.PurchaseID = new(payer.CreatePaidPurchase(apitest.NewPurchaseItem("glucosa", payer.ID, 1)).ID)
	input.OrderID = &s.PublishOrder(orderOwner).ID

	publishInvoice(s, "inv-1", input)

	assert.Equal(t, []string{"inv-1"}, listIDs(payer, ""))
	assert.Empty(t, listIDs(orderOwner, ""))
}

func TestPublishInvoice_FollowsAnOrderThatIsLinkedLater(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana, order := s.NewPatient(), s.PublishOrder(nil)
	input := newInput(s, nil)
	input.OrderID = &order.ID
	publishInvoice(s, "inv-1", input)

	order.PatientID = &ana.ID
	order.Publish()

	assert.Equal(t, []string{"inv-1"}, listIDs(ana, ""))
}

func TestPublishInvoice_LeavesWithAnOrderThatIsUnlinked(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	input := newInput(s, nil)
	input.OrderID = &s.PublishOrder(ana).ID
	publishInvoice(s, "inv-1", input)

	s.Lab.Delete("/lab/orders/" + *input.OrderID + "/link").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listIDs(ana, ""))
	ana.Get("/files/"+input.PdfKey).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPublishInvoice_OfADeletedAccountReachesNobody(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	deleted, orderOwner := s.NewPatient(), s.NewPatient()
	input := newInput(s, &deleted.ID)
	input.OrderID = &s.PublishOrder(orderOwner).ID
	publishInvoice(s, "inv-1", input)
	deleted.Delete("/me").RequireStatus(http.StatusNoContent)

	publishInvoice(s, "inv-1", input)

	assert.Empty(t, listIDs(orderOwner, ""))
	assert.Empty(t, listIDs(s.SignIn(deleted.Email), ""))
}

func TestPublishInvoice_ParallelRepeatsMakeOneInvoice(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	input := newInput(s, &ana.ID)

	statusCounts := apitest.SendParallel(5, func(int) *apitest.Response { return s.Lab.Put("/lab/invoices/inv-1", input) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 5}, statusCounts)
	assert.Equal(t, []string{"inv-1"}, listIDs(ana, ""))
}

func TestPublishInvoice_StopsServingOnlyTheReplacedFile(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	input := newInput(s, &ana.ID)
	publishInvoice(s, "inv-1", input)
	oldLink := apitest.Decode[api.FileLink](ana.Get("/files/"+input.PdfKey), http.StatusOK)
	input.PdfKey = *s.UploadPDF()

	publishInvoice(s, "inv-1", input)

	s.Anonymous.Get(oldLink.URL).RequireStatus(http.StatusNotFound)
	ana.Get("/files/" + input.PdfKey).RequireStatus(http.StatusOK)
	ana.Get("/files/" + input.XMLKey).RequireStatus(http.StatusOK)
}

func TestPublishInvoice_NamesTheInvalidField(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()

	for field, modify := range map[string]func(*api.InvoiceInput){
		"patientId":  func(input *api.InvoiceInput) { input.PatientID = nil },
		"purchaseId": func(input *api.InvoiceInput) { input.PurchaseID = new(uuid.New()) },
		"orderId":    func(input *api.InvoiceInput) { input.OrderID = new("unknown") },
		"folio":      func(input *api.InvoiceInput) { input.Folio = " " },
	} {
		input := newInput(s, &ana.ID)
		modify(&input)
		s.Lab.Put("/lab/invoices/inv-1", input).RequireInvalid(field)
	}
	assert.Empty(t, listIDs(ana, ""))
}

func TestPublishInvoice_RejectsAFileOfAnotherType(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	input := newInput(s, &s.NewPatient().ID)
	input.XMLKey = *s.UploadPDF()

	actual := s.Lab.Put("/lab/invoices/inv-1", input).RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidFile)

	assert.Equal(t, "xmlKey", *actual.Field)
}

func TestGetFileLink_ServesInvoiceFilesToTheirOwnerOnly(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.PublishOrder(ana)
	input := newInput(s, nil)
	input.OrderID = &order.ID
	publishInvoice(s, "inv-1", input)

	link := apitest.Decode[api.FileLink](ana.Get("/files/"+input.XMLKey), http.StatusOK)

	assert.Equal(t, []byte(xmlContent), s.Anonymous.Get(link.URL).Body)
	for _, client := range []*apitest.Client{s.NewPatient().Client, order.NewGuest()} {
		client.Get("/files/"+input.PdfKey).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
		client.Get("/files/"+input.XMLKey).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestListInvoices_FiltersByOrder(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	publishInvoice(s, "inv-1", newInput(s, &ana.ID))
	input := newInput(s, &ana.ID)
	input.OrderID = &s.PublishOrder(ana).ID
	publishInvoice(s, "inv-2", input)

	assert.Equal(t, []string{"inv-2"}, listIDs(ana, "orderId="+*input.OrderID))
}

func TestListInvoices_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	for _, invoiceID := range []string{"oldest", "middle", "newest"} {
		s.Clock.Advance(time.Hour)
		publishInvoice(s, invoiceID, newInput(s, &ana.ID))
	}

	cursor := *getPage(ana, "limit=2").NextCursor

	assert.Equal(t, []string{"newest", "middle"}, listIDs(ana, "limit=2"))
	assert.Equal(t, []string{"oldest"}, listIDs(ana, "limit=2&cursor="+cursor))
}
