package patient

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/problem"
)

const maxDependentCount = 5

type dependentRow struct {
	ID        uuid.UUID
	PatientID uuid.UUID
	FullName  string
	BirthDate time.Time
	Sex       api.Sex
	Relation  api.Relation
	CreatedAt time.Time
}

func (dependentRow) TableName() string { return "dependents" }

func (r dependentRow) toAPI() api.Dependent {
	return api.Dependent{ID: r.ID, FullName: r.FullName, BirthDate: types.Date{Time: r.BirthDate}, Sex: r.Sex, Relation: r.Relation}
}

// ListDependents returns the account's dependents in the order they were added.
func (s *Service) ListDependents(ctx context.Context, patientID uuid.UUID) ([]api.Dependent, error) {
	var rows []dependentRow
	if err := s.db.WithContext(ctx).Where("patient_id = ?", patientID).Order("created_at, id").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list dependents: %w", err)
	}
	dependents := make([]api.Dependent, len(rows))
	for index, row := range rows {
		dependents[index] = row.toAPI()
	}
	return dependents, nil
}

// CreateDependent adds a dependent to an account that has a profile, and with it a privacy consent.
func (s *Service) CreateDependent(ctx context.Context, patientID uuid.UUID, input api.DependentInput) (api.Dependent, error) {
	// Version 7 IDs increase, which orders dependents that share a timestamp.
	row, err := s.buildDependentRow(patientID, uuid.Must(uuid.NewV7()), input)
	if err != nil {
		return api.Dependent{}, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock makes parallel requests count one after another.
		account, err := LockAccount(tx, patientID)
		if err != nil {
			return err
		}
		if !account.HasProfile {
			return errProfileRequired
		}
		dependentCount, err := CountDependents(tx, patientID)
		if err != nil {
			return err
		}
		if dependentCount >= maxDependentCount {
			return problem.Conflict(api.ErrorCodeDependentLimitReached, "an account has at most %d dependents", maxDependentCount)
		}
		return tx.Create(&row).Error
	})
	if err != nil {
		return api.Dependent{}, fmt.Errorf("create dependent: %w", err)
	}
	return row.toAPI(), nil
}

// UpdateDependent replaces a dependent's data.
func (s *Service) UpdateDependent(ctx context.Context, patientID, dependentID uuid.UUID, input api.DependentInput) (api.Dependent, error) {
	row, err := s.buildDependentRow(patientID, dependentID, input)
	if err != nil {
		return api.Dependent{}, err
	}
	result := s.db.WithContext(ctx).Model(&dependentRow{}).
		Where("id = ? AND patient_id = ?", dependentID, patientID).
		Select("full_name", "birth_date", "sex", "relation").
		Updates(row)
	if result.Error != nil {
		return api.Dependent{}, fmt.Errorf("update dependent: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return api.Dependent{}, problem.NotFound("dependent")
	}
	return row.toAPI(), nil
}

// DeleteDependent removes only the dependent's row, as one step of the account package's deletion.
func DeleteDependent(tx *gorm.DB, patientID, dependentID uuid.UUID) error {
	result := tx.Where("id = ? AND patient_id = ?", dependentID, patientID).Delete(&dependentRow{})
	if result.Error == nil && result.RowsAffected == 0 {
		return problem.NotFound("dependent")
	}
	return result.Error
}

// CountDependents returns how many dependents the account has.
func CountDependents(tx *gorm.DB, patientID uuid.UUID) (int, error) {
	var dependentCount int64
	err := tx.Model(&dependentRow{}).Where("patient_id = ?", patientID).Count(&dependentCount).Error
	return int(dependentCount), err
}

func (s *Service) buildDependentRow(patientID, dependentID uuid.UUID, input api.DependentInput) (dependentRow, error) {
	now := s.now()
	fullName, err := validateIdentity(input.FullName, input.BirthDate.Time, now)
	if err != nil {
		return dependentRow{}, err
	}
	return dependentRow{
		ID:        dependentID,
		PatientID: patientID,
		FullName:  fullName,
		BirthDate: input.BirthDate.Time,
		Sex:       input.Sex,
		Relation:  input.Relation,
		CreatedAt: now,
	}, nil
}
