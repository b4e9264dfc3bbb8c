package main

import (
	"strings"

	"github.com/gofiber/fiber/v3"

	"aclara.mx/server/dev/fakesmtp"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/app"
	"aclara.mx/server/internal/normalize"
	"aclara.mx/server/internal/problem"
)

// registerAccountRoutes adds the routes that sign in without a real mailbox.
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
