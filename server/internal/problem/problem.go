// Package problem defines the errors that a client may see. The HTTP server writes them as RFC 9457
// problem documents and hides every other error behind a 500 or a 503.
//
// A detail is technical English for developers and never holds patient data.
package problem

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"time"

	"aclara.mx/server/internal/api"
)

// Error is a failure with an HTTP status and a stable error code.
type Error struct {
	Status       int
	Code         api.ErrorCode
	Detail       string
	Field        string
	RetryAfter   time.Duration
	PriceChanges []api.PriceChange
	// Cause is logged and never sent.
	Cause error
}

// New returns an error with any status and code.
func New(status int, code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Detail: fmt.Sprintf(format, args...)}
}

// Invalid returns a 400 for a field such as "studies.0.status". The reason continues the sentence
// that the field begins: Invalid("phone", "must have 10 digits").
func Invalid(field, reasonFormat string, args ...any) *Error {
	reason := fmt.Sprintf(reasonFormat, args...)
	return New(http.StatusBadRequest, api.ErrorCodeInvalidRequest, "%s %s", field, reason).WithField(field)
}

// Unauthorized returns a 401, which makes the app refresh its token once and then sign out.
func Unauthorized(detail string) *Error {
	return New(http.StatusUnauthorized, api.ErrorCodeUnauthorized, "%s", detail)
}

// NotFound returns a 404, for a resource that is missing or belongs to someone else.
func NotFound(resource string) *Error {
	return New(http.StatusNotFound, api.ErrorCodeNotFound, "%s not found", resource)
}

// Conflict returns a 409, for a valid request that the current state does not allow.
func Conflict(code api.ErrorCode, format string, args ...any) *Error {
	return New(http.StatusConflict, code, format, args...)
}

// IdempotencyKeyReused returns the 409 for a repeated Idempotency-Key whose body differs.
func IdempotencyKeyReused() *Error {
	return Conflict(api.ErrorCodeIdempotencyKeyReused, "Idempotency-Key was already used with another body")
}

// TooManyRequests returns a 429 with a Retry-After header.
func TooManyRequests(code api.ErrorCode, retryAfter time.Duration) *Error {
	return &Error{Status: http.StatusTooManyRequests, Code: code, Detail: "too many attempts", RetryAfter: retryAfter}
}

// Unavailable returns a 503 for an outage of the named dependency.
func Unavailable(dependency string, cause error) *Error {
	return &Error{
		Status: http.StatusServiceUnavailable,
		Code:   api.ErrorCodeServiceUnavailable,
		Detail: dependency + " is unavailable",
		Cause:  cause,
	}
}

// HasCode reports whether err is a problem with the given code.
func HasCode(err error, code api.ErrorCode) bool {
	problem, ok := errors.AsType[*Error](err)
	return ok && problem.Code == code
}

// WithField returns a copy that names the field at fault.
func (e *Error) WithField(field string) *Error {
	result := *e
	result.Field = field
	return &result
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %s: %v", e.Code, e.Detail, e.Cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

func (e *Error) Unwrap() error { return e.Cause }

// Document returns the response body.
func (e *Error) Document() api.Problem {
	document := api.Problem{
		Title:        http.StatusText(e.Status),
		Status:       e.Status,
		Detail:       e.Detail,
		ErrorCode:    e.Code,
		PriceChanges: e.PriceChanges,
	}
	if e.Field != "" {
		document.Field = &e.Field
	}
	if e.RetryAfter > 0 {
		document.RetryAfterSeconds = new(int(math.Ceil(e.RetryAfter.Seconds())))
	}
	return document
}
