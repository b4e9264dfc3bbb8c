package main

import (
	"net/http"
	"strings"
	"sync/atomic"

	"github.com/gofiber/fiber/v3"

	"aclara.mx/server/dev/fakesmtp"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/app"
	"aclara.mx/server/internal/normalize"
	"aclara.mx/server/internal/problem"
)

// registerAccountRoutes adds the routes that stand in for an inbox.
func registerAccountRoutes(application *app.App, mailbox *fakesmtp.Server) {
	if mailbox != nil {
		application.Router.Get("/dev/mailbox", func(c fiber.Ctx) error {
			// An unencoded "+" of an address arrives as a space.
			message, found := mailbox.FindNewest(strings.ReplaceAll(strings.TrimSpace(c.Query("to")), " ", "+"))
			if !found {
				return problem.NotFound("message")
			}
			return c.JSON(message)
		})
	}

	// An address has one code at a time, so parallel scripts that share a login skip the code.
	application.Router.Post("/dev/sessions", func(c fiber.Ctx) error {
		var input api.SignInCodeRequest
		if !c.Is("json") || c.Bind().JSON(&input) != nil {
			return problem.Invalid("body", `must be JSON such as {"email": "ana@example.com"}`)
		}
		email, err := normalize.Email("email", input.Email)
		if err != nil {
			return err
		}
		result, err := application.Sessions.Start(c.Context(), email, api.LocaleEs)
		if err != nil {
			return err
		}
		return c.JSON(result)
	})
}

// delayReadiness fails the health routes until the sample data is complete.
func delayReadiness(hasSamples *atomic.Bool) fiber.Handler {
	return func(c fiber.Ctx) error {
		if !hasSamples.Load() && (c.Path() == "/readyz" || c.Path() == "/healthz") {
			return c.Status(http.StatusServiceUnavailable).SendString("loading sample data")
		}
		return c.Next()
	}
}
