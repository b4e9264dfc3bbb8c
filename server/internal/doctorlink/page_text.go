package doctorlink

import "aclara.mx/server/internal/api"

type pageText struct {
	Title, CoverHeading, CoverMessage, CoverButton, CoverNotice string
	OtherLocale                                                 api.Locale
	OtherLanguageName                                           string
	UnavailableTitle, UnavailableReason, UnavailableNextStep    string
	FailureTitle, FailureNextStep                               string
	BirthDate, Folio, OrderDate, Branch                         string
	OpenPDF, Corrected, Critical, Withdrawn                     string
	Analyte, Result, Reference                                  string
	Image, Report, ImageNotice, ExpiresOn                       string
	Flags                                                       map[api.ValueFlag]string

	// dateFormat takes the day, the month's name and the year.
	dateFormat string
	monthNames [12]string
}

var pageTexts = map[api.Locale]pageText{
	api.LocaleEs: {
		Title:               "Resultados de laboratorio",
		CoverHeading:        "Un paciente compartió sus resultados con usted",
		CoverMessage:        "Puede consultar el informe, los valores y las imágenes sin cuenta ni aplicación.",
		CoverButton:         "Ver resultados",
		CoverNotice:         "Son datos personales de salud. El paciente verá cuándo se abrió este enlace.",
		OtherLocale:         api.LocaleEn,
		OtherLanguageName:   "English",
		UnavailableTitle:    "Este enlace no está disponible",
		UnavailableReason:   "Puede que haya vencido, que el paciente lo haya desactivado o que el laboratorio haya retirado el resultado.",
		UnavailableNextStep: "Pida al paciente un enlace nuevo desde la aplicación Aclara.",
		FailureTitle:        "No pudimos abrir los resultados",
		FailureNextStep:     "Vuelva a cargar esta página en unos minutos.",
		BirthDate:           "Fecha de nacimiento",
		Folio:               "Folio",
		OrderDate:           "Fecha del estudio",
		Branch:              "Sucursal",
		OpenPDF:             "Abrir informe PDF",
		Corrected:           "Resultado corregido el",
		Critical:            "El laboratorio marcó al menos un valor como crítico.",
		Withdrawn:           "El laboratorio retiró al menos un resultado que este enlace incluía. Consulte a la sucursal.",
		Analyte:             "Prueba",
		Result:              "Resultado",
		Reference:           "Referencia",
		Image:               "Imagen",
		Report:              "Interpretación",
		ImageNotice:         "Imágenes de consulta, no aptas para diagnóstico. Abra una para verla en tamaño completo.",
		ExpiresOn:           "Información confidencial compartida por el paciente. Este enlace vence el",
		Flags: map[api.ValueFlag]string{
			api.ValueFlagNormal: "En rango", api.ValueFlagLow: "↓ Bajo", api.ValueFlagHigh: "↑ Alto", api.ValueFlagAbnormal: "Fuera de rango",
			api.ValueFlagCriticalLow: "↓ Crítico bajo", api.ValueFlagCriticalHigh: "↑ Crítico alto",
		},
		dateFormat: "%[1]d %[2]s %[3]d",
		monthNames: [12]string{"ene", "feb", "mar", "abr", "may", "jun", "jul", "ago", "sep", "oct", "nov", "dic"},
	},
	api.LocaleEn: {
		Title:               "Lab results",
		CoverHeading:        "A patient shared their results with you",
		CoverMessage:        "You can read the report, values and images without an account or an app.",
		CoverButton:         "View results",
		CoverNotice:         "This is personal health data. The patient will see when this link was opened.",
		OtherLocale:         api.LocaleEs,
		OtherLanguageName:   "Español",
		UnavailableTitle:    "This link is not available",
		UnavailableReason:   "It may have expired, the patient may have turned it off, or the lab may have withdrawn the result.",
		UnavailableNextStep: "Ask the patient for a new link from the Aclara app.",
		FailureTitle:        "We couldn't open the results",
		FailureNextStep:     "Reload this page in a few minutes.",
		BirthDate:           "Date of birth",
		Folio:               "Folio",
		OrderDate:           "Study date",
		Branch:              "Branch",
		OpenPDF:             "Open PDF report",
		Corrected:           "Result corrected on",
		Critical:            "The lab marked at least one value as critical.",
		Withdrawn:           "The lab withdrew at least one result that this link included. Please contact the branch.",
		Analyte:             "Test",
		Result:              "Result",
		Reference:           "Reference",
		Image:               "Image",
		Report:              "Report",
		ImageNotice:         "Images are for reference, not for diagnosis. Open one to see it at full size.",
		ExpiresOn:           "Confidential information shared by the patient. This link expires on",
		Flags: map[api.ValueFlag]string{
			api.ValueFlagNormal: "In range", api.ValueFlagLow: "↓ Low", api.ValueFlagHigh: "↑ High", api.ValueFlagAbnormal: "Out of range",
			api.ValueFlagCriticalLow: "↓ Critically low", api.ValueFlagCriticalHigh: "↑ Critically high",
		},
		dateFormat: "%[2]s %[1]d, %[3]d",
		monthNames: [12]string{"Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"},
	},
}
