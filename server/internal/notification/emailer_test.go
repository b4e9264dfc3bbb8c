package notification_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"aclara.mx/server/dev/fakesmtp"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/config"
	"aclara.mx/server/internal/notification"
)

func listSubjects(server *apitest.Server, patient *apitest.Patient) []string {
	var subjects []string
	for _, message := range server.Mailbox.ListMessages(patient.Email) {
		subjects = append(subjects, message.Subject)
	}
	return subjects
}

func TestSendDueEmails_EmailsResultsAndPaymentsOnly(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	for _, event := range []api.NotificationEvent{
		api.NotificationEventInProcess, api.NotificationEventResultReady,
		api.NotificationEventReminderFasting, api.NotificationEventPaymentConfirmed,
	} {
		insertEntries(t, server, ana, event, "target-1")
	}

	server.RunJob(notification.EmailJobName)

	assert.ElementsMatch(t, []string{"Tus resultados están listos", "Recibimos tu pago"}, listSubjects(server, ana))
}

func TestSendDueEmails_UsesTheAccountsLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	ana.Put("/me/locale", api.LocaleInput{Locale: api.LocaleEn}).RequireStatus(http.StatusNoContent)
	insertEntries(t, server, ana, api.NotificationEventResultReady, "order-1")

	server.RunJob(notification.EmailJobName)

	assert.Equal(t, []string{"Your results are ready"}, listSubjects(server, ana))
}

func TestSendDueEmails_NamesNoStudyOrPerson(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	insertEntries(t, server, ana, api.NotificationEventResultReady, "order-1")

	server.RunJob(notification.EmailJobName)

	message, found := server.Mailbox.FindNewest(ana.Email)
	require.True(t, found)
	assert.NotRegexp(t, "(?i)glucosa|Mateo", message.Subject+message.Text+message.HTML)
}

func TestSendDueEmails_SendsOneEmailForSeveralStudiesOfAnOrder(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	insertEntries(t, server, ana, api.NotificationEventResultReady, "order-1", "order-1", "order-1")

	server.RunJob(notification.EmailJobName)

	assert.Len(t, listSubjects(server, ana), 1)
}

func TestSendDueEmails_DoesNotRepeatASentEmail(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	insertEntries(t, server, ana, api.NotificationEventResultReady, "order-1")
	server.RunJob(notification.EmailJobName)

	server.Clock.Advance(notification.EmailRetryDelay)
	server.RunJob(notification.EmailJobName)

	assert.Len(t, listSubjects(server, ana), 1)
}

func TestSendDueEmails_SendsOnceWhenReplicasRunTogether(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	replica := server.StartReplica()
	ana := server.NewPatient()
	insertEntries(t, server, ana, api.NotificationEventResultReady, "order-1", "order-2", "order-3")

	var group errgroup.Group
	for _, runner := range []*apitest.Server{server, replica} {
		group.Go(func() error { return runner.App.Jobs.RunOnce(t.Context(), notification.EmailJobName) })
	}

	require.NoError(t, group.Wait())
	assert.Len(t, listSubjects(server, ana), 3)
}

func TestSendDueEmails_SkipsADisabledType(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	ana.Put("/notification-settings", api.NotificationSettings{Payment: true}).RequireStatus(http.StatusOK)
	insertEntries(t, server, ana, api.NotificationEventResultReady, "order-1")
	insertEntries(t, server, ana, api.NotificationEventPaymentConfirmed, "purchase-1")

	server.RunJob(notification.EmailJobName)

	assert.Equal(t, []string{"Recibimos tu pago"}, listSubjects(server, ana))
}

func TestSendDueEmails_RetriesAfterAnSMTPFailure(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	stoppedRelay, err := fakesmtp.Start()
	require.NoError(t, err)
	failingReplica := server.StartReplica(func(settings *config.Config) { settings.SMTP.Port = stoppedRelay.Port })
	ana := server.NewPatient()
	insertEntries(t, server, ana, api.NotificationEventResultReady, "order-1")
	stoppedRelay.Close()
	require.Error(t, failingReplica.App.Jobs.RunOnce(t.Context(), notification.EmailJobName))

	server.Clock.Advance(notification.EmailRetryDelay)
	server.RunJob(notification.EmailJobName)

	assert.Len(t, listSubjects(server, ana), 1)
}

func TestSendDueEmails_RecordsADeliveryDuringWhichTheReplicaShutsDown(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	insertEntries(t, server, ana, api.NotificationEventResultReady, "order-1")
	ctx, shutDown := context.WithCancel(t.Context())
	server.Mailbox.SetReceiveHook(shutDown)
	require.ErrorIs(t, server.App.Jobs.RunOnce(ctx, notification.EmailJobName), context.Canceled)

	server.Clock.Advance(notification.EmailRetryDelay)
	server.RunJob(notification.EmailJobName)

	assert.Len(t, listSubjects(server, ana), 1)
}

// sendUnrecordedEmail makes a replica lose PostgreSQL just after the relay has received its email.
func sendUnrecordedEmail(t *testing.T, server *apitest.Server) {
	proxy := apitest.NewProxy(t)
	replica := server.StartReplica(proxy.ConfigureDatabase)
	server.Mailbox.SetReceiveHook(func() { proxy.SetState(apitest.ProxyDown) })
	require.Error(t, replica.App.Jobs.RunOnce(t.Context(), notification.EmailJobName))
}

func TestSendDueEmails_RepeatsAnUnrecordedEmailWithTheSameMessageID(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	insertEntries(t, server, ana, api.NotificationEventResultReady, "order-1", "order-1")
	sendUnrecordedEmail(t, server)

	server.Clock.Advance(notification.EmailRetryDelay)
	server.RunJob(notification.EmailJobName)

	actual := server.Mailbox.ListMessages(ana.Email)
	require.Len(t, actual, 2)
	assert.Equal(t, actual[0].ID, actual[1].ID)
}

func TestSendDueEmails_UsesANewMessageIDWhenALaterStudyJoinsARepeat(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	insertEntries(t, server, ana, api.NotificationEventResultReady, "order-1")
	sendUnrecordedEmail(t, server)

	server.Clock.Advance(notification.EmailRetryDelay)
	insertEntries(t, server, ana, api.NotificationEventResultReady, "order-1")
	server.RunJob(notification.EmailJobName)

	actual := server.Mailbox.ListMessages(ana.Email)
	require.Len(t, actual, 2)
	assert.NotEqual(t, actual[0].ID, actual[1].ID)
}
