package sample

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"aclara.mx/server/dev/sample/cfdi"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/money"
)

const (
	invoicedOrderCount = 4
	// An invoice's folio number follows from its age, so that the two have the same order.
	newestInvoiceFolio = 10482
	invoicesPerDay     = 37
)

// loadInvoices invoices the purchase and Ana's newest orders.
func (l *loader) loadInvoices(ctx context.Context, studies studiesByID, purchase api.Voucher) error {
	var purchased []api.Study
	for _, unit := range purchase.Units {
		purchased = append(purchased, studies[unit.StudyID])
	}
	input := api.InvoiceInput{PurchaseID: &purchase.ID, IssuedAt: *purchase.PaidAt}
	if err := l.publishInvoice(ctx, purchase.Folio, input, purchased); err != nil {
		return err
	}

	var orders api.OrderPage
	if err := l.ana.Call(ctx, http.MethodGet, fmt.Sprintf("/orders?limit=%d", invoicedOrderCount), nil, &orders); err != nil {
		return err
	}
	for _, order := range orders.Items {
		var ordered []api.Study
		for _, study := range order.Studies {
			ordered = append(ordered, studies[study.StudyID])
		}
		input := api.InvoiceInput{OrderID: &order.ID, IssuedAt: order.Date}
		if err := l.publishInvoice(ctx, order.ID, input, ordered); err != nil {
			return err
		}
	}
	return nil
}

// publishInvoice completes input, which holds the invoice's subject and date.
func (l *loader) publishInvoice(ctx context.Context, invoiceID string, input api.InvoiceInput, studies []api.Study) error {
	folioNumber := newestInvoiceFolio - invoicesPerDay*int(l.now.Sub(input.IssuedAt)/(24*time.Hour))
	input.Folio, input.UUIDFiscal = fmt.Sprintf("A-%d", folioNumber), uuid.New()
	invoice := cfdi.Invoice{Folio: input.Folio, UUIDFiscal: input.UUIDFiscal, IssuedAt: input.IssuedAt.In(mexicoCity), Recipient: anaBillingDetails}
	for _, study := range studies {
		price, err := money.ParseAmount(study.PriceMXN)
		if err != nil {
			return fmt.Errorf("price of study %q: %w", study.ID, err)
		}
		invoice.Lines = append(invoice.Lines, cfdi.Line{Description: study.Name, PriceCentavos: price})
	}
	input.TotalMXN = money.FormatAmount(invoice.GetTotals().Gross)

	pdf, err := invoice.EncodePDF()
	if err != nil {
		return err
	}
	xml, err := invoice.EncodeXML()
	if err != nil {
		return err
	}
	if input.PdfKey, err = l.lab.UploadFile(ctx, api.FileContentTypeApplicationPdf, pdf); err != nil {
		return err
	}
	if input.XMLKey, err = l.lab.UploadFile(ctx, api.FileContentTypeApplicationXML, xml); err != nil {
		return err
	}
	return l.lab.Call(ctx, http.MethodPut, "/lab/invoices/"+invoiceID, input, nil)
}
