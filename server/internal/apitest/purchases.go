package apitest

import (
	"encoding/json"
	"net/http"
	"path"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/dev/fakepayment"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/payment"
)

// NewPurchaseItem returns a cart line at the default price of PublishStudy.
func NewPurchaseItem(studyID string, forPersonID uuid.UUID, quantity int) api.PurchaseItemInput {
	return api.PurchaseItemInput{StudyID: studyID, ForPersonID: forPersonID, Quantity: quantity, UnitPriceMXN: "95.00"}
}

// CreatePendingPurchase starts a checkout and submits no card.
func (p *Patient) CreatePendingPurchase(items ...api.PurchaseItemInput) api.Purchase {
	p.server.t.Helper()
	return Decode[api.Purchase](p.WithNewIdempotencyKey().Post("/purchases", api.PurchaseInput{Items: items}), http.StatusCreated)
}

// CreatePaidPurchase buys items with the approved test card.
func (p *Patient) CreatePaidPurchase(items ...api.PurchaseItemInput) api.Purchase {
	p.server.t.Helper()
	pending := p.CreatePendingPurchase(items...)
	p.server.SubmitCard(pending, fakepayment.CardApproved)
	paid := p.GetPurchase(pending.ID)
	require.Equal(p.server.t, api.PurchaseStatusPaid, paid.Status)
	return paid
}

// GetPurchase reads a purchase, which makes the server check a pending one with the provider.
func (p *Patient) GetPurchase(purchaseID uuid.UUID) api.Purchase {
	p.server.t.Helper()
	return Decode[api.Purchase](p.Get("/purchases/"+purchaseID.String()), http.StatusOK)
}

// SubmitCard pays a pending purchase at the provider, which sends no webhook by itself.
func (s *Server) SubmitCard(pending api.Purchase, cardNumber string) {
	s.t.Helper()
	require.NoError(s.t, s.Payments.SubmitCard(GetSessionID(pending), cardNumber))
}

// SendPaymentEvent delivers the provider's signed webhook about a session.
func (s *Server) SendPaymentEvent(sessionID string) *Response {
	body, _ := json.Marshal(api.PaymentEvent{SessionID: sessionID})
	signature := payment.SignWebhook(s.Config.Payment.WebhookSecret, body, s.Clock.Now())
	return s.Anonymous.WithHeader(payment.SignatureHeader, signature).Post("/payments/webhook", body)
}

// GetVoucher reads a paid purchase as the lab.
func (s *Server) GetVoucher(folio string) api.Voucher {
	s.t.Helper()
	return Decode[api.Voucher](s.Lab.Get("/lab/vouchers/"+folio), http.StatusOK)
}

// GetSessionID returns the provider's ID of a purchase, as it was returned while pending.
func GetSessionID(pending api.Purchase) string {
	return path.Base(*pending.PaymentURL)
}
