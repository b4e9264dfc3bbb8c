package systemtest

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/ratelimit"
)

const (
	maxBodyBytes    = 64 << 10
	maxLabBodyBytes = 2 << 20
)

func padBody(body any, byteCount int) string {
	content := string(encodeJSON(body))
	return content + strings.Repeat(" ", byteCount-len(content))
}

// sendHeaders sends a request without its body, and returns the status.
func sendHeaders(t *testing.T, server *apitest.Server, requestLine, header string) int {
	connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()
	_, err = fmt.Fprintf(connection, "%s HTTP/1.1\r\nHost: test\r\n%s\r\n\r\n", requestLine, header)
	require.NoError(t, err)
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestBodyLimit_AcceptsABodyAtTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	server.NewPatient().Put("/me", padBody(apitest.NewProfileInput(), maxBodyBytes)).RequireStatus(http.StatusOK)
	server.Lab.Put("/lab/studies/glucosa", padBody(apitest.NewStudyInput("Glucosa"), maxLabBodyBytes)).RequireStatus(http.StatusNoContent)
}

func TestBodyLimit_RefusesALargerBodyBeforeReadingIt(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	for requestLine, limit := range map[string]int{"PUT /me": maxBodyBytes, "PUT /lab/studies/glucosa": maxLabBodyBytes} {
		actual := sendHeaders(t, server, requestLine, fmt.Sprint("Content-Length: ", limit+1))
		assert.Equal(t, http.StatusRequestEntityTooLarge, actual, requestLine)
	}
}

func TestBodyLimit_RefusesAChunkBeforeReadingIt(t *testing.T) {
	t.Parallel()

	actual := sendHeaders(t, apitest.New(t), "PUT /me", fmt.Sprintf("Transfer-Encoding: chunked\r\n\r\n%x", maxBodyBytes+1))

	assert.Equal(t, http.StatusRequestEntityTooLarge, actual)
}

func TestHeaderLimit_RefusesMoreThan8KiB(t *testing.T) {
	t.Parallel()

	actual := sendHeaders(t, apitest.New(t), "GET /studies", "Cookie: "+strings.Repeat("a", 8<<10))

	assert.Equal(t, http.StatusRequestHeaderFieldsTooLarge, actual)
}

func TestNestingLimit_Allows16Levels(t *testing.T) {
	t.Parallel()
	ana := apitest.New(t).NewPatient()
	sendNested := func(depth int) *apitest.Response {
		return ana.Put("/me/locale", `{"locale": "en", "extra": `+strings.Repeat("[", depth)+strings.Repeat("]", depth)+`}`)
	}

	sendNested(16).RequireStatus(http.StatusNoContent)
	sendNested(17).RequireInvalid("body")
}

func TestSocketMessageLimit_ClosesTheSocket(t *testing.T) {
	t.Parallel()

	apitest.New(t).DialSocket(strings.Repeat("a", 2<<10)).RequireClose(websocket.CloseMessageTooBig)
}

func TestRequestRateLimit_RefusesATokenWithoutAQueryUntilTheWindowEnds(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana, luis := server.SignIn("ana@example.com"), server.SignIn("luis@example.com")
	client := ana.WithToken(ana.AccessToken)
	for range ratelimit.MaxRequestsPerToken {
		client.Get("/healthz").RequireStatus(http.StatusOK)
	}

	queryCount := server.CountQueries(func() {
		actual := client.Get("/me").RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
		assert.Equal(t, new(int(ratelimit.RequestWindow.Seconds())), actual.RetryAfterSeconds)
	})

	assert.Zero(t, queryCount)
	luis.Get("/me").RequireStatus(http.StatusOK)
	server.Clock.Advance(ratelimit.RequestWindow)
	client.Get("/me").RequireStatus(http.StatusOK)
}

func TestRequestRateLimit_RefusesANetworkAndNoOther(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	for index := range ratelimit.MaxRequestsPerNetwork {
		server.Anonymous.WithIP(fmt.Sprintf("2001:db8::%x", index)).Get("/unknown").RequireStatus(http.StatusNotFound)
	}

	server.Anonymous.WithIP("2001:db8::ffff").Get("/studies").RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	server.Anonymous.WithIP("2001:db8:0:1::1").Get("/studies").RequireStatus(http.StatusOK)
}
