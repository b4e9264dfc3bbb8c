// Package apitest runs the whole server for a test: on its own PostgreSQL database, with a fake clock
// and a stand-in for every other service. Every response is checked against the OpenAPI document.
package apitest

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"aclara.mx/server/dev/devdb"
	"aclara.mx/server/dev/fakepayment"
	"aclara.mx/server/dev/fakes3"
	"aclara.mx/server/dev/fakesmtp"
	"aclara.mx/server/internal/app"
	"aclara.mx/server/internal/config"
	"aclara.mx/server/internal/database"
)

// Two test processes, each with 4 databases of two replicas, stay below PostgreSQL's default of 100
// connections.
const (
	maxDatabasesPerProcess = 4
	connectionsPerReplica  = 5
)

var databaseSlots = make(chan struct{}, maxDatabasesPerProcess)

// Server is one running replica. Its periodic jobs run only through RunJob.
type Server struct {
	URL    string
	Config config.Config
	App    *app.App
	// DB is for arranging and inspecting rows. CountQueries ignores it.
	DB *gorm.DB
	// Anonymous calls without credentials, and Lab with the lab's key.
	Anonymous, Lab *Client

	// The replicas of a test share these.
	Clock    *Clock
	Mailbox  *fakesmtp.Server
	Redis    *miniredis.Miniredis
	S3       *httptest.Server
	Payments *fakepayment.Provider

	t          testing.TB
	httpClient *http.Client
	queries    *queryCounter
	logs       *logBuffer
}

// New starts a server that stops with the test. configure may change its settings.
func New(t testing.TB, configure ...func(*config.Config)) *Server {
	t.Helper()
	s := &Server{t: t, Clock: NewClock(), Redis: miniredis.RunT(t)}
	s.Config = config.Config{
		DatabaseURL:            CreateDatabase(t).GetURL(),
		DatabaseMaxConnections: connectionsPerReplica,
		MaxSockets:             100,
		RedisURL:               "redis://" + s.Redis.Addr(),
		TrustedProxies:         []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")},
		TokenSecrets:           []string{"test-token-secret-0123456789abcdef012"},
		CodeSecrets:            []string{"test-code-secret-0123456789abcdef0123"},
		LabAPIKeys:             []string{"test-lab-key-0123456789abcdef01234567"},
	}
	s.startStandIns()
	s.startApplication(configure)
	return s
}

// StartReplica starts another server on the same database, clock and stand-ins.
func (s *Server) StartReplica(configure ...func(*config.Config)) *Server {
	s.t.Helper()
	replica := *s
	replica.startApplication(configure)
	return &replica
}

// RunJob runs a periodic job once, at the fake clock's time, and requires it to succeed.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.App.Jobs.RunOnce(s.t.Context(), name))
}

// CreateDatabase returns a migrated database that is dropped with the test.
func CreateDatabase(t testing.TB) devdb.Database {
	t.Helper()
	databaseSlots <- struct{}{}
	t.Cleanup(func() { <-databaseSlots })

	base, err := devdb.FromEnvironment()
	require.NoError(t, err)
	created, err := base.CreateMigrated(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, created.Drop(context.Background())) })
	return created
}

func (s *Server) startStandIns() {
	t := s.t
	var err error
	s.Mailbox, err = fakesmtp.Start()
	require.NoError(t, err)
	t.Cleanup(s.Mailbox.Close)
	s.Config.SMTP = config.SMTP{Host: "127.0.0.1", Port: s.Mailbox.Port, TLS: config.SMTPNoTLS, From: "Aclara <no-responder@aclara.example>"}

	objects, err := fakes3.New("", s.Clock.Now)
	require.NoError(t, err)
	s.S3 = httptest.NewServer(objects)
	t.Cleanup(s.S3.Close)
	s.Config.S3 = config.S3{
		Endpoint: s.S3.URL, PublicEndpoint: s.S3.URL, Region: fakes3.Region,
		Bucket: fakes3.Bucket, AccessKey: fakes3.AccessKey, SecretKey: fakes3.SecretKey,
	}

	// The provider sends no webhook, so each test decides whether one arrives.
	options := fakepayment.Options{APIKey: "test-payment-key", WebhookSecret: "test-webhook-secret-0123456789abcdef0", Now: s.Clock.Now}
	s.Payments, err = fakepayment.New(options)
	require.NoError(t, err)
	provider := httptest.NewServer(s.Payments)
	t.Cleanup(provider.Close)
	s.Config.Payment = config.Payment{ProviderURL: provider.URL, APIKey: options.APIKey, WebhookSecret: options.WebhookSecret}
}

func (s *Server) startApplication(configure []func(*config.Config)) {
	t := s.t
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	s.URL = "http://" + listener.Addr().String()
	s.Config.PublicURL = s.URL
	for _, apply := range configure {
		apply(&s.Config)
	}

	s.DB, err = database.Open(s.Config.DatabaseURL, s.Config.DatabaseMaxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(s.DB)) })
	s.queries, s.logs = &queryCounter{Interface: logger.Discard}, &logBuffer{}
	s.App, err = app.New(t.Context(), app.Options{
		Config:     s.Config,
		DB:         s.DB.Session(&gorm.Session{Logger: s.queries}),
		Logger:     slog.New(slog.NewTextHandler(s.logs, nil)),
		Now:        s.Clock.Now,
		BcryptCost: bcrypt.MinCost,
	})
	require.NoError(t, err)

	ctx, stop := context.WithCancel(context.Background())
	stopped := make(chan error)
	go func() { stopped <- s.App.Run(ctx, listener) }()
	s.httpClient = &http.Client{
		Transport:     &http.Transport{},
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	t.Cleanup(func() {
		s.httpClient.CloseIdleConnections()
		stop()
		assert.NoError(t, <-stopped)
		s.reportErrorLogs()
	})

	s.Anonymous = &Client{server: s, header: http.Header{}}
	s.Lab = s.Anonymous.WithHeader("X-API-Key", s.Config.LabAPIKeys[0])
}
