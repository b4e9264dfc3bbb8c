package analyte_test

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"aclara.mx/server/internal/analyte"
	"aclara.mx/server/internal/api"
)

const noFlag = api.ValueFlag("")

func evaluateText(valueText, referenceRange string) api.ResultValue {
	return analyte.EvaluateValue(api.ResultValueInput{
		AnalyteCode: "GLU", Name: "Glucosa", ValueText: valueText, Unit: new("mg/dL"), ReferenceRange: &referenceRange,
	})
}

func getFlag(value api.ResultValue) api.ValueFlag {
	if value.Flag == nil {
		return noFlag
	}
	return *value.Flag
}

func formatBand(value api.ResultValue) string {
	var low, high string
	if value.RangeLow != nil {
		low = fmt.Sprint(value.RangeLow.Value)
	}
	if value.RangeHigh != nil {
		high = fmt.Sprint(value.RangeHigh.Value)
	}
	return low + ".." + high
}

func TestEvaluateValue_ComputesFlagOnlyWhenCertain(t *testing.T) {
	cases := []struct {
		valueText, referenceRange string
		expected                  api.ValueFlag
	}{
		{">1000", "0–1000", api.ValueFlagHigh},
		{"≥1000", "0–1000", noFlag},
		{"<5", "2–10", noFlag},
		{"<2", "2–10", api.ValueFlagLow},
		{"<5", "<10", api.ValueFlagNormal},
		{"<5", "<5", api.ValueFlagNormal},
		{"≤5", "<5", noFlag},
		{">90", ">60", api.ValueFlagNormal},
		{">50", ">60", noFlag},
		{"180", "<150", api.ValueFlagHigh},
		{"150", "<150", api.ValueFlagHigh},
		{"149.9", "<150", api.ValueFlagNormal},
		{"5", "≤ 5", api.ValueFlagNormal},
		{"200", "hasta 200", api.ValueFlagNormal},
		{"40", "mayor a 40", api.ValueFlagLow},
		{"40", "Mayor o igual a 40", api.ValueFlagNormal},
		{"0", "70–99", api.ValueFlagLow},
		{"70", "70–99", api.ValueFlagNormal},
		{"99", "70–99", api.ValueFlagNormal},
		{" 108 mg/dL", "70–99", api.ValueFlagHigh},
		{"-3.1", "-2 a 2", api.ValueFlagLow},
		{"5,5", "3,9 - 6,1", api.ValueFlagNormal},
		{"98,000", "150,000 - 450,000", api.ValueFlagLow},
		{"7,200", "4,500 - 11,000", api.ValueFlagNormal},
		{"4", "", noFlag},
		{"Negativo", "0-5", noFlag},
		{"Negativo", "Negativo", noFlag},
		{"2-4", "0-5", noFlag},
		{"1:80", "<160", noFlag},
	}
	for _, testCase := range cases {
		t.Run(testCase.valueText+" in "+testCase.referenceRange, func(t *testing.T) {
			actual := evaluateText(testCase.valueText, testCase.referenceRange)

			assert.Equal(t, testCase.expected, getFlag(actual))
			assert.Equal(t, testCase.valueText, actual.ValueText)
		})
	}
}

func TestEvaluateValue_ReadsRangesAsLaboratoriesWriteThem(t *testing.T) {
	cases := map[string]string{
		"70-99": "70..99", "70 – 99": "70..99", "70\u00a0—\u00a099": "70..99", "70 a 99": "70..99",
		"De 70 a 99": "70..99", "entre 70 y 99": "70..99", "(70-99)": "70..99", "70 - 99 MG/DL": "70..99",
		"<150": "..150", "≤ 5": "..5", "< o = 5": "..5", "hasta 200": "..200", "Menor de 200": "..200",
		"menos de 200": "..200", "menor o igual que 5": "..5",
		"mayor a 40": "40..", ">= 60": "60..", "Más de 40": "40..", "> -1": "-1..",
		"150,000 - 450,000": "150000..450000", ".5-1.1": "0.5..1.1", "0,5-1,1": "0.5..1.1",
		"-2-2": "-2..2", "−2 a 2": "-2..2", "-5 - -1": "-5..-1", "-5--1": "-5..-1",
	}
	for referenceRange, expected := range cases {
		t.Run(referenceRange, func(t *testing.T) {
			assert.Equal(t, expected, formatBand(evaluateText("1", referenceRange)))
		})
	}
}

func TestEvaluateValue_DrawsNoBandFromAnUncertainRange(t *testing.T) {
	for _, referenceRange := range []string{
		"", "Ver informe", "99", "99-70", "3.9-5.5 mmol/L", "Hombres: 13-17 Mujeres: 12-15",
		"<200 deseable, 200-239 límite", "70-99, 100-125", "Adultos 70-99", "no mayor a 40",
		"1,005 - 1,030", "1.000,5 - 2.000,5", "0,5 - 12,500", "1,23,456-2,00,000",
	} {
		t.Run(referenceRange, func(t *testing.T) {
			actual := evaluateText("4", referenceRange)

			assert.Equal(t, "..", formatBand(actual))
			assert.Nil(t, actual.Flag)
			assert.Equal(t, new(4.0), actual.NumericValue)
		})
	}
}

func TestEvaluateValue_GivesNoNumberForTextOrAnAmbiguousComma(t *testing.T) {
	for _, valueText := range []string{"Negativo", "1,020", "1e3", "NaN", "+++", strings.Repeat("9", 400)} {
		actual := evaluateText(valueText, "1.005 - 1.030")

		assert.Nil(t, actual.NumericValue, valueText)
		assert.Equal(t, "..", formatBand(actual), valueText)
	}
}

func TestEvaluateValue_KeepsTheLaboratoryFlag(t *testing.T) {
	actual := analyte.EvaluateValue(api.ResultValueInput{
		ValueText: "80", ReferenceRange: new("70-99"), Flag: new(api.ValueFlagCriticalHigh),
	})

	assert.Equal(t, api.ValueFlagCriticalHigh, getFlag(actual))
}

func TestEvaluateValue_KeepsTrailingZeros(t *testing.T) {
	actual := evaluateText("0.50", "0.50-1.10")

	assert.Equal(t, "0.50", actual.ValueText)
	assert.Equal(t, &api.RangeBound{Value: 1.1, Text: "1.10"}, actual.RangeHigh)
}

func TestEvaluateValue_MarksABoundAsInexact(t *testing.T) {
	actual := evaluateText("<5", "2-10")

	assert.Equal(t, new(5.0), actual.NumericValue)
	assert.Equal(t, new(true), actual.IsInexact)
}

func TestEvaluateValue_AgreesWithIntegerComparison(t *testing.T) {
	formatHundredths := func(number int) string { return fmt.Sprintf("%.2f", float64(number)/100) }
	rapid.Check(t, func(t *rapid.T) {
		low := rapid.IntRange(-100_000, 100_000).Draw(t, "low")
		high := rapid.IntRange(low, 100_000).Draw(t, "high")
		number := rapid.IntRange(low-3, high+3).Draw(t, "number")
		separator := rapid.SampledFrom([]string{"-", " - ", "–", " a "}).Draw(t, "separator")
		expected := api.ValueFlagNormal
		if number < low {
			expected = api.ValueFlagLow
		} else if number > high {
			expected = api.ValueFlagHigh
		}

		actual := evaluateText(formatHundredths(number), formatHundredths(low)+separator+formatHundredths(high))

		require.Equal(t, expected, getFlag(actual))
	})
}

func FuzzEvaluateValue(f *testing.F) {
	f.Add(">1000", "0–1000")
	f.Add("7,200", "4,500 - 11,000")
	f.Add("-1", "menor o igual a -0,5")
	f.Fuzz(func(t *testing.T, valueText, referenceRange string) {
		actual := evaluateText(valueText, referenceRange)

		require.Equal(t, valueText, actual.ValueText)
		_, err := json.Marshal(actual)
		require.NoError(t, err, "every number must be finite")
		if actual.Flag != nil {
			require.NotNil(t, actual.NumericValue)
			require.NotEqual(t, "..", formatBand(actual))
		}
		if actual.RangeLow != nil && actual.RangeHigh != nil {
			require.LessOrEqual(t, actual.RangeLow.Value, actual.RangeHigh.Value)
		}
	})
}
