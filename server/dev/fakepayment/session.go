package fakepayment

import (
	"crypto/rand"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"time"

	"aclara.mx/server/internal/payment"
)

// The test cards. Any other number is declined.
const (
	CardApproved          = "4242424242424242"
	CardDeclined          = "4000000000000002"
	CardInsufficientFunds = "4000000000009995"
	CardExpired           = "4000000000000069"
	// CardNeverConfirmed leaves the session pending forever.
	CardNeverConfirmed = "4000000000000119"
	// CardConfirmedLate is approved one minute after the session's deadline.
	CardConfirmedLate = "4000000000000259"
)

var errSessionClosed = errors.New("the session is unknown, expired or already submitted")

type session struct {
	Request payment.SessionRequest `json:"request"`
	// Outcome is nil until a card is submitted, and is reported from SettlesAt on.
	Outcome   *payment.Status `json:"outcome,omitempty"`
	SettlesAt time.Time       `json:"settlesAt,omitzero"`
}

func (s session) acceptsCard(now time.Time) bool {
	return s.Outcome == nil && now.Before(s.Request.ExpiresAt)
}

func (s session) getStatus(now time.Time) payment.Status {
	switch {
	case s.Outcome != nil && !now.Before(s.SettlesAt):
		return *s.Outcome
	case s.Outcome == nil && !s.acceptsCard(now):
		return payment.Status{State: payment.StateExpired}
	default:
		return payment.Status{State: payment.StatePending}
	}
}

func getOutcome(cardNumber string) payment.Status {
	switch cardNumber {
	case CardApproved, CardConfirmedLate:
		return payment.Status{State: payment.StatePaid, PaymentRef: "ch_" + rand.Text()}
	case CardNeverConfirmed:
		return payment.Status{State: payment.StatePending}
	case CardInsufficientFunds:
		return payment.Status{State: payment.StateDeclined, DeclineReason: "insufficient_funds"}
	case CardExpired:
		return payment.Status{State: payment.StateDeclined, DeclineReason: "expired_card"}
	default:
		return payment.Status{State: payment.StateDeclined, DeclineReason: "card_declined"}
	}
}

// SubmitCard charges cardNumber, as the card page does. A session accepts one card.
func (p *Provider) SubmitCard(sessionID, cardNumber string) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()

	now := p.options.Now()
	current, exists := p.sessions[sessionID]
	if !exists || !current.acceptsCard(now) {
		return errSessionClosed
	}
	current.Outcome, current.SettlesAt = new(getOutcome(cardNumber)), now
	if cardNumber == CardConfirmedLate {
		current.SettlesAt = current.Request.ExpiresAt.Add(time.Minute)
	}
	if current.Outcome.State != payment.StatePending {
		p.scheduleWebhook(sessionID, current.SettlesAt.Sub(now))
	}
	return p.saveSession(sessionID, current)
}

func (p *Provider) findSession(id string) (session, bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	found, exists := p.sessions[id]
	return found, exists
}

// saveSession requires p.mutex.
func (p *Provider) saveSession(id string, updated session) error {
	p.sessions[id] = updated
	if p.options.StateFile == "" {
		return nil
	}
	content, err := json.Marshal(p.sessions)
	if err != nil {
		return err
	}
	// The rename is atomic, so an interrupted write cannot corrupt the file.
	temporaryFile := p.options.StateFile + ".tmp"
	if err := os.WriteFile(temporaryFile, content, 0o600); err != nil {
		return err
	}
	return os.Rename(temporaryFile, p.options.StateFile)
}

func loadSessions(stateFile string) (map[string]session, error) {
	sessions := map[string]session{}
	content, err := os.ReadFile(stateFile)
	if errors.Is(err, fs.ErrNotExist) {
		return sessions, nil
	}
	if err == nil {
		err = json.Unmarshal(content, &sessions)
	}
	if err != nil {
		return nil, fmt.Errorf("load payment sessions from %s: %w", stateFile, err)
	}
	return sessions, nil
}
