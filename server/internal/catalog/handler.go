package catalog

import (
	"context"
	"time"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/problem"
)

const labProfileID = "lab"

// Handler serves the public catalog routes and their feed routes.
type Handler struct {
	store *Store
	now   func() time.Time
}

// NewHandler returns a Handler that reads and writes store.
func NewHandler(store *Store, now func() time.Time) *Handler {
	return &Handler{store: store, now: now}
}

// ListStudies implements GET /studies.
func (h *Handler) ListStudies(context.Context, api.ListStudiesRequestObject) (api.ListStudiesResponseObject, error) {
	return h.store.GetSnapshot().getStudiesResponse()
}

// ListBranches implements GET /branches.
func (h *Handler) ListBranches(context.Context, api.ListBranchesRequestObject) (api.ListBranchesResponseObject, error) {
	return h.store.GetSnapshot().getBranchesResponse()
}

// GetGuide implements GET /guide.
func (h *Handler) GetGuide(context.Context, api.GetGuideRequestObject) (api.GetGuideResponseObject, error) {
	return h.store.GetSnapshot().getGuideResponse()
}

// PublishStudy implements PUT /lab/studies/{studyId}.
func (h *Handler) PublishStudy(ctx context.Context, request api.PublishStudyRequestObject) (api.PublishStudyResponseObject, error) {
	snapshot, err := h.store.GetSnapshotWith(ctx, request.Body.IncludedStudyIds)
	if err != nil {
		return nil, err
	}
	if err := validateIncludedStudies(snapshot, request.StudyID, request.Body.IncludedStudyIds); err != nil {
		return nil, err
	}
	if err := normalizeStudy(request.Body); err != nil {
		return nil, err
	}
	return api.PublishStudy204Response{}, h.store.saveEntry(ctx, studiesTable, request.StudyID, request.Body, h.now())
}

// PublishBranch implements PUT /lab/branches/{branchId}.
func (h *Handler) PublishBranch(ctx context.Context, request api.PublishBranchRequestObject) (api.PublishBranchResponseObject, error) {
	if err := normalizeBranch(request.Body); err != nil {
		return nil, err
	}
	return api.PublishBranch204Response{}, h.store.saveEntry(ctx, branchesTable, request.BranchID, request.Body, h.now())
}

// PublishArticle implements PUT /lab/articles/{articleId}.
func (h *Handler) PublishArticle(ctx context.Context, request api.PublishArticleRequestObject) (api.PublishArticleResponseObject, error) {
	if err := normalizeArticle(request.Body); err != nil {
		return nil, err
	}
	return api.PublishArticle204Response{}, h.store.saveEntry(ctx, articlesTable, request.ArticleID, request.Body, h.now())
}

// DeleteArticle implements DELETE /lab/articles/{articleId}.
func (h *Handler) DeleteArticle(ctx context.Context, request api.DeleteArticleRequestObject) (api.DeleteArticleResponseObject, error) {
	snapshot, err := h.store.RefreshSnapshot(ctx)
	if err != nil {
		return nil, err
	}
	if snapshot.articles[request.ArticleID] == nil {
		return nil, problem.NotFound("article")
	}
	return api.DeleteArticle204Response{}, h.store.saveEntry(ctx, articlesTable, request.ArticleID, nil, h.now())
}

// PublishLabProfile implements PUT /lab/profile.
func (h *Handler) PublishLabProfile(ctx context.Context, request api.PublishLabProfileRequestObject) (api.PublishLabProfileResponseObject, error) {
	if err := normalizeLabProfile(request.Body); err != nil {
		return nil, err
	}
	return api.PublishLabProfile204Response{}, h.store.saveEntry(ctx, labProfileTable, labProfileID, request.Body, h.now())
}
