// Package file manages the lab's uploads: who owns each one, and the expiring links that serve it.
package file

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/database"
	"aclara.mx/server/internal/problem"
	"aclara.mx/server/internal/storage"
)

const linkLifetime = 10 * time.Minute

var errFileNotFound = problem.NotFound("file")

// OwnerType is the kind of record that a file belongs to.
type OwnerType string

// The kinds of owner.
const (
	OwnerOrder   OwnerType = "order"
	OwnerInvoice OwnerType = "invoice"
)

// Owner is the one record that a file belongs to.
type Owner struct {
	Type OwnerType
	ID   string
}

// AccessCheck reports whether the request's caller may read the files of the record ownerID.
type AccessCheck func(ctx context.Context, ownerID string) (bool, error)

// file is a row of the files table.
type file struct {
	Key         string `gorm:"primaryKey"`
	ContentType api.FileContentType
	ByteCount   int64
	CreatedAt   time.Time
	OwnerType   *OwnerType
	OwnerID     *string
	RevokedAt   *time.Time
	ArchivedAt  *time.Time
}

// Service keeps the files table and the bucket in step.
type Service struct {
	DB     *gorm.DB
	Bucket *storage.Bucket
	Logger *slog.Logger
	Now    func() time.Time

	filesByKey *database.Lookup[file]
}

// NewService returns a Service.
func NewService(db *gorm.DB, bucket *storage.Bucket, logger *slog.Logger, now func() time.Time) *Service {
	filesByKey := database.NewLookup(db, "key", func(row *file) string { return row.Key })
	return &Service{DB: db, Bucket: bucket, Logger: logger, Now: now, filesByKey: filesByKey}
}

// GetObjectKey returns where the bucket holds a file until it is revoked.
func GetObjectKey(key string) string {
	return "files/" + key
}

// CreateUpload returns a new key and a link that accepts its content once.
func (s *Service) CreateUpload(ctx context.Context, input api.FileUploadInput) (api.FileUpload, error) {
	row := file{Key: rand.Text(), ContentType: input.ContentType, ByteCount: input.ByteCount, CreatedAt: s.Now()}
	if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
		return api.FileUpload{}, fmt.Errorf("insert file: %w", err)
	}
	object := storage.Object{ContentType: string(row.ContentType), ByteCount: row.ByteCount}
	link, err := s.Bucket.PresignUpload(ctx, GetObjectKey(row.Key), object, linkLifetime)
	return api.FileUpload{Key: row.Key, URL: link.URL, Headers: link.Headers, ExpiresAt: link.ExpiresAt}, err
}

// CreateLink returns a download link if the check for the file's owner type allows it, and otherwise
// the same 404 as for an unknown key.
func (s *Service) CreateLink(ctx context.Context, key string, checks map[OwnerType]AccessCheck) (api.FileLink, error) {
	var row file
	err := s.DB.WithContext(ctx).Where("key = ? AND owner_id IS NOT NULL AND revoked_at IS NULL", key).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.FileLink{}, errFileNotFound
	}
	if err != nil {
		return api.FileLink{}, fmt.Errorf("select file: %w", err)
	}
	isAllowed, err := checks[*row.OwnerType](ctx, *row.OwnerID)
	if err != nil {
		return api.FileLink{}, err
	}
	if !isAllowed {
		return api.FileLink{}, errFileNotFound
	}
	link, err := s.Bucket.PresignDownload(ctx, GetObjectKey(key), linkLifetime)
	return api.FileLink{URL: link.URL, ContentType: row.ContentType, ExpiresAt: link.ExpiresAt}, err
}
