// Package labpdf renders the sample laboratory's PDF documents.
package labpdf

import (
	"bytes"
	"fmt"
	"time"

	"codeberg.org/go-pdf/fpdf"
)

// Lengths are millimetres on Letter paper.
const (
	margin       = 16.0
	contentWidth = 215.9 - 2*margin
	lineHeight   = 6.0
)

type rgb struct{ red, green, blue int }

var (
	brandColor     = rgb{0, 123, 142}
	panelColor     = rgb{232, 246, 248}
	ruleColor      = rgb{226, 232, 240}
	textColor      = rgb{18, 38, 43}
	secondaryColor = rgb{86, 105, 112}
	warningColor   = rgb{146, 84, 0}
	whiteColor     = rgb{255, 255, 255}
)

// Document is a PDF with the laboratory's letterhead and a sample notice on every page.
type Document struct {
	pdf *fpdf.Fpdf
	// encode converts UTF-8 to the code page of the built-in fonts.
	encode func(string) string
}

// Field is a labelled text in a panel.
type Field struct{ Label, Text string }

// Column is a table column. WidthShare is its fraction of the page; Align is "L", "C" or "R".
type Column struct {
	Title      string
	WidthShare float64
	Align      string
}

// Row is a table row with one cell per column.
type Row struct {
	Cells         []string
	IsHighlighted bool
}

// NewDocument starts a document whose letterhead shows title and reference.
func NewDocument(title, reference string, issuedAt time.Time) *Document {
	pdf := fpdf.New("P", "mm", "Letter", "")
	document := &Document{pdf: pdf, encode: pdf.UnicodeTranslatorFromDescriptor("")}
	pdf.SetTitle(title+" · "+reference, true)
	pdf.SetCreationDate(issuedAt)
	pdf.SetModificationDate(issuedAt)
	pdf.SetCatalogSort(true)
	pdf.SetMargins(margin, margin, margin)
	pdf.SetAutoPageBreak(true, 26)
	pdf.AliasNbPages("")
	pdf.SetHeaderFunc(func() { document.drawLetterhead(title, reference) })
	pdf.SetFooterFunc(document.drawFooter)
	pdf.AddPage()
	return document
}

// AddFields adds a panel with three fields per row.
func (d *Document) AddFields(fields []Field) {
	const columnCount, rowHeight, padding = 3, 12.5, 4.0
	columnOffsets := [columnCount]float64{0, 0.42 * contentWidth, 0.72 * contentWidth}
	top := d.pdf.GetY()
	height := float64((len(fields)+columnCount-1)/columnCount)*rowHeight + padding
	d.setFillColor(panelColor)
	d.pdf.RoundedRect(margin, top, contentWidth, height, 3, "1234", "F")
	for index, field := range fields {
		left, baseline := margin+padding+columnOffsets[index%columnCount], top+padding+2.5+float64(index/columnCount)*rowHeight
		d.setFont("", 8.5, secondaryColor)
		d.pdf.Text(left, baseline, d.encode(field.Label))
		d.setFont("B", 11, textColor)
		d.pdf.Text(left, baseline+5, d.encode(field.Text))
	}
	d.pdf.SetY(top + height + lineHeight)
}

// AddHeading adds a section heading.
func (d *Document) AddHeading(text string) {
	d.setFont("B", 15, brandColor)
	d.pdf.MultiCell(0, 10, d.encode(text), "", "L", false)
}

// AddParagraph adds body text.
func (d *Document) AddParagraph(text string) {
	d.setFont("", 11.5, textColor)
	d.pdf.MultiCell(0, lineHeight, d.encode(text), "", "L", false)
	d.pdf.Ln(lineHeight)
}

// AddNote adds small print.
func (d *Document) AddNote(text string) {
	d.setFont("", 9, secondaryColor)
	d.pdf.MultiCell(0, 4.5, d.encode(text), "", "L", false)
	d.pdf.Ln(lineHeight)
}

// AddTable adds a table whose cells are one line each.
func (d *Document) AddTable(columns []Column, rows []Row) {
	const rowHeight = 9.0
	d.setFillColor(brandColor)
	d.setFont("B", 9.5, whiteColor)
	for _, column := range columns {
		d.pdf.CellFormat(column.WidthShare*contentWidth, rowHeight, d.encode(column.Title), "", 0, column.Align, true, 0, "")
	}
	d.pdf.Ln(rowHeight)
	d.pdf.SetDrawColor(ruleColor.red, ruleColor.green, ruleColor.blue)
	for _, row := range rows {
		if row.IsHighlighted {
			d.setFont("B", 11, warningColor)
		} else {
			d.setFont("", 11, textColor)
		}
		for index, column := range columns {
			d.pdf.CellFormat(column.WidthShare*contentWidth, rowHeight, d.encode(row.Cells[index]), "B", 0, column.Align, false, 0, "")
		}
		d.pdf.Ln(rowHeight)
	}
	d.pdf.Ln(lineHeight)
}

// Encode finishes the document.
func (d *Document) Encode() ([]byte, error) {
	var content bytes.Buffer
	if err := d.pdf.Output(&content); err != nil {
		return nil, fmt.Errorf("encode PDF: %w", err)
	}
	return content.Bytes(), nil
}

func (d *Document) drawLetterhead(title, reference string) {
	d.drawLogo(margin+7, 22)
	d.setFont("B", 24, brandColor)
	d.pdf.Text(margin+16, 22, "Aclara")
	d.setFont("", 9.5, secondaryColor)
	d.pdf.Text(margin+16.3, 27, d.encode("Laboratorio clínico y gabinete"))

	d.pdf.SetY(16)
	d.setFont("B", 13, textColor)
	d.pdf.CellFormat(0, lineHeight, d.encode(title), "", 1, "R", false, 0, "")
	d.setFont("", 10.5, secondaryColor)
	d.pdf.CellFormat(0, lineHeight, d.encode(reference), "", 1, "R", false, 0, "")
	d.setFillColor(brandColor)
	d.pdf.Rect(margin, 32, contentWidth, 0.7, "F")
	d.pdf.SetY(38)
}

// drawLogo draws a drop with a check mark around the given centre.
func (d *Document) drawLogo(x, y float64) {
	d.setFillColor(brandColor)
	d.pdf.Circle(x, y, 5.5, "F")
	d.pdf.Polygon([]fpdf.PointType{{X: x - 4.5, Y: y - 3.16}, {X: x, Y: y - 9.6}, {X: x + 4.5, Y: y - 3.16}}, "F")
	d.pdf.SetDrawColor(whiteColor.red, whiteColor.green, whiteColor.blue)
	d.pdf.SetLineCapStyle("round")
	d.pdf.SetLineWidth(1.1)
	d.pdf.Line(x-2.5, y, x-0.7, y+1.9)
	d.pdf.Line(x-0.7, y+1.9, x+2.6, y-1.8)
	d.pdf.SetLineWidth(0.2)
}

func (d *Document) drawFooter() {
	d.pdf.SetY(-20)
	d.pdf.SetDrawColor(ruleColor.red, ruleColor.green, ruleColor.blue)
	d.setFont("B", 9, warningColor)
	d.pdf.CellFormat(0.8*contentWidth, 9, d.encode("DOCUMENTO DE MUESTRA · Datos ficticios, sin validez clínica ni fiscal"), "T", 0, "L", false, 0, "")
	d.setFont("", 9, secondaryColor)
	d.pdf.CellFormat(0, 9, d.encode(fmt.Sprintf("Página %d de {nb}", d.pdf.PageNo())), "T", 0, "R", false, 0, "")
}

func (d *Document) setFont(style string, size float64, color rgb) {
	d.pdf.SetFont("Helvetica", style, size)
	d.pdf.SetTextColor(color.red, color.green, color.blue)
}

func (d *Document) setFillColor(color rgb) {
	d.pdf.SetFillColor(color.red, color.green, color.blue)
}
