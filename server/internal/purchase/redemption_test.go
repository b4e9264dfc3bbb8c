package purchase_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func TestRedeemUnits_Leaves7Of10(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.ana.CreatePaidPurchase(f.newGlucoseItem(10))

	voucher := apitest.Decode[api.Voucher](f.redeemUnits(paid.Folio, 0, 1, 2), http.StatusOK)

	actual := f.ana.GetPurchase(paid.ID)
	assert.Equal(t, api.PurchaseStatusPaid, actual.Status)
	assert.Equal(t, 7, actual.Items[0].RemainingUnitCount)
	assert.Equal(t, "del-valle", *voucher.Units[0].RedeemedBranchID)
}

func TestRedeemUnits_MarksThePurchaseUsedWhenNoneRemains(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.ana.CreatePaidPurchase(f.newGlucoseItem(4))

	apitest.SendParallel(4, func(index int) *apitest.Response { return f.redeemUnits(paid.Folio, index) })

	assert.Equal(t, api.PurchaseStatusUsed, f.ana.GetPurchase(paid.ID).Status)
}

func TestRedeemUnits_TwoBranchesCannotRedeemOneUnit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.PublishBranch("polanco")
	paid := f.ana.CreatePaidPurchase(f.newGlucoseItem(2))
	unitIDs := f.newRedemption(paid.Folio, 0).UnitIds

	statusCounts := apitest.SendParallel(20, func(index int) *apitest.Response {
		return f.postRedemption(paid.Folio, api.RedemptionInput{BranchID: []string{"del-valle", "polanco"}[index%2], UnitIds: unitIDs})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 19}, statusCounts)
}

func TestRedeemUnits_RedeemsAllOrNone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.ana.CreatePaidPurchase(f.newGlucoseItem(2))
	f.redeemUnits(paid.Folio, 1).RequireStatus(http.StatusOK)

	actual := f.redeemUnits(paid.Folio, 0, 1).RequireProblem(http.StatusConflict, api.ErrorCodeUnitUnavailable)

	assert.Equal(t, "unitIds.1", *actual.Field)
	assert.Equal(t, []api.UnitStatus{api.UnitStatusAvailable, api.UnitStatusRedeemed}, f.listUnitStatuses(paid.Folio))
}

func TestRedeemUnits_RepeatReturnsTheFirstResult(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.ana.CreatePaidPurchase(f.newGlucoseItem(1))
	lab, path, input := f.Lab.WithNewIdempotencyKey(), "/lab/vouchers/"+paid.Folio+"/redemptions", f.newRedemption(paid.Folio, 0)
	expected := apitest.Decode[api.Voucher](lab.Post(path, input), http.StatusOK)
	f.Clock.Advance(time.Minute)

	assert.Equal(t, expected, apitest.Decode[api.Voucher](lab.Post(path, input), http.StatusOK))
}

func TestRedeemUnits_RejectsAKeyReusedWithOtherUnits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.ana.CreatePaidPurchase(f.newGlucoseItem(2))
	lab, path := f.Lab.WithNewIdempotencyKey(), "/lab/vouchers/"+paid.Folio+"/redemptions"
	lab.Post(path, f.newRedemption(paid.Folio, 0)).RequireStatus(http.StatusOK)

	lab.Post(path, f.newRedemption(paid.Folio, 1)).RequireProblem(http.StatusConflict, api.ErrorCodeIdempotencyKeyReused)
}

func TestRedeemUnits_AcceptsUntilExpiresAt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.ana.CreatePaidPurchase(f.newGlucoseItem(2))
	f.Clock.Set(*paid.ExpiresAt)
	f.redeemUnits(paid.Folio, 0).RequireStatus(http.StatusOK)

	f.Clock.Advance(time.Second)

	f.redeemUnits(paid.Folio, 1).RequireProblem(http.StatusConflict, api.ErrorCodePurchaseExpired)
}

func TestRedeemUnits_NamesTheInvalidField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid, other := f.ana.CreatePaidPurchase(f.newGlucoseItem(1)), f.ana.CreatePaidPurchase(f.newGlucoseItem(1))

	for field, input := range map[string]api.RedemptionInput{
		"branchId":  {BranchID: "unknown", UnitIds: []uuid.UUID{uuid.New()}},
		"unitIds.0": f.newRedemption(other.Folio, 0),
		"unitIds":   f.newRedemption(paid.Folio, 0, 0),
	} {
		f.postRedemption(paid.Folio, input).RequireInvalid(field)
	}
}
