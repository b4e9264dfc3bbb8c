package patient

import (
	"time"

	"aclara.mx/server/internal/normalize"
	"aclara.mx/server/internal/problem"
)

// maxUTCOffset is that of the first time zone to reach a date, where a baby may be born "tomorrow".
const maxUTCOffset = 14 * time.Hour

// validateIdentity checks the fields that a profile and a dependent share, and returns the normalized name.
func validateIdentity(fullName string, birthDate, now time.Time) (string, error) {
	if birthDate.After(now.Add(maxUTCOffset)) {
		return "", problem.Invalid("birthDate", "must not be in the future")
	}
	return normalize.PersonName("fullName", fullName)
}
