package paging_test

import (
	"encoding/base64"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/paging"
	"aclara.mx/server/internal/problem"
)

type row struct {
	ID        int64
	CreatedAt time.Time
}

// readPages pages through IDs 1 to 6, where 1–3 share one microsecond and 4–6 the next.
func readPages(t *testing.T, buildScope func(paging.Page[int64], string, string) func(*gorm.DB) *gorm.DB) (pages [][]int64) {
	db := apitest.New(t).DB
	require.NoError(t, db.Exec(`
		CREATE TABLE rows AS
		SELECT id, timestamptz '2027-03-01 15:00Z' + (id - 1) / 3 * interval '1 microsecond' AS created_at
		FROM generate_series(1::bigint, 6) id`).Error)
	var cursor *string
	for {
		page, err := paging.Parse[int64](cursor, new(2))
		require.NoError(t, err)
		var rows []row
		require.NoError(t, db.Scopes(buildScope(page, "created_at", "id")).Find(&rows).Error)
		rows, cursor = paging.Trim(page, rows, func(row row) (time.Time, int64) { return row.CreatedAt, row.ID })
		require.Len(t, rows, 2)
		if pages = append(pages, []int64{rows[0].ID, rows[1].ID}); cursor == nil {
			return pages
		}
	}
}

func TestDescending_VisitsRowsWithEqualTimesOnce(t *testing.T) {
	assert.Equal(t, [][]int64{{6, 5}, {4, 3}, {2, 1}}, readPages(t, paging.Page[int64].Descending))
}

func TestAscending_VisitsRowsWithEqualTimesOnce(t *testing.T) {
	assert.Equal(t, [][]int64{{1, 2}, {3, 4}, {5, 6}}, readPages(t, paging.Page[int64].Ascending))
}

func TestParse_DefaultsToTheFirstTwentyRows(t *testing.T) {
	actual, err := paging.Parse[string](nil, nil)

	require.NoError(t, err)
	assert.Equal(t, paging.Page[string]{Limit: 20}, actual)
}

func TestParse_RejectsAnIDOfAnotherType(t *testing.T) {
	cursor := base64.RawURLEncoding.EncodeToString([]byte(`{"t":"2027-03-01T15:00:00Z","i":"order-1"}`))

	_, err := paging.Parse[uuid.UUID](&cursor, nil)

	assert.True(t, problem.HasCode(err, api.ErrorCodeInvalidRequest), "actual: %v", err)
}

func TestParse_RejectsATimeThatPostgreSQLCannotParse(t *testing.T) {
	for _, timestamp := range []string{"0000-03-01T15:00:00Z", "2027-03-01T15:00:00+23:00"} {
		cursor := base64.RawURLEncoding.EncodeToString([]byte(`{"t":"` + timestamp + `","i":"order-1"}`))

		_, err := paging.Parse[string](&cursor, nil)

		assert.True(t, problem.HasCode(err, api.ErrorCodeInvalidRequest), "timestamp: %s", timestamp)
	}
}

func FuzzParse_YieldsOnlyIDsThatPostgreSQLAccepts(f *testing.F) {
	f.Add(`{"t":"2027-03-01T15:00:00Z","i":"order-1"}`)
	f.Add(`{"t":"2027-03-01T15:00:00Z","i":"\u0000"}`)
	f.Add("null")
	f.Fuzz(func(t *testing.T, content string) {
		page, err := paging.Parse[string](new(base64.RawURLEncoding.EncodeToString([]byte(content))), nil)
		if err != nil {
			assert.True(t, problem.HasCode(err, api.ErrorCodeInvalidRequest))
		} else if page.After != nil {
			assert.NotContains(t, page.After.ID, "\x00")
		}
	})
}
