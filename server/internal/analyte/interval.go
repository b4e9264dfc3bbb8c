package analyte

import (
	"math"
	"regexp"
	"strconv"
	"strings"
)

// bound is one end of an interval. An open end has an infinite value and no text.
type bound struct {
	value       float64
	text        string
	isInclusive bool
}

// interval is the set of numbers that a value or a reference range stands for.
type interval struct{ low, high bound }

var (
	noLowBound  = bound{value: math.Inf(-1)}
	noHighBound = bound{value: math.Inf(1)}
)

func (i interval) isExact() bool { return i.low.value == i.high.value }

// isBelow reports whether every number in i is less than every number in other.
func (i interval) isBelow(other interval) bool {
	if i.high.value == other.low.value {
		return !i.high.isInclusive || !other.low.isInclusive
	}
	return i.high.value < other.low.value
}

// isWithin reports whether every number in i is also in other.
func (i interval) isWithin(other interval) bool {
	isLowWithin := i.low.value > other.low.value ||
		i.low.value == other.low.value && (other.low.isInclusive || !i.low.isInclusive)
	isHighWithin := i.high.value < other.high.value ||
		i.high.value == other.high.value && (other.high.isInclusive || !i.high.isInclusive)
	return isLowWithin && isHighWithin
}

// numberPattern captures loosely; parseNumber decides what its separators mean.
const numberPattern = `(-?[\d.,]*\d)`

var (
	exactPattern      = regexp.MustCompile(`^` + numberPattern + `$`)
	comparisonPattern = regexp.MustCompile(`^(\D+?) ?` + numberPattern + `$`)
	spanPattern       = regexp.MustCompile(
		`^(?:(?:de|desde|entre) )?` + numberPattern + `(?: ?- ?| (?:a|al|hasta|y|to) )` + numberPattern + `$`)

	pointDecimalPattern = regexp.MustCompile(`^-?(?:\d+|\d*\.\d+|[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?)$`)
	commaDecimalPattern = regexp.MustCompile(`^-?(?:\d+,\d{1,2}|0,\d+)$`)

	// The "or equal" wordings are rewritten first, because each starts like a strict one.
	symbolReplacer = strings.NewReplacer(
		"–", "-", "—", "-", "−", "-", "‐", "-", "‑", "-",
		"≤", "<=", "≥", ">=", "=<", "<=", "=>", ">=", "< =", "<=", "> =", ">=",
		"< o =", "<=", "> o =", ">=", "menor o igual", "<=", "mayor o igual", ">=",
		"igual o menor", "<=", "igual o mayor", ">=",
		"menor", "<", "menos", "<", "inferior", "<", "mayor", ">", "más", ">", "superior", ">",
	)
	comparatorPattern = regexp.MustCompile(`^(<=|>=|<|>|hasta|desde)(?: (?:a|de|que))?$`)
)

// parseValue reads a number such as "0.50" or a bound such as ">1000".
func parseValue(text, unit string) (interval, bool) {
	text = normalizeText(text, unit)
	if exactPattern.MatchString(text) {
		number, ok := parseNumber(text)
		return interval{number, number}, ok
	}
	return parseComparison(text)
}

// parseRange reads a single band such as "70-99" or "<150". Any other text in it, such as a second
// band or a condition, makes the whole range unreadable: the band that applies would be a guess.
func parseRange(text, unit string) (interval, bool) {
	text = normalizeText(text, unit)
	match := spanPattern.FindStringSubmatch(text)
	if match == nil {
		return parseComparison(text)
	}
	low, isLowValid := parseNumber(match[1])
	high, isHighValid := parseNumber(match[2])
	return interval{low, high}, isLowValid && isHighValid && low.value <= high.value
}

func parseComparison(text string) (interval, bool) {
	match := comparisonPattern.FindStringSubmatch(text)
	if match == nil {
		return interval{}, false
	}
	comparator := comparatorPattern.FindStringSubmatch(match[1])
	limit, ok := parseNumber(match[2])
	if comparator == nil || !ok {
		return interval{}, false
	}
	limit.isInclusive = comparator[1] != "<" && comparator[1] != ">"
	if comparator[1] == "hasta" || comparator[1][0] == '<' {
		return interval{noLowBound, limit}, true
	}
	return interval{limit, noHighBound}, true
}

// parseNumber follows Mexican usage, where a comma before three digits groups thousands. A comma
// is read as a decimal separator only where it cannot be a grouping one, as in "5,5" or "0,125".
func parseNumber(text string) (bound, bool) {
	var digits string
	switch {
	case pointDecimalPattern.MatchString(text):
		digits = strings.ReplaceAll(text, ",", "")
	case commaDecimalPattern.MatchString(text):
		digits = strings.Replace(text, ",", ".", 1)
	default:
		return bound{}, false
	}
	value, err := strconv.ParseFloat(digits, 64)
	return bound{value: value, text: text, isInclusive: true}, err == nil
}

// normalizeText unifies case, spacing and symbols, and drops enclosing brackets and a trailing
// repetition of the value's own unit.
func normalizeText(text, unit string) string {
	text = strings.Trim(collapseSpaces(text), "()[] ")
	text = strings.TrimSuffix(strings.ToLower(text), strings.ToLower(collapseSpaces(unit)))
	return symbolReplacer.Replace(strings.TrimSpace(text))
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
