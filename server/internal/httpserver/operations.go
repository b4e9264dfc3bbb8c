package httpserver

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"

	openapi "aclara.mx/server/api"
	"aclara.mx/server/internal/api"
)

// LoadContract returns the parsed OpenAPI document, which callers must not modify.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(openapi.Document)
})

var routeParameterPattern = regexp.MustCompile(`:(\w+)`)

// RegisterOperations routes every operation of the contract to handlers, behind the authentication
// and validation that the contract declares for it. authenticators is keyed by security scheme.
func RegisterOperations(router fiber.Router, handlers api.StrictServerInterface, authenticators map[string]Authenticator) error {
	contract, err := LoadContract()
	if err != nil {
		return fmt.Errorf("load OpenAPI document: %w", err)
	}
	guarded := &guardedRouter{Router: router, contract: contract, authenticators: authenticators}
	api.RegisterHandlers(guarded, api.NewStrictHandler(handlers, nil))
	return guarded.err
}

// guardedRouter puts the checks in front of each generated handler. The generator's own middleware
// hook runs after parameter binding, whose errors would precede authentication and name no field.
type guardedRouter struct {
	fiber.Router
	contract       *openapi3.T
	authenticators map[string]Authenticator
	err            error
}

func (r *guardedRouter) Get(path string, handler any, _ ...any) fiber.Router {
	return r.addOperation(fiber.MethodGet, path, handler)
}

func (r *guardedRouter) Post(path string, handler any, _ ...any) fiber.Router {
	return r.addOperation(fiber.MethodPost, path, handler)
}

func (r *guardedRouter) Put(path string, handler any, _ ...any) fiber.Router {
	return r.addOperation(fiber.MethodPut, path, handler)
}

func (r *guardedRouter) Patch(path string, handler any, _ ...any) fiber.Router {
	return r.addOperation(fiber.MethodPatch, path, handler)
}

func (r *guardedRouter) Delete(path string, handler any, _ ...any) fiber.Router {
	return r.addOperation(fiber.MethodDelete, path, handler)
}

func (r *guardedRouter) addOperation(method, path string, handler any) fiber.Router {
	pathItem := r.contract.Paths.Value(routeParameterPattern.ReplaceAllString(path, "{$1}"))
	if pathItem == nil || pathItem.GetOperation(method) == nil {
		r.err = errors.Join(r.err, fmt.Errorf("%s %s is not in openapi.yaml; run npm run generate:api", method, path))
		return r
	}
	operation := pathItem.GetOperation(method)

	security := r.contract.Security
	if operation.Security != nil {
		security = *operation.Security
	}
	authenticate, err := requireAny(security, r.authenticators)
	if err != nil {
		r.err = errors.Join(r.err, fmt.Errorf("%s %s: %w", method, path, err))
		return r
	}
	validate := validateRequest(slices.Concat(pathItem.Parameters, operation.Parameters), operation.RequestBody)
	return r.Add([]string{method}, path, authenticate, validate, handler)
}
