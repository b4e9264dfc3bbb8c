package apitest

import (
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"aclara.mx/server/internal/httpserver"
)

// contractRoute is an http.Handler only so that ServeMux, whose patterns are OpenAPI's, can find it.
type contractRoute struct {
	http.Handler
	route *routers.Route
}

var loadContractRoutes = sync.OnceValues(func() (*http.ServeMux, error) {
	contract, err := httpserver.LoadContract()
	if err != nil {
		return nil, err
	}
	routes := http.NewServeMux()
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := &routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: operation}
			routes.Handle(method+" "+path, contractRoute{route: route})
		}
	}
	return routes, nil
})

// validateResponse checks the response of an operation in the OpenAPI document, and ignores any other.
func validateResponse(request *http.Request, response *Response) error {
	routes, err := loadContractRoutes()
	if err != nil {
		return err
	}
	handler, _ := routes.Handler(request)
	matched, isOperation := handler.(contractRoute)
	if !isOperation {
		return nil
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: matched.route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
