package live

import (
	"context"
	"errors"
	"sync"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/principal"
	"aclara.mx/server/internal/problem"
)

const (
	maxMessageBytes     = 2 << 10
	authenticateTimeout = 5 * time.Second
	writeTimeout        = 5 * time.Second
	heartbeatInterval   = 25 * time.Second
	pongTimeout         = 2*heartbeatInterval + writeTimeout
)

// CloseTokenRejected is the close code that asks the app to refresh its token before it reconnects.
const CloseTokenRejected = 4401

var (
	connectedMessage   = []byte(`{"kind":"connected"}`)
	dataChangedMessage = []byte(`{"kind":"data_changed"}`)
	// JavaScript cannot observe a ping frame, so the app watches for this message instead.
	heartbeatMessage = []byte(`{"kind":"heartbeat"}`)
)

// TokenVerifier returns an access token's patient and expiry, or a 401 problem.
type TokenVerifier func(ctx context.Context, token string) (principal.Patient, time.Time, error)

// Sockets serves the /live websocket. The client's first message is {"accessToken": "…"}.
type Sockets struct {
	registry    *registry
	verifyToken TokenVerifier
	now         func() time.Time
	// openSockets is a semaphore with one element per socket.
	openSockets chan struct{}
	shutdown    chan struct{}
}

// NewSockets returns Sockets that receive the signals of publisher, and accept maxSockets at once.
func NewSockets(publisher *Publisher, verifyToken TokenVerifier, maxSockets int, now func() time.Time) *Sockets {
	return &Sockets{
		registry:    publisher.registry,
		verifyToken: verifyToken,
		now:         now,
		openSockets: make(chan struct{}, maxSockets),
		shutdown:    make(chan struct{}),
	}
}

// RegisterRoutes adds GET /live to router.
func (s *Sockets) RegisterRoutes(router fiber.Router) {
	router.Get("/live", websocket.New(s.handleConnection, websocket.Config{WriteBufferPool: &sync.Pool{}}))
}

// CloseAll closes every socket, which the HTTP server's own shutdown leaves open. Call it once.
func (s *Sockets) CloseAll() {
	close(s.shutdown)
}

// handleConnection returns once the socket is authenticated. That frees the request's buffers and the
// stack that the database query grew, which an idle socket would otherwise keep.
func (s *Sockets) handleConnection(conn *websocket.Conn) {
	select {
	case s.openSockets <- struct{}{}:
	default:
		closeConnection(conn, websocket.CloseTryAgainLater)
		return
	}
	release := func(closeCode int) {
		<-s.openSockets
		closeConnection(conn, closeCode)
	}
	token, err := readAccessToken(conn)
	if err != nil {
		release(websocket.ClosePolicyViolation)
		return
	}
	caller, expiresAt, err := s.authenticate(token)
	if err != nil {
		release(getCloseCode(err))
		return
	}
	go func() { release(s.serveConnection(conn, token, caller.ID, expiresAt)) }()
}

func closeConnection(conn *websocket.Conn, closeCode int) {
	// The peer may be gone already, and then there is nobody to report a failure to.
	_ = conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(writeTimeout))
	_ = conn.Close()
}

// serveConnection is the socket's only writer. It returns the code to close the socket with.
func (s *Sockets) serveConnection(conn *websocket.Conn, token string, patientID uuid.UUID, expiresAt time.Time) int {
	subscriber, ok := s.registry.subscribe(patientID)
	if !ok {
		return websocket.CloseTryAgainLater
	}
	defer s.registry.unsubscribe(patientID, subscriber)

	peerGone := watchPeer(conn)
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()

	err := writeMessage(conn, connectedMessage)
	for err == nil {
		select {
		case <-subscriber.dataChanged:
			err = writeMessage(conn, dataChangedMessage)
		case <-subscriber.sessionsRevoked:
			_, _, err = s.authenticate(token)
		case <-heartbeat.C:
			if s.now().After(expiresAt) {
				return CloseTokenRejected
			}
			err = writeHeartbeat(conn)
		case <-peerGone:
			return websocket.CloseNormalClosure
		case <-s.shutdown:
			return websocket.CloseGoingAway
		}
	}
	return getCloseCode(err)
}

func (s *Sockets) authenticate(token string) (principal.Patient, time.Time, error) {
	ctx, cancel := context.WithTimeout(context.Background(), authenticateTimeout)
	defer cancel()
	return s.verifyToken(ctx, token)
}

func getCloseCode(err error) int {
	if problem.HasCode(err, api.ErrorCodeUnauthorized) {
		return CloseTokenRejected
	}
	return websocket.CloseTryAgainLater
}

func readAccessToken(conn *websocket.Conn) (string, error) {
	conn.SetReadLimit(maxMessageBytes)
	if err := conn.SetReadDeadline(time.Now().Add(authenticateTimeout)); err != nil {
		return "", err
	}
	var message struct {
		AccessToken string `json:"accessToken"`
	}
	err := conn.ReadJSON(&message)
	return message.AccessToken, err
}

// watchPeer returns a channel that closes when the peer disconnects, stops answering pings, or sends
// a second message.
func watchPeer(conn *websocket.Conn) <-chan struct{} {
	extendDeadline := func(string) error { return conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	conn.SetPongHandler(extendDeadline)
	peerGone := make(chan struct{})
	go func() {
		defer close(peerGone)
		if extendDeadline("") == nil {
			_, _, _ = conn.NextReader()
		}
	}()
	return peerGone
}

func writeMessage(conn *websocket.Conn, message []byte) error {
	if err := conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return conn.WriteMessage(websocket.TextMessage, message)
}

func writeHeartbeat(conn *websocket.Conn) error {
	return errors.Join(
		conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)),
		writeMessage(conn, heartbeatMessage),
	)
}
