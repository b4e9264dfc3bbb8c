package purchase_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"aclara.mx/server/dev/fakepayment"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

// startLatePayment returns a purchase of two glucose tests that has failed, and is confirmed a minute later.
func (f *fixture) startLatePayment() api.Purchase {
	f.t.Helper()
	late := f.startPayment(fakepayment.CardConfirmedLate, f.newGlucoseItem(2))
	f.reconcileAfter(15 * time.Minute)
	return late
}

func TestLatePayment_IsListedForRefundWhenItsRetryWasPaid(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	late := f.startLatePayment()
	f.ana.CreatePaidPurchase(apitest.NewPurchaseItem("lipidos", f.ana.ID, 1), f.newGlucoseItem(2))

	f.reconcileAfter(time.Minute)

	assert.Equal(t, []string{late.Folio}, f.listVoucherFolios("refundDue=true"))
	assert.Zero(t, f.getStoredPurchase(late.ID).Items[0].BookableUnitCount)
	f.redeemUnits(late.Folio, 0).RequireProblem(http.StatusConflict, api.ErrorCodePurchaseNotPaid)
}

func TestLatePayment_IsListedForRefundWhenItsRetryIsPaidAfterIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	late := f.startLatePayment()
	retry := f.ana.CreatePendingPurchase(f.newGlucoseItem(2))
	f.reconcileAfter(time.Minute)

	f.SubmitCard(retry, fakepayment.CardApproved)
	f.reconcileAfter(time.Minute)

	assert.Equal(t, []string{late.Folio}, f.listVoucherFolios("refundDue=true"))
}

func TestLatePayment_IsListedForRefundWhenBothAreConfirmedTogether(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	late := f.startLatePayment()
	f.startPayment(fakepayment.CardApproved, f.newGlucoseItem(2))

	f.reconcileAfter(time.Minute)

	assert.Equal(t, []string{late.Folio}, f.listVoucherFolios("refundDue=true"))
}

func TestLatePayment_IsKeptWhenItsRetryWasDeclined(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startLatePayment()
	f.startPayment(fakepayment.CardDeclined, f.newGlucoseItem(2))

	f.reconcileAfter(time.Minute)

	assert.Empty(t, f.listVoucherFolios("refundDue=true"))
}

func TestLatePayment_IsKeptWhenTheNextPurchaseHoldsFewerUnits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startLatePayment()
	f.ana.CreatePaidPurchase(f.newGlucoseItem(1))

	f.reconcileAfter(time.Minute)

	assert.Empty(t, f.listVoucherFolios("refundDue=true"))
}

func TestLatePayment_IsKeptWhenThePatientBuysAgainAfterItsConfirmation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startLatePayment()
	f.reconcileAfter(time.Minute)

	f.ana.CreatePaidPurchase(f.newGlucoseItem(2))

	assert.Empty(t, f.listVoucherFolios("refundDue=true"))
}

func TestLatePayment_LeavesTheRefundListOnceRefunded(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	late := f.startLatePayment()
	f.ana.CreatePaidPurchase(f.newGlucoseItem(2))
	f.reconcileAfter(time.Minute)

	f.postRefund(late.Folio).RequireStatus(http.StatusOK)

	assert.Empty(t, f.listVoucherFolios("refundDue=true"))
}

func TestLatePayment_IsListedForRefundWhenTheAccountIsGone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	late := f.startLatePayment()
	f.ana.Delete("/me").RequireStatus(http.StatusNoContent)

	f.reconcileAfter(time.Minute)

	assert.Equal(t, []string{late.Folio}, f.listVoucherFolios("refundDue=true"))
}
