// Package catalog holds the lab's public data: studies, branches, guide articles and the lab profile.
// Each replica serves it from an in-memory snapshot that follows PostgreSQL.
package catalog

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"gorm.io/gorm"
)

const (
	refreshInterval = time.Second
	refreshTimeout  = 3 * time.Second

	studiesTable    = "studies"
	branchesTable   = "branches"
	articlesTable   = "guide_articles"
	labProfileTable = "lab_profile"
)

// One statement reads the four tables at the same instant.
const selectChangesSQL = `
	SELECT * FROM (
		SELECT 'studies' AS "table", * FROM studies
		UNION ALL SELECT 'branches', * FROM branches
		UNION ALL SELECT 'guide_articles', * FROM guide_articles
		UNION ALL SELECT 'lab_profile', * FROM lab_profile
	) entries
	WHERE version > ? ORDER BY version`

const upsertEntrySQL = `
	WITH next AS (UPDATE catalog_version SET version = version + 1 RETURNING version)
	INSERT INTO %s AS entry (id, document, version, updated_at)
	SELECT ?, ?::jsonb, version, ? FROM next
	ON CONFLICT (id) DO UPDATE
	SET document = excluded.document, version = excluded.version, updated_at = excluded.updated_at
	WHERE entry.document <> excluded.document`

type entryChange struct {
	Table     string
	ID        string
	Document  []byte
	Version   int64
	UpdatedAt time.Time
}

// Store persists catalog entries and keeps this replica's snapshot of them.
type Store struct {
	db          *gorm.DB
	snapshot    atomic.Pointer[Snapshot]
	updateMutex sync.Mutex
}

// LoadStore returns a Store that holds the current catalog.
func LoadStore(ctx context.Context, db *gorm.DB) (*Store, error) {
	store := &Store{db: db}
	store.snapshot.Store(newSnapshot(0))
	if _, err := store.RefreshSnapshot(ctx); err != nil {
		return nil, err
	}
	return store, nil
}

// GetSnapshot runs no query. A write on another replica appears within about refreshInterval.
func (store *Store) GetSnapshot() *Snapshot {
	return store.snapshot.Load()
}

// GetSnapshotWith refreshes the snapshot only when it lacks one of the IDs, so an ID that is still
// absent from the result does not exist. It uses its own connection: call it outside a transaction.
func (store *Store) GetSnapshotWith(ctx context.Context, studyIDs []string, branchIDs ...string) (*Snapshot, error) {
	snapshot := store.GetSnapshot()
	if slices.ContainsFunc(studyIDs, func(id string) bool { return snapshot.studies[id] == nil }) ||
		slices.ContainsFunc(branchIDs, func(id string) bool { return snapshot.branches[id] == nil }) {
		return store.RefreshSnapshot(ctx)
	}
	return snapshot, nil
}

// RefreshSnapshot returns a snapshot with every committed write, at the cost of one indexed query.
// It uses its own connection: call it outside a transaction.
func (store *Store) RefreshSnapshot(ctx context.Context) (*Snapshot, error) {
	var changes []entryChange
	if err := store.db.WithContext(ctx).Raw(selectChangesSQL, store.GetSnapshot().version).Find(&changes).Error; err != nil {
		return nil, fmt.Errorf("select catalog changes: %w", err)
	}
	store.updateMutex.Lock()
	defer store.updateMutex.Unlock()
	snapshot, err := store.GetSnapshot().applyChanges(changes)
	if err != nil {
		return nil, err
	}
	store.snapshot.Store(snapshot)
	return snapshot, nil
}

// PollChanges refreshes the snapshot until ctx ends. While PostgreSQL is unreachable the last
// snapshot stays in service.
func (store *Store) PollChanges(ctx context.Context, logger *slog.Logger) {
	ticker := time.NewTicker(refreshInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			refreshContext, cancel := context.WithTimeout(ctx, refreshTimeout)
			_, err := store.RefreshSnapshot(refreshContext)
			cancel()
			if err != nil && ctx.Err() == nil {
				logger.WarnContext(ctx, "catalog refresh failed", "error", err)
			}
		}
	}
}

// saveEntry makes document visible on this replica before it returns. Saving an identical
// document keeps the entry's version and updatedAt.
func (store *Store) saveEntry(ctx context.Context, table, id string, document any, updatedAt time.Time) error {
	encoded, err := json.Marshal(document)
	if err != nil {
		return fmt.Errorf("encode %s row %q: %w", table, id, err)
	}
	if err := store.db.WithContext(ctx).Exec(fmt.Sprintf(upsertEntrySQL, table), id, string(encoded), updatedAt).Error; err != nil {
		return fmt.Errorf("upsert %s row %q: %w", table, id, err)
	}
	_, err = store.RefreshSnapshot(ctx)
	return err
}
