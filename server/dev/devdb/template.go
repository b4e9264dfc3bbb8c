package devdb

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"

	"aclara.mx/server/internal/database"
	"aclara.mx/server/migrations"
)

// maxPrefixLength leaves room for the suffixes within PostgreSQL's 63-byte names.
const maxPrefixLength = 30

// CreateMigrated returns a new database beside d with the current schema and no rows. It is a copy of
// a template, which stays on the server until the migrations change.
func (d Database) CreateMigrated(ctx context.Context) (Database, error) {
	prefix := d.Name[:min(len(d.Name), maxPrefixLength)]
	created := d.WithName(prefix + "_test_" + strings.ToLower(rand.Text()))
	return created, d.administer(ctx, func(admin *pgx.Conn) error {
		// The lock serializes test processes, and closing the connection releases it.
		if _, err := admin.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", prefix); err != nil {
			return err
		}
		template, err := d.ensureTemplate(ctx, admin, prefix+"_template_")
		if err != nil {
			return err
		}
		_, err = admin.Exec(ctx, "CREATE DATABASE "+quoteName(created.Name)+" TEMPLATE "+quoteName(template))
		return err
	})
}

func (d Database) ensureTemplate(ctx context.Context, admin *pgx.Conn, prefix string) (string, error) {
	digest, err := hashMigrations()
	if err != nil {
		return "", err
	}
	template := prefix + digest
	// CollectRows reports the error of Query.
	rows, _ := admin.Query(ctx, "SELECT datname FROM pg_database WHERE starts_with(datname, $1)", prefix)
	existing, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil || slices.Contains(existing, template) {
		return template, err
	}
	for _, outdated := range existing {
		if err := dropDatabase(ctx, admin, outdated); err != nil {
			return "", err
		}
	}

	// The template gets its name last, so an interrupted run leaves nothing that looks complete.
	draft := d.WithName(prefix + "draft")
	if _, err := admin.Exec(ctx, "CREATE DATABASE "+quoteName(draft.Name)); err != nil {
		return "", err
	}
	if err := draft.migrate(ctx); err != nil {
		return "", err
	}
	_, err = admin.Exec(ctx, "ALTER DATABASE "+quoteName(draft.Name)+" RENAME TO "+quoteName(template))
	return template, err
}

func (d Database) migrate(ctx context.Context) error {
	db, err := database.Open(d.GetURL(), 2)
	if err != nil {
		return err
	}
	defer database.Close(db)
	return database.Migrate(ctx, db)
}

func hashMigrations() (string, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	digest := sha256.New()
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return "", err
		}
		digest.Write(content)
	}
	return fmt.Sprintf("%x", digest.Sum(nil)[:6]), nil
}
