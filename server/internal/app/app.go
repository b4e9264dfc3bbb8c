// Package app wires the areas into one server. Production, development and tests all run this same
// application, and differ only in the Options that they hand in.
package app

import (
	"context"
	"errors"
	"net"
	"sync"

	"github.com/gofiber/fiber/v3"
	"golang.org/x/sync/errgroup"

	"aclara.mx/server/internal/httpserver"
	"aclara.mx/server/internal/payment"
	"aclara.mx/server/internal/problem"
)

// App is a wired server.
type App struct {
	*Dependencies
}

// areas implements api.StrictServerInterface through the handlers that each area embeds.
type areas struct {
	healthHandler
	catalogArea
	notificationArea
	resultArea
	orderArea
	purchaseArea
	appointmentArea
	accountArea
}

// New builds the services and registers their routes and jobs. Nothing runs before Run.
func New(ctx context.Context, options Options) (*App, error) {
	d, err := newDependencies(ctx, options)
	if err != nil {
		return nil, err
	}

	all := &areas{healthHandler: healthHandler{db: d.DB}}
	// An area may use the services of those before it.
	all.wireCatalog(d)
	all.wireNotifications(d)
	all.wireResults(d)
	all.wireOrders(d)
	all.wirePurchases(d)
	all.wireAppointments(d)
	all.wireAccounts(d)

	if err := httpserver.RegisterOperations(d.Router, all, d.getAuthenticators()); err != nil {
		return nil, errors.Join(err, d.Redis.Close())
	}
	return &App{Dependencies: d}, nil
}

// Run serves listener until ctx is done. It then finishes the requests in progress and stops the workers.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	// Workers outlive the requests, whose last live signals they still have to publish.
	workerContext, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	var workers sync.WaitGroup
	for _, work := range a.workers {
		workers.Go(func() { work(workerContext) })
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return httpserver.Serve(ctx, a.Router, listener) })
	if a.Config.RunJobs {
		group.Go(func() error { return a.Jobs.Run(ctx) })
	}
	err := group.Wait()

	stopWorkers()
	workers.Wait()
	return errors.Join(err, a.Redis.Close())
}

// getAuthenticators returns one authenticator for each security scheme of the OpenAPI document.
func (d *Dependencies) getAuthenticators() map[string]httpserver.Authenticator {
	return map[string]httpserver.Authenticator{
		"patientToken": d.Sessions.AuthenticatePatient,
		"guestToken":   d.Tokens.AuthenticateGuest,
		"labKey":       httpserver.RequireAPIKey("X-API-Key", d.Config.LabAPIKeys),
		"paymentSignature": func(c fiber.Ctx) error {
			signature := c.Get(payment.SignatureHeader)
			if payment.VerifySignature(d.Config.Payment.WebhookSecret, signature, c.Request().Body(), d.Now()) != nil {
				return problem.Unauthorized(payment.SignatureHeader + " is missing, invalid or expired")
			}
			return nil
		},
	}
}
