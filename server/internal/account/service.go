// Package account deletes accounts and dependents. Both span several areas, so this package sits above
// them all.
package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/appointment"
	"aclara.mx/server/internal/auth"
	"aclara.mx/server/internal/live"
	"aclara.mx/server/internal/order"
	"aclara.mx/server/internal/patient"
	"aclara.mx/server/internal/purchase"
)

// Service deletes accounts and dependents, each in one transaction that first locks the account.
type Service struct {
	db        *gorm.DB
	publisher *live.Publisher
	now       func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, publisher *live.Publisher, now func() time.Time) *Service {
	return &Service{db: db, publisher: publisher, now: now}
}

// FindAccountID returns the ID of the account of a normalized email, or a 404 problem.
func (s *Service) FindAccountID(ctx context.Context, email string) (uuid.UUID, error) {
	return patient.FindIDByEmail(s.db.WithContext(ctx), email)
}

// GetDeletionSummary counts what deleting the account would forfeit.
func (s *Service) GetDeletionSummary(ctx context.Context, patientID uuid.UUID) (summary api.DeletionSummary, err error) {
	db, now := s.db.WithContext(ctx), s.now()
	if summary.UnusedUnitCount, err = purchase.CountUnusedUnits(db, patientID, now); err != nil {
		return summary, err
	}
	if summary.FutureAppointmentCount, err = appointment.CountFuture(db, patientID, now); err != nil {
		return summary, err
	}
	if summary.DependentCount, err = patient.CountDependents(db, patientID); err != nil {
		return summary, err
	}
	var orderCount int64
	err = db.Model(&order.Order{}).Where("patient_id = ?", patientID).Count(&orderCount).Error
	summary.OrderCount = int(orderCount)
	return summary, err
}

// DeleteAccount removes the person's data and ends their sessions. Orders, purchases and invoices,
// which the lab must keep, lose only their link to the account.
func (s *Service) DeleteAccount(ctx context.Context, patientID uuid.UUID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		account, err := patient.LockAccount(tx, patientID)
		if err != nil {
			return err
		}
		if err := appointment.UnlinkAccount(tx, patientID, s.now()); err != nil {
			return err
		}
		if err := order.UnlinkAccount(tx, patientID); err != nil {
			return err
		}
		if err := auth.DeleteCodes(tx, account.Email); err != nil {
			return err
		}
		return patient.Delete(tx, patientID)
	})
	if err != nil {
		return fmt.Errorf("delete account: %w", err)
	}
	s.publisher.CloseSessions(ctx, patientID)
	return nil
}

// DeleteDependent removes a dependent who has no future appointment. Their unused units pass to the
// account holder, and their orders stay in the account under their own name.
func (s *Service) DeleteDependent(ctx context.Context, patientID, dependentID uuid.UUID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := patient.LockAccount(tx, patientID); err != nil {
			return err
		}
		// This comes first so that any other ID, the holder's included, answers 404.
		if err := patient.DeleteDependent(tx, patientID, dependentID); err != nil {
			return err
		}
		if err := appointment.UnlinkDependent(tx, patientID, dependentID, s.now()); err != nil {
			return err
		}
		return purchase.MoveUnusedUnits(tx, patientID, dependentID)
	})
	if err != nil {
		return fmt.Errorf("delete dependent: %w", err)
	}
	s.publisher.Notify(ctx, patientID)
	return nil
}
