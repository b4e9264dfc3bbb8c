package httpserver

import (
	"errors"
	"net/http"
	"net/url"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gofiber/fiber/v3"

	"aclara.mx/server/internal/problem"
)

// validatedBodyKey is where the generated handlers look for the body. Binding the validated value
// stops {"QUANTITY": 99} from passing the rules of "quantity" and then binding to it.
const validatedBodyKey = "x-oapi-codegen-validated-body"

var schemaOptions = []openapi3.SchemaValidationOption{
	// Error details would quote the patient's values.
	openapi3.DisableSchemaErrorDetails(),
	openapi3.VisitAsRequest(),
	openapi3.WithStringFormatValidators(stringFormats),
}

var parameterOptions = &openapi3filter.Options{SchemaValidationOptions: schemaOptions}

// validateRequest returns a handler that checks one operation's parameters and body.
func validateRequest(parameters openapi3.Parameters, body *openapi3.RequestBodyRef) fiber.Handler {
	return func(c fiber.Ctx) error {
		if len(parameters) > 0 {
			if err := validateParameters(c, parameters); err != nil {
				return err
			}
		}
		if body != nil {
			if err := validateBody(c, body.Value.Content.Get(fiber.MIMEApplicationJSON).Schema.Value); err != nil {
				return err
			}
		}
		return c.Next()
	}
}

func validateParameters(c fiber.Ctx, parameters openapi3.Parameters) error {
	query, err := url.ParseQuery(string(c.Request().URI().QueryString()))
	if err != nil {
		return problem.Invalid("query", "must be URL-encoded")
	}
	input := &openapi3filter.RequestValidationInput{
		Request:     &http.Request{URL: &url.URL{}, Header: http.Header{}},
		PathParams:  map[string]string{},
		QueryParams: query,
		Options:     parameterOptions,
	}
	for _, reference := range parameters {
		parameter := reference.Value
		var text string
		switch parameter.In {
		case openapi3.ParameterInPath:
			if text, err = url.PathUnescape(c.Params(parameter.Name)); err != nil {
				return problem.Invalid(parameter.Name, "must be URL-encoded")
			}
			input.PathParams[parameter.Name] = text
		case openapi3.ParameterInHeader:
			if text = c.Get(parameter.Name); text != "" {
				input.Request.Header.Set(parameter.Name, text)
			}
		case openapi3.ParameterInQuery:
			if len(query[parameter.Name]) > 1 {
				return problem.Invalid(parameter.Name, "must appear once")
			}
			text = query.Get(parameter.Name)
		}
		if reason := findTextDefect(text); reason != "" {
			return problem.Invalid(parameter.Name, "%s", reason)
		}
		if err := openapi3filter.ValidateParameter(c.Context(), input, parameter); err != nil {
			return describeParameterError(parameter, err)
		}
	}
	return nil
}

func validateBody(c fiber.Ctx, schema *openapi3.Schema) error {
	if !c.Is("json") {
		return problem.Invalid(fiber.HeaderContentType, "must be application/json")
	}
	body, err := decodeBody(c.Request().Body())
	if err != nil {
		return err
	}
	if err := schema.VisitJSON(body, schemaOptions...); err != nil {
		schemaError, ok := findSchemaError(err)
		if !ok {
			return problem.Invalid(bodyField, "does not match its schema")
		}
		return problem.Invalid(formatField(schemaError.JSONPointer()), "%s", describeSchemaError(schemaError))
	}
	c.Locals(validatedBodyKey, body)
	return nil
}

func describeParameterError(parameter *openapi3.Parameter, err error) error {
	if schemaError, ok := findSchemaError(err); ok {
		return problem.Invalid(parameter.Name, "%s", describeSchemaError(schemaError))
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return problem.Invalid(parameter.Name, "is required")
	}
	return problem.Invalid(parameter.Name, "must be a valid %s", strings.Join(parameter.Schema.Value.Type.Slice(), " or "))
}

// findSchemaError returns the innermost error, since that of an allOf names no field.
func findSchemaError(err error) (*openapi3.SchemaError, bool) {
	outer, ok := errors.AsType[*openapi3.SchemaError](err)
	if ok && outer.SchemaField == "allOf" {
		if inner, ok := findSchemaError(outer.Origin); ok {
			return inner, true
		}
	}
	return outer, ok
}

func describeSchemaError(err *openapi3.SchemaError) string {
	if err.SchemaField == "required" {
		return "is required"
	}
	return "is invalid: " + err.Reason
}
