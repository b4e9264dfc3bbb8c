package sample

import "context"

func (l *loader) loadAppointments(ctx context.Context) error {
	return nil
}
