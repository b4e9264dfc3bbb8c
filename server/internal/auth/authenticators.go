package auth

import (
	"github.com/gofiber/fiber/v3"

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

// AuthenticateGuest implements the guestToken security scheme.
func (t *Tokens) AuthenticateGuest(c fiber.Ctx) error {
	guest, err := t.VerifyGuestToken(httpserver.GetBearerToken(c))
	if err != nil {
		return err
	}
	c.SetContext(principal.WithGuest(c.Context(), guest))
	return nil
}
