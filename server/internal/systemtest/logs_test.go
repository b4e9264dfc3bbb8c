package systemtest

import (
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"path"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/config"
	"aclara.mx/server/internal/notification"
)

var sensitiveFields = []string{
	"fullName", "personName", "legalName", "email", "phone", "rfc", "birthDate",
	"code", "accessCode", "accessToken", "refreshToken", "guestToken", "url", "paymentUrl", "valueText",
}

// sensitiveTexts holds the texts that a run sent or received, by the name of their field.
type sensitiveTexts map[string][]string

func (s sensitiveTexts) collect(field string, value any) {
	switch typed := value.(type) {
	case apitest.Object:
		for name, member := range typed {
			s.collect(name, member)
		}
	case []any:
		for _, item := range typed {
			s.collect(field, item)
		}
	case string:
		if slices.Contains(sensitiveFields, field) {
			s[field] = append(s[field], typed)
		}
	}
}

func TestLogs_HoldNoPatientDataOrCredentialAfterAFullRun(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	proxy := apitest.NewProxy(t)
	disconnected := server.StartReplica(proxy.ConfigureDatabase, func(settings *config.Config) { settings.DatabaseMaxConnections = 2 })
	proxy.SetState(apitest.ProxyDown)
	texts := sensitiveTexts{"apiKey": {server.Config.LabAPIKeys[0], server.Config.Payment.APIKey}}

	// Each request fails with a 503, fails with a 400 and succeeds, since each outcome logs differently.
	for _, operation := range listOperations(t) {
		f := newFixture(server)
		input := operation.buildRequest(f)
		failing := *f
		failing.server, failing.owner = disconnected, &apitest.Patient{Client: disconnected.Anonymous, AccessToken: f.owner.AccessToken}
		operation.sendAuthorized(&failing, input)
		if input.body != nil {
			operation.sendAuthorized(f, input.withBody([]any{input.body})).RequireStatus(http.StatusBadRequest)
		}
		var output any
		if response := operation.sendAuthorized(f, input); len(response.Body) > 0 {
			require.NoError(t, json.Unmarshal(response.Body, &output))
		}
		texts.collect("", []any{toJSONValue(input.body), output, apitest.Object{"email": f.owner.Email, "accessToken": f.owner.AccessToken}})
	}
	visitPagesAndSocket(newFixture(server), texts)
	server.RunJob(notification.EmailJobName)

	actual := server.GetLogs() + disconnected.GetLogs()
	require.Subset(t, slices.Collect(maps.Keys(texts)), sensitiveFields)
	require.Contains(t, actual, "status=503")
	for field, fieldTexts := range texts {
		for _, text := range fieldTexts {
			assert.False(t, strings.Contains(actual, text), "the logs hold the %s %q", field, text)
		}
	}
}

// visitPagesAndSocket covers the routes that are outside the OpenAPI document.
func visitPagesAndSocket(f *fixture, texts sensitiveTexts) {
	server := f.server
	server.ConnectSocket(f.owner)
	link := f.publishOrder().CreateDoctorLink(f.owner)
	server.OpenDoctorLink(link)
	server.Anonymous.Get(link.URL + "/files/" + *f.order.Studies[0].ResultFileKey).RequireStatus(http.StatusOK)

	form := url.Values{"email": {f.owner.Email}}
	server.Anonymous.Post("/delete-account", form).RequireStatus(http.StatusOK)
	form.Set("code", server.ReadCode(f.owner.Email))
	server.Anonymous.Post("/delete-account/verify", form).RequireStatus(http.StatusOK)

	texts["page input"] = []string{path.Base(link.URL), f.order.Folio, f.owner.AccessToken, f.owner.Email, form.Get("code")}
}
