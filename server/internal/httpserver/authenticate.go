package httpserver

import (
	"crypto/sha256"
	"crypto/subtle"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/problem"
)

// Authenticator checks one security scheme. It returns problem.Unauthorized for missing or wrong
// credentials, and may add the caller to the request's context.
type Authenticator func(c fiber.Ctx) error

// GetBearerToken returns the token of the Authorization header, or "".
func GetBearerToken(c fiber.Ctx) string {
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

// RequireAPIKey accepts a request whose header holds one of keys.
func RequireAPIKey(header string, keys []string) Authenticator {
	// Digests have equal lengths, so the comparison time reveals nothing about a key.
	digests := make([][sha256.Size]byte, len(keys))
	for index, key := range keys {
		digests[index] = sha256.Sum256([]byte(key))
	}
	return func(c fiber.Ctx) error {
		actual := sha256.Sum256([]byte(c.Get(header)))
		for _, expected := range digests {
			if subtle.ConstantTimeCompare(expected[:], actual[:]) == 1 {
				return nil
			}
		}
		return problem.Unauthorized(header + " is missing or invalid")
	}
}

// requireAny returns a handler that passes when one of the alternatives authenticates the request.
func requireAny(alternatives openapi3.SecurityRequirements, authenticators map[string]Authenticator) (fiber.Handler, error) {
	var accepted []Authenticator
	for _, alternative := range alternatives {
		if len(alternative) != 1 {
			return nil, fmt.Errorf("a security requirement must name 1 scheme, got %d", len(alternative))
		}
		for scheme := range alternative {
			if authenticators[scheme] == nil {
				return nil, fmt.Errorf("security scheme %q has no authenticator", scheme)
			}
			accepted = append(accepted, authenticators[scheme])
		}
	}
	return func(c fiber.Ctx) error {
		var err error
		for _, authenticate := range accepted {
			// An outage ends the search too: answering 401 to it would sign the patient out.
			if err = authenticate(c); !problem.HasCode(err, api.ErrorCodeUnauthorized) {
				break
			}
		}
		if err != nil {
			return err
		}
		return c.Next()
	}, nil
}
