package order

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/database"
	"aclara.mx/server/internal/file"
	"aclara.mx/server/internal/notification"
	"aclara.mx/server/internal/problem"
)

// revisedColumns leaves out the access code, which only ReissueAccessCode changes.
var revisedColumns = []string{
	"folio", "revision", "body_hash", "patient_id", "for_person_id", "is_self_linked", "person_name",
	"birth_date", "branch_id", "ordered_at", "has_result", "study_summaries", "studies",
}

// publication is a checked revision that is ready to replace previous.
type publication struct {
	previous, current *Order
	files             fileChanges
}

// savePublications writes all of publications or none, and then signals the owners' open apps.
func (s *Service) savePublications(ctx context.Context, publications []publication) error {
	now := s.Now()
	// Parallel batches lock their orders in the same sequence, so they do not deadlock.
	slices.SortStableFunc(publications, func(a, b publication) int { return cmp.Compare(a.current.ID, b.current.ID) })
	var entries []notification.Entry
	for _, p := range publications {
		entries = append(entries, buildNotifications(p.previous, p.current, now)...)
	}

	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Accounts are locked before orders, as in an account's deletion. A single publication
		// needs no more than the lock that its notifications take.
		if len(publications) > 1 {
			if err := lockOwners(tx, publications); err != nil {
				return err
			}
		}
		if err := notification.Insert(tx, entries...); err != nil {
			return err
		}
		for _, p := range publications {
			if err := savePublication(tx, p, now); err != nil {
				return err
			}
		}
		return nil
	})
	if database.IsForeignKeyViolation(err, "notifications_patient_id_fkey") {
		return errConcurrentChange
	}
	if err != nil {
		return err
	}

	for _, p := range publications {
		if p.current.PatientID != nil {
			s.Publisher.Notify(ctx, *p.current.PatientID)
		}
		if hasLostOwner(p.previous, p.current) {
			s.Publisher.Notify(ctx, *p.previous.PatientID)
		}
	}
	return nil
}

// lockOwners keeps the accounts that publications name from being deleted until tx ends.
func lockOwners(tx *gorm.DB, publications []publication) error {
	var patientIDs []*uuid.UUID
	for _, p := range publications {
		patientIDs = append(patientIDs, p.previous.PatientID, p.current.PatientID)
	}
	if err := tx.Exec(`SELECT FROM patients WHERE id IN ? FOR KEY SHARE`, patientIDs).Error; err != nil {
		return fmt.Errorf("lock the owners of %d orders: %w", len(publications), err)
	}
	return nil
}

func savePublication(tx *gorm.DB, p publication, now time.Time) error {
	if err := saveRevision(tx, p.previous, p.current); err != nil {
		return err
	}
	if err := file.Attach(tx, p.current.getFileOwner(), p.files.added...); err != nil {
		return err
	}
	if err := file.Revoke(tx, now, p.files.removedKeys...); err != nil {
		return err
	}
	if hasLostOwner(p.previous, p.current) {
		return notification.DeleteForTarget(tx, *p.previous.PatientID, p.current.ID)
	}
	return nil
}

func saveRevision(tx *gorm.DB, previous, current *Order) error {
	var result *gorm.DB
	if previous.Revision == 0 {
		// A parallel request for the same order collides on the folio as well as on the ID.
		result = tx.Clauses(clause.OnConflict{DoNothing: true}).Create(current)
	} else {
		result = tx.Select(revisedColumns).
			Where("revision = ? AND patient_id IS NOT DISTINCT FROM ? AND for_person_id IS NOT DISTINCT FROM ?",
				previous.Revision, previous.PatientID, previous.ForPersonID).
			Updates(current)
	}
	switch {
	case database.IsUniqueViolation(result.Error, "orders_folio_key"):
		return errFolioInUse
	case database.IsForeignKeyViolation(result.Error, "orders_patient_id_fkey"):
		return errConcurrentChange
	case result.Error != nil:
		return fmt.Errorf("save order %q: %w", current.ID, result.Error)
	case result.RowsAffected == 0:
		return explainSkippedWrite(tx, current)
	default:
		return nil
	}
}

var errFolioInUse = problem.Conflict(api.ErrorCodeFolioInUse, "folio belongs to another order").WithField("folio")

func explainSkippedWrite(tx *gorm.DB, order *Order) error {
	var otherOrderCount int64
	err := tx.Model(&Order{}).Where("folio = ? AND id <> ?", order.Folio, order.ID).Count(&otherOrderCount).Error
	if err != nil {
		return fmt.Errorf("count orders with the folio of %q: %w", order.ID, err)
	}
	if otherOrderCount > 0 {
		return errFolioInUse
	}
	return errConcurrentChange
}

func hasLostOwner(previous, current *Order) bool {
	return previous.PatientID != nil && !current.isOwnedBy(*previous.PatientID)
}
