package sample

import "context"

func (l *loader) loadPurchases(ctx context.Context) error {
	return nil
}
