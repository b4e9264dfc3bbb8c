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

// ProxyState is what a Proxy does with a new connection.
type ProxyState string

// A proxy that is up forwards a connection, one that is down closes it, and a hanging one never answers.
const (
	ProxyUp      ProxyState = "up"
	ProxyDown    ProxyState = "down"
	ProxyHanging ProxyState = "hanging"
)

// Proxy simulates the outage of a service without touching its server, which other tests may share.
type Proxy struct {
	t testing.TB

	mutex       sync.Mutex
	state       ProxyState
	connections []net.Conn
}

// NewProxy returns a proxy that is up. Call Listen or ConfigureDatabase to give it a target.
func NewProxy(t testing.TB) *Proxy {
	return &Proxy{t: t, state: ProxyUp}
}

// Listen returns a loopback address that leads to the target.
func (p *Proxy) Listen(targetNetwork, targetAddress string) *net.TCPAddr {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(p.t, err)
	p.t.Cleanup(func() { _ = listener.Close() })
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go p.handleConnection(client, targetNetwork, targetAddress)
		}
	}()
	return listener.Addr().(*net.TCPAddr)
}

// ConfigureDatabase routes a server's database connections through the proxy. Pass it to New or StartReplica.
func (p *Proxy) ConfigureDatabase(settings *config.Config) {
	target, err := pgconn.ParseConfig(settings.DatabaseURL)
	require.NoError(p.t, err)
	address := p.Listen(pgconn.NetworkAddress(target.Host, target.Port))
	proxied := url.URL{Scheme: "postgres", User: url.UserPassword(target.User, target.Password), Host: address.String(), Path: target.Database}
	settings.DatabaseURL = proxied.String()
}

// SetState closes the open connections, and applies state to new ones.
func (p *Proxy) SetState(state ProxyState) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.state, p.connections = state, nil
}

func (p *Proxy) handleConnection(client net.Conn, targetNetwork, targetAddress string) {
	defer client.Close()
	switch p.trackConnection(client) {
	case ProxyHanging:
		_, _ = io.Copy(io.Discard, client)
	case ProxyUp:
		upstream, err := net.Dial(targetNetwork, targetAddress)
		if err != nil {
			return
		}
		go func() {
			_, _ = io.Copy(upstream, client)
			_ = upstream.Close()
		}()
		_, _ = io.Copy(client, upstream)
	}
}

// trackConnection returns the state that applies to client.
func (p *Proxy) trackConnection(client net.Conn) ProxyState {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.connections = append(p.connections, client)
	return p.state
}
