package httpserver

import (
	"errors"
	"net/http"
	"strconv"

	"github.com/gofiber/fiber/v3"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/database"
	"aclara.mx/server/internal/problem"
)

const problemContentType = "application/problem+json"

type recordedErrorKey struct{}

// RecordError adds err to the request's log line and returns its public form. A web page calls it for
// an error that it explains in HTML instead of returning.
func RecordError(c fiber.Ctx, err error) *problem.Error {
	c.Locals(recordedErrorKey{}, err)
	return toProblem(err)
}

// writeProblem is the only place where an error becomes a problem document.
func writeProblem(c fiber.Ctx, err error) error {
	document := RecordError(c, err).Document()
	if document.RetryAfterSeconds != nil {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(*document.RetryAfterSeconds))
	}
	if document.Status == http.StatusUnauthorized {
		c.Set(fiber.HeaderWWWAuthenticate, "Bearer")
	}
	return c.Status(document.Status).JSON(document, problemContentType)
}

// toProblem never copies the text of a foreign error, which can hold SQL or the request's values.
func toProblem(err error) *problem.Error {
	if failure, ok := errors.AsType[*problem.Error](err); ok {
		return failure
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok && fiberError.Code < http.StatusInternalServerError {
		return describeStatus(fiberError.Code)
	}
	if database.IsTransient(err) {
		return problem.Unavailable("a dependency", err)
	}
	return problem.New(http.StatusInternalServerError, api.ErrorCodeInternalError,
		"unexpected error; the server log has it under this response's X-Request-ID")
}

func describeStatus(status int) *problem.Error {
	switch status {
	case http.StatusNotFound:
		return problem.NotFound("route")
	case http.StatusMethodNotAllowed:
		return problem.New(status, api.ErrorCodeInvalidRequest, "route does not support this method")
	case http.StatusRequestEntityTooLarge:
		return problem.New(status, api.ErrorCodeRequestTooLarge, "body exceeds %d bytes, or %d under /lab", maxBodyBytes, maxLabBodyBytes)
	case http.StatusRequestHeaderFieldsTooLarge:
		return problem.New(status, api.ErrorCodeRequestTooLarge, "URL and headers exceed %d bytes", maxHeaderBytes)
	default:
		return problem.New(status, api.ErrorCodeInvalidRequest, "request is malformed or incomplete")
	}
}
