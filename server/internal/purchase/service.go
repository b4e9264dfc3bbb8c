package purchase

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/live"
	"aclara.mx/server/internal/payment"
	"aclara.mx/server/internal/ratelimit"
)

// Service applies the rules of purchases. It never calls Gateway inside a transaction.
type Service struct {
	DB        *gorm.DB
	Catalog   *catalog.Store
	Gateway   payment.PaymentGateway
	Limiter   *ratelimit.Limiter
	Publisher *live.Publisher
	Logger    *slog.Logger
	Now       func() time.Time
}

// updatePurchase runs update in a transaction that locks the purchase and its account, then signals
// the patient's app. It returns the purchase as update left it.
func (s *Service) updatePurchase(ctx context.Context, purchaseID uuid.UUID, update func(*gorm.DB, record) error) (record, error) {
	var purchase record
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The account's lock orders this against its deletion and against the payment of a retry.
		err := tx.Exec(`SELECT FROM patients WHERE id = (SELECT patient_id FROM purchases WHERE id = ?) FOR NO KEY UPDATE`, purchaseID).Error
		if err != nil {
			return fmt.Errorf("lock the account of purchase %s: %w", purchaseID, err)
		}
		if purchase, err = lockPurchase(tx, "id = ?", purchaseID); err != nil {
			return err
		}
		if err := update(tx, purchase); err != nil {
			return err
		}
		purchase, err = findPurchase(tx, "id = ?", purchaseID)
		return err
	})
	if err != nil {
		return record{}, err
	}
	if purchase.PatientID != nil {
		s.Publisher.Notify(ctx, *purchase.PatientID)
	}
	return purchase, nil
}

// hashRequest identifies a normalized request body, so that a repeat can be told from a reused key.
func hashRequest(body any) ([]byte, error) {
	hash := sha256.New()
	if err := json.NewEncoder(hash).Encode(body); err != nil {
		return nil, fmt.Errorf("hash request: %w", err)
	}
	return hash.Sum(nil), nil
}
