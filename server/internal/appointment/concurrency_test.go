package appointment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func TestCreateAppointment_NeverExceedsCapacityUnder200ParallelRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	replicas := []*apitest.Server{f.Server, f.StartReplica()}
	patients := make([]*apitest.Patient, 200)
	for index := range patients {
		patients[index] = f.NewPatient()
	}
	sendBookings := func(slotStart time.Time) map[int]int {
		return apitest.SendParallel(len(patients), func(index int) *apitest.Response {
			client := patients[index].WithServer(replicas[index%len(replicas)]).WithNewIdempotencyKey()
			return client.Post("/appointments", newInput(patients[index].ID, slotStart))
		})
	}

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 199}, sendBookings(firstSlot))
	f.PublishBranch("del-valle", withCapacity(7))
	assert.Equal(t, map[int]int{http.StatusCreated: 7, http.StatusConflict: 193}, sendBookings(secondSlot))
	assert.Len(t, f.listLabDay(), 8)
}

func TestCreateAppointment_NeverExceedsTheAccountLimitInParallel(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	actual := apitest.SendParallel(40, func(index int) *apitest.Response {
		return f.ana.SendBooking(newInput(f.ana.ID, firstSlot.Add(time.Duration(index)*slotDuration)))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusConflict: 20}, actual)
}

func TestCreateAppointment_BooksOnceForParallelRepeats(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.ana.WithNewIdempotencyKey()

	actual := apitest.SendParallel(20, func(int) *apitest.Response {
		return client.Post("/appointments", newInput(f.ana.ID, firstSlot))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 20}, actual)
	assert.Len(t, f.listIDs(""), 1)
}

func TestRescheduleAppointment_NeverExceedsCapacityInParallel(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	patients := make([]*apitest.Patient, 20)
	paths := make([]string, len(patients))
	for index := range patients {
		patients[index] = f.NewPatient()
		slotStart := secondSlot.Add(time.Duration(index) * slotDuration)
		paths[index] = buildPath(patients[index].BookAppointment(newInput(patients[index].ID, slotStart)))
	}

	actual := apitest.SendParallel(len(patients), func(index int) *apitest.Response {
		return patients[index].Patch(paths[index], api.RescheduleInput{SlotStart: firstSlot})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 19}, actual)
	assert.Len(t, f.listFullSlots(), len(patients))
}
