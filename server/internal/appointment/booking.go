package appointment

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/patient"
	"aclara.mx/server/internal/principal"
	"aclara.mx/server/internal/problem"
	"aclara.mx/server/internal/purchase"
)

// The account lock serializes this statement with the account's other bookings and its deletion.
// Locking the dependent skips one that was deleted while the statement waited. The table's
// constraints and triggers enforce the limits, so a booking is one round trip.
const insertAppointmentSQL = `
	WITH account AS (
		SELECT id, full_name, ?::uuid AS person_id FROM patients
		WHERE id = ? AND ` + principal.SessionCondition + ` FOR NO KEY UPDATE
	), person AS (
		SELECT account.id AS patient_id, person_id AS id,
			CASE WHEN person_id = account.id THEN full_name ELSE (
				SELECT full_name FROM dependents WHERE id = person_id AND patient_id = account.id FOR KEY SHARE
			) END AS full_name
		FROM account WHERE full_name IS NOT NULL
	)
	INSERT INTO appointments (
		id, request_hash, patient_id, for_person_id, branch_id, study_ids, slot_start, status, next_reminder_at, created_at
	)
	SELECT ?, ?, patient_id, id, ?, ?, ?, 'booked', ?, ? FROM person WHERE full_name IS NOT NULL
	RETURNING (SELECT full_name FROM person)`

// CreateAppointment books a slot. A repeat of idempotencyKey returns the appointment that it created.
func (s *Service) CreateAppointment(ctx context.Context, caller principal.Patient, idempotencyKey string, input api.AppointmentInput) (api.Appointment, error) {
	row := record{
		ID:          uuid.NewSHA1(caller.ID, []byte(idempotencyKey)),
		RequestHash: hashInput(input),
		PatientID:   &caller.ID,
		ForPersonID: &input.ForPersonID,
		BranchID:    input.BranchID,
		StudyIDs:    input.StudyIds,
		SlotStart:   input.SlotStart.UTC(),
		Status:      api.AppointmentStatusBooked,
		PurchaseID:  input.PurchaseID,
	}
	err := s.bookSlot(ctx, caller.SessionID, &row)
	if err == nil {
		principal.ConfirmSession(ctx)
	} else if _, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
		// A repeat is always refused, by the primary key if by nothing else, so only a refusal needs the lookup.
		row, err = findRepeatedBooking(s.db.WithContext(ctx), row, err)
	}
	if err != nil {
		return api.Appointment{}, err
	}
	s.publisher.Notify(ctx, caller.ID)
	return s.buildAppointment(ctx, row)
}

// bookSlot stores row and fills in its person's name and its purchase.
func (s *Service) bookSlot(ctx context.Context, sessionID uuid.UUID, row *record) error {
	now := s.now()
	requested := visit{branchID: row.BranchID, studyIDs: row.StudyIDs, slotStart: row.SlotStart, allowsInactiveStudies: row.PurchaseID != nil}
	snapshot, err := s.validateVisit(ctx, requested, now)
	if err != nil {
		return err
	}
	row.NextReminderAt = getFirstDueTime(row.listReminders(snapshot, now))

	db := s.db.WithContext(ctx)
	if row.PurchaseID == nil {
		return insertRecord(db, sessionID, row, now)
	}
	return db.Transaction(func(tx *gorm.DB) error {
		if err := insertRecord(tx, sessionID, row, now); err != nil {
			return err
		}
		err := purchase.ReserveUnits(tx, purchase.Reservation{
			PatientID:     *row.PatientID,
			PurchaseID:    *row.PurchaseID,
			PersonID:      *row.ForPersonID,
			AppointmentID: row.ID,
			StudyIDs:      row.StudyIDs,
			SlotStart:     row.SlotStart,
		})
		if err != nil {
			return err
		}
		*row, err = takeRecord(tx, row.ID)
		return err
	})
}

// validateVisit returns the snapshot that accepts requested. It reloads the catalog before a
// refusal, because this replica may not have seen the lab's latest change.
func (s *Service) validateVisit(ctx context.Context, requested visit, now time.Time) (*catalog.Snapshot, error) {
	if snapshot := s.catalog.GetSnapshot(); requested.validate(snapshot, now) == nil {
		return snapshot, nil
	}
	snapshot, err := s.catalog.RefreshSnapshot(ctx)
	if err != nil {
		return nil, err
	}
	return snapshot, requested.validate(snapshot, now)
}

func insertRecord(tx *gorm.DB, sessionID uuid.UUID, row *record, now time.Time) error {
	studyIDs, err := json.Marshal(row.StudyIDs)
	if err != nil {
		return fmt.Errorf("encode studyIds: %w", err)
	}
	var personName string
	result := tx.Raw(insertAppointmentSQL, row.ForPersonID, row.PatientID, sessionID,
		row.ID, row.RequestHash, row.BranchID, string(studyIDs), row.SlotStart, row.NextReminderAt, now,
	).Find(&personName)
	if result.Error != nil {
		return convertWriteError(result.Error)
	}
	if result.RowsAffected == 0 {
		// FindPerson tells an incomplete profile from an unknown person.
		if _, err := patient.FindPerson(tx, *row.PatientID, *row.ForPersonID); err != nil {
			return err
		}
		return problem.NotFound("person")
	}
	row.PersonName = &personName
	return nil
}

// findRepeatedBooking returns the stored appointment that requested repeats, or refusal if there is none.
func findRepeatedBooking(tx *gorm.DB, requested record, refusal error) (record, error) {
	stored, err := findRecord(tx, *requested.PatientID, requested.ID)
	if problem.HasCode(err, api.ErrorCodeNotFound) {
		return record{}, refusal
	}
	if err == nil && !bytes.Equal(stored.RequestHash, requested.RequestHash) {
		return record{}, problem.IdempotencyKeyReused()
	}
	return stored, err
}

// hashInput ignores the order of the studies and the UTC offset of the slot.
func hashInput(input api.AppointmentInput) []byte {
	hash := sha256.Sum256(fmt.Append(nil,
		input.ForPersonID, input.PurchaseID, input.SlotStart.UnixNano(), slices.Sorted(slices.Values(input.StudyIds)), input.BranchID,
	))
	return hash[:]
}
