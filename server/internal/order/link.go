package order

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/notification"
	"aclara.mx/server/internal/patient"
	"aclara.mx/server/internal/problem"
)

var unlinkedColumns = map[string]any{"patient_id": nil, "for_person_id": nil, "is_self_linked": false}

// Link adds the order with the given folio and access code to a patient's account.
func (s *Service) Link(ctx context.Context, patientID uuid.UUID, input api.OrderLinkInput) (api.OrderSummary, error) {
	order, code, err := s.findByFolio(ctx, input.Folio, input.AccessCode)
	if err != nil {
		return api.OrderSummary{}, err
	}
	saveLink := func() error {
		return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			return linkToPerson(tx, order, patientID, input.ForPersonID)
		})
	}
	if order.isOwnedBy(patientID) {
		// The owner has nothing left to prove, so other people's guesses cannot lock them out.
		err = saveLink()
	} else {
		err = s.runAttempt(ctx, order, code, saveLink)
	}
	if err != nil {
		return api.OrderSummary{}, err
	}
	s.Publisher.Notify(ctx, patientID)

	order.ForPersonID = &input.ForPersonID
	snapshot, err := GetSnapshotFor(ctx, s.Catalog, *order)
	if err != nil {
		return api.OrderSummary{}, err
	}
	return buildSummary(*order, snapshot), nil
}

func linkToPerson(tx *gorm.DB, order *Order, patientID, personID uuid.UUID) error {
	person, err := patient.LockPerson(tx, patientID, personID)
	if err != nil {
		return err
	}
	if !person.BirthDate.Equal(order.BirthDate) {
		return problem.New(http.StatusBadRequest, api.ErrorCodeBirthDateMismatch,
			"the birth date of forPersonId differs from the order's").WithField("forPersonId")
	}
	// Comparing with the owner that was read also catches an unlink or a reissue since then.
	result := tx.Model(&Order{}).
		Where("id = ? AND access_code_version = ?", order.ID, order.AccessCodeVersion).
		Where("patient_id = ? OR (patient_id IS NULL AND ?)", patientID, order.PatientID == nil).
		Updates(map[string]any{"patient_id": patientID, "for_person_id": personID, "is_self_linked": true})
	if result.Error != nil {
		return fmt.Errorf("link order %q: %w", order.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return problem.Conflict(api.ErrorCodeOrderAlreadyLinked, "the order belongs to another account")
	}
	return nil
}

// Unlink removes an order from its account, with its notifications. The orders_owner_changed trigger
// deletes its links for doctors and the account's access log entries.
func (s *Service) Unlink(ctx context.Context, orderID string) error {
	var order Order
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Select("patient_id").Where("id = ?", orderID).Take(&order).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return errOrderNotFound
		}
		if err != nil || order.PatientID == nil {
			return err
		}
		if err := tx.Model(&Order{}).Where("id = ?", orderID).Updates(unlinkedColumns).Error; err != nil {
			return fmt.Errorf("unlink order %q: %w", orderID, err)
		}
		return notification.DeleteForTarget(tx, *order.PatientID, orderID)
	})
	if err == nil && order.PatientID != nil {
		s.Publisher.Notify(ctx, *order.PatientID)
	}
	return err
}

// UnlinkAccount removes every order from an account that is being deleted. The lab keeps the orders.
func UnlinkAccount(tx *gorm.DB, patientID uuid.UUID) error {
	if err := tx.Model(&Order{}).Where("patient_id = ?", patientID).Updates(unlinkedColumns).Error; err != nil {
		return fmt.Errorf("unlink the orders of an account: %w", err)
	}
	return nil
}
