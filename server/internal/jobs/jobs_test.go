package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/jobs"
)

func TestRun_RepeatsAJobThatFailed(t *testing.T) {
	t.Parallel()
	scheduler := jobs.NewScheduler(redis.Options{Addr: miniredis.RunT(t).Addr()}, slog.New(slog.DiscardHandler), prometheus.NewRegistry())
	ctx, stop := context.WithTimeout(t.Context(), time.Minute)
	defer stop()
	var runCount atomic.Int64
	scheduler.Register("failing", time.Second, func(context.Context) error {
		if runCount.Add(1) > 1 {
			stop()
		}
		return errors.New("failure")
	})

	assert.NoError(t, scheduler.Run(ctx))

	assert.Greater(t, runCount.Load(), int64(1))
}

func TestRun_ResumesAfterRedisRestartsEmpty(t *testing.T) {
	t.Parallel()
	server := miniredis.RunT(t)
	scheduler := jobs.NewScheduler(redis.Options{Addr: server.Addr()}, slog.New(slog.DiscardHandler), prometheus.NewRegistry())
	ctx, stop := context.WithTimeout(t.Context(), time.Minute)
	defer stop()
	var runCount atomic.Int64
	scheduler.Register("counted", time.Second, func(context.Context) error {
		if runCount.Add(1) > 1 {
			stop()
			return nil
		}
		server.Close()
		server.FlushAll()
		return server.Restart()
	})

	assert.NoError(t, scheduler.Run(ctx))

	assert.Greater(t, runCount.Load(), int64(1))
}

func TestRun_WaitsForAJobInProgress(t *testing.T) {
	t.Parallel()
	address := miniredis.RunT(t).Addr()
	scheduler := jobs.NewScheduler(redis.Options{Addr: address}, slog.New(slog.DiscardHandler), prometheus.NewRegistry())
	ctx, stop := context.WithTimeout(t.Context(), time.Minute)
	defer stop()
	scheduler.Register("interrupted", time.Second, func(jobContext context.Context) error {
		stop()
		<-jobContext.Done()
		return nil
	})

	require.NoError(t, scheduler.Run(ctx))

	// asynq archives a task whose result it did not wait for.
	inspector := asynq.NewInspector(asynq.RedisClientOpt{Addr: address})
	defer inspector.Close()
	archived, err := inspector.ListArchivedTasks("aclara")
	require.NoError(t, err)
	assert.Empty(t, archived)
}
