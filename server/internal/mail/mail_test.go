package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/dev/fakesmtp"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/config"
	"aclara.mx/server/internal/mail"
	"aclara.mx/server/internal/problem"
)

const recipient = "ana@example.com"

func sendMessage(t *testing.T, tlsMode string, message mail.Message) ([]fakesmtp.Message, error) {
	mailbox, err := fakesmtp.Start()
	require.NoError(t, err)
	t.Cleanup(mailbox.Close)
	sender, err := mail.NewSender(config.SMTP{Host: "127.0.0.1", Port: mailbox.Port, TLS: tlsMode, From: "Aclara <aclara@example.com>"})
	require.NoError(t, err)
	err = sender.Send(t.Context(), message)
	return mailbox.ListMessages(recipient), err
}

func TestSend_KeepsTextAsTextInBothParts(t *testing.T) {
	received, err := sendMessage(t, config.SMTPNoTLS, mail.Message{To: recipient, Subject: "Código", Paragraphs: []string{"<b>Peña</b> & Co"}})

	require.NoError(t, err)
	require.Len(t, received, 1)
	assert.Equal(t, "Código", received[0].Subject)
	assert.Contains(t, received[0].Text, "<b>Peña</b> & Co")
	assert.Contains(t, received[0].HTML, "&lt;b&gt;Peña&lt;/b&gt; &amp; Co")
}

func TestSend_KeepsALineBreakInsideTheSubject(t *testing.T) {
	const expected = "Hola\r\nBcc: otro@example.com"

	received, err := sendMessage(t, config.SMTPNoTLS, mail.Message{To: recipient, Subject: expected})

	require.NoError(t, err)
	assert.Equal(t, expected, received[0].Subject)
}

func TestSend_WritesTheFooterInTheMessagesLanguage(t *testing.T) {
	for locale, expected := range map[api.Locale]string{api.LocaleEs: "mensaje automático", api.LocaleEn: "automatic message"} {
		received, err := sendMessage(t, config.SMTPNoTLS, mail.Message{To: recipient, Locale: locale})

		require.NoError(t, err)
		assert.Contains(t, received[0].Text, expected)
		assert.Contains(t, received[0].HTML, expected)
	}
}

func TestSend_CompletesTheMessageIDWithTheSendersDomain(t *testing.T) {
	received, err := sendMessage(t, config.SMTPNoTLS, mail.Message{ID: "notification-1", To: recipient})

	require.NoError(t, err)
	assert.Equal(t, "<notification-1@example.com>", received[0].ID)
}

func TestSend_RefusesARelayWithoutTLS(t *testing.T) {
	received, err := sendMessage(t, config.SMTPStartTLS, mail.Message{To: recipient})

	assert.True(t, problem.HasCode(err, api.ErrorCodeServiceUnavailable), "actual: %v", err)
	assert.Empty(t, received)
}

func TestSend_ReportsARejectedRecipientWithoutItsAddress(t *testing.T) {
	_, err := sendMessage(t, config.SMTPNoTLS, mail.Message{To: "ana@" + fakesmtp.RejectedDomain})

	assert.Equal(t, mail.ErrRecipientRejected, err)
}
