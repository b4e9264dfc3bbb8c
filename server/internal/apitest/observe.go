package apitest

import (
	"context"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"gorm.io/gorm/logger"

	"aclara.mx/server/internal/principal"
)

// CountQueries returns how many SQL statements this replica's requests ran during action. It includes
// the session check, and excludes BEGIN, COMMIT and background work.
func (s *Server) CountQueries(action func()) int {
	before := s.queries.statementCount.Load()
	action()
	return int(s.queries.statementCount.Load() - before)
}

// GetLogs returns everything that this replica has logged.
func (s *Server) GetLogs() string {
	s.logs.mutex.Lock()
	defer s.logs.mutex.Unlock()
	return s.logs.content.String()
}

// reportErrorLogs shows the causes of 5xx responses when the test has failed.
func (s *Server) reportErrorLogs() {
	for line := range strings.Lines(s.GetLogs()) {
		if s.t.Failed() && strings.Contains(line, "level=ERROR") {
			s.t.Log(strings.NewReplacer(`\n`, "\n", `\t`, "\t").Replace(line))
		}
	}
}

type queryCounter struct {
	logger.Interface
	statementCount atomic.Int64
}

func (c *queryCounter) Trace(ctx context.Context, _ time.Time, _ func() (string, int64), _ error) {
	// Only a request's context has a client address.
	if principal.GetClientIP(ctx).IsValid() {
		c.statementCount.Add(1)
	}
}

type logBuffer struct {
	mutex   sync.Mutex
	content strings.Builder
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(line)
}
