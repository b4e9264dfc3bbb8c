package purchase

import (
	"bytes"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/problem"
)

type redemptionRecord struct {
	PurchaseID     uuid.UUID
	IdempotencyKey string
	RequestHash    []byte
}

func (redemptionRecord) TableName() string { return "purchase_redemptions" }

// RedeemUnits consumes the listed units, all or none. A repeat of idempotencyKey consumes nothing.
func (s *Service) RedeemUnits(ctx context.Context, folioText, idempotencyKey string, input api.RedemptionInput) (api.Voucher, error) {
	purchase, err := s.findPaidPurchase(ctx, folioText)
	if err != nil {
		return api.Voucher{}, err
	}
	snapshot, err := s.Catalog.GetSnapshotWith(ctx, nil, input.BranchID)
	if err != nil {
		return api.Voucher{}, err
	}
	if _, exists := snapshot.FindBranch(input.BranchID); !exists {
		return api.Voucher{}, problem.Invalid("branchId", "must be a published branch")
	}
	requestHash, err := hashRequest(input)
	if err != nil {
		return api.Voucher{}, err
	}
	redemption := redemptionRecord{PurchaseID: purchase.ID, IdempotencyKey: idempotencyKey, RequestHash: requestHash}

	purchase, err = s.updatePurchase(ctx, purchase.ID, func(tx *gorm.DB, current record) error {
		if isRepeat, err := recordRedemption(tx, redemption); isRepeat || err != nil {
			return err
		}
		return consumeUnits(tx, current, input, s.Now())
	})
	if err != nil {
		return api.Voucher{}, err
	}
	return s.loadVoucher(ctx, purchase)
}

func recordRedemption(tx *gorm.DB, redemption redemptionRecord) (isRepeat bool, err error) {
	var earlier []redemptionRecord
	err = tx.Where("purchase_id = ? AND idempotency_key = ?", redemption.PurchaseID, redemption.IdempotencyKey).Find(&earlier).Error
	switch {
	case err != nil:
		return false, fmt.Errorf("select redemption: %w", err)
	case len(earlier) == 0:
		return false, tx.Create(&redemption).Error
	case !bytes.Equal(earlier[0].RequestHash, redemption.RequestHash):
		return false, problem.IdempotencyKeyReused()
	}
	return true, nil
}

func consumeUnits(tx *gorm.DB, purchase record, input api.RedemptionInput, now time.Time) error {
	if err := purchase.checkUsableAt(now); err != nil {
		return err
	}
	var units []unitRecord
	if err := tx.Select("id", "status").Where("purchase_id = ?", purchase.ID).Find(&units).Error; err != nil {
		return fmt.Errorf("select purchase units: %w", err)
	}
	if err := checkRedeemable(units, input.UnitIds); err != nil {
		return err
	}
	err := tx.Exec(`UPDATE purchase_units SET status = 'redeemed', redeemed_at = ?, redeemed_branch_id = ? WHERE id IN ?`,
		now, input.BranchID, input.UnitIds).Error
	if err != nil {
		return fmt.Errorf("redeem purchase units: %w", err)
	}
	return tx.Exec(`
		UPDATE purchases SET status = 'used'
		WHERE id = ? AND NOT EXISTS (SELECT FROM purchase_units WHERE purchase_id = purchases.id AND status IN ?)`,
		purchase.ID, remainingStatuses).Error
}

func checkRedeemable(units []unitRecord, unitIDs []uuid.UUID) error {
	for index, unitID := range unitIDs {
		field := fmt.Sprintf("unitIds.%d", index)
		unitIndex := slices.IndexFunc(units, func(unit unitRecord) bool { return unit.ID == unitID })
		switch {
		case unitIndex < 0:
			return problem.Invalid(field, "must be a unit of this voucher")
		case !slices.Contains(remainingStatuses, units[unitIndex].Status):
			return problem.Conflict(api.ErrorCodeUnitUnavailable, "the unit's status is %s", units[unitIndex].Status).WithField(field)
		}
	}
	return nil
}
