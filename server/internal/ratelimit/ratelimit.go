// Package ratelimit counts attempts in PostgreSQL, so limits hold across replicas and restarts.
package ratelimit

import (
	"context"
	"fmt"
	"net/netip"
	"slices"
	"time"

	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/principal"
	"aclara.mx/server/internal/problem"
	"aclara.mx/server/internal/secret"
)

// An IPv6 subscriber controls a whole /64.
const ipv6SubscriberBits = 64

// Rule allows Limit attempts per subject in a Window that opens with the first attempt.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter enforces rules. It uses its own connection, so call it outside a transaction.
type Limiter struct {
	db             *gorm.DB
	key            string
	exemptNetworks []netip.Prefix
	now            func() time.Time
}

// New returns a Limiter that hashes subjects with key and applies no per-IP rule to exemptNetworks.
func New(db *gorm.DB, key string, exemptNetworks []netip.Prefix, now func() time.Time) *Limiter {
	return &Limiter{db: db, key: key, exemptNetworks: exemptNetworks, now: now}
}

// Consume counts one attempt, and returns a 429 rate_limited problem once the limit is exceeded.
func (l *Limiter) Consume(ctx context.Context, rule Rule, subject string) error {
	now := l.now()
	var attemptCount int
	var windowEndsAt time.Time
	err := l.db.WithContext(ctx).Raw(`
		INSERT INTO rate_limits AS stored (rule, subject_hash, attempt_count, window_ends_at)
		VALUES (@rule, @subject, 1, @windowEndsAt)
		ON CONFLICT (rule, subject_hash) DO UPDATE SET
			attempt_count = CASE WHEN stored.window_ends_at <= @now THEN 1 ELSE stored.attempt_count + 1 END,
			window_ends_at = CASE WHEN stored.window_ends_at <= @now THEN excluded.window_ends_at ELSE stored.window_ends_at END
		RETURNING attempt_count, window_ends_at`,
		map[string]any{"rule": rule.Name, "subject": l.hashSubject(subject), "now": now, "windowEndsAt": now.Add(rule.Window)},
	).Row().Scan(&attemptCount, &windowEndsAt)
	if err != nil {
		return fmt.Errorf("count attempt for rule %q: %w", rule.Name, err)
	}
	if attemptCount > rule.Limit {
		return problem.TooManyRequests(api.ErrorCodeRateLimited, windowEndsAt.Sub(now))
	}
	return nil
}

// Refund takes back one attempt. Consuming first and refunding a success counts only failures, and
// leaves no gap for parallel attempts.
func (l *Limiter) Refund(ctx context.Context, rule Rule, subject string) error {
	return l.db.WithContext(ctx).Exec(
		`UPDATE rate_limits SET attempt_count = LEAST(attempt_count, ?) - 1 WHERE rule = ? AND subject_hash = ? AND attempt_count > 0`,
		rule.Limit, rule.Name, l.hashSubject(subject),
	).Error
}

// Reset forgets the subject's attempts under every rule.
func (l *Limiter) Reset(ctx context.Context, subject string) error {
	return l.db.WithContext(ctx).Exec(`DELETE FROM rate_limits WHERE subject_hash = ?`, l.hashSubject(subject)).Error
}

// ConsumeForIP is Consume with the caller's network as the subject.
func (l *Limiter) ConsumeForIP(ctx context.Context, rule Rule) error {
	if network, isLimited := l.getClientNetwork(ctx); isLimited {
		return l.Consume(ctx, rule, network)
	}
	return nil
}

// RefundForIP is Refund with the caller's network as the subject.
func (l *Limiter) RefundForIP(ctx context.Context, rule Rule) error {
	if network, isLimited := l.getClientNetwork(ctx); isLimited {
		return l.Refund(ctx, rule, network)
	}
	return nil
}

// DeleteExpired removes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.db.WithContext(ctx).Exec(`DELETE FROM rate_limits WHERE window_ends_at <= ?`, l.now()).Error
}

func (l *Limiter) getClientNetwork(ctx context.Context) (network string, isLimited bool) {
	address := principal.GetClientIP(ctx)
	if slices.ContainsFunc(l.exemptNetworks, func(exempt netip.Prefix) bool { return exempt.Contains(address) }) {
		return "", false
	}
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String(), true
	}
	return address.String(), true
}

func (l *Limiter) hashSubject(subject string) string {
	return fmt.Sprintf("%x", secret.Sign(l.key, "rate-limit:"+subject))
}
