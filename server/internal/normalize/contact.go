package normalize

import (
	"regexp"
	"strings"

	"aclara.mx/server/internal/problem"
)

const emailAtom = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+"

var (
	emailPattern = regexp.MustCompile(
		`^` + emailAtom + `(\.` + emailAtom + `)*@([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]*[a-z0-9]$`)
	// The prefixes 01, 044, 045 and the 1 after the country code were retired in 2019, but address
	// books still hold them.
	mexicanPhonePattern       = regexp.MustCompile(`^(?:(?:\+|00)?521?|04[45]|01)?([2-9][0-9]{9})$`)
	internationalPhonePattern = regexp.MustCompile(`^\+[1-9][0-9]{7,14}$`)
	phonePunctuation          = strings.NewReplacer("(", "", ")", "", ".", "")
)

// Email returns a lowercase address: " Ana@Example.com " becomes "ana@example.com".
func Email(field, text string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(removeInvisible(text)))
	if !emailPattern.MatchString(email) {
		return "", problem.Invalid(field, "must be an address such as name@example.com")
	}
	return email, nil
}

// Phone returns an E.164 number: "044 55 1234 5678" becomes "+525512345678". A number outside Mexico
// must start with "+".
func Phone(field, text string) (string, error) {
	phone := phonePunctuation.Replace(removeSeparators(text))
	if match := mexicanPhonePattern.FindStringSubmatch(phone); match != nil {
		return "+52" + match[1], nil
	}
	if internationalPhonePattern.MatchString(phone) && !strings.HasPrefix(phone, "+52") {
		return phone, nil
	}
	return "", problem.Invalid(field, "must be a 10-digit Mexican number, or start with + and a country code")
}
