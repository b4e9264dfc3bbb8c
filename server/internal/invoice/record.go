// Package invoice holds the CFDI invoices that the lab issues and publishes.
package invoice

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

type record struct {
	ID            string
	PatientID     *uuid.UUID
	PurchaseID    *uuid.UUID
	OrderID       *string
	FollowsOrder  bool
	Folio         string
	UUIDFiscal    uuid.UUID
	TotalCentavos int64
	IssuedAt      time.Time
	PDFKey        string `gorm:"column:pdf_key"`
	XMLKey        string `gorm:"column:xml_key"`
}

func (record) TableName() string { return "invoices" }

// CanReadFiles reports whether the invoice belongs to the patient.
func CanReadFiles(db *gorm.DB, patientID uuid.UUID, invoiceID string) (bool, error) {
	var invoiceCount int64
	if err := selectOwned(db, patientID).Where("id = ?", invoiceID).Count(&invoiceCount).Error; err != nil {
		return false, fmt.Errorf("check the owner of invoice %q: %w", invoiceID, err)
	}
	return invoiceCount > 0, nil
}

// selectOwned queries the patient's invoices. ARRAY lets each side of the OR use its own index.
func selectOwned(db *gorm.DB, patientID uuid.UUID) *gorm.DB {
	return db.Model(&record{}).Where(
		"(patient_id = ? OR (follows_order AND order_id = ANY (ARRAY(SELECT id FROM orders WHERE patient_id = ?))))",
		patientID, patientID)
}
