// Package patient holds accounts, their profiles and their dependents.
package patient

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/problem"
)

// errAccountDeleted answers a request that was authenticated just before its account was deleted.
var errAccountDeleted = problem.Unauthorized("the account no longer exists")

type patientRow struct {
	ID                   uuid.UUID
	Email                string
	Locale               api.Locale
	FullName             *string
	BirthDate            *time.Time
	Sex                  *api.Sex
	Phone                *string
	RFC                  *string
	PrivacyNoticeVersion *string
	PrivacyConsentAt     *time.Time
	CreatedAt            time.Time
}

func (patientRow) TableName() string { return "patients" }

func (r patientRow) toAPI() api.Patient {
	patient := api.Patient{
		ID:                   r.ID,
		Email:                r.Email,
		Locale:               r.Locale,
		HasProfile:           r.FullName != nil,
		FullName:             r.FullName,
		Sex:                  r.Sex,
		Phone:                r.Phone,
		Rfc:                  r.RFC,
		PrivacyNoticeVersion: r.PrivacyNoticeVersion,
		PrivacyConsentAt:     r.PrivacyConsentAt,
		CreatedAt:            r.CreatedAt,
	}
	if r.BirthDate != nil {
		patient.BirthDate = &types.Date{Time: *r.BirthDate}
	}
	return patient
}

// FindOrCreate returns the account of a normalized email. locale applies only to a new account.
func FindOrCreate(tx *gorm.DB, email string, locale api.Locale, now time.Time) (api.Patient, error) {
	var row patientRow
	// The no-op update makes RETURNING yield an existing row, and locks it against deletion.
	err := tx.Raw(`
		INSERT INTO patients (id, email, locale, created_at) VALUES (?, ?, ?, ?)
		ON CONFLICT (email) DO UPDATE SET locale = patients.locale
		RETURNING *`, uuid.New(), email, locale, now).Scan(&row).Error
	if err != nil {
		return api.Patient{}, fmt.Errorf("find or create patient: %w", err)
	}
	return row.toAPI(), nil
}

// FindIDByEmail returns the ID of the account of a normalized email, or a 404 problem.
func FindIDByEmail(tx *gorm.DB, email string) (uuid.UUID, error) {
	var row patientRow
	err := tx.Select("id").Where("email = ?", email).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return uuid.Nil, problem.NotFound("account")
	}
	return row.ID, err
}

// Delete removes the account. Its dependents, sessions and notifications follow through their foreign keys.
func Delete(tx *gorm.DB, patientID uuid.UUID) error {
	return tx.Where("id = ?", patientID).Delete(&patientRow{}).Error
}

// LockAccount returns the account after waiting for the transactions that called LockPerson on it,
// and blocks new ones until tx ends.
func LockAccount(tx *gorm.DB, patientID uuid.UUID) (api.Patient, error) {
	return findAccount(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), patientID)
}

func findAccount(tx *gorm.DB, patientID uuid.UUID) (api.Patient, error) {
	var row patientRow
	err := tx.Where("id = ?", patientID).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Patient{}, errAccountDeleted
	}
	if err != nil {
		return api.Patient{}, fmt.Errorf("find patient: %w", err)
	}
	return row.toAPI(), nil
}
