package apitest

import (
	"net/http"

	"aclara.mx/server/internal/api"
)

// NewGlucoseValue returns a value of the analyte "GLU" with the range 70-99.
func NewGlucoseValue(valueText, unit string) api.ResultValueInput {
	return api.ResultValueInput{AnalyteCode: "GLU", Name: "Glucosa", ValueText: valueText, Unit: &unit, ReferenceRange: new("70-99")}
}

// RequestDoctorLink asks for a link that is valid for one day.
func (o *Order) RequestDoctorLink(client *Client) *Response {
	return client.Post("/orders/"+o.ID+"/doctor-links", api.DoctorLinkInput{ValidDays: 1})
}

// CreateDoctorLink requires that RequestDoctorLink succeeds, and returns the link.
func (o *Order) CreateDoctorLink(owner *Patient) api.CreatedDoctorLink {
	o.server.t.Helper()
	return Decode[api.CreatedDoctorLink](o.RequestDoctorLink(owner.Client), http.StatusCreated)
}

// OpenDoctorLink presses the button of a link's page, requires the results, and returns their HTML.
func (s *Server) OpenDoctorLink(link api.CreatedDoctorLink) string {
	s.t.Helper()
	return string(s.Anonymous.Post(link.URL, nil).RequireStatus(http.StatusOK).Body)
}
