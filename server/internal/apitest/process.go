package apitest

import (
	"crypto/rand"
	"fmt"
	"net"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// BuildServer compiles the production binary, for a test that runs it as a process.
func BuildServer(t testing.TB) (binaryPath string) {
	binaryPath = filepath.Join(t.TempDir(), "server")
	output, err := exec.Command("go", "build", "-o", binaryPath, "aclara.mx/server/cmd/server").CombinedOutput()
	require.NoError(t, err, "%s", output)
	return binaryPath
}

// FindFreePort returns a loopback port that nothing listens on.
func FindFreePort(t testing.TB) string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return fmt.Sprint(listener.Addr().(*net.TCPAddr).Port)
}

// GenerateSecret returns a value that passes the server's check for weak secrets.
func GenerateSecret() string {
	return rand.Text() + rand.Text()
}

// CreateEmptyDatabase returns the URL of a database without tables, which is dropped with the test.
func CreateEmptyDatabase(t testing.TB) string {
	created := CreateDatabase(t)
	require.NoError(t, created.Drop(t.Context()))
	_, err := created.CreateIfMissing(t.Context())
	require.NoError(t, err)
	return created.GetURL()
}
