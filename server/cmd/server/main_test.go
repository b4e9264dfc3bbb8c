package main

import (
	"os/exec"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestServer_LinksNoDevelopmentPackage(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)

	packages := string(output)
	require.Contains(t, packages, "aclara.mx/server/internal/app")
	for _, forbidden := range []string{"aclara.mx/server/dev", "apitest", "miniredis", "gofakes3", "go-smtp", "fpdf", "testify"} {
		assert.NotContains(t, packages, forbidden)
	}
}

func TestRunServer_RefusesToStartWithoutASecret(t *testing.T) {
	t.Setenv("TOKEN_SECRETS", "")

	assert.ErrorContains(t, runServer(), "TOKEN_SECRETS")
}
