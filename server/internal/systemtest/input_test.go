package systemtest

import (
	"fmt"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

// sendMutations sends each mutation in an otherwise valid request. An invalid one must get a 400 that
// names its field, and none may get a 5xx.
func sendMutations(t *testing.T, server *apitest.Server, operation operation, list func(request) []mutation, apply func(request, mutation) request) {
	f := newFixture(server)
	input := operation.buildRequest(f)
	for _, change := range list(input) {
		field := strings.Join(change.path, ".")
		description := fmt.Sprintf("%s with %s = %.60s", operation.id, field, encodeJSON(change.value))

		response := operation.sendAuthorized(f, apply(input, change))

		assert.Less(t, response.Status, http.StatusInternalServerError, description)
		if change.isInvalid && assert.Equal(t, http.StatusBadRequest, response.Status, description) {
			actual := apitest.Decode[api.Problem](response, http.StatusBadRequest)
			assert.Contains(t, actual.Detail, strings.TrimSuffix(field, ".0"), description)
		}
		if isSuccess(response) && operation.method != http.MethodGet {
			// The next request must not be refused merely as a repeat.
			f = newFixture(server)
			input = operation.buildRequest(f)
		}
	}
}

func TestEveryOperation_AnswersInvalidAndExtremeBodiesWithoutAServerError(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	for _, operation := range listOperations(t) {
		if operation.bodySchema == nil {
			continue
		}
		sendMutations(t, server, operation,
			func(input request) []mutation {
				return listMutations(operation.bodySchema, nil, toJSONValue(input.body))
			},
			func(input request, change mutation) request {
				return input.withBody(replaceValue(toJSONValue(input.body), change.path, change.value))
			})
	}
}

func TestEveryOperation_AnswersInvalidAndExtremeParametersWithoutAServerError(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	for _, operation := range listOperations(t) {
		if len(operation.parameters) == 0 {
			continue
		}
		sendMutations(t, server, operation,
			func(input request) (mutations []mutation) {
				for _, reference := range operation.parameters {
					parameter := reference.Value
					for _, change := range listMutations(parameter.Schema.Value, []string{parameter.Name}, input.parameters[parameter.Name]) {
						// A header cannot carry a NUL, which send escapes into valid text.
						if parameter.In != openapi3.ParameterInHeader || change.value != "a\x00" {
							mutations = append(mutations, change)
						}
					}
				}
				return mutations
			},
			func(input request, change mutation) request {
				parameters := apitest.Object{}
				maps.Copy(parameters, input.parameters)
				input.parameters = replaceValue(toJSONValue(parameters), change.path, change.value).(apitest.Object)
				return input
			})
	}
}

func TestEveryOperation_BoundsEachListAndText(t *testing.T) {
	t.Parallel()

	for _, operation := range listOperations(t) {
		for _, reference := range operation.parameters {
			assertBounded(t, reference.Value.Schema.Value, operation.id+" "+reference.Value.Name)
		}
		if operation.bodySchema != nil {
			assertBounded(t, operation.bodySchema, operation.id+" body")
		}
	}
}

func assertBounded(t *testing.T, schema *openapi3.Schema, field string) {
	schema = mergeAllOf(schema)
	switch {
	case schema.Type.Is(openapi3.TypeArray):
		assert.NotNil(t, schema.MaxItems, "%s needs maxItems", field)
		assertBounded(t, schema.Items.Value, field+".0")
	case schema.Type.Is(openapi3.TypeString):
		hasFixedShape := schema.Format != "" || len(schema.Enum) > 0 || (schema.Pattern != "" && !strings.ContainsAny(schema.Pattern, "*+"))
		assert.True(t, schema.MaxLength != nil || hasFixedShape, "%s needs maxLength", field)
	}
	for name, property := range schema.Properties {
		assertBounded(t, property.Value, field+"."+name)
	}
}

func TestPublishOrder_TreatsAnotherSystemsJSONAsTheSameRevision(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	compact := `{"revision":1,"folio":"H4T8R2WN6C","accessCode":"482910","personName":"Ana Ramírez Soto","birthDate":"1978-03-01",` +
		`"branchId":"del-valle","date":"2027-03-01T13:30:00Z","studies":[{"studyId":"glucosa","status":"in_process"}]}`
	foreign := "\ufeff" + strings.Join([]string{
		`{`,
		`  "studies": [{"status": "in_process", "studyId": "glucosa", "values": null, "instrument": {"id": 7}}],`,
		`  "date": "2027-03-01T07:30:00.000-06:00", "branchId": "del-valle", "birthDate": "1978-03-01",`,
		`  "personName": "Ana Ram\u00edrez Soto", "patientId": null,`,
		`  "accessCode": "482 910", "folio": "h4t8r-2wn6c", "revision": 1.0`,
		`}`, "",
	}, "\r\n")
	expected := server.Lab.Put("/lab/orders/order-1", compact).RequireStatus(http.StatusOK)

	// Any difference after normalization would answer 409 revision_conflict.
	actual := server.Lab.WithHeader("Content-Type", "application/json; charset=UTF-8").Put("/lab/orders/order-1", foreign)

	assert.JSONEq(t, string(expected.Body), string(actual.Body))
}
