package purchase

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/normalize"
	"aclara.mx/server/internal/notification"
	"aclara.mx/server/internal/paging"
	"aclara.mx/server/internal/problem"
)

// ListVouchers returns a page of the purchases that were paid, in the order of payment.
func (s *Service) ListVouchers(ctx context.Context, params api.ListLabPurchasesParams) (api.VoucherPage, error) {
	page, err := paging.Parse[uuid.UUID](params.Cursor, params.Limit)
	if err != nil {
		return api.VoucherPage{}, err
	}
	query := s.DB.WithContext(ctx).Where("paid_at IS NOT NULL").Scopes(page.Ascending("paid_at", "id"))
	if params.PaidSince != nil {
		query = query.Where("paid_at >= ?", *params.PaidSince)
	}
	if params.RefundDue != nil && *params.RefundDue {
		query = query.Where("is_refund_due")
	}
	var purchases []record
	if err := query.Find(&purchases).Error; err != nil {
		return api.VoucherPage{}, fmt.Errorf("select paid purchases: %w", err)
	}
	purchases, nextCursor := paging.Trim(page, purchases, func(row record) (time.Time, uuid.UUID) { return *row.PaidAt, row.ID })
	units, err := s.loadUnits(ctx, purchases...)
	if err != nil {
		return api.VoucherPage{}, err
	}
	items := make([]api.Voucher, len(purchases))
	for index, purchase := range purchases {
		items[index] = buildVoucher(purchase, units[purchase.ID])
	}
	return api.VoucherPage{Items: items, NextCursor: nextCursor}, nil
}

// GetVoucher looks a paid purchase up by its folio.
func (s *Service) GetVoucher(ctx context.Context, folioText string) (api.Voucher, error) {
	purchase, err := s.findPaidPurchase(ctx, folioText)
	if err != nil {
		return api.Voucher{}, err
	}
	return s.loadVoucher(ctx, purchase)
}

// RecordRefund voids the remaining units, which leaves their appointments unpaid. A repeat changes nothing.
func (s *Service) RecordRefund(ctx context.Context, folioText string) (api.Voucher, error) {
	purchase, err := s.findPaidPurchase(ctx, folioText)
	if err != nil {
		return api.Voucher{}, err
	}
	purchase, err = s.updatePurchase(ctx, purchase.ID, func(tx *gorm.DB, current record) error {
		return refundPurchase(tx, current, s.Now())
	})
	if err != nil {
		return api.Voucher{}, err
	}
	return s.loadVoucher(ctx, purchase)
}

func refundPurchase(tx *gorm.DB, purchase record, now time.Time) error {
	if purchase.Status == api.PurchaseStatusRefunded {
		return nil
	}
	err := tx.Exec(`
		WITH units AS (
			UPDATE purchase_units SET status = 'void', appointment_id = NULL WHERE purchase_id = @id AND status <> 'redeemed')
		UPDATE purchases SET status = 'refunded', refunded_at = @now, is_refund_due = false WHERE id = @id`,
		map[string]any{"id": purchase.ID, "now": now}).Error
	if err != nil {
		return fmt.Errorf("refund purchase %s: %w", purchase.ID, err)
	}
	if purchase.PatientID == nil {
		return nil
	}
	return notification.Insert(tx, notification.Entry{
		PatientID: *purchase.PatientID, Event: api.NotificationEventPaymentRefunded, TargetRef: purchase.ID.String(), CreatedAt: now,
	})
}

func (s *Service) findPaidPurchase(ctx context.Context, folioText string) (record, error) {
	folio, err := normalize.Folio("folio", folioText)
	if err != nil {
		return record{}, err
	}
	purchase, err := findPurchase(s.DB.WithContext(ctx), "folio = ?", folio)
	if err == nil && purchase.PaidAt == nil {
		return record{}, problem.Conflict(api.ErrorCodePurchaseNotPaid, "the purchase's status is %s", purchase.Status)
	}
	return purchase, err
}

func (s *Service) loadVoucher(ctx context.Context, purchase record) (api.Voucher, error) {
	units, err := s.loadUnits(ctx, purchase)
	if err != nil {
		return api.Voucher{}, err
	}
	return buildVoucher(purchase, units[purchase.ID]), nil
}
