package sample

import "aclara.mx/server/internal/api"

// studyContent is what a sample study's report holds.
type studyContent struct {
	values []api.ResultValueInput
	// modality and reportText are set for a study with images.
	modality   api.Modality
	reportText string
}

// The analyte codes are LOINC codes.
func newValue(analyteCode, name, valueText, unit, referenceRange string) api.ResultValueInput {
	value := api.ResultValueInput{AnalyteCode: analyteCode, Name: name, ValueText: valueText, ReferenceRange: &referenceRange}
	if unit != "" {
		value.Unit = &unit
	}
	return value
}

func withFlag(flag api.ValueFlag, value api.ResultValueInput) api.ResultValueInput {
	value.Flag = &flag
	return value
}

func newGlucose(valueText string) api.ResultValueInput {
	return newValue("2345-7", "Glucosa", valueText, "mg/dL", "70-99")
}

func newChemistry(glucose, creatinine, cholesterol, triglycerides, urea, uricAcid string) studyContent {
	return studyContent{values: []api.ResultValueInput{
		newGlucose(glucose),
		newValue("2160-0", "Creatinina", creatinine, "mg/dL", "0.50-1.10"),
		newValue("2093-3", "Colesterol total", cholesterol, "mg/dL", "<200"),
		newValue("2571-8", "Triglicéridos", triglycerides, "mg/dL", "<150"),
		newValue("3091-6", "Urea", urea, "mg/dL", "15-43"),
		newValue("3084-1", "Ácido úrico", uricAcid, "mg/dL", "2.4-5.7"),
	}}
}

func newThyroidPanel(thyrotropin string) studyContent {
	return studyContent{values: []api.ResultValueInput{
		newValue("3016-3", "TSH", thyrotropin, "mUI/L", "0.40-4.50"),
		newValue("3024-7", "T4 libre", "1.14", "ng/dL", "0.80-1.80"),
		newValue("3051-0", "T3 libre", "3.1", "pg/mL", "2.3-4.2"),
	}}
}

// defaultContents holds the result of each study, by ID, unless an order brings its own.
var defaultContents = map[string]studyContent{
	"glucosa":           {values: []api.ResultValueInput{newGlucose("94")}},
	"quimica-sanguinea": newChemistry("108", "0.82", "176", "121", "28", "4.6"),
	"perfil-tiroideo":   newThyroidPanel("2.10"),
	"hemoglobina-glucosilada": {values: []api.ResultValueInput{
		newValue("4548-4", "Hemoglobina glucosilada", "5.9", "%", "4.0-5.6"),
	}},
	"perfil-lipidos": {values: []api.ResultValueInput{
		newValue("2093-3", "Colesterol total", "188", "mg/dL", "<200"),
		newValue("2085-9", "Colesterol HDL", "54", "mg/dL", ">50"),
		newValue("13457-7", "Colesterol LDL", "108", "mg/dL", "<100"),
		newValue("2571-8", "Triglicéridos", "130", "mg/dL", "<150"),
	}},
	"biometria-hematica": {values: []api.ResultValueInput{
		newValue("718-7", "Hemoglobina", "13.1", "g/dL", "11.5-15.5"),
		newValue("4544-3", "Hematocrito", "39.4", "%", "35.0-45.0"),
		newValue("787-2", "Volumen corpuscular medio", "85", "fL", "77-95"),
		newValue("6690-2", "Leucocitos", "7.2", "10³/µL", "4.5-13.5"),
		newValue("777-3", "Plaquetas", "284", "10³/µL", "150-450"),
	}},
	"electrolitos": {values: []api.ResultValueInput{
		newValue("2951-2", "Sodio", "138", "mmol/L", "136-145"),
		withFlag(api.ValueFlagCriticalHigh, newValue("2823-3", "Potasio", "6.4", "mmol/L", "3.5-5.1")),
		newValue("2075-0", "Cloro", "103", "mmol/L", "98-107"),
	}},
	"examen-general-orina": {values: []api.ResultValueInput{
		newValue("5778-6", "Color", "Amarillo", "", "Amarillo"),
		newValue("5803-2", "pH", "6.0", "", "5.0-8.0"),
		withFlag(api.ValueFlagNormal, newValue("20454-5", "Proteínas", "Negativo", "", "Negativo")),
		withFlag(api.ValueFlagNormal, newValue("5802-4", "Nitritos", "Negativo", "", "Negativo")),
	}},
	"radiografia-torax": {
		modality: api.ModalityXray,
		reportText: "Proyección posteroanterior. Campos pulmonares bien ventilados, sin consolidaciones ni derrame. " +
			"Silueta cardiaca de tamaño normal. Estructuras óseas sin alteraciones.\n\nConclusión: estudio sin alteraciones.",
	},
	"mastografia-bilateral": {
		modality: api.ModalityMammogram,
		reportText: "Proyecciones craneocaudal y mediolateral oblicua. Densidad fibroglandular dispersa (tipo B). " +
			"Calcificaciones aisladas de aspecto benigno. Sin nódulos ni distorsiones.\n\nConclusión: BI-RADS 2, hallazgos benignos.",
	},
	"electrocardiograma": {
		modality:   api.ModalityEcg,
		reportText: "Ritmo sinusal, frecuencia de 72 por minuto. Eje normal. Sin alteraciones del segmento ST ni de la onda T.",
	},
	"colposcopia": {
		modality: api.ModalityColposcopy,
		reportText: "Colposcopía adecuada, con zona de transformación tipo 1. Sin áreas acetoblancas ni vasos atípicos." +
			"\n\nConclusión: hallazgos normales.",
	},
}
