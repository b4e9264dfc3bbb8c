// Package ratelimit counts attempts in PostgreSQL, so their limits hold across replicas and restarts,
// and request rates in memory.
package ratelimit

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/principal"
	"aclara.mx/server/internal/problem"
	"aclara.mx/server/internal/secret"
)

// An IPv6 subscriber controls a whole /64.
const ipv6SubscriberBits = 64

// MaxConnections is how many connections of the pool may count attempts at once. Attempts against one
// subject wait for one row, so a flood would otherwise hold the whole pool and starve every read.
const MaxConnections = 2

// Rule allows Limit attempts per subject in a Window that opens with the first attempt.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter enforces rules. It uses its own connection, so call it outside a transaction.
type Limiter struct {
	db             *gorm.DB
	connections    *semaphore.Weighted
	key            string
	exemptNetworks []netip.Prefix
	now            func() time.Time
}

// New returns a Limiter that hashes subjects with key and applies no per-IP rule to exemptNetworks.
func New(db *gorm.DB, key string, exemptNetworks []netip.Prefix, now func() time.Time) *Limiter {
	return &Limiter{db: db, connections: semaphore.NewWeighted(MaxConnections), key: key, exemptNetworks: exemptNetworks, now: now}
}

// RunBounded runs statements that lock a counter's row, once one of MaxConnections is free.
func (l *Limiter) RunBounded(ctx context.Context, run func(db *gorm.DB) error) error {
	if err := l.connections.Acquire(ctx, 1); err != nil {
		return problem.Unavailable("attempt counting", err)
	}
	defer l.connections.Release(1)
	return run(l.db.WithContext(ctx))
}

// Consume counts one attempt, and returns a 429 rate_limited problem once the limit is exceeded.
func (l *Limiter) Consume(ctx context.Context, rule Rule, subject string) error {
	now := l.now()
	var attemptCount int
	var windowEndsAt time.Time
	err := l.RunBounded(ctx, func(db *gorm.DB) error {
		return db.Raw(`
			INSERT INTO rate_limits AS stored (rule, subject_hash, attempt_count, window_ends_at)
			VALUES (@rule, @subject, 1, @windowEndsAt)
			ON CONFLICT (rule, subject_hash) DO UPDATE SET
				attempt_count = CASE WHEN stored.window_ends_at <= @now THEN 1 ELSE stored.attempt_count + 1 END,
				window_ends_at = CASE WHEN stored.window_ends_at <= @now THEN excluded.window_ends_at ELSE stored.window_ends_at END
			RETURNING attempt_count, window_ends_at`,
			map[string]any{"rule": rule.Name, "subject": l.hashSubject(subject), "now": now, "windowEndsAt": now.Add(rule.Window)},
		).Row().Scan(&attemptCount, &windowEndsAt)
	})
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
	return l.RunBounded(ctx, func(db *gorm.DB) error {
		return db.Exec(
			`UPDATE rate_limits SET attempt_count = LEAST(attempt_count, ?) - 1 WHERE rule = ? AND subject_hash = ? AND attempt_count > 0`,
			rule.Limit, rule.Name, l.hashSubject(subject),
		).Error
	})
}

// Reset forgets the subject's attempts under every rule.
func (l *Limiter) Reset(ctx context.Context, subject string) error {
	return l.db.WithContext(ctx).Exec(`DELETE FROM rate_limits WHERE subject_hash = ?`, l.hashSubject(subject)).Error
}

// ConsumeForIP is Consume with the caller's network as the subject.
func (l *Limiter) ConsumeForIP(ctx context.Context, rule Rule) error {
	if network, isLimited := findLimitedNetwork(principal.GetClientIP(ctx), l.exemptNetworks); isLimited {
		return l.Consume(ctx, rule, network.String())
	}
	return nil
}

// RefundForIP is Refund with the caller's network as the subject.
func (l *Limiter) RefundForIP(ctx context.Context, rule Rule) error {
	if network, isLimited := findLimitedNetwork(principal.GetClientIP(ctx), l.exemptNetworks); isLimited {
		return l.Refund(ctx, rule, network.String())
	}
	return nil
}

// DeleteExpired removes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.db.WithContext(ctx).Exec(`DELETE FROM rate_limits WHERE window_ends_at <= ?`, l.now()).Error
}

func (l *Limiter) hashSubject(subject string) string {
	return fmt.Sprintf("%x", secret.Sign(l.key, "rate-limit:"+subject))
}
