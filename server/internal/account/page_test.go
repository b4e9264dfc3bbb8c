package account_test

import (
	"net/http"
	"net/url"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

var tokenFieldPattern = regexp.MustCompile(`name="token" value="([^"]+)"`)

func submitEmail(server *apitest.Server, email string) *apitest.Response {
	return server.Anonymous.Post("/delete-account", url.Values{"email": {email}})
}

func submitCode(server *apitest.Server, email, code string) *apitest.Response {
	return server.Anonymous.Post("/delete-account/verify", url.Values{"email": {email}, "code": {code}})
}

func submitToken(server *apitest.Server, token string) *apitest.Response {
	return server.Anonymous.Post("/delete-account/confirm", url.Values{"token": {token}})
}

func openConfirmation(t *testing.T, server *apitest.Server, email string) (page, token string) {
	submitEmail(server, email).RequireStatus(http.StatusOK)
	page = string(submitCode(server, email, server.ReadCode(email)).RequireStatus(http.StatusOK).Body)
	match := tokenFieldPattern.FindStringSubmatch(page)
	require.NotNil(t, match)
	return page, match[1]
}

func TestDeletionPage_ListsWhatIsLostBeforeDeleting(t *testing.T) {
	t.Parallel()
	ana := newHousehold(t)

	page, _ := openConfirmation(t, ana.server, ana.Email)

	assert.Contains(t, page, "<dt>Estudios pagados que perderás</dt><dd>3</dd>")
	ana.Get("/me").RequireStatus(http.StatusOK)
}

func TestDeletionPage_DeletesTheAccount(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	_, token := openConfirmation(t, server, ana.Email)

	submitToken(server, token).RequireStatus(http.StatusOK)

	ana.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestDeletionPage_ConfirmsARepeatedSubmission(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	_, token := openConfirmation(t, server, server.NewPatient().Email)

	for range 2 {
		assert.Contains(t, string(submitToken(server, token).RequireStatus(http.StatusOK).Body), "Eliminamos tu cuenta")
	}
}

func TestDeletionPage_DoesNotDeleteALaterAccountOfTheSameEmail(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	_, token := openConfirmation(t, server, ana.Email)
	submitToken(server, token).RequireStatus(http.StatusOK)
	returning := server.SignIn(ana.Email)

	submitToken(server, token)

	returning.Get("/me").RequireStatus(http.StatusOK)
}

func TestDeletionPage_RejectsAnExpiredOrForeignToken(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	_, expiredToken := openConfirmation(t, server, ana.Email)
	server.Clock.Advance(10 * time.Minute)

	for _, token := range []string{expiredToken, ana.AccessToken, ""} {
		assert.Contains(t, string(submitToken(server, token).RequireStatus(http.StatusUnauthorized).Body), "tu cuenta sigue igual")
	}

	ana.Get("/me").RequireStatus(http.StatusOK)
}

func TestDeletionPage_SharesNoCodeWithSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana, luis := server.NewPatient(), server.NewPatient()
	server.Anonymous.Post("/auth/request-code", api.SignInCodeRequest{Email: ana.Email})
	submitEmail(server, luis.Email)

	submitCode(server, ana.Email, server.ReadCode(ana.Email)).RequireStatus(http.StatusBadRequest)
	server.Anonymous.Post("/auth/verify-code", api.SignInCodeVerification{Email: luis.Email, Code: server.ReadCode(luis.Email)}).
		RequireStatus(http.StatusBadRequest)
}

func TestDeletionPage_RevealsAMissingAccountOnlyAfterTheCode(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	const email = "nadie@example.com"

	assert.Contains(t, string(submitEmail(server, email).RequireStatus(http.StatusOK).Body), "Enviamos un código")
	assert.Contains(t, string(submitCode(server, email, server.ReadCode(email)).Body), "No hay una cuenta")
}

func TestDeletionPage_KeepsAnInvalidEmailAsText(t *testing.T) {
	t.Parallel()

	actual := string(submitEmail(apitest.New(t), `"><b>ana`).RequireStatus(http.StatusBadRequest).Body)

	assert.Contains(t, actual, `value="&#34;&gt;&lt;b&gt;ana"`)
	assert.Contains(t, actual, "Revisa tu correo")
}

func TestDeletionPage_FollowsTheBrowsersLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	for acceptLanguage, expected := range map[string]string{
		"":                 "Eliminar tu cuenta",
		"fr-FR":            "Eliminar tu cuenta",
		"es-MX,en;q=0.8":   "Eliminar tu cuenta",
		"en-US,es;q=0.9,*": "Delete your account",
	} {
		assert.Contains(t, string(server.Anonymous.WithHeader("Accept-Language", acceptLanguage).Get("/delete-account").Body), expected)
	}
}

func TestDeletionPage_AllowsOnlyItsOwnStyles(t *testing.T) {
	t.Parallel()

	response := apitest.New(t).Anonymous.Get("/delete-account")

	nonce := regexp.MustCompile(`<style nonce="(\w+)">`).FindSubmatch(response.Body)
	require.NotNil(t, nonce)
	assert.Contains(t, response.Header.Get("Content-Security-Policy"), "default-src 'none'; style-src 'nonce-"+string(nonce[1])+"'")
	assert.Equal(t, "no-referrer", response.Header.Get("Referrer-Policy"))
}
