// Command server runs the Aclara API in production. docs/settings.md lists its settings.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/http/pprof"
	"os"
	"os/signal"
	"runtime"
	"strconv"
	"syscall"
	"time"
	// Branch hours need IANA time zones, which a minimal container image lacks.
	_ "time/tzdata"

	"github.com/caarlos0/env/v11"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"github.com/redis/go-redis/v9"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"aclara.mx/server/internal/app"
	"aclara.mx/server/internal/ballast"
	"aclara.mx/server/internal/config"
	"aclara.mx/server/internal/database"
)

const metricsReadTimeout = 10 * time.Second

func main() {
	defer runtime.KeepAlive(ballast.Heap)
	// Linking net/http/pprof turns on allocation sampling, whose profile is not served.
	runtime.MemProfileRate = 0
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	redis.SetLogger(redisLogger{logger})
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	db, err := database.Open(settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}
	application, err := app.New(ctx, app.Options{
		Config:     settings,
		DB:         db,
		Logger:     logger,
		Now:        func() time.Time { return time.Now().UTC() },
		BcryptCost: bcrypt.DefaultCost,
	})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", net.JoinHostPort(settings.Host, strconv.Itoa(settings.Port)))
	if err != nil {
		return err
	}

	logger.Info("server started", "address", listener.Addr().String(), "metrics_address", settings.MetricsAddress)
	defer logger.Info("server stopped")
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return application.Run(ctx, listener) })
	group.Go(func() error { return serveMetrics(ctx, settings.MetricsAddress, application.Metrics) })
	return group.Wait()
}

// serveMetrics listens apart from the API, so the public port never exposes /metrics.
func serveMetrics(ctx context.Context, address string, metrics prometheus.Gatherer) error {
	routes := http.NewServeMux()
	routes.Handle("GET /metrics", promhttp.HandlerFor(metrics, promhttp.HandlerOpts{}))
	// A CPU profile holds call stacks only. Heap and trace endpoints stay unregistered.
	routes.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	server := &http.Server{Addr: address, Handler: routes, ReadTimeout: metricsReadTimeout}
	context.AfterFunc(ctx, func() { _ = server.Close() })
	if err := server.ListenAndServe(); !errors.Is(err, http.ErrServerClosed) {
		return fmt.Errorf("serve metrics on METRICS_ADDRESS: %w", err)
	}
	return nil
}

// redisLogger keeps go-redis from writing unstructured lines.
type redisLogger struct{ logger *slog.Logger }

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, args...))
}
