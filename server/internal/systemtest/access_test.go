package systemtest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/auth"
	"aclara.mx/server/internal/principal"
)

// statusSuccess stands for any 2xx status.
const statusSuccess = http.StatusOK

// caller is someone other than the signed-in owner. A rule absent from expectedStatuses answers 401.
type caller struct {
	name             string
	newClient        func(f *fixture) *apitest.Client
	expectedStatuses map[accessRule]int
}

func listCallers(t *testing.T, server *apitest.Server) []caller {
	unrelatedGuest := server.PublishOrder(nil).NewGuest()
	oldTokens := auth.NewTokens(server.Config.TokenSecrets, func() time.Time { return server.Clock.Now().Add(-time.Hour) })
	return []caller{
		{name: "nobody", newClient: func(*fixture) *apitest.Client { return server.Anonymous }},
		{name: "the owner's expired token", newClient: func(f *fixture) *apitest.Client {
			token, err := oldTokens.IssueAccessToken(principal.Patient{ID: f.owner.ID, SessionID: f.owner.SessionID})
			require.NoError(t, err)
			return server.Anonymous.WithToken(token)
		}},
		{name: "the owner's refresh token", newClient: func(f *fixture) *apitest.Client {
			return server.Anonymous.WithToken(f.owner.RefreshToken)
		}},
		{name: "the owner's revoked session", newClient: func(f *fixture) *apitest.Client {
			session := server.SignIn(f.owner.Email)
			session.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
			return session.Client
		}},
		{
			name:             "another patient",
			newClient:        func(*fixture) *apitest.Client { return server.NewPatient().Client },
			expectedStatuses: map[accessRule]int{accessOwnAccount: statusSuccess, accessOwner: http.StatusNotFound, accessOwnerOrGuest: http.StatusNotFound},
		},
		{
			name:             "a guest of another order",
			newClient:        func(*fixture) *apitest.Client { return unrelatedGuest },
			expectedStatuses: map[accessRule]int{accessOwnerOrGuest: http.StatusNotFound},
		},
		{
			name: "a guest of the owner's order",
			newClient: func(f *fixture) *apitest.Client {
				if f.order == nil {
					f.publishOrder()
				}
				return f.order.NewGuest()
			},
			expectedStatuses: map[accessRule]int{accessOwnerOrGuest: statusSuccess},
		},
		{
			name:             "the lab",
			newClient:        func(*fixture) *apitest.Client { return server.Lab },
			expectedStatuses: map[accessRule]int{accessLab: statusSuccess},
		},
	}
}

func (c caller) getExpectedStatus(access accessRule) int {
	if status, isListed := c.expectedStatuses[access]; isListed {
		return status
	}
	if access == accessPublic {
		return statusSuccess
	}
	return http.StatusUnauthorized
}

func TestEveryOperation_AdmitsOnlyTheCallersOfItsAccessRule(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	callers := listCallers(t, server)

	for _, operation := range listOperations(t) {
		f := newFixture(server)
		input := operation.buildRequest(f)
		for _, caller := range callers {
			expected := caller.getExpectedStatus(operation.access)
			response := operation.send(caller.newClient(f), input)

			actual := response.Status
			if isSuccess(response) {
				actual = statusSuccess
			}
			assert.Equal(t, expected, actual, "%s as %s: %s", operation.id, caller.name, response.Body)
			if isAdmitted := expected == statusSuccess && operation.access != accessOwnAccount; !isAdmitted {
				for _, text := range f.privateTexts {
					assert.NotContains(t, string(response.Body), text, "%s as %s", operation.id, caller.name)
				}
			} else if operation.method != http.MethodGet {
				// The call may have used up the resource.
				f = newFixture(server)
				input = operation.buildRequest(f)
			}
		}

		// This proves that the refusals were about the caller, and that they left the resource in place.
		response := operation.sendAuthorized(f, input)
		assert.True(t, isSuccess(response), "%s as its authorized caller: %s", operation.id, response.Body)
	}
}

func TestGetFileLink_GivesAnInvoiceOnlyToItsOwner(t *testing.T) {
	t.Parallel()
	f := newFixture(startServer(t))
	path := "/files/" + f.publishInvoice().PdfKey

	for _, caller := range listCallers(t, f.server) {
		assert.Contains(t, []int{http.StatusUnauthorized, http.StatusNotFound}, caller.newClient(f).Get(path).Status, caller.name)
	}
	f.owner.Get(path).RequireStatus(http.StatusOK)
}
