package fakepayment

import (
	"net/http"
	"regexp"
	"strconv"
	"strings"
	"time"
)

var (
	cardNumberPattern   = regexp.MustCompile(`^\d{15,16}$`)
	expiryPattern       = regexp.MustCompile(`^(0?[1-9]|1[0-2])/?(?:20)?(\d{2})$`)
	securityCodePattern = regexp.MustCompile(`^\d{3,4}$`)
	separatorRemover    = strings.NewReplacer(" ", "", "-", "", "\u00a0", "")
)

// cardForm holds the fields as they were typed, so that an invalid form is shown again intact.
type cardForm struct {
	Number, Expiry, SecurityCode string
}

type cardFormErrors struct {
	Number, Expiry, SecurityCode bool
}

func readCardForm(r *http.Request) cardForm {
	return cardForm{Number: r.FormValue("number"), Expiry: r.FormValue("expiry"), SecurityCode: r.FormValue("securityCode")}
}

func (f cardForm) getDigits() string {
	return separatorRemover.Replace(f.Number)
}

func (f cardForm) findErrors(now time.Time) cardFormErrors {
	return cardFormErrors{
		Number:       !cardNumberPattern.MatchString(f.getDigits()),
		Expiry:       !isCurrentExpiry(separatorRemover.Replace(f.Expiry), now),
		SecurityCode: !securityCodePattern.MatchString(strings.TrimSpace(f.SecurityCode)),
	}
}

func isCurrentExpiry(text string, now time.Time) bool {
	match := expiryPattern.FindStringSubmatch(text)
	if match == nil {
		return false
	}
	// The pattern admits only digits.
	month, _ := strconv.Atoi(match[1])
	year, _ := strconv.Atoi(match[2])
	return now.Before(time.Date(2000+year, time.Month(month+1), 1, 0, 0, 0, 0, time.UTC))
}
