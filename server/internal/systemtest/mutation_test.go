package systemtest

import (
	"maps"
	"math"
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"aclara.mx/server/internal/apitest"
)

// mutation replaces the value at path. One that is not known to be invalid may be accepted or refused.
type mutation struct {
	path      []string
	value     any
	isInvalid bool
}

var edgeTextsByFormat = map[string][]any{
	"uuid":      {uuid.Nil.String(), "urn:uuid:" + uuid.Max.String()},
	"date":      {"1900-01-01", "9999-12-31"},
	"date-time": {"1900-01-01T00:00:00+14:00", "9998-12-31T23:59:59.999999999-12:00"},
}

// listMutations returns the mutations of the field at path, and of the fields within current.
func listMutations(schema *openapi3.Schema, path []string, current any) []mutation {
	schema = mergeAllOf(schema)
	edgeValues, invalidValues := listValues(schema, current)
	var mutations []mutation
	for index, value := range slices.Concat(invalidValues, edgeValues) {
		mutations = append(mutations, mutation{path: path, value: value, isInvalid: index < len(invalidValues)})
	}

	switch typed := current.(type) {
	case apitest.Object:
		for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
			fieldPath := append(slices.Clone(path), name)
			if slices.Contains(schema.Required, name) {
				mutations = append(mutations, mutation{path: fieldPath, isInvalid: true})
			}
			mutations = append(mutations, listMutations(schema.Properties[name].Value, fieldPath, typed[name])...)
		}
	case []any:
		if len(typed) > 0 {
			mutations = append(mutations, listMutations(schema.Items.Value, append(slices.Clone(path), "0"), typed[0])...)
		}
	}
	return mutations
}

// listValues returns values at the edges of what schema allows, and values just outside them.
func listValues(schema *openapi3.Schema, current any) (edgeValues, invalidValues []any) {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[len(schema.Enum)-1:], []any{"unknown", -1}
	case schema.Format != "" && schema.Type.Is(openapi3.TypeString):
		return edgeTextsByFormat[schema.Format], []any{"2027-02-30", "0001-01-01T00:00:00Z"}
	case schema.Type.Is(openapi3.TypeString):
		return listTextValues(schema)
	case schema.Type.Is(openapi3.TypeInteger), schema.Type.Is(openapi3.TypeNumber):
		if schema.Max == nil {
			return []any{int64(math.MaxInt64)}, []any{"many", *schema.Min - 1, 1e30}
		}
		return []any{*schema.Min, *schema.Max}, []any{"many", *schema.Min - 1, *schema.Max + 1}
	case schema.Type.Is(openapi3.TypeArray):
		edgeValues, invalidValues = []any{[]any{}}, []any{[]any{"\x00", nil}}
		if items, _ := current.([]any); len(items) > 0 {
			maxCount := int(*schema.MaxItems)
			edgeValues = append(edgeValues, slices.Repeat(items[:1], maxCount))
			invalidValues = append(invalidValues, slices.Repeat(items[:1], maxCount+1))
		}
		return edgeValues, invalidValues
	default:
		return nil, []any{"neither an object nor a boolean"}
	}
}

func listTextValues(schema *openapi3.Schema) (edgeValues, invalidValues []any) {
	edgeValues, invalidValues = []any{" ", "'\"\\%_?$1<b>😀\r\n"}, []any{"a\x00"}
	if schema.Pattern != "" {
		edgeValues = []any{"0", "999999999.99"}
	}
	if schema.MaxLength != nil {
		maxLength := int(*schema.MaxLength)
		edgeValues = append(edgeValues, strings.Repeat("9", maxLength))
		invalidValues = append(invalidValues, strings.Repeat("9", maxLength+1))
	}
	return edgeValues, invalidValues
}

// mergeAllOf returns one schema with the type and the properties of every part.
func mergeAllOf(schema *openapi3.Schema) *openapi3.Schema {
	switch len(schema.AllOf) {
	case 0:
		return schema
	case 1:
		return mergeAllOf(schema.AllOf[0].Value)
	}
	merged := openapi3.NewObjectSchema()
	for _, reference := range schema.AllOf {
		part := mergeAllOf(reference.Value)
		maps.Copy(merged.Properties, part.Properties)
		merged.Required = append(merged.Required, part.Required...)
	}
	return merged
}

// replaceValue changes document, a result of toJSONValue, and returns it.
func replaceValue(document any, path []string, value any) any {
	if len(path) == 0 {
		return value
	}
	switch typed := document.(type) {
	case apitest.Object:
		typed[path[0]] = replaceValue(typed[path[0]], path[1:], value)
	case []any:
		index, _ := strconv.Atoi(path[0])
		typed[index] = replaceValue(typed[index], path[1:], value)
	}
	return document
}
