//go:build faults

package faulttest

import (
	"encoding/json"
	"io"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

// The steps are those of "Backup and restore" in docs/operations.md. The bucket stays in place.
func TestRestoredBackup_OpensTheSameResults(t *testing.T) {
	tr := startTraffic(startCluster(t))
	tr.runRound(func() {})
	tr.waitForJobs()
	expected := tr.openResults()
	dumpPath := filepath.Join(t.TempDir(), "aclara.dump")
	tr.runCommand("pg_dump", "--format=custom", "--file="+dumpPath, tr.databaseURL)

	for _, replica := range tr.replicas {
		killProcess(replica)
	}
	restoredURL := apitest.CreateEmptyDatabase(t)
	tr.runCommand("pg_restore", "--no-owner", "--dbname="+restoredURL, dumpPath)
	tr.runCommand("psql", "--command=DELETE FROM sessions; DELETE FROM doctor_links;", restoredURL)
	tr.variables["DATABASE_URL"] = restoredURL
	for index := range replicaCount {
		tr.startReplica(index)
	}

	assert.Equal(t, http.StatusUnauthorized, getStatus(tr.patients[0].client.call(http.MethodGet, "/me", nil, nil)))
	for _, p := range tr.patients {
		tr.signIn(p)
	}
	assert.Equal(t, expected, tr.openResults())
	receipt := api.QuickResultsInput{Folio: tr.patients[0].orderIDs[0], AccessCode: apitest.AccessCode}
	assert.NoError(t, tr.anonymous.call(http.MethodPost, "/quick-results", receipt, nil))
}

// openResults returns the response and the PDF of every order, as its patient gets them.
func (tr *traffic) openResults() (contents []string) {
	for _, p := range tr.patients {
		for _, orderID := range p.orderIDs {
			var response json.RawMessage
			require.NoError(tr.t, p.client.call(http.MethodGet, "/orders/"+orderID, nil, &response))
			var order api.Order
			require.NoError(tr.t, json.Unmarshal(response, &order))
			var link api.FileLink
			require.NoError(tr.t, p.client.call(http.MethodGet, "/files/"+*order.Studies[0].ResultFileKey, nil, &link))
			contents = append(contents, string(response), tr.downloadFile(link.URL))
		}
	}
	return contents
}

func (tr *traffic) downloadFile(url string) string {
	response, err := http.Get(url)
	require.NoError(tr.t, err)
	defer response.Body.Close()
	require.Equal(tr.t, http.StatusOK, response.StatusCode)
	content, err := io.ReadAll(response.Body)
	require.NoError(tr.t, err)
	return string(content)
}
