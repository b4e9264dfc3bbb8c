package httpserver_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/config"
	"aclara.mx/server/internal/httpserver"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

func TestAuthenticate_GuardsEveryOperationThatIsNotPublic(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()
	contract, err := httpserver.LoadContract()
	require.NoError(t, err)

	for pattern, pathItem := range contract.Paths.Map() {
		path := pathParameterPattern.ReplaceAllString(pattern, "x")
		wrongCaller := server.Lab
		if strings.HasPrefix(path, "/lab/") {
			wrongCaller = ana.Client
		}
		for method, operation := range pathItem.Operations() {
			if isPublic := operation.Security != nil && len(*operation.Security) == 0; !isPublic {
				assert.Equal(t, http.StatusUnauthorized, server.Anonymous.Send(method, path, nil).Status, operation.OperationID)
				assert.Equal(t, http.StatusUnauthorized, wrongCaller.Send(method, path, nil).Status, operation.OperationID)
			}
		}
	}
}

func TestAuthenticate_GuardsHeadLikeGet(t *testing.T) {
	t.Parallel()

	apitest.New(t).Anonymous.Send(http.MethodHead, "/me", nil).RequireStatus(http.StatusUnauthorized)
}

func TestRequireAPIKey_AcceptsBothKeysDuringRotation(t *testing.T) {
	t.Parallel()
	server := apitest.New(t, func(settings *config.Config) { settings.LabAPIKeys = []string{"new-key", "old-key"} })
	listPurchases := func(key string) *apitest.Response {
		return server.Anonymous.WithHeader("X-API-Key", key).Get("/lab/purchases")
	}

	listPurchases("new-key").RequireStatus(http.StatusOK)
	listPurchases("old-key").RequireStatus(http.StatusOK)
	listPurchases("old-ke").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}
