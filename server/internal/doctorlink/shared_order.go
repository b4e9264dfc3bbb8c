package doctorlink

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/order"
)

// sharedOrder is an order reduced to the studies that a link covers and that are still ready.
type sharedOrder struct {
	order.Order

	LinkID        uuid.UUID
	LinkStudyIDs  []string `gorm:"serializer:json;column:link_study_ids"`
	LinkExpiresAt time.Time
}

var errLinkUnavailable = errors.New("doctor link is unknown, expired or revoked, or has no ready study")

func (s *Service) findSharedOrder(ctx context.Context, token string) (sharedOrder, error) {
	var shared sharedOrder
	err := s.db.WithContext(ctx).Raw(`
		SELECT orders.*, link.id AS link_id, study_ids AS link_study_ids, expires_at AS link_expires_at
		FROM doctor_links AS link JOIN orders ON orders.id = order_id
		WHERE token_hash = ? AND `+activeLinkSQL, hashToken(token), s.now()).Find(&shared).Error
	if err != nil {
		return sharedOrder{}, fmt.Errorf("find doctor link: %w", err)
	}
	shared.Studies = slices.DeleteFunc(shared.Studies, func(study order.Study) bool {
		return !study.IsReady() || !slices.Contains(shared.LinkStudyIDs, study.StudyID)
	})
	if len(shared.Studies) == 0 {
		return sharedOrder{}, errLinkUnavailable
	}
	return shared, nil
}

func (o sharedOrder) hasFile(key string) bool {
	return slices.ContainsFunc(o.Studies, func(study order.Study) bool {
		return study.ResultFileKey != nil && *study.ResultFileKey == key ||
			slices.ContainsFunc(study.ImageSeries, func(image api.ImageItem) bool { return image.Key == key })
	})
}
