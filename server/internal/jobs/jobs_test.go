package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/jobs"
)

func TestRun_RepeatsAJobThatFailed(t *testing.T) {
	scheduler := jobs.NewScheduler(redis.Options{Addr: miniredis.RunT(t).Addr()}, slog.New(slog.DiscardHandler), prometheus.NewRegistry())
	ctx, stop := context.WithTimeout(t.Context(), time.Minute)
	defer stop()
	runs := make(chan struct{}, 100)
	scheduler.Register("failing", time.Second, func(context.Context) error {
		if runs <- struct{}{}; len(runs) >= 2 {
			stop()
		}
		return errors.New("failure")
	})

	assert.NoError(t, scheduler.Run(ctx))

	assert.GreaterOrEqual(t, len(runs), 2)
}
