package appointment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func TestCreateAppointment_ReturnsTheStoredAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	actual := f.bookSlot(firstSlot)

	assert.Equal(t, f.getAppointment(actual), actual)
	assert.Equal(t, api.AppointmentStatusBooked, actual.Status)
	assert.Equal(t, "Ana Ramírez Soto", actual.PersonName)
	assert.Equal(t, "Sucursal del-valle", actual.Branch.Name)
	assert.Equal(t, "Estudio glucosa", actual.Studies[0].Name)
	assert.Equal(t, firstSlot.Add(-2*time.Hour), actual.ChangeDeadline)
	assert.False(t, actual.IsPaid)
}

func TestCreateAppointment_RunsOneQuery(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	assert.Equal(t, 1, f.CountQueries(func() { f.bookSlot(firstSlot) }))
}

func TestCreateAppointment_BooksForADependent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	mateo := f.ana.AddDependent("Mateo Ramírez")

	actual := f.ana.BookAppointment(newInput(mateo.ID, firstSlot))

	assert.Equal(t, "Mateo Ramírez", actual.PersonName)
	assert.Equal(t, f.getAppointment(actual), actual)
}

func TestCreateAppointment_RejectsPeopleOfAnotherAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.NewPatient()

	for _, personID := range []uuid.UUID{other.ID, other.AddDependent("Mateo Ramírez").ID} {
		f.ana.SendBooking(newInput(personID, firstSlot)).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestCreateAppointment_RequiresAProfile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	newPatient := f.SignIn("new@example.com")

	newPatient.SendBooking(newInput(newPatient.ID, firstSlot)).RequireProblem(http.StatusConflict, api.ErrorCodeProfileRequired)
}

func TestCreateAppointment_RejectsASlotThatTheBranchDoesNotOffer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishBranch("del-valle", func(branch *api.BranchInput) {
		branch.ClosedDates = []types.Date{apitest.NewDate(2027, time.March, 3)}
	})

	for name, slotStart := range map[string]time.Time{
		"past":                 firstSlot.AddDate(0, 0, -1),
		"starting now":         apitest.StartTime,
		"off the quarter hour": firstSlot.Add(5 * time.Minute),
		"fractional second":    firstSlot.Add(time.Millisecond),
		"before opening":       firstSlot.Add(-45 * time.Minute),
		"at closing":           firstSlot.Add(11*time.Hour + 30*time.Minute),
		"closed date":          firstSlot.AddDate(0, 0, 1),
		"31 days ahead":        firstSlot.AddDate(0, 0, 30),
	} {
		actual := apitest.Decode[api.Problem](f.ana.SendBooking(newInput(f.ana.ID, slotStart)), http.StatusConflict)
		assert.Equal(t, api.ErrorCodeSlotUnavailable, actual.ErrorCode, name)
	}
}

func TestCreateAppointment_AcceptsAnyUTCOffset(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	actual := f.bookSlot(firstSlot.In(time.FixedZone("", -8*60*60)))

	assert.Equal(t, firstSlot, actual.SlotStart)
}

func TestCreateAppointment_RejectsAStudyThatTheBranchDoesNotProvide(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishBranch("del-valle", func(branch *api.BranchInput) { branch.ExcludedStudyIds = []string{"glucosa"} })

	actual := f.ana.SendBooking(newInput(f.ana.ID, firstSlot)).RequireProblem(http.StatusConflict, api.ErrorCodeStudyUnavailable)

	assert.Equal(t, new("branchId"), actual.Field)
}

func TestCreateAppointment_RejectsAnInactiveStudy(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishStudy("glucosa", func(study *api.StudyInput) { study.Active = false })

	actual := f.ana.SendBooking(newInput(f.ana.ID, firstSlot)).RequireProblem(http.StatusConflict, api.ErrorCodeStudyUnavailable)

	assert.Equal(t, new("studyIds.0"), actual.Field)
}

func TestCreateAppointment_SeesHoursPublishedOnAnotherReplica(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	replica := f.StartReplica()
	f.PublishBranch("del-valle", func(branch *api.BranchInput) { branch.Hours.Tuesday = &api.DayHours{Open: "06:00", Close: "19:00"} })

	response := f.ana.WithServer(replica).WithNewIdempotencyKey().Post("/appointments", newInput(f.ana.ID, firstSlot.Add(-time.Hour)))

	response.RequireStatus(http.StatusCreated)
}

func TestCreateAppointment_RejectsOnePersonTwiceInASlotAtAnyBranch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishBranch("polanco")
	f.bookSlot(firstSlot)
	input := newInput(f.ana.ID, firstSlot)
	input.BranchID = "polanco"

	f.ana.SendBooking(input).RequireProblem(http.StatusConflict, api.ErrorCodeSlotAlreadyBooked)
}

func TestCreateAppointment_AcceptsTwoPeopleOfAnAccountInOneSlot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishBranch("del-valle", withCapacity(2))
	f.bookSlot(firstSlot)

	f.ana.SendBooking(newInput(f.ana.AddDependent("Mateo Ramírez").ID, firstSlot)).RequireStatus(http.StatusCreated)
}

func TestCreateAppointment_ReturnsTheFirstResultForARepeatedKey(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.ana.WithNewIdempotencyKey()
	expected := apitest.Decode[api.Appointment](client.Post("/appointments", newInput(f.ana.ID, firstSlot)), http.StatusCreated)

	actual := apitest.Decode[api.Appointment](client.Post("/appointments", newInput(f.ana.ID, firstSlot)), http.StatusCreated)

	assert.Equal(t, expected, actual)
}

func TestCreateAppointment_AnswersARepeatAfterTheSlotStarted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.ana.WithNewIdempotencyKey()
	client.Post("/appointments", newInput(f.ana.ID, firstSlot)).RequireStatus(http.StatusCreated)
	f.Clock.Set(secondSlot)

	client.Post("/appointments", newInput(f.ana.ID, firstSlot)).RequireStatus(http.StatusCreated)
}

func TestCreateAppointment_RejectsAKeyReusedWithAnotherBody(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.ana.WithNewIdempotencyKey()
	client.Post("/appointments", newInput(f.ana.ID, firstSlot)).RequireStatus(http.StatusCreated)

	client.Post("/appointments", newInput(f.ana.ID, secondSlot)).RequireProblem(http.StatusConflict, api.ErrorCodeIdempotencyKeyReused)
}

func TestCreateAppointment_LeavesTheKeyOfARefusedRequestUsable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookForAnotherPatient(firstSlot)
	client := f.ana.WithNewIdempotencyKey()
	client.Post("/appointments", newInput(f.ana.ID, firstSlot)).RequireProblem(http.StatusConflict, api.ErrorCodeSlotFull)

	client.Post("/appointments", newInput(f.ana.ID, secondSlot)).RequireStatus(http.StatusCreated)
}

func TestCreateAppointment_ScopesKeysToTheAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.NewPatient()
	f.ana.WithHeader("Idempotency-Key", "1").Post("/appointments", newInput(f.ana.ID, firstSlot)).RequireStatus(http.StatusCreated)

	other.WithHeader("Idempotency-Key", "1").Post("/appointments", newInput(other.ID, secondSlot)).RequireStatus(http.StatusCreated)
}

func TestCreateAppointment_CountsOnlyFutureAppointmentsTowardTheLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for index := range 20 {
		f.bookSlot(firstSlot.Add(time.Duration(index) * slotDuration))
	}
	input := newInput(f.ana.ID, firstSlot.AddDate(0, 0, 1))
	f.ana.SendBooking(input).RequireProblem(http.StatusConflict, api.ErrorCodeAppointmentLimitReached)

	f.Clock.Set(firstSlot)

	f.ana.SendBooking(input).RequireStatus(http.StatusCreated)
}
