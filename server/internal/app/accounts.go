package app

import (
	"context"
	"errors"
	"time"

	"aclara.mx/server/internal/auth"
	"aclara.mx/server/internal/patient"
)

// Aliases give the embedded handlers distinct field names.
type (
	authHandler    = auth.Handler
	patientHandler = patient.Handler
)

type accountArea struct {
	*authHandler
	*patientHandler
}

func (a *areas) wireAccounts(d *Dependencies) {
	codes := auth.NewCodes(d.DB, d.Hasher, d.Limiter, d.Mail, d.Now)
	a.accountArea = accountArea{
		authHandler:    auth.NewHandler(codes, d.Sessions),
		patientHandler: patient.NewHandler(patient.NewService(d.DB, d.Now)),
	}

	d.Jobs.Register("delete-expired-credentials", 10*time.Minute, func(ctx context.Context) error {
		return errors.Join(codes.DeleteExpired(ctx), d.Sessions.DeleteExpired(ctx), d.Limiter.DeleteExpired(ctx))
	})
}
