package payment_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/payment"
)

const webhookSecret = "test-secret"

var (
	signedAt    = time.Unix(1800000000, 0)
	webhookBody = []byte(`{"sessionId":"ps_1"}`)
)

func TestSignWebhook_MatchesOpenSSL(t *testing.T) {
	// printf '1800000000.{"sessionId":"ps_1"}' | openssl dgst -sha256 -hmac test-secret
	expected := "t=1800000000,v1=4d1a13046fd93a46db2708af586fe59c832f1789ec6fef3e564e5e0eff48e357"

	assert.Equal(t, expected, payment.SignWebhook(webhookSecret, webhookBody, signedAt))
}

func TestVerifySignature_AcceptsFiveMinutesOfSkew(t *testing.T) {
	header := payment.SignWebhook(webhookSecret, webhookBody, signedAt)

	for _, skew := range []time.Duration{-5 * time.Minute, 0, 5 * time.Minute} {
		assert.NoError(t, payment.VerifySignature(webhookSecret, header, webhookBody, signedAt.Add(skew)))
	}
}

func TestVerifySignature_AcceptsAnyOfSeveralSignatures(t *testing.T) {
	_, current, _ := strings.Cut(payment.SignWebhook(webhookSecret, webhookBody, signedAt), ",")
	header := payment.SignWebhook("previous-secret", webhookBody, signedAt) + ", " + current

	assert.NoError(t, payment.VerifySignature(webhookSecret, header, webhookBody, signedAt))
}

func TestVerifySignature_RejectsInvalidHeaders(t *testing.T) {
	validHeader := payment.SignWebhook(webhookSecret, webhookBody, signedAt)
	headers := map[string]string{
		"empty":             "",
		"no signature":      "t=1800000000",
		"empty signature":   "t=1800000000,v1=",
		"another secret":    payment.SignWebhook("another-secret", webhookBody, signedAt),
		"another body":      payment.SignWebhook(webhookSecret, []byte("{}"), signedAt),
		"changed timestamp": strings.Replace(validHeader, "t=1800000000", "t=1800000001", 1),
		"too old":           payment.SignWebhook(webhookSecret, webhookBody, signedAt.Add(-301*time.Second)),
		"in the future":     payment.SignWebhook(webhookSecret, webhookBody, signedAt.Add(301*time.Second)),
	}
	for name, header := range headers {
		t.Run(name, func(t *testing.T) {
			assert.Error(t, payment.VerifySignature(webhookSecret, header, webhookBody, signedAt))
		})
	}
}

func FuzzVerifySignature_RejectsHeadersOfAnotherSecret(f *testing.F) {
	f.Add(payment.SignWebhook("another-secret", webhookBody, signedAt))
	f.Add("t=-9223372036854775808,v1=00,,=,t")
	f.Fuzz(func(t *testing.T, header string) {
		assert.Error(t, payment.VerifySignature(webhookSecret, header, webhookBody, signedAt))
	})
}
