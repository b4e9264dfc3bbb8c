package database_test

import (
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/database"
)

const parallelCallCount = 100

// quotientsSQL returns 840 divided by each divisor, row_count times.
const quotientsSQL = `
	SELECT ordinality, json_build_array(840 / divisor)
	FROM ROWS FROM (json_to_recordset(?) AS (divisor integer, row_count integer)) WITH ORDINALITY, generate_series(1, row_count)`

type quotientInput struct {
	Divisor  int `json:"divisor"`
	RowCount int `json:"row_count"`
}

func newQuotientQuery(t *testing.T) *database.BatchQuery[quotientInput, []int] {
	return database.NewBatchQuery[quotientInput](apitest.New(t).DB, quotientsSQL, func(row *[]int) []any {
		return []any{database.JSONField{Destination: row}}
	})
}

func runParallelCalls(call func(index int)) {
	var callers sync.WaitGroup
	for index := range parallelCallCount {
		callers.Go(func() { call(index) })
	}
	callers.Wait()
}

func TestBatchQuery_GivesEachCallOnlyItsOwnRows(t *testing.T) {
	t.Parallel()
	query := newQuotientQuery(t)

	runParallelCalls(func(index int) {
		input := quotientInput{Divisor: index + 1, RowCount: index%3 + 1}

		actual, err := query.Find(t.Context(), input)

		assert.NoError(t, err)
		assert.Equal(t, slices.Repeat([][]int{{840 / input.Divisor}}, input.RowCount), actual)
	})
}

func TestBatchQuery_RepeatsNoRowOfAFailedBatch(t *testing.T) {
	t.Parallel()
	query := newQuotientQuery(t)

	runParallelCalls(func(index int) {
		divisor := index % 5

		actual, err := query.Find(t.Context(), quotientInput{Divisor: divisor, RowCount: 1})

		if divisor == 0 {
			assert.ErrorContains(t, err, "division by zero")
		} else {
			assert.Equal(t, [][]int{{840 / divisor}}, actual)
		}
	})
}
