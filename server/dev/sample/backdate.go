package sample

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// Mexico City has no daylight saving time.
var mexicoCity = time.FixedZone("CST", -6*60*60)

// getPastTime returns a clock time in Mexico City, daysAgo days before the load.
func (l *loader) getPastTime(daysAgo, hour, minute int) time.Time {
	year, month, day := l.now.In(mexicoCity).Date()
	return time.Date(year, month, day-daysAgo, hour, minute, 0, 0, mexicoCity)
}

// backdateNotifications moves the notifications about targetRef that carry the time of the load to
// eventTime. The API dates a notification with the server's clock, so this writes to the database.
func (l *loader) backdateNotifications(ctx context.Context, targetRef string, eventTime time.Time) error {
	return l.db.WithContext(ctx).Exec(`UPDATE notifications SET created_at = ? WHERE target_ref = ? AND created_at >= ?`,
		eventTime, targetRef, l.now).Error
}

// backdatePurchase moves a paid purchase and its notification to paidAt.
func (l *loader) backdatePurchase(ctx context.Context, purchaseID uuid.UUID, paidAt time.Time) error {
	err := l.db.WithContext(ctx).Exec(`
		UPDATE purchases SET created_at = @paidAt, paid_at = @paidAt, expires_at = expires_at - (paid_at - @paidAt) WHERE id = @id`,
		map[string]any{"id": purchaseID, "paidAt": paidAt}).Error
	if err != nil {
		return err
	}
	return l.backdateNotifications(ctx, purchaseID.String(), paidAt)
}
