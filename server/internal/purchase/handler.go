package purchase

import (
	"context"

	"github.com/google/uuid"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/paging"
	"aclara.mx/server/internal/principal"
)

// Handler serves the patient's purchases, the provider's webhook and the lab's vouchers.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler over service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// CreatePurchase implements POST /purchases.
func (h *Handler) CreatePurchase(ctx context.Context, request api.CreatePurchaseRequestObject) (api.CreatePurchaseResponseObject, error) {
	purchase, err := h.service.CreatePurchase(ctx, principal.GetPatient(ctx).ID, request.Params.IdempotencyKey, *request.Body)
	return api.CreatePurchase201JSONResponse{PurchaseResponseJSONResponse: api.PurchaseResponseJSONResponse(purchase)}, err
}

// GetPurchase implements GET /purchases/{purchaseId}.
func (h *Handler) GetPurchase(ctx context.Context, request api.GetPurchaseRequestObject) (api.GetPurchaseResponseObject, error) {
	purchase, err := h.service.GetPurchase(ctx, principal.GetPatient(ctx).ID, request.PurchaseID)
	return api.GetPurchase200JSONResponse{PurchaseResponseJSONResponse: api.PurchaseResponseJSONResponse(purchase)}, err
}

// ListPurchases implements GET /purchases.
func (h *Handler) ListPurchases(ctx context.Context, request api.ListPurchasesRequestObject) (api.ListPurchasesResponseObject, error) {
	page, err := paging.Parse[uuid.UUID](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	purchases, err := h.service.ListPurchases(ctx, principal.GetPatient(ctx).ID, page)
	return api.ListPurchases200JSONResponse(purchases), err
}

// GetSavedBillingDetails implements GET /billing-details.
func (h *Handler) GetSavedBillingDetails(ctx context.Context, _ api.GetSavedBillingDetailsRequestObject) (api.GetSavedBillingDetailsResponseObject, error) {
	saved, err := h.service.GetSavedBillingDetails(ctx, principal.GetPatient(ctx).ID)
	return api.GetSavedBillingDetails200JSONResponse(saved), err
}

// ReceivePaymentEvent implements POST /payments/webhook.
func (h *Handler) ReceivePaymentEvent(ctx context.Context, request api.ReceivePaymentEventRequestObject) (api.ReceivePaymentEventResponseObject, error) {
	return api.ReceivePaymentEvent204Response{}, h.service.ReceivePaymentEvent(ctx, request.Body.SessionID)
}

// ListLabPurchases implements GET /lab/purchases.
func (h *Handler) ListLabPurchases(ctx context.Context, request api.ListLabPurchasesRequestObject) (api.ListLabPurchasesResponseObject, error) {
	vouchers, err := h.service.ListVouchers(ctx, request.Params)
	return api.ListLabPurchases200JSONResponse(vouchers), err
}

// GetVoucher implements GET /lab/vouchers/{folio}.
func (h *Handler) GetVoucher(ctx context.Context, request api.GetVoucherRequestObject) (api.GetVoucherResponseObject, error) {
	voucher, err := h.service.GetVoucher(ctx, request.Folio)
	return api.GetVoucher200JSONResponse{VoucherResponseJSONResponse: api.VoucherResponseJSONResponse(voucher)}, err
}

// RedeemUnits implements POST /lab/vouchers/{folio}/redemptions.
func (h *Handler) RedeemUnits(ctx context.Context, request api.RedeemUnitsRequestObject) (api.RedeemUnitsResponseObject, error) {
	voucher, err := h.service.RedeemUnits(ctx, request.Folio, request.Params.IdempotencyKey, *request.Body)
	return api.RedeemUnits200JSONResponse{VoucherResponseJSONResponse: api.VoucherResponseJSONResponse(voucher)}, err
}

// RecordRefund implements POST /lab/vouchers/{folio}/refund.
func (h *Handler) RecordRefund(ctx context.Context, request api.RecordRefundRequestObject) (api.RecordRefundResponseObject, error) {
	voucher, err := h.service.RecordRefund(ctx, request.Folio)
	return api.RecordRefund200JSONResponse{VoucherResponseJSONResponse: api.VoucherResponseJSONResponse(voucher)}, err
}
