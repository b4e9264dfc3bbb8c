package appointment

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	openapi_types "github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/paging"
)

// ListLabAppointments returns one page of a branch's appointments on a date of its time zone.
func (s *Service) ListLabAppointments(ctx context.Context, params api.ListLabAppointmentsParams) (api.LabAppointmentPage, error) {
	page, err := paging.Parse[uuid.UUID](params.Cursor, params.Limit)
	if err != nil {
		return api.LabAppointmentPage{}, err
	}
	branch, err := s.findBranch(ctx, params.BranchID)
	if err != nil {
		return api.LabAppointmentPage{}, err
	}
	dayStart, dayEnd := schedule{branch}.getDayBounds(params.Date.Time)
	var rows []record
	err = selectRecords(s.db.WithContext(ctx)).
		Where("a.branch_id = ? AND a.slot_start >= ? AND a.slot_start < ?", branch.ID, dayStart, dayEnd).
		Scopes(page.Ascending("a.slot_start", "a.id")).
		Find(&rows).Error
	if err != nil {
		return api.LabAppointmentPage{}, fmt.Errorf("select appointments of branch %q: %w", branch.ID, err)
	}
	rows, nextCursor := paging.Trim(page, rows, record.getPosition)
	items := make([]api.LabAppointment, len(rows))
	for index, row := range rows {
		items[index] = buildLabAppointment(row)
	}
	return api.LabAppointmentPage{Items: items, NextCursor: nextCursor}, nil
}

// RecordAttendance sets the status of an appointment that is not cancelled. The lab can correct it later.
func (s *Service) RecordAttendance(ctx context.Context, appointmentID uuid.UUID, attendance api.Attendance) error {
	var row record
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := lockAppointment(tx, appointmentID); err != nil {
			return err
		}
		if row, err = takeRecord(tx, appointmentID); err != nil {
			return err
		}
		if row.Status == api.AppointmentStatusCancelled {
			return newNotBookedProblem(row.Status)
		}
		return saveStatus(tx, row, api.AppointmentStatus(attendance))
	})
	if err == nil && row.PatientID != nil {
		s.publisher.Notify(ctx, *row.PatientID)
	}
	return err
}

func buildLabAppointment(row record) api.LabAppointment {
	appointment := api.LabAppointment{
		ID:            row.ID,
		PatientID:     row.PatientID,
		ForPersonID:   row.ForPersonID,
		PersonName:    row.PersonName,
		Sex:           row.Sex,
		Phone:         row.Phone,
		BranchID:      row.BranchID,
		StudyIds:      row.StudyIDs,
		SlotStart:     row.SlotStart,
		Status:        row.Status,
		IsPaid:        row.IsPaid,
		PurchaseFolio: row.PurchaseFolio,
	}
	if row.BirthDate != nil {
		appointment.BirthDate = &openapi_types.Date{Time: *row.BirthDate}
	}
	return appointment
}
