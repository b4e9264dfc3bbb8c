package apitest

import (
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	lockWaitTimeout  = 10 * time.Second
	lockPollInterval = 10 * time.Millisecond
)

// BlockWrites makes every write to table wait until unlock is called, which lets a test stop a request
// at a known statement.
func (s *Server) BlockWrites(table string) (unlock func()) {
	s.t.Helper()
	tx := s.DB.Begin()
	unlock = func() { tx.Rollback() }
	s.t.Cleanup(unlock)
	require.NoError(s.t, tx.Exec("LOCK TABLE "+table+" IN SHARE MODE").Error)
	return unlock
}

// CountBlockedConnections returns how many connections to the test's database wait for a lock.
func (s *Server) CountBlockedConnections() (count int) {
	assert.NoError(s.t, s.DB.Raw(`
		SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`).Scan(&count).Error)
	return count
}

// WaitForBlockedConnections returns once at least minCount connections wait for a lock.
func (s *Server) WaitForBlockedConnections(minCount int) {
	s.t.Helper()
	require.Eventually(s.t, func() bool { return s.CountBlockedConnections() >= minCount }, lockWaitTimeout, lockPollInterval)
}
