// Package accesslog records who opened an order's results, and lists those openings for its owner.
package accesslog

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
)

// Opening is one viewer's access to the results of one order.
type Opening struct {
	OrderID string
	Viewer  api.Viewer
	// ViewerID is the patient's ID, the doctor link's ID, or uuid.Nil for a guest.
	ViewerID uuid.UUID
	OpenedAt time.Time
}

// RecordFromSQL logs the rows of a CTE named opening (order_id, viewer, viewer_id, opened_at), so
// that a read can log itself in its own round trip. Repeats within five minutes add no entry. The
// scalar subquery prevents the hash join over the whole log that NOT EXISTS would allow.
const RecordFromSQL = `
	INSERT INTO access_log (order_id, viewer, viewer_id, opened_at)
	SELECT DISTINCT ON (order_id, viewer_id) order_id, viewer, viewer_id, opened_at FROM opening
	WHERE (
		SELECT true FROM access_log AS recent
		WHERE recent.order_id = opening.order_id AND recent.viewer_id = opening.viewer_id
			AND recent.opened_at > opening.opened_at - interval '5 minutes'
		LIMIT 1) IS NULL
	ON CONFLICT DO NOTHING`

// Record logs one opening.
func Record(db *gorm.DB, opening Opening) error {
	err := db.Exec(`
		WITH opening (order_id, viewer, viewer_id, opened_at) AS (
			VALUES (?::text, ?::text, ?::uuid, ?::timestamptz))`+RecordFromSQL,
		opening.OrderID, opening.Viewer, opening.ViewerID, opening.OpenedAt).Error
	if err != nil {
		return fmt.Errorf("record opening of order %q: %w", opening.OrderID, err)
	}
	return nil
}
