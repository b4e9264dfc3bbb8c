package account

import (
	"context"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/principal"
)

// Handler serves the deletion operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// GetDeletionSummary implements GET /me/deletion-summary.
func (h *Handler) GetDeletionSummary(ctx context.Context, _ api.GetDeletionSummaryRequestObject) (api.GetDeletionSummaryResponseObject, error) {
	summary, err := h.service.GetDeletionSummary(ctx, principal.GetPatient(ctx).ID)
	return api.GetDeletionSummary200JSONResponse(summary), err
}

// DeleteAccount implements DELETE /me.
func (h *Handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.service.DeleteAccount(ctx, principal.GetPatient(ctx).ID)
}

// DeleteDependent implements DELETE /dependents/{dependentId}.
func (h *Handler) DeleteDependent(ctx context.Context, request api.DeleteDependentRequestObject) (api.DeleteDependentResponseObject, error) {
	return api.DeleteDependent204Response{}, h.service.DeleteDependent(ctx, principal.GetPatient(ctx).ID, request.DependentID)
}
