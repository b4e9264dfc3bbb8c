package patient

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/normalize"
	"aclara.mx/server/internal/problem"
)

// Service edits profiles and dependents.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// GetPatient returns the account.
func (s *Service) GetPatient(ctx context.Context, patientID uuid.UUID) (api.Patient, error) {
	return findAccount(s.db.WithContext(ctx), patientID)
}

// SaveProfile replaces the profile. The time of consent changes only with the notice's version.
func (s *Service) SaveProfile(ctx context.Context, patientID uuid.UUID, input api.ProfileInput) (api.Patient, error) {
	now := s.now()
	columns, err := buildProfileColumns(input, now)
	if err != nil {
		return api.Patient{}, err
	}

	var saved patientRow
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, err := LockAccount(tx, patientID)
		if err != nil {
			return err
		}
		version := input.PrivacyNoticeVersion
		if version == nil && !current.HasProfile {
			return problem.Invalid("privacyNoticeVersion", "is required to complete the profile")
		}
		if version != nil && (!current.HasProfile || *version != *current.PrivacyNoticeVersion) {
			columns["privacy_notice_version"], columns["privacy_consent_at"] = *version, now
		}
		return tx.Model(&saved).Clauses(clause.Returning{}).Where("id = ?", patientID).Updates(columns).Error
	})
	if err != nil {
		return api.Patient{}, fmt.Errorf("save profile: %w", err)
	}
	return saved.toAPI(), nil
}

// SaveLocale sets the language of the account's emails.
func (s *Service) SaveLocale(ctx context.Context, patientID uuid.UUID, locale api.Locale) error {
	return s.db.WithContext(ctx).Model(&patientRow{}).Where("id = ?", patientID).Update("locale", locale).Error
}

func buildProfileColumns(input api.ProfileInput, now time.Time) (map[string]any, error) {
	fullName, err := validateIdentity(input.FullName, input.BirthDate.Time, now)
	if err != nil {
		return nil, err
	}
	phone, err := normalize.Phone("phone", input.Phone)
	if err != nil {
		return nil, err
	}
	columns := map[string]any{"full_name": fullName, "birth_date": input.BirthDate.Time, "sex": input.Sex, "phone": phone, "rfc": nil}
	// A form sends an optional field that was left empty as "".
	if input.Rfc != nil && strings.TrimSpace(*input.Rfc) != "" {
		if columns["rfc"], err = normalize.RFC("rfc", *input.Rfc); err != nil {
			return nil, err
		}
	}
	return columns, nil
}
