package purchase_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/dev/fakepayment"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func TestDeleteDependent_MovesOnlyUnusedUnitsToTheAccountHolder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	mateo := f.ana.AddDependent("Mateo Ramírez")
	paid := f.ana.CreatePaidPurchase(apitest.NewPurchaseItem("glucosa", mateo.ID, 3))
	f.redeemUnits(paid.Folio, 0).RequireStatus(http.StatusOK)

	f.ana.Delete("/dependents/" + mateo.ID.String()).RequireStatus(http.StatusNoContent)

	actual := f.ana.GetPurchase(paid.ID).Items
	require.Len(t, actual, 2)
	assert.Equal(t, "Mateo Ramírez", actual[0].PersonName)
	assert.Equal(t, f.ana.ID, actual[1].ForPersonID)
	assert.Equal(t, 2, actual[1].BookableUnitCount)
}

func TestDeleteDependent_MovesTheUnitsOfAPaymentConfirmedLater(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	mateo := f.ana.AddDependent("Mateo Ramírez")
	pending := f.startPayment(fakepayment.CardApproved, apitest.NewPurchaseItem("glucosa", mateo.ID, 1))

	f.ana.Delete("/dependents/" + mateo.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, f.ana.ID, f.ana.GetPurchase(pending.ID).Items[0].ForPersonID)
}

func TestDeletionSummary_CountsOnlyUnitsThatCanStillBeUsed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ana.CreatePaidPurchase(f.newGlucoseItem(5))
	f.Clock.Advance(91 * 24 * time.Hour)
	f.redeemUnits(f.ana.CreatePaidPurchase(f.newGlucoseItem(3)).Folio, 0).RequireStatus(http.StatusOK)
	f.ana.CreatePendingPurchase(f.newGlucoseItem(7))

	actual := apitest.Decode[api.DeletionSummary](f.ana.Get("/me/deletion-summary"), http.StatusOK)

	assert.Equal(t, 2, actual.UnusedUnitCount)
}

func TestDeleteAccount_LeavesTheVoucherWithTheLabUnlinked(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.ana.CreatePaidPurchase(f.newGlucoseItem(1))

	f.ana.Delete("/me").RequireStatus(http.StatusNoContent)

	actual := f.GetVoucher(paid.Folio)
	assert.Nil(t, actual.PatientID)
	assert.Nil(t, actual.Units[0].BirthDate)
	assert.False(t, actual.IsRefundDue)
}
