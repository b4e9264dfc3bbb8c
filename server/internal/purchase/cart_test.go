package purchase

import (
	"testing"

	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/money"
	"aclara.mx/server/internal/problem"
)

func FuzzParseCart_ReturnsAProblemOrAStableCart(f *testing.F) {
	f.Add("95.00", uint8(0), "LME060822IH5", "Laboratorios Mexicanos", "03100")
	f.Add("999999999.99", uint8(9), " rasa-780301-ab1", " Ana  Ramírez\r\n", "03 100")
	f.Add("-1", uint8(1), "ÑÑÑ000229&&&", "", "٠٣١٠٠")
	f.Fuzz(func(t *testing.T, price string, quantity uint8, rfc, legalName, postalCode string) {
		input := api.PurchaseInput{
			Items:          []api.PurchaseItemInput{{StudyID: "glucosa", Quantity: 1 + int(quantity%10), UnitPriceMXN: price}},
			WantsInvoice:   true,
			BillingDetails: &api.BillingDetails{Rfc: rfc, LegalName: legalName, PostalCode: postalCode, CfdiUse: api.CfdiUseS01},
		}

		expected, err := parseCart(input)
		if err != nil {
			require.True(t, problem.HasCode(err, api.ErrorCodeInvalidRequest), err)
			return
		}

		require.True(t, expected.TotalCentavos >= 0 && expected.TotalCentavos <= money.MaxCentavos)
		// The app sends saved billing details back, so they must be accepted again.
		input.BillingDetails = expected.BillingDetails
		actual, err := parseCart(input)
		require.NoError(t, err)
		require.Equal(t, expected.Lines, actual.Lines)
	})
}
