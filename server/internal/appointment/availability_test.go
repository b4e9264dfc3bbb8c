package appointment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func TestListBookingBranches_KeepsActiveBranchesThatProvideEveryStudy(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishBranch("polanco", func(branch *api.BranchInput) { branch.ExcludedStudyIds = []string{"glucosa"} })
	f.PublishBranch("coyoacan", func(branch *api.BranchInput) { branch.Active = false })

	actual := apitest.Decode[[]string](f.Anonymous.Get("/booking-branches?studyIds=glucosa,perfil-lipidos"), http.StatusOK)

	assert.Equal(t, []string{"del-valle"}, actual)
}

func TestGetAvailability_MarksASlotFullOnlyAtCapacity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishBranch("del-valle", withCapacity(2))
	f.bookSlot(firstSlot)
	f.bookSlot(secondSlot)
	f.bookForAnotherPatient(secondSlot)

	assert.Equal(t, []time.Time{secondSlot}, f.listFullSlots())
}

func TestGetAvailability_HasNoFreeSlotAtZeroCapacity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishBranch("del-valle", withCapacity(0))

	const slotsToday, slotsPerDay = 39, 48
	assert.Len(t, f.listFullSlots(), slotsToday+30*slotsPerDay)
}

func TestGetAvailability_UsesTheTimeZoneOfTheBranch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishBranch("tijuana", func(branch *api.BranchInput) { branch.TimeZone = "America/Tijuana" })

	availability := apitest.Decode[api.Availability](f.Anonymous.Get("/branches/tijuana/availability"), http.StatusOK)

	openingByDate := map[string]string{}
	for _, day := range availability.Days {
		openingByDate[day.Date.String()] = day.Slots[0].Start.Format(time.RFC3339)
	}
	assert.Equal(t, "2027-03-13T15:00:00Z", openingByDate["2027-03-13"])
	assert.Equal(t, "2027-03-15T14:00:00Z", openingByDate["2027-03-15"])
}

func TestGetAvailability_IsNotFoundForAnUnknownOrInactiveBranch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishBranch("coyoacan", func(branch *api.BranchInput) { branch.Active = false })

	f.Anonymous.Get("/branches/coyoacan/availability").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	f.Anonymous.Get("/branches/unknown/availability").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}
