package appointment

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/database"
	"aclara.mx/server/internal/problem"
)

// changeNotice is how long before its slot an appointment can still be cancelled or moved.
const changeNotice = 2 * time.Hour

// record is an appointment with its person and purchase. The person's fields are nil once the
// person is deleted.
type record struct {
	ID                uuid.UUID
	RequestHash       []byte
	PatientID         *uuid.UUID
	ForPersonID       *uuid.UUID
	PersonName        *string
	BirthDate         *time.Time
	Sex               *api.Sex
	Phone             *string
	BranchID          string
	StudyIDs          []string `gorm:"column:study_ids;serializer:json"`
	SlotStart         time.Time
	Status            api.AppointmentStatus
	NextReminderAt    *time.Time
	IsPaid            bool
	PurchaseID        *uuid.UUID
	PurchaseFolio     *string
	PurchaseExpiresAt *time.Time
}

// is_paid follows the units, so a refund that voids them needs no write to appointments.
const recordColumns = `
	a.*, patients.phone,
	coalesce(dependents.full_name, patients.full_name) AS person_name,
	coalesce(dependents.birth_date, patients.birth_date) AS birth_date,
	coalesce(dependents.sex, patients.sex) AS sex,
	payment.purchase_id, payment.folio AS purchase_folio, payment.expires_at AS purchase_expires_at,
	coalesce(payment.unit_count, 0) = jsonb_array_length(a.study_ids) AS is_paid`

// Without LIMIT, the planner flattens the lateral join and aggregates every unit in the database.
const recordJoins = `
	LEFT JOIN patients ON patients.id = a.patient_id
	LEFT JOIN dependents ON dependents.id = a.for_person_id
	LEFT JOIN LATERAL (SELECT * FROM appointment_payments WHERE appointment_id = a.id LIMIT 1) payment ON true`

func (row record) getPosition() (time.Time, uuid.UUID) {
	return row.SlotStart, row.ID
}

func (row record) getChangeDeadline() time.Time {
	return row.SlotStart.Add(-changeNotice)
}

func (row record) listReminders(snapshot *catalog.Snapshot, after time.Time) []api.Reminder {
	return listReminders(row.ID, row.SlotStart, getLongestFast(listStudies(snapshot, row.StudyIDs)), after)
}

// selectRecords starts a query in which the appointments table is named "a".
func selectRecords(tx *gorm.DB) *gorm.DB {
	return tx.Table("appointments a").Select(recordColumns).Joins(recordJoins)
}

func findRecord(tx *gorm.DB, patientID, appointmentID uuid.UUID) (record, error) {
	return takeRecord(tx.Where("a.patient_id = ?", patientID), appointmentID)
}

func takeRecord(tx *gorm.DB, appointmentID uuid.UUID) (record, error) {
	var row record
	err := selectRecords(tx).Where("a.id = ?", appointmentID).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, problem.NotFound("appointment")
	}
	if err != nil {
		return row, fmt.Errorf("select appointment: %w", err)
	}
	return row, nil
}

func updateColumns(tx *gorm.DB, appointmentID uuid.UUID, columns map[string]any) error {
	if err := tx.Table("appointments").Where("id = ?", appointmentID).Updates(columns).Error; err != nil {
		return convertWriteError(err)
	}
	return nil
}

// convertWriteError maps the table's constraints to the problems that they stand for.
func convertWriteError(err error) error {
	switch {
	case database.IsCheckViolation(err, "appointments_slot_capacity"):
		return problem.Conflict(api.ErrorCodeSlotFull, "slotStart is at the branch's slotCapacity").WithField("slotStart")
	case database.IsCheckViolation(err, "appointments_account_limit"):
		return problem.Conflict(api.ErrorCodeAppointmentLimitReached, "the account already has 20 future appointments")
	case database.IsUniqueViolation(err, "appointments_person_slot_key"):
		return problem.Conflict(api.ErrorCodeSlotAlreadyBooked, "the person already has an appointment at slotStart").WithField("slotStart")
	case database.IsUniqueViolation(err, "appointments_pkey"):
		return problem.IdempotencyKeyReused()
	default:
		return fmt.Errorf("write appointment: %w", err)
	}
}
