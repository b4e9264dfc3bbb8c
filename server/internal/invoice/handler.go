package invoice

import (
	"context"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/principal"
)

// Handler serves the patient's invoices and their feed route.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler over service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListInvoices implements GET /invoices.
func (h *Handler) ListInvoices(ctx context.Context, request api.ListInvoicesRequestObject) (api.ListInvoicesResponseObject, error) {
	invoices, err := h.service.ListInvoices(ctx, principal.GetPatient(ctx).ID, request.Params)
	return api.ListInvoices200JSONResponse(invoices), err
}

// PublishInvoice implements PUT /lab/invoices/{invoiceId}.
func (h *Handler) PublishInvoice(ctx context.Context, request api.PublishInvoiceRequestObject) (api.PublishInvoiceResponseObject, error) {
	return api.PublishInvoice204Response{}, h.service.PublishInvoice(ctx, request.InvoiceID, *request.Body)
}
