package appointment

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// A transaction takes its locks in this order: account, appointment, slot, purchase.

// lockAccount serializes the writes to one account's appointments, and its deletion, until tx ends.
func lockAccount(tx *gorm.DB, patientID uuid.UUID) error {
	if err := tx.Exec("SELECT FROM patients WHERE id = ? FOR NO KEY UPDATE", patientID).Error; err != nil {
		return fmt.Errorf("lock patient: %w", err)
	}
	return nil
}

// lockAppointment is a statement of its own, so that the joins of the next one see current rows.
func lockAppointment(tx *gorm.DB, appointmentID uuid.UUID) error {
	if err := tx.Exec("SELECT FROM appointments WHERE id = ? FOR UPDATE", appointmentID).Error; err != nil {
		return fmt.Errorf("lock appointment: %w", err)
	}
	return nil
}
