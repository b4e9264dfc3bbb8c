// Package purchase sells studies: the payment's states, and the units that a paid purchase holds
// until the lab redeems them.
//
// Transactions lock the patient first, then the purchase, and change units only under that lock.
package purchase

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/problem"
)

// unitStatusUnpaid marks the units of a pending or failed purchase. The API never shows it.
const unitStatusUnpaid api.UnitStatus = "unpaid"

// remainingStatuses are those of a unit that is paid for and not yet consumed.
var remainingStatuses = []api.UnitStatus{api.UnitStatusAvailable, api.UnitStatusReserved}

type record struct {
	ID              uuid.UUID
	PatientID       *uuid.UUID
	Folio           string
	IdempotencyKey  string
	RequestHash     []byte
	Status          api.PurchaseStatus
	TotalCentavos   int64
	BillingDetails  *api.BillingDetails `gorm:"serializer:json"`
	SessionID       string
	PaymentURL      string
	PaymentDeadline time.Time
	PaymentRef      *string
	FailureReason   *api.PaymentFailureReason
	IsRefundDue     bool
	NextCheckAt     *time.Time
	CreatedAt       time.Time
	PaidAt          *time.Time
	ExpiresAt       *time.Time
	RefundedAt      *time.Time
}

func (record) TableName() string { return "purchases" }

type unitRecord struct {
	ID                uuid.UUID
	PurchaseID        uuid.UUID
	Position          int
	StudyID           string
	StudyName         string
	StudyEnglishName  *string
	ForPersonID       uuid.UUID
	PersonName        string
	UnitPriceCentavos int64
	Status            api.UnitStatus
	AppointmentID     *uuid.UUID
	RedeemedAt        *time.Time
	RedeemedBranchID  *string
}

func (unitRecord) TableName() string { return "purchase_units" }

// checkUsableAt returns the reason, if any, why the purchase cannot cover a visit at visitTime.
// A used purchase passes, since the caller then reports its missing units.
func (r record) checkUsableAt(visitTime time.Time) error {
	switch {
	case r.Status != api.PurchaseStatusPaid && r.Status != api.PurchaseStatusUsed:
		return problem.Conflict(api.ErrorCodePurchaseNotPaid, "the purchase's status is %s", r.Status)
	case r.IsRefundDue:
		return problem.Conflict(api.ErrorCodePurchaseNotPaid, "the purchase is due for a refund")
	case visitTime.After(*r.ExpiresAt):
		return problem.Conflict(api.ErrorCodePurchaseExpired, "the purchase's expiresAt is %s", r.ExpiresAt.Format(time.RFC3339))
	}
	return nil
}

func findPurchase(db *gorm.DB, condition string, args ...any) (record, error) {
	var found record
	err := db.Where(condition, args...).Take(&found).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return record{}, problem.NotFound("purchase")
	}
	if err != nil {
		return record{}, fmt.Errorf("select purchase: %w", err)
	}
	return found, nil
}

func lockPurchase(tx *gorm.DB, condition string, args ...any) (record, error) {
	return findPurchase(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), condition, args...)
}
