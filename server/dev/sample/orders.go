package sample

import "context"

func (l *loader) loadOrders(ctx context.Context) error {
	return nil
}
