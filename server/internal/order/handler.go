package order

import (
	"context"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/principal"
)

// Handler implements the order operations of api.StrictServerInterface.
type Handler struct {
	Service *Service
	Reader  *Reader
}

// ListOrders implements GET /orders.
func (h *Handler) ListOrders(ctx context.Context, request api.ListOrdersRequestObject) (api.ListOrdersResponseObject, error) {
	page, err := h.Reader.List(ctx, principal.GetPatient(ctx), request.Params)
	return api.ListOrders200JSONResponse(page), err
}

// GetOrder implements GET /orders/{orderId}.
func (h *Handler) GetOrder(ctx context.Context, request api.GetOrderRequestObject) (api.GetOrderResponseObject, error) {
	order, err := h.Reader.Open(ctx, request.OrderID)
	return api.GetOrder200JSONResponse(order), err
}

// LinkOrder implements POST /order-links.
func (h *Handler) LinkOrder(ctx context.Context, request api.LinkOrderRequestObject) (api.LinkOrderResponseObject, error) {
	summary, err := h.Service.Link(ctx, principal.GetPatient(ctx).ID, *request.Body)
	return api.LinkOrder200JSONResponse(summary), err
}

// CreateGuestSession implements POST /quick-results.
func (h *Handler) CreateGuestSession(ctx context.Context, request api.CreateGuestSessionRequestObject) (api.CreateGuestSessionResponseObject, error) {
	session, err := h.Service.CreateGuestSession(ctx, *request.Body)
	return api.CreateGuestSession200JSONResponse(session), err
}

// PublishOrder implements PUT /lab/orders/{orderId}.
func (h *Handler) PublishOrder(ctx context.Context, request api.PublishOrderRequestObject) (api.PublishOrderResponseObject, error) {
	published, err := h.Service.Publish(ctx, request.OrderID, *request.Body)
	return api.PublishOrder200JSONResponse(published), err
}

// UnlinkOrder implements DELETE /lab/orders/{orderId}/link.
func (h *Handler) UnlinkOrder(ctx context.Context, request api.UnlinkOrderRequestObject) (api.UnlinkOrderResponseObject, error) {
	return api.UnlinkOrder204Response{}, h.Service.Unlink(ctx, request.OrderID)
}

// ReissueAccessCode implements PUT /lab/orders/{orderId}/access-code.
func (h *Handler) ReissueAccessCode(ctx context.Context, request api.ReissueAccessCodeRequestObject) (api.ReissueAccessCodeResponseObject, error) {
	return api.ReissueAccessCode204Response{}, h.Service.ReissueAccessCode(ctx, request.OrderID, request.Body.AccessCode)
}
