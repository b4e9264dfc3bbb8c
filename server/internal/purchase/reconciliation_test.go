package purchase_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/dev/fakepayment"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/purchase"
)

func TestReconcile_FailsAnUnconfirmedPurchaseAtExactly15Minutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pending := f.startPayment(fakepayment.CardNeverConfirmed, f.newGlucoseItem(1))
	f.reconcileAfter(15*time.Minute - time.Second)
	require.Equal(t, api.PurchaseStatusPending, f.getStoredPurchase(pending.ID).Status)

	f.reconcileAfter(time.Second)

	actual := f.getStoredPurchase(pending.ID)
	assert.Equal(t, api.PurchaseStatusFailed, actual.Status)
	assert.Equal(t, api.PaymentFailureReasonTimedOut, *actual.FailureReason)
}

func TestReconcile_FailsEveryOverduePurchaseAfterRedisIsFlushed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 20 {
		f.ana.CreatePendingPurchase(f.newGlucoseItem(1))
	}
	f.Redis.FlushAll()

	f.reconcileAfter(15 * time.Minute)

	purchases := f.listPurchases()
	require.Len(t, purchases, 20)
	for _, actual := range purchases {
		assert.Equal(t, api.PurchaseStatusFailed, actual.Status)
	}
}

func TestReconcile_FindsAPaymentOfMinute14WhoseWebhookWasLost(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pending := f.ana.CreatePendingPurchase(f.newGlucoseItem(1))
	f.reconcileAfter(14 * time.Minute)
	f.SubmitCard(pending, fakepayment.CardApproved)

	f.reconcileAfter(time.Minute)

	assert.Equal(t, api.PurchaseStatusPaid, f.getStoredPurchase(pending.ID).Status)
}

func TestReconcile_TurnsAFailedPurchasePaidAtMinute16(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pending := f.startPayment(fakepayment.CardConfirmedLate, f.newGlucoseItem(1))
	f.reconcileAfter(15 * time.Minute)
	require.Equal(t, api.PurchaseStatusFailed, f.getStoredPurchase(pending.ID).Status)

	f.reconcileAfter(time.Minute)

	actual := f.getStoredPurchase(pending.ID)
	assert.Equal(t, api.PurchaseStatusPaid, actual.Status)
	assert.Nil(t, actual.FailureReason)
	assert.False(t, actual.IsRefundDue)
	assert.Equal(t, []api.NotificationEvent{api.NotificationEventPaymentConfirmed}, f.listNotificationEvents())
}

func TestReconcile_RecoversAPaymentAfterAnOutageOfMoreThan24Hours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pending := f.startPayment(fakepayment.CardApproved, f.newGlucoseItem(1))
	f.Payments.SetUnavailable(true)
	f.Clock.Advance(30 * time.Hour)
	require.Error(t, f.App.Jobs.RunOnce(t.Context(), purchase.ReconciliationJobName))
	require.Equal(t, api.PurchaseStatusFailed, f.getStoredPurchase(pending.ID).Status)
	f.Payments.SetUnavailable(false)

	f.reconcileAfter(time.Hour)

	assert.Equal(t, api.PurchaseStatusPaid, f.getStoredPurchase(pending.ID).Status)
}

func TestReconcile_StopsAsking24HoursAfterTheDeadline(t *testing.T) {
	t.Parallel()
	for elapsed, expected := range map[time.Duration]bool{24*time.Hour - time.Second: true, 24 * time.Hour: false} {
		f := newFixture(t)
		f.startPayment(fakepayment.CardNeverConfirmed, f.newGlucoseItem(1))
		f.reconcileAfter(15*time.Minute + elapsed)
		f.Payments.SetUnavailable(true)
		f.Clock.Advance(time.Hour)

		hasAskedProvider := f.App.Jobs.RunOnce(t.Context(), purchase.ReconciliationJobName) != nil

		assert.Equal(t, expected, hasAskedProvider, elapsed)
	}
}
