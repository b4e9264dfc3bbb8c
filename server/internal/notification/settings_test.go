package notification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func TestGetSettings_EnablesEveryTypeByDefault(t *testing.T) {
	t.Parallel()
	ana := apitest.New(t).NewPatient()

	actual := apitest.Decode[api.NotificationSettings](ana.Get("/notification-settings"), http.StatusOK)

	assert.Equal(t, api.NotificationSettings{Status: true, ResultReady: true, Reminder: true, Payment: true}, actual)
}

func TestSaveSettings_ReplacesEarlierSettings(t *testing.T) {
	t.Parallel()
	ana := apitest.New(t).NewPatient()
	ana.Put("/notification-settings", api.NotificationSettings{Status: true}).RequireStatus(http.StatusOK)
	expected := api.NotificationSettings{Payment: true}

	ana.Put("/notification-settings", expected).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, apitest.Decode[api.NotificationSettings](ana.Get("/notification-settings"), http.StatusOK))
}

func TestSaveSettings_KeepsFillingTheInbox(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	ana.Put("/notification-settings", api.NotificationSettings{}).RequireStatus(http.StatusOK)

	insertEntries(t, server, ana, api.NotificationEventResultReady, "order-1")

	assert.Len(t, ana.GetInbox().Items, 1)
}

func listTokenOwners(t *testing.T, server *apitest.Server) []uuid.UUID {
	t.Helper()
	var patientIDs []uuid.UUID
	require.NoError(t, server.DB.Table("device_tokens").Pluck("patient_id", &patientIDs).Error)
	return patientIDs
}

func TestRegisterDeviceToken_MovesToTheLatestAccount(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	first, second := server.NewPatient(), server.NewPatient()
	device := api.DeviceToken{Token: uuid.New(), Platform: api.DevicePlatformIos}

	for _, patient := range []*apitest.Patient{first, second, second} {
		patient.Post("/device-tokens", device).RequireStatus(http.StatusNoContent)
	}

	assert.Equal(t, []uuid.UUID{second.ID}, listTokenOwners(t, server))
}

func TestSignOut_RemovesTheDeviceToken(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	ana.Post("/device-tokens", api.DeviceToken{Token: uuid.New(), Platform: api.DevicePlatformAndroid}).RequireStatus(http.StatusNoContent)

	ana.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listTokenOwners(t, server))
}
