package purchase_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/purchase"
)

// fixture is a server that sells glucosa and lipidos at 95.00, with Ana signed in.
type fixture struct {
	*apitest.Server
	t   *testing.T
	ana *apitest.Patient
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	server := apitest.New(t)
	server.PublishStudy("glucosa")
	server.PublishStudy("lipidos")
	server.PublishBranch("del-valle")
	return &fixture{Server: server, t: t, ana: server.NewPatient()}
}

func (f *fixture) newGlucoseItem(quantity int) api.PurchaseItemInput {
	return apitest.NewPurchaseItem("glucosa", f.ana.ID, quantity)
}

func (f *fixture) newInput() api.PurchaseInput {
	return api.PurchaseInput{Items: []api.PurchaseItemInput{f.newGlucoseItem(1)}}
}

func (f *fixture) postPurchase(input api.PurchaseInput) *apitest.Response {
	return f.ana.WithNewIdempotencyKey().Post("/purchases", input)
}

func (f *fixture) startPayment(cardNumber string, items ...api.PurchaseItemInput) api.Purchase {
	f.t.Helper()
	pending := f.ana.CreatePendingPurchase(items...)
	f.SubmitCard(pending, cardNumber)
	return pending
}

func (f *fixture) reconcileAfter(elapsed time.Duration) {
	f.t.Helper()
	f.Clock.Advance(elapsed)
	f.RunJob(purchase.ReconciliationJobName)
}

func (f *fixture) listPurchases() []api.Purchase {
	f.t.Helper()
	return apitest.Decode[api.PurchasePage](f.ana.Get("/purchases"), http.StatusOK).Items
}

// getStoredPurchase reads through the list, which never asks the provider.
func (f *fixture) getStoredPurchase(purchaseID uuid.UUID) api.Purchase {
	f.t.Helper()
	for _, stored := range f.listPurchases() {
		if stored.ID == purchaseID {
			return stored
		}
	}
	require.FailNow(f.t, "the purchase is not listed")
	return api.Purchase{}
}

func (f *fixture) listVoucherFolios(query string) []string {
	f.t.Helper()
	var folios []string
	for _, voucher := range apitest.Decode[api.VoucherPage](f.Lab.Get("/lab/purchases?"+query), http.StatusOK).Items {
		folios = append(folios, voucher.Folio)
	}
	return folios
}

func (f *fixture) listNotificationEvents() []api.NotificationEvent {
	f.t.Helper()
	var events []api.NotificationEvent
	for _, item := range apitest.Decode[api.NotificationPage](f.ana.Get("/notifications"), http.StatusOK).Items {
		events = append(events, item.Event)
	}
	return events
}

func (f *fixture) listUnitStatuses(folio string) []api.UnitStatus {
	f.t.Helper()
	var statuses []api.UnitStatus
	for _, unit := range f.GetVoucher(folio).Units {
		statuses = append(statuses, unit.Status)
	}
	return statuses
}

func (f *fixture) newRedemption(folio string, unitIndexes ...int) api.RedemptionInput {
	f.t.Helper()
	units := f.GetVoucher(folio).Units
	input := api.RedemptionInput{BranchID: "del-valle"}
	for _, index := range unitIndexes {
		input.UnitIds = append(input.UnitIds, units[index].ID)
	}
	return input
}

func (f *fixture) postRedemption(folio string, input api.RedemptionInput) *apitest.Response {
	return f.Lab.WithNewIdempotencyKey().Post("/lab/vouchers/"+folio+"/redemptions", input)
}

func (f *fixture) redeemUnits(folio string, unitIndexes ...int) *apitest.Response {
	return f.postRedemption(folio, f.newRedemption(folio, unitIndexes...))
}

func (f *fixture) postRefund(folio string) *apitest.Response {
	return f.Lab.Post("/lab/vouchers/"+folio+"/refund", nil)
}
