package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/config"
)

const strongSecret = "6f1c0b9e2d7a48f3b5e8c4a1d0927356"

// buildEnvironment returns exactly the required variables.
func buildEnvironment() map[string]string {
	return map[string]string{
		"PUBLIC_URL":             "https://api.example.com/",
		"DATABASE_URL":           "postgres://localhost/aclara",
		"REDIS_URL":              "redis://localhost",
		"TOKEN_SECRETS":          strongSecret,
		"CODE_SECRETS":           strongSecret,
		"LAB_API_KEYS":           strongSecret,
		"S3_ENDPOINT":            "https://s3.example.com",
		"S3_BUCKET":              "aclara",
		"S3_ACCESS_KEY":          "access",
		"S3_SECRET_KEY":          "secret",
		"SMTP_HOST":              "smtp.example.com",
		"SMTP_FROM":              "Aclara <aclara@example.com>",
		"PAYMENT_PROVIDER_URL":   "https://pay.example.com",
		"PAYMENT_API_KEY":        strongSecret,
		"PAYMENT_WEBHOOK_SECRET": strongSecret,
	}
}

func TestParse_HasSafeDefaults(t *testing.T) {
	actual, err := config.Parse(buildEnvironment())

	require.NoError(t, err)
	assert.Equal(t, config.SMTPStartTLS, actual.SMTP.TLS)
	assert.Equal(t, "127.0.0.1:9090", actual.MetricsAddress)
	assert.Equal(t, "https://api.example.com", actual.PublicURL)
	assert.Equal(t, actual.S3.Endpoint, actual.S3.PublicEndpoint)
	assert.True(t, actual.RunJobs)
	assert.Empty(t, actual.TrustedProxies)
	assert.Empty(t, actual.RateLimitExemptNetworks)
}

func TestParse_NamesAMissingVariable(t *testing.T) {
	for variable := range buildEnvironment() {
		environment := buildEnvironment()
		delete(environment, variable)

		_, err := config.Parse(environment)

		assert.ErrorContains(t, err, variable)
	}
}

func TestParse_RefusesAWeakSecretWithoutQuotingIt(t *testing.T) {
	for _, variable := range []string{"TOKEN_SECRETS", "CODE_SECRETS", "LAB_API_KEYS", "PAYMENT_WEBHOOK_SECRET"} {
		for _, secret := range []string{"hunter2", strings.Repeat("changeme", 8), strongSecret + ", " + strongSecret} {
			environment := buildEnvironment()
			environment[variable] = secret

			_, err := config.Parse(environment)

			require.ErrorContains(t, err, variable)
			assert.NotContains(t, err.Error(), secret)
		}
	}
}

func TestParse_NamesAnInvalidVariable(t *testing.T) {
	for variable, value := range map[string]string{
		"PUBLIC_URL":               "api.example.com",
		"SMTP_TLS":                 "yes",
		"SMTP_FROM":                "Aclara",
		"DATABASE_MAX_CONNECTIONS": "0",
		"MAX_SOCKETS":              "0",
		"TOKEN_SECRETS":            strongSecret + ",",
	} {
		environment := buildEnvironment()
		environment[variable] = value

		_, err := config.Parse(environment)

		assert.ErrorContains(t, err, variable)
	}
}
