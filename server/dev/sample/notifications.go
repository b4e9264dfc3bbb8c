package sample

import "context"

func (l *loader) loadNotifications(ctx context.Context) error {
	return nil
}
