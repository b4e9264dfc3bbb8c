package order

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aclara.mx/server/internal/accesslog"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/principal"
	"aclara.mx/server/internal/problem"
)

// readableOrdersSQL is a FROM clause that joins each viewerInput of its JSON argument with its order,
// if the viewer may read it. The LIMIT prevents a hash join, which would scan a whole table.
const readableOrdersSQL = `
	ROWS FROM (json_to_recordset(?) AS (
		order_id text, viewer text, viewer_id uuid, session_id uuid, access_code_version integer, opened_at timestamptz
	)) WITH ORDINALITY AS input,
	LATERAL (
		SELECT ` + headerColumns + `, has_result, studies FROM orders
		WHERE id = input.order_id AND CASE input.viewer
			WHEN 'guest' THEN access_code_version = input.access_code_version
			ELSE patient_id = input.viewer_id AND ` + principal.InputSessionCondition + ` END
		LIMIT 1) AS readable`

const accessSQL = `SELECT ordinality FROM ` + readableOrdersSQL

// openSQL reads orders and logs the openings in one round trip.
const openSQL = `
	WITH found AS (SELECT * FROM ` + readableOrdersSQL + `),
	opening AS (SELECT * FROM found WHERE has_result),
	logged AS (` + accesslog.RecordFromSQL + `)
	SELECT ordinality, ` + headerColumns + `, studies FROM found`

// viewerInput is an owner or a guest who asks for one order.
type viewerInput struct {
	OrderID  string     `json:"order_id"`
	Kind     api.Viewer `json:"viewer"`
	OpenedAt time.Time  `json:"opened_at"`
	// ID and SessionID are uuid.Nil for a guest, and AccessCodeVersion is 0 for an owner.
	ID                uuid.UUID `json:"viewer_id"`
	SessionID         uuid.UUID `json:"session_id"`
	AccessCodeVersion int64     `json:"access_code_version"`
}

// getViewer returns false for the guest of an order other than orderID.
func (r *Reader) getViewer(ctx context.Context, orderID string) (viewerInput, bool) {
	if guest, isGuest := principal.GetGuest(ctx); isGuest {
		return viewerInput{OrderID: orderID, Kind: api.ViewerGuest, OpenedAt: r.now(), AccessCodeVersion: guest.AccessCodeVersion},
			guest.OrderID == orderID
	}
	owner := principal.GetPatient(ctx)
	return viewerInput{OrderID: orderID, Kind: api.ViewerOwner, OpenedAt: r.now(), ID: owner.ID, SessionID: owner.SessionID}, true
}

var (
	errOrderNotFound     = problem.NotFound("order")
	errGuestSessionEnded = problem.Unauthorized("the access code of this guest session was reissued")
)

// Open returns an order to its owner or its guest, and logs the opening if it holds a result.
func (r *Reader) Open(ctx context.Context, orderID string) (api.Order, error) {
	viewer, ok := r.getViewer(ctx, orderID)
	if !ok {
		return api.Order{}, errOrderNotFound
	}
	orders, err := r.openQuery.Find(ctx, viewer)
	switch {
	case err != nil:
		return api.Order{}, fmt.Errorf("open order %q: %w", orderID, err)
	case len(orders) == 0 && viewer.Kind == api.ViewerGuest:
		return api.Order{}, errGuestSessionEnded
	case len(orders) == 0:
		return api.Order{}, errOrderNotFound
	}
	principal.ConfirmSession(ctx)

	order := orders[0]
	if viewer.Kind == api.ViewerGuest {
		order.ForPersonID = nil
	}
	snapshot, err := GetSnapshotFor(ctx, r.catalog, order)
	if err != nil {
		return api.Order{}, err
	}
	return BuildResponse(order, snapshot), nil
}

// CanReadFiles reports whether the caller is the owner or the guest of an order.
func (r *Reader) CanReadFiles(ctx context.Context, orderID string) (bool, error) {
	viewer, ok := r.getViewer(ctx, orderID)
	if !ok {
		return false, nil
	}
	matches, err := r.accessQuery.Find(ctx, viewer)
	if err != nil {
		return false, fmt.Errorf("check access to order %q: %w", orderID, err)
	}
	if len(matches) == 0 && viewer.Kind == api.ViewerGuest {
		return false, errGuestSessionEnded
	}
	return len(matches) > 0, nil
}
