package apitest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/config"
)

// DatabaseProxy simulates an outage of PostgreSQL without touching the server, which other tests share.
type DatabaseProxy struct {
	t testing.TB

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

// NewDatabaseProxy returns a proxy whose Configure method is passed to New or StartReplica.
func NewDatabaseProxy(t testing.TB) *DatabaseProxy {
	return &DatabaseProxy{t: t}
}

// Configure routes a server's database connections through the proxy.
func (p *DatabaseProxy) Configure(settings *config.Config) {
	target, err := pgconn.ParseConfig(settings.DatabaseURL)
	require.NoError(p.t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(p.t, err)
	p.t.Cleanup(func() { _ = listener.Close() })
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go p.forwardConnection(client, target)
		}
	}()

	proxied := url.URL{Scheme: "postgres", User: url.UserPassword(target.User, target.Password), Host: listener.Addr().String(), Path: target.Database}
	settings.DatabaseURL = proxied.String()
}

// SetDown cuts the open connections and refuses new ones, or accepts connections again.
func (p *DatabaseProxy) SetDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDown = isDown; isDown {
		for _, connection := range p.connections {
			_ = connection.Close()
		}
		p.connections = nil
	}
}

func (p *DatabaseProxy) forwardConnection(client net.Conn, target *pgconn.Config) {
	defer client.Close()
	if !p.admitConnection(client) {
		return
	}
	upstream, err := net.Dial(pgconn.NetworkAddress(target.Host, target.Port))
	if err != nil {
		return
	}
	go func() {
		_, _ = io.Copy(upstream, client)
		_ = upstream.Close()
	}()
	_, _ = io.Copy(client, upstream)
}

func (p *DatabaseProxy) admitConnection(client net.Conn) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	return !p.isDown
}
