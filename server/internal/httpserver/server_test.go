package httpserver_test

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/httpserver"
	"aclara.mx/server/internal/principal"
)

// serveHandler serves handler at GET / until stop is called, which returns the result of Serve.
func serveHandler(t *testing.T, trustedProxies []netip.Prefix, handler fiber.Handler) (url string, stop func() error) {
	router := httpserver.New(slog.New(slog.DiscardHandler), prometheus.NewRegistry(), trustedProxies)
	router.Get("/", handler)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	served := make(chan error, 1)
	go func() { served <- httpserver.Serve(ctx, router, listener) }()
	return "http://" + listener.Addr().String(), func() error {
		cancel()
		return <-served
	}
}

func TestErrorHandler_HidesTheTextOfAnUnexpectedError(t *testing.T) {
	t.Parallel()
	for _, handler := range []fiber.Handler{
		func(fiber.Ctx) error { return errors.New("SELECT internals") },
		func(fiber.Ctx) error { panic("SELECT internals") },
	} {
		var logs strings.Builder
		router := httpserver.New(slog.New(slog.NewTextHandler(&logs, nil)), prometheus.NewRegistry(), nil)
		router.Get("/", handler)

		status, header, body := readResponse(t)(router.Test(httptest.NewRequest(http.MethodGet, "/", nil), fiber.TestConfig{}))

		assert.Equal(t, http.StatusInternalServerError, status)
		assert.Contains(t, body, api.ErrorCodeInternalError)
		assert.NotContains(t, body, "internals")
		assert.Regexp(t, "request_id="+header.Get("X-Request-ID")+".*SELECT internals", logs.String())
	}
}

func TestErrorHandler_AnswersAnUnknownRouteOrMethodWithAProblem(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	server.Anonymous.Get("/metrics").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
	server.Anonymous.Delete("/healthz").RequireProblem(http.StatusMethodNotAllowed, api.ErrorCodeInvalidRequest)
}

func TestBodyLimit_RefusesBeforeReadingTheBody(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()

	_, err = fmt.Fprint(connection, "POST /auth/request-code HTTP/1.1\r\nHost: test\r\nContent-Length: 3000000\r\n\r\n")
	require.NoError(t, err)

	status, _, body := readResponse(t)(http.ReadResponse(bufio.NewReader(connection), nil))
	assert.Equal(t, http.StatusRequestEntityTooLarge, status)
	assert.Contains(t, body, api.ErrorCodeRequestTooLarge)
	assert.Contains(t, server.GetLogs(), "status=413")
}

func TestRequestLog_HoldsTheRouteAndNoRequestData(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.SignIn("secreto@example.com")

	ana.WithToken(ana.AccessToken).Put("/dependents/secreto?q=secreto", apitest.NewDependentInput("secreto"))
	ana.Get("/secreto")
	ana.Post("/auth/request-code", api.SignInCodeRequest{Email: ana.Email})

	actual := server.GetLogs()
	assert.Contains(t, actual, "method=PUT route=/dependents/:dependentId status=400")
	assert.Contains(t, actual, "method=GET route=unmatched status=404")
	assert.NotContains(t, actual, "secreto")
	assert.NotContains(t, actual, ana.AccessToken)
}

func TestClientIP_BelievesOnlyATrustedProxy(t *testing.T) {
	t.Parallel()
	for expected, trustedProxies := range map[string][]netip.Prefix{
		"127.0.0.1": nil,
		"192.0.2.2": {netip.MustParsePrefix("127.0.0.0/8")},
	} {
		url, stop := serveHandler(t, trustedProxies, func(c fiber.Ctx) error {
			return c.SendString(principal.GetClientIP(c.Context()).String())
		})
		request, err := http.NewRequest(http.MethodGet, url, nil)
		require.NoError(t, err)
		// The client wrote the first entry, and the proxy appended the second.
		request.Header.Set("X-Forwarded-For", "192.0.2.1, 192.0.2.2")

		_, _, actual := readResponse(t)(http.DefaultClient.Do(request))

		assert.Equal(t, expected, actual)
		assert.NoError(t, stop())
	}
}

func TestServe_FinishesARequestInProgressOnShutdown(t *testing.T) {
	t.Parallel()
	started := make(chan struct{})
	url, stop := serveHandler(t, nil, func(c fiber.Ctx) error {
		close(started)
		<-c.RequestCtx().Done()
		return errors.Join(c.Context().Err(), c.SendString("finished"))
	})
	stopped := make(chan error)
	go func() {
		<-started
		stopped <- stop()
	}()

	_, _, actual := readResponse(t)(http.Get(url))

	assert.Equal(t, "finished", actual)
	assert.NoError(t, <-stopped)
}

func readResponse(t *testing.T) func(*http.Response, error) (status int, header http.Header, body string) {
	return func(response *http.Response, err error) (int, http.Header, string) {
		require.NoError(t, err)
		defer response.Body.Close()
		content, err := io.ReadAll(response.Body)
		require.NoError(t, err)
		return response.StatusCode, response.Header, string(content)
	}
}
