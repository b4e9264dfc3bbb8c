package order_test

import (
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

var bashBlock = regexp.MustCompile("(?s)```bash\n(.*?)```")

func TestLabFeedPage_ExamplePublishesAnOrderThatOpens(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	s.PublishBranch("del-valle")
	s.PublishStudy("glucosa")
	page, err := os.ReadFile("../../../docs/lab-feed.md")
	require.NoError(t, err)
	example := bashBlock.FindSubmatch(page)
	require.NotNil(t, example)

	command := exec.CommandContext(t.Context(), "bash", "-euo", "pipefail", "-c", string(example[1]))
	command.Dir = t.TempDir()
	command.Env = append(os.Environ(), "API_URL="+s.URL, "LAB_KEY="+s.Config.LabAPIKeys[0])
	require.NoError(t, os.WriteFile(filepath.Join(command.Dir, "result.pdf"), []byte(apitest.PDFContent), 0o600))
	output, err := command.CombinedOutput()
	require.NoError(t, err, "output: %s", output)

	session := apitest.Decode[api.GuestSession](sendGuess(s.Anonymous, "K7M2P9X4QA", "305118"), http.StatusOK)
	guest := s.Anonymous.WithToken(session.GuestToken)
	order := apitest.Decode[api.Order](guest.Get("/orders/"+session.OrderID), http.StatusOK)
	assert.Equal(t, apitest.PDFContent, string(s.Anonymous.Get(getFileURL(guest, *order.Studies[0].ResultFileKey)).Body))
}
