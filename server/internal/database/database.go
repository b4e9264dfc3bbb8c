// Package database connects to PostgreSQL, applies the migrations and classifies driver errors.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	connectTimeout     = 5 * time.Second
	maxConnectionIdle  = 5 * time.Minute
	maxConnectionReuse = time.Hour
)

// Open returns a pool of at most maxConnections connections, after checking that the server answers.
func Open(url string, maxConnections int) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}
	connectionConfig.RuntimeParams["timezone"] = "UTC"

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(configureConnection))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxConnectionIdle)
	pool.SetConnMaxLifetime(maxConnectionReuse)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		// GORM's logger prints query parameters, which hold patient data.
		Logger: logger.Discard,
	})
	if err != nil {
		_ = pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return db, nil
}

// Close closes the pool.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

func configureConnection(ctx context.Context, connection *pgx.Conn) error {
	registerCodecs(connection)
	// The planner overestimates batched queries, and compiling one takes longer than running it.
	// Connection poolers refuse this setting as a startup parameter.
	_, err := connection.Exec(ctx, "SET jit = off")
	return err
}

func registerCodecs(connection *pgx.Conn) {
	// uuid.UUID yields text, which the binary codec accepts only after a failed attempt and a second parse.
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "uuid",
		OID:   pgtype.UUIDOID,
		Codec: &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}},
	})
	// Scanning as UTC keeps responses independent of the host's time zone.
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
}
