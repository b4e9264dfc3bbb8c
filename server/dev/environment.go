package main

import (
	"cmp"
	"fmt"
	"net"
	"os"
	"strconv"

	"github.com/caarlos0/env/v11"

	"aclara.mx/server/dev/devdb"
)

// Links to files and card pages must survive a restart, so their ports are fixed offsets from PORT.
// With the default PORT, offset 1 is Metro's.
const (
	apiPortOffset     = 0
	s3PortOffset      = 2
	paymentPortOffset = 3
)

const loopbackHost = "127.0.0.1"

// addresses says where the API and the stand-ins listen, and how a phone reaches them.
type addresses struct {
	apiPort    int
	listenHost string
	publicHost string
}

// readAddresses listens on loopback only, unless DEV_HOST names the host that a phone or emulator uses.
func readAddresses() (addresses, error) {
	apiPort, err := strconv.Atoi(cmp.Or(os.Getenv("PORT"), "8080"))
	if err != nil {
		return addresses{}, fmt.Errorf("PORT must be a number, got %q", os.Getenv("PORT"))
	}
	if host := os.Getenv("DEV_HOST"); host != "" {
		return addresses{apiPort: apiPort, publicHost: host}, nil
	}
	return addresses{apiPort: apiPort, listenHost: loopbackHost, publicHost: loopbackHost}, nil
}

func (a addresses) listen(portOffset int) (net.Listener, error) {
	listener, err := net.Listen("tcp", net.JoinHostPort(a.listenHost, strconv.Itoa(a.apiPort+portOffset)))
	if err != nil {
		return nil, fmt.Errorf("%w; the server needs PORT, PORT+%d and PORT+%d", err, s3PortOffset, paymentPortOffset)
	}
	return listener, nil
}

func (a addresses) getLocalURL(portOffset int) string {
	return "http://" + net.JoinHostPort(loopbackHost, strconv.Itoa(a.apiPort+portOffset))
}

func (a addresses) getPublicURL(portOffset int) string {
	return "http://" + net.JoinHostPort(a.publicHost, strconv.Itoa(a.apiPort+portOffset))
}

// buildEnvironment returns the process's variables, with development values for those that are unset.
func buildEnvironment(addresses addresses, target devdb.Database) map[string]string {
	environment := env.ToMap(os.Environ())
	environment["DATABASE_URL"] = target.GetURL()
	setDefaults(environment, map[string]string{
		"PUBLIC_URL":               addresses.getPublicURL(apiPortOffset),
		"LOG_LEVEL":                "warn",
		"DATABASE_MAX_CONNECTIONS": "16",
		"TOKEN_SECRETS":            "dev-token-secret-0123456789abcdef0123",
		"CODE_SECRETS":             "dev-code-secret-0123456789abcdef01234",
		"LAB_API_KEYS":             "dev-lab-key-0123456789abcdef01234567",
		"SMTP_FROM":                "Aclara <no-responder@aclara.example>",
		// All local clients share one address; a test picks another with X-Forwarded-For.
		"TRUSTED_PROXIES":            "127.0.0.0/8,::1/128",
		"RATE_LIMIT_EXEMPT_NETWORKS": "127.0.0.0/8,::1/128",
	})
	return environment
}

func setDefaults(environment, defaults map[string]string) {
	for name, value := range defaults {
		environment[name] = cmp.Or(environment[name], value)
	}
}
