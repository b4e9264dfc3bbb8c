package money_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"aclara.mx/server/internal/money"
)

func TestParseAmount_ReturnsExactCentavos(t *testing.T) {
	for amount, expected := range map[string]int64{
		"0": 0, "385": 38500, "385.5": 38550, "385.05": 38505, "0.29": 29, "007.10": 710,
		"999999999.99": money.MaxCentavos,
	} {
		actual, err := money.ParseAmount(amount)
		require.NoError(t, err, amount)
		assert.Equal(t, expected, actual, amount)
	}
}

func TestParseAmount_RejectsMalformedText(t *testing.T) {
	for _, amount := range []string{"", ".5", "5.", "-1", "+1", "1.005", "1,290", "1e3", " 1", "1\n", "1000000000"} {
		_, err := money.ParseAmount(amount)
		assert.ErrorIs(t, err, money.ErrInvalidAmount, amount)
	}
}

func TestFormatAmount_AlwaysHasTwoDecimals(t *testing.T) {
	for centavos, expected := range map[int64]string{0: "0.00", 5: "0.05", 38550: "385.50", 129000: "1290.00"} {
		assert.Equal(t, expected, money.FormatAmount(centavos))
	}
}

func TestFormatAmount_RoundTripsThroughParseAmount(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expected := rapid.Int64Range(0, money.MaxCentavos).Draw(t, "centavos")
		actual, err := money.ParseAmount(money.FormatAmount(expected))
		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}

func FuzzParseAmount(f *testing.F) {
	f.Add("385.5")
	f.Add("-0.001")
	f.Fuzz(func(t *testing.T, amount string) {
		centavos, err := money.ParseAmount(amount)
		if err != nil {
			require.ErrorIs(t, err, money.ErrInvalidAmount)
			return
		}
		assert.GreaterOrEqual(t, centavos, int64(0))
		assert.LessOrEqual(t, centavos, int64(money.MaxCentavos))
	})
}
