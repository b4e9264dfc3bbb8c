package invoice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/file"
	"aclara.mx/server/internal/live"
	"aclara.mx/server/internal/money"
	"aclara.mx/server/internal/paging"
)

// Service stores and lists invoices.
type Service struct {
	DB        *gorm.DB
	Files     *file.Service
	Publisher *live.Publisher
	Now       func() time.Time
}

// ListInvoices returns a page of the patient's invoices, newest first.
func (s *Service) ListInvoices(ctx context.Context, patientID uuid.UUID, params api.ListInvoicesParams) (api.InvoicePage, error) {
	page, err := paging.Parse[string](params.Cursor, params.Limit)
	if err != nil {
		return api.InvoicePage{}, err
	}
	query := selectOwned(s.DB.WithContext(ctx), patientID).Scopes(page.Descending("issued_at", "id"))
	if params.OrderID != nil {
		query = query.Where("order_id = ?", *params.OrderID)
	}
	var rows []record
	if err := query.Find(&rows).Error; err != nil {
		return api.InvoicePage{}, fmt.Errorf("select invoices: %w", err)
	}
	rows, nextCursor := paging.Trim(page, rows, func(row record) (time.Time, string) { return row.IssuedAt, row.ID })

	items := make([]api.Invoice, len(rows))
	for index, row := range rows {
		items[index] = api.Invoice{
			ID: row.ID, PurchaseID: row.PurchaseID, OrderID: row.OrderID, Folio: row.Folio, UUIDFiscal: row.UUIDFiscal,
			TotalMXN: money.FormatAmount(row.TotalCentavos), IssuedAt: row.IssuedAt, PdfKey: row.PDFKey, XMLKey: row.XMLKey,
		}
	}
	return api.InvoicePage{Items: items, NextCursor: nextCursor}, nil
}
