package sample

import "context"

func (l *loader) loadCatalog(ctx context.Context) error {
	return nil
}
