package labpdf

import (
	"strings"
	"time"

	"aclara.mx/server/internal/analyte"
	"aclara.mx/server/internal/api"
)

const dateLayout = "02/01/2006"

// Result is the content of one study's report. Date is in the branch's time zone.
type Result struct {
	Folio        string
	PersonName   string
	BirthDate    time.Time
	BranchName   string
	StudyName    string
	Date         time.Time
	Values       []api.ResultValueInput
	ReportText   string
	IsCorrection bool
}

var (
	valueColumns = []Column{
		{"Prueba", 0.37, "L"}, {"Resultado", 0.15, "R"}, {"Unidad", 0.15, "L"}, {"Referencia", 0.21, "L"}, {"", 0.12, "R"},
	}
	flagLabels = map[api.ValueFlag]string{
		api.ValueFlagLow: "Bajo", api.ValueFlagHigh: "Alto", api.ValueFlagAbnormal: "Anormal",
		api.ValueFlagCriticalLow: "Crítico", api.ValueFlagCriticalHigh: "Crítico",
	}
	// The built-in fonts lack these characters.
	symbolReplacer = strings.NewReplacer("≤", "<=", "≥", ">=", "μ", "µ", "⁶", "^6")
)

// RenderResult renders a report with a table of values, a written report, or both.
func RenderResult(result Result) ([]byte, error) {
	title := "Informe de resultados"
	if result.IsCorrection {
		title = "Informe corregido"
	}
	document := NewDocument(title, "Folio "+result.Folio, result.Date)
	document.AddFields([]Field{
		{"Paciente", result.PersonName},
		{"Fecha de nacimiento", result.BirthDate.Format(dateLayout)},
		{"Folio", result.Folio},
		{"Sucursal", result.BranchName},
		{"Fecha del estudio", result.Date.Format(dateLayout)},
		{"Médico", "A quien corresponda"},
	})
	document.AddHeading(result.StudyName)
	if len(result.Values) > 0 {
		document.AddTable(valueColumns, buildValueRows(result.Values))
	}
	if result.ReportText != "" {
		document.AddParagraph(result.ReportText)
	}
	if result.IsCorrection {
		document.AddNote("Este informe sustituye al emitido anteriormente con el mismo folio.")
	}
	document.AddNote("Los resultados deben ser interpretados por tu médico junto con tu historia clínica.\n" +
		"Validado electrónicamente por el responsable sanitario (firma de muestra).")
	return document.Encode()
}

func buildValueRows(inputs []api.ResultValueInput) []Row {
	rows := make([]Row, len(inputs))
	for index, value := range analyte.EvaluateValues(inputs) {
		var flagLabel string
		if value.Flag != nil {
			flagLabel = flagLabels[*value.Flag]
		}
		rows[index] = Row{
			Cells:         []string{value.Name, formatCell(&value.ValueText), formatCell(value.Unit), formatCell(value.ReferenceRange), flagLabel},
			IsHighlighted: flagLabel != "",
		}
	}
	return rows
}

func formatCell(text *string) string {
	if text == nil {
		return ""
	}
	return symbolReplacer.Replace(*text)
}
