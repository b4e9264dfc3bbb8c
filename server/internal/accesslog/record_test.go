package accesslog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/accesslog"
	"aclara.mx/server/internal/apitest"
)

func TestRecordFromSQL_CollapsesRepeatsWithinOneStatement(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)

	result := s.DB.Exec(`
		WITH opening (order_id, viewer, viewer_id, opened_at) AS (
			SELECT 'order-1', 'owner', ?::uuid, now() + seconds * interval '1 second' FROM generate_series(1, 2) AS seconds)`+
		accesslog.RecordFromSQL, s.NewPatient().ID)

	require.NoError(t, result.Error)
	assert.EqualValues(t, 1, result.RowsAffected)
}
