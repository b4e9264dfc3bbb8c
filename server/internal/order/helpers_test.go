package order_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

const wrongCode = "000000"

func newStudy(studyID string, status api.StudyStatus) api.OrderStudyInput {
	return api.OrderStudyInput{StudyID: studyID, Status: status}
}

func newGlucose(valueText string) api.ResultValueInput {
	return api.ResultValueInput{AnalyteCode: "2345-7", Name: "Glucosa", ValueText: valueText, Unit: new("mg/dL"), ReferenceRange: new("70-99")}
}

func sendGuess(client *apitest.Client, folio, accessCode string) *apitest.Response {
	return client.Post("/quick-results", api.QuickResultsInput{Folio: folio, AccessCode: accessCode})
}

func listOrderIDs(patient *apitest.Patient, query string) []string {
	var orderIDs []string
	for _, order := range apitest.Decode[api.OrderPage](patient.Get("/orders"+query), http.StatusOK).Items {
		orderIDs = append(orderIDs, order.ID)
	}
	return orderIDs
}

// listEvents returns a patient's notifications as "event" or "event studyID", oldest first.
func listEvents(t *testing.T, s *apitest.Server, patient *apitest.Patient) []string {
	t.Helper()
	var events []string
	query := `SELECT concat_ws(' ', event, study_id) FROM notifications WHERE patient_id = ? ORDER BY created_at, id`
	require.NoError(t, s.DB.Raw(query, patient.ID).Scan(&events).Error)
	return events
}

func getFileURL(client *apitest.Client, key string) string {
	return apitest.Decode[api.FileLink](client.Get("/files/"+key), http.StatusOK).URL
}
