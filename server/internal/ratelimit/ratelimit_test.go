package ratelimit_test

import (
	"context"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/config"
	"aclara.mx/server/internal/principal"
	"aclara.mx/server/internal/problem"
	"aclara.mx/server/internal/ratelimit"
)

var oncePerMinute = ratelimit.Rule{Name: "once", Limit: 1, Window: time.Minute}

func withIP(t *testing.T, address string) context.Context {
	return principal.WithClientIP(t.Context(), netip.MustParseAddr(address))
}

func TestConsume_DoesNotExtendTheWindowOnARefusal(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	limiter := server.App.Limiter
	require.NoError(t, limiter.Consume(t.Context(), oncePerMinute, "ana"))

	server.Clock.Advance(45 * time.Second)
	var actual *problem.Error
	require.ErrorAs(t, limiter.Consume(t.Context(), oncePerMinute, "ana"), &actual)
	server.Clock.Advance(15 * time.Second)

	assert.Equal(t, 15*time.Second, actual.RetryAfter)
	assert.NoError(t, limiter.Consume(t.Context(), oncePerMinute, "ana"))
}

func TestRefund_AllowsOneMoreAttempt(t *testing.T) {
	t.Parallel()
	limiter := apitest.New(t).App.Limiter
	require.NoError(t, limiter.Consume(t.Context(), oncePerMinute, "ana"))
	require.Error(t, limiter.Consume(t.Context(), oncePerMinute, "ana"))

	require.NoError(t, limiter.Refund(t.Context(), oncePerMinute, "ana"))

	assert.NoError(t, limiter.Consume(t.Context(), oncePerMinute, "ana"))
	assert.Error(t, limiter.Consume(t.Context(), oncePerMinute, "ana"))
}

func TestConsumeForIP_CountsAnIPv6NetworkAsOneCaller(t *testing.T) {
	t.Parallel()
	limiter := apitest.New(t).App.Limiter
	require.NoError(t, limiter.ConsumeForIP(withIP(t, "2001:db8:0:1::1"), oncePerMinute))

	assert.Error(t, limiter.ConsumeForIP(withIP(t, "2001:db8:0:1::2"), oncePerMinute))
	assert.NoError(t, limiter.ConsumeForIP(withIP(t, "2001:db8:0:2::1"), oncePerMinute))
}

func TestConsumeForIP_SkipsAnExemptNetwork(t *testing.T) {
	t.Parallel()
	limiter := apitest.New(t, func(settings *config.Config) {
		settings.RateLimitExemptNetworks = []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24")}
	}).App.Limiter

	for range 2 {
		assert.NoError(t, limiter.ConsumeForIP(withIP(t, "192.0.2.7"), oncePerMinute))
	}
}
