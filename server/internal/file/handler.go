package file

import (
	"context"

	"aclara.mx/server/internal/api"
)

// Handler implements the file operations of api.StrictServerInterface.
type Handler struct {
	Service *Service
	// AccessChecks has an entry for every OwnerType.
	AccessChecks map[OwnerType]AccessCheck
}

// CreateFileUpload implements POST /lab/files.
func (h *Handler) CreateFileUpload(ctx context.Context, request api.CreateFileUploadRequestObject) (api.CreateFileUploadResponseObject, error) {
	upload, err := h.Service.CreateUpload(ctx, *request.Body)
	return api.CreateFileUpload201JSONResponse(upload), err
}

// GetFileLink implements GET /files/{key}.
func (h *Handler) GetFileLink(ctx context.Context, request api.GetFileLinkRequestObject) (api.GetFileLinkResponseObject, error) {
	link, err := h.Service.CreateLink(ctx, request.Key, h.AccessChecks)
	return api.GetFileLink200JSONResponse(link), err
}
