package httpserver

import (
	"errors"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// Years outside this range are placeholders such as 0001-01-01, or overflow when converted to UTC.
const (
	minYear = 1900
	maxYear = 9998
)

// stringFormats uses the parsers of the generated types, so a value that passes also binds.
var stringFormats = map[string]openapi3.StringFormatValidator{
	"uuid": openapi3.NewCallbackValidator(func(text string) error {
		if uuid.Validate(text) != nil {
			return errors.New("expected a UUID")
		}
		return nil
	}),
	"date": openapi3.NewCallbackValidator(func(text string) error {
		if date, err := time.Parse(time.DateOnly, text); err != nil || date.Year() < minYear {
			return errors.New("expected a real date from 1900 on, such as 1978-03-01")
		}
		return nil
	}),
	"date-time": openapi3.NewCallbackValidator(func(text string) error {
		var instant time.Time
		if err := instant.UnmarshalText([]byte(text)); err != nil || instant.Year() < minYear || instant.Year() > maxYear {
			return errors.New("expected an RFC 3339 time with an offset, such as 2027-03-01T07:30:00-06:00")
		}
		return nil
	}),
}
