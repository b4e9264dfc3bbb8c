package patient

import (
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/problem"
)

var errProfileRequired = problem.Conflict(api.ErrorCodeProfileRequired, "the profile must be completed first")

// Person is someone a study can be for: the account holder, whose ID is the patient's, or a dependent.
type Person struct {
	ID        uuid.UUID
	FullName  string
	BirthDate time.Time
	Sex       api.Sex
}

// FindPerson returns one person of the account in one query. The error is a 404 problem for anyone
// else, and 409 profile_required for an account holder without a profile.
func FindPerson(tx *gorm.DB, patientID, personID uuid.UUID) (Person, error) {
	return selectPerson(tx, patientID, personID, "")
}

// LockPerson is FindPerson for a transaction that writes rows about the person: until it ends, neither
// the account nor the dependent can be deleted. Call it before taking any other lock.
func LockPerson(tx *gorm.DB, patientID, personID uuid.UUID) (Person, error) {
	if personID == patientID {
		return selectPerson(tx, patientID, personID, " FOR KEY SHARE")
	}
	// A separate statement, so that the lookup sees a deletion that this lock waited for.
	if err := tx.Exec(`SELECT FROM patients WHERE id = ? FOR KEY SHARE`, patientID).Error; err != nil {
		return Person{}, fmt.Errorf("lock account: %w", err)
	}
	return FindPerson(tx, patientID, personID)
}

func selectPerson(tx *gorm.DB, patientID, personID uuid.UUID, lockClause string) (Person, error) {
	var query *gorm.DB
	if personID == patientID {
		query = tx.Raw(`SELECT full_name, birth_date, sex FROM patients WHERE id = ?`+lockClause, patientID)
	} else {
		query = tx.Raw(`SELECT full_name, birth_date, sex FROM dependents WHERE id = ? AND patient_id = ?`, personID, patientID)
	}
	var fullName, sex sql.NullString
	var birthDate sql.NullTime
	switch err := query.Row().Scan(&fullName, &birthDate, &sex); {
	case errors.Is(err, sql.ErrNoRows):
		return Person{}, problem.NotFound("person")
	case err != nil:
		return Person{}, fmt.Errorf("find person: %w", err)
	case !fullName.Valid:
		return Person{}, errProfileRequired
	}
	return Person{ID: personID, FullName: fullName.String, BirthDate: birthDate.Time, Sex: api.Sex(sex.String)}, nil
}
