package fakepayment_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/dev/fakepayment"
	"aclara.mx/server/internal/payment"
)

var startTime = time.Date(2027, 1, 11, 16, 0, 0, 0, time.UTC)

type fixture struct {
	provider *fakepayment.Provider
	gateway  *payment.HTTPGateway
	session  payment.Session
	now      time.Time
}

func startProvider(t *testing.T, options fakepayment.Options) *fixture {
	t.Helper()
	f := &fixture{now: startTime}
	options.APIKey, options.Now = "test-key", func() time.Time { return f.now }
	var err error
	f.provider, err = fakepayment.New(options)
	require.NoError(t, err)
	server := httptest.NewServer(f.provider)
	t.Cleanup(server.Close)
	t.Cleanup(f.provider.Close)

	f.gateway = payment.NewHTTPGateway(server.URL, "test-key")
	f.session, err = f.gateway.CreateSession(t.Context(), payment.SessionRequest{
		Reference: "K7M2P9XQ4D", AmountCentavos: 129005, Currency: "MXN", Locale: "en",
		ReturnURL: "aclara://payment-return", ExpiresAt: startTime.Add(15 * time.Minute),
	})
	require.NoError(t, err)
	return f
}

func (f *fixture) submitForm(t *testing.T, number, expiry string) string {
	t.Helper()
	form := url.Values{"number": {number}, "expiry": {expiry}, "securityCode": {"123"}}
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, f.session.URL, strings.NewReader(form.Encode()))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	recorder := httptest.NewRecorder()
	f.provider.ServeHTTP(recorder, request)
	return recorder.Body.String()
}

func (f *fixture) getState(t *testing.T) payment.State {
	t.Helper()
	status, err := f.gateway.GetStatus(t.Context(), f.session.ID)
	require.NoError(t, err)
	return status.State
}

func TestCardPage_AcceptsACardAsPeopleTypeIt(t *testing.T) {
	for _, expiry := range []string{"01/27", "1/27", "0127", "01 / 2027"} {
		f := startProvider(t, fakepayment.Options{})

		page := f.submitForm(t, " 4242 4242-4242 4242 ", expiry)

		assert.Contains(t, page, `href="aclara://payment-return"`, expiry)
		assert.Equal(t, payment.StatePaid, f.getState(t), expiry)
	}
}

func TestCardPage_KeepsAnInvalidFormOpen(t *testing.T) {
	f := startProvider(t, fakepayment.Options{})

	page := f.submitForm(t, "4242", "12/26")

	assert.Contains(t, page, "Pay $1,290.05")
	assert.Contains(t, page, `value="4242"`)
	assert.Contains(t, page, "Enter the 15 or 16 digits")
	assert.Contains(t, page, "Enter a current date")
	assert.Equal(t, payment.StatePending, f.getState(t))
}

func TestCardPage_RefusesACardAfterTheDeadline(t *testing.T) {
	f := startProvider(t, fakepayment.Options{})
	f.now = startTime.Add(15 * time.Minute)

	page := f.submitForm(t, fakepayment.CardApproved, "12/30")

	assert.Contains(t, page, "has expired")
	assert.Equal(t, payment.StateExpired, f.getState(t))
}

func TestCardPage_IgnoresASecondCard(t *testing.T) {
	f := startProvider(t, fakepayment.Options{})
	f.submitForm(t, fakepayment.CardDeclined, "12/30")

	f.submitForm(t, fakepayment.CardApproved, "12/30")

	assert.Equal(t, payment.StateDeclined, f.getState(t))
}

func TestSubmitCard_SendsASignedWebhook(t *testing.T) {
	verificationErrors := make(chan error, 1)
	merchant := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		body, _ := io.ReadAll(r.Body)
		w.WriteHeader(http.StatusNoContent)
		verificationErrors <- payment.VerifySignature("secret", r.Header.Get(payment.SignatureHeader), body, startTime)
	}))
	t.Cleanup(merchant.Close)
	f := startProvider(t, fakepayment.Options{WebhookURL: merchant.URL, WebhookSecret: "secret"})

	require.NoError(t, f.provider.SubmitCard(f.session.ID, fakepayment.CardApproved))

	assert.NoError(t, <-verificationErrors)
}

func TestNew_RestoresSessionsFromTheStateFile(t *testing.T) {
	options := fakepayment.Options{StateFile: filepath.Join(t.TempDir(), "payments.json")}
	first := startProvider(t, options)
	require.NoError(t, first.provider.SubmitCard(first.session.ID, fakepayment.CardApproved))

	restarted := startProvider(t, options)
	restarted.session = first.session

	assert.Equal(t, payment.StatePaid, restarted.getState(t))
}
