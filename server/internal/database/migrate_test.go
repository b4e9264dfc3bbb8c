package database_test

import (
	"io/fs"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/database"
	"aclara.mx/server/migrations"
)

func TestMigrate_AppliesEachMigrationOnceWhenReplicasStartTogether(t *testing.T) {
	db, err := database.Open(apitest.CreateDatabase(t).GetURL(), 10)
	require.NoError(t, err)
	defer database.Close(db)
	require.NoError(t, db.Exec(`DROP SCHEMA public CASCADE; CREATE SCHEMA public`).Error)

	var replicas errgroup.Group
	for range 3 {
		replicas.Go(func() error { return database.Migrate(t.Context(), db) })
	}

	require.NoError(t, replicas.Wait())
	files, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	var appliedCount int
	require.NoError(t, db.Raw(`SELECT count(*) FROM goose_db_version WHERE version_id > 0`).Row().Scan(&appliedCount))
	assert.Equal(t, len(files), appliedCount)
}
