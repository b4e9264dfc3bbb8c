// Package notification holds the patient's inbox, its settings and its emails.
package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aclara.mx/server/internal/api"
)

// Entry is a notification to add to a patient's inbox.
type Entry struct {
	// ID is generated when zero. An entry whose ID is already stored is skipped.
	ID        uuid.UUID
	PatientID uuid.UUID
	Event     api.NotificationEvent
	// TargetRef is the ID of the order, appointment or purchase.
	TargetRef string
	// StudyID and PersonName are optional.
	StudyID    string
	PersonName string
	CreatedAt  time.Time
}

type record struct {
	ID         uuid.UUID
	PatientID  uuid.UUID
	Event      api.NotificationEvent
	TargetRef  string
	StudyID    *string
	PersonName *string
	IsRead     bool
	CreatedAt  time.Time
	EmailDueAt *time.Time
}

func (record) TableName() string { return "notifications" }

// Insert adds entries to their inboxes with one statement in tx, the transaction that causes them.
// The caller signals open sockets with live.Publisher.Notify after the commit.
func Insert(tx *gorm.DB, entries ...Entry) error {
	if len(entries) == 0 {
		return nil
	}
	records := make([]record, len(entries))
	for index, entry := range entries {
		records[index] = newRecord(entry)
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&records).Error; err != nil {
		return fmt.Errorf("insert %d notifications: %w", len(records), err)
	}
	return nil
}

// DeleteForTarget removes a patient's notifications about targetRefs, such as an unlinked order.
func DeleteForTarget(tx *gorm.DB, patientID uuid.UUID, targetRefs ...string) error {
	err := tx.Where("patient_id = ? AND target_ref IN ?", patientID, targetRefs).Delete(&record{}).Error
	if err != nil {
		return fmt.Errorf("delete notifications of a target: %w", err)
	}
	return nil
}

func newRecord(entry Entry) record {
	row := record{
		ID:        entry.ID,
		PatientID: entry.PatientID,
		Event:     entry.Event,
		TargetRef: entry.TargetRef,
		CreatedAt: entry.CreatedAt,
	}
	if entry.ID == uuid.Nil {
		// Version 7 IDs increase, so entries with the same CreatedAt keep their insertion order.
		row.ID = uuid.Must(uuid.NewV7())
	}
	if entry.StudyID != "" {
		row.StudyID = &entry.StudyID
	}
	if entry.PersonName != "" {
		row.PersonName = &entry.PersonName
	}
	if _, hasEmail := emailTexts[entry.Event]; hasEmail {
		row.EmailDueAt = &entry.CreatedAt
	}
	return row
}
