package order

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"aclara.mx/server/internal/accesslog"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/paging"
	"aclara.mx/server/internal/principal"
	"aclara.mx/server/internal/problem"
)

const (
	headerColumns  = "id, folio, for_person_id, person_name, branch_id, ordered_at"
	ownerCondition = "patient_id = ? AND " + principal.SessionCondition
)

// listColumns come from orders_patient_idx alone, unless an order's summaries are too long for it.
const listColumns = headerColumns + `,
	coalesce(indexed_summaries, (SELECT study_summaries FROM orders AS whole WHERE whole.id = orders.id)) AS study_summaries`

// openOrderSQL reads an order and logs the opening in one round trip. Its placeholders are the order
// ID, those of the viewer's condition (the %s), and the viewer, viewer ID and time of the opening.
const openOrderSQL = `
	WITH found AS (SELECT ` + headerColumns + `, has_result, studies FROM orders WHERE id = ? AND %s),
	opening AS (
		SELECT id AS order_id, ?::text AS viewer, ?::uuid AS viewer_id, ?::timestamptz AS opened_at
		FROM found WHERE has_result),
	logged AS (` + accesslog.RecordFromSQL + `)
	SELECT ` + headerColumns + `, studies FROM found`

// viewer is the caller of a request that both owners and guests may make.
type viewer struct {
	kind api.Viewer
	// id is uuid.Nil for a guest.
	id uuid.UUID
	// condition, with its arguments, selects the rows of orders that the viewer may read.
	condition string
	arguments []any
}

// getViewer returns false for the guest of an order other than orderID.
func getViewer(ctx context.Context, orderID string) (viewer, bool) {
	if guest, isGuest := principal.GetGuest(ctx); isGuest {
		return viewer{api.ViewerGuest, uuid.Nil, "access_code_version = ?", []any{guest.AccessCodeVersion}}, guest.OrderID == orderID
	}
	owner := principal.GetPatient(ctx)
	return viewer{api.ViewerOwner, owner.ID, ownerCondition, []any{owner.ID, owner.SessionID}}, true
}

var (
	errOrderNotFound     = problem.NotFound("order")
	errGuestSessionEnded = problem.Unauthorized("the access code of this guest session was reissued")
)

// List returns one page of a patient's orders, newest first.
func (s *Service) List(ctx context.Context, owner principal.Patient, params api.ListOrdersParams) (api.OrderPage, error) {
	page, err := paging.Parse[string](params.Cursor, params.Limit)
	if err != nil {
		return api.OrderPage{}, err
	}
	query := s.DB.WithContext(ctx).Select(listColumns).Where(ownerCondition, owner.ID, owner.SessionID)
	if params.PersonID != nil {
		query = query.Where("for_person_id = ?", *params.PersonID)
	}
	var orders []Order
	if err := query.Scopes(page.Descending("ordered_at", "id")).Find(&orders).Error; err != nil {
		return api.OrderPage{}, fmt.Errorf("select orders: %w", err)
	}
	if len(orders) > 0 {
		principal.ConfirmSession(ctx)
	}
	orders, nextCursor := paging.Trim(page, orders, func(order Order) (time.Time, string) { return order.OrderedAt, order.ID })

	snapshot, err := GetSnapshotFor(ctx, s.Catalog, orders...)
	if err != nil {
		return api.OrderPage{}, err
	}
	items := make([]api.OrderSummary, len(orders))
	for index, order := range orders {
		items[index] = buildSummary(order, snapshot)
	}
	return api.OrderPage{Items: items, NextCursor: nextCursor}, nil
}

// Open returns an order to its owner or its guest, and logs the opening if it holds a result.
func (s *Service) Open(ctx context.Context, orderID string) (api.Order, error) {
	viewer, ok := getViewer(ctx, orderID)
	if !ok {
		return api.Order{}, errOrderNotFound
	}
	var order Order
	arguments := slices.Concat([]any{orderID}, viewer.arguments, []any{viewer.kind, viewer.id, s.Now()})
	result := s.DB.WithContext(ctx).Raw(fmt.Sprintf(openOrderSQL, viewer.condition), arguments...).Find(&order)
	if result.Error != nil {
		return api.Order{}, fmt.Errorf("open order %q: %w", orderID, result.Error)
	}
	if viewer.kind == api.ViewerGuest {
		if result.RowsAffected == 0 {
			return api.Order{}, errGuestSessionEnded
		}
		order.ForPersonID = nil
	}
	if result.RowsAffected == 0 {
		return api.Order{}, errOrderNotFound
	}
	principal.ConfirmSession(ctx)
	snapshot, err := GetSnapshotFor(ctx, s.Catalog, order)
	if err != nil {
		return api.Order{}, err
	}
	return BuildResponse(order, snapshot), nil
}

// CanReadFiles reports whether the caller is the owner or the guest of an order.
func (s *Service) CanReadFiles(ctx context.Context, orderID string) (bool, error) {
	viewer, ok := getViewer(ctx, orderID)
	if !ok {
		return false, nil
	}
	var matchCount int64
	err := s.DB.WithContext(ctx).Model(&Order{}).Where("id = ?", orderID).Where(viewer.condition, viewer.arguments...).Count(&matchCount).Error
	if err != nil {
		return false, fmt.Errorf("check access to order %q: %w", orderID, err)
	}
	if matchCount == 0 && viewer.kind == api.ViewerGuest {
		return false, errGuestSessionEnded
	}
	return matchCount > 0, nil
}

// GetSnapshotFor returns a catalog snapshot that holds the branches and studies of orders.
func GetSnapshotFor(ctx context.Context, store *catalog.Store, orders ...Order) (*catalog.Snapshot, error) {
	var studyIDs, branchIDs []string
	for _, order := range orders {
		branchIDs = append(branchIDs, order.BranchID)
		// A query selects either of the two columns.
		for _, study := range order.StudySummaries {
			studyIDs = append(studyIDs, study.StudyID)
		}
		for _, study := range order.Studies {
			studyIDs = append(studyIDs, study.StudyID)
		}
	}
	return store.GetSnapshotWith(ctx, studyIDs, branchIDs...)
}
