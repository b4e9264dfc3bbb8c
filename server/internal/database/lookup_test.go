package database_test

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/database"
)

type number struct{ Text string }

func TestLookup_GivesEachCallOnlyTheRowsOfItsKeys(t *testing.T) {
	t.Parallel()
	db := apitest.New(t).DB
	require.NoError(t, db.Exec(`CREATE TABLE numbers AS SELECT generate_series(0, 99)::text AS text`).Error)
	lookup := database.NewLookup(db, "text", func(row *number) string { return row.Text })

	runParallelCalls(func(index int) {
		key := strconv.Itoa(index)

		actual, err := lookup.Find(t.Context(), key, "missing")

		assert.NoError(t, err)
		assert.Equal(t, map[string]*number{key: {Text: key}, "missing": nil}, actual)
	})
}
