package purchase

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/money"
	"aclara.mx/server/internal/problem"
)

// cart is a normalized PurchaseInput. Its fields are exported for hashRequest.
type cart struct {
	Lines          []cartLine
	TotalCentavos  int64
	BillingDetails *api.BillingDetails
}

type cartLine struct {
	StudyID           string
	ForPersonID       uuid.UUID
	Quantity          int
	UnitPriceCentavos int64
}

func parseCart(input api.PurchaseInput) (cart, error) {
	billingDetails, err := normalizeBillingDetails(input)
	if err != nil {
		return cart{}, err
	}
	parsed := cart{BillingDetails: billingDetails}
	for index, item := range input.Items {
		price, err := money.ParseAmount(item.UnitPriceMXN)
		if err != nil {
			return cart{}, problem.Invalid(fmt.Sprintf("items.%d.unitPriceMXN", index), "must be an amount")
		}
		if slices.ContainsFunc(parsed.Lines, func(line cartLine) bool {
			return line.StudyID == item.StudyID && line.ForPersonID == item.ForPersonID
		}) {
			return cart{}, problem.Invalid(fmt.Sprintf("items.%d", index), "repeats the studyId and forPersonId of an earlier item")
		}
		parsed.Lines = append(parsed.Lines, cartLine{
			StudyID: item.StudyID, ForPersonID: item.ForPersonID, Quantity: item.Quantity, UnitPriceCentavos: price,
		})
		parsed.TotalCentavos += price * int64(item.Quantity)
	}
	if parsed.TotalCentavos > money.MaxCentavos {
		return cart{}, problem.Invalid("items", "must total at most %s", money.FormatAmount(money.MaxCentavos))
	}
	return parsed, nil
}

// checkPrices refuses a cart whose prices are not the catalog's, and lists each study once.
func (c cart) checkPrices(snapshot *catalog.Snapshot) error {
	var changes []api.PriceChange
	for _, line := range c.Lines {
		study, exists := snapshot.FindStudy(line.StudyID)
		isSold := exists && study.Active
		if isSold && study.PriceCentavos == line.UnitPriceCentavos {
			continue
		}
		if slices.ContainsFunc(changes, func(change api.PriceChange) bool { return change.StudyID == line.StudyID }) {
			continue
		}
		change := api.PriceChange{StudyID: line.StudyID, PreviousPriceMXN: money.FormatAmount(line.UnitPriceCentavos)}
		if isSold {
			change.CurrentPriceMXN = new(money.FormatAmount(study.PriceCentavos))
		}
		changes = append(changes, change)
	}
	if len(changes) == 0 {
		return nil
	}
	conflict := problem.Conflict(api.ErrorCodePriceChanged, "the catalog differs from the items; see priceChanges")
	conflict.PriceChanges = changes
	return conflict
}
