package purchase

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/problem"
)

// Reservation asks a purchase to pay for an appointment.
type Reservation struct {
	PurchaseID    uuid.UUID
	PatientID     uuid.UUID
	PersonID      uuid.UUID
	AppointmentID uuid.UUID
	// StudyIDs holds no duplicates.
	StudyIDs  []string
	SlotStart time.Time
}

// ReserveUnits reserves one of the person's units for each study. After an error the caller must
// roll tx back.
func ReserveUnits(tx *gorm.DB, reservation Reservation) error {
	purchase, err := lockPurchase(tx, "id = ? AND patient_id = ?", reservation.PurchaseID, reservation.PatientID)
	if err != nil {
		return err
	}
	if err := purchase.checkUsableAt(reservation.SlotStart); err != nil {
		return err
	}
	result := tx.Exec(`
		UPDATE purchase_units SET status = 'reserved', appointment_id = ?
		WHERE id IN (
			SELECT DISTINCT ON (study_id) id FROM purchase_units
			WHERE purchase_id = ? AND for_person_id = ? AND study_id IN ? AND status = 'available'
			ORDER BY study_id, position)`,
		reservation.AppointmentID, purchase.ID, reservation.PersonID, reservation.StudyIDs)
	if result.Error != nil {
		return fmt.Errorf("reserve purchase units: %w", result.Error)
	}
	if result.RowsAffected != int64(len(reservation.StudyIDs)) {
		return problem.Conflict(api.ErrorCodeUnitUnavailable, "the purchase lacks a free unit of each study for the person")
	}
	return nil
}

// CheckReservedSlot refuses to move a paid appointment to a slot after its purchase expires.
func CheckReservedSlot(tx *gorm.DB, appointmentID uuid.UUID, slotStart time.Time) error {
	purchase, err := findPurchase(tx, "id IN (SELECT purchase_id FROM purchase_units WHERE appointment_id = ? AND status = 'reserved')", appointmentID)
	if problem.HasCode(err, api.ErrorCodeNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	return purchase.checkUsableAt(slotStart)
}

// ReleaseUnits makes the units that the appointments reserve available again.
func ReleaseUnits(tx *gorm.DB, appointmentIDs ...uuid.UUID) error {
	if len(appointmentIDs) == 0 {
		return nil
	}
	err := tx.Exec(`
		UPDATE purchase_units SET status = 'available', appointment_id = NULL
		WHERE appointment_id IN @ids AND status = 'reserved' AND purchase_id IN (
			SELECT id FROM purchases
			WHERE id IN (SELECT purchase_id FROM purchase_units WHERE appointment_id IN @ids)
			ORDER BY id FOR NO KEY UPDATE)`,
		map[string]any{"ids": appointmentIDs}).Error
	if err != nil {
		return fmt.Errorf("release purchase units: %w", err)
	}
	return nil
}
