package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/live"
	"aclara.mx/server/internal/patient"
	"aclara.mx/server/internal/principal"
	"aclara.mx/server/internal/problem"
)

var errSessionRevoked = problem.Unauthorized("the session is revoked")

// Sessions starts, verifies, refreshes and revokes sessions. No replica caches one, so a revocation
// applies to the very next request.
type Sessions struct {
	db        *gorm.DB
	tokens    *Tokens
	publisher *live.Publisher
	now       func() time.Time
}

// NewSessions returns a Sessions.
func NewSessions(db *gorm.DB, tokens *Tokens, publisher *live.Publisher, now func() time.Time) *Sessions {
	return &Sessions{db: db, tokens: tokens, publisher: publisher, now: now}
}

// Start opens a session for an email whose owner is proven, creating the account on first use.
func (s *Sessions) Start(ctx context.Context, email string, locale api.Locale) (api.SignInResult, error) {
	now, sessionID := s.now(), uuid.New()
	var account api.Patient
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if account, err = patient.FindOrCreate(tx, email, locale, now); err != nil {
			return err
		}
		return tx.Exec(`INSERT INTO sessions (id, patient_id, created_at, expires_at) VALUES (?, ?, ?, ?)`,
			sessionID, account.ID, now, now.Add(refreshTokenLifetime)).Error
	})
	if err != nil {
		return api.SignInResult{}, fmt.Errorf("start session: %w", err)
	}
	pair, err := s.issueTokenPair(principal.Patient{ID: account.ID, SessionID: sessionID}, nil)
	return api.SignInResult{AccessToken: pair.AccessToken, RefreshToken: pair.RefreshToken, Patient: account}, err
}

// VerifyAccessToken returns the token's patient and expiry, or a 401 problem if the token is invalid
// or its session is revoked.
func (s *Sessions) VerifyAccessToken(ctx context.Context, token string) (caller principal.Patient, expiresAt time.Time, err error) {
	content, err := s.tokens.parseToken(accessAudience, token)
	if err != nil {
		return principal.Patient{}, time.Time{}, err
	}
	if err := s.checkSession(ctx, content.SessionID); err != nil {
		return principal.Patient{}, time.Time{}, err
	}
	return principal.Patient{ID: content.PatientID, SessionID: content.SessionID}, content.ExpiresAt.Time, nil
}

// Refresh exchanges a refresh token for a new pair. It accepts the token that was exchanged last, whose
// response may have been lost, and that token's successors. Any other token of the session proves that
// two parties hold its tokens, and revokes it.
func (s *Sessions) Refresh(ctx context.Context, token string) (api.TokenPair, error) {
	content, err := s.tokens.parseToken(refreshAudience, token)
	if err != nil {
		return api.TokenPair{}, err
	}
	caller := principal.Patient{ID: content.PatientID, SessionID: content.SessionID}
	result := s.db.WithContext(ctx).Exec(`
		UPDATE sessions SET used_refresh_token_id = @token, expires_at = @expiresAt
		WHERE id = @session AND (used_refresh_token_id = @token OR used_refresh_token_id IS NOT DISTINCT FROM @parent)`,
		map[string]any{
			"session":   content.SessionID,
			"token":     content.RefreshID,
			"parent":    content.ParentID,
			"expiresAt": s.now().Add(refreshTokenLifetime),
		})
	if result.Error != nil {
		return api.TokenPair{}, fmt.Errorf("rotate refresh token: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		if err := s.Revoke(ctx, caller); err != nil {
			return api.TokenPair{}, err
		}
		return api.TokenPair{}, errSessionRevoked
	}
	return s.issueTokenPair(caller, &content.RefreshID)
}

// Revoke ends the caller's session and closes its sockets.
func (s *Sessions) Revoke(ctx context.Context, caller principal.Patient) error {
	if err := s.db.WithContext(ctx).Exec(`DELETE FROM sessions WHERE id = ?`, caller.SessionID).Error; err != nil {
		return fmt.Errorf("revoke session: %w", err)
	}
	s.publisher.CloseSessions(ctx, caller.ID)
	return nil
}

// RevokeAll ends every session of the account and closes their sockets.
func (s *Sessions) RevokeAll(ctx context.Context, patientID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Exec(`DELETE FROM sessions WHERE patient_id = ?`, patientID).Error; err != nil {
		return fmt.Errorf("revoke sessions: %w", err)
	}
	s.publisher.CloseSessions(ctx, patientID)
	return nil
}

// DeleteExpired removes the sessions whose last refresh token has expired.
func (s *Sessions) DeleteExpired(ctx context.Context) error {
	return s.db.WithContext(ctx).Exec(`DELETE FROM sessions WHERE expires_at <= ?`, s.now()).Error
}

func (s *Sessions) checkSession(ctx context.Context, sessionID uuid.UUID) error {
	var exists bool
	if err := s.db.WithContext(ctx).Raw("SELECT "+principal.SessionCondition, sessionID).Row().Scan(&exists); err != nil {
		return fmt.Errorf("check session: %w", err)
	}
	if !exists {
		return errSessionRevoked
	}
	return nil
}

func (s *Sessions) issueTokenPair(caller principal.Patient, parentID *uuid.UUID) (api.TokenPair, error) {
	accessToken, err := s.tokens.IssueAccessToken(caller)
	if err != nil {
		return api.TokenPair{}, err
	}
	refreshToken, _, err := s.tokens.signToken(refreshAudience, refreshTokenLifetime,
		claims{PatientID: caller.ID, SessionID: caller.SessionID, RefreshID: uuid.New(), ParentID: parentID})
	return api.TokenPair{AccessToken: accessToken, RefreshToken: refreshToken}, err
}
