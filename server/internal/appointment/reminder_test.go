package appointment

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/api"
)

func formatReminders(reminders []api.Reminder) []string {
	lines := []string{}
	for _, reminder := range reminders {
		lines = append(lines, string(reminder.Event)+" "+reminder.DueAt.Format(time.RFC3339))
	}
	return lines
}

func TestListReminders_StartsTheLongestFastTheEveningBefore(t *testing.T) {
	fast := getLongestFast([]api.Study{{FastingHours: new(8)}, {}, {FastingHours: new(12)}})

	actual := listReminders(uuid.New(), parseInstant(t, "2027-03-15T07:30:00Z"), fast, time.Time{})

	expected := []string{
		"reminder_day_before 2027-03-14T07:30:00Z",
		"reminder_fasting 2027-03-14T19:30:00Z",
		"reminder_two_hours_before 2027-03-15T05:30:00Z",
	}
	assert.Equal(t, expected, formatReminders(actual))
}

func TestListReminders_OmitsFastingWhenNoStudyRequiresIt(t *testing.T) {
	fast := getLongestFast([]api.Study{{FastingHours: new(0)}, {}})

	actual := listReminders(uuid.New(), parseInstant(t, "2027-03-15T07:30:00Z"), fast, time.Time{})

	expected := []string{"reminder_day_before 2027-03-14T07:30:00Z", "reminder_two_hours_before 2027-03-15T05:30:00Z"}
	assert.Equal(t, expected, formatReminders(actual))
}

func TestListReminders_OmitsRemindersThatAreAlreadyDue(t *testing.T) {
	actual := listReminders(uuid.New(), parseInstant(t, "2027-03-15T07:30:00Z"), 12*time.Hour, parseInstant(t, "2027-03-14T19:30:00Z"))

	assert.Equal(t, []string{"reminder_two_hours_before 2027-03-15T05:30:00Z"}, formatReminders(actual))
}

func TestListReminders_DerivesTheIDFromTheAppointmentAndSlot(t *testing.T) {
	appointmentID := uuid.New()
	slotStart := parseInstant(t, "2027-03-15T07:30:00Z")
	getFirstID := func(id uuid.UUID, start time.Time) uuid.UUID { return listReminders(id, start, 0, time.Time{})[0].ID }

	expected := getFirstID(appointmentID, slotStart)

	assert.Equal(t, expected, getFirstID(appointmentID, parseInstant(t, "2027-03-15T01:30:00-06:00")))
	assert.NotEqual(t, expected, getFirstID(appointmentID, slotStart.Add(slotDuration)))
	assert.NotEqual(t, expected, getFirstID(uuid.New(), slotStart))
}
