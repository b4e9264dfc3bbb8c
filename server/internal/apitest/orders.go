package apitest

import (
	"crypto/rand"
	"net/http"
	"slices"
	"time"

	"aclara.mx/server/internal/api"
)

// The defaults of NewOrder.
const (
	AccessCode    = "482910"
	OrderBranchID = "del-valle"
	OrderStudyID  = "glucosa"
)

// The shortest contents that pass as each file type.
const (
	PDFContent = "%PDF-1.4\n%%EOF\n"
	PNGContent = "\x89PNG\r\n\x1a\n"
)

// Order is the lab's copy of an order. Change its fields, then call Publish.
type Order struct {
	api.OrderInput
	ID string

	server *Server
}

// UploadFile stores content through the lab feed and returns its key.
func (s *Server) UploadFile(contentType api.FileContentType, content string) string {
	s.t.Helper()
	input := api.FileUploadInput{ContentType: contentType, ByteCount: int64(len(content))}
	upload := Decode[api.FileUpload](s.Lab.Post("/lab/files", input), http.StatusCreated)
	s.SendUpload(upload, content).RequireStatus(http.StatusOK)
	return upload.Key
}

// SendUpload sends content to an upload link, with the headers that it asks for.
func (s *Server) SendUpload(upload api.FileUpload, content string) *Response {
	client := s.Anonymous
	for name, value := range upload.Headers {
		client = client.WithHeader(name, value)
	}
	return client.Put(upload.URL, content)
}

// UploadPDF uploads PDFContent and returns its key.
func (s *Server) UploadPDF() *string {
	s.t.Helper()
	return new(s.UploadFile(api.FileContentTypeApplicationPdf, PDFContent))
}

// NewReadyStudy returns a validated study with an uploaded PDF.
func (s *Server) NewReadyStudy(studyID string, values ...api.ResultValueInput) api.OrderStudyInput {
	s.t.Helper()
	return api.OrderStudyInput{StudyID: studyID, Status: api.StudyStatusValidated, ResultFileKey: s.UploadPDF(), Values: values}
}

// NewOrder returns an order at revision 0 that is not published yet. It is unlinked when owner is nil,
// and has one validated OrderStudyID unless studies are given.
func (s *Server) NewOrder(owner *Patient, studies ...api.OrderStudyInput) *Order {
	s.t.Helper()
	if len(studies) == 0 {
		studies = []api.OrderStudyInput{s.NewReadyStudy(OrderStudyID)}
	}
	order := &Order{
		ID:     rand.Text(),
		server: s,
		OrderInput: api.OrderInput{
			Folio:      rand.Text()[:10],
			AccessCode: new(AccessCode),
			PersonName: NewProfileInput().FullName,
			BirthDate:  PatientBirthDate,
			BranchID:   OrderBranchID,
			Date:       s.Clock.Now().Add(-time.Hour),
			Studies:    slices.Clone(studies),
		},
	}
	if owner != nil {
		order.PatientID = new(owner.ID)
	}
	order.publishMissingCatalog()
	return order
}

// PublishOrder publishes the first revision of NewOrder.
func (s *Server) PublishOrder(owner *Patient, studies ...api.OrderStudyInput) *Order {
	s.t.Helper()
	order := s.NewOrder(owner, studies...)
	order.Publish()
	return order
}

// Publish publishes the next revision, and any branch or study that it lacks, and requires success.
func (o *Order) Publish() api.PublishedOrder {
	o.server.t.Helper()
	o.publishMissingCatalog()
	return Decode[api.PublishedOrder](o.SendNextRevision(), http.StatusOK)
}

// SendNextRevision increments the revision and sends the order.
func (o *Order) SendNextRevision() *Response {
	o.Revision++
	return o.Send()
}

// Send sends the order as it is.
func (o *Order) Send() *Response {
	return o.server.Lab.Put("/lab/orders/"+o.ID, o.OrderInput)
}

// GetAs requires that client can read the order, and returns it.
func (o *Order) GetAs(client *Client) api.Order {
	o.server.t.Helper()
	return Decode[api.Order](client.Get("/orders/"+o.ID), http.StatusOK)
}

// NewGuest returns a client with a guest token for the order.
func (o *Order) NewGuest() *Client {
	o.server.t.Helper()
	response := o.server.Anonymous.Post("/quick-results", api.QuickResultsInput{Folio: o.Folio, AccessCode: *o.AccessCode})
	return o.server.Anonymous.WithToken(Decode[api.GuestSession](response, http.StatusOK).GuestToken)
}

func (o *Order) publishMissingCatalog() {
	snapshot := o.server.App.Catalog.GetSnapshot()
	if _, found := snapshot.FindBranch(o.BranchID); !found {
		o.server.PublishBranch(o.BranchID)
	}
	for _, study := range o.Studies {
		if _, found := snapshot.FindStudy(study.StudyID); !found {
			o.server.PublishStudy(study.StudyID)
		}
	}
}
