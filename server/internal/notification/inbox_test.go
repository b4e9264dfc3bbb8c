package notification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/notification"
)

func insertEntries(t *testing.T, server *apitest.Server, patient *apitest.Patient, event api.NotificationEvent, targetRefs ...string) {
	t.Helper()
	entries := make([]notification.Entry, len(targetRefs))
	for index, targetRef := range targetRefs {
		entries[index] = notification.Entry{
			PatientID: patient.ID, Event: event, TargetRef: targetRef,
			StudyID: "glucosa", PersonName: "Mateo Ramírez", CreatedAt: server.Clock.Now(),
		}
	}
	require.NoError(t, notification.Insert(server.DB, entries...))
}

func getTargetRefs(page api.NotificationPage) []string {
	targetRefs := make([]string, len(page.Items))
	for index, item := range page.Items {
		targetRefs[index] = item.TargetRef
	}
	return targetRefs
}

func TestListNotifications_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	insertEntries(t, server, ana, api.NotificationEventResultReady, "order-1", "order-2", "order-3")

	first := apitest.Decode[api.NotificationPage](ana.Get("/notifications?limit=2"), http.StatusOK)
	second := apitest.Decode[api.NotificationPage](ana.Get("/notifications?limit=2&cursor="+*first.NextCursor), http.StatusOK)

	assert.Equal(t, []string{"order-3", "order-2"}, getTargetRefs(first))
	assert.Equal(t, []string{"order-1"}, getTargetRefs(second))
}

func TestListNotifications_CountsUnreadBeyondThePage(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	insertEntries(t, server, ana, api.NotificationEventResultReady, "order-1", "order-2", "order-3")

	page := apitest.Decode[api.NotificationPage](ana.Get("/notifications?limit=1"), http.StatusOK)

	assert.Equal(t, 3, page.UnreadCount)
}

func TestListNotifications_OmitsOtherPatients(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	insertEntries(t, server, server.NewPatient(), api.NotificationEventResultReady, "order-1")

	assert.Equal(t, api.NotificationPage{Items: []api.Notification{}}, server.NewPatient().GetInbox())
}

func TestInsert_SkipsAnIDThatIsStored(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	entry := notification.Entry{ID: uuid.New(), PatientID: ana.ID, Event: api.NotificationEventReminderFasting, TargetRef: "appointment-1"}

	require.NoError(t, notification.Insert(server.DB, entry))
	require.NoError(t, notification.Insert(server.DB, entry))

	assert.Len(t, ana.GetInbox().Items, 1)
}

func TestMarkRead_MarksTheSelection(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		selectNotifications func(newestID uuid.UUID) apitest.Object
		expectedUnreadCount int
	}{
		"one ID":     {func(id uuid.UUID) apitest.Object { return apitest.Object{"ids": []uuid.UUID{id}} }, 1},
		"empty list": {func(uuid.UUID) apitest.Object { return apitest.Object{"ids": []uuid.UUID{}} }, 2},
		"no list":    {func(uuid.UUID) apitest.Object { return apitest.Object{} }, 0},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.New(t)
			ana := server.NewPatient()
			insertEntries(t, server, ana, api.NotificationEventResultReady, "order-1", "order-2")

			ana.Post("/notifications/read", testCase.selectNotifications(ana.GetInbox().Items[0].ID)).RequireStatus(http.StatusNoContent)

			assert.Equal(t, testCase.expectedUnreadCount, ana.GetInbox().UnreadCount)
		})
	}
}

func TestMarkRead_IgnoresAnotherPatientsID(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	insertEntries(t, server, ana, api.NotificationEventResultReady, "order-1")
	selection := api.NotificationSelection{Ids: []uuid.UUID{ana.GetInbox().Items[0].ID}}

	server.NewPatient().Post("/notifications/read", selection).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, ana.GetInbox().UnreadCount)
}
