package systemtest

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/ratelimit"
)

const (
	floodRequestCount = 40
	floodReadCount    = 20
)

// runBlockedFlood holds a flood at the lock of table, as a contended row would, and requires reads to
// succeed meanwhile. It returns how many requests of the flood got each status after the release.
func runBlockedFlood(t *testing.T, table string, send func(client *apitest.Client) *apitest.Response) map[int]int {
	observer := startServer(t)
	f := newFixture(observer)
	order := f.publishOrder()
	server := observer.StartReplica()
	unlock := observer.BlockWrites(table)
	defer unlock()

	statuses := make(chan map[int]int, 1)
	go func() {
		statuses <- apitest.SendParallel(floodRequestCount, func(index int) *apitest.Response {
			return send(server.Anonymous.WithIP(fmt.Sprintf("203.0.113.%d", index)))
		})
	}()
	observer.WaitForBlockedConnections(ratelimit.MaxConnections)
	for range floodReadCount {
		order.GetAs(f.owner.WithServer(server))
	}

	assert.Equal(t, ratelimit.MaxConnections, observer.CountBlockedConnections())
	unlock()
	return <-statuses
}

func TestSignInFlood_LeavesConnectionsForReads(t *testing.T) {
	t.Parallel()

	actual := runBlockedFlood(t, "rate_limits", func(client *apitest.Client) *apitest.Response {
		return client.Post("/auth/request-code", api.SignInCodeRequest{Email: "ana@example.com"})
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: floodRequestCount - 5}, actual)
}

func TestFolioFlood_LeavesConnectionsForReads(t *testing.T) {
	t.Parallel()

	actual := runBlockedFlood(t, "folio_attempts", func(client *apitest.Client) *apitest.Response {
		return client.Post("/quick-results", api.QuickResultsInput{Folio: "H4T8R2WN6C", AccessCode: "000000"})
	})

	assert.Equal(t, map[int]int{http.StatusBadRequest: 5, http.StatusTooManyRequests: floodRequestCount - 5}, actual)
}
