package sample

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"github.com/google/uuid"

	"aclara.mx/server/dev/fakepayment"
	"aclara.mx/server/internal/api"
)

var anaBillingDetails = api.BillingDetails{
	Rfc: "RASA780301AB1", LegalName: "ANA RAMÍREZ SOTO", PostalCode: "03100", TaxRegime: "605", CfdiUse: api.CfdiUseD01,
}

type studiesByID map[string]api.Study

func (s studiesByID) newItem(studyID string, forPersonID uuid.UUID, quantity int) api.PurchaseItemInput {
	return api.PurchaseItemInput{StudyID: studyID, ForPersonID: forPersonID, Quantity: quantity, UnitPriceMXN: s[studyID].PriceMXN}
}

// loadPurchases gives Ana a used purchase, one with units left, and her invoices.
func (l *loader) loadPurchases(ctx context.Context) error {
	var catalog []api.Study
	if err := l.anonymous.Call(ctx, http.MethodGet, "/studies", nil, &catalog); err != nil {
		return err
	}
	studies := studiesByID{}
	for _, study := range catalog {
		studies[study.ID] = study
	}

	used, err := l.buyStudies(ctx, "sample-used", l.getPastTime(6, 20, 41), api.PurchaseInput{
		Items:        []api.PurchaseItemInput{studies.newItem("biometria-hematica", l.lucia.ID, 1), studies.newItem("examen-general-orina", l.lucia.ID, 1)},
		WantsInvoice: true, BillingDetails: &anaBillingDetails,
	})
	if err != nil {
		return err
	}
	if err := l.redeemUnits(ctx, used, used.Units); err != nil {
		return err
	}

	current, err := l.buyStudies(ctx, "sample-current", l.getPastTime(3, 13, 5), api.PurchaseInput{
		Items: []api.PurchaseItemInput{studies.newItem("perfil-lipidos", l.anaProfile.ID, 1), studies.newItem("glucosa", l.mateo.ID, 2)},
	})
	if err != nil {
		return err
	}
	if err := l.redeemUnits(ctx, current, current.Units[2:]); err != nil {
		return err
	}
	return l.loadInvoices(ctx, studies, used)
}

// buyStudies pays through the hosted card page. A repeat of idempotencyKey buys nothing more.
func (l *loader) buyStudies(ctx context.Context, idempotencyKey string, paidAt time.Time, input api.PurchaseInput) (api.Voucher, error) {
	var purchase api.Purchase
	if err := l.ana.WithHeader("Idempotency-Key", idempotencyKey).Call(ctx, http.MethodPost, "/purchases", input, &purchase); err != nil {
		return api.Voucher{}, err
	}
	if purchase.PaymentURL != nil {
		card := url.Values{"number": {fakepayment.CardApproved}, "expiry": {"12/99"}, "securityCode": {"123"}}
		header := http.Header{"Content-Type": {"application/x-www-form-urlencoded"}}
		if _, err := sendRequest(ctx, http.MethodPost, *purchase.PaymentURL, header, []byte(card.Encode())); err != nil {
			return api.Voucher{}, fmt.Errorf("submit the test card: %w", err)
		}
	}
	// Reading the purchase confirms it without waiting for the webhook.
	if err := l.ana.Call(ctx, http.MethodGet, "/purchases/"+purchase.ID.String(), nil, nil); err != nil {
		return api.Voucher{}, err
	}
	if err := l.backdatePurchase(ctx, purchase.ID, paidAt); err != nil {
		return api.Voucher{}, err
	}
	var voucher api.Voucher
	err := l.lab.Call(ctx, http.MethodGet, "/lab/vouchers/"+purchase.Folio, nil, &voucher)
	return voucher, err
}

func (l *loader) redeemUnits(ctx context.Context, voucher api.Voucher, units []api.VoucherUnit) error {
	input := api.RedemptionInput{BranchID: "del-valle"}
	for _, unit := range units {
		input.UnitIds = append(input.UnitIds, unit.ID)
	}
	return l.lab.WithHeader("Idempotency-Key", "sample").Call(ctx, http.MethodPost, "/lab/vouchers/"+voucher.Folio+"/redemptions", input, nil)
}
