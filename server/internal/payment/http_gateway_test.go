package payment_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/payment"
)

type recordedRequest struct{ method, path, authorization, body string }

func startProvider(t *testing.T, statusCode int, responseBody string) (*payment.HTTPGateway, *recordedRequest) {
	t.Helper()
	var recorded recordedRequest
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		body, _ := io.ReadAll(r.Body)
		recorded = recordedRequest{r.Method, r.URL.EscapedPath(), r.Header.Get("Authorization"), string(body)}
		w.WriteHeader(statusCode)
		_, _ = io.WriteString(w, responseBody)
	}))
	t.Cleanup(server.Close)
	return payment.NewHTTPGateway(server.URL+"/v1/", "test-key"), &recorded
}

func TestCreateSession_SendsTheDocumentedRequest(t *testing.T) {
	gateway, actual := startProvider(t, http.StatusCreated, `{"id":"ps_1","url":"https://pay.example/ps_1"}`)

	session, err := gateway.CreateSession(t.Context(), payment.SessionRequest{
		Reference: "K7M2P9XQ4D", AmountCentavos: 57500, Currency: "MXN", Locale: "es",
		ReturnURL: "aclara://payment-return", ExpiresAt: time.Date(2027, 1, 11, 16, 15, 0, 0, time.UTC),
	})

	require.NoError(t, err)
	assert.Equal(t, payment.Session{ID: "ps_1", URL: "https://pay.example/ps_1"}, session)
	assert.Equal(t, "POST /v1/sessions", actual.method+" "+actual.path)
	assert.Equal(t, "Bearer test-key", actual.authorization)
	assert.JSONEq(t, `{"reference":"K7M2P9XQ4D","amountCentavos":57500,"currency":"MXN","locale":"es",
		"returnUrl":"aclara://payment-return","expiresAt":"2027-01-11T16:15:00Z"}`, actual.body)
}

func TestCreateSession_RejectsUnusableResponses(t *testing.T) {
	for _, body := range []string{`{"url":"https://pay.example"}`, `{"id":"ps_1","url":"tel:5512345678"}`, `<html>`} {
		gateway, _ := startProvider(t, http.StatusCreated, body)

		_, err := gateway.CreateSession(t.Context(), payment.SessionRequest{})

		assert.Error(t, err, body)
	}
}

func TestGetStatus_EscapesTheSessionID(t *testing.T) {
	gateway, actual := startProvider(t, http.StatusOK, `{"state":"paid","paymentRef":"ch_1"}`)

	status, err := gateway.GetStatus(t.Context(), "a/b?c")

	require.NoError(t, err)
	assert.Equal(t, payment.Status{State: payment.StatePaid, PaymentRef: "ch_1"}, status)
	assert.Equal(t, "/v1/sessions/a%2Fb%3Fc", actual.path)
}

func TestGetStatus_RejectsAnUnknownState(t *testing.T) {
	gateway, _ := startProvider(t, http.StatusOK, `{"state":"authorized"}`)

	_, err := gateway.GetStatus(t.Context(), "ps_1")

	assert.ErrorContains(t, err, `unknown state "authorized"`)
}

func TestGetStatus_RejectsAnErrorStatus(t *testing.T) {
	gateway, _ := startProvider(t, http.StatusBadGateway, `{"state":"paid"}`)

	_, err := gateway.GetStatus(t.Context(), "ps_1")

	assert.ErrorContains(t, err, "status 502")
}
