package auth

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/mail"
	"aclara.mx/server/internal/problem"
	"aclara.mx/server/internal/ratelimit"
	"aclara.mx/server/internal/secret"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
	// deliveryTimeout leaves the request time to answer before its own deadline.
	deliveryTimeout = 6 * time.Second
)

// Purpose is what a code authorizes. A code is valid for no other purpose.
type Purpose string

// The purposes of a code.
const (
	PurposeSignIn          Purpose = "sign_in"
	PurposeAccountDeletion Purpose = "account_deletion"
)

var (
	// Carriers put many phones behind one address, so the per-IP rule is the loosest.
	ipRule = ratelimit.Rule{Name: "email_code_per_ip", Limit: 60, Window: 15 * time.Minute}
	// The daily rule bounds the guesses against one address at 100 a day.
	addressRules = []ratelimit.Rule{
		{Name: "email_code_per_address", Limit: 5, Window: 15 * time.Minute},
		{Name: "email_code_per_address_daily", Limit: 20, Window: 24 * time.Hour},
	}
)

// These are not 401s, which the app answers by refreshing its session.
var (
	errWrongCode = problem.New(http.StatusBadRequest, api.ErrorCodeInvalidSignInCode,
		"code does not match").WithField("code")
	errExpiredCode = problem.New(http.StatusBadRequest, api.ErrorCodeSignInCodeExpired,
		"code is expired, used or out of attempts; request another").WithField("code")
)

// Codes proves that a caller reads an email address. It never looks at accounts, so neither its
// responses nor their timing reveal whether one exists.
type Codes struct {
	db      *gorm.DB
	hasher  *secret.Hasher
	limiter *ratelimit.Limiter
	sender  *mail.Sender
	now     func() time.Time
}

// NewCodes returns a Codes.
func NewCodes(db *gorm.DB, hasher *secret.Hasher, limiter *ratelimit.Limiter, sender *mail.Sender, now func() time.Time) *Codes {
	return &Codes{db: db, hasher: hasher, limiter: limiter, sender: sender, now: now}
}

// Send emails a new code to a normalized address, replacing its previous code for that purpose.
func (c *Codes) Send(ctx context.Context, purpose Purpose, email string, locale api.Locale) error {
	if err := c.limiter.ConsumeForIP(ctx, ipRule); err != nil {
		return err
	}
	for _, rule := range addressRules {
		if err := c.limiter.Consume(ctx, rule, email); err != nil {
			return err
		}
	}

	code := secret.GenerateCode()
	codeHash, err := c.hasher.Hash(ctx, code)
	if err != nil {
		return err
	}
	// Sending precedes storing, so that a failed delivery leaves the previous code valid.
	if err := c.deliverCode(ctx, buildCodeMessage(purpose, email, locale, code)); err != nil {
		return err
	}
	return c.db.WithContext(ctx).Exec(`
		INSERT INTO email_codes (email, purpose, code_hash, locale, attempt_count, expires_at) VALUES (?, ?, ?, ?, 0, ?)
		ON CONFLICT (email, purpose) DO UPDATE SET
			code_hash = excluded.code_hash, locale = excluded.locale, attempt_count = 0, expires_at = excluded.expires_at`,
		email, purpose, codeHash, locale, c.now().Add(codeLifetime)).Error
}

// Redeem consumes a normalized code, and returns the language in which it was requested.
func (c *Codes) Redeem(ctx context.Context, purpose Purpose, email, code string) (api.Locale, error) {
	var codeHash string
	var locale api.Locale
	// The attempt is counted before the comparison, so parallel guesses cannot exceed the limit.
	err := c.db.WithContext(ctx).Raw(`
		UPDATE email_codes SET attempt_count = attempt_count + 1
		WHERE email = ? AND purpose = ? AND expires_at > ? AND attempt_count < ?
		RETURNING code_hash, locale`, email, purpose, c.now(), maxCodeAttempts).Row().Scan(&codeHash, &locale)
	if errors.Is(err, sql.ErrNoRows) {
		return "", errExpiredCode
	}
	if err != nil {
		return "", fmt.Errorf("count code attempt: %w", err)
	}

	matches, err := c.hasher.Matches(ctx, codeHash, code)
	if err != nil {
		return "", err
	}
	if !matches {
		return "", errWrongCode
	}
	result := c.db.WithContext(ctx).Exec(`DELETE FROM email_codes WHERE email = ? AND purpose = ? AND code_hash = ?`, email, purpose, codeHash)
	if result.Error != nil {
		return "", fmt.Errorf("consume code: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return "", errExpiredCode
	}
	// The owner of the address is present, so earlier requests were no abuse of it.
	return locale, c.limiter.Reset(ctx, email)
}

// DeleteExpired removes the codes that can no longer be redeemed.
func (c *Codes) DeleteExpired(ctx context.Context) error {
	return c.db.WithContext(ctx).Exec(`DELETE FROM email_codes WHERE expires_at <= ?`, c.now()).Error
}

// DeleteCodes removes an address's pending codes, for account deletion.
func DeleteCodes(tx *gorm.DB, email string) error {
	return tx.Exec(`DELETE FROM email_codes WHERE email = ?`, email).Error
}

func (c *Codes) deliverCode(ctx context.Context, message mail.Message) error {
	deliveryContext, cancel := context.WithTimeout(ctx, deliveryTimeout)
	defer cancel()
	err := c.sender.Send(deliveryContext, message)
	if errors.Is(err, mail.ErrRecipientRejected) {
		return problem.Invalid("email", "was rejected by the mail server")
	}
	if err != nil {
		// Retries during an outage of the relay must not lock the address out.
		for _, rule := range addressRules {
			err = errors.Join(err, c.limiter.Refund(ctx, rule, message.To))
		}
	}
	return err
}
