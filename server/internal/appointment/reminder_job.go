package appointment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/notification"
)

// ReminderJobName names the periodic job that runs SendDueReminders.
const ReminderJobName = "send-appointment-reminders"

const reminderBatchSize = 200

// SKIP LOCKED lets replicas share the work, and leaves an account that is being deleted alone.
const lockDueAppointmentsSQL = `
	SELECT a.id FROM appointments a JOIN patients ON patients.id = a.patient_id
	WHERE a.next_reminder_at <= ? ORDER BY a.next_reminder_at LIMIT ?
	FOR UPDATE OF a SKIP LOCKED FOR KEY SHARE OF patients SKIP LOCKED`

// SendDueReminders adds every due reminder to its patient's inbox, once.
func (s *Service) SendDueReminders(ctx context.Context) error {
	for {
		snapshot, err := s.catalog.RefreshSnapshot(ctx)
		if err != nil {
			return err
		}
		var rows []record
		err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
			rows, err = sendReminderBatch(tx, snapshot, s.now())
			return err
		})
		if err != nil {
			return err
		}
		for _, row := range rows {
			s.publisher.Notify(ctx, *row.PatientID)
		}
		if len(rows) < reminderBatchSize {
			return nil
		}
	}
}

// sendReminderBatch returns the appointments that it processed.
func sendReminderBatch(tx *gorm.DB, snapshot *catalog.Snapshot, now time.Time) ([]record, error) {
	var dueIDs []uuid.UUID
	if err := tx.Raw(lockDueAppointmentsSQL, now, reminderBatchSize).Find(&dueIDs).Error; err != nil {
		return nil, fmt.Errorf("lock appointments with a due reminder: %w", err)
	}
	if len(dueIDs) == 0 {
		return nil, nil
	}
	var rows []record
	if err := selectRecords(tx).Where("a.id IN ?", dueIDs).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("select appointments with a due reminder: %w", err)
	}
	var entries []notification.Entry
	for _, row := range rows {
		entries = append(entries, listDueEntries(row, snapshot, now)...)
		nextReminderAt := getFirstDueTime(row.listReminders(snapshot, now))
		if err := updateColumns(tx, row.ID, map[string]any{"next_reminder_at": nextReminderAt}); err != nil {
			return nil, err
		}
	}
	return rows, notification.Insert(tx, entries...)
}

// listDueEntries returns the reminders due from row.NextReminderAt to now, or none when an outage
// delayed them past the slot.
func listDueEntries(row record, snapshot *catalog.Snapshot, now time.Time) []notification.Entry {
	var entries []notification.Entry
	for _, reminder := range row.listReminders(snapshot, row.NextReminderAt.Add(-time.Nanosecond)) {
		if !reminder.DueAt.After(now) && row.SlotStart.After(now) {
			entries = append(entries, notification.Entry{
				ID:         reminder.ID,
				PatientID:  *row.PatientID,
				Event:      reminder.Event,
				TargetRef:  row.ID.String(),
				PersonName: *row.PersonName,
				CreatedAt:  reminder.DueAt,
			})
		}
	}
	return entries
}
