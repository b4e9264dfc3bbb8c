package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/paging"
)

// Service reads and updates a patient's inbox, settings and device tokens.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// ListNotifications returns one page of the inbox, newest first, with the whole inbox's unread count.
func (s *Service) ListNotifications(ctx context.Context, patientID uuid.UUID, page paging.Page[uuid.UUID]) (api.NotificationPage, error) {
	inbox := s.db.WithContext(ctx).Model(&record{}).Where("patient_id = ?", patientID).Session(&gorm.Session{})
	var rows []record
	if err := inbox.Scopes(page.Descending("created_at", "id")).Find(&rows).Error; err != nil {
		return api.NotificationPage{}, fmt.Errorf("list notifications: %w", err)
	}
	var unreadCount int64
	if err := inbox.Where("NOT is_read").Count(&unreadCount).Error; err != nil {
		return api.NotificationPage{}, fmt.Errorf("count unread notifications: %w", err)
	}

	rows, nextCursor := paging.Trim(page, rows, func(row record) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID })
	items := make([]api.Notification, len(rows))
	for index, row := range rows {
		items[index] = api.Notification{
			ID:         row.ID,
			Type:       typeByEvent[row.Event],
			Event:      row.Event,
			TargetRef:  row.TargetRef,
			StudyID:    row.StudyID,
			PersonName: row.PersonName,
			Read:       row.IsRead,
			CreatedAt:  row.CreatedAt,
		}
	}
	return api.NotificationPage{Items: items, UnreadCount: int(unreadCount), NextCursor: nextCursor}, nil
}

// MarkRead marks the patient's notifications in ids as read, or all of them when ids is nil.
func (s *Service) MarkRead(ctx context.Context, patientID uuid.UUID, ids []uuid.UUID) error {
	unread := s.db.WithContext(ctx).Model(&record{}).Where("patient_id = ? AND NOT is_read", patientID)
	if ids != nil {
		unread = unread.Where("id IN ?", ids)
	}
	if err := unread.Update("is_read", true).Error; err != nil {
		return fmt.Errorf("mark notifications read: %w", err)
	}
	return nil
}
