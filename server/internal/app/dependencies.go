package app

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"aclara.mx/server/internal/auth"
	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/config"
	"aclara.mx/server/internal/httpserver"
	"aclara.mx/server/internal/jobs"
	"aclara.mx/server/internal/live"
	"aclara.mx/server/internal/mail"
	"aclara.mx/server/internal/ratelimit"
	"aclara.mx/server/internal/secret"
	"aclara.mx/server/internal/storage"
)

// Options is what an entry point hands in.
type Options struct {
	Config config.Config
	// DB is migrated already, and the entry point closes it.
	DB         *gorm.DB
	Logger     *slog.Logger
	Now        func() time.Time
	BcryptCost int
	// Middleware runs before every route.
	Middleware []fiber.Handler
}

// Dependencies is what the areas share.
type Dependencies struct {
	Options
	// Router takes the routes that are outside the OpenAPI document: web pages and the websocket.
	Router   *fiber.App
	Metrics  *prometheus.Registry
	Redis    *redis.Client
	Jobs     *jobs.Scheduler
	Live     *live.Publisher
	Bucket   *storage.Bucket
	Mail     *mail.Sender
	Hasher   *secret.Hasher
	Limiter  *ratelimit.Limiter
	Tokens   *auth.Tokens
	Sessions *auth.Sessions
	Catalog  *catalog.Store

	workers []func(context.Context)
}

// newDependencies contacts only PostgreSQL, so the server starts during an outage of any other service.
func newDependencies(ctx context.Context, options Options) (*Dependencies, error) {
	settings := options.Config
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		// The error of ParseURL can quote the password.
		return nil, errors.New("REDIS_URL must be a URL such as redis://localhost:6379/0")
	}
	redisOptions.ContextTimeoutEnabled = true
	pool, err := options.DB.DB()
	if err != nil {
		return nil, err
	}

	d := &Dependencies{Options: options, Metrics: prometheus.NewRegistry()}
	if d.Mail, err = mail.NewSender(settings.SMTP); err != nil {
		return nil, err
	}
	if d.Catalog, err = catalog.LoadStore(ctx, d.DB); err != nil {
		return nil, err
	}
	d.Metrics.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "aclara"),
	)
	d.Jobs = jobs.NewScheduler(*redisOptions, d.Logger, d.Metrics)
	d.Redis = redis.NewClient(redisOptions)
	d.Live = live.NewPublisher(d.Redis, d.Logger)
	d.Bucket = storage.NewBucket(settings.S3, d.Now)
	d.Hasher = secret.NewHasher(settings.CodeSecrets, d.BcryptCost)
	d.Limiter = ratelimit.New(d.DB, settings.CodeSecrets[0], settings.RateLimitExemptNetworks, d.Now)
	d.Tokens = auth.NewTokens(settings.TokenSecrets, d.Now)
	d.Sessions = auth.NewSessions(d.DB, d.Tokens, d.Live, d.Now)

	d.Router = httpserver.New(d.Logger, d.Metrics, settings.TrustedProxies)
	d.Router.Use(ratelimit.LimitRequests(settings.RateLimitExemptNetworks, d.Now))
	d.Router.Use(d.Sessions.ReportLateRevocation)
	for _, middleware := range options.Middleware {
		d.Router.Use(middleware)
	}

	d.addWorker(d.Live.Run)
	d.addWorker(func(ctx context.Context) { d.Catalog.PollChanges(ctx, d.Logger) })
	return d, nil
}

// addWorker makes Run call work in a goroutine on every replica. Its context ends once the last
// request has been answered, and Run waits for it to return.
func (d *Dependencies) addWorker(work func(context.Context)) {
	d.workers = append(d.workers, work)
}
