package notification

import (
	"context"

	"github.com/google/uuid"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/paging"
	"aclara.mx/server/internal/principal"
)

// Handler serves the inbox, its settings and device tokens.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListNotifications implements GET /notifications.
func (h *Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	page, err := paging.Parse[uuid.UUID](request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	notifications, err := h.service.ListNotifications(ctx, principal.GetPatient(ctx).ID, page)
	return api.ListNotifications200JSONResponse(notifications), err
}

// MarkNotificationsRead implements POST /notifications/read.
func (h *Handler) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	return api.MarkNotificationsRead204Response{}, h.service.MarkRead(ctx, principal.GetPatient(ctx).ID, request.Body.Ids)
}

// GetNotificationSettings implements GET /notification-settings.
func (h *Handler) GetNotificationSettings(ctx context.Context, _ api.GetNotificationSettingsRequestObject) (api.GetNotificationSettingsResponseObject, error) {
	settings, err := h.service.GetSettings(ctx, principal.GetPatient(ctx).ID)
	return api.GetNotificationSettings200JSONResponse{NotificationSettingsResponseJSONResponse: api.NotificationSettingsResponseJSONResponse(settings)}, err
}

// SaveNotificationSettings implements PUT /notification-settings.
func (h *Handler) SaveNotificationSettings(ctx context.Context, request api.SaveNotificationSettingsRequestObject) (api.SaveNotificationSettingsResponseObject, error) {
	err := h.service.SaveSettings(ctx, principal.GetPatient(ctx).ID, *request.Body)
	return api.SaveNotificationSettings200JSONResponse{NotificationSettingsResponseJSONResponse: api.NotificationSettingsResponseJSONResponse(*request.Body)}, err
}

// RegisterDeviceToken implements POST /device-tokens.
func (h *Handler) RegisterDeviceToken(ctx context.Context, request api.RegisterDeviceTokenRequestObject) (api.RegisterDeviceTokenResponseObject, error) {
	return api.RegisterDeviceToken204Response{}, h.service.RegisterDeviceToken(ctx, principal.GetPatient(ctx), *request.Body)
}
