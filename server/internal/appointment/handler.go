package appointment

import (
	"context"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/principal"
)

// Handler implements the appointment operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler backed by service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListBookingBranches implements GET /booking-branches.
func (h *Handler) ListBookingBranches(ctx context.Context, request api.ListBookingBranchesRequestObject) (api.ListBookingBranchesResponseObject, error) {
	branchIDs, err := h.service.ListBookingBranches(ctx, request.Params.StudyIds)
	return api.ListBookingBranches200JSONResponse(branchIDs), err
}

// GetAvailability implements GET /branches/{branchId}/availability.
func (h *Handler) GetAvailability(ctx context.Context, request api.GetAvailabilityRequestObject) (api.GetAvailabilityResponseObject, error) {
	availability, err := h.service.GetAvailability(ctx, request.BranchID)
	return api.GetAvailability200JSONResponse(availability), err
}

// ListAppointments implements GET /appointments.
func (h *Handler) ListAppointments(ctx context.Context, request api.ListAppointmentsRequestObject) (api.ListAppointmentsResponseObject, error) {
	page, err := h.service.ListAppointments(ctx, principal.GetPatient(ctx).ID, request.Params)
	return api.ListAppointments200JSONResponse(page), err
}

// CreateAppointment implements POST /appointments.
func (h *Handler) CreateAppointment(ctx context.Context, request api.CreateAppointmentRequestObject) (api.CreateAppointmentResponseObject, error) {
	appointment, err := h.service.CreateAppointment(ctx, principal.GetPatient(ctx), request.Params.IdempotencyKey, *request.Body)
	return api.CreateAppointment201JSONResponse{AppointmentResponseJSONResponse: api.AppointmentResponseJSONResponse(appointment)}, err
}

// GetAppointment implements GET /appointments/{appointmentId}.
func (h *Handler) GetAppointment(ctx context.Context, request api.GetAppointmentRequestObject) (api.GetAppointmentResponseObject, error) {
	appointment, err := h.service.GetAppointment(ctx, principal.GetPatient(ctx).ID, request.AppointmentID)
	return api.GetAppointment200JSONResponse{AppointmentResponseJSONResponse: api.AppointmentResponseJSONResponse(appointment)}, err
}

// RescheduleAppointment implements PATCH /appointments/{appointmentId}.
func (h *Handler) RescheduleAppointment(ctx context.Context, request api.RescheduleAppointmentRequestObject) (api.RescheduleAppointmentResponseObject, error) {
	appointment, err := h.service.RescheduleAppointment(ctx, principal.GetPatient(ctx).ID, request.AppointmentID, *request.Body)
	return api.RescheduleAppointment200JSONResponse{AppointmentResponseJSONResponse: api.AppointmentResponseJSONResponse(appointment)}, err
}

// CancelAppointment implements DELETE /appointments/{appointmentId}.
func (h *Handler) CancelAppointment(ctx context.Context, request api.CancelAppointmentRequestObject) (api.CancelAppointmentResponseObject, error) {
	return api.CancelAppointment204Response{}, h.service.CancelAppointment(ctx, principal.GetPatient(ctx).ID, request.AppointmentID)
}

// ListLabAppointments implements GET /lab/appointments.
func (h *Handler) ListLabAppointments(ctx context.Context, request api.ListLabAppointmentsRequestObject) (api.ListLabAppointmentsResponseObject, error) {
	page, err := h.service.ListLabAppointments(ctx, request.Params)
	return api.ListLabAppointments200JSONResponse(page), err
}

// RecordAttendance implements PUT /lab/appointments/{appointmentId}/attendance.
func (h *Handler) RecordAttendance(ctx context.Context, request api.RecordAttendanceRequestObject) (api.RecordAttendanceResponseObject, error) {
	return api.RecordAttendance204Response{}, h.service.RecordAttendance(ctx, request.AppointmentID, request.Body.Status)
}
