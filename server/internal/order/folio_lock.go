package order

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/problem"
)

const (
	burstFailureLimit = 5
	burstWindow       = 15 * time.Minute
	dailyFailureLimit = 20
	dailyWindow       = 24 * time.Hour
)

// folioAttempt is a row of the folio_attempts table.
type folioAttempt struct {
	Folio string `gorm:"primaryKey"`
	// FailureTimes is in ascending order.
	FailureTimes  []time.Time `gorm:"serializer:json"`
	LastAttemptAt time.Time
}

// getLockEnd returns when the folio accepts attempts again: the zero time if it was never locked.
func getLockEnd(failureTimes []time.Time) time.Time {
	var lockEnd time.Time
	count := len(failureTimes)
	if count >= burstFailureLimit {
		first, last := failureTimes[count-burstFailureLimit], failureTimes[count-1]
		if last.Sub(first) < burstWindow {
			lockEnd = last.Add(burstWindow)
		}
	}
	if count >= dailyFailureLimit {
		if windowEnd := failureTimes[count-dailyFailureLimit].Add(dailyWindow); windowEnd.After(lockEnd) {
			lockEnd = windowEnd
		}
	}
	return lockEnd
}

// recordFailure counts an attempt as failed before its code is compared, so that parallel guesses
// cannot exceed the limit. It returns a 429 while the folio is locked.
func (s *Service) recordFailure(ctx context.Context, folio string, now time.Time) error {
	return s.updateFailureTimes(ctx, folio, now, func(failureTimes []time.Time) ([]time.Time, error) {
		if lockEnd := getLockEnd(failureTimes); lockEnd.After(now) {
			return nil, problem.TooManyRequests(api.ErrorCodeFolioLocked, lockEnd.Sub(now))
		}
		failureTimes = append(failureTimes, now)
		slices.SortFunc(failureTimes, time.Time.Compare)
		return failureTimes[max(0, len(failureTimes)-dailyFailureLimit):], nil
	})
}

// retractFailure undoes the recordFailure of an attempt that succeeded. Other failures keep
// counting, or each visit of the patient would give a guesser new attempts.
func (s *Service) retractFailure(ctx context.Context, folio string, attemptedAt time.Time) error {
	return s.updateFailureTimes(ctx, folio, attemptedAt, func(failureTimes []time.Time) ([]time.Time, error) {
		if index := slices.IndexFunc(failureTimes, attemptedAt.Equal); index >= 0 {
			failureTimes = slices.Delete(failureTimes, index, index+1)
		}
		return failureTimes, nil
	})
}

func (s *Service) updateFailureTimes(ctx context.Context, folio string, now time.Time, update func([]time.Time) ([]time.Time, error)) error {
	applyUpdate := func(tx *gorm.DB) error {
		// The upsert locks the row, whether or not it existed.
		var attempt folioAttempt
		err := tx.Raw(`
			INSERT INTO folio_attempts (folio, failure_times, last_attempt_at) VALUES (?, '[]', ?)
			ON CONFLICT (folio) DO UPDATE SET last_attempt_at = excluded.last_attempt_at
			RETURNING *`, folio, now).Scan(&attempt).Error
		if err != nil {
			return fmt.Errorf("lock folio attempts: %w", err)
		}
		if attempt.FailureTimes, err = update(attempt.FailureTimes); err != nil {
			return err
		}
		return tx.Select("failure_times").Updates(&attempt).Error
	}
	return s.Limiter.RunBounded(ctx, func(db *gorm.DB) error { return db.Transaction(applyUpdate) })
}

// DeleteExpiredAttempts removes the failure counts that can no longer lock a folio.
func (s *Service) DeleteExpiredAttempts(ctx context.Context) error {
	return s.DB.WithContext(ctx).Where("last_attempt_at < ?", s.Now().Add(-dailyWindow)).Delete(&folioAttempt{}).Error
}
