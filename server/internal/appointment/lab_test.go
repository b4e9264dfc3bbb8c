package appointment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
)

func TestListLabAppointments_DescribesThePersonWithTheAccountPhone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	mateo := f.ana.AddDependent("Mateo Ramírez")
	booked := f.ana.BookAppointment(newInput(mateo.ID, firstSlot))

	expected := api.LabAppointment{
		ID:          booked.ID,
		PatientID:   &f.ana.ID,
		ForPersonID: &mateo.ID,
		PersonName:  &mateo.FullName,
		BirthDate:   &mateo.BirthDate,
		Sex:         &mateo.Sex,
		Phone:       new("+525512345678"),
		BranchID:    "del-valle",
		StudyIds:    []string{"glucosa"},
		SlotStart:   firstSlot,
		Status:      api.AppointmentStatusBooked,
	}
	assert.Equal(t, []api.LabAppointment{expected}, f.listLabDay())
}

func TestListLabAppointments_ReadsTheDateInTheTimeZoneOfTheBranch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	// 18:30 in Mexico City is 00:30 UTC on the next date.
	evening := firstSlot.Add(11 * time.Hour)
	f.bookSlot(evening.AddDate(0, 0, -1))
	expected := f.bookSlot(evening)

	actual := f.listLabDay()

	require.Len(t, actual, 1)
	assert.Equal(t, expected.ID, actual[0].ID)
}

func TestRecordAttendance_MovesTheAppointmentToThePast(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	booked := f.bookSlot(firstSlot)

	f.recordAttendance(booked, api.AttendanceAttended).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.AppointmentStatusAttended, f.getAppointment(booked).Status)
	assert.Equal(t, []uuid.UUID{booked.ID}, f.listIDs("?period=past"))
}

func TestRecordAttendance_CorrectsANoShow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	booked := f.bookSlot(firstSlot)
	f.recordAttendance(booked, api.AttendanceNoShow).RequireStatus(http.StatusNoContent)

	f.recordAttendance(booked, api.AttendanceAttended).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.AppointmentStatusAttended, f.getAppointment(booked).Status)
}

func TestRecordAttendance_RejectsACancelledAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	booked := f.bookSlot(firstSlot)
	f.ana.Delete(buildPath(booked)).RequireStatus(http.StatusNoContent)

	f.recordAttendance(booked, api.AttendanceAttended).RequireProblem(http.StatusConflict, api.ErrorCodeAppointmentNotBooked)
}

func TestRecordAttendance_IsNotFoundForAnUnknownAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.recordAttendance(api.Appointment{ID: uuid.New()}, api.AttendanceAttended).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}
