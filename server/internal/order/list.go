package order

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/paging"
	"aclara.mx/server/internal/principal"
)

// listSQL reads orders_patient_idx alone, unless an order's summaries are too long for it.
const listSQL = `
	SELECT input.ordinality, page.*
	FROM ROWS FROM (json_to_recordset(?) AS (
		patient_id uuid, session_id uuid, person_id uuid, after_time timestamptz, after_id text, row_limit integer
	)) WITH ORDINALITY AS input,
	LATERAL (
		SELECT ` + headerColumns + `,
			coalesce(indexed_summaries, (SELECT study_summaries FROM orders AS whole WHERE whole.id = orders.id))
		FROM orders
		WHERE patient_id = input.patient_id AND ` + principal.InputSessionCondition + `
			AND (input.person_id IS NULL OR for_person_id = input.person_id)
			AND (ordered_at, id) < (coalesce(input.after_time, 'infinity'), input.after_id)
		ORDER BY ordered_at DESC, id DESC
		LIMIT input.row_limit) AS page
	ORDER BY input.ordinality, ordered_at DESC, id DESC`

type listInput struct {
	PatientID uuid.UUID  `json:"patient_id"`
	SessionID uuid.UUID  `json:"session_id"`
	PersonID  *uuid.UUID `json:"person_id"`
	AfterTime *time.Time `json:"after_time"`
	AfterID   string     `json:"after_id"`
	RowLimit  int        `json:"row_limit"`
}

// List returns one page of a patient's orders, newest first.
func (r *Reader) List(ctx context.Context, owner principal.Patient, params api.ListOrdersParams) (api.OrderPage, error) {
	page, err := paging.Parse[string](params.Cursor, params.Limit)
	if err != nil {
		return api.OrderPage{}, err
	}
	input := listInput{PatientID: owner.ID, SessionID: owner.SessionID, PersonID: params.PersonID, RowLimit: page.GetRowLimit()}
	if page.After != nil {
		input.AfterTime, input.AfterID = &page.After.Time, page.After.ID
	}
	orders, err := r.listQuery.Find(ctx, input)
	if err != nil {
		return api.OrderPage{}, fmt.Errorf("select orders: %w", err)
	}
	if len(orders) > 0 {
		principal.ConfirmSession(ctx)
	}
	orders, nextCursor := paging.Trim(page, orders, func(order Order) (time.Time, string) { return order.OrderedAt, order.ID })

	snapshot, err := GetSnapshotFor(ctx, r.catalog, orders...)
	if err != nil {
		return api.OrderPage{}, err
	}
	items := make([]api.OrderSummary, len(orders))
	for index, order := range orders {
		items[index] = buildSummary(order, snapshot)
	}
	return api.OrderPage{Items: items, NextCursor: nextCursor}, nil
}
