// Package fakesmtp is an in-process SMTP server that keeps messages in memory and delivers none.
package fakesmtp

import (
	"io"
	"log"
	"mime"
	"net"
	"regexp"
	"slices"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
	gomail "github.com/wneessen/go-mail"
)

// RejectedDomain is a domain whose mailboxes do not exist.
const RejectedDomain = "rejected.invalid"

var codeLinePattern = regexp.MustCompile(`(?m)^([0-9]{6})\r?$`)

// Message is a received email, decoded.
type Message struct {
	ID      string `json:"id"`
	To      string `json:"to"`
	Subject string `json:"subject"`
	// Code is the 6-digit code of the message, if it has one.
	Code string `json:"code,omitempty"`
	Text string `json:"text"`
	HTML string `json:"html"`
}

// Server is a running SMTP server.
type Server struct {
	Port int

	server    *smtp.Server
	listener  net.Listener
	mutex     sync.Mutex
	messages  map[string][]Message
	onReceive func()
}

// Start listens on a free loopback port.
func Start() (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	fake := &Server{Port: listener.Addr().(*net.TCPAddr).Port, listener: listener, messages: map[string][]Message{}, onReceive: func() {}}
	fake.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: fake}, nil
	}))
	fake.server.ErrorLog = log.New(io.Discard, "", 0)
	go func() { _ = fake.server.Serve(listener) }()
	return fake, nil
}

// Close stops the server. Received messages stay readable.
func (s *Server) Close() {
	_ = s.listener.Close()
	_ = s.server.Close()
}

// SetReceiveHook makes the server call hook after it has stored a message, and before it answers the client.
func (s *Server) SetReceiveHook(hook func()) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.onReceive = hook
}

// ListMessages returns the messages sent to an address, oldest first.
func (s *Server) ListMessages(to string) []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages[strings.ToLower(strings.TrimSpace(to))])
}

// FindNewest returns the last message sent to an address.
func (s *Server) FindNewest(to string) (Message, bool) {
	messages := s.ListMessages(to)
	if len(messages) == 0 {
		return Message{}, false
	}
	return messages[len(messages)-1], true
}

type session struct {
	server     *Server
	recipients []string
}

func (s *session) Reset()                               { s.recipients = nil }
func (s *session) Logout() error                        { return nil }
func (s *session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(to string, _ *smtp.RcptOptions) error {
	if strings.HasSuffix(to, "@"+RejectedDomain) {
		return &smtp.SMTPError{Code: 550, Message: "no such mailbox: " + to}
	}
	s.recipients = append(s.recipients, strings.ToLower(to))
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := decodeMessage(reader)
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	for _, message.To = range s.recipients {
		s.server.messages[message.To] = append(s.server.messages[message.To], message)
	}
	s.server.onReceive()
	return nil
}

func decodeMessage(reader io.Reader) (Message, error) {
	email, err := gomail.EMLToMsgFromReader(reader)
	if err != nil {
		return Message{}, err
	}
	message := Message{ID: email.GetMessageID()}
	if message.Subject, err = new(mime.WordDecoder).DecodeHeader(strings.Join(email.GetGenHeader(gomail.HeaderSubject), " ")); err != nil {
		return Message{}, err
	}
	for _, part := range email.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			return Message{}, err
		}
		if part.GetContentType() == gomail.TypeTextHTML {
			message.HTML = string(content)
		} else {
			message.Text = string(content)
		}
	}
	if match := codeLinePattern.FindStringSubmatch(message.Text); match != nil {
		message.Code = match[1]
	}
	return message, nil
}
