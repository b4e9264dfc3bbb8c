package httpserver

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"math"
	"strconv"
	"strings"
	"unicode/utf8"

	"aclara.mx/server/internal/problem"
)

const (
	bodyField       = "body"
	maxNestingDepth = 16
)

var byteOrderMark = []byte("\xEF\xBB\xBF")

// decodeBody parses a JSON body. It accepts what lab systems commonly send (a byte order mark, null
// for an absent field, 2.0 for an integer) and refuses what PostgreSQL cannot store.
func decodeBody(content []byte) (any, error) {
	decoder := json.NewDecoder(bytes.NewReader(bytes.TrimPrefix(content, byteOrderMark)))
	decoder.UseNumber()
	var body any
	if err := decoder.Decode(&body); err != nil {
		if syntaxError, ok := errors.AsType[*json.SyntaxError](err); ok {
			return nil, problem.Invalid(bodyField, "must be valid JSON; parsing failed at byte %d", syntaxError.Offset)
		}
		return nil, problem.Invalid(bodyField, "must be valid JSON; it is empty or incomplete")
	}
	if _, err := decoder.Token(); !errors.Is(err, io.EOF) {
		return nil, problem.Invalid(bodyField, "must hold a single JSON value")
	}
	return cleanValue(body, make([]string, 0, maxNestingDepth+1))
}

func cleanValue(value any, path []string) (any, error) {
	if len(path) > maxNestingDepth {
		return nil, problem.Invalid(bodyField, "must not nest deeper than %d levels", maxNestingDepth)
	}
	var err error
	switch typed := value.(type) {
	case map[string]any:
		for name, member := range typed {
			if member == nil {
				delete(typed, name)
			} else if typed[name], err = cleanValue(member, append(path, name)); err != nil {
				return nil, err
			}
		}
	case []any:
		for index, item := range typed {
			if typed[index], err = cleanValue(item, append(path, strconv.Itoa(index))); err != nil {
				return nil, err
			}
		}
	case string:
		if reason := findTextDefect(typed); reason != "" {
			return nil, problem.Invalid(formatField(path), "%s", reason)
		}
	case json.Number:
		if _, err := typed.Int64(); err == nil {
			return typed, nil
		}
		number, err := typed.Float64()
		if err != nil || math.Abs(number) >= math.MaxInt64 {
			return nil, problem.Invalid(formatField(path), "must fit in 64 bits")
		}
		return json.Number(strconv.FormatFloat(number, 'f', -1, 64)), nil
	}
	return value, nil
}

// findTextDefect returns why text cannot be stored, or "". The JSON decoder turns invalid bytes into
// U+FFFD, so Latin-1 input would otherwise be stored with its accents destroyed.
func findTextDefect(text string) string {
	switch {
	case strings.ContainsRune(text, 0):
		return "must not contain a NUL character"
	case strings.ContainsRune(text, utf8.RuneError):
		return "must be valid UTF-8, without U+FFFD"
	default:
		return ""
	}
}

func formatField(path []string) string {
	if len(path) == 0 {
		return bodyField
	}
	return strings.Join(path, ".")
}
