//go:build faults

package faulttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"aclara.mx/server/dev/sample"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

var outageStates = []apitest.ProxyState{apitest.ProxyDown, apitest.ProxyHanging}

// runOutageRounds runs one round for each of outageStates. An outage lasts until waitForEffect returns,
// and reads must work meanwhile. It returns how many requests had to be repeated.
func (tr *traffic) runOutageRounds(proxy *apitest.Proxy, waitForEffect func()) (retryCount int64) {
	for _, state := range outageStates {
		retryCount += tr.runRound(func() {
			proxy.SetState(state)
			defer proxy.SetState(apitest.ProxyUp)
			waitForEffect()
			for _, p := range tr.patients {
				assert.NoError(tr.t, p.client.call(http.MethodGet, "/orders", nil, nil), "the order list with the proxy %s", state)
			}
		})
	}
	return retryCount
}

func TestStorageOutage_LosesAndRepeatsNoResult(t *testing.T) {
	tr := startTraffic(startCluster(t))

	tr.runOutageRounds(tr.storageProxy, tr.waitForFailedRequests)

	tr.assertInvariants(0)
}

func TestPaymentProviderOutage_LosesAndRepeatsNoPayment(t *testing.T) {
	tr := startTraffic(startCluster(t))

	tr.runOutageRounds(tr.paymentProxy, tr.waitForFailedRequests)

	tr.assertInvariants(0)
}

func TestSMTPOutage_FailsOnlySignInAndLosesNoEmail(t *testing.T) {
	tr := startTraffic(startCluster(t))

	retryCount := tr.runOutageRounds(tr.smtpProxy, func() {
		initialClaimCount := tr.countClaimedEmails()
		tr.waitUntil("the email job claims a batch", func() bool { return tr.countClaimedEmails() > initialClaimCount })
		signIn := api.SignInCodeRequest{Email: "new@example.com"}
		err := sample.NewClient(tr.getReplicaURL(0)).Call(t.Context(), http.MethodPost, "/auth/request-code", signIn, nil)
		assert.Equal(t, http.StatusServiceUnavailable, getStatus(err))
	})

	assert.Zero(t, retryCount)
	tr.assertInvariants(len(outageStates) * replicaCount * maxRepeatedEmailsPerReplica)
}

// countClaimedEmails counts the emails that are being sent or wait for a retry.
func (tr *traffic) countClaimedEmails() (count int) {
	assert.NoError(tr.t, tr.db.Raw(`SELECT count(*) FROM notifications WHERE email_due_at > now()`).Scan(&count).Error)
	return count
}
