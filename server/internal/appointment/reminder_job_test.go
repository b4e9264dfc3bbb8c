package appointment_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/appointment"
)

// laterSlot is far enough ahead for all three reminders.
var laterSlot = firstSlot.AddDate(0, 0, 2)

// runReminderJob runs the job at now and returns the whole inbox, oldest first.
func (f fixture) runReminderJob(now time.Time) []api.Reminder {
	f.Clock.Set(now)
	f.RunJob(appointment.ReminderJobName)
	reminders := []api.Reminder{}
	for _, entry := range slices.Backward(apitest.Decode[api.NotificationPage](f.ana.Get("/notifications"), http.StatusOK).Items) {
		reminders = append(reminders, api.Reminder{ID: entry.ID, Event: entry.Event, DueAt: entry.CreatedAt})
	}
	return reminders
}

func TestSendDueReminders_SendsEachReminderOnceUnderItsID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.bookSlot(laterSlot).Reminders
	require.Len(t, expected, 3)

	for index, reminder := range expected {
		assert.Equal(t, expected[:index], f.runReminderJob(reminder.DueAt.Add(-time.Second)))
		assert.Equal(t, expected[:index+1], f.runReminderJob(reminder.DueAt))
		assert.Equal(t, expected[:index+1], f.runReminderJob(reminder.DueAt.Add(time.Minute)))
	}
}

func TestSendDueReminders_LinksToTheAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	booked := f.bookSlot(laterSlot)
	f.runReminderJob(booked.Reminders[0].DueAt)

	actual := apitest.Decode[api.NotificationPage](f.ana.Get("/notifications"), http.StatusOK).Items[0]

	assert.Equal(t, api.NotificationTypeReminder, actual.Type)
	assert.Equal(t, booked.ID.String(), actual.TargetRef)
}

func TestSendDueReminders_SkipsThoseAlreadyPastAtBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	inThreeHours := apitest.StartTime.Add(3 * time.Hour)
	f.bookSlot(inThreeHours)

	actual := f.runReminderJob(inThreeHours.Add(-time.Minute))

	require.Len(t, actual, 1)
	assert.Equal(t, api.NotificationEventReminderTwoHoursBefore, actual[0].Event)
}

func TestSendDueReminders_FollowsOnlyTheCurrentSlot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	newSlot := laterSlot.AddDate(0, 0, 2)
	moved := apitest.Decode[api.Appointment](f.sendReschedule(f.bookSlot(laterSlot), newSlot), http.StatusOK)

	assert.Empty(t, f.runReminderJob(laterSlot.Add(-time.Minute)))
	assert.Equal(t, moved.Reminders, f.runReminderJob(newSlot.Add(-time.Minute)))
}

func TestSendDueReminders_SkipsACancelledAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ana.Delete(buildPath(f.bookSlot(laterSlot))).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.runReminderJob(laterSlot.Add(-time.Minute)))
}

func TestSendDueReminders_DropsThoseDelayedPastTheSlot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookSlot(laterSlot)

	assert.Empty(t, f.runReminderJob(laterSlot))
}

func TestSendDueReminders_FollowsAChangedFast(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookSlot(laterSlot)
	f.runReminderJob(laterSlot.Add(-24 * time.Hour))
	f.PublishStudy("glucosa", func(study *api.StudyInput) { study.FastingHours = new(12) })
	expected := laterSlot.Add(-12 * time.Hour)

	actual := f.runReminderJob(expected)

	require.Len(t, actual, 2)
	assert.Equal(t, api.NotificationEventReminderFasting, actual[1].Event)
	assert.Equal(t, expected, actual[1].DueAt)
}
