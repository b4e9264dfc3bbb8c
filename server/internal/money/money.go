// Package money converts between the integer centavos used inside the server and the decimal MXN
// text used by the API.
package money

import (
	"errors"
	"fmt"
	"regexp"
	"strconv"
)

// MaxCentavos is the largest value that the API's Amount schema can carry.
const MaxCentavos = 999_999_999_99

// ErrInvalidAmount reports text that does not match the API's Amount schema.
var ErrInvalidAmount = errors.New("amount must have 1 to 9 digits and at most 2 decimals")

var amountPattern = regexp.MustCompile(`^([0-9]{1,9})(?:\.([0-9]{1,2}))?$`)

// ParseAmount converts decimal text such as "385.5" to centavos.
func ParseAmount(amount string) (int64, error) {
	match := amountPattern.FindStringSubmatch(amount)
	if match == nil {
		return 0, ErrInvalidAmount
	}
	pesos, decimals := match[1], match[2]
	return strconv.ParseInt(pesos+(decimals + "00")[:2], 10, 64)
}

// FormatAmount converts non-negative centavos to decimal text with two decimals.
func FormatAmount(centavos int64) string {
	return fmt.Sprintf("%d.%02d", centavos/100, centavos%100)
}
