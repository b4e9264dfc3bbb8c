// Package api holds the types and the server interface generated from api/openapi.yaml.
package api

//go:generate go tool oapi-codegen -config ../../api/oapi-codegen.yaml ../../api/openapi.yaml
