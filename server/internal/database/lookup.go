package database

import (
	"context"

	"gorm.io/gorm"
)

// Lookup finds rows of a model by a unique text column, with one statement for concurrent calls.
type Lookup[Row any] struct {
	batcher *Batcher[*lookupCall[Row]]
}

type lookupCall[Row any] struct {
	keys      []string
	rowsByKey map[string]*Row
}

// NewLookup returns a Lookup by column, whose value getKey reads from a row.
func NewLookup[Row any](db *gorm.DB, column string, getKey func(row *Row) string) *Lookup[Row] {
	return &Lookup[Row]{NewBatcher(func(ctx context.Context, calls []*lookupCall[Row]) error {
		var keys []string
		rowsByKey := map[string]*Row{}
		for _, call := range calls {
			keys, call.rowsByKey = append(keys, call.keys...), rowsByKey
		}
		var rows []*Row
		err := db.WithContext(ctx).Where(column+" IN ?", keys).Find(&rows).Error
		for _, row := range rows {
			rowsByKey[getKey(row)] = row
		}
		return err
	})}
}

// Find returns a map with the row of each key that has one. Other calls share it: do not modify it.
func (l *Lookup[Row]) Find(ctx context.Context, keys ...string) (map[string]*Row, error) {
	call := &lookupCall[Row]{keys: keys}
	if err := l.batcher.Submit(ctx, call); err != nil {
		return nil, err
	}
	return call.rowsByKey, nil
}
