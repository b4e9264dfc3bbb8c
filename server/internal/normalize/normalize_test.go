package normalize_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"aclara.mx/server/internal/normalize"
	"aclara.mx/server/internal/problem"
)

type normalizer struct {
	normalize       func(field, text string) (string, error)
	expectedByInput map[string]string
	invalidInputs   []string
}

var normalizers = map[string]normalizer{
	"email": {
		normalize.Email,
		map[string]string{
			" Ana@Example.com ":             "ana@example.com",
			"\u200bana@example.com\u00a0\n": "ana@example.com",
			"o'neil+lab@mail.example.mx":    "o'neil+lab@mail.example.mx",
		},
		[]string{"", "ana", "ana@example", "ana @example.com", "ana..r@example.com", "a@b.com,c@d.com", "Ana <ana@example.com>", "ana@example.com\r\nBcc: b@example.com"},
	},
	"phone": {
		normalize.Phone,
		map[string]string{
			"044 55 1234 5678":             "+525512345678",
			"+52 1 (55) 1234-5678":         "+525512345678",
			"5512345678":                   "+525512345678",
			"01 55.1234.5678":              "+525512345678",
			"0052 55 1234 5678":            "+525512345678",
			"\u202a+52 55 1234‑5678\u202c": "+525512345678",
			"+1 (619) 555-0123":            "+16195550123",
		},
		[]string{"", "12345678", "551234567", "55123456789", "+52 55 1234 567", "0012345678", "55 1234 567a"},
	},
	"rfc": {
		normalize.RFC,
		map[string]string{
			"LME060822IH5":        "LME060822IH5",
			" rasa-780301-ab1 ":   "RASA780301AB1",
			"mun\u0303o800101ab1": "MUÑO800101AB1",
			"muño800101ab1":       "MUÑO800101AB1",
			"A&B000229AB1":        "A&B000229AB1",
		},
		[]string{"", "RASA780301", "RASA780230AB1", "RASA781301AB1", "RA780301AB1", "RASAS780301AB1"},
	},
	"folio": {
		normalize.Folio,
		map[string]string{"h4t8r-2wn6c": "H4T8R2WN6C", " H4T8R – 2WN6C ": "H4T8R2WN6C"},
		[]string{"", "H4T8R2WN6", "H4T8R2WN6CC", "H4T8R2WN6Ñ"},
	},
	"code": {
		normalize.Code,
		map[string]string{"012 345": "012345", "012-345\n": "012345", "０１２３４５": "012345"},
		[]string{"", "12345", "1234567", "12345a"},
	},
	"fullName": {
		normalize.PersonName,
		map[string]string{"  Ana\u00a0 Rami\u0301rez\nSoto ": "Ana Ramírez Soto", "María D'Angelo-Peña": "María D'Angelo-Peña", "李": "李"},
		[]string{"", "  ", "\u200b", "123", "-"},
	},
}

func TestNormalizers_AcceptInputAsTyped(t *testing.T) {
	for field, normalizer := range normalizers {
		for input, expected := range normalizer.expectedByInput {
			actual, err := normalizer.normalize(field, input)
			assert.NoError(t, err, "input: %q", input)
			assert.Equal(t, expected, actual, "input: %q", input)
		}
	}
}

func TestNormalizers_NameTheFieldOfInvalidInput(t *testing.T) {
	for field, normalizer := range normalizers {
		for _, input := range normalizer.invalidInputs {
			_, err := normalizer.normalize(field, input)
			var actual *problem.Error
			require.ErrorAs(t, err, &actual, "%s: %q", field, input)
			assert.Equal(t, field, actual.Field)
		}
	}
}

func TestPhone_IgnoresPrefixesAndPunctuation(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		number := rapid.StringMatching(`[2-9][0-9]{9}`).Draw(t, "number")
		prefix := rapid.SampledFrom([]string{"", "+52", "+521", "52", "044", "045", "01"}).Draw(t, "prefix")
		separator := rapid.StringMatching(`[ ().-]{0,2}`).Draw(t, "separator")

		actual, err := normalize.Phone("phone", strings.Join(strings.Split(prefix+number, ""), separator))

		require.NoError(t, err)
		assert.Equal(t, "+52"+number, actual)
	})
}

func FuzzNormalizers_AreIdempotent(f *testing.F) {
	for _, normalizer := range normalizers {
		for input := range normalizer.expectedByInput {
			f.Add(input)
		}
	}
	f.Fuzz(func(t *testing.T, input string) {
		for field, normalizer := range normalizers {
			if expected, err := normalizer.normalize(field, input); err == nil {
				actual, err := normalizer.normalize(field, expected)
				require.NoError(t, err, field)
				assert.Equal(t, expected, actual, field)
			}
		}
	})
}
