package purchase

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// recordRetries links retry to each unconfirmed purchase of the account whose units it all repeats.
func recordRetries(tx *gorm.DB, retry record) error {
	err := tx.Exec(`
		INSERT INTO purchase_retries (purchase_id, retry_id)
		SELECT earlier.id, @retryID FROM purchases earlier
		WHERE earlier.patient_id = @patientID AND earlier.id <> @retryID AND earlier.next_check_at IS NOT NULL
			AND NOT EXISTS (
				SELECT study_id, for_person_id FROM purchase_units WHERE purchase_id = earlier.id
				EXCEPT ALL
				SELECT study_id, for_person_id FROM purchase_units WHERE purchase_id = @retryID)`,
		map[string]any{"retryID": retry.ID, "patientID": retry.PatientID}).Error
	if err != nil {
		return fmt.Errorf("record purchase retries: %w", err)
	}
	return nil
}

// flagDuplicatePayments marks for refund each of the account's purchases that was confirmed after
// failing and whose retry is paid too. One that the patient has begun to use is left alone.
func flagDuplicatePayments(tx *gorm.DB, patientID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE purchases late SET is_refund_due = true
		WHERE late.patient_id = ? AND late.status = 'paid' AND late.failure_reason IS NOT NULL AND NOT late.is_refund_due
			AND NOT EXISTS (SELECT FROM purchase_units WHERE purchase_id = late.id AND status <> 'available')
			AND EXISTS (
				SELECT FROM purchase_retries link JOIN purchases retry ON retry.id = link.retry_id
				WHERE link.purchase_id = late.id AND retry.status IN ('paid', 'used'))`,
		patientID).Error
	if err != nil {
		return fmt.Errorf("flag duplicate payments: %w", err)
	}
	return nil
}
