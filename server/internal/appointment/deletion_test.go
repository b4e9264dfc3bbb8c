package appointment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func TestDeleteDependent_LeavesTheirPastAppointmentAnonymous(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	mateo := f.ana.AddDependent("Mateo Ramírez")
	booked := f.ana.BookAppointment(newInput(mateo.ID, firstSlot))
	f.Clock.Set(secondSlot)

	f.ana.Delete("/dependents/" + mateo.ID.String()).RequireStatus(http.StatusNoContent)

	expected := api.LabAppointment{ID: booked.ID, BranchID: "del-valle", StudyIds: booked.StudyIds, SlotStart: firstSlot, Status: booked.Status}
	assert.Equal(t, []api.LabAppointment{expected}, f.listLabDay())
	assert.Empty(t, f.listIDs(""))
}

func TestDeleteDependent_ReleasesTheUnitOfTheirPastAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	mateo := f.ana.AddDependent("Mateo Ramírez")
	paid := f.ana.CreatePaidPurchase(apitest.NewPurchaseItem("glucosa", mateo.ID, 1))
	input := f.newPaidInput(paid, firstSlot)
	input.ForPersonID = mateo.ID
	f.ana.BookAppointment(input)
	f.Clock.Set(secondSlot)

	f.ana.Delete("/dependents/" + mateo.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, f.countBookableUnits(paid))
}

func TestDeleteDependent_RemovesTheirReminders(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	mateo := f.ana.AddDependent("Mateo Ramírez")
	f.ana.BookAppointment(newInput(mateo.ID, firstSlot))
	assert.NotEmpty(t, f.runReminderJob(firstSlot.Add(-time.Hour)))
	f.Clock.Set(secondSlot)

	f.ana.Delete("/dependents/" + mateo.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.ana.GetInbox().Items)
}

func TestDeleteDependent_NeverSucceedsTogetherWithAParallelBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for round := range 20 {
		patient := f.NewPatient()
		mateo := patient.AddDependent("Mateo Ramírez")

		actual := apitest.SendParallel(2, func(index int) *apitest.Response {
			if index == 0 {
				return patient.Delete("/dependents/" + mateo.ID.String())
			}
			return patient.SendBooking(newInput(mateo.ID, firstSlot.Add(time.Duration(round)*slotDuration)))
		})

		bookedFirst := map[int]int{http.StatusCreated: 1, http.StatusConflict: 1}
		deletedFirst := map[int]int{http.StatusNoContent: 1, http.StatusNotFound: 1}
		assert.Contains(t, []map[int]int{bookedFirst, deletedFirst}, actual)
	}
}

func TestDeleteAccount_FreesItsFutureSlots(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookSlot(firstSlot)

	f.ana.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listFullSlots())
}
