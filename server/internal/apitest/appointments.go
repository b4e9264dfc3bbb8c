package apitest

import (
	"net/http"
	"time"

	"aclara.mx/server/internal/api"
)

// TomorrowSlot is 07:30 in Mexico City on the day after StartTime.
var TomorrowSlot = time.Date(2027, time.March, 2, 13, 30, 0, 0, time.UTC)

// SendBooking requests an appointment under a new idempotency key.
func (p *Patient) SendBooking(input api.AppointmentInput) *Response {
	return p.WithNewIdempotencyKey().Post("/appointments", input)
}

// BookAppointment books an appointment that must be accepted.
func (p *Patient) BookAppointment(input api.AppointmentInput) api.Appointment {
	p.server.t.Helper()
	return Decode[api.Appointment](p.SendBooking(input), http.StatusCreated)
}
