package apitest

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
)

// Response is a response that has been read whole.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// RequireStatus stops the test unless the response has this status.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %s", r.Body)
	return r
}

// RequireProblem stops the test unless the response is this problem.
func (r *Response) RequireProblem(expectedStatus int, expectedCode api.ErrorCode) api.Problem {
	r.t.Helper()
	actual := Decode[api.Problem](r, expectedStatus)
	require.Equal(r.t, expectedCode, actual.ErrorCode, "body: %s", r.Body)
	return actual
}

// RequireInvalid stops the test unless the response is a 400 invalid_request that names this field.
func (r *Response) RequireInvalid(expectedField string) api.Problem {
	r.t.Helper()
	actual := r.RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	require.Equal(r.t, &expectedField, actual.Field, "body: %s", r.Body)
	return actual
}

// Decode requires the status and returns the JSON body.
func Decode[Body any](response *Response, expectedStatus int) Body {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
