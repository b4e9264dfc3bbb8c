package purchase_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"aclara.mx/server/dev/fakepayment"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func (f *fixture) postInvoicedPurchase(modify func(*api.BillingDetails)) *apitest.Response {
	input := f.newInput()
	input.WantsInvoice = true
	input.BillingDetails = &api.BillingDetails{
		Rfc: "LME060822IH5", LegalName: "LABORATORIOS MEXICANOS", PostalCode: "03100", TaxRegime: "601", CfdiUse: api.CfdiUseG03,
	}
	modify(input.BillingDetails)
	return f.postPurchase(input)
}

func (f *fixture) getSavedBillingDetails() *api.BillingDetails {
	f.t.Helper()
	return apitest.Decode[api.SavedBillingDetails](f.ana.Get("/billing-details"), http.StatusOK).BillingDetails
}

func TestCreatePurchase_GivesTheLabNormalizedBillingDetails(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pending := apitest.Decode[api.Purchase](f.postInvoicedPurchase(func(details *api.BillingDetails) {
		details.Rfc, details.LegalName, details.PostalCode = " ñ&a-060822 ih5 ", "  Peña  &\nAsociados ", " 03 100"
	}), http.StatusCreated)
	f.SubmitCard(pending, fakepayment.CardApproved)
	f.reconcileAfter(time.Minute)

	actual := f.GetVoucher(pending.Folio)

	assert.True(t, actual.WantsInvoice)
	assert.Equal(t, &api.BillingDetails{
		Rfc: "Ñ&A060822IH5", LegalName: "PEÑA & ASOCIADOS", PostalCode: "03100", TaxRegime: "601", CfdiUse: api.CfdiUseG03,
	}, actual.BillingDetails)
}

func TestCreatePurchase_NamesTheInvalidBillingField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for field, modify := range map[string]func(*api.BillingDetails){
		"rfc":        func(details *api.BillingDetails) { details.Rfc = "LME060231IH5" },
		"legalName":  func(details *api.BillingDetails) { details.LegalName = "  " },
		"postalCode": func(details *api.BillingDetails) { details.PostalCode = "3100" },
		"taxRegime":  func(details *api.BillingDetails) { details.TaxRegime = "609" },
	} {
		f.postInvoicedPurchase(modify).RequireInvalid("billingDetails." + field)
	}
}

func TestCreatePurchase_RequiresBillingDetailsForAnInvoice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.newInput()
	input.WantsInvoice = true

	f.postPurchase(input).RequireInvalid("billingDetails")
}

func TestCreatePurchase_AcceptsOnlyValidPairsOfRegimeAndUse(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	const allRegimes = "601 603 605 606 607 608 610 611 612 614 615 616 620 621 622 623 624 625 626"

	for use, expected := range map[api.CfdiUse]string{
		api.CfdiUseD01: "605 606 607 608 611 612 614 615 625",
		api.CfdiUseG03: "601 603 606 612 620 621 622 623 624 625 626",
		api.CfdiUseS01: allRegimes,
	} {
		var actual []string
		for regime := range strings.FieldsSeq(allRegimes) {
			response := f.postInvoicedPurchase(func(details *api.BillingDetails) {
				details.TaxRegime, details.CfdiUse = api.TaxRegime(regime), use
			})
			if response.Status == http.StatusCreated {
				actual = append(actual, regime)
			} else {
				response.RequireInvalid("billingDetails.cfdiUse")
			}
		}
		assert.Equal(t, strings.Fields(expected), actual, use)
	}
}

func TestGetSavedBillingDetails_ReturnsTheLatestInvoiceData(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, postalCode := range []string{"03100", "22010"} {
		f.postInvoicedPurchase(func(details *api.BillingDetails) { details.PostalCode = postalCode }).RequireStatus(http.StatusCreated)
	}
	f.postPurchase(f.newInput()).RequireStatus(http.StatusCreated)

	assert.Equal(t, "22010", f.getSavedBillingDetails().PostalCode)
}

func TestGetSavedBillingDetails_IgnoresDataSentWithoutWantsInvoice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := f.newInput()
	input.BillingDetails = &api.BillingDetails{Rfc: "X", LegalName: "X", TaxRegime: "601", CfdiUse: api.CfdiUseD01}
	f.postPurchase(input).RequireStatus(http.StatusCreated)

	assert.Nil(t, f.getSavedBillingDetails())
}
