// Package payment speaks the card provider's protocol, which docs/payments.md describes.
// Card data goes from the patient to the provider's hosted page and never reaches this server.
package payment

import (
	"context"
	"time"
)

// PaymentGateway is the payment provider.
type PaymentGateway interface {
	// CreateSession opens a hosted card page that accepts one payment until request.ExpiresAt.
	CreateSession(ctx context.Context, request SessionRequest) (Session, error)
	// GetStatus returns the provider's current record of the session.
	GetStatus(ctx context.Context, sessionID string) (Status, error)
}

// SessionRequest describes a charge. It names no study and no person.
type SessionRequest struct {
	Reference      string    `json:"reference"`
	AmountCentavos int64     `json:"amountCentavos"`
	Currency       string    `json:"currency"`
	Locale         string    `json:"locale"`
	ReturnURL      string    `json:"returnUrl"`
	ExpiresAt      time.Time `json:"expiresAt"`
}

// Session is a hosted card page.
type Session struct {
	ID  string `json:"id"`
	URL string `json:"url"`
}

// State is the outcome of a session so far.
type State string

// Only StatePaid is final: a bank can confirm a charge after the session has closed.
const (
	StatePending  State = "pending"
	StatePaid     State = "paid"
	StateDeclined State = "declined"
	StateExpired  State = "expired"
)

// Status is the provider's record of a session.
type Status struct {
	State State `json:"state"`
	// PaymentRef identifies the charge of a paid session.
	PaymentRef string `json:"paymentRef,omitempty"`
	// DeclineReason is the provider's code for a declined session.
	DeclineReason string `json:"declineReason,omitempty"`
}
