package live_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/config"
	"aclara.mx/server/internal/live"
)

// startSubscribedReplica returns a second replica once both listen to Redis.
func startSubscribedReplica(t *testing.T, server *apitest.Server) *apitest.Server {
	t.Helper()
	replica := server.StartReplica()
	require.Eventually(t, func() bool {
		return server.Redis.PubSubNumSub("aclara:live")["aclara:live"] == 2
	}, 10*time.Second, 5*time.Millisecond)
	return replica
}

func TestSocket_RejectsAnInvalidToken(t *testing.T) {
	t.Parallel()
	apitest.New(t).DialSocket("invalid").RequireClose(live.CloseTokenRejected)
}

func TestSocket_ClosesOnSignOutAtAnotherReplica(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	socket := startSubscribedReplica(t, server).ConnectSocket(ana)

	ana.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	socket.RequireClose(live.CloseTokenRejected)
}

func TestSocket_StaysOpenWhenAnotherSessionSignsOut(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	socket := server.ConnectSocket(ana)

	server.SignIn(ana.Email).Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	server.App.Live.Notify(t.Context(), ana.ID)

	socket.RequireMessage("data_changed")
}

func TestSocket_ReceivesLocalSignalsWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	server.Redis.Close()
	socket := server.ConnectSocket(ana)

	server.App.Live.Notify(t.Context(), ana.ID)

	socket.RequireMessage("data_changed")
}

func TestSocket_CatchesUpWhenRedisReturns(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	server.Redis.Close()
	socket := server.ConnectSocket(ana)

	require.NoError(t, server.Redis.Restart())

	socket.RequireMessage("data_changed")
}

func TestSocket_RefusesAnEleventhSocketOfOnePatient(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	for range 10 {
		server.ConnectSocket(ana)
	}

	server.DialSocket(ana.AccessToken).RequireClose(websocket.CloseTryAgainLater)
}

func TestSocket_RefusesASocketPastMaxSocketsBeforeReadingItsToken(t *testing.T) {
	t.Parallel()
	server := apitest.New(t, func(settings *config.Config) { settings.MaxSockets = 1 })
	server.ConnectSocket(server.NewPatient())

	// A server that waited for the token would close with ClosePolicyViolation.
	server.OpenSocket().RequireClose(websocket.CloseTryAgainLater)
}

func TestSocket_StopsCountingAClosedSocket(t *testing.T) {
	t.Parallel()
	server := apitest.New(t, func(settings *config.Config) { settings.MaxSockets = 1 })
	server.DialSocket("invalid").RequireClose(live.CloseTokenRejected)

	server.DialSocket(server.NewPatient().AccessToken).RequireMessage("connected")
}

func TestSocket_ReceivesAResultValidatedOnAnotherReplica(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	order := server.NewOrder(ana, api.OrderStudyInput{StudyID: apitest.OrderStudyID, Status: api.StudyStatusInProcess})
	socket := startSubscribedReplica(t, server).ConnectSocket(ana)
	order.Publish()
	socket.RequireMessage("data_changed")

	order.Studies[0] = server.NewReadyStudy(apitest.OrderStudyID)
	order.Publish()

	socket.RequireMessage("data_changed")
}
