package auth

import (
	"cmp"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"aclara.mx/server/internal/database"
	"aclara.mx/server/internal/httpserver"
	"aclara.mx/server/internal/principal"
)

type route struct{ method, path string }

// routesWithSessionCondition are the busiest routes. Their one query includes principal.SessionCondition,
// so it reads and writes nothing for a revoked session.
var routesWithSessionCondition = map[route]bool{
	{fiber.MethodGet, "/orders"}:          true,
	{fiber.MethodGet, "/orders/:orderId"}: true,
	{fiber.MethodGet, "/analyte-history"}: true,
	{fiber.MethodPost, "/appointments"}:   true,
}

// AuthenticatePatient implements the patientToken security scheme.
func (s *Sessions) AuthenticatePatient(c fiber.Ctx) error {
	content, err := s.tokens.parseToken(accessAudience, httpserver.GetBearerToken(c))
	if err != nil {
		return err
	}
	ctx := c.Context()
	if routesWithSessionCondition[route{c.Route().Method, c.Route().Path}] {
		ctx = principal.WithPendingSessionCheck(ctx)
	} else if err := s.checkSession(ctx, content.SessionID); err != nil {
		return err
	}
	c.SetContext(principal.WithPatient(ctx, principal.Patient{ID: content.PatientID, SessionID: content.SessionID}))
	return nil
}

// ReportLateRevocation is middleware that replaces a response with 401 if its session is revoked. It
// checks when no query has confirmed a pending session, and when a write violates a foreign key,
// as it does if the session or account is deleted while it runs.
func (s *Sessions) ReportLateRevocation(c fiber.Ctx) error {
	err := c.Next()
	ctx := c.Context()
	// A second query would only double the wait during an outage.
	needsCheck := principal.IsSessionCheckPending(ctx) && !database.IsTransient(err) || database.IsAnyForeignKeyViolation(err)
	if sessionID := principal.GetPatient(ctx).SessionID; needsCheck && sessionID != uuid.Nil {
		return cmp.Or(s.checkSession(ctx, sessionID), err)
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
