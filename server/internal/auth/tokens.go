// Package auth signs patients in with emailed codes, and issues and verifies every token.
package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"aclara.mx/server/internal/principal"
	"aclara.mx/server/internal/problem"
)

const (
	accessTokenLifetime   = 15 * time.Minute
	guestTokenLifetime    = 30 * time.Minute
	deletionTokenLifetime = 10 * time.Minute
	refreshTokenLifetime  = 90 * 24 * time.Hour
)

// The audience keeps a token of one kind from being accepted as another.
const (
	accessAudience   = "access"
	refreshAudience  = "refresh"
	guestAudience    = "guest"
	deletionAudience = "deletion"
)

var errInvalidToken = problem.Unauthorized("the token is missing, invalid or expired")

type claims struct {
	jwt.RegisteredClaims
	PatientID uuid.UUID `json:"pid,omitzero"`
	SessionID uuid.UUID `json:"sid,omitzero"`
	// RefreshID identifies a refresh token, and ParentID the one that was exchanged for it.
	RefreshID         uuid.UUID  `json:"rid,omitzero"`
	ParentID          *uuid.UUID `json:"parent,omitempty"`
	OrderID           string     `json:"order,omitempty"`
	AccessCodeVersion int64      `json:"version,omitempty"`
}

// Tokens signs and verifies JWTs without touching the database.
type Tokens struct {
	signingKey       []byte
	verificationKeys jwt.VerificationKeySet
	now              func() time.Time
}

// NewTokens signs with secrets[0] and accepts a signature by any of secrets.
func NewTokens(secrets []string, now func() time.Time) *Tokens {
	tokens := &Tokens{signingKey: []byte(secrets[0]), now: now}
	for _, secret := range secrets {
		tokens.verificationKeys.Keys = append(tokens.verificationKeys.Keys, []byte(secret))
	}
	return tokens
}

// IssueAccessToken returns a 15-minute token for a session.
func (t *Tokens) IssueAccessToken(patient principal.Patient) (string, error) {
	token, _, err := t.signToken(accessAudience, accessTokenLifetime, claims{PatientID: patient.ID, SessionID: patient.SessionID})
	return token, err
}

// IssueGuestToken returns a 30-minute token for one order.
func (t *Tokens) IssueGuestToken(guest principal.Guest) (token string, expiresAt time.Time, err error) {
	return t.signToken(guestAudience, guestTokenLifetime, claims{OrderID: guest.OrderID, AccessCodeVersion: guest.AccessCodeVersion})
}

// VerifyGuestToken returns the guest of a token, or a 401 problem.
func (t *Tokens) VerifyGuestToken(token string) (principal.Guest, error) {
	content, err := t.parseToken(guestAudience, token)
	return principal.Guest{OrderID: content.OrderID, AccessCodeVersion: content.AccessCodeVersion}, err
}

// IssueDeletionToken returns a 10-minute token that authorizes only the deletion of one account.
func (t *Tokens) IssueDeletionToken(patientID uuid.UUID) (string, error) {
	token, _, err := t.signToken(deletionAudience, deletionTokenLifetime, claims{PatientID: patientID})
	return token, err
}

// VerifyDeletionToken returns the account of a token, or a 401 problem.
func (t *Tokens) VerifyDeletionToken(token string) (patientID uuid.UUID, err error) {
	content, err := t.parseToken(deletionAudience, token)
	return content.PatientID, err
}

func (t *Tokens) signToken(audience string, lifetime time.Duration, content claims) (string, time.Time, error) {
	content.Audience = jwt.ClaimStrings{audience}
	content.ExpiresAt = jwt.NewNumericDate(t.now().Add(lifetime))
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, content).SignedString(t.signingKey)
	if err != nil {
		return "", time.Time{}, fmt.Errorf("sign %s token: %w", audience, err)
	}
	return token, content.ExpiresAt.Time, nil
}

func (t *Tokens) parseToken(audience, token string) (claims, error) {
	var content claims
	_, err := jwt.ParseWithClaims(token, &content,
		func(*jwt.Token) (any, error) { return t.verificationKeys, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(t.now),
	)
	if err != nil {
		return claims{}, errInvalidToken
	}
	return content, nil
}
