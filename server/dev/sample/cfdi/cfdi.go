// Package cfdi draws sample invoices: a PDF, and an XML file shaped like a CFDI 4.0 that no
// authority has stamped.
package cfdi

import (
	"bytes"
	_ "embed"
	"strconv"
	"strings"
	"text/template"
	"time"

	"github.com/google/uuid"

	"aclara.mx/server/dev/sample/labpdf"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/money"
)

// vatPercent is included in every price.
const vatPercent = 16

//go:embed invoice.xml
var xmlSource string

var xmlTemplate = template.Must(template.New("invoice").Funcs(template.FuncMap{"amount": money.FormatAmount}).Parse(xmlSource))

// Invoice is the content of both files.
type Invoice struct {
	Folio      string
	UUIDFiscal uuid.UUID
	IssuedAt   time.Time
	Recipient  api.BillingDetails
	Lines      []Line
}

// Line is one study, at its price with tax.
type Line struct {
	Description   string
	PriceCentavos int64
}

// GetNetCentavos returns the price without tax, rounded to the nearest centavo.
func (l Line) GetNetCentavos() int64 {
	const grossPercent = 100 + vatPercent
	return (l.PriceCentavos*100 + grossPercent/2) / grossPercent
}

// Totals are the sums of an invoice's lines, in centavos.
type Totals struct{ Net, Tax, Gross int64 }

// GetTotals sums the lines.
func (i Invoice) GetTotals() Totals {
	var totals Totals
	for _, line := range i.Lines {
		totals.Net += line.GetNetCentavos()
		totals.Gross += line.PriceCentavos
	}
	totals.Tax = totals.Gross - totals.Net
	return totals
}

// EncodeXML returns the XML file.
func (i Invoice) EncodeXML() ([]byte, error) {
	var content bytes.Buffer
	err := xmlTemplate.Execute(&content, i)
	return content.Bytes(), err
}

// EncodePDF returns the printed representation.
func (i Invoice) EncodePDF() ([]byte, error) {
	document := labpdf.NewDocument("Factura", i.Folio, i.IssuedAt)
	document.AddFields([]labpdf.Field{
		{Label: "Receptor", Text: i.Recipient.LegalName},
		{Label: "RFC", Text: i.Recipient.Rfc},
		{Label: "Fecha de emisión", Text: i.IssuedAt.Format("02/01/2006")},
		{Label: "Código postal fiscal", Text: i.Recipient.PostalCode},
		{Label: "Régimen fiscal", Text: string(i.Recipient.TaxRegime)},
		{Label: "Uso del CFDI", Text: string(i.Recipient.CfdiUse)},
	})
	document.AddHeading("Conceptos")

	var rows []labpdf.Row
	addRow := func(description, quantity string, centavos int64) {
		rows = append(rows, labpdf.Row{Cells: []string{description, quantity, "$" + money.FormatAmount(centavos)}})
	}
	for _, line := range i.Lines {
		addRow(line.Description, "1", line.GetNetCentavos())
	}
	totals := i.GetTotals()
	addRow("", "Subtotal", totals.Net)
	addRow("", "IVA "+strconv.Itoa(vatPercent)+"%", totals.Tax)
	addRow("", "Total MXN", totals.Gross)
	document.AddTable([]labpdf.Column{
		{Title: "Descripción", WidthShare: 0.6, Align: "L"},
		{Title: "Cantidad", WidthShare: 0.2, Align: "R"},
		{Title: "Importe", WidthShare: 0.2, Align: "R"},
	}, rows)

	document.AddParagraph("Folio fiscal: " + strings.ToUpper(i.UUIDFiscal.String()))
	document.AddNote("Pago en una sola exhibición con tarjeta. Factura de muestra: no está timbrada y no tiene validez fiscal.")
	return document.Encode()
}
