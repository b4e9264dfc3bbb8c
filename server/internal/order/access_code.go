package order

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/normalize"
	"aclara.mx/server/internal/principal"
	"aclara.mx/server/internal/problem"
	"aclara.mx/server/internal/ratelimit"
)

const retractTimeout = time.Second

// Carriers put many phones behind one address, so this limit is far looser than the folio's.
var addressFailureRule = ratelimit.Rule{Name: "access_code_failures_per_ip", Limit: 100, Window: 15 * time.Minute}

var errInvalidFolioOrCode = problem.New(http.StatusBadRequest, api.ErrorCodeInvalidFolioOrCode, "folio and accessCode match no order")

// CreateGuestSession exchanges a folio and its access code for a token that reads that order.
func (s *Service) CreateGuestSession(ctx context.Context, input api.QuickResultsInput) (api.GuestSession, error) {
	order, code, err := s.findByFolio(ctx, input.Folio, input.AccessCode)
	if err != nil {
		return api.GuestSession{}, err
	}
	if err := s.runAttempt(ctx, order, code, func() error { return nil }); err != nil {
		return api.GuestSession{}, err
	}
	token, expiresAt, err := s.Tokens.IssueGuestToken(principal.Guest{OrderID: order.ID, AccessCodeVersion: order.AccessCodeVersion})
	return api.GuestSession{GuestToken: token, OrderID: order.ID, ExpiresAt: expiresAt}, err
}

// ReissueAccessCode replaces an order's code, which ends its guest sessions and unlocks its folio.
func (s *Service) ReissueAccessCode(ctx context.Context, orderID, accessCode string) error {
	hash, err := s.hashAccessCode(ctx, accessCode)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var folio string
		result := tx.Raw(`
			UPDATE orders SET access_code_hash = ?, access_code_version = access_code_version + 1
			WHERE id = ? RETURNING folio`, hash, orderID).Scan(&folio)
		if result.Error != nil {
			return fmt.Errorf("replace access code of order %q: %w", orderID, result.Error)
		}
		if result.RowsAffected == 0 {
			return errOrderNotFound
		}
		return tx.Where("folio = ?", folio).Delete(&folioAttempt{}).Error
	})
}

// findByFolio returns the order and the normalized code. For an unknown folio the order holds the
// folio alone, so that it goes through the same steps as a real one with a wrong code.
func (s *Service) findByFolio(ctx context.Context, folioText, codeText string) (*Order, string, error) {
	folio, err := normalize.Folio("folio", folioText)
	if err != nil {
		return nil, "", err
	}
	code, err := normalize.Code("accessCode", codeText)
	if err != nil {
		return nil, "", err
	}
	order := &Order{Folio: folio}
	if err := s.DB.WithContext(ctx).Omit("studies").Where("folio = ?", folio).Find(order).Error; err != nil {
		return nil, "", fmt.Errorf("select order by folio: %w", err)
	}
	return order, code, nil
}

// runAttempt calls onMatch if code is the order's. The attempt counts as a failure, for the folio and
// for the caller's address, unless both the code and onMatch succeed.
func (s *Service) runAttempt(ctx context.Context, order *Order, code string, onMatch func() error) error {
	now := s.Now()
	if err := s.Limiter.ConsumeForIP(ctx, addressFailureRule); err != nil {
		return err
	}
	if err := s.recordFailure(ctx, order.Folio, now); err != nil {
		return err
	}
	isMatch, err := s.Hasher.Matches(ctx, order.AccessCodeHash, code)
	if err != nil {
		// No comparison took place, so retries against an overloaded server must not lock the folio.
		retractContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), retractTimeout)
		defer cancel()
		return errors.Join(err, s.retractFailure(retractContext, order.Folio, now))
	}
	if !isMatch {
		return errInvalidFolioOrCode
	}
	if err := onMatch(); err != nil {
		return err
	}
	if err := s.retractFailure(ctx, order.Folio, now); err != nil {
		return err
	}
	return s.Limiter.RefundForIP(ctx, addressFailureRule)
}
