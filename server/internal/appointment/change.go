package appointment

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/problem"
	"aclara.mx/server/internal/purchase"
)

// RescheduleAppointment moves an appointment with one UPDATE, so a refusal keeps the old slot.
func (s *Service) RescheduleAppointment(ctx context.Context, patientID, appointmentID uuid.UUID, input api.RescheduleInput) (api.Appointment, error) {
	snapshot, err := s.catalog.RefreshSnapshot(ctx)
	if err != nil {
		return api.Appointment{}, err
	}
	row, err := s.changeAppointment(ctx, patientID, appointmentID, func(tx *gorm.DB, row *record, now time.Time) error {
		requested := visit{branchID: row.BranchID, studyIDs: row.StudyIDs, slotStart: input.SlotStart.UTC(), allowsInactiveStudies: true}
		if input.BranchID != nil {
			requested.branchID = *input.BranchID
		}
		// A retry after a lost response succeeds even when the new slot is past its own deadline.
		if row.Status == api.AppointmentStatusBooked && requested.branchID == row.BranchID && requested.slotStart.Equal(row.SlotStart) {
			return nil
		}
		if err := row.checkChangeable(now); err != nil {
			return err
		}
		if err := requested.validate(snapshot, now); err != nil {
			return err
		}
		if err := purchase.CheckReservedSlot(tx, row.ID, requested.slotStart); err != nil {
			return err
		}
		row.BranchID, row.SlotStart = requested.branchID, requested.slotStart
		return updateColumns(tx, row.ID, map[string]any{
			"branch_id":        row.BranchID,
			"slot_start":       row.SlotStart,
			"next_reminder_at": getFirstDueTime(row.listReminders(snapshot, now)),
		})
	})
	if err != nil {
		return api.Appointment{}, err
	}
	return s.buildAppointment(ctx, row)
}

// CancelAppointment frees the slot and the reserved units. Cancelling twice changes nothing.
func (s *Service) CancelAppointment(ctx context.Context, patientID, appointmentID uuid.UUID) error {
	_, err := s.changeAppointment(ctx, patientID, appointmentID, func(tx *gorm.DB, row *record, now time.Time) error {
		if row.Status == api.AppointmentStatusCancelled {
			return nil
		}
		if err := row.checkChangeable(now); err != nil {
			return err
		}
		return saveStatus(tx, *row, api.AppointmentStatusCancelled)
	})
	return err
}

// changeAppointment runs change in a transaction that holds the locks on the account and the appointment.
func (s *Service) changeAppointment(
	ctx context.Context, patientID, appointmentID uuid.UUID, change func(tx *gorm.DB, row *record, now time.Time) error,
) (record, error) {
	var row record
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := lockAccount(tx, patientID); err != nil {
			return err
		}
		if err := lockAppointment(tx, appointmentID); err != nil {
			return err
		}
		if row, err = findRecord(tx, patientID, appointmentID); err != nil {
			return err
		}
		return change(tx, &row, s.now())
	})
	if err != nil {
		return record{}, err
	}
	s.publisher.Notify(ctx, patientID)
	return row, nil
}

func (row record) checkChangeable(now time.Time) error {
	if row.Status != api.AppointmentStatusBooked {
		return newNotBookedProblem(row.Status)
	}
	if now.After(row.getChangeDeadline()) {
		return problem.Conflict(api.ErrorCodeChangeDeadlinePassed, "slotStart is less than 2 hours away")
	}
	return nil
}

// saveStatus ends the reminders and, unless the person attended, releases the reserved units.
func saveStatus(tx *gorm.DB, row record, status api.AppointmentStatus) error {
	if err := updateColumns(tx, row.ID, map[string]any{"status": status, "next_reminder_at": nil}); err != nil {
		return err
	}
	if row.PurchaseID == nil || status == api.AppointmentStatusAttended {
		return nil
	}
	return purchase.ReleaseUnits(tx, row.ID)
}

func newNotBookedProblem(status api.AppointmentStatus) error {
	return problem.Conflict(api.ErrorCodeAppointmentNotBooked, "appointment status is %s", status)
}
