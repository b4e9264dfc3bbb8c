package purchase

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/notification"
	"aclara.mx/server/internal/payment"
	"aclara.mx/server/internal/problem"
)

const validityPeriod = 90 * 24 * time.Hour

// ReceivePaymentEvent settles a purchase from the provider's own record. The event carries no
// outcome, so its order and its repeats do not matter.
func (s *Service) ReceivePaymentEvent(ctx context.Context, sessionID string) error {
	purchase, err := findPurchase(s.DB.WithContext(ctx), "session_id = ? AND paid_at IS NULL", sessionID)
	if problem.HasCode(err, api.ErrorCodeNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	_, err = s.settlePurchase(ctx, purchase)
	return err
}

// settlePurchase asks the provider about an unpaid purchase and applies the answer. During an outage
// the deadline still applies, and it returns the purchase together with a payment_unavailable problem.
func (s *Service) settlePurchase(ctx context.Context, purchase record) (record, error) {
	// Read before the call, so that a timeout rests on an answer given after the deadline.
	isOverdue := !s.Now().Before(purchase.PaymentDeadline)
	status, providerErr := s.Gateway.GetStatus(ctx, purchase.SessionID)

	var err error
	switch {
	case status.State == payment.StatePaid:
		purchase, err = s.updatePurchase(ctx, purchase.ID, func(tx *gorm.DB, current record) error {
			return confirmPayment(tx, current, status.PaymentRef, s.Now())
		})
	case purchase.Status != api.PurchaseStatusPending:
	case status.State == payment.StateDeclined:
		purchase, err = s.failPurchase(ctx, purchase, parseDeclineReason(status.DeclineReason))
	case status.State == payment.StateExpired || isOverdue:
		purchase, err = s.failPurchase(ctx, purchase, api.PaymentFailureReasonTimedOut)
	}
	if err == nil && providerErr != nil {
		err = newProviderProblem(providerErr)
	}
	return purchase, err
}

func (s *Service) failPurchase(ctx context.Context, purchase record, reason api.PaymentFailureReason) (record, error) {
	return s.updatePurchase(ctx, purchase.ID, func(tx *gorm.DB, _ record) error {
		return tx.Exec(`UPDATE purchases SET status = 'failed', failure_reason = ? WHERE id = ? AND status = 'pending'`,
			reason, purchase.ID).Error
	})
}

func confirmPayment(tx *gorm.DB, purchase record, paymentRef string, now time.Time) error {
	if purchase.PaidAt != nil {
		return nil
	}
	err := tx.Exec(`
		WITH units AS (UPDATE purchase_units SET status = 'available' WHERE purchase_id = @id)
		UPDATE purchases
		SET status = 'paid', payment_ref = @paymentRef, paid_at = @now, expires_at = @expiresAt,
			next_check_at = NULL, is_refund_due = patient_id IS NULL
		WHERE id = @id`,
		map[string]any{"id": purchase.ID, "paymentRef": paymentRef, "now": now, "expiresAt": now.Add(validityPeriod)}).Error
	if err != nil {
		return fmt.Errorf("confirm purchase %s: %w", purchase.ID, err)
	}
	if purchase.PatientID == nil {
		return nil
	}
	if err := flagDuplicatePayments(tx, *purchase.PatientID); err != nil {
		return err
	}
	return notification.Insert(tx, notification.Entry{
		PatientID: *purchase.PatientID, Event: api.NotificationEventPaymentConfirmed, TargetRef: purchase.ID.String(), CreatedAt: now,
	})
}

// parseDeclineReason reports every code that the app cannot explain as a plain decline.
func parseDeclineReason(code string) api.PaymentFailureReason {
	if reason := api.PaymentFailureReason(code); reason.Valid() {
		return reason
	}
	return api.PaymentFailureReasonCardDeclined
}
