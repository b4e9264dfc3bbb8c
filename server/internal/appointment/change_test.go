package appointment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func TestCancelAppointment_FreesTheSlot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	booked := f.bookSlot(firstSlot)

	f.ana.Delete(buildPath(booked)).RequireStatus(http.StatusNoContent)

	actual := f.getAppointment(booked)
	assert.Equal(t, api.AppointmentStatusCancelled, actual.Status)
	assert.Empty(t, actual.Reminders)
	f.ana.SendBooking(newInput(f.ana.ID, firstSlot)).RequireStatus(http.StatusCreated)
}

func TestCancelAppointment_AllowsExactlyTwoHoursBefore(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	booked := f.bookSlot(firstSlot)
	f.Clock.Set(firstSlot.Add(-2 * time.Hour))

	f.ana.Delete(buildPath(booked)).RequireStatus(http.StatusNoContent)
}

func TestCancelAppointment_RejectsWithinTwoHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	booked := f.bookSlot(firstSlot)
	f.Clock.Set(firstSlot.Add(-2*time.Hour + time.Second))

	f.ana.Delete(buildPath(booked)).RequireProblem(http.StatusConflict, api.ErrorCodeChangeDeadlinePassed)

	assert.Equal(t, api.AppointmentStatusBooked, f.getAppointment(booked).Status)
}

func TestCancelAppointment_AcceptsARepeat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := buildPath(f.bookSlot(firstSlot))
	f.ana.Delete(path).RequireStatus(http.StatusNoContent)

	f.ana.Delete(path).RequireStatus(http.StatusNoContent)
}

func TestRescheduleAppointment_TakesTheNewSlotAndFreesTheOldOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	booked := f.bookSlot(firstSlot)

	actual := apitest.Decode[api.Appointment](f.sendReschedule(booked, secondSlot), http.StatusOK)

	assert.Equal(t, f.getAppointment(booked), actual)
	assert.Equal(t, []time.Time{secondSlot}, f.listFullSlots())
}

func TestRescheduleAppointment_KeepsTheOldSlotWhenTheNewOneIsFull(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.bookSlot(firstSlot)
	f.bookForAnotherPatient(secondSlot)

	f.sendReschedule(expected, secondSlot).RequireProblem(http.StatusConflict, api.ErrorCodeSlotFull)

	assert.Equal(t, expected, f.getAppointment(expected))
	assert.Equal(t, []time.Time{firstSlot, secondSlot}, f.listFullSlots())
}

func TestRescheduleAppointment_RejectsASlotThatThePersonHolds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	booked := f.bookSlot(firstSlot)
	f.bookSlot(secondSlot)

	f.sendReschedule(booked, secondSlot).RequireProblem(http.StatusConflict, api.ErrorCodeSlotAlreadyBooked)
}

func TestRescheduleAppointment_RejectsASlotOutsideTheHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendReschedule(f.bookSlot(firstSlot), firstSlot.Add(-time.Hour)).RequireProblem(http.StatusConflict, api.ErrorCodeSlotUnavailable)
}

func TestRescheduleAppointment_MovesToAnotherBranchAtTheSameTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishBranch("polanco")

	response := f.ana.Patch(buildPath(f.bookSlot(firstSlot)), api.RescheduleInput{SlotStart: firstSlot, BranchID: new("polanco")})

	assert.Equal(t, "polanco", apitest.Decode[api.Appointment](response, http.StatusOK).Branch.ID)
	assert.Empty(t, f.listFullSlots())
}

func TestRescheduleAppointment_RejectsABranchWithoutTheStudies(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishBranch("polanco", func(branch *api.BranchInput) { branch.ExcludedStudyIds = []string{"glucosa"} })

	response := f.ana.Patch(buildPath(f.bookSlot(firstSlot)), api.RescheduleInput{SlotStart: firstSlot, BranchID: new("polanco")})

	response.RequireProblem(http.StatusConflict, api.ErrorCodeStudyUnavailable)
}

func TestRescheduleAppointment_AllowsExactlyTwoHoursBefore(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	booked := f.bookSlot(firstSlot)
	f.Clock.Set(firstSlot.Add(-2 * time.Hour))

	f.sendReschedule(booked, secondSlot).RequireStatus(http.StatusOK)
}

func TestRescheduleAppointment_RejectsWithinTwoHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	booked := f.bookSlot(firstSlot)
	f.Clock.Set(firstSlot.Add(-time.Hour))

	f.sendReschedule(booked, firstSlot.AddDate(0, 0, 1)).RequireProblem(http.StatusConflict, api.ErrorCodeChangeDeadlinePassed)
}

func TestRescheduleAppointment_AcceptsARepeatOfAMoveIntoTheNextTwoHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	booked := f.bookSlot(firstSlot)
	inOneHour := apitest.StartTime.Add(time.Hour)
	f.sendReschedule(booked, inOneHour).RequireStatus(http.StatusOK)

	f.sendReschedule(booked, inOneHour).RequireStatus(http.StatusOK)
}

func TestRescheduleAppointment_RejectsACancelledAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	booked := f.bookSlot(firstSlot)
	f.ana.Delete(buildPath(booked)).RequireStatus(http.StatusNoContent)

	f.sendReschedule(booked, secondSlot).RequireProblem(http.StatusConflict, api.ErrorCodeAppointmentNotBooked)
}

func TestAppointment_IsNotFoundForAnotherPatient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := buildPath(f.bookSlot(firstSlot))
	other := f.NewPatient()

	other.Get(path).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	other.Patch(path, api.RescheduleInput{SlotStart: secondSlot}).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	other.Delete(path).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}
