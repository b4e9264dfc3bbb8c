package invoice

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/file"
	"aclara.mx/server/internal/money"
	"aclara.mx/server/internal/problem"
)

// PublishInvoice creates or replaces an invoice. The files that it replaces are no longer served.
func (s *Service) PublishInvoice(ctx context.Context, invoiceID string, input api.InvoiceInput) error {
	invoice, err := parseInvoice(invoiceID, input)
	if err != nil {
		return err
	}
	owner := file.Owner{Type: file.OwnerInvoice, ID: invoiceID}
	references := []file.Reference{
		{Key: input.PdfKey, Owner: owner, Field: "pdfKey", ContentTypes: []api.FileContentType{"application/pdf"}},
		{Key: input.XMLKey, Owner: owner, Field: "xmlKey", ContentTypes: []api.FileContentType{"application/xml"}},
	}
	if err := s.Files.Verify(ctx, references...); err != nil {
		return err
	}

	var recipientID *uuid.UUID
	var replacedKeys []string
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if recipientID, err = lockRecipient(tx, input); err != nil {
			return err
		}
		if !invoice.FollowsOrder {
			invoice.PatientID = recipientID
		}
		if replacedKeys, err = saveInvoice(tx, invoice); err != nil {
			return err
		}
		if err := file.Attach(tx, references...); err != nil {
			return err
		}
		return file.Revoke(tx, s.Now(), replacedKeys...)
	})
	if err != nil {
		return err
	}
	s.Files.ArchiveRevoked(ctx, replacedKeys...)
	if recipientID != nil {
		s.Publisher.Notify(ctx, *recipientID)
	}
	return nil
}

func parseInvoice(invoiceID string, input api.InvoiceInput) (record, error) {
	followsOrder := input.PatientID == nil && input.PurchaseID == nil
	if followsOrder && input.OrderID == nil {
		return record{}, problem.Invalid("patientId", "is required without purchaseId or orderId")
	}
	folio := strings.TrimSpace(input.Folio)
	if folio == "" {
		return record{}, problem.Invalid("folio", "must not be blank")
	}
	totalCentavos, err := money.ParseAmount(input.TotalMXN)
	if err != nil {
		return record{}, problem.Invalid("totalMXN", "must be an amount")
	}
	return record{
		ID: invoiceID, PurchaseID: input.PurchaseID, OrderID: input.OrderID, FollowsOrder: followsOrder,
		Folio: folio, UUIDFiscal: input.UUIDFiscal, TotalCentavos: totalCentavos, IssuedAt: input.IssuedAt,
		PDFKey: input.PdfKey, XMLKey: input.XMLKey,
	}, nil
}

// lockRecipient returns the account that receives the invoice, or nil when it is deleted or the
// order has none.
func lockRecipient(tx *gorm.DB, input api.InvoiceInput) (*uuid.UUID, error) {
	var found struct {
		HasPurchase, HasOrder bool
		RecipientID           *uuid.UUID
	}
	err := tx.Raw(`
		SELECT purchase.id IS NOT NULL AS has_purchase, "order".id IS NOT NULL AS has_order, (
			SELECT id FROM patients WHERE id = CASE
				WHEN input.patient_id IS NOT NULL THEN input.patient_id
				WHEN purchase.id IS NOT NULL THEN purchase.patient_id
				ELSE "order".patient_id
			END FOR KEY SHARE) AS recipient_id
		FROM (SELECT CAST(? AS uuid) AS patient_id) input
		LEFT JOIN purchases purchase ON purchase.id = ?
		LEFT JOIN orders "order" ON "order".id = ?`,
		input.PatientID, input.PurchaseID, input.OrderID).Find(&found).Error
	switch {
	case err != nil:
		return nil, fmt.Errorf("select the invoice's recipient: %w", err)
	case input.PurchaseID != nil && !found.HasPurchase:
		return nil, problem.Invalid("purchaseId", "must be an existing purchase")
	case input.OrderID != nil && !found.HasOrder:
		return nil, problem.Invalid("orderId", "must be a published order")
	}
	return found.RecipientID, nil
}

// saveInvoice returns the keys of the previous version's files that invoice no longer uses.
func saveInvoice(tx *gorm.DB, invoice record) ([]string, error) {
	insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&invoice)
	if insert.Error != nil {
		return nil, fmt.Errorf("insert invoice %q: %w", invoice.ID, insert.Error)
	}
	if insert.RowsAffected == 1 {
		return nil, nil
	}
	var previous record
	if err := tx.Clauses(clause.Locking{Strength: "UPDATE"}).Where("id = ?", invoice.ID).Take(&previous).Error; err != nil {
		return nil, fmt.Errorf("lock invoice %q: %w", invoice.ID, err)
	}
	if err := tx.Select("*").Updates(&invoice).Error; err != nil {
		return nil, fmt.Errorf("replace invoice %q: %w", invoice.ID, err)
	}
	return slices.DeleteFunc([]string{previous.PDFKey, previous.XMLKey}, func(key string) bool {
		return key == invoice.PDFKey || key == invoice.XMLKey
	}), nil
}
