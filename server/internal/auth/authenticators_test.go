package auth_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/httpserver"
)

// revokedSession is a patient who has a result, and who has signed out on one of two devices.
type revokedSession struct {
	server          *apitest.Server
	revoked, active *apitest.Patient
	order           *apitest.Order
	booking         api.AppointmentInput
}

func newRevokedSession(t *testing.T) revokedSession {
	server := apitest.New(t)
	revoked := server.NewPatient()
	f := revokedSession{server: server, revoked: revoked, active: server.SignIn(revoked.Email)}
	f.order = server.PublishOrder(revoked, server.NewReadyStudy(apitest.OrderStudyID, apitest.NewGlucoseValue("92", "mg/dL")))
	f.booking = api.AppointmentInput{
		ForPersonID: revoked.ID, BranchID: apitest.OrderBranchID, StudyIds: []string{apitest.OrderStudyID}, SlotStart: apitest.TomorrowSlot,
	}
	revoked.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	return f
}

func TestRevokedSession_GetsUnauthorizedOnEveryPatientRoute(t *testing.T) {
	t.Parallel()
	f := newRevokedSession(t)
	contract, err := httpserver.LoadContract()
	require.NoError(t, err)
	placeholderPattern := regexp.MustCompile(`\{\w+\}`)

	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			if operation.Security != nil && (len(*operation.Security) == 0 || (*operation.Security)[0]["patientToken"] == nil) {
				continue
			}
			response := f.revoked.Send(method, placeholderPattern.ReplaceAllString(path, uuid.NewString()), nil)
			assert.Equal(t, http.StatusUnauthorized, response.Status, "%s %s", method, path)
		}
	}
}

func TestRevokedSession_ReadsNoneOfItsOwnResults(t *testing.T) {
	t.Parallel()
	f := newRevokedSession(t)
	analyteCode := apitest.NewGlucoseValue("", "").AnalyteCode

	for _, path := range []string{
		"/orders",
		"/orders/" + f.order.ID,
		"/analyte-history?analyteCode=" + analyteCode + "&personId=" + f.revoked.ID.String(),
	} {
		assert.Contains(t, string(f.active.Get(path).RequireStatus(http.StatusOK).Body), f.order.ID)
		f.revoked.Get(path).RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	}
}

func TestRevokedSession_LogsNoOpening(t *testing.T) {
	t.Parallel()
	f := newRevokedSession(t)

	f.revoked.Get("/orders/" + f.order.ID).RequireStatus(http.StatusUnauthorized)

	assert.Empty(t, apitest.Decode[api.AccessLogPage](f.active.Get("/access-log"), http.StatusOK).Items)
}

func TestRevokedSession_BooksNothing(t *testing.T) {
	t.Parallel()
	f := newRevokedSession(t)

	f.revoked.SendBooking(f.booking).RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthorized)

	assert.Empty(t, apitest.Decode[api.AppointmentPage](f.active.Get("/appointments"), http.StatusOK).Items)
}

func TestRevokedSession_GetsNoAppointmentByRepeatingItsKey(t *testing.T) {
	t.Parallel()
	f := newRevokedSession(t)
	f.active.WithHeader("Idempotency-Key", "booking").Post("/appointments", f.booking).RequireStatus(http.StatusCreated)

	response := f.revoked.WithHeader("Idempotency-Key", "booking").Post("/appointments", f.booking)

	response.RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}
