package purchase_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/problem"
	"aclara.mx/server/internal/purchase"
)

func (f *fixture) newReservation(purchaseID uuid.UUID, studyIDs ...string) purchase.Reservation {
	return purchase.Reservation{
		PurchaseID: purchaseID, PatientID: f.ana.ID, PersonID: f.ana.ID, AppointmentID: uuid.New(),
		StudyIDs: studyIDs, SlotStart: f.Clock.Now().Add(24 * time.Hour),
	}
}

func (f *fixture) reserveUnits(reservation purchase.Reservation) error {
	return f.DB.Transaction(func(tx *gorm.DB) error { return purchase.ReserveUnits(tx, reservation) })
}

func TestReserveUnits_KeepsAUnitRemainingButNotBookable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.ana.CreatePaidPurchase(f.newGlucoseItem(3))

	require.NoError(t, f.reserveUnits(f.newReservation(paid.ID, "glucosa")))

	actual := f.ana.GetPurchase(paid.ID).Items[0]
	assert.Equal(t, 3, actual.RemainingUnitCount)
	assert.Equal(t, 2, actual.BookableUnitCount)
}

func TestReserveUnits_NamesWhyThePurchaseCannotPay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid, pending := f.ana.CreatePaidPurchase(f.newGlucoseItem(1)), f.ana.CreatePendingPurchase(f.newGlucoseItem(1))

	for expected, modify := range map[api.ErrorCode]func(*purchase.Reservation){
		api.ErrorCodeNotFound:        func(r *purchase.Reservation) { r.PatientID = uuid.New() },
		api.ErrorCodePurchaseNotPaid: func(r *purchase.Reservation) { r.PurchaseID = pending.ID },
		api.ErrorCodePurchaseExpired: func(r *purchase.Reservation) { r.SlotStart = paid.ExpiresAt.Add(time.Second) },
		api.ErrorCodeUnitUnavailable: func(r *purchase.Reservation) { r.StudyIDs = []string{"glucosa", "lipidos"} },
	} {
		reservation := f.newReservation(paid.ID, "glucosa")
		modify(&reservation)
		assert.True(t, problem.HasCode(f.reserveUnits(reservation), expected), expected)
	}
	assert.Equal(t, []api.UnitStatus{api.UnitStatusAvailable}, f.listUnitStatuses(paid.Folio))
}

func TestReleaseUnits_FreesReservedUnitsButNotRedeemedOnes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.ana.CreatePaidPurchase(f.newGlucoseItem(1), apitest.NewPurchaseItem("lipidos", f.ana.ID, 1))
	reservation := f.newReservation(paid.ID, "glucosa", "lipidos")
	require.NoError(t, f.reserveUnits(reservation))
	f.redeemUnits(paid.Folio, 0).RequireStatus(http.StatusOK)

	require.NoError(t, purchase.ReleaseUnits(f.DB, reservation.AppointmentID))

	assert.Equal(t, []api.UnitStatus{api.UnitStatusRedeemed, api.UnitStatusAvailable}, f.listUnitStatuses(paid.Folio))
}

func TestRecordRefund_DetachesUnitsFromTheirAppointments(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.ana.CreatePaidPurchase(f.newGlucoseItem(1))
	require.NoError(t, f.reserveUnits(f.newReservation(paid.ID, "glucosa")))

	actual := apitest.Decode[api.Voucher](f.postRefund(paid.Folio), http.StatusOK)

	assert.Nil(t, actual.Units[0].AppointmentID)
}
