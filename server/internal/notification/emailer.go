package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/mail"
)

const (
	// EmailJobName names the periodic job that calls Emailer.SendDueEmails.
	EmailJobName = "send-notification-emails"
	// EmailRetryDelay is how long a claimed email waits for another attempt if sending it fails.
	EmailRetryDelay = 5 * time.Minute

	emailBatchSize   = 20
	emailConcurrency = 4
	emailTimeout     = time.Minute
	// No email starts after runTimeout, so each one ends before another replica can claim it again.
	runTimeout = EmailRetryDelay - emailTimeout
)

// pendingEmail stands for every due notification of one patient with the same event and target, so
// an order whose five studies are validated together sends one email.
type pendingEmail struct {
	// ID is that of the newest notification: the same for a repeat, and another for a later study.
	ID        uuid.UUID
	PatientID uuid.UUID
	Event     api.NotificationEvent
	TargetRef string
	Email     string
	Locale    api.Locale
}

// Emailer sends the emails that Insert marked as due.
type Emailer struct {
	db     *gorm.DB
	sender *mail.Sender
	now    func() time.Time
}

// NewEmailer returns an Emailer.
func NewEmailer(db *gorm.DB, sender *mail.Sender, now func() time.Time) *Emailer {
	return &Emailer{db: db, sender: sender, now: now}
}

// SendDueEmails sends batches until none is due or one fails.
func (e *Emailer) SendDueEmails(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()
	for {
		retryAt := e.now().Add(EmailRetryDelay)
		batch, err := e.claimBatch(ctx, retryAt)
		if err != nil || len(batch) == 0 {
			return err
		}
		var group errgroup.Group
		group.SetLimit(emailConcurrency)
		for _, pending := range batch {
			group.Go(func() error { return e.sendEmail(ctx, pending, retryAt) })
		}
		if err := group.Wait(); err != nil {
			return err
		}
	}
}

// claimBatch postpones due notifications to retryAt, which hides them from other replicas without
// holding a lock while SMTP is slow.
func (e *Emailer) claimBatch(ctx context.Context, retryAt time.Time) ([]pendingEmail, error) {
	var batch []pendingEmail
	err := e.db.WithContext(ctx).Raw(`
		WITH claimed AS (
			UPDATE notifications SET email_due_at = @retryAt
			WHERE email_due_at <= @now AND patient_id IN (
				SELECT patient_id FROM notifications WHERE email_due_at <= @now ORDER BY email_due_at LIMIT @limit)
			RETURNING id, patient_id, event, target_ref
		)
		SELECT DISTINCT ON (patient_id, event, target_ref) claimed.*, patients.email, patients.locale
		FROM claimed JOIN patients ON patients.id = claimed.patient_id
		ORDER BY patient_id, event, target_ref, claimed.id DESC`,
		map[string]any{"now": e.now(), "retryAt": retryAt, "limit": emailBatchSize}).Find(&batch).Error
	if err != nil {
		return nil, fmt.Errorf("claim due emails: %w", err)
	}
	return batch, nil
}

func (e *Emailer) sendEmail(ctx context.Context, pending pendingEmail, retryAt time.Time) error {
	settings, err := findSettings(e.db.WithContext(ctx), pending.PatientID)
	if err != nil {
		return err
	}
	// A shutdown between the delivery and its record would repeat the email, so it interrupts neither.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), emailTimeout)
	defer cancel()
	if isEmailEnabled(settings, pending.Event) {
		text := emailTexts[pending.Event][pending.Locale]
		err := e.sender.Send(ctx, mail.Message{
			ID:         pending.ID.String(),
			To:         pending.Email,
			Locale:     pending.Locale,
			Subject:    text.subject,
			Heading:    text.subject,
			Paragraphs: []string{text.body},
		})
		// A rejected recipient would be rejected again, so it is not retried.
		if err != nil && !errors.Is(err, mail.ErrRecipientRejected) {
			return fmt.Errorf("send %s email: %w", pending.Event, err)
		}
	}
	return e.db.WithContext(ctx).Model(&record{}).
		Where("patient_id = ? AND event = ? AND target_ref = ? AND email_due_at = ?", pending.PatientID, pending.Event, pending.TargetRef, retryAt).
		Update("email_due_at", nil).Error
}

func isEmailEnabled(settings api.NotificationSettings, event api.NotificationEvent) bool {
	if typeByEvent[event] == api.NotificationTypePayment {
		return settings.Payment
	}
	return settings.ResultReady
}
