// Package openapi embeds the OpenAPI document that requests are validated against.
package openapi

import _ "embed"

// Document is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Document []byte
