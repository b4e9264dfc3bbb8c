package order

import (
	"context"
	"time"

	"gorm.io/gorm"

	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/database"
)

const headerColumns = "id, folio, for_person_id, person_name, branch_id, ordered_at"

// getHeaderDestinations returns the fields that receive headerColumns.
func (o *Order) getHeaderDestinations() []any {
	return []any{&o.ID, &o.Folio, &o.ForPersonID, &o.PersonName, &o.BranchID, &o.OrderedAt}
}

// Reader serves orders to their owners and guests.
type Reader struct {
	catalog     *catalog.Store
	now         func() time.Time
	listQuery   *database.BatchQuery[listInput, Order]
	openQuery   *database.BatchQuery[viewerInput, Order]
	accessQuery *database.BatchQuery[viewerInput, struct{}]
}

// NewReader returns a Reader.
func NewReader(db *gorm.DB, catalogStore *catalog.Store, now func() time.Time) *Reader {
	return &Reader{
		catalog: catalogStore,
		now:     now,
		listQuery: database.NewBatchQuery[listInput](db, listSQL, func(order *Order) []any {
			return append(order.getHeaderDestinations(), database.JSONField{Destination: &order.StudySummaries})
		}),
		openQuery: database.NewBatchQuery[viewerInput](db, openSQL, func(order *Order) []any {
			return append(order.getHeaderDestinations(), database.JSONField{Destination: &order.Studies})
		}),
		accessQuery: database.NewBatchQuery[viewerInput](db, accessSQL, func(*struct{}) []any { return nil }),
	}
}

// GetSnapshotFor returns a catalog snapshot that holds the branches and studies of orders.
func GetSnapshotFor(ctx context.Context, store *catalog.Store, orders ...Order) (*catalog.Snapshot, error) {
	studyIDs, branchIDs := make([]string, 0, len(orders)), make([]string, 0, len(orders))
	for _, order := range orders {
		branchIDs = append(branchIDs, order.BranchID)
		// A query selects either of the two columns.
		for _, study := range order.StudySummaries {
			studyIDs = append(studyIDs, study.StudyID)
		}
		for _, study := range order.Studies {
			studyIDs = append(studyIDs, study.StudyID)
		}
	}
	return store.GetSnapshotWith(ctx, studyIDs, branchIDs...)
}
