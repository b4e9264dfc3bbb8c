package purchase_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"aclara.mx/server/dev/fakepayment"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/payment"
)

func TestWebhook_ConfirmsAnApprovedPaymentFor90Days(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pending := f.startPayment(fakepayment.CardApproved, f.newGlucoseItem(2))

	f.SendPaymentEvent(apitest.GetSessionID(pending)).RequireStatus(http.StatusNoContent)

	actual := f.getStoredPurchase(pending.ID)
	assert.Equal(t, api.PurchaseStatusPaid, actual.Status)
	assert.Equal(t, f.Clock.Now().AddDate(0, 0, 90), *actual.ExpiresAt)
	assert.NotEmpty(t, actual.PaymentRef)
	assert.Equal(t, 2, actual.Items[0].BookableUnitCount)
}

func TestWebhook_FailsADeclinedPaymentWithItsReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for cardNumber, expected := range map[string]api.PaymentFailureReason{
		fakepayment.CardDeclined:          api.PaymentFailureReasonCardDeclined,
		fakepayment.CardInsufficientFunds: api.PaymentFailureReasonInsufficientFunds,
		fakepayment.CardExpired:           api.PaymentFailureReasonExpiredCard,
	} {
		pending := f.startPayment(cardNumber, f.newGlucoseItem(1))
		f.SendPaymentEvent(apitest.GetSessionID(pending)).RequireStatus(http.StatusNoContent)

		actual := f.getStoredPurchase(pending.ID)
		assert.Equal(t, api.PurchaseStatusFailed, actual.Status)
		assert.Equal(t, &expected, actual.FailureReason)
		assert.Zero(t, actual.Items[0].RemainingUnitCount)
	}
}

func TestWebhook_RejectsAnInvalidSignature(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pending := f.startPayment(fakepayment.CardApproved, f.newGlucoseItem(1))
	body := fmt.Appendf(nil, `{"sessionId":%q}`, apitest.GetSessionID(pending))
	secret, now := f.Config.Payment.WebhookSecret, f.Clock.Now()

	for _, signature := range []string{
		"",
		payment.SignWebhook("another-secret", body, now),
		payment.SignWebhook(secret, []byte(`{"sessionId":"another"}`), now),
		payment.SignWebhook(secret, body, now.Add(-6*time.Minute)),
	} {
		f.Anonymous.WithHeader(payment.SignatureHeader, signature).Post("/payments/webhook", body).
			RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	}

	assert.Equal(t, api.PurchaseStatusPending, f.getStoredPurchase(pending.ID).Status)
}

func TestWebhook_IgnoresAnOutcomeThatTheProviderDoesNotReport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pending := f.ana.CreatePendingPurchase(f.newGlucoseItem(1))
	body := fmt.Appendf(nil, `{"sessionId":%q,"state":"paid"}`, apitest.GetSessionID(pending))
	signature := payment.SignWebhook(f.Config.Payment.WebhookSecret, body, f.Clock.Now())

	f.Anonymous.WithHeader(payment.SignatureHeader, signature).Post("/payments/webhook", body).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.PurchaseStatusPending, f.getStoredPurchase(pending.ID).Status)
}

func TestWebhook_ParallelRepeatsNotifyOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pending := f.startPayment(fakepayment.CardApproved, f.newGlucoseItem(1))

	statusCounts := apitest.SendParallel(10, func(int) *apitest.Response { return f.SendPaymentEvent(apitest.GetSessionID(pending)) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 10}, statusCounts)
	assert.Equal(t, []api.NotificationEvent{api.NotificationEventPaymentConfirmed}, f.listNotificationEvents())
}

func TestWebhook_ArrivingAfterARefundChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pending := f.startPayment(fakepayment.CardApproved, f.newGlucoseItem(1))
	f.ana.GetPurchase(pending.ID)
	expected := apitest.Decode[api.Voucher](f.postRefund(pending.Folio), http.StatusOK)
	f.Clock.Advance(time.Hour)

	f.SendPaymentEvent(apitest.GetSessionID(pending)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, f.GetVoucher(pending.Folio))
}

func TestWebhook_AcknowledgesAnUnknownSession(t *testing.T) {
	t.Parallel()

	apitest.New(t).SendPaymentEvent("ps_unknown").RequireStatus(http.StatusNoContent)
}

func TestWebhook_AsksForARedeliveryDuringAnOutage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pending := f.startPayment(fakepayment.CardApproved, f.newGlucoseItem(1))
	f.Payments.SetUnavailable(true)

	f.SendPaymentEvent(apitest.GetSessionID(pending)).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodePaymentUnavailable)
}

func TestGetPurchase_StaysPendingDuringAnOutage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.startPayment(fakepayment.CardApproved, f.newGlucoseItem(1))
	f.Payments.SetUnavailable(true)

	assert.Equal(t, expected, f.ana.GetPurchase(expected.ID))
}

func TestConfirmPayment_RollsBackWithItsNotification(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pending := f.startPayment(fakepayment.CardApproved, f.newGlucoseItem(1))
	assert.NoError(t, f.DB.Exec(`ALTER TABLE notifications ADD CONSTRAINT reject_inserts CHECK (false)`).Error)

	f.SendPaymentEvent(apitest.GetSessionID(pending)).RequireStatus(http.StatusInternalServerError)

	assert.Equal(t, api.PurchaseStatusPending, f.getStoredPurchase(pending.ID).Status)
}
