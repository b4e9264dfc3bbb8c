//go:build faults

package faulttest

import (
	"os"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/apitest"
)

// A fault between the relay's acceptance and its record repeats an email, and a replica sends 4 at once.
const maxRepeatedEmailsPerReplica = 4

func TestKilledReplica_LosesAndRepeatsNoWrite(t *testing.T) {
	tr := startTraffic(startCluster(t))
	tables := []string{"purchases", "appointments", "orders", "notifications"}

	for _, table := range tables {
		retryCount := tr.runRound(func() { tr.startReplica(tr.killReplicaWritingTo(table)) })
		assert.Positive(t, retryCount, "the kill during writes to %s interrupted no request", table)
	}

	tr.assertInvariants(len(tables) * maxRepeatedEmailsPerReplica)
}

// killReplicaWritingTo holds writes to table at a lock, so that the kill is certain to interrupt some.
// A transaction then rolls back, while a single statement commits and nobody receives its response.
func (tr *traffic) killReplicaWritingTo(table string) (replicaIndex int) {
	lock := tr.db.Begin()
	defer lock.Rollback()
	require.NoError(tr.t, lock.Exec("LOCK TABLE "+table+" IN SHARE MODE").Error)

	var applicationName string
	tr.waitUntil("two connections of one replica wait for the lock", func() bool {
		return tr.db.Raw(`
			SELECT application_name FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
			GROUP BY 1 HAVING count(*) >= 2 LIMIT 1`).Row().Scan(&applicationName) == nil
	})
	replicaIndex, err := strconv.Atoi(applicationName)
	require.NoError(tr.t, err)
	killProcess(tr.replicas[replicaIndex])
	return replicaIndex
}

func TestPostgreSQLRestart_LosesAndRepeatsNoWrite(t *testing.T) {
	const restartCount = 3
	tr := startTraffic(startCluster(t))

	for range restartCount {
		assert.Positive(t, tr.runRound(tr.restartPostgreSQL), "the restart interrupted no request")
	}

	tr.assertInvariants(restartCount * replicaCount * maxRepeatedEmailsPerReplica)
}

func (tr *traffic) restartPostgreSQL() {
	if command := os.Getenv("TEST_POSTGRES_RESTART_COMMAND"); command != "" {
		tr.runCommand("sh", "-c", command)
		return
	}
	tr.databaseProxy.SetState(apitest.ProxyDown)
	defer tr.databaseProxy.SetState(apitest.ProxyUp)
	tr.waitForFailedRequests()
}

// waitForFailedRequests returns once there has been a new failure for each patient.
func (tr *traffic) waitForFailedRequests() {
	expectedRetryCount := tr.anonymous.retryCount.Load() + patientCount
	tr.waitUntil("requests fail", func() bool { return tr.anonymous.retryCount.Load() >= expectedRetryCount })
}

func TestRedisFlushAndStop_FailNoRequestAndLoseNoJob(t *testing.T) {
	tr := startTraffic(startCluster(t))

	retryCount := tr.runRound(func() { tr.runCommand("redis-cli", "-p", tr.redisPort, "FLUSHALL") })
	tr.waitForJobs()
	retryCount += tr.runRound(func() { killProcess(tr.redis) })
	retryCount += tr.runRound(func() {})
	tr.startRedis()

	assert.Zero(t, retryCount)
	tr.assertInvariants(0)
}
