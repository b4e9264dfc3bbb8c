package sample

import "context"

func (l *loader) loadResults(ctx context.Context) error {
	return nil
}
