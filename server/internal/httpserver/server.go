// Package httpserver holds what every route shares: limits, logs, metrics, authentication, request
// validation and the conversion of errors to problem documents.
package httpserver

import (
	"bytes"
	"context"
	"errors"
	"log/slog"
	"net"
	"net/netip"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/recover"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/segmentio/encoding/json"
	"github.com/valyala/fasthttp"
)

const (
	maxBodyBytes    = 64 << 10
	maxLabBodyBytes = 2 << 20
	maxHeaderBytes  = 8 << 10
	// requestTimeout lets a hung dependency become a 503 before the app gives up at 10 seconds.
	requestTimeout  = 8 * time.Second
	readTimeout     = 20 * time.Second
	writeTimeout    = 30 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
)

// New returns a router without routes. X-Forwarded-For is believed only from trustedProxies.
func New(logger *slog.Logger, metrics prometheus.Registerer, trustedProxies []netip.Prefix) *fiber.App {
	proxies := make([]string, len(trustedProxies))
	for index, network := range trustedProxies {
		proxies[index] = network.String()
	}
	router := fiber.New(fiber.Config{
		// Request strings outlive the handler in contexts and caches, so they must not alias buffers.
		Immutable:          true,
		CaseSensitive:      true,
		BodyLimit:          maxBodyBytes,
		ReadBufferSize:     maxHeaderBytes,
		ReadTimeout:        readTimeout,
		WriteTimeout:       writeTimeout,
		IdleTimeout:        idleTimeout,
		TrustProxy:         true,
		TrustProxyConfig:   fiber.TrustProxyConfig{Proxies: proxies},
		ProxyHeader:        fiber.HeaderXForwardedFor,
		EnableIPValidation: true,
		JSONEncoder:        json.Marshal,
		ErrorHandler:       writeProblem,
	})
	router.Server().HeaderReceived = selectBodyLimit
	router.Use(observeRequests(logger, metrics), recover.New(recover.Config{PanicHandler: describePanic}), prepareRequest)
	return router
}

// selectBodyLimit allows large bodies only under /lab, where the key is checked before any parsing.
func selectBodyLimit(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	if bytes.HasPrefix(header.RequestURI(), []byte("/lab/")) {
		return fasthttp.RequestConfig{MaxRequestBodySize: maxLabBodyBytes}
	}
	return fasthttp.RequestConfig{MaxRequestBodySize: maxBodyBytes}
}

// Serve handles connections until ctx is done, and then waits for the requests in progress.
func Serve(ctx context.Context, router *fiber.App, listener net.Listener) error {
	served := make(chan error, 1)
	go func() { served <- router.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	select {
	case err := <-served:
		return err
	case <-ctx.Done():
	}
	err := router.ShutdownWithTimeout(shutdownTimeout)
	// A shutdown that precedes the accept loop leaves the listener open.
	_ = listener.Close()
	return errors.Join(err, <-served)
}
