package app

import (
	"context"
	"errors"
	"time"

	"aclara.mx/server/internal/account"
	"aclara.mx/server/internal/auth"
	"aclara.mx/server/internal/patient"
)

// Aliases give the embedded handlers distinct field names.
type (
	accountHandler = account.Handler
	authHandler    = auth.Handler
	patientHandler = patient.Handler
)

type accountArea struct {
	*accountHandler
	*authHandler
	*patientHandler
}

func (a *areas) wireAccounts(d *Dependencies) {
	codes := auth.NewCodes(d.DB, d.Hasher, d.Limiter, d.Mail, d.Now)
	deletions := account.NewService(d.DB, d.Live, d.Now)
	a.accountArea = accountArea{
		accountHandler: account.NewHandler(deletions),
		authHandler:    auth.NewHandler(codes, d.Sessions),
		patientHandler: patient.NewHandler(patient.NewService(d.DB, d.Now)),
	}

	account.NewDeletionPage(deletions, codes, d.Tokens).RegisterRoutes(d.Router)
	d.Jobs.Register("delete-expired-credentials", 10*time.Minute, func(ctx context.Context) error {
		return errors.Join(codes.DeleteExpired(ctx), d.Sessions.DeleteExpired(ctx), d.Limiter.DeleteExpired(ctx))
	})
}
