package systemtest

import (
	"cmp"
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/httpserver"
	"aclara.mx/server/internal/payment"
)

// accessRule says who may call an operation. It is stated apart from the OpenAPI document, so that a
// mistake in the document's security requirements fails a test.
type accessRule int

const (
	// accessPublic admits everyone.
	accessPublic accessRule = iota
	// accessOwnAccount admits every patient, each to their own account.
	accessOwnAccount
	// accessOwner admits the patient whose resource the request names.
	accessOwner
	// accessOwnerOrGuest also admits a guest of that order.
	accessOwnerOrGuest
	accessLab
	accessProvider
)

// request holds the inputs of one call. parameters is keyed by name, wherever the contract puts each.
type request struct {
	parameters apitest.Object
	body       any
}

// operationCase arranges what its operation needs, and returns a request that succeeds.
type operationCase struct {
	access       accessRule
	buildRequest func(f *fixture) request
}

// operation joins an operation of the contract with its case.
type operation struct {
	operationCase
	id, method, pattern string
	parameters          openapi3.Parameters
	// bodySchema is nil for an operation without a body.
	bodySchema *openapi3.Schema
}

// listOperations returns every operation of the contract, and stops the test if one has no case.
func listOperations(t *testing.T) []operation {
	contract, err := httpserver.LoadContract()
	require.NoError(t, err)
	cases := maps.Clone(patientCases)
	maps.Copy(cases, publicCases)
	maps.Copy(cases, systemCases)

	var operations []operation
	for pattern, pathItem := range contract.Paths.Map() {
		for method, declared := range pathItem.Operations() {
			require.Contains(t, cases, declared.OperationID, "every operation of openapi.yaml needs an operationCase")
			found := operation{
				operationCase: cases[declared.OperationID], id: declared.OperationID, method: method, pattern: pattern,
				parameters: slices.Concat(pathItem.Parameters, declared.Parameters),
			}
			if declared.RequestBody != nil {
				found.bodySchema = declared.RequestBody.Value.Content.Get("application/json").Schema.Value
			}
			operations = append(operations, found)
		}
	}
	require.Len(t, operations, len(cases), "an operationCase names no operation of openapi.yaml")
	slices.SortFunc(operations, func(a, b operation) int { return cmp.Compare(a.id, b.id) })
	return operations
}

// send calls the operation as client, under a new idempotency key unless input has one.
func (o operation) send(client *apitest.Client, input request) *apitest.Response {
	client = client.WithHeader("Idempotency-Key", uuid.NewString())
	path, query := o.pattern, url.Values{}
	for _, reference := range o.parameters {
		name := reference.Value.Name
		value, isPresent := input.parameters[name]
		if !isPresent {
			continue
		}
		switch text := formatParameter(value); reference.Value.In {
		case openapi3.ParameterInPath:
			path = strings.Replace(path, "{"+name+"}", url.PathEscape(text), 1)
		case openapi3.ParameterInQuery:
			query.Set(name, text)
		case openapi3.ParameterInHeader:
			client = client.WithHeader(name, url.QueryEscape(text))
		}
	}
	if input.body == nil {
		return client.Send(o.method, path+"?"+query.Encode(), nil)
	}
	return client.Send(o.method, path+"?"+query.Encode(), encodeJSON(input.body))
}

// sendAuthorized calls the operation as the caller that its access rule admits.
func (o operation) sendAuthorized(f *fixture, input request) *apitest.Response {
	client := f.owner.WithToken(f.owner.AccessToken)
	switch o.access {
	case accessPublic:
		client = f.server.Anonymous
	case accessLab:
		client = f.server.Lab
	case accessProvider:
		signature := payment.SignWebhook(f.server.Config.Payment.WebhookSecret, encodeJSON(input.body), f.server.Clock.Now())
		client = f.server.Anonymous.WithHeader(payment.SignatureHeader, signature)
	}
	return o.send(client, input)
}

func formatParameter(value any) string {
	switch typed := value.(type) {
	case string:
		return typed
	case []any:
		texts := make([]string, len(typed))
		for index, item := range typed {
			texts[index] = formatParameter(item)
		}
		return strings.Join(texts, ",")
	default:
		return string(encodeJSON(value))
	}
}

func encodeJSON(value any) []byte {
	content, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return content
}

// toJSONValue returns a deep copy of value that holds only maps, slices and scalars.
func toJSONValue(value any) (result any) {
	if err := json.Unmarshal(encodeJSON(value), &result); err != nil {
		panic(err)
	}
	return result
}

func isSuccess(response *apitest.Response) bool {
	return response.Status >= http.StatusOK && response.Status < http.StatusMultipleChoices
}
