// Package normalize converts input as people type or paste it to its canonical form. Each function
// takes the name of the request field, and its error is a 400 problem that names that field.
package normalize

import (
	"regexp"
	"strings"
	"time"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"aclara.mx/server/internal/problem"
)

var (
	folioPattern = regexp.MustCompile(`^[A-Z0-9]{10}$`)
	codePattern  = regexp.MustCompile(`^[0-9]{6}$`)
	rfcPattern   = regexp.MustCompile(`^[A-ZÑ&]{3,4}([0-9]{6})[A-Z0-9]{3}$`)
)

// Folio returns 10 uppercase letters and digits: "h4t8r-2wn6c" becomes "H4T8R2WN6C".
func Folio(field, text string) (string, error) {
	folio := strings.ToUpper(removeSeparators(text))
	if !folioPattern.MatchString(folio) {
		return "", problem.Invalid(field, "must have 10 letters and digits")
	}
	return folio, nil
}

// Code returns a 6-digit sign-in or access code: "012 345" becomes "012345".
func Code(field, text string) (string, error) {
	code := removeSeparators(text)
	if !codePattern.MatchString(code) {
		return "", problem.Invalid(field, "must have 6 digits")
	}
	return code, nil
}

// RFC returns an uppercase Mexican tax ID. The check digit is not verified, because some issued RFCs
// fail it.
func RFC(field, text string) (string, error) {
	rfc := strings.ToUpper(removeSeparators(text))
	match := rfcPattern.FindStringSubmatch(rfc)
	if match == nil {
		return "", problem.Invalid(field, "must have 3 or 4 letters, a YYMMDD date and 3 letters or digits")
	}
	if _, err := time.Parse("060102", match[1]); err != nil {
		return "", problem.Invalid(field, "must contain a real YYMMDD date")
	}
	return rfc, nil
}

// PersonName returns a name in composed Unicode form, on one line, with single spaces.
func PersonName(field, text string) (string, error) {
	name := strings.Join(strings.Fields(norm.NFC.String(removeInvisible(text))), " ")
	if !strings.ContainsFunc(name, unicode.IsLetter) {
		return "", problem.Invalid(field, "must contain a letter")
	}
	return name, nil
}

// removeSeparators drops spaces and dashes of every kind, and folds full-width characters to ASCII.
func removeSeparators(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return character
	}, norm.NFKC.String(removeInvisible(text)))
}

// removeInvisible drops the zero-width, direction and control characters that pasted text carries.
func removeInvisible(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cf, unicode.Cc) && !unicode.IsSpace(character) {
			return -1
		}
		return character
	}, text)
}
