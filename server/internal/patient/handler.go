package patient

import (
	"context"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/principal"
)

// Handler serves the profile and dependent operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// GetPatient implements GET /me.
func (h *Handler) GetPatient(ctx context.Context, _ api.GetPatientRequestObject) (api.GetPatientResponseObject, error) {
	patient, err := h.service.GetPatient(ctx, principal.GetPatient(ctx).ID)
	return api.GetPatient200JSONResponse{PatientResponseJSONResponse: api.PatientResponseJSONResponse(patient)}, err
}

// SaveProfile implements PUT /me.
func (h *Handler) SaveProfile(ctx context.Context, request api.SaveProfileRequestObject) (api.SaveProfileResponseObject, error) {
	patient, err := h.service.SaveProfile(ctx, principal.GetPatient(ctx).ID, *request.Body)
	return api.SaveProfile200JSONResponse{PatientResponseJSONResponse: api.PatientResponseJSONResponse(patient)}, err
}

// SaveLocale implements PUT /me/locale.
func (h *Handler) SaveLocale(ctx context.Context, request api.SaveLocaleRequestObject) (api.SaveLocaleResponseObject, error) {
	return api.SaveLocale204Response{}, h.service.SaveLocale(ctx, principal.GetPatient(ctx).ID, request.Body.Locale)
}

// ListDependents implements GET /dependents.
func (h *Handler) ListDependents(ctx context.Context, _ api.ListDependentsRequestObject) (api.ListDependentsResponseObject, error) {
	dependents, err := h.service.ListDependents(ctx, principal.GetPatient(ctx).ID)
	return api.ListDependents200JSONResponse(dependents), err
}

// CreateDependent implements POST /dependents.
func (h *Handler) CreateDependent(ctx context.Context, request api.CreateDependentRequestObject) (api.CreateDependentResponseObject, error) {
	dependent, err := h.service.CreateDependent(ctx, principal.GetPatient(ctx).ID, *request.Body)
	return api.CreateDependent201JSONResponse{DependentResponseJSONResponse: api.DependentResponseJSONResponse(dependent)}, err
}

// UpdateDependent implements PUT /dependents/{dependentId}.
func (h *Handler) UpdateDependent(ctx context.Context, request api.UpdateDependentRequestObject) (api.UpdateDependentResponseObject, error) {
	dependent, err := h.service.UpdateDependent(ctx, principal.GetPatient(ctx).ID, request.DependentID, *request.Body)
	return api.UpdateDependent200JSONResponse{DependentResponseJSONResponse: api.DependentResponseJSONResponse(dependent)}, err
}
