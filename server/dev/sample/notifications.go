package sample

import (
	"context"
	"net/http"

	"aclara.mx/server/internal/api"
)

// loadNotifications leaves only the result of today's order unread.
func (l *loader) loadNotifications(ctx context.Context) error {
	var inbox api.NotificationPage
	if err := l.ana.Call(ctx, http.MethodGet, "/notifications?limit=100", nil, &inbox); err != nil {
		return err
	}
	var selection api.NotificationSelection
	for _, item := range inbox.Items {
		if item.Event != api.NotificationEventResultReady || item.TargetRef != "sample-today" {
			selection.Ids = append(selection.Ids, item.ID)
		}
	}
	return l.ana.Call(ctx, http.MethodPost, "/notifications/read", selection, nil)
}
