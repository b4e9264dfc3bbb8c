package file

import (
	"context"
	"fmt"
	"time"
)

// UnattachedJobName names the periodic job that runs DeleteUnattached.
const UnattachedJobName = "delete-unattached-files"

// UnattachedLifetime outlasts a long weekend during which the lab's system cannot publish.
const UnattachedLifetime = 7 * 24 * time.Hour

// DeleteUnattached deletes the content of the uploads that got no owner within UnattachedLifetime.
// It revokes them first, and Attach refuses a revoked file, so a parallel publish either keeps its
// file or is rejected.
func (s *Service) DeleteUnattached(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Now()
	// This scans the table, because an index on owner_id would slow down every Attach.
	err := db.Model(&file{}).Where("owner_id IS NULL AND revoked_at IS NULL AND created_at < ?", now.Add(-UnattachedLifetime)).
		Update("revoked_at", now).Error
	if err != nil {
		return fmt.Errorf("revoke unattached files: %w", err)
	}

	var keys []string
	if err := db.Model(&file{}).Where(pendingRemovalCondition).Where("owner_id IS NULL").Pluck("key", &keys).Error; err != nil {
		return fmt.Errorf("select unattached files: %w", err)
	}
	for _, key := range keys {
		if err := s.deleteObject(ctx, key); err != nil {
			return err
		}
	}
	return nil
}
