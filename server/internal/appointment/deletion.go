package appointment

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/notification"
	"aclara.mx/server/internal/problem"
	"aclara.mx/server/internal/purchase"
)

const unlinkAppointmentsSQL = `
	UPDATE appointments SET patient_id = NULL, for_person_id = NULL, request_hash = '', next_reminder_at = NULL
	WHERE ? RETURNING id`

// CountFuture returns the number of booked appointments that deleting the account would cancel.
func CountFuture(tx *gorm.DB, patientID uuid.UUID, now time.Time) (int, error) {
	var count int64
	if err := selectFuture(tx, patientID, now).Count(&count).Error; err != nil {
		return 0, fmt.Errorf("count future appointments: %w", err)
	}
	return int(count), nil
}

// UnlinkAccount cancels the account's future appointments and leaves all of them anonymous.
// tx must hold the lock on the account, which makes bookings wait.
func UnlinkAccount(tx *gorm.DB, patientID uuid.UUID, now time.Time) error {
	columns := map[string]any{"status": api.AppointmentStatusCancelled, "next_reminder_at": nil}
	if err := selectFuture(tx, patientID, now).Updates(columns).Error; err != nil {
		return fmt.Errorf("cancel future appointments: %w", err)
	}
	return unlinkAppointments(tx, patientID, gorm.Expr("patient_id = ?", patientID))
}

// UnlinkDependent leaves the dependent's appointments anonymous, or returns
// dependent_has_appointments while one is in the future. tx must hold the lock on the account.
func UnlinkDependent(tx *gorm.DB, patientID, dependentID uuid.UUID, now time.Time) error {
	count, err := CountFuture(tx.Where("for_person_id = ?", dependentID), patientID, now)
	if err != nil {
		return err
	}
	if count > 0 {
		return problem.Conflict(api.ErrorCodeDependentHasAppointments, "dependent has %d future appointments", count)
	}
	return unlinkAppointments(tx, patientID, gorm.Expr("patient_id = ? AND for_person_id = ?", patientID, dependentID))
}

func selectFuture(tx *gorm.DB, patientID uuid.UUID, now time.Time) *gorm.DB {
	return tx.Table("appointments").Where("patient_id = ? AND slot_start > ? AND status = 'booked'", patientID, now)
}

func unlinkAppointments(tx *gorm.DB, patientID uuid.UUID, condition clause.Expr) error {
	var unlinkedIDs []uuid.UUID
	if err := tx.Raw(unlinkAppointmentsSQL, condition).Find(&unlinkedIDs).Error; err != nil {
		return fmt.Errorf("unlink appointments: %w", err)
	}
	// A reminder names the person, and would open an appointment that the account no longer has.
	if err := notification.DeleteForTarget(tx, patientID, uuid.UUIDs(unlinkedIDs).Strings()...); err != nil {
		return err
	}
	return purchase.ReleaseUnits(tx, unlinkedIDs...)
}
