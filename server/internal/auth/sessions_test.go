package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/config"
	"aclara.mx/server/internal/principal"
)

const day = 24 * time.Hour

func sendRefresh(server *apitest.Server, refreshToken string) *apitest.Response {
	return server.Anonymous.Post("/auth/refresh", api.RefreshRequest{RefreshToken: refreshToken})
}

func refreshTokens(server *apitest.Server, refreshToken string) api.TokenPair {
	return apitest.Decode[api.TokenPair](sendRefresh(server, refreshToken), http.StatusOK)
}

func getProfile(server *apitest.Server, accessToken string) *apitest.Response {
	return server.Anonymous.WithToken(accessToken).Get("/me")
}

func TestAccessToken_LastsFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.SignIn(anaEmail)

	server.Clock.Advance(15*time.Minute - time.Second)
	getProfile(server, ana.AccessToken).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	getProfile(server, ana.AccessToken).RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestAccessToken_IsNotReplacedByAnotherKindOfToken(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.SignIn(anaEmail)
	guestToken, _, err := server.App.Tokens.IssueGuestToken(principal.Guest{OrderID: "order-1"})
	require.NoError(t, err)
	deletionToken, err := server.App.Tokens.IssueDeletionToken(ana.ID)
	require.NoError(t, err)

	for _, token := range []string{"", "text", ana.RefreshToken, guestToken, deletionToken, server.Config.LabAPIKeys[0]} {
		getProfile(server, token).RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	}
}

func TestAccessToken_SurvivesKeyRotationUntilItsKeyIsRemoved(t *testing.T) {
	t.Parallel()
	const newSecret = "rotated-token-secret-0123456789abcdef"
	server := apitest.New(t)
	ana := server.SignIn(anaEmail)

	rotating := server.StartReplica(func(settings *config.Config) { settings.TokenSecrets = []string{newSecret, settings.TokenSecrets[0]} })
	rotated := server.StartReplica(func(settings *config.Config) { settings.TokenSecrets = []string{newSecret} })

	getProfile(rotating, ana.AccessToken).RequireStatus(http.StatusOK)
	getProfile(rotated, ana.AccessToken).RequireStatus(http.StatusUnauthorized)
	getProfile(rotated, refreshTokens(rotating, ana.RefreshToken).AccessToken).RequireStatus(http.StatusOK)
}

func TestRefresh_RotatesBothTokens(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.SignIn(anaEmail)
	server.Clock.Advance(time.Hour)

	pair := refreshTokens(server, ana.RefreshToken)

	assert.NotEqual(t, ana.RefreshToken, pair.RefreshToken)
	getProfile(server, pair.AccessToken).RequireStatus(http.StatusOK)
}

func TestRefresh_AcceptsTheOldTokenAfterALostResponse(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.SignIn(anaEmail)
	refreshTokens(server, ana.RefreshToken)

	retried := refreshTokens(server, ana.RefreshToken)

	refreshTokens(server, retried.RefreshToken)
}

func TestRefresh_AcceptsAnySuccessorOfParallelRetries(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.SignIn(anaEmail)
	first := refreshTokens(server, ana.RefreshToken)

	actual := apitest.SendParallel(10, func(int) *apitest.Response { return sendRefresh(server, ana.RefreshToken) })

	assert.Equal(t, map[int]int{http.StatusOK: 10}, actual)
	refreshTokens(server, first.RefreshToken)
}

func TestRefresh_RevokesTheSessionWhenATokenIsReusedAfterItsSuccessor(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana, otherDevice := server.SignIn(anaEmail), server.SignIn(anaEmail)
	newest := refreshTokens(server, refreshTokens(server, ana.RefreshToken).RefreshToken)

	sendRefresh(server, ana.RefreshToken).RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthorized)

	getProfile(server, newest.AccessToken).RequireStatus(http.StatusUnauthorized)
	sendRefresh(server, newest.RefreshToken).RequireStatus(http.StatusUnauthorized)
	otherDevice.Get("/me").RequireStatus(http.StatusOK)
}

func TestRefresh_RevokesTheSessionWhenTwoSuccessorsAreUsed(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.SignIn(anaEmail)
	first, second := refreshTokens(server, ana.RefreshToken), refreshTokens(server, ana.RefreshToken)
	refreshTokens(server, first.RefreshToken)

	sendRefresh(server, second.RefreshToken).RequireStatus(http.StatusUnauthorized)

	ana.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestRefresh_RejectsAnAccessTokenWithoutRevokingTheSession(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.SignIn(anaEmail)

	sendRefresh(server, ana.AccessToken).RequireStatus(http.StatusUnauthorized)

	ana.Get("/me").RequireStatus(http.StatusOK)
}

func TestRefresh_EndsAfterNinetyIdleDays(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.SignIn(anaEmail)

	server.Clock.Advance(90 * day)

	sendRefresh(server, ana.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestCleanupJob_RemovesOnlyExpiredRows(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	active := server.SignIn(anaEmail)
	server.SignIn("luis@example.com")
	receiveCode(server, anaEmail)
	server.Clock.Advance(60 * day)
	pair := refreshTokens(server, active.RefreshToken)
	server.Clock.Advance(60 * day)

	server.RunJob("delete-expired-credentials")

	var rowCount int
	require.NoError(t, server.DB.Raw(
		`SELECT (SELECT count(*) FROM sessions) + (SELECT count(*) FROM email_codes) + (SELECT count(*) FROM rate_limits)`,
	).Row().Scan(&rowCount))
	assert.Equal(t, 1, rowCount)
	refreshTokens(server, pair.RefreshToken)
}

func TestSignOut_EndsAccessAtOnceOnEveryReplica(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	replica, ana := server.StartReplica(), server.SignIn(anaEmail)
	getProfile(replica, ana.AccessToken).RequireStatus(http.StatusOK)

	ana.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	getProfile(replica, ana.AccessToken).RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	sendRefresh(replica, ana.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestSignOut_KeepsOtherDevices(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	phone, tablet := server.SignIn(anaEmail), server.SignIn(anaEmail)

	phone.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	tablet.Get("/me").RequireStatus(http.StatusOK)
}

func TestSignOutAllDevices_EndsEverySessionOfThatAccountOnly(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	phone, tablet, luis := server.SignIn(anaEmail), server.SignIn(anaEmail), server.SignIn("luis@example.com")

	phone.Post("/auth/sign-out-all", nil).RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireStatus(http.StatusUnauthorized)
	tablet.Get("/me").RequireStatus(http.StatusUnauthorized)
	luis.Get("/me").RequireStatus(http.StatusOK)
}
