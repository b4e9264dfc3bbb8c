package httpserver

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"aclara.mx/server/internal/principal"
)

const unmatchedRoute = "unmatched"

// observeRequests gives each request an ID, one log line and one metric sample. Both hold the route
// pattern and never the path or query, which can contain a folio or a doctor's token.
func observeRequests(logger *slog.Logger, metrics prometheus.Registerer) fiber.Handler {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "http_request_duration_seconds",
		Help:    "Time from the start of a request's handling to its response.",
		Buckets: []float64{.001, .005, .01, .025, .05, .1, .25, 1, 5},
	}, []string{"method", "route", "status"})

	return func(c fiber.Ctx) error {
		start := time.Now()
		requestID := rand.Text()
		c.Set(fiber.HeaderXRequestID, requestID)

		var writeError error
		if err := c.Next(); err != nil {
			writeError = writeProblem(c, err)
		}

		route := unmatchedRoute
		if c.Matched() {
			route = c.FullPath()
		}
		status, duration := c.Response().StatusCode(), time.Since(start)
		durations.WithLabelValues(c.Route().Method, route, strconv.Itoa(status)).Observe(duration.Seconds())
		level, errorAttributes := describeRecordedError(c)
		logger.LogAttrs(context.Background(), level, "request", append([]slog.Attr{
			slog.String("request_id", requestID),
			slog.String("method", c.Route().Method),
			slog.String("route", route),
			slog.Int("status", status),
			slog.Float64("duration_ms", float64(duration.Microseconds())/1000),
		}, errorAttributes...)...)
		return writeError
	}
}

// describeRecordedError logs only the code of a client's error, whose detail can echo the request.
func describeRecordedError(c fiber.Ctx) (slog.Level, []slog.Attr) {
	err, hasError := c.Locals(recordedErrorKey{}).(error)
	if !hasError {
		return slog.LevelInfo, nil
	}
	failure := toProblem(err)
	code := slog.String("error_code", string(failure.Code))
	if failure.Status < http.StatusInternalServerError {
		return slog.LevelInfo, []slog.Attr{code}
	}
	return slog.LevelError, []slog.Attr{code, slog.String("error", err.Error())}
}

// prepareRequest sets the deadline, the client's address and the default response headers.
func prepareRequest(c fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(context.Background(), requestTimeout)
	defer cancel()
	// Fiber has validated the address. Were it unparsable, the zero Addr would share one rate limit.
	clientIP, _ := netip.ParseAddr(c.IP())
	c.SetContext(principal.WithClientIP(ctx, clientIP.Unmap()))

	// Responses hold health data unless their handler says otherwise.
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}

func describePanic(_ fiber.Ctx, value any) error {
	return fmt.Errorf("panic: %v\n%s", value, debug.Stack())
}
