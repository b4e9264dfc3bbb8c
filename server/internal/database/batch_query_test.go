package database_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/database"
)

const fullBatchSize = 8

// quotientsSQL returns 840 divided by each divisor, once per row_count. It waits for its input's
// advisory lock, if it has one.
const quotientsSQL = `
	SELECT ordinality, json_build_array(840 / divisor), statement_timestamp()
	FROM ROWS FROM (json_to_recordset(?) AS (divisor integer, row_count integer, lock_key bigint)) WITH ORDINALITY,
		pg_advisory_xact_lock_shared(lock_key), generate_series(1, row_count)`

type quotientInput struct {
	Divisor  int  `json:"divisor"`
	RowCount int  `json:"row_count"`
	LockKey  *int `json:"lock_key"`
}

type quotientRow struct {
	quotients     []int
	statementTime time.Time
}

type quotientQuery = database.BatchQuery[quotientInput, quotientRow]

func newQuotientQuery(t *testing.T) (*quotientQuery, *gorm.DB) {
	db := apitest.New(t).DB
	return database.NewBatchQuery[quotientInput](db, quotientsSQL, func(row *quotientRow) []any {
		return []any{database.JSONField{Destination: &row.quotients}, &row.statementTime}
	}), db
}

// blockBatch keeps one batch running until the test ends.
func blockBatch(t *testing.T, query *quotientQuery, db *gorm.DB) {
	tx := db.Begin()
	t.Cleanup(func() { tx.Rollback() })
	require.NoError(t, tx.Exec(`SELECT pg_advisory_xact_lock(1)`).Error)
	abandonCall(query, quotientInput{Divisor: 1, LockKey: new(1)})
}

// abandonCall submits input for a caller that has already given up, and so returns at once.
func abandonCall(query *quotientQuery, input quotientInput) {
	ctx, cancel := context.WithCancel(context.Background())
	cancel()
	_, _ = query.Find(ctx, input)
}

// findInParallel returns the rows and the error of each input.
func findInParallel(t *testing.T, query *quotientQuery, inputs []quotientInput) ([][]quotientRow, []error) {
	rows, errs := make([][]quotientRow, len(inputs)), make([]error, len(inputs))
	var callers sync.WaitGroup
	for index, input := range inputs {
		callers.Go(func() { rows[index], errs[index] = query.Find(t.Context(), input) })
	}
	callers.Wait()
	return rows, errs
}

// newInputs returns inputs with the divisors from 1 to count, each asking for one row.
func newInputs(count int) []quotientInput {
	inputs := make([]quotientInput, count)
	for index := range inputs {
		inputs[index] = quotientInput{Divisor: index + 1, RowCount: 1}
	}
	return inputs
}

func TestBatchQuery_AnswersAFullBatchWithOneStatement(t *testing.T) {
	t.Parallel()
	query, db := newQuotientQuery(t)
	blockBatch(t, query, db)

	rows, _ := findInParallel(t, query, newInputs(fullBatchSize))

	for _, callRows := range rows {
		require.Len(t, callRows, 1)
		assert.Equal(t, rows[0][0].statementTime, callRows[0].statementTime)
	}
}

func TestBatchQuery_GivesEachCallOnlyItsOwnRows(t *testing.T) {
	t.Parallel()
	query, db := newQuotientQuery(t)
	blockBatch(t, query, db)
	inputs := newInputs(fullBatchSize)
	for index := range inputs {
		inputs[index].RowCount = index % 3
	}

	rows, errs := findInParallel(t, query, inputs)

	for index, input := range inputs {
		require.NoError(t, errs[index])
		assert.Len(t, rows[index], input.RowCount)
		for _, row := range rows[index] {
			assert.Equal(t, []int{840 / input.Divisor}, row.quotients)
		}
	}
}

func TestBatchQuery_AnswersEveryCallOfPartialBatches(t *testing.T) {
	t.Parallel()
	query, _ := newQuotientQuery(t)

	rows, _ := findInParallel(t, query, newInputs(10*fullBatchSize+3))

	for index, callRows := range rows {
		require.Len(t, callRows, 1)
		assert.Equal(t, []int{840 / (index + 1)}, callRows[0].quotients)
	}
}

func TestBatchQuery_FailsOnlyTheCallThatCausesAnError(t *testing.T) {
	t.Parallel()
	query, db := newQuotientQuery(t)
	blockBatch(t, query, db)
	inputs := newInputs(fullBatchSize)
	inputs[0].Divisor = 0

	rows, errs := findInParallel(t, query, inputs)

	require.ErrorContains(t, errs[0], "division by zero")
	for _, callRows := range rows[1:] {
		assert.Len(t, callRows, 1)
	}
}

func TestBatchQuery_IgnoresTheCancellationOfAnotherCall(t *testing.T) {
	t.Parallel()
	query, db := newQuotientQuery(t)
	blockBatch(t, query, db)
	abandonCall(query, quotientInput{Divisor: 1, RowCount: 1})

	_, errs := findInParallel(t, query, newInputs(fullBatchSize-1))

	assert.Equal(t, make([]error, fullBatchSize-1), errs)
}

func TestBatchQuery_ReturnsAtTheCallersDeadline(t *testing.T) {
	t.Parallel()
	query, db := newQuotientQuery(t)
	blockBatch(t, query, db)
	ctx, cancel := context.WithTimeout(t.Context(), time.Millisecond)
	defer cancel()

	_, err := query.Find(ctx, quotientInput{Divisor: 1, RowCount: 1})

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}
