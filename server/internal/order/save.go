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

	"aclara.mx/server/internal/database"
	"aclara.mx/server/internal/file"
	"aclara.mx/server/internal/notification"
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
	// Parallel batches lock their orders in the same sequence, so they do not deadlock.
	slices.SortStableFunc(publications, func(a, b publication) int { return cmp.Compare(a.current.ID, b.current.ID) })
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return writePublications(tx, publications, s.Now()) })
	if database.IsForeignKeyViolation(err, "notifications_patient_id_fkey") || database.IsForeignKeyViolation(err, "orders_patient_id_fkey") {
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

func writePublications(tx *gorm.DB, publications []publication, now time.Time) error {
	var entries []notification.Entry
	var files fileChanges
	for _, p := range publications {
		entries = append(entries, buildNotifications(p.previous, p.current, now)...)
		files.added = append(files.added, p.files.added...)
		files.removedKeys = append(files.removedKeys, p.files.removedKeys...)
	}

	// Accounts are locked before orders, as in an account's deletion. A single publication needs no
	// more than the lock that its notifications take.
	if len(publications) > 1 {
		if err := lockOwners(tx, publications); err != nil {
			return err
		}
	}
	if err := notification.Insert(tx, entries...); err != nil {
		return err
	}
	if err := upsertOrders(tx, publications); err != nil {
		return err
	}
	if err := file.Attach(tx, files.added...); err != nil {
		return err
	}
	for _, p := range publications {
		if hasLostOwner(p.previous, p.current) {
			if err := notification.DeleteForTarget(tx, *p.previous.PatientID, p.current.ID); err != nil {
				return err
			}
		}
	}
	return file.Revoke(tx, now, files.removedKeys...)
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

// upsertOrders returns errConcurrentChange if an order's revision or owner is no longer that of previous.
func upsertOrders(tx *gorm.DB, publications []publication) error {
	var orders []*Order
	var unchangedConditions []clause.Expression
	for _, p := range publications {
		orders = append(orders, p.current)
		unchangedConditions = append(unchangedConditions, gorm.Expr(
			"(orders.id, orders.revision, orders.patient_id, orders.for_person_id) IS NOT DISTINCT FROM (?, ?, ?::uuid, ?::uuid)",
			p.current.ID, p.previous.Revision, p.previous.PatientID, p.previous.ForPersonID))
	}
	result := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns(revisedColumns),
		Where:     clause.Where{Exprs: []clause.Expression{clause.Or(unchangedConditions...)}},
	}).Create(orders)
	if result.Error != nil {
		return fmt.Errorf("save %d orders: %w", len(orders), result.Error)
	}
	if int(result.RowsAffected) != len(orders) {
		return errConcurrentChange
	}
	return nil
}

func hasLostOwner(previous, current *Order) bool {
	return previous.PatientID != nil && !current.isOwnedBy(*previous.PatientID)
}
