package purchase

import (
	"regexp"
	"slices"
	"strings"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/normalize"
	"aclara.mx/server/internal/problem"
)

var postalCodePattern = regexp.MustCompile(`^[0-9]{5}$`)

// regimesByUse follows the tax authority's c_UsoCFDI catalog. S01 is valid for every regime.
var regimesByUse = map[api.CfdiUse][]api.TaxRegime{
	api.CfdiUseD01: {"605", "606", "607", "608", "611", "612", "614", "615", "625"},
	api.CfdiUseG03: {"601", "603", "606", "612", "620", "621", "622", "623", "624", "625", "626"},
}

// normalizeBillingDetails returns nil when the patient wants no invoice.
func normalizeBillingDetails(input api.PurchaseInput) (*api.BillingDetails, error) {
	if !input.WantsInvoice {
		return nil, nil
	}
	if input.BillingDetails == nil {
		return nil, problem.Invalid("billingDetails", "is required when wantsInvoice is true")
	}
	details := *input.BillingDetails
	var err error
	if details.Rfc, err = normalize.RFC("billingDetails.rfc", details.Rfc); err != nil {
		return nil, err
	}
	if details.LegalName, err = normalize.PersonName("billingDetails.legalName", details.LegalName); err != nil {
		return nil, err
	}
	// The tax authority holds names in uppercase, and a CFDI must match its record.
	details.LegalName = strings.ToUpper(details.LegalName)
	details.PostalCode = strings.Join(strings.Fields(details.PostalCode), "")
	if !postalCodePattern.MatchString(details.PostalCode) {
		return nil, problem.Invalid("billingDetails.postalCode", "must have 5 digits")
	}
	if details.CfdiUse != api.CfdiUseS01 && !slices.Contains(regimesByUse[details.CfdiUse], details.TaxRegime) {
		return nil, problem.Invalid("billingDetails.cfdiUse", "is not valid for the taxRegime")
	}
	return &details, nil
}
