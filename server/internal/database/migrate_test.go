package database_test

import (
	"io/fs"
	"net/http"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"aclara.mx/server/internal/api"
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

// rollBackSchema leaves the stored data in the format of an earlier version.
func rollBackSchema(t *testing.T, s *apitest.Server, version int64) {
	pool, err := s.DB.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.DownTo(t.Context(), version)
	require.NoError(t, err)
}

func TestMigrate_KeepsAnOrderStoredAsJSONB(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.PublishOrder(ana, s.NewReadyStudy("glucosa", apitest.NewGlucoseValue("108", "mg/dL")))
	expected := order.GetAs(ana.Client)
	rollBackSchema(t, s, 7)

	require.NoError(t, database.Migrate(t.Context(), s.DB))

	assert.Equal(t, expected, order.GetAs(ana.Client))
}

func TestMigrate_AddsStoredValuesToTheHistory(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.PublishOrder(ana, s.NewReadyStudy("glucosa", apitest.NewGlucoseValue("108", "mg/dL")))
	rollBackSchema(t, s, 8)

	require.NoError(t, database.Migrate(t.Context(), s.DB))

	history := apitest.Decode[api.AnalyteHistory](ana.Get("/analyte-history?analyteCode=GLU&personId="+ana.ID.String()), http.StatusOK)
	require.Len(t, history.Series, 1)
	assert.Equal(t, order.GetAs(ana.Client).Studies[0].Values[0], history.Series[0].Points[0].Value)
}
