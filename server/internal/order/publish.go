package order

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/database"
	"aclara.mx/server/internal/problem"
)

const maxPublishAttempts = 10

var errConcurrentChange = errors.New("order or account changed while the revision was prepared")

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
	storedOrders, err := s.ordersByID.Find(ctx, orderID)
	if err != nil {
		return nil, fmt.Errorf("select order %q: %w", orderID, err)
	}
	// previous has revision 0 when the order is new.
	previous := cmp.Or(storedOrders[orderID], &Order{})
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
	if err := s.Files.Verify(ctx, changes.added...); err != nil {
		return nil, err
	}
	err = s.publications.Submit(ctx, publication{previous: previous, current: current, files: changes})
	if database.IsUniqueViolation(err, "orders_folio_key") {
		return nil, s.explainFolioCollision(ctx, current)
	}
	if err != nil {
		return nil, err
	}
	s.Files.ArchiveRevoked(ctx, changes.removedKeys...)
	return current, nil
}

// explainFolioCollision tells another order's folio from a parallel request that created this order.
func (s *Service) explainFolioCollision(ctx context.Context, order *Order) error {
	var otherOrderCount int64
	err := s.DB.WithContext(ctx).Model(&Order{}).Where("folio = ? AND id <> ?", order.Folio, order.ID).Count(&otherOrderCount).Error
	if err != nil {
		return fmt.Errorf("count orders with the folio of %q: %w", order.ID, err)
	}
	if otherOrderCount > 0 {
		return problem.Conflict(api.ErrorCodeFolioInUse, "folio belongs to another order").WithField("folio")
	}
	return errConcurrentChange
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
