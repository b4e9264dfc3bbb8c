package appointment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func TestListAppointments_SplitsUpcomingFromPastAndCancelled(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	latest := f.bookSlot(firstSlot.AddDate(0, 0, 3))
	cancelled := f.bookSlot(firstSlot.AddDate(0, 0, 2))
	next := f.bookSlot(firstSlot.AddDate(0, 0, 1))
	elapsed := f.bookSlot(firstSlot)
	f.bookForAnotherPatient(secondSlot)
	f.ana.Delete(buildPath(cancelled)).RequireStatus(http.StatusNoContent)

	f.Clock.Set(firstSlot.Add(2 * time.Hour))

	assert.Equal(t, []uuid.UUID{next.ID, latest.ID}, f.listIDs(""))
	assert.Equal(t, []uuid.UUID{cancelled.ID, elapsed.ID}, f.listIDs("?period=past"))
}

func TestListAppointments_KeepsAnAppointmentUpcomingForALateArrival(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	booked := f.bookSlot(firstSlot)

	f.Clock.Set(firstSlot.Add(59 * time.Minute))

	assert.Equal(t, []uuid.UUID{booked.ID}, f.listIDs("?period=upcoming"))
}

func TestListAppointments_ContinuesFromTheCursor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookSlot(firstSlot)
	second := f.bookSlot(secondSlot)

	page := apitest.Decode[api.AppointmentPage](f.ana.Get("/appointments?limit=1"), http.StatusOK)

	require.NotNil(t, page.NextCursor)
	assert.Equal(t, []uuid.UUID{second.ID}, f.listIDs("?cursor="+*page.NextCursor))
}

func TestListAppointments_RunsOneQueryAfterTheSessionCheck(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookSlot(firstSlot)
	f.bookSlot(secondSlot)

	assert.Equal(t, 2, f.CountQueries(func() { f.listIDs("") }))
}
