package order

import (
	"bytes"
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/database"
	"aclara.mx/server/internal/file"
	"aclara.mx/server/internal/notification"
	"aclara.mx/server/internal/problem"
)

const maxPublishAttempts = 10

var errConcurrentChange = errors.New("order or account changed while the revision was prepared")

// revisedColumns leaves out the access code, which only ReissueAccessCode changes.
var revisedColumns = []string{
	"folio", "revision", "body_hash", "patient_id", "for_person_id", "is_self_linked", "person_name",
	"birth_date", "branch_id", "ordered_at", "has_result", "study_summaries", "studies",
}

// Publish stores one revision of an order. It holds no lock while it verifies files or hashes the
// access code: it starts again if the order has changed by the time it writes.
func (s *Service) Publish(ctx context.Context, orderID string, input api.OrderInput) (api.PublishedOrder, error) {
	snapshot, err := s.Catalog.GetSnapshotWith(ctx, listInputStudyIDs(&input), input.BranchID)
	if err != nil {
		return api.PublishedOrder{}, err
	}
	if err := normalizeInput(&input, snapshot); err != nil {
		return api.PublishedOrder{}, err
	}
	for range maxPublishAttempts {
		order, err := s.publishRevision(ctx, orderID, input)
		if errors.Is(err, errConcurrentChange) {
			continue
		}
		if err != nil {
			return api.PublishedOrder{}, err
		}
		return api.PublishedOrder{ID: order.ID, Revision: order.Revision, IsLinked: order.PatientID != nil}, nil
	}
	return api.PublishedOrder{}, problem.Unavailable("order", errConcurrentChange)
}

func (s *Service) publishRevision(ctx context.Context, orderID string, input api.OrderInput) (*Order, error) {
	db := s.DB.WithContext(ctx)
	// previous keeps revision 0 when the order is new.
	previous := &Order{}
	if err := db.Where("id = ?", orderID).Find(previous).Error; err != nil {
		return nil, fmt.Errorf("select order %q: %w", orderID, err)
	}
	bodyHash, err := hashBody(input)
	if err != nil {
		return nil, err
	}
	if input.Revision <= previous.Revision {
		return previous, checkRepeat(previous, input.Revision, bodyHash)
	}

	current, err := s.buildRevision(ctx, previous, input)
	if err != nil {
		return nil, err
	}
	current.ID, current.BodyHash = orderID, bodyHash
	changes, err := compareFiles(previous, current)
	if err != nil {
		return nil, err
	}
	if err := s.Files.Verify(ctx, current.getFileOwner(), changes.added...); err != nil {
		return nil, err
	}

	now := s.Now()
	err = db.Transaction(func(tx *gorm.DB) error {
		// The insert locks the account before the order, as the account's deletion does.
		if err := notification.Insert(tx, buildNotifications(previous, current, now)...); err != nil {
			return err
		}
		if err := saveRevision(tx, previous, current); err != nil {
			return err
		}
		if err := file.Attach(tx, current.getFileOwner(), changes.added...); err != nil {
			return err
		}
		if err := file.Revoke(tx, now, changes.removedKeys...); err != nil {
			return err
		}
		if hasLostOwner(previous, current) {
			return notification.DeleteForTarget(tx, *previous.PatientID, orderID)
		}
		return nil
	})
	if database.IsForeignKeyViolation(err, "notifications_patient_id_fkey") {
		return nil, errConcurrentChange
	}
	if err != nil {
		return nil, err
	}

	if current.PatientID != nil {
		s.Publisher.Notify(ctx, *current.PatientID)
	}
	if hasLostOwner(previous, current) {
		s.Publisher.Notify(ctx, *previous.PatientID)
	}
	s.Files.ArchiveRevoked(ctx, changes.removedKeys...)
	return current, nil
}

// hashBody ignores the access code, which a 6-digit search would recover from a fast hash.
func hashBody(input api.OrderInput) ([]byte, error) {
	input.AccessCode = nil
	return hashJSON(input)
}

// checkRepeat accepts a revision that is not newer than stored only if it is the stored one.
func checkRepeat(stored *Order, revision int64, bodyHash []byte) error {
	if revision < stored.Revision {
		return problem.Conflict(api.ErrorCodeStaleRevision,
			"revision %d is lower than the stored revision %d", revision, stored.Revision).WithField("revision")
	}
	if !bytes.Equal(bodyHash, stored.BodyHash) {
		return problem.Conflict(api.ErrorCodeRevisionConflict,
			"revision %d is stored with another body", revision).WithField("revision")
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
