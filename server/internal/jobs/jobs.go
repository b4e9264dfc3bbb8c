// Package jobs runs periodic work through asynq.
//
// A task carries no data: its function finds what is due in PostgreSQL. A run that is lost with Redis
// or fails is therefore made up by the next one. Runs on different replicas can overlap, so each
// function must be idempotent.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/redis/go-redis/v9"
)

const (
	queueName   = "aclara"
	workerCount = 4
	runTimeout  = 5 * time.Minute
	// shutdownTimeout is how long Run waits for the jobs in progress after it has cancelled their context.
	shutdownTimeout = 20 * time.Second
)

type job struct {
	interval time.Duration
	run      func(context.Context) error
}

// Scheduler holds the registered jobs.
type Scheduler struct {
	redis    redisConnector
	logger   *slog.Logger
	runCount *prometheus.CounterVec
	jobs     map[string]job
}

// NewScheduler returns a Scheduler without jobs.
func NewScheduler(redisOptions redis.Options, logger *slog.Logger, metrics prometheus.Registerer) *Scheduler {
	runCount := promauto.With(metrics).NewCounterVec(prometheus.CounterOpts{
		Name: "job_runs_total",
		Help: "Finished runs of periodic jobs.",
	}, []string{"name", "outcome"})
	return &Scheduler{redis: redisConnector{redisOptions}, logger: logger, runCount: runCount, jobs: map[string]job{}}
}

// Register adds a job with a unique name and an interval of at least one second. Call it before Run.
func (s *Scheduler) Register(name string, interval time.Duration, run func(context.Context) error) {
	if _, exists := s.jobs[name]; exists || interval < time.Second {
		panic(fmt.Sprintf("job %q needs a unique name and an interval of at least 1s, got %s", name, interval))
	}
	s.jobs[name] = job{interval: interval, run: run}
}

// RunOnce runs the named job in the calling goroutine.
func (s *Scheduler) RunOnce(ctx context.Context, name string) error {
	job, exists := s.jobs[name]
	if !exists {
		return fmt.Errorf("job %q is not registered", name)
	}
	return job.run(ctx)
}

// Run schedules and executes the jobs until ctx is done. While Redis is down they pause.
func (s *Scheduler) Run(ctx context.Context) error {
	logger := asynqLogger{s.logger}
	scheduler := asynq.NewScheduler(s.redis, &asynq.SchedulerOpts{
		Logger: logger,
		PostEnqueueFunc: func(_ *asynq.TaskInfo, err error) {
			if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
				s.logger.Warn("job not enqueued", "error", err)
			}
		},
	})
	for name, job := range s.jobs {
		// Every replica schedules every job; Unique drops a copy while another is queued or running.
		_, err := scheduler.Register("@every "+job.interval.String(), asynq.NewTask(name, nil),
			asynq.Queue(queueName), asynq.Unique(job.interval), asynq.MaxRetry(0), asynq.Timeout(runTimeout))
		if err != nil {
			return fmt.Errorf("schedule job %q: %w", name, err)
		}
	}

	worker := asynq.NewServer(s.redis, asynq.Config{
		Concurrency:     workerCount,
		Queues:          map[string]int{queueName: 1},
		ShutdownTimeout: shutdownTimeout,
		Logger:          logger,
	})
	// ctx is not the worker's BaseContext, because asynq stops waiting for a task once that has ended.
	handler := func(_ context.Context, task *asynq.Task) error {
		s.runJob(ctx, task.Type())
		// asynq would archive a task that fails, and the next run is the retry.
		return nil
	}
	if err := worker.Start(asynq.HandlerFunc(handler)); err != nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	defer worker.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	<-ctx.Done()
	return nil
}

// runJob logs and counts the outcome of one run.
func (s *Scheduler) runJob(ctx context.Context, name string) {
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()
	outcome := "success"
	if err := s.RunOnce(ctx, name); err != nil && !errors.Is(err, context.Canceled) {
		outcome = "failure"
		s.logger.Error("job failed", "job", name, "error", err)
	}
	s.runCount.WithLabelValues(name, outcome).Inc()
}

// redisConnector gives asynq clients of its own, which it closes on shutdown.
type redisConnector struct{ options redis.Options }

func (c redisConnector) MakeRedisClient() any { return redis.NewClient(&c.options) }

// asynqLogger sends asynq's messages to the structured log.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
