package purchase

import (
	"slices"

	"github.com/oapi-codegen/runtime/types"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/money"
)

func (row unitRow) getPersonName() string {
	if row.CurrentName != nil {
		return *row.CurrentName
	}
	return row.Unit.PersonName
}

func buildPurchase(purchase record, units []unitRow) api.Purchase {
	result := api.Purchase{
		ID: purchase.ID, Folio: purchase.Folio, Status: purchase.Status, Items: buildItems(purchase, units),
		TotalMXN: money.FormatAmount(purchase.TotalCentavos), PaymentRef: purchase.PaymentRef,
		WantsInvoice: purchase.BillingDetails != nil, IsRefundDue: purchase.IsRefundDue,
		CreatedAt: purchase.CreatedAt, PaidAt: purchase.PaidAt, ExpiresAt: purchase.ExpiresAt,
	}
	if purchase.Status == api.PurchaseStatusPending {
		result.PaymentURL, result.PaymentDeadline = &purchase.PaymentURL, &purchase.PaymentDeadline
	}
	if purchase.Status == api.PurchaseStatusFailed {
		result.FailureReason = purchase.FailureReason
	}
	return result
}

// buildItems groups units by study and person.
func buildItems(purchase record, units []unitRow) []api.PurchaseItem {
	var items []api.PurchaseItem
	for _, row := range units {
		unit := row.Unit
		index := slices.IndexFunc(items, func(item api.PurchaseItem) bool {
			return item.StudyID == unit.StudyID && item.ForPersonID == unit.ForPersonID
		})
		if index < 0 {
			index = len(items)
			items = append(items, api.PurchaseItem{
				StudyID: unit.StudyID, Name: unit.StudyName, EnglishName: unit.StudyEnglishName,
				ForPersonID: unit.ForPersonID, PersonName: row.getPersonName(),
				UnitPriceMXN: money.FormatAmount(unit.UnitPriceCentavos),
			})
		}
		items[index].Quantity++
		if slices.Contains(remainingStatuses, unit.Status) {
			items[index].RemainingUnitCount++
		}
		if unit.Status == api.UnitStatusAvailable && !purchase.IsRefundDue {
			items[index].BookableUnitCount++
		}
	}
	return items
}

func buildVoucher(purchase record, units []unitRow) api.Voucher {
	voucher := api.Voucher{
		ID: purchase.ID, Folio: purchase.Folio, PatientID: purchase.PatientID, Status: purchase.Status,
		TotalMXN: money.FormatAmount(purchase.TotalCentavos), PaymentRef: purchase.PaymentRef,
		PaidAt: purchase.PaidAt, ExpiresAt: purchase.ExpiresAt, IsRefundDue: purchase.IsRefundDue,
		WantsInvoice: purchase.BillingDetails != nil, BillingDetails: purchase.BillingDetails,
		Units: make([]api.VoucherUnit, len(units)),
	}
	for index, row := range units {
		unit := row.Unit
		voucher.Units[index] = api.VoucherUnit{
			ID: unit.ID, StudyID: unit.StudyID, ForPersonID: unit.ForPersonID, PersonName: row.getPersonName(),
			UnitPriceMXN: money.FormatAmount(unit.UnitPriceCentavos), Status: unit.Status,
			AppointmentID: unit.AppointmentID, RedeemedAt: unit.RedeemedAt, RedeemedBranchID: unit.RedeemedBranchID,
		}
		if row.BirthDate != nil {
			voucher.Units[index].BirthDate = &types.Date{Time: *row.BirthDate}
		}
	}
	return voucher
}
