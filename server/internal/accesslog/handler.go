package accesslog

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/paging"
	"aclara.mx/server/internal/principal"
)

type entryRow struct {
	ID         uuid.UUID
	OrderID    string
	Folio      string
	PersonName string
	Viewer     api.Viewer
	OpenedAt   time.Time
}

// Handler serves the access log.
type Handler struct {
	db *gorm.DB
}

// NewHandler returns a Handler.
func NewHandler(db *gorm.DB) *Handler {
	return &Handler{db: db}
}

// ListAccessLog implements GET /access-log. It includes what guests opened before an order was linked.
func (h *Handler) ListAccessLog(
	ctx context.Context, request api.ListAccessLogRequestObject,
) (api.ListAccessLogResponseObject, error) {
	page, err := paging.Parse[uuid.UUID](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	var rows []entryRow
	err = h.db.WithContext(ctx).
		Table("access_log").
		Select("access_log.id, order_id, folio, person_name, viewer, opened_at").
		Joins("JOIN orders ON orders.id = order_id").
		Where("patient_id = ?", principal.GetPatient(ctx).ID).
		Scopes(page.Descending("opened_at", "access_log.id")).
		Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list access log: %w", err)
	}
	rows, nextCursor := paging.Trim(page, rows, func(row entryRow) (time.Time, uuid.UUID) { return row.OpenedAt, row.ID })

	entries := make([]api.AccessLogEntry, len(rows))
	for index, row := range rows {
		entries[index] = api.AccessLogEntry{
			ID:         row.ID.String(),
			OrderID:    row.OrderID,
			Folio:      row.Folio,
			PersonName: row.PersonName,
			Viewer:     row.Viewer,
			OpenedAt:   row.OpenedAt.UTC(),
		}
	}
	return api.ListAccessLog200JSONResponse{Items: entries, NextCursor: nextCursor}, nil
}
