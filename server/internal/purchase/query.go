package purchase

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/paging"
	"aclara.mx/server/internal/problem"
)

// unitRow is a unit with its person's current data, which is NULL once the person is deleted.
type unitRow struct {
	Unit        unitRecord `gorm:"embedded"`
	CurrentName *string
	BirthDate   *time.Time
}

// GetPurchase returns one of the patient's purchases.
func (s *Service) GetPurchase(ctx context.Context, patientID, purchaseID uuid.UUID) (api.Purchase, error) {
	purchase, err := findPurchase(s.DB.WithContext(ctx), "id = ? AND patient_id = ?", purchaseID, patientID)
	if err != nil {
		return api.Purchase{}, err
	}
	return s.loadCurrentPurchase(ctx, purchase)
}

// ListPurchases returns a page of the patient's purchases, newest first.
func (s *Service) ListPurchases(ctx context.Context, patientID uuid.UUID, page paging.Page[uuid.UUID]) (api.PurchasePage, error) {
	var purchases []record
	err := s.DB.WithContext(ctx).Where("patient_id = ?", patientID).Scopes(page.Descending("created_at", "id")).Find(&purchases).Error
	if err != nil {
		return api.PurchasePage{}, fmt.Errorf("select purchases: %w", err)
	}
	purchases, nextCursor := paging.Trim(page, purchases, func(row record) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID })
	units, err := s.loadUnits(ctx, purchases...)
	if err != nil {
		return api.PurchasePage{}, err
	}
	items := make([]api.Purchase, len(purchases))
	for index, purchase := range purchases {
		items[index] = buildPurchase(purchase, units[purchase.ID])
	}
	return api.PurchasePage{Items: items, NextCursor: nextCursor}, nil
}

// GetSavedBillingDetails returns the invoice data that the patient gave last, if any.
func (s *Service) GetSavedBillingDetails(ctx context.Context, patientID uuid.UUID) (api.SavedBillingDetails, error) {
	var latest record
	err := s.DB.WithContext(ctx).Select("billing_details").
		Where("patient_id = ? AND billing_details IS NOT NULL", patientID).
		Order("created_at DESC, id DESC").Limit(1).Find(&latest).Error
	if err != nil {
		return api.SavedBillingDetails{}, fmt.Errorf("select billing details: %w", err)
	}
	return api.SavedBillingDetails{BillingDetails: latest.BillingDetails}, nil
}

// loadCurrentPurchase first checks a pending purchase with the provider, so that the app need not
// wait for the webhook.
func (s *Service) loadCurrentPurchase(ctx context.Context, purchase record) (api.Purchase, error) {
	if purchase.Status == api.PurchaseStatusPending {
		var err error
		purchase, err = s.settlePurchase(ctx, purchase)
		if problem.HasCode(err, api.ErrorCodePaymentUnavailable) {
			s.Logger.WarnContext(ctx, "payment status check failed", "purchase_id", purchase.ID, "error", err)
		} else if err != nil {
			return api.Purchase{}, err
		}
	}
	return s.loadPurchase(ctx, purchase)
}

func (s *Service) loadPurchase(ctx context.Context, purchase record) (api.Purchase, error) {
	units, err := s.loadUnits(ctx, purchase)
	if err != nil {
		return api.Purchase{}, err
	}
	return buildPurchase(purchase, units[purchase.ID]), nil
}

// loadUnits returns the units of purchases, in the cart's order, by purchase ID.
func (s *Service) loadUnits(ctx context.Context, purchases ...record) (map[uuid.UUID][]unitRow, error) {
	purchaseIDs := make([]uuid.UUID, len(purchases))
	for index, purchase := range purchases {
		purchaseIDs[index] = purchase.ID
	}
	var rows []unitRow
	err := s.DB.WithContext(ctx).Raw(`
		SELECT unit.*,
			COALESCE(patient.full_name, dependent.full_name) AS current_name,
			COALESCE(patient.birth_date, dependent.birth_date) AS birth_date
		FROM purchase_units unit
		LEFT JOIN patients patient ON patient.id = unit.for_person_id
		LEFT JOIN dependents dependent ON dependent.id = unit.for_person_id
		WHERE unit.purchase_id IN ? ORDER BY unit.position`, purchaseIDs).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("select purchase units: %w", err)
	}
	units := make(map[uuid.UUID][]unitRow, len(purchases))
	for _, row := range rows {
		units[row.Unit.PurchaseID] = append(units[row.Unit.PurchaseID], row)
	}
	return units, nil
}
