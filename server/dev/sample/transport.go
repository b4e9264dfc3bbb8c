package sample

import (
	"context"
	"net"
	"net/http"
	"os"
)

// HTTPClient reaches DEV_HOST through loopback. Links name that host for the phone's sake, and an
// emulator's alias such as 10.0.2.2 does not exist on the development machine itself.
var HTTPClient = &http.Client{Transport: &http.Transport{DialContext: dialLocally}}

func dialLocally(ctx context.Context, network, address string) (net.Conn, error) {
	if host, port, err := net.SplitHostPort(address); err == nil && host == os.Getenv("DEV_HOST") {
		address = net.JoinHostPort("127.0.0.1", port)
	}
	return new(net.Dialer).DialContext(ctx, network, address)
}
