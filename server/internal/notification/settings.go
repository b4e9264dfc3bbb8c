package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aclara.mx/server/internal/api"
)

type settingsRecord struct {
	PatientID                uuid.UUID `gorm:"primaryKey"`
	api.NotificationSettings `gorm:"embedded"`
}

func (settingsRecord) TableName() string { return "notification_settings" }

// GetSettings returns the patient's settings. Every type is enabled until they save others.
func (s *Service) GetSettings(ctx context.Context, patientID uuid.UUID) (api.NotificationSettings, error) {
	return findSettings(s.db.WithContext(ctx), patientID)
}

// SaveSettings replaces the patient's settings.
func (s *Service) SaveSettings(ctx context.Context, patientID uuid.UUID, settings api.NotificationSettings) error {
	row := settingsRecord{PatientID: patientID, NotificationSettings: settings}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("save notification settings: %w", err)
	}
	return nil
}

func findSettings(db *gorm.DB, patientID uuid.UUID) (api.NotificationSettings, error) {
	var rows []settingsRecord
	if err := db.Where("patient_id = ?", patientID).Find(&rows).Error; err != nil {
		return api.NotificationSettings{}, fmt.Errorf("find notification settings: %w", err)
	}
	if len(rows) == 0 {
		return api.NotificationSettings{Status: true, ResultReady: true, Reminder: true, Payment: true}, nil
	}
	return rows[0].NotificationSettings, nil
}
