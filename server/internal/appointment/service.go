// Package appointment books 15-minute slots at a branch and sends their reminders.
package appointment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/live"
	"aclara.mx/server/internal/paging"
)

// lateArrivalPeriod keeps an appointment upcoming after its start, so that a patient who is late
// or still in the queue has its voucher at hand.
const lateArrivalPeriod = time.Hour

// Service applies the booking rules.
type Service struct {
	db        *gorm.DB
	catalog   *catalog.Store
	publisher *live.Publisher
	now       func() time.Time
}

// NewService returns a Service that reads the time from now.
func NewService(db *gorm.DB, store *catalog.Store, publisher *live.Publisher, now func() time.Time) *Service {
	return &Service{db: db, catalog: store, publisher: publisher, now: now}
}

// GetAppointment returns one of the patient's appointments.
func (s *Service) GetAppointment(ctx context.Context, patientID, appointmentID uuid.UUID) (api.Appointment, error) {
	row, err := findRecord(s.db.WithContext(ctx), patientID, appointmentID)
	if err != nil {
		return api.Appointment{}, err
	}
	return s.buildAppointment(ctx, row)
}

// ListAppointments returns one page of the patient's upcoming or past appointments.
func (s *Service) ListAppointments(ctx context.Context, patientID uuid.UUID, params api.ListAppointmentsParams) (api.AppointmentPage, error) {
	page, err := paging.Parse[uuid.UUID](params.Cursor, params.Limit)
	if err != nil {
		return api.AppointmentPage{}, err
	}
	isUpcoming := gorm.Expr("a.status = 'booked' AND a.slot_start > ?", s.now().Add(-lateArrivalPeriod))
	query := selectRecords(s.db.WithContext(ctx)).Where("a.patient_id = ?", patientID)
	if params.Period != nil && *params.Period == api.AppointmentPeriodPast {
		query = query.Where("NOT (?)", isUpcoming).Scopes(page.Descending("a.slot_start", "a.id"))
	} else {
		query = query.Where(isUpcoming).Scopes(page.Ascending("a.slot_start", "a.id"))
	}
	var rows []record
	if err := query.Find(&rows).Error; err != nil {
		return api.AppointmentPage{}, fmt.Errorf("select appointments: %w", err)
	}
	rows, nextCursor := paging.Trim(page, rows, record.getPosition)
	items := make([]api.Appointment, len(rows))
	for index, row := range rows {
		if items[index], err = s.buildAppointment(ctx, row); err != nil {
			return api.AppointmentPage{}, err
		}
	}
	return api.AppointmentPage{Items: items, NextCursor: nextCursor}, nil
}

// buildAppointment embeds the branch and the studies, so the app can show them with no signal.
func (s *Service) buildAppointment(ctx context.Context, row record) (api.Appointment, error) {
	snapshot, err := s.catalog.GetSnapshotWith(ctx, row.StudyIDs, row.BranchID)
	if err != nil {
		return api.Appointment{}, err
	}
	branch, found := snapshot.FindBranch(row.BranchID)
	if !found {
		return api.Appointment{}, fmt.Errorf("appointment %s references unknown branch %q", row.ID, row.BranchID)
	}
	appointment := api.Appointment{
		ID:                row.ID,
		ForPersonID:       *row.ForPersonID,
		PersonName:        *row.PersonName,
		BranchID:          row.BranchID,
		Branch:            branch.Branch,
		StudyIds:          row.StudyIDs,
		Studies:           listStudies(snapshot, row.StudyIDs),
		SlotStart:         row.SlotStart,
		Status:            row.Status,
		IsPaid:            row.IsPaid,
		PurchaseID:        row.PurchaseID,
		PurchaseFolio:     row.PurchaseFolio,
		PurchaseExpiresAt: row.PurchaseExpiresAt,
		ChangeDeadline:    row.getChangeDeadline(),
		Reminders:         []api.Reminder{},
	}
	if row.Status == api.AppointmentStatusBooked {
		appointment.Reminders = listReminders(row.ID, row.SlotStart, getLongestFast(appointment.Studies), s.now())
	}
	return appointment, nil
}

func listStudies(snapshot *catalog.Snapshot, studyIDs []string) []api.Study {
	studies := make([]api.Study, 0, len(studyIDs))
	for _, studyID := range studyIDs {
		if study, found := snapshot.FindStudy(studyID); found {
			studies = append(studies, study.Study)
		}
	}
	return studies
}
