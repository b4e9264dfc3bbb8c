package database

import (
	"context"
	"maps"
	"slices"

	"gorm.io/gorm"
)

// Lookup finds rows of a model by a unique text column, with one statement for concurrent calls.
type Lookup[Row any] struct {
	db      *gorm.DB
	column  string
	getKey  func(row *Row) string
	batcher *Batcher[map[string]*Row]
}

// NewLookup returns a Lookup by column, whose value getKey reads from a row.
func NewLookup[Row any](db *gorm.DB, column string, getKey func(row *Row) string) *Lookup[Row] {
	lookup := &Lookup[Row]{db: db, column: column, getKey: getKey}
	lookup.batcher = NewBatcher(lookup.runStatement)
	return lookup
}

// Find returns the row of each key, or nil for a key that has none. Concurrent calls may share a
// row, so callers must not modify it.
func (l *Lookup[Row]) Find(ctx context.Context, keys ...string) (map[string]*Row, error) {
	rowsByKey := make(map[string]*Row, len(keys))
	for _, key := range keys {
		rowsByKey[key] = nil
	}
	if err := l.batcher.Submit(ctx, rowsByKey); err != nil {
		return nil, err
	}
	return rowsByKey, nil
}

// runStatement fills in each call's map, whose keys are the requested ones.
func (l *Lookup[Row]) runStatement(ctx context.Context, calls []map[string]*Row) error {
	var keys []string
	for _, rowsByKey := range calls {
		keys = slices.AppendSeq(keys, maps.Keys(rowsByKey))
	}
	var rows []*Row
	if err := l.db.WithContext(ctx).Where(l.column+" IN ?", keys).Find(&rows).Error; err != nil {
		return err
	}
	for _, row := range rows {
		key := l.getKey(row)
		for _, rowsByKey := range calls {
			if _, isRequested := rowsByKey[key]; isRequested {
				rowsByKey[key] = row
			}
		}
	}
	return nil
}
