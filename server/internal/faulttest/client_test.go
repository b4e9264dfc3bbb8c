//go:build faults

package faulttest

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http"
	"sync/atomic"
	"time"

	"aclara.mx/server/dev/sample"
)

// appTimeout is when the app gives up on a request.
const appTimeout = 10 * time.Second

// retryingClient repeats a request until it has a definite answer, as the app and the lab do.
type retryingClient struct {
	cluster    *cluster
	headers    map[string]string
	retryCount *atomic.Int64
}

func (c retryingClient) withHeader(name, value string) retryingClient {
	headers := map[string]string{name: value}
	maps.Copy(headers, c.headers)
	c.headers = headers
	return c
}

func (c retryingClient) call(method, path string, body, result any) error {
	return c.retry(func(ctx context.Context, client *sample.Client) error {
		return client.Call(ctx, method, path, body, result)
	})
}

// retry sends each attempt to a random replica. Only a 503 and a broken connection are acceptable
// failures, so it returns any other status, and a timeout.
func (c retryingClient) retry(attempt func(context.Context, *sample.Client) error) error {
	ctx, cancel := context.WithTimeout(c.cluster.t.Context(), waitTimeout)
	defer cancel()
	for {
		client := sample.NewClient(c.cluster.getReplicaURL(rand.IntN(replicaCount)))
		for name, value := range c.headers {
			client = client.WithHeader(name, value)
		}
		attemptContext, cancelAttempt := context.WithTimeout(ctx, appTimeout)
		err := attempt(attemptContext, client)
		cancelAttempt()
		if status := getStatus(err); err == nil || errors.Is(err, context.DeadlineExceeded) || (status != 0 && status != http.StatusServiceUnavailable) {
			return err
		}

		c.retryCount.Add(1)
		select {
		case <-ctx.Done():
			return fmt.Errorf("no definite answer within %s: %w", waitTimeout, err)
		case <-time.After(pollInterval):
		}
	}
}

// getStatus returns 0 unless err is a response.
func getStatus(err error) int {
	if statusError, ok := errors.AsType[*sample.StatusError](err); ok {
		return statusError.Status
	}
	return 0
}
