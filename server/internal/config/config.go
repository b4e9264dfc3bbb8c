// Package config reads the server's settings from environment variables. docs/settings.md lists them.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Config holds every setting. In each list of secrets the first is current and the rest are still
// accepted, which allows rotation.
type Config struct {
	Host           string     `env:"HOST"`
	Port           int        `env:"PORT" envDefault:"8080"`
	MetricsAddress string     `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	RunJobs        bool       `env:"RUN_JOBS" envDefault:"true"`
	MaxSockets     int        `env:"MAX_SOCKETS" envDefault:"20000"`
	// PublicURL is the origin at which phones and browsers reach this server, without a trailing slash.
	PublicURL string `env:"PUBLIC_URL,notEmpty"`

	TrustedProxies          []netip.Prefix `env:"TRUSTED_PROXIES"`
	RateLimitExemptNetworks []netip.Prefix `env:"RATE_LIMIT_EXEMPT_NETWORKS"`

	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"32"`
	RedisURL               string `env:"REDIS_URL,notEmpty"`

	TokenSecrets []string `env:"TOKEN_SECRETS,notEmpty"`
	CodeSecrets  []string `env:"CODE_SECRETS,notEmpty"`
	LabAPIKeys   []string `env:"LAB_API_KEYS,notEmpty"`

	S3      S3      `envPrefix:"S3_"`
	SMTP    SMTP    `envPrefix:"SMTP_"`
	Payment Payment `envPrefix:"PAYMENT_"`
}

// S3 locates the bucket that holds results, images and invoices.
type S3 struct {
	Endpoint string `env:"ENDPOINT,notEmpty"`
	// PublicEndpoint is the origin of presigned links. Parse defaults it to Endpoint.
	PublicEndpoint string `env:"PUBLIC_ENDPOINT"`
	Region         string `env:"REGION" envDefault:"us-east-1"`
	Bucket         string `env:"BUCKET,notEmpty"`
	AccessKey      string `env:"ACCESS_KEY,notEmpty"`
	SecretKey      string `env:"SECRET_KEY,notEmpty"`
}

// The values of SMTP.TLS.
const (
	SMTPStartTLS    = "starttls"
	SMTPImplicitTLS = "implicit"
	SMTPNoTLS       = "none"
)

// SMTP locates the mail relay.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	TLS      string `env:"TLS" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// Payment locates the payment provider.
type Payment struct {
	ProviderURL   string `env:"PROVIDER_URL,notEmpty"`
	APIKey        string `env:"API_KEY,notEmpty"`
	WebhookSecret string `env:"WEBHOOK_SECRET,notEmpty"`
}

// Parse reads and validates the settings in environment. The error lists every invalid variable.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("invalid settings: %w", err)
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	if config.S3.PublicEndpoint == "" {
		config.S3.PublicEndpoint = config.S3.Endpoint
	}
	if err := config.validate(); err != nil {
		return Config{}, fmt.Errorf("invalid settings: %w", err)
	}
	return config, nil
}

func (c Config) validate() error {
	return errors.Join(
		validateURL("PUBLIC_URL", c.PublicURL),
		validateURL("S3_ENDPOINT", c.S3.Endpoint),
		validateURL("S3_PUBLIC_ENDPOINT", c.S3.PublicEndpoint),
		validateSecrets("TOKEN_SECRETS", c.TokenSecrets...),
		validateSecrets("CODE_SECRETS", c.CodeSecrets...),
		validateSecrets("LAB_API_KEYS", c.LabAPIKeys...),
		validateMinimum("DATABASE_MAX_CONNECTIONS", c.DatabaseMaxConnections, 2),
		validateMinimum("MAX_SOCKETS", c.MaxSockets, 1),
		validateChoice("SMTP_TLS", c.SMTP.TLS, SMTPStartTLS, SMTPImplicitTLS, SMTPNoTLS),
		validateAddress("SMTP_FROM", c.SMTP.From),
		validateURL("PAYMENT_PROVIDER_URL", c.Payment.ProviderURL),
		validateSecrets("PAYMENT_WEBHOOK_SECRET", c.Payment.WebhookSecret),
	)
}
