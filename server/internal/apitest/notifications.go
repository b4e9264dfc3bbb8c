package apitest

import (
	"net/http"
	"strings"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
)

const socketReadTimeout = 10 * time.Second

// GetInbox returns the first page of the patient's notifications.
func (p *Patient) GetInbox() api.NotificationPage {
	p.server.t.Helper()
	return Decode[api.NotificationPage](p.Get("/notifications"), http.StatusOK)
}

// Socket is a client of the /live websocket.
type Socket struct {
	server *Server
	conn   *websocket.Conn
}

// OpenSocket opens the websocket and sends nothing.
func (s *Server) OpenSocket() *Socket {
	s.t.Helper()
	conn, response, err := websocket.DefaultDialer.Dial(strings.Replace(s.URL, "http", "ws", 1)+"/live", nil)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { _ = conn.Close() })
	return &Socket{server: s, conn: conn}
}

// DialSocket opens the websocket and sends accessToken.
func (s *Server) DialSocket(accessToken string) *Socket {
	s.t.Helper()
	socket := s.OpenSocket()
	require.NoError(s.t, socket.conn.WriteJSON(Object{"accessToken": accessToken}))
	return socket
}

// ConnectSocket opens the patient's websocket and waits until it receives signals.
func (s *Server) ConnectSocket(patient *Patient) *Socket {
	s.t.Helper()
	socket := s.DialSocket(patient.AccessToken)
	socket.RequireMessage("connected")
	return socket
}

// RequireMessage requires the next message to be of expectedKind.
func (s *Socket) RequireMessage(expectedKind string) {
	s.server.t.Helper()
	actualKind, err := s.readKind()
	require.NoError(s.server.t, err)
	require.Equal(s.server.t, expectedKind, actualKind)
}

// RequireClose skips messages until the server closes the socket with expectedCode.
func (s *Socket) RequireClose(expectedCode int) {
	s.server.t.Helper()
	var err error
	for err == nil {
		_, err = s.readKind()
	}
	require.Truef(s.server.t, websocket.IsCloseError(err, expectedCode), "expected close code %d, got %v", expectedCode, err)
}

func (s *Socket) readKind() (string, error) {
	if err := s.conn.SetReadDeadline(time.Now().Add(socketReadTimeout)); err != nil {
		return "", err
	}
	var message struct{ Kind string }
	err := s.conn.ReadJSON(&message)
	return message.Kind, err
}
