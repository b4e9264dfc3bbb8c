// Package devdb creates and drops the databases of the development server and of tests.
package devdb

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

// defaultURL names no host or user, so the driver uses the local socket or localhost, as the current user.
const defaultURL = "postgres:///aclara_dev"

// Database is a database, existing or not, on a PostgreSQL server.
type Database struct {
	Name      string
	serverURL url.URL
}

// FromEnvironment returns the database of DATABASE_URL, or aclara_dev on the local server.
func FromEnvironment() (Database, error) {
	parsed, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil || !strings.HasPrefix(parsed.Scheme, "postgres") {
		return Database{}, errors.New("DATABASE_URL must look like postgres://USER:PASSWORD@localhost:5432/aclara_dev")
	}
	return Database{Name: cmp.Or(strings.TrimPrefix(parsed.Path, "/"), "aclara_dev"), serverURL: *parsed}, nil
}

// WithName returns another database on the same server.
func (d Database) WithName(name string) Database {
	d.Name = name
	return d
}

// GetURL returns the connection URL.
func (d Database) GetURL() string {
	d.serverURL.Path = "/" + d.Name
	return d.serverURL.String()
}

// CreateIfMissing reports whether it had to create the database.
func (d Database) CreateIfMissing(ctx context.Context) (isNew bool, err error) {
	// A role that may use only its own database gets this far and no further.
	if connection, err := pgx.Connect(ctx, d.GetURL()); err == nil {
		return false, connection.Close(ctx)
	}
	return true, d.administer(ctx, func(admin *pgx.Conn) error {
		_, err := admin.Exec(ctx, "CREATE DATABASE "+quoteName(d.Name))
		return err
	})
}

// Drop removes the database if it exists, ending its connections.
func (d Database) Drop(ctx context.Context) error {
	return d.administer(ctx, func(admin *pgx.Conn) error { return dropDatabase(ctx, admin, d.Name) })
}

func (d Database) administer(ctx context.Context, work func(admin *pgx.Conn) error) error {
	admin, err := pgx.Connect(ctx, d.WithName("postgres").GetURL())
	if err != nil {
		return fmt.Errorf("cannot connect to PostgreSQL; start it, or set DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/aclara_dev (%s)",
			strings.Join(strings.Fields(err.Error()), " "))
	}
	defer admin.Close(ctx)
	if err := work(admin); err != nil {
		return fmt.Errorf("database %s: %w", d.Name, err)
	}
	return nil
}

func dropDatabase(ctx context.Context, admin *pgx.Conn, name string) error {
	_, err := admin.Exec(ctx, "DROP DATABASE IF EXISTS "+quoteName(name)+" WITH (FORCE)")
	return err
}

func quoteName(name string) string {
	return pgx.Identifier{name}.Sanitize()
}
