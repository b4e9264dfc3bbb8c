package database

import (
	"context"

	"github.com/segmentio/encoding/json"
	"gorm.io/gorm"
)

// BatchQuery answers concurrent calls with one statement.
type BatchQuery[Input, Row any] struct {
	db              *gorm.DB
	statement       string
	getDestinations func(row *Row) []any
	batcher         *Batcher[*queryCall[Input, Row]]
}

type queryCall[Input, Row any] struct {
	input Input
	rows  []Row
}

// NewBatchQuery returns a BatchQuery for statement, whose only argument is a JSON array of inputs.
// Its first column must be the position, from 1, of the input that a row answers. getDestinations
// returns the fields that receive the other columns.
func NewBatchQuery[Input, Row any](db *gorm.DB, statement string, getDestinations func(row *Row) []any) *BatchQuery[Input, Row] {
	query := &BatchQuery[Input, Row]{db: db, statement: statement, getDestinations: getDestinations}
	query.batcher = NewBatcher(query.runStatement)
	return query
}

// Find returns the rows that answer input.
func (q *BatchQuery[Input, Row]) Find(ctx context.Context, input Input) ([]Row, error) {
	call := &queryCall[Input, Row]{input: input}
	if err := q.batcher.Submit(ctx, call); err != nil {
		return nil, err
	}
	return call.rows, nil
}

func (q *BatchQuery[Input, Row]) runStatement(ctx context.Context, calls []*queryCall[Input, Row]) error {
	inputs := make([]Input, len(calls))
	for index, call := range calls {
		inputs[index], call.rows = call.input, nil
	}
	encodedInputs, err := json.Marshal(inputs)
	if err != nil {
		return err
	}
	cursor, err := q.db.WithContext(ctx).Raw(q.statement, string(encodedInputs)).Rows()
	if err != nil {
		return err
	}
	defer cursor.Close()

	var position int
	var row, emptyRow Row
	destinations := append([]any{&position}, q.getDestinations(&row)...)
	for cursor.Next() {
		// Decoding JSON over the previous row would overwrite the slices and pointers that it shares.
		row = emptyRow
		if err := cursor.Scan(destinations...); err != nil {
			return err
		}
		call := calls[position-1]
		call.rows = append(call.rows, row)
	}
	return cursor.Err()
}
