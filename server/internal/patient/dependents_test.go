package patient_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/patient"
	"aclara.mx/server/internal/problem"
)

func listDependents(caller *apitest.Patient) []api.Dependent {
	return apitest.Decode[[]api.Dependent](caller.Get("/dependents"), http.StatusOK)
}

func TestListDependents_ReturnsTheCallersInTheOrderAdded(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	server.NewPatient().AddDependent("Otra Persona")

	expected := []api.Dependent{ana.AddDependent("Mateo"), ana.AddDependent("Lucía"), ana.AddDependent("Abril")}

	assert.Equal(t, expected, listDependents(ana))
}

func TestCreateDependent_AllowsFiveEvenInParallel(t *testing.T) {
	t.Parallel()
	ana := apitest.New(t).NewPatient()

	actual := apitest.SendParallel(20, func(int) *apitest.Response { return ana.Post("/dependents", apitest.NewDependentInput("Mateo")) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusConflict: 15}, actual)
	assert.Len(t, listDependents(ana), 5)
	ana.Post("/dependents", apitest.NewDependentInput("Lucía")).RequireProblem(http.StatusConflict, api.ErrorCodeDependentLimitReached)
}

func TestCreateDependent_RequiresAProfile(t *testing.T) {
	t.Parallel()
	ana := apitest.New(t).SignIn("ana@example.com")

	ana.Post("/dependents", apitest.NewDependentInput("Mateo")).RequireProblem(http.StatusConflict, api.ErrorCodeProfileRequired)
}

func TestCreateDependent_AcceptsABabyBornToday(t *testing.T) {
	t.Parallel()
	ana, input := apitest.New(t).NewPatient(), apitest.NewDependentInput("Abril")
	input.BirthDate = apitest.NewDate(apitest.StartTime.Date())

	ana.Post("/dependents", input).RequireStatus(http.StatusCreated)
}

func TestUpdateDependent_ReplacesOnlyThatDependent(t *testing.T) {
	t.Parallel()
	ana := apitest.New(t).NewPatient()
	edited, other := ana.AddDependent("Lucia"), ana.AddDependent("Mateo")
	input := api.DependentInput{FullName: "Lucía Soto", BirthDate: apitest.NewDate(1952, time.May, 4), Sex: api.SexF, Relation: api.RelationParent}

	actual := apitest.Decode[api.Dependent](ana.Put("/dependents/"+edited.ID.String(), input), http.StatusOK)

	expected := api.Dependent{ID: edited.ID, FullName: input.FullName, BirthDate: input.BirthDate, Sex: input.Sex, Relation: input.Relation}
	assert.Equal(t, expected, actual)
	assert.Equal(t, []api.Dependent{expected, other}, listDependents(ana))
}

func TestUpdateDependent_HidesAnotherAccountsDependent(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana, luis := server.NewPatient(), server.NewPatient()
	mateo := ana.AddDependent("Mateo")

	luis.Put("/dependents/"+mateo.ID.String(), apitest.NewDependentInput("Otro")).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Equal(t, []api.Dependent{mateo}, listDependents(ana))
}

func TestFindPerson_ReturnsTheHolderOrADependent(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	mateo := ana.AddDependent("Mateo")

	for _, expected := range []patient.Person{
		{ID: ana.ID, FullName: "Ana Ramírez Soto", BirthDate: apitest.PatientBirthDate.Time, Sex: api.SexF},
		{ID: mateo.ID, FullName: "Mateo", BirthDate: apitest.DependentBirthDate.Time, Sex: api.SexM},
	} {
		actual, err := patient.FindPerson(server.DB, ana.ID, expected.ID)
		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestFindPerson_HidesThePeopleOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana, luis := server.NewPatient(), server.NewPatient()

	for _, personID := range []uuid.UUID{ana.ID, ana.AddDependent("Mateo").ID, uuid.Nil} {
		_, err := patient.FindPerson(server.DB, luis.ID, personID)
		assert.True(t, problem.HasCode(err, api.ErrorCodeNotFound), "actual: %v", err)
	}
}
