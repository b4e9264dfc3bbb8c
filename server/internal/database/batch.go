package database

import (
	"context"
	"sync"
	"time"

	"github.com/segmentio/encoding/json"
	"gorm.io/gorm"
)

const (
	// maxBatchSize bounds how many calls wait for one connection when the disk or the network is slow.
	maxBatchSize = 8
	// batchTimeout replaces the callers' deadlines, so that one caller's cancellation fails no other.
	batchTimeout = 8 * time.Second
)

// BatchQuery answers concurrent calls with one statement, which saves each its round trip and commit.
// A call is sent at once if no batch is running, and otherwise when one ends or its own is full.
// Nothing is cached: every call is answered by a statement that started after it.
type BatchQuery[Input, Row any] struct {
	db         *gorm.DB
	statement  string
	listFields func(row *Row) []any

	mutex        sync.Mutex
	waitingCalls []*batchCall[Input, Row]
	runningCount int
}

type batchCall[Input, Row any] struct {
	ctx   context.Context
	input Input
	rows  []Row
	done  chan error
}

// NewBatchQuery returns a BatchQuery for statement, whose only argument is a JSON array of inputs.
// Its first column must be the position, from 1, of the input that a row answers. listFields returns
// the destinations of the other columns.
func NewBatchQuery[Input, Row any](db *gorm.DB, statement string, listFields func(row *Row) []any) *BatchQuery[Input, Row] {
	return &BatchQuery[Input, Row]{db: db, statement: statement, listFields: listFields}
}

// Find returns the rows that answer input.
func (q *BatchQuery[Input, Row]) Find(ctx context.Context, input Input) ([]Row, error) {
	call := &batchCall[Input, Row]{ctx: ctx, input: input, done: make(chan error, 1)}
	q.mutex.Lock()
	q.waitingCalls = append(q.waitingCalls, call)
	if q.runningCount == 0 || len(q.waitingCalls) == maxBatchSize {
		q.runningCount++
		go q.runBatches(q.waitingCalls)
		q.waitingCalls = nil
	}
	q.mutex.Unlock()

	select {
	case err := <-call.done:
		if err != nil {
			return nil, err
		}
		return call.rows, nil
	case <-ctx.Done():
		return nil, ctx.Err()
	}
}

// runBatches answers calls, and then those that arrived meanwhile, until none is waiting.
func (q *BatchQuery[Input, Row]) runBatches(calls []*batchCall[Input, Row]) {
	for len(calls) > 0 {
		q.answerCalls(calls)

		q.mutex.Lock()
		calls, q.waitingCalls = q.waitingCalls, nil
		if len(calls) == 0 {
			q.runningCount--
		}
		q.mutex.Unlock()
	}
}

func (q *BatchQuery[Input, Row]) answerCalls(calls []*batchCall[Input, Row]) {
	err := q.runStatement(calls)
	for index, call := range calls {
		if err != nil && len(calls) > 1 && !IsTransient(err) {
			// One input or stored row may be the cause, and must fail only its own call.
			call.rows = nil
			q.answerCalls(calls[index : index+1])
		} else {
			call.done <- err
		}
	}
}

func (q *BatchQuery[Input, Row]) runStatement(calls []*batchCall[Input, Row]) error {
	inputs := make([]Input, len(calls))
	for index, call := range calls {
		inputs[index] = call.input
	}
	encodedInputs, err := json.Marshal(inputs)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(calls[0].ctx), batchTimeout)
	defer cancel()
	cursor, err := q.db.WithContext(ctx).Raw(q.statement, string(encodedInputs)).Rows()
	if err != nil {
		return err
	}
	defer cursor.Close()

	var position int
	var row, emptyRow Row
	fields := append([]any{&position}, q.listFields(&row)...)
	for cursor.Next() {
		// Decoding JSON over the previous row would overwrite the slices and pointers that it shares.
		row = emptyRow
		if err := cursor.Scan(fields...); err != nil {
			return err
		}
		call := calls[position-1]
		call.rows = append(call.rows, row)
	}
	return cursor.Err()
}
