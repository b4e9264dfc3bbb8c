package analyte_test

import (
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func publishGlucose(s *apitest.Server, owner *apitest.Patient, valueText, unit string) *apitest.Order {
	s.Clock.Advance(time.Hour)
	otherValue := api.ResultValueInput{AnalyteCode: "CRE", Name: "Creatinina", ValueText: "0.8"}
	return s.PublishOrder(owner, s.NewReadyStudy("glucosa", apitest.NewGlucoseValue(valueText, unit), otherValue))
}

func getHistory(caller *apitest.Patient, personID uuid.UUID) api.AnalyteHistory {
	response := caller.Get("/analyte-history?analyteCode=GLU&personId=" + personID.String())
	return apitest.Decode[api.AnalyteHistory](response, http.StatusOK)
}

// listValueTexts returns one list per series.
func listValueTexts(history api.AnalyteHistory) [][]string {
	texts := make([][]string, len(history.Series))
	for index, series := range history.Series {
		for _, point := range series.Points {
			texts[index] = append(texts[index], point.Value.ValueText)
		}
	}
	return texts
}

func TestGetAnalyteHistory_ReturnsEachValueWithItsOrder(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := publishGlucose(s, ana, "108", "mg/dL")

	actual := getHistory(ana, ana.ID)

	expected := api.AnalytePoint{
		OrderID: order.ID, StudyID: "glucosa", Date: order.Date.UTC(), TimeZone: "America/Mexico_City",
		Value: order.GetAs(ana.Client).Studies[0].Values[0],
	}
	assert.Equal(t, []api.AnalyteSeries{{Unit: new("mg/dL"), Points: []api.AnalytePoint{expected}}}, actual.Series)
}

func TestGetAnalyteHistory_GivesEachUnitItsOwnSeriesNewestFirst(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	publishGlucose(s, ana, "104", "mg/dl")
	publishGlucose(s, ana, "99", "mg/dL")
	publishGlucose(s, ana, "5.5", "mmol/L")

	assert.Equal(t, [][]string{{"5.5"}, {"99", "104"}}, listValueTexts(getHistory(ana, ana.ID)))
}

func TestGetAnalyteHistory_GivesEachPersonTheirOwnHistory(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	mateo := ana.AddDependent("Mateo Ramírez")
	publishGlucose(s, ana, "108", "mg/dL")
	order := s.NewOrder(ana, s.NewReadyStudy("glucosa", apitest.NewGlucoseValue("82", "mg/dL")))
	order.ForPersonID = &mateo.ID
	order.Publish()

	assert.Equal(t, [][]string{{"108"}}, listValueTexts(getHistory(ana, ana.ID)))
	assert.Equal(t, [][]string{{"82"}}, listValueTexts(getHistory(ana, mateo.ID)))
}

func TestGetAnalyteHistory_RevealsNothingOfAnotherAccount(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	publishGlucose(s, ana, "108", "mg/dL")

	assert.Empty(t, getHistory(s.NewPatient(), ana.ID).Series)
}

func TestGetAnalyteHistory_DropsWithdrawnAndReplacedValues(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	withdrawn, corrected := publishGlucose(s, ana, "300", "mg/dL"), publishGlucose(s, ana, "180", "mg/dL")

	withdrawn.Studies[0].Status = api.StudyStatusWithdrawn
	withdrawn.Publish()
	corrected.Studies[0] = s.NewReadyStudy("glucosa", apitest.NewGlucoseValue("108", "mg/dL"))
	corrected.Publish()

	assert.Equal(t, [][]string{{"108"}}, listValueTexts(getHistory(ana, ana.ID)))
}

func TestGetAnalyteHistory_GainsTheValuesOfALinkedOrder(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := publishGlucose(s, nil, "108", "mg/dL")

	link := api.OrderLinkInput{Folio: order.Folio, AccessCode: apitest.AccessCode, ForPersonID: ana.ID}
	ana.Post("/order-links", link).RequireStatus(http.StatusOK)

	assert.Equal(t, [][]string{{"108"}}, listValueTexts(getHistory(ana, ana.ID)))
}

func TestGetAnalyteHistory_LosesTheValuesOfAnUnlinkedOrder(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	publishGlucose(s, ana, "97", "mg/dL")
	unlinked := publishGlucose(s, ana, "108", "mg/dL")

	s.Lab.Delete("/lab/orders/" + unlinked.ID + "/link").RequireStatus(http.StatusNoContent)

	assert.Equal(t, [][]string{{"97"}}, listValueTexts(getHistory(ana, ana.ID)))
}

func TestGetAnalyteHistory_FollowsAnOrderToAnotherAccount(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana, luis := s.NewPatient(), s.NewPatient()
	order := publishGlucose(s, ana, "108", "mg/dL")

	order.PatientID = &luis.ID
	order.Publish()

	assert.Empty(t, getHistory(ana, ana.ID).Series)
	assert.Equal(t, [][]string{{"108"}}, listValueTexts(getHistory(luis, luis.ID)))
}

func TestGetAnalyteHistory_MovesAValueWhoseDateIsCorrected(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	publishGlucose(s, ana, "97", "mg/dL")
	order := publishGlucose(s, ana, "108", "mg/dL")

	order.Date = order.Date.AddDate(0, 0, -1)
	order.Publish()

	assert.Equal(t, [][]string{{"97", "108"}}, listValueTexts(getHistory(ana, ana.ID)))
}

func TestGetAnalyteHistory_KeepsTheOrderOfRepeatsWithinAnOrder(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	s.PublishOrder(ana,
		s.NewReadyStudy("tolerancia", apitest.NewGlucoseValue("92", "mg/dL"), apitest.NewGlucoseValue("140", "mg/dL")),
		s.NewReadyStudy("glucosa", apitest.NewGlucoseValue("90", "mg/dL")))

	assert.Equal(t, [][]string{{"92", "140", "90"}}, listValueTexts(getHistory(ana, ana.ID)))
}

func TestGetAnalyteHistory_ReturnsTheNewest500Values(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	publishGlucose(s, ana, "108", "mg/dL")
	s.Clock.Advance(time.Minute)
	values := slices.Repeat([]api.ResultValueInput{apitest.NewGlucoseValue("97", "mg/dL")}, 250)
	s.PublishOrder(ana, s.NewReadyStudy("glucosa", values...), s.NewReadyStudy("tolerancia", values...))

	assert.Equal(t, [][]string{slices.Repeat([]string{"97"}, 500)}, listValueTexts(getHistory(ana, ana.ID)))
}

// newIncompressibleText returns characterCount seeded characters of 4 bytes each.
func newIncompressibleText(characterCount int) string {
	random := rand.New(rand.NewPCG(1, uint64(characterCount)))
	characters := make([]rune, characterCount)
	for index := range characters {
		characters[index] = 0x20000 + random.Int32N(0xA000)
	}
	return string(characters)
}

func TestGetAnalyteHistory_HoldsAValueTooLongForTheIndex(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	expected := api.ResultValueInput{AnalyteCode: "GLU", Name: newIncompressibleText(200), ValueText: newIncompressibleText(500)}
	otherValue := api.ResultValueInput{AnalyteCode: "CRE", Name: "Creatinina", ValueText: "0.8"}
	s.PublishOrder(ana, s.NewReadyStudy("creatinina", otherValue), s.NewReadyStudy("quimica", otherValue, otherValue, expected))

	assert.Equal(t, [][]string{{expected.ValueText}}, listValueTexts(getHistory(ana, ana.ID)))
}

func TestDeleteAccount_RemovesItsHistory(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	publishGlucose(s, ana, "108", "mg/dL")

	ana.Delete("/me").RequireStatus(http.StatusNoContent)

	var pointCount int64
	require.NoError(t, s.DB.Table("analyte_points").Count(&pointCount).Error)
	assert.Zero(t, pointCount)
}

func TestGetAnalyteHistory_RunsOneQuery(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	publishGlucose(s, ana, "108", "mg/dL")
	publishGlucose(s, ana, "97", "mg/dL")

	assert.Equal(t, 1, s.CountQueries(func() { getHistory(ana, ana.ID) }))
}
