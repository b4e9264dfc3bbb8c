package purchase_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func TestGetVoucher_AcceptsAFolioAsTyped(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.ana.CreatePaidPurchase(f.newGlucoseItem(1))

	actual := f.GetVoucher(strings.ToLower(paid.Folio[:5] + "-" + paid.Folio[5:]))

	assert.Equal(t, paid.ID, actual.ID)
	assert.Equal(t, &apitest.PatientBirthDate, actual.Units[0].BirthDate)
}

func TestGetVoucher_RejectsAnUnpaidPurchase(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pending := f.ana.CreatePendingPurchase(f.newGlucoseItem(1))

	f.Lab.Get("/lab/vouchers/"+pending.Folio).RequireProblem(http.StatusConflict, api.ErrorCodePurchaseNotPaid)
}

func TestGetVoucher_RejectsAnUnknownFolio(t *testing.T) {
	t.Parallel()

	apitest.New(t).Lab.Get("/lab/vouchers/K7M2P9XQ4D").RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestListLabPurchases_ReturnsPaidPurchasesSinceATime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ana.CreatePaidPurchase(f.newGlucoseItem(1))
	f.Clock.Advance(time.Hour)
	paidSince := f.Clock.Now().Format(time.RFC3339)
	second := f.ana.CreatePaidPurchase(f.newGlucoseItem(1))
	f.Clock.Advance(time.Hour)
	third := f.ana.CreatePaidPurchase(f.newGlucoseItem(1))
	f.ana.CreatePendingPurchase(f.newGlucoseItem(1))

	assert.Equal(t, []string{second.Folio, third.Folio}, f.listVoucherFolios("paidSince="+paidSince))
}

func TestRecordRefund_VoidsOnlyTheRemainingUnits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.ana.CreatePaidPurchase(f.newGlucoseItem(2))
	f.redeemUnits(paid.Folio, 0).RequireStatus(http.StatusOK)

	f.postRefund(paid.Folio).RequireStatus(http.StatusOK)

	assert.Equal(t, api.PurchaseStatusRefunded, f.ana.GetPurchase(paid.ID).Status)
	assert.Equal(t, []api.UnitStatus{api.UnitStatusRedeemed, api.UnitStatusVoid}, f.listUnitStatuses(paid.Folio))
	f.redeemUnits(paid.Folio, 1).RequireProblem(http.StatusConflict, api.ErrorCodePurchaseNotPaid)
}

func TestRecordRefund_RepeatNotifiesOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.ana.CreatePaidPurchase(f.newGlucoseItem(1))

	f.postRefund(paid.Folio).RequireStatus(http.StatusOK)
	f.postRefund(paid.Folio).RequireStatus(http.StatusOK)

	expected := []api.NotificationEvent{api.NotificationEventPaymentRefunded, api.NotificationEventPaymentConfirmed}
	assert.Equal(t, expected, f.listNotificationEvents())
}
