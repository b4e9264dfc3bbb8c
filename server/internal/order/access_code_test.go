package order_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func failGuesses(client *apitest.Client, folio string, count int) {
	for range count {
		sendGuess(client, folio, wrongCode).RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidFolioOrCode)
	}
}

func TestCreateGuestSession_OpensTheOrderWithoutThePersonID(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.PublishOrder(s.NewPatient())

	assert.Nil(t, order.GetAs(order.NewGuest()).ForPersonID)
}

func TestCreateGuestSession_OpensTheOrdersFile(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.PublishOrder(s.NewPatient())
	guest := order.NewGuest()

	assert.Equal(t, apitest.PDFContent, string(s.Anonymous.Get(getFileURL(guest, *order.Studies[0].ResultFileKey)).Body))
}

func TestCreateGuestSession_AcceptsInputAsPeopleTypeIt(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.NewOrder(nil)
	order.Folio, order.AccessCode = "H4T8R2WN6C", new("012345")
	order.Publish()

	sendGuess(s.Anonymous, "h4t8r-2wn6c", "012 345").RequireStatus(http.StatusOK)
}

func TestCreateGuestSession_LastsThirtyMinutes(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.PublishOrder(nil)
	guest := order.NewGuest()

	s.Clock.Advance(29 * time.Minute)
	order.GetAs(guest)
	s.Clock.Advance(2 * time.Minute)
	guest.Get("/orders/"+order.ID).RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestCreateGuestSession_FiveFailuresLockEvenTheCorrectCodeFor15Minutes(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.PublishOrder(nil)
	failGuesses(s.Anonymous, order.Folio, 4)
	failGuesses(s.Anonymous.WithIP("203.0.113.9"), strings.ToLower(order.Folio), 1)
	s.Clock.Advance(14 * time.Minute)

	response := sendGuess(s.Anonymous, order.Folio, apitest.AccessCode)
	response.RequireProblem(http.StatusTooManyRequests, api.ErrorCodeFolioLocked)
	assert.Equal(t, "60", response.Header.Get("Retry-After"))

	s.Clock.Advance(time.Minute)
	sendGuess(s.Anonymous, order.Folio, apitest.AccessCode).RequireStatus(http.StatusOK)
}

func TestCreateGuestSession_SuccessNeitherCountsNorClearsFailures(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.PublishOrder(nil)
	failGuesses(s.Anonymous, order.Folio, 4)

	order.NewGuest()
	order.NewGuest()

	failGuesses(s.Anonymous, order.Folio, 1)
	sendGuess(s.Anonymous, order.Folio, apitest.AccessCode).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeFolioLocked)
}

func TestCreateGuestSession_ComparesOnlyFiveParallelGuessesAcrossReplicas(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	clients := []*apitest.Client{s.Anonymous, s.StartReplica().Anonymous}
	order := s.PublishOrder(nil)

	actual := apitest.SendParallel(50, func(index int) *apitest.Response {
		return sendGuess(clients[index%2], order.Folio, fmt.Sprintf("%06d", index))
	})

	assert.Equal(t, map[int]int{http.StatusBadRequest: 5, http.StatusTooManyRequests: 45}, actual)
}

func TestCreateGuestSession_UnknownFolioAnswersLikeARealOne(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.PublishOrder(nil)

	for range 6 {
		expected, actual := sendGuess(s.Anonymous, order.Folio, wrongCode), sendGuess(s.Anonymous, "0000000000", wrongCode)
		assert.Equal(t, string(expected.Body), string(actual.Body))
	}
}

func TestCreateGuestSession_TwentyFailuresLockForTheDay(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.PublishOrder(nil)
	for range 4 {
		failGuesses(s.Anonymous, order.Folio, 5)
		s.Clock.Advance(time.Hour)
	}
	s.RunJob("delete-expired-folio-attempts")

	actual := sendGuess(s.Anonymous, order.Folio, apitest.AccessCode).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeFolioLocked)
	assert.Equal(t, new(20*60*60), actual.RetryAfterSeconds)

	s.Clock.Advance(20 * time.Hour)
	order.NewGuest()
}

func TestCreateGuestSession_LimitsTheFailuresOfOneAddressAcrossFolios(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.PublishOrder(nil)
	guesser := s.Anonymous.WithIP("203.0.113.9")
	for index := range 100 {
		failGuesses(guesser, fmt.Sprintf("%010d", index), 1)
	}

	sendGuess(guesser, order.Folio, apitest.AccessCode).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	sendGuess(s.Anonymous.WithIP("203.0.113.10"), order.Folio, apitest.AccessCode).RequireStatus(http.StatusOK)
}

func TestCreateGuestSession_LockNeverAffectsTheOwner(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.PublishOrder(ana)

	failGuesses(s.Anonymous, order.Folio, 5)

	getFileURL(ana.Client, *order.GetAs(ana.Client).Studies[0].ResultFileKey)
	sendLink(ana, order, ana.ID).RequireStatus(http.StatusOK)
}

func TestDeleteExpiredAttempts_RemovesCountsOlderThanADay(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	failGuesses(s.Anonymous, "AAAAAAAAAA", 1)
	s.Clock.Advance(25 * time.Hour)
	failGuesses(s.Anonymous, "BBBBBBBBBB", 1)

	s.RunJob("delete-expired-folio-attempts")

	var actual []string
	require.NoError(t, s.DB.Table("folio_attempts").Pluck("folio", &actual).Error)
	assert.Equal(t, []string{"BBBBBBBBBB"}, actual)
}

func reissueCode(s *apitest.Server, orderID, accessCode string) *apitest.Response {
	return s.Lab.Put("/lab/orders/"+orderID+"/access-code", api.AccessCodeInput{AccessCode: accessCode})
}

func TestReissueAccessCode_EndsGuestSessions(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.PublishOrder(nil)
	guest := order.NewGuest()

	reissueCode(s, order.ID, "739204").RequireStatus(http.StatusNoContent)

	guest.Get("/orders/"+order.ID).RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	guest.Get("/files/"+*order.Studies[0].ResultFileKey).RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestReissueAccessCode_UnlocksTheFolioForTheNewCodeOnly(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	order := s.PublishOrder(nil)
	failGuesses(s.Anonymous, order.Folio, 5)

	reissueCode(s, order.ID, "739204").RequireStatus(http.StatusNoContent)
	order.Publish()

	sendGuess(s.Anonymous, order.Folio, apitest.AccessCode).RequireProblem(http.StatusBadRequest, api.ErrorCodeInvalidFolioOrCode)
	sendGuess(s.Anonymous, order.Folio, "739204").RequireStatus(http.StatusOK)
}

func TestReissueAccessCode_RejectsAnUnknownOrder(t *testing.T) {
	t.Parallel()
	reissueCode(apitest.New(t), "unknown", "739204").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCreateGuestSession_CountsNoFailureWhenTheCodeCannotBeCompared(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	order := server.PublishOrder(nil)
	// A malformed hash fails the comparison at once, where an overloaded hasher would need a timeout.
	require.NoError(t, server.DB.Exec(`UPDATE orders SET access_code_hash = replace(access_code_hash, ':', ':!')`).Error)
	for range 5 {
		server.Anonymous.Post("/quick-results", api.QuickResultsInput{Folio: order.Folio, AccessCode: apitest.AccessCode}).
			RequireStatus(http.StatusInternalServerError)
	}
	require.NoError(t, server.DB.Exec(`UPDATE orders SET access_code_hash = replace(access_code_hash, ':!', ':')`).Error)

	order.GetAs(order.NewGuest())
}
