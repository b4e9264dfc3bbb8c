package httpserver

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/problem"
)

func TestDecodeBody_WritesWholeNumbersAsIntegers(t *testing.T) {
	actual, err := decodeBody([]byte(`[2.0, 1e2, 19.4326, 638712345678901234]`))

	require.NoError(t, err)
	assert.Equal(t, []any{json.Number("2"), json.Number("100"), json.Number("19.4326"), json.Number("638712345678901234")}, actual)
}

func TestDecodeBody_NamesTheFieldOfANumberBeyond64Bits(t *testing.T) {
	for _, number := range []string{"9223372036854775808", "1e30", "-1e999"} {
		_, err := decodeBody([]byte(`{"revision": ` + number + `}`))

		var actual *problem.Error
		require.ErrorAs(t, err, &actual, number)
		assert.Equal(t, "revision", actual.Field)
	}
}

func FuzzDecodeBody_ReturnsAProblemOrAStableValue(f *testing.F) {
	for _, body := range []string{`{"a": null, "b": [1.0, "ñ", null]}`, `"\u0000"`, "\xEF\xBB\xBF{}", `[[[`, `-0.0`} {
		f.Add([]byte(body))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		expected, err := decodeBody(content)
		if err != nil {
			require.True(t, problem.HasCode(err, api.ErrorCodeInvalidRequest))
			return
		}
		encoded, err := json.Marshal(expected)
		require.NoError(t, err)
		actual, err := decodeBody(encoded)
		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}
