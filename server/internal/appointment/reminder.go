package appointment

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"aclara.mx/server/internal/api"
)

// getLongestFast returns the longest fast that any of the studies requires, or zero.
func getLongestFast(studies []api.Study) time.Duration {
	hours := 0
	for _, study := range studies {
		if study.FastingHours != nil {
			hours = max(hours, *study.FastingHours)
		}
	}
	return time.Duration(hours) * time.Hour
}

// listReminders returns the slot's reminders that are due later than after, earliest first.
func listReminders(appointmentID uuid.UUID, slotStart time.Time, fast time.Duration, after time.Time) []api.Reminder {
	reminders := []api.Reminder{}
	addReminder := func(event api.NotificationEvent, leadTime time.Duration) {
		dueAt := slotStart.Add(-leadTime).UTC()
		if dueAt.After(after) {
			// The ID is derived, so the phone and the inbox agree on it without a stored row.
			id := uuid.NewSHA1(appointmentID, fmt.Appendf(nil, "%s/%d", event, dueAt.Unix()))
			reminders = append(reminders, api.Reminder{ID: id, Event: event, DueAt: dueAt})
		}
	}
	addReminder(api.NotificationEventReminderDayBefore, 24*time.Hour)
	addReminder(api.NotificationEventReminderTwoHoursBefore, 2*time.Hour)
	if fast > 0 {
		addReminder(api.NotificationEventReminderFasting, fast)
	}
	slices.SortStableFunc(reminders, func(a, b api.Reminder) int { return a.DueAt.Compare(b.DueAt) })
	return reminders
}

// getFirstDueTime returns the value of appointments.next_reminder_at for the pending reminders.
func getFirstDueTime(reminders []api.Reminder) *time.Time {
	if len(reminders) == 0 {
		return nil
	}
	return &reminders[0].DueAt
}
