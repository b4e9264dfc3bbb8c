package auth

import (
	"cmp"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"aclara.mx/server/internal/database"
	"aclara.mx/server/internal/httpserver"
	"aclara.mx/server/internal/principal"
)

// AuthenticatePatient implements the patientToken security scheme.
func (s *Sessions) AuthenticatePatient(c fiber.Ctx) error {
	caller, _, err := s.VerifyAccessToken(c.Context(), httpserver.GetBearerToken(c))
	if err != nil {
		return err
	}
	c.SetContext(principal.WithPatient(c.Context(), caller))
	return nil
}

// ReportLateRevocation is middleware for a write whose session or account is deleted while it runs.
// The write violates a foreign key, which this turns into the 401 that a later request would get.
func (s *Sessions) ReportLateRevocation(c fiber.Ctx) error {
	err := c.Next()
	if !database.IsAnyForeignKeyViolation(err) {
		return err
	}
	if caller := principal.GetPatient(c.Context()); caller.SessionID != uuid.Nil {
		return cmp.Or(s.checkSession(c.Context(), caller.SessionID), err)
	}
	return err
}

// AuthenticateGuest implements the guestToken security scheme.
func (t *Tokens) AuthenticateGuest(c fiber.Ctx) error {
	guest, err := t.VerifyGuestToken(httpserver.GetBearerToken(c))
	if err != nil {
		return err
	}
	c.SetContext(principal.WithGuest(c.Context(), guest))
	return nil
}
