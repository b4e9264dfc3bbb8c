package order_test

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

func TestPublishOrder_ServesTheOrderToItsOwner(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.NewOrder(ana, s.NewReadyStudy("glucosa", newGlucose("108")))
	order.Folio = "h4t8r-2wn6c"

	assert.Equal(t, api.PublishedOrder{ID: order.ID, Revision: 1, IsLinked: true}, order.Publish())

	actual := order.GetAs(ana.Client)
	assert.Equal(t, "H4T8R2WN6C", actual.Folio)
	assert.Equal(t, &ana.ID, actual.ForPersonID)
	assert.Equal(t, "Sucursal del-valle", actual.BranchName)
	require.Len(t, actual.Studies, 1)
	assert.Equal(t, "Estudio glucosa", actual.Studies[0].Name)
	assert.Equal(t, order.Studies[0].ResultFileKey, actual.Studies[0].ResultFileKey)
	assert.Equal(t, new(api.ValueFlagHigh), actual.Studies[0].Values[0].Flag)
}

func TestPublishOrder_RepeatChangesNothingAndNotifiesNobody(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.PublishOrder(ana)
	expected := order.GetAs(ana.Client)
	s.Clock.Advance(time.Hour)

	order.Send().RequireStatus(http.StatusOK)

	assert.Equal(t, expected, order.GetAs(ana.Client))
	assert.Equal(t, []string{"result_ready glucosa"}, listEvents(t, s, ana))
}

func TestPublishOrder_RepeatMayDifferInSpelling(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.PublishOrder(nil, s.NewReadyStudy("glucosa", newGlucose("108")))

	order.AccessCode = nil
	order.Folio = order.Folio[:5] + "-" + order.Folio[5:]
	order.Date = order.Date.In(time.FixedZone("", -6*60*60))
	order.Studies[0].StatusNote = new(" ")
	order.Studies[0].Values[0].AnalyteCode += "   "

	order.Send().RequireStatus(http.StatusOK)
}

func TestPublishOrder_RejectsAStaleRevision(t *testing.T) {
	t.Parallel()
	order := apitest.New(t).PublishOrder(nil)
	order.Publish()

	order.Revision = 1

	order.Send().RequireProblem(http.StatusConflict, api.ErrorCodeStaleRevision)
}

func TestPublishOrder_RejectsTheSameRevisionWithAnotherBody(t *testing.T) {
	t.Parallel()
	order := apitest.New(t).PublishOrder(nil)

	order.PersonName = "Otra Persona"

	order.Send().RequireProblem(http.StatusConflict, api.ErrorCodeRevisionConflict)
}

func TestPublishOrder_RejectsTheFolioOfAnotherOrder(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	first := s.PublishOrder(nil)

	for name, order := range map[string]*apitest.Order{"new order": s.NewOrder(nil), "later revision": s.PublishOrder(nil)} {
		order.Folio = first.Folio
		actual := order.SendNextRevision().RequireProblem(http.StatusConflict, api.ErrorCodeFolioInUse)
		assert.Equal(t, new("folio"), actual.Field, name)
	}
}

func TestPublishOrder_NamesTheInvalidFieldAndStoresNothing(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana, stranger := s.NewPatient(), s.NewPatient()
	strangerChild := stranger.AddDependent("Diego Luna")
	cases := []struct {
		field  string
		modify func(*apitest.Order)
	}{
		{"folio", func(o *apitest.Order) { o.Folio = "H4T8R" }},
		{"accessCode", func(o *apitest.Order) { o.AccessCode = nil }},
		{"accessCode", func(o *apitest.Order) { o.AccessCode = new("12345") }},
		{"personName", func(o *apitest.Order) { o.PersonName = "  " }},
		{"birthDate", func(o *apitest.Order) { o.BirthDate = apitest.NewDate(2078, time.March, 1) }},
		{"date", func(o *apitest.Order) { o.Date = time.Time{} }},
		{"branchId", func(o *apitest.Order) { o.BranchID = "unknown" }},
		{"forPersonId", func(o *apitest.Order) { o.PatientID, o.ForPersonID = nil, &ana.ID }},
		{"forPersonId", func(o *apitest.Order) { o.ForPersonID = &strangerChild.ID }},
		{"forPersonId", func(o *apitest.Order) { o.ForPersonID = new(uuid.New()) }},
		{"studies.0.studyId", func(o *apitest.Order) { o.Studies[0].StudyID = "unknown" }},
		{"studies.1.studyId", func(o *apitest.Order) { o.Studies = append(o.Studies, o.Studies[0]) }},
		{"studies.0.status", func(o *apitest.Order) { o.Studies[0].Status = "ready" }},
		{"studies.0.resultFileKey", func(o *apitest.Order) { o.Studies[0].ResultFileKey = nil }},
		{"studies.0.estimatedReadyAt", func(o *apitest.Order) {
			o.Studies[0].EstimatedReadyAt = new(time.Date(9999, time.December, 31, 23, 0, 0, 0, time.FixedZone("", -6*60*60)))
		}},
		{"studies.0.values.0.valueText", func(o *apitest.Order) { o.Studies[0].Values = []api.ResultValueInput{newGlucose(" ")} }},
	}

	for _, testCase := range cases {
		order := s.NewOrder(ana)
		testCase.modify(order)
		order.SendNextRevision().RequireInvalid(testCase.field)
	}

	assert.Empty(t, listOrderIDs(ana, ""))
	assert.Empty(t, listEvents(t, s, ana))
}

func TestPublishOrder_IgnoresTheAccessCodeAfterCreation(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.PublishOrder(nil)

	order.AccessCode = new("111111")
	order.Publish()

	sendGuess(s.Anonymous, order.Folio, "111111").RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidFolioOrCode)
	sendGuess(s.Anonymous, order.Folio, apitest.AccessCode).RequireStatus(http.StatusOK)
}

func TestPublishOrder_RecordsEachStatusChange(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	sampledAt := s.Clock.Now().Add(-10 * time.Minute)
	order := s.PublishOrder(ana, api.OrderStudyInput{StudyID: "glucosa", Status: api.StudyStatusSampleTaken, UpdatedAt: &sampledAt})
	order.Publish()
	s.Clock.Advance(time.Hour)

	order.Studies[0] = newStudy("glucosa", api.StudyStatusInProcess)
	order.Publish()

	expected := []api.StatusChange{
		{Status: api.StudyStatusRegistered, ChangedAt: order.Date},
		{Status: api.StudyStatusSampleTaken, ChangedAt: sampledAt},
		{Status: api.StudyStatusInProcess, ChangedAt: s.Clock.Now()},
	}
	assert.Equal(t, expected, order.GetAs(ana.Client).Studies[0].StatusHistory)
}

func TestPublishOrder_EstimatesFromTheTurnaroundUnlessTheLabDoes(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	labEstimate := s.Clock.Now().Add(72 * time.Hour)
	order := s.PublishOrder(ana,
		newStudy("glucosa", api.StudyStatusInProcess),
		api.OrderStudyInput{StudyID: "cultivo", Status: api.StudyStatusInProcess, EstimatedReadyAt: &labEstimate},
	)

	actual := order.GetAs(ana.Client).Studies

	assert.Equal(t, new(order.Date.AddDate(0, 0, 1)), actual[0].EstimatedReadyAt)
	assert.Equal(t, &labEstimate, actual[1].EstimatedReadyAt)
}

func TestPublishOrder_ParallelRepeatsNotifyOnce(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.NewOrder(ana)
	order.Revision = 1

	actual := apitest.SendParallel(20, func(int) *apitest.Response { return order.Send() })

	assert.Equal(t, map[int]int{http.StatusOK: 20}, actual)
	assert.Equal(t, []string{"result_ready glucosa"}, listEvents(t, s, ana))
}

func TestPublishOrder_ParallelRevisionsEndAtTheHighest(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.PublishOrder(nil)

	actual := apitest.SendParallel(8, func(index int) *apitest.Response {
		revision := *order
		revision.Revision = int64(index) + 2
		return revision.Send()
	})

	assert.Equal(t, 8, actual[http.StatusOK]+actual[http.StatusConflict])
	order.Revision = 8
	order.Send().RequireProblem(http.StatusConflict, api.ErrorCodeStaleRevision)
}

func TestPublishOrder_RunsAFixedNumberOfQueries(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.PublishOrder(s.NewPatient(), newStudy("a", api.StudyStatusInProcess), newStudy("b", api.StudyStatusInProcess))
	order.Studies = []api.OrderStudyInput{s.NewReadyStudy("a", newGlucose("90")), s.NewReadyStudy("b", newGlucose("91"))}

	// Select the order and the files, then write the order, the files and the notifications.
	assert.Equal(t, 5, s.CountQueries(func() { order.Publish() }))

	order.Studies[0].Status = api.StudyStatusDelivered
	assert.Equal(t, 2, s.CountQueries(func() { order.Publish() }))
}
