// Package analyte reads the laboratory's values and reference ranges, and serves their history.
package analyte

import (
	"regexp"
	"strings"

	"aclara.mx/server/internal/api"
)

// EvaluateValues applies EvaluateValue to each input. The result is never nil.
func EvaluateValues(inputs []api.ResultValueInput) []api.ResultValue {
	values := make([]api.ResultValue, len(inputs))
	for index, input := range inputs {
		values[index] = EvaluateValue(input)
	}
	return values
}

// EvaluateValue adds the numbers that the app draws to the laboratory's unchanged text. It computes
// a flag only when the laboratory sent none and the answer is certain.
func EvaluateValue(input api.ResultValueInput) api.ResultValue {
	value := api.ResultValue{
		AnalyteCode:    input.AnalyteCode,
		Name:           input.Name,
		ValueText:      input.ValueText,
		Unit:           input.Unit,
		ReferenceRange: input.ReferenceRange,
		Flag:           input.Flag,
	}
	unit, rangeText := getText(input.Unit), getText(input.ReferenceRange)
	measured, isNumeric := parseValue(input.ValueText, unit)
	isAmbiguous := hasAmbiguousSeparator(input.ValueText + " " + rangeText)
	if !isNumeric || isAmbiguous && strings.Contains(input.ValueText, ",") {
		return value
	}
	if measured.low == noLowBound {
		value.NumericValue = &measured.high.value
	} else {
		value.NumericValue = &measured.low.value
	}
	if !measured.isExact() {
		value.IsInexact = new(true)
	}

	reference, hasRange := parseRange(rangeText, unit)
	if !hasRange || isAmbiguous {
		return value
	}
	value.RangeLow, value.RangeHigh = toRangeBound(reference.low), toRangeBound(reference.high)
	if value.Flag == nil {
		value.Flag = computeFlag(measured, reference)
	}
	return value
}

func computeFlag(measured, reference interval) *api.ValueFlag {
	switch {
	case measured.isBelow(reference):
		return new(api.ValueFlagLow)
	case reference.isBelow(measured):
		return new(api.ValueFlagHigh)
	case measured.isWithin(reference):
		return new(api.ValueFlagNormal)
	default:
		return nil
	}
}

var (
	numberFinder = regexp.MustCompile(`[\d.,]*\d`)
	// singleCommaPattern matches "1,020", which is 1020 or 1.020 depending on the writer.
	singleCommaPattern = regexp.MustCompile(`^[1-9]\d{0,2},\d{3}$`)
	// groupingProofPattern matches a number whose comma can only group thousands, or that no
	// laboratory reports to three decimals: "1,200.5", "1,200,000", "150,000", "4500".
	groupingProofPattern = regexp.MustCompile(`^(?:.*,.*[.,].*|[1-9]\d{1,2},\d{3}|[1-9]\d{3,})$`)
)

// hasAmbiguousSeparator reports whether text holds a number like "1,020" and nothing that settles
// its comma as a thousands separator, or holds a decimal comma that contradicts that reading.
func hasAmbiguousSeparator(text string) bool {
	if !strings.Contains(text, ",") {
		return false
	}
	var hasSingleComma, hasGroupingProof, hasDecimalComma bool
	for _, number := range numberFinder.FindAllString(text, -1) {
		hasSingleComma = hasSingleComma || singleCommaPattern.MatchString(number)
		hasGroupingProof = hasGroupingProof || groupingProofPattern.MatchString(number)
		hasDecimalComma = hasDecimalComma || commaDecimalPattern.MatchString(number)
	}
	return hasSingleComma && (hasDecimalComma || !hasGroupingProof)
}

func toRangeBound(limit bound) *api.RangeBound {
	if limit == noLowBound || limit == noHighBound {
		return nil
	}
	return &api.RangeBound{Value: limit.value, Text: limit.text}
}

func getText(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}
