package doctorlink

import (
	"context"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/principal"
)

// Handler serves the patient's operations on links.
type Handler struct {
	service   *Service
	publicURL string
}

// NewHandler returns a Handler whose links start with publicURL.
func NewHandler(service *Service, publicURL string) *Handler {
	return &Handler{service: service, publicURL: publicURL}
}

// CreateDoctorLink implements POST /orders/{orderId}/doctor-links.
func (h *Handler) CreateDoctorLink(
	ctx context.Context, request api.CreateDoctorLinkRequestObject,
) (api.CreateDoctorLinkResponseObject, error) {
	link, token, err := h.service.CreateLink(ctx, principal.GetPatient(ctx).ID, request.OrderID, int(request.Body.ValidDays))
	if err != nil {
		return nil, err
	}
	return api.CreateDoctorLink201JSONResponse{
		ID: link.ID, Status: link.Status, StudyIds: link.StudyIds, CreatedAt: link.CreatedAt, ExpiresAt: link.ExpiresAt,
		URL: h.publicURL + pagePathPrefix + token,
	}, nil
}

// ListDoctorLinks implements GET /orders/{orderId}/doctor-links.
func (h *Handler) ListDoctorLinks(
	ctx context.Context, request api.ListDoctorLinksRequestObject,
) (api.ListDoctorLinksResponseObject, error) {
	links, err := h.service.ListLinks(ctx, principal.GetPatient(ctx).ID, request.OrderID)
	return api.ListDoctorLinks200JSONResponse(links), err
}

// RevokeDoctorLink implements DELETE /doctor-links/{linkId}.
func (h *Handler) RevokeDoctorLink(
	ctx context.Context, request api.RevokeDoctorLinkRequestObject,
) (api.RevokeDoctorLinkResponseObject, error) {
	return api.RevokeDoctorLink204Response{}, h.service.RevokeLink(ctx, principal.GetPatient(ctx).ID, request.LinkID)
}
