package systemtest

import (
	"bufio"
	"context"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/config"
)

const (
	// appTimeout is when the app gives up on a request.
	appTimeout   = 10 * time.Second
	pollInterval = 10 * time.Millisecond
)

// dependentRequest is a request that needs S3, SMTP or the payment provider.
type dependentRequest struct {
	send           func() *apitest.Response
	expectedCode   api.ErrorCode
	expectedDetail string
}

// startFaultyEndpoint returns the address of a server that passes every connection to handle.
func startFaultyEndpoint(t *testing.T, handle func(net.Conn)) *net.TCPAddr {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			handle(connection)
		}
	}()
	return listener.Addr().(*net.TCPAddr)
}

// startFaultyReplica returns a replica whose S3, SMTP and payment provider are all at address.
func startFaultyReplica(server *apitest.Server, address *net.TCPAddr) *apitest.Server {
	return server.StartReplica(func(settings *config.Config) {
		settings.S3.Endpoint = "http://" + address.String()
		settings.Payment.ProviderURL = "http://" + address.String()
		settings.SMTP.Port = address.Port
	})
}

// listDependentRequests returns more requests than the replica has database connections.
func listDependentRequests(f *fixture, replica *apitest.Server) (requests []dependentRequest) {
	for index := range replica.Config.DatabaseMaxConnections {
		order, purchase := f.newOrder(f.owner), f.newPurchaseInput()
		order.Revision = 1
		signIn := api.SignInCodeRequest{Email: fmt.Sprintf("patient%d@example.com", index)}
		requests = append(requests,
			dependentRequest{
				func() *apitest.Response { return replica.Lab.Put("/lab/orders/"+order.ID, order.OrderInput) },
				api.ErrorCodeServiceUnavailable, "file storage is unavailable",
			},
			dependentRequest{
				func() *apitest.Response { return replica.Anonymous.Post("/auth/request-code", signIn) },
				api.ErrorCodeServiceUnavailable, "email is unavailable",
			},
			dependentRequest{
				func() *apitest.Response {
					return f.owner.WithServer(replica).WithNewIdempotencyKey().Post("/purchases", purchase)
				},
				api.ErrorCodePaymentUnavailable, "the payment provider is unavailable",
			},
		)
	}
	return requests
}

// startRequests returns a function that waits for the requests and requires each one's 503.
func startRequests(t *testing.T, requests []dependentRequest) (requireFailures func()) {
	timeout := time.After(appTimeout)
	responses := make([]chan *apitest.Response, len(requests))
	for index, request := range requests {
		responses[index] = make(chan *apitest.Response, 1)
		go func() { responses[index] <- request.send() }()
	}
	return func() {
		for index, request := range requests {
			select {
			case response := <-responses[index]:
				actual := response.RequireProblem(http.StatusServiceUnavailable, request.expectedCode)
				assert.Equal(t, request.expectedDetail, actual.Detail)
			case <-timeout:
				require.FailNow(t, "no response before appTimeout", request.expectedDetail)
			}
		}
	}
}

func requireUnrelatedRequestsWork(f *fixture, replica *apitest.Server) {
	owner := f.owner.WithServer(replica)
	f.order.GetAs(owner)
	owner.WithNewIdempotencyKey().Post("/appointments", f.newAppointmentInput()).RequireStatus(http.StatusCreated)
	replica.Anonymous.Post("/auth/refresh", api.RefreshRequest{RefreshToken: f.owner.RefreshToken}).RequireStatus(http.StatusOK)
	replica.Anonymous.Post("/quick-results", api.QuickResultsInput{Folio: f.order.Folio, AccessCode: apitest.AccessCode}).RequireStatus(http.StatusOK)
	replica.Anonymous.Get("/readyz").RequireStatus(http.StatusOK)
}

func TestDependenciesDown_FailOnlyTheRequestsThatNeedThem(t *testing.T) {
	t.Parallel()
	f := newFixture(startServer(t))
	f.publishOrder()
	replica := startFaultyReplica(f.server, startFaultyEndpoint(t, func(connection net.Conn) { _ = connection.Close() }))

	startRequests(t, listDependentRequests(f, replica))()

	requireUnrelatedRequestsWork(f, replica)
}

func TestDependenciesHanging_FailOnlyTheRequestsThatNeedThem(t *testing.T) {
	t.Parallel()
	f := newFixture(startServer(t))
	f.publishOrder()
	var connectionCount atomic.Int64
	replica := startFaultyReplica(f.server, startFaultyEndpoint(t, func(connection net.Conn) {
		connectionCount.Add(1)
		context.AfterFunc(t.Context(), func() { _ = connection.Close() })
	}))
	requests := listDependentRequests(f, replica)

	requireFailures := startRequests(t, requests)
	require.Eventually(t, func() bool { return int(connectionCount.Load()) >= len(requests) }, appTimeout, pollInterval)

	requireUnrelatedRequestsWork(f, replica)
	assert.NotContains(t, replica.GetLogs(), "status=503", "the unrelated requests must finish before any hung one")
	requireFailures()
}

func TestStorageDown_StopsVerifyingASeriesAtTheFirstFailure(t *testing.T) {
	t.Parallel()
	const imageCount = 40
	server := startServer(t)
	var connectionCount atomic.Int64
	replica := startFaultyReplica(server, startFaultyEndpoint(t, func(connection net.Conn) {
		connectionCount.Add(1)
		_ = connection.Close()
	}))
	order := server.NewOrder(nil)
	order.Revision = 1
	for range imageCount {
		key := server.UploadFile(api.FileContentTypeImagePng, apitest.PNGContent)
		order.Studies[0].ImageSeries = append(order.Studies[0].ImageSeries, api.ImageItem{Key: key, Modality: api.ModalityXray, Width: 1, Height: 1})
	}

	replica.Lab.Put("/lab/orders/"+order.ID, order.OrderInput).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)

	assert.Less(t, int(connectionCount.Load()), imageCount)
}

func TestSMTPDisconnect_AfterAcceptanceLeavesTheCodeValid(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	relay := startFaultyEndpoint(t, func(client net.Conn) {
		defer client.Close()
		upstream, err := net.Dial("tcp", fmt.Sprint("127.0.0.1:", server.Mailbox.Port))
		if !assert.NoError(t, err) {
			return
		}
		defer upstream.Close()
		go func() { _, _ = io.Copy(upstream, client) }()
		// Status 354 invites the message, and the next reply accepts it.
		previous := ""
		for replies := bufio.NewScanner(upstream); replies.Scan(); previous = replies.Text() {
			_, _ = fmt.Fprint(client, replies.Text(), "\r\n")
			if strings.HasPrefix(previous, "354") {
				return
			}
		}
	})

	verification := newFixture(startFaultyReplica(server, relay)).requestSignInCode()

	server.Anonymous.Post("/auth/verify-code", verification).RequireStatus(http.StatusOK)
}
