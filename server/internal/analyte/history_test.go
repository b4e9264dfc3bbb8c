package analyte_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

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

func TestGetAnalyteHistory_RunsOneQuery(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	publishGlucose(s, ana, "108", "mg/dL")
	publishGlucose(s, ana, "97", "mg/dL")

	assert.Equal(t, 1, s.CountQueries(func() { getHistory(ana, ana.ID) }))
}
