package analyte

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/database"
	"aclara.mx/server/internal/principal"
)

// historySQL returns the newest 500 points. It reads analyte_points_history_idx alone, unless a
// value is too long for it.
const historySQL = `
	SELECT input.ordinality, order_id, study_id, ordered_at, branch_id,
		coalesce(indexed_value, (SELECT studies->study_index->'values'->value_index FROM orders WHERE id = order_id))
	FROM ROWS FROM (json_to_recordset(?) AS (patient_id uuid, session_id uuid, person_id uuid, analyte_code text))
		WITH ORDINALITY AS input,
	LATERAL (
		SELECT * FROM analyte_points
		WHERE patient_id = input.patient_id AND ` + principal.InputSessionCondition + `
			AND for_person_id = input.person_id AND analyte_code = input.analyte_code
		ORDER BY ordered_at DESC, order_id DESC, study_index, value_index
		LIMIT 500) AS point
	ORDER BY input.ordinality, ordered_at DESC, order_id DESC, study_index, value_index`

type historyInput struct {
	PatientID   uuid.UUID `json:"patient_id"`
	SessionID   uuid.UUID `json:"session_id"`
	PersonID    uuid.UUID `json:"person_id"`
	AnalyteCode string    `json:"analyte_code"`
}

type historyRow struct {
	OrderID   string
	StudyID   string
	OrderedAt time.Time
	BranchID  string
	Value     api.ResultValue
}

func (r *historyRow) getDestinations() []any {
	return []any{&r.OrderID, &r.StudyID, &r.OrderedAt, &r.BranchID, database.JSONField{Destination: &r.Value}}
}

// Handler serves the history of an analyte.
type Handler struct {
	query   *database.BatchQuery[historyInput, historyRow]
	catalog *catalog.Store
}

// NewHandler returns a Handler.
func NewHandler(db *gorm.DB, catalogStore *catalog.Store) *Handler {
	return &Handler{query: database.NewBatchQuery[historyInput](db, historySQL, (*historyRow).getDestinations), catalog: catalogStore}
}

// GetAnalyteHistory implements GET /analyte-history.
func (h *Handler) GetAnalyteHistory(
	ctx context.Context, request api.GetAnalyteHistoryRequestObject,
) (api.GetAnalyteHistoryResponseObject, error) {
	caller := principal.GetPatient(ctx)
	rows, err := h.query.Find(ctx, historyInput{
		PatientID: caller.ID, SessionID: caller.SessionID, PersonID: request.Params.PersonID, AnalyteCode: request.Params.AnalyteCode,
	})
	if err != nil {
		return nil, fmt.Errorf("read analyte history: %w", err)
	}
	if len(rows) > 0 {
		principal.ConfirmSession(ctx)
	}
	branchIDs := make([]string, len(rows))
	for index, row := range rows {
		branchIDs[index] = row.BranchID
	}
	snapshot, err := h.catalog.GetSnapshotWith(ctx, nil, branchIDs...)
	if err != nil {
		return nil, err
	}
	return api.GetAnalyteHistory200JSONResponse{Series: groupByUnit(rows, snapshot)}, nil
}

// unitReplacer joins only spellings that cannot be different units: "mg/dl" is "mg/dL", but "mU"
// is not "MU".
var unitReplacer = strings.NewReplacer(" ", "", "l", "L", "\u03bc", "\u00b5")

func groupByUnit(rows []historyRow, snapshot *catalog.Snapshot) []api.AnalyteSeries {
	series := []api.AnalyteSeries{}
	indexByUnit := map[string]int{}
	for _, row := range rows {
		unit := unitReplacer.Replace(getText(row.Value.Unit))
		index, exists := indexByUnit[unit]
		if !exists {
			index = len(series)
			indexByUnit[unit] = index
			series = append(series, api.AnalyteSeries{Unit: row.Value.Unit})
		}
		// The order feed accepts only published branches, and none is ever deleted.
		branch, _ := snapshot.FindBranch(row.BranchID)
		series[index].Points = append(series[index].Points, api.AnalytePoint{
			OrderID: row.OrderID, StudyID: row.StudyID, Date: row.OrderedAt.UTC(), TimeZone: branch.TimeZone, Value: row.Value,
		})
	}
	return series
}
