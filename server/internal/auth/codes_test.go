package auth_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/dev/fakesmtp"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

const anaEmail = "ana@example.com"

func requestCode(client *apitest.Client, email string) *apitest.Response {
	return client.Post("/auth/request-code", api.SignInCodeRequest{Email: email})
}

func verifyCode(server *apitest.Server, email, code string) *apitest.Response {
	return server.Anonymous.Post("/auth/verify-code", api.SignInCodeVerification{Email: email, Code: code})
}

func receiveCode(server *apitest.Server, email string) string {
	requestCode(server.Anonymous, email).RequireStatus(http.StatusNoContent)
	return server.ReadCode(email)
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestVerifyCode_CreatesAnAccountWithoutAProfile(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	result := apitest.Decode[api.SignInResult](verifyCode(server, anaEmail, receiveCode(server, anaEmail)), http.StatusOK)

	expected := api.Patient{ID: result.Patient.ID, Email: anaEmail, Locale: api.LocaleEs, CreatedAt: apitest.StartTime}
	assert.Equal(t, expected, result.Patient)
	assert.Equal(t, expected, apitest.Decode[api.Patient](server.Anonymous.WithToken(result.AccessToken).Get("/me"), http.StatusOK))
}

func TestVerifyCode_AcceptsEmailAndCodeAsTyped(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	expected := server.SignIn(anaEmail).ID
	code := receiveCode(server, " Ana@Example.com ")

	result := apitest.Decode[api.SignInResult](verifyCode(server, "ANA@example.com\n", code[:3]+" "+code[3:]), http.StatusOK)

	assert.Equal(t, expected, result.Patient.ID)
}

func TestVerifyCode_WorksOnceEvenInParallel(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	code := receiveCode(server, anaEmail)

	actual := apitest.SendParallel(5, func(int) *apitest.Response { return verifyCode(server, anaEmail, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 4}, actual)
}

func TestVerifyCode_LastsTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	anaCode, luisCode := receiveCode(server, anaEmail), receiveCode(server, "luis@example.com")

	server.Clock.Advance(10*time.Minute - time.Second)
	verifyCode(server, anaEmail, anaCode).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	verifyCode(server, "luis@example.com", luisCode).RequireProblem(http.StatusBadRequest, api.ErrorCodeSignInCodeExpired)
}

func TestVerifyCode_AcceptsTheFifthAttempt(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	code := receiveCode(server, anaEmail)

	for range 4 {
		verifyCode(server, anaEmail, getWrongCode(code)).RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidSignInCode)
	}

	verifyCode(server, anaEmail, code).RequireStatus(http.StatusOK)
}

func TestVerifyCode_ComparesOnlyFiveOfManyParallelGuesses(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	code := receiveCode(server, anaEmail)
	responses := make([]*apitest.Response, 30)

	apitest.SendParallel(len(responses), func(index int) *apitest.Response {
		responses[index] = verifyCode(server, anaEmail, getWrongCode(code))
		return responses[index]
	})

	actual := map[api.ErrorCode]int{}
	for _, response := range responses {
		actual[apitest.Decode[api.Problem](response, http.StatusBadRequest).ErrorCode]++
	}
	assert.Equal(t, map[api.ErrorCode]int{api.ErrorCodeInvalidSignInCode: 5, api.ErrorCodeSignInCodeExpired: 25}, actual)
	verifyCode(server, anaEmail, code).RequireProblem(http.StatusBadRequest, api.ErrorCodeSignInCodeExpired)
}

func TestVerifyCode_DoesNotCountAMalformedCodeAsAnAttempt(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	code := receiveCode(server, anaEmail)

	for range 5 {
		verifyCode(server, anaEmail, code[:5]).RequireInvalid("code")
	}

	verifyCode(server, anaEmail, code).RequireStatus(http.StatusOK)
}

func TestVerifyCode_RejectsTheCodeOfAnotherAddress(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	verifyCode(server, anaEmail, receiveCode(server, "luis@example.com")).RequireStatus(http.StatusBadRequest)
}

func TestRequestCode_GivesANewCodeFiveNewAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	firstCode := receiveCode(server, anaEmail)
	for range 5 {
		verifyCode(server, anaEmail, getWrongCode(firstCode)).RequireStatus(http.StatusBadRequest)
	}

	verifyCode(server, anaEmail, receiveCode(server, anaEmail)).RequireStatus(http.StatusOK)
}

func TestRequestCode_DoesNotRevealWhetherAnAccountExists(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	existing := server.NewPatient()

	expected, actual := requestCode(server.Anonymous, existing.Email), requestCode(server.Anonymous, "nadie@example.com")

	assert.Equal(t, expected.Status, actual.Status)
	assert.Equal(t, expected.Body, actual.Body)
}

func TestRequestCode_SetsTheLanguageOfTheEmailAndOfANewAccount(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	server.Anonymous.Post("/auth/request-code", api.SignInCodeRequest{Email: anaEmail, Locale: new(api.LocaleEn)}).RequireStatus(http.StatusNoContent)

	message, _ := server.Mailbox.FindNewest(anaEmail)
	assert.Equal(t, message.Code+" is your Aclara code", message.Subject)
	result := apitest.Decode[api.SignInResult](verifyCode(server, anaEmail, message.Code), http.StatusOK)
	assert.Equal(t, api.LocaleEn, result.Patient.Locale)
}

func TestRequestCode_ThrottlesAnAddressForFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	actual := apitest.SendParallel(12, func(index int) *apitest.Response {
		return requestCode(server.Anonymous.WithIP(fmt.Sprintf("192.0.2.%d", index)), anaEmail)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 7}, actual)
	assert.Len(t, server.Mailbox.ListMessages(anaEmail), 5)
	assert.Equal(t, "900", requestCode(server.Anonymous, anaEmail).Header.Get("Retry-After"))
	server.Clock.Advance(15 * time.Minute)
	requestCode(server.Anonymous, anaEmail).RequireStatus(http.StatusNoContent)
}

func TestRequestCode_SendsAnAddressAtMostTwentyCodesADay(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	for range 20 {
		receiveCode(server, anaEmail)
		server.Clock.Advance(15 * time.Minute)
	}

	requestCode(server.Anonymous, anaEmail).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestRequestCode_DoesNotThrottleAnAddressThatSignsIn(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	for range 6 {
		verifyCode(server, anaEmail, receiveCode(server, anaEmail)).RequireStatus(http.StatusOK)
	}
}

func TestRequestCode_ThrottlesAnIPAcrossAddresses(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	actual := apitest.SendParallel(61, func(index int) *apitest.Response {
		return requestCode(server.Anonymous.WithIP("192.0.2.1"), fmt.Sprintf("persona%d@example.com", index))
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 60, http.StatusTooManyRequests: 1}, actual)
	requestCode(server.Anonymous.WithIP("192.0.2.2"), anaEmail).RequireStatus(http.StatusNoContent)
}

func TestRequestCode_KeepsThePreviousCodeAndTheQuotaWhileMailIsDown(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	code := receiveCode(server, anaEmail)
	server.Mailbox.Close()

	for range 6 {
		requestCode(server.Anonymous, anaEmail).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	}

	verifyCode(server, anaEmail, code).RequireStatus(http.StatusOK)
}

func TestRequestCode_NamesTheFieldWhenTheMailboxDoesNotExist(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)

	requestCode(server.Anonymous, "ana@"+fakesmtp.RejectedDomain).RequireInvalid("email")
}

func TestRequestCode_StoresOnlyAHashOfTheCode(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	code := receiveCode(server, anaEmail)

	var storedHash string
	require.NoError(t, server.DB.Raw(`SELECT code_hash FROM email_codes`).Row().Scan(&storedHash))

	assert.NotContains(t, storedHash, code)
}
