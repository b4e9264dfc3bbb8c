package purchase

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// CountUnusedUnits counts the units that deleting the account would forfeit. The deletion itself
// unlinks purchases through their foreign key.
func CountUnusedUnits(tx *gorm.DB, patientID uuid.UUID, now time.Time) (int, error) {
	var unitCount int
	err := tx.Raw(`
		SELECT count(*) FROM purchases purchase
		JOIN purchase_units unit ON unit.purchase_id = purchase.id
		WHERE purchase.patient_id = ? AND purchase.expires_at >= ? AND NOT purchase.is_refund_due AND unit.status IN ?`,
		patientID, now, remainingStatuses).Scan(&unitCount).Error
	if err != nil {
		return 0, fmt.Errorf("count unused purchase units: %w", err)
	}
	return unitCount, nil
}

// MoveUnusedUnits gives a dependent's unused units to the account holder. It includes unpaid units,
// since their payment can still be confirmed.
func MoveUnusedUnits(tx *gorm.DB, patientID, dependentID uuid.UUID) error {
	err := tx.Exec(`
		UPDATE purchase_units unit SET for_person_id = holder.id, person_name = holder.full_name
		FROM patients holder
		WHERE holder.id = @patientID AND unit.for_person_id = @dependentID AND unit.status NOT IN ('redeemed', 'void')
			AND unit.purchase_id IN (SELECT id FROM purchases WHERE patient_id = @patientID ORDER BY id FOR NO KEY UPDATE)`,
		map[string]any{"patientID": patientID, "dependentID": dependentID}).Error
	if err != nil {
		return fmt.Errorf("move a dependent's purchase units: %w", err)
	}
	return nil
}
