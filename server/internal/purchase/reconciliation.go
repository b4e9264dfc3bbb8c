package purchase

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"
)

// ReconciliationJobName names the periodic job that runs ReconcilePayments.
const ReconciliationJobName = "reconcile-payments"

const (
	minCheckInterval     = time.Minute
	reconciliationPeriod = 24 * time.Hour
	// claimBatchSize bounds the concurrent calls to the provider.
	claimBatchSize = 8
)

// Claiming a row schedules its next check, so replicas share the work and a crash only delays it.
// Checks are a minute apart until the deadline, then back off to one an hour.
const claimDueSQL = `
	UPDATE purchases SET next_check_at = CASE
		WHEN clock.now < payment_deadline THEN LEAST(clock.now + interval '1 minute', payment_deadline)
		ELSE clock.now + LEAST(interval '1 hour', GREATEST(interval '1 minute', (clock.now - payment_deadline) / 4))
	END
	FROM (SELECT CAST(@now AS timestamptz) AS now) clock
	WHERE id = ANY (ARRAY(
		SELECT id FROM purchases WHERE next_check_at <= @now
		ORDER BY next_check_at LIMIT @limit FOR NO KEY UPDATE SKIP LOCKED))
	RETURNING purchases.*`

// ReconcilePayments asks the provider about every unpaid purchase that is due for a check. It fails
// those past their deadline, and finds payments whose webhook was lost or that were confirmed late.
func (s *Service) ReconcilePayments(ctx context.Context) error {
	startedAt := s.Now()
	var lastErr error
	for {
		var due []record
		err := s.DB.WithContext(ctx).Raw(claimDueSQL, map[string]any{"now": startedAt, "limit": claimBatchSize}).Find(&due).Error
		if err != nil {
			return fmt.Errorf("claim purchases to reconcile: %w", err)
		}
		if len(due) == 0 {
			return lastErr
		}
		batchErrors := make([]error, len(due))
		var checks sync.WaitGroup
		for index, purchase := range due {
			checks.Go(func() { batchErrors[index] = s.reconcilePayment(ctx, purchase) })
		}
		checks.Wait()
		if err := errors.Join(batchErrors...); err != nil {
			lastErr = err
		}
	}
}

// reconcilePayment ends the checks only once the provider has answered after reconciliationPeriod.
func (s *Service) reconcilePayment(ctx context.Context, purchase record) error {
	isLastCheck := s.Now().Sub(purchase.PaymentDeadline) >= reconciliationPeriod
	if _, err := s.settlePurchase(ctx, purchase); err != nil {
		return fmt.Errorf("reconcile purchase %s: %w", purchase.ID, err)
	}
	if !isLastCheck {
		return nil
	}
	return s.DB.WithContext(ctx).Exec(`UPDATE purchases SET next_check_at = NULL WHERE id = ?`, purchase.ID).Error
}
