package systemtest

import (
	"net/http"
	"os"
	"os/exec"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

var (
	shellBlockPattern = regexp.MustCompile("(?s)```sh\n(.*?)```")
	// The pages assign the development server's values, which the environment replaces.
	settingPattern = regexp.MustCompile(`(?m)^(API_URL|LAB_KEY)=.*$`)
)

// runExamples runs the shell blocks of lab-feed.md and then those of pageNames, in one Bash session.
func runExamples(t *testing.T, server *apitest.Server, pageNames ...string) {
	var script strings.Builder
	for _, name := range append([]string{"lab-feed.md"}, pageNames...) {
		page, err := os.ReadFile("../../../docs/" + name)
		require.NoError(t, err)
		for _, block := range shellBlockPattern.FindAllSubmatch(page, -1) {
			script.Write(settingPattern.ReplaceAll(block[1], nil))
		}
	}
	command := exec.CommandContext(t.Context(), "bash", "-euo", "pipefail", "-c", script.String())
	command.Dir = t.TempDir()
	command.Env = append(os.Environ(), "API_URL="+server.URL, "LAB_KEY="+server.Config.LabAPIKeys[0], "DATE="+apitest.TomorrowSlot.Format(time.DateOnly))
	output, err := command.CombinedOutput()
	require.NoError(t, err, "output: %s", output)
}

func TestLabFeedExamples_PublishAnOrderThatTheDocumentedReceiptOpens(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	runExamples(t, server)

	server.Anonymous.Post("/quick-results", api.QuickResultsInput{Folio: "K7M2P9X4QA", AccessCode: "305118"}).RequireStatus(http.StatusOK)
}

func TestLabFeedExamples_RunOnEveryPage(t *testing.T) {
	t.Parallel()
	f := newFixture(startServer(t))
	purchase := f.buyStudy()
	f.bookAppointment()

	runExamples(t, f.server, "lab-feed-orders.md", "lab-feed-catalog.md", "lab-feed-purchases.md", "lab-feed-appointments.md")

	assert.Equal(t, api.PurchaseStatusRefunded, f.owner.GetPurchase(purchase.ID).Status)
}
