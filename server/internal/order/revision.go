package order

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/normalize"
	"aclara.mx/server/internal/problem"
)

// A deleted dependent is still a valid person for the account that holds their orders or purchases.
const checkOwnerSQL = `
	SELECT
		EXISTS (SELECT FROM patients WHERE id = @patient) AS has_account,
		EXISTS (SELECT FROM dependents WHERE patient_id = @patient AND id = @person)
			OR EXISTS (SELECT FROM orders WHERE patient_id = @patient AND for_person_id = @person)
			OR EXISTS (
				SELECT FROM purchases JOIN purchase_units ON purchase_id = purchases.id
				WHERE patient_id = @patient AND for_person_id = @person) AS has_dependent`

// buildRevision returns the row that follows previous, without its ID and body hash.
func (s *Service) buildRevision(ctx context.Context, previous *Order, input api.OrderInput) (*Order, error) {
	current := &Order{
		Folio:      input.Folio,
		Revision:   input.Revision,
		PersonName: input.PersonName,
		BirthDate:  input.BirthDate.Time,
		BranchID:   input.BranchID,
		OrderedAt:  input.Date,

		AccessCodeHash:    previous.AccessCodeHash,
		AccessCodeVersion: previous.AccessCodeVersion,
	}

	var err error
	studies := make([]Study, len(input.Studies))
	for index, study := range input.Studies {
		if studies[index], err = reviseStudy(previous.findStudy(study.StudyID), study, input.Date, s.Now().UTC()); err != nil {
			return nil, err
		}
	}
	current.setStudies(studies)

	if current.PatientID, current.ForPersonID, err = s.resolveOwner(ctx, previous, input); err != nil {
		return nil, err
	}
	current.IsSelfLinked = previous.IsSelfLinked && !hasLostOwner(previous, current)
	if previous.Revision == 0 {
		if input.AccessCode == nil {
			return nil, problem.Invalid("accessCode", "is required when the order is created")
		}
		if current.AccessCodeHash, err = s.hashAccessCode(ctx, *input.AccessCode); err != nil {
			return nil, err
		}
		current.AccessCodeVersion = 1
	}
	return current, nil
}

// resolveOwner returns the account and person of the new revision, both nil when it is unlinked.
func (s *Service) resolveOwner(ctx context.Context, previous *Order, input api.OrderInput) (patientID, personID *uuid.UUID, err error) {
	if input.PatientID == nil {
		return previous.PatientID, previous.ForPersonID, nil
	}
	if previous.isOwnedBy(*input.PatientID) && (input.ForPersonID == nil || *input.ForPersonID == *previous.ForPersonID) {
		return previous.PatientID, previous.ForPersonID, nil
	}

	personID = cmp.Or(input.ForPersonID, input.PatientID)
	var owner struct{ HasAccount, HasDependent bool }
	err = s.DB.WithContext(ctx).Raw(checkOwnerSQL, map[string]any{"patient": input.PatientID, "person": personID}).Scan(&owner).Error
	switch {
	case err != nil:
		return nil, nil, fmt.Errorf("check the owner of an order: %w", err)
	case !owner.HasAccount && previous.IsSelfLinked:
		// The lab is not told about a deleted account, whose patient may have linked the order to a new one.
		return previous.PatientID, previous.ForPersonID, nil
	case !owner.HasAccount:
		return nil, nil, nil
	case *personID != *input.PatientID && !owner.HasDependent:
		return nil, nil, problem.Invalid("forPersonId", "must be patientId or one of that patient's dependents")
	default:
		return input.PatientID, personID, nil
	}
}

func (s *Service) hashAccessCode(ctx context.Context, text string) (string, error) {
	code, err := normalize.Code("accessCode", text)
	if err != nil {
		return "", err
	}
	return s.Hasher.Hash(ctx, code)
}
