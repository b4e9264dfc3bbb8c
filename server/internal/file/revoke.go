package file

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"aclara.mx/server/internal/storage"
)

// ArchiveJobName names the periodic job that runs ArchivePending.
const ArchiveJobName = "archive-revoked-files"

// pendingRemovalCondition selects the revoked files whose object is still at GetObjectKey.
const pendingRemovalCondition = "revoked_at IS NOT NULL AND archived_at IS NULL"

const (
	archivePrefix    = "revoked/"
	archiveBatchSize = 500
	// The lab's request waits for the first attempt, and its change is already committed.
	firstAttemptTimeout = 3 * time.Second
)

// Revoke stops new links to files. Links already issued work until the objects are archived.
func Revoke(tx *gorm.DB, now time.Time, keys ...string) error {
	if len(keys) == 0 {
		return nil
	}
	if err := tx.Model(&file{}).Where("key IN ? AND revoked_at IS NULL", keys).Update("revoked_at", now).Error; err != nil {
		return fmt.Errorf("revoke %d files: %w", len(keys), err)
	}
	return nil
}

// ArchiveRevoked ends the links to files whose Revoke has been committed. It only logs a failure,
// because ArchivePending retries it.
func (s *Service) ArchiveRevoked(ctx context.Context, keys ...string) {
	if len(keys) == 0 {
		return
	}
	ctx, cancel := context.WithTimeout(ctx, firstAttemptTimeout)
	defer cancel()
	if err := s.archiveFiles(ctx, keys); err != nil {
		s.Logger.WarnContext(ctx, "archiving revoked files failed and will be retried", "error", err)
	}
}

// ArchivePending archives the revoked files of orders and invoices whose objects have not moved yet.
func (s *Service) ArchivePending(ctx context.Context) error {
	var keys []string
	err := s.DB.WithContext(ctx).Model(&file{}).Where(pendingRemovalCondition).Where("owner_id IS NOT NULL").
		Order("revoked_at").Limit(archiveBatchSize).Pluck("key", &keys).Error
	if err != nil {
		return fmt.Errorf("select revoked files: %w", err)
	}
	return s.archiveFiles(ctx, keys)
}

func (s *Service) archiveFiles(ctx context.Context, keys []string) error {
	var group errgroup.Group
	group.SetLimit(maxParallelRequests)
	for _, key := range keys {
		group.Go(func() error { return s.archiveFile(ctx, key) })
	}
	return group.Wait()
}

// archiveFile moves the object instead of deleting it, because the lab must keep what it once released.
func (s *Service) archiveFile(ctx context.Context, key string) error {
	// A missing source was moved by an earlier attempt that failed afterwards.
	if err := s.Bucket.Copy(ctx, GetObjectKey(key), archivePrefix+key); err != nil && !errors.Is(err, storage.ErrNotFound) {
		return err
	}
	return s.deleteObject(ctx, key)
}

// deleteObject removes a revoked file from GetObjectKey, and records that in archived_at.
func (s *Service) deleteObject(ctx context.Context, key string) error {
	if err := s.Bucket.Delete(ctx, GetObjectKey(key)); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Model(&file{}).Where("key = ?", key).Update("archived_at", s.Now()).Error
}
