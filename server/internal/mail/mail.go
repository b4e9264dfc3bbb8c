// Package mail sends email through SMTP, in one layout with HTML and plain-text parts.
package mail

import (
	"cmp"
	"context"
	"crypto/rand"
	_ "embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	netmail "net/mail"
	"strings"
	texttemplate "text/template"
	"time"

	gomail "github.com/wneessen/go-mail"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/config"
	"aclara.mx/server/internal/problem"
)

// stepTimeout bounds each step of a delivery: connection, greeting, handshake and transfer.
const stepTimeout = 10 * time.Second

// ErrRecipientRejected means that the relay refuses the address permanently, so a retry is useless.
var ErrRecipientRejected = errors.New("mail relay rejected the recipient")

var (
	//go:embed layout.html
	htmlSource string
	//go:embed layout.txt
	textSource string

	htmlLayout = htmltemplate.Must(htmltemplate.New("html").Parse(htmlSource))
	textLayout = texttemplate.Must(texttemplate.New("text").Parse(textSource))
)

// Message is one email. Every field is plain text, and none may name a study or a value.
type Message struct {
	// ID is the local part of Message-ID, and random when empty. A repeat of an email has the same ID, so
	// that the mailbox can discard it.
	ID         string
	To         string
	Locale     api.Locale
	Subject    string
	Heading    string
	Paragraphs []string
	// Code is optional, and appears in large type below the heading.
	Code string
}

// Sender delivers messages to the relay, on one connection each.
type Sender struct {
	client *gomail.Client
	from   string
	// domain is that of from, and completes each Message-ID.
	domain string
}

// NewSender makes no connection, so the server starts while the relay is down.
func NewSender(settings config.SMTP) (*Sender, error) {
	from, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("parse the sender's address: %w", err)
	}
	// Without RSET, a delivery ends at the relay's acceptance, and no later failure can cause a retry.
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(stepTimeout), gomail.WithoutRset()}
	switch settings.TLS {
	case config.SMTPImplicitTLS:
		options = append(options, gomail.WithSSL())
	case config.SMTPNoTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{client: client, from: settings.From, domain: from.Address[strings.LastIndex(from.Address, "@")+1:]}, nil
}

// Send returns once the relay has accepted the message. A failure is ErrRecipientRejected or a 503 problem.
// If ctx ends first, the message may still be delivered.
func (s *Sender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if email.To(message.To) != nil {
		return ErrRecipientRejected
	}
	email.SetMessageIDWithValue(cmp.Or(message.ID, rand.Text()) + "@" + s.domain)
	email.Subject(message.Subject)
	email.SetGenHeader("Auto-Submitted", "auto-generated")
	err := errors.Join(
		email.From(s.from),
		email.SetBodyTextTemplate(textLayout, message),
		email.AddAlternativeHTMLTemplate(htmlLayout, message),
	)
	if err != nil {
		return fmt.Errorf("build email: %w", err)
	}

	// The client heeds ctx only while it dials.
	outcome := make(chan error, 1)
	go s.deliverEmail(ctx, email, outcome)
	select {
	case err = <-outcome:
	case <-ctx.Done():
		err = ctx.Err()
	}
	return translateError(err)
}

// deliverEmail reports the outcome before QUIT, whose failure does not undo an acceptance.
func (s *Sender) deliverEmail(ctx context.Context, email *gomail.Msg, outcome chan<- error) {
	connection, err := s.client.DialToSMTPClientWithContext(ctx)
	if err != nil {
		outcome <- err
		return
	}
	defer connection.Close()
	outcome <- s.client.SendWithSMTPClient(connection, email)
	_ = connection.Quit()
}

func translateError(err error) error {
	if err == nil {
		return nil
	}
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		if sendError.Reason == gomail.ErrSMTPRcptTo && isMailboxError(sendError.ErrorCode()) {
			return ErrRecipientRejected
		}
		// The text of a SendError quotes the recipient, which must stay out of the logs.
		err = fmt.Errorf("%s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
	return problem.Unavailable("email", err)
}

// isMailboxError reports whether an SMTP status blames the address rather than the relay's setup.
func isMailboxError(status int) bool {
	return status == 501 || status == 550 || status == 553
}
