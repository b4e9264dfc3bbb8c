package jobs_test

import (
	"context"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/jobs"
)

func TestRun_KeepsSchedulingAfterRedisIsFlushed(t *testing.T) {
	redisServer := miniredis.RunT(t)
	scheduler := jobs.NewScheduler(redis.Options{Addr: redisServer.Addr()}, slog.New(slog.DiscardHandler), prometheus.NewRegistry())
	ctx, stop := context.WithTimeout(t.Context(), time.Minute)
	defer stop()
	var runCount atomic.Int32
	scheduler.Register("flushing", time.Second, func(context.Context) error {
		if runCount.Add(1) == 1 {
			redisServer.FlushAll()
		} else {
			stop()
		}
		return nil
	})

	assert.NoError(t, scheduler.Run(ctx))

	assert.GreaterOrEqual(t, runCount.Load(), int32(2))
}
