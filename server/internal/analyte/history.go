package analyte

import (
	"context"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/principal"
)

const maxHistoryPoints = 500

// An order holds a study's values only while that study is ready, so no status filter is needed.
const historySQL = `
	SELECT orders.id AS order_id, study->>'studyId' AS study_id, ordered_at, branch_id, result_value AS value
	FROM orders,
		jsonb_array_elements(studies) AS study,
		jsonb_array_elements(study->'values') AS result_value
	WHERE patient_id = ? AND for_person_id = ? AND has_result AND result_value->>'analyteCode' = ?
		AND ` + principal.SessionCondition + `
	ORDER BY ordered_at DESC, orders.id DESC
	LIMIT ?`

type historyRow struct {
	OrderID   string
	StudyID   string
	OrderedAt time.Time
	BranchID  string
	Value     api.ResultValue `gorm:"serializer:json"`
}

// Handler serves the history of an analyte.
type Handler struct {
	db      *gorm.DB
	catalog *catalog.Store
}

// NewHandler returns a Handler.
func NewHandler(db *gorm.DB, catalogStore *catalog.Store) *Handler {
	return &Handler{db: db, catalog: catalogStore}
}

// GetAnalyteHistory implements GET /analyte-history.
func (h *Handler) GetAnalyteHistory(
	ctx context.Context, request api.GetAnalyteHistoryRequestObject,
) (api.GetAnalyteHistoryResponseObject, error) {
	var rows []historyRow
	caller := principal.GetPatient(ctx)
	err := h.db.WithContext(ctx).
		Raw(historySQL, caller.ID, request.Params.PersonID, request.Params.AnalyteCode, caller.SessionID, maxHistoryPoints).
		Find(&rows).Error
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
