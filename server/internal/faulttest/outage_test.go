//go:build faults

package faulttest

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/notification"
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

func TestSMTPOutage_FailsNoRequestAndLosesNoEmail(t *testing.T) {
	tr := startTraffic(startCluster(t))
	countJobFailures := func() int { return strings.Count(tr.readLogs(), `"job":"`+notification.EmailJobName+`"`) }

	retryCount := tr.runOutageRounds(tr.smtpProxy, func() {
		initialFailureCount := countJobFailures()
		tr.waitUntil("the email job fails", func() bool { return countJobFailures() > initialFailureCount })
	})

	assert.Zero(t, retryCount)
	tr.assertInvariants(len(outageStates) * replicaCount * maxRepeatedEmailsPerReplica)
}
