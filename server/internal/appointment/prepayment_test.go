package appointment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func (f fixture) buyGlucose(quantity int) api.Purchase {
	return f.ana.CreatePaidPurchase(apitest.NewPurchaseItem("glucosa", f.ana.ID, quantity))
}

func (f fixture) newPaidInput(paid api.Purchase, slotStart time.Time) api.AppointmentInput {
	input := newInput(f.ana.ID, slotStart)
	input.PurchaseID = &paid.ID
	return input
}

func (f fixture) countBookableUnits(paid api.Purchase) int {
	return f.ana.GetPurchase(paid.ID).Items[0].BookableUnitCount
}

func TestCreateAppointment_ReservesOneUnitAndCarriesTheVoucher(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.buyGlucose(2)

	actual := f.ana.BookAppointment(f.newPaidInput(paid, firstSlot))

	assert.True(t, actual.IsPaid)
	assert.Equal(t, &paid.Folio, actual.PurchaseFolio)
	assert.Equal(t, &paid.Folio, f.listLabDay()[0].PurchaseFolio)
	assert.Equal(t, 1, f.countBookableUnits(paid))
}

func TestCreateAppointment_ReservesNothingMoreForARepeat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.buyGlucose(2)
	client := f.ana.WithNewIdempotencyKey()
	expected := client.Post("/appointments", f.newPaidInput(paid, firstSlot)).RequireStatus(http.StatusCreated)

	actual := client.Post("/appointments", f.newPaidInput(paid, firstSlot)).RequireStatus(http.StatusCreated)

	assert.JSONEq(t, string(expected.Body), string(actual.Body))
	assert.Equal(t, 1, f.countBookableUnits(paid))
}

func TestCreateAppointment_ReservesAUnitOnceInParallel(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.buyGlucose(1)

	actual := apitest.SendParallel(10, func(index int) *apitest.Response {
		return f.ana.SendBooking(f.newPaidInput(paid, firstSlot.Add(time.Duration(index)*slotDuration)))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 9}, actual)
}

func TestCreateAppointment_ChangesNothingWhenThePurchaseLacksAStudy(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.buyGlucose(1)
	input := f.newPaidInput(paid, firstSlot)
	input.StudyIds = []string{"glucosa", "perfil-lipidos"}

	f.ana.SendBooking(input).RequireProblem(http.StatusConflict, api.ErrorCodeUnitUnavailable)

	assert.Empty(t, f.listFullSlots())
	assert.Equal(t, 1, f.countBookableUnits(paid))
}

func TestCreateAppointment_RejectsAnUnpaidPurchase(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	pending := f.ana.CreatePendingPurchase(apitest.NewPurchaseItem("glucosa", f.ana.ID, 1))

	f.ana.SendBooking(f.newPaidInput(pending, firstSlot)).RequireProblem(http.StatusConflict, api.ErrorCodePurchaseNotPaid)
}

func TestCreateAppointment_RejectsThePurchaseOfAnotherAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.NewPatient()
	paid := other.CreatePaidPurchase(apitest.NewPurchaseItem("glucosa", other.ID, 1))

	f.ana.SendBooking(f.newPaidInput(paid, firstSlot)).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCreateAppointment_AcceptsAPaidStudyThatLeftTheCatalog(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.buyGlucose(1)
	f.PublishStudy("glucosa", func(study *api.StudyInput) { study.Active = false })

	f.ana.SendBooking(f.newPaidInput(paid, firstSlot)).RequireStatus(http.StatusCreated)
}

func TestCreateAppointment_RejectsASlotAfterThePurchaseExpires(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.buyGlucose(1)
	f.Clock.Set(paid.ExpiresAt.AddDate(0, 0, -1))

	response := f.ana.SendBooking(f.newPaidInput(paid, paid.ExpiresAt.Add(slotDuration)))

	response.RequireProblem(http.StatusConflict, api.ErrorCodePurchaseExpired)
}

func TestRescheduleAppointment_RejectsASlotAfterThePurchaseExpires(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.buyGlucose(1)
	f.Clock.Set(paid.ExpiresAt.AddDate(0, 0, -1))
	booked := f.ana.BookAppointment(f.newPaidInput(paid, *paid.ExpiresAt))

	f.sendReschedule(booked, paid.ExpiresAt.Add(slotDuration)).RequireProblem(http.StatusConflict, api.ErrorCodePurchaseExpired)
}

func TestCancelAppointment_ReleasesTheUnit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.buyGlucose(1)
	booked := f.ana.BookAppointment(f.newPaidInput(paid, firstSlot))

	f.ana.Delete(buildPath(booked)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, f.countBookableUnits(paid))
}

func TestRecordAttendance_ReleasesTheUnitOnlyForANoShow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.buyGlucose(1)
	booked := f.ana.BookAppointment(f.newPaidInput(paid, firstSlot))

	f.recordAttendance(booked, api.AttendanceAttended).RequireStatus(http.StatusNoContent)
	assert.Equal(t, 0, f.countBookableUnits(paid))
	f.recordAttendance(booked, api.AttendanceNoShow).RequireStatus(http.StatusNoContent)
	assert.Equal(t, 1, f.countBookableUnits(paid))
}

func TestAppointment_StaysBookedAndUnpaidAfterARefund(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.buyGlucose(1)
	booked := f.ana.BookAppointment(f.newPaidInput(paid, firstSlot))

	f.Lab.Post("/lab/vouchers/"+paid.Folio+"/refund", nil).RequireStatus(http.StatusOK)

	actual := f.getAppointment(booked)
	assert.Equal(t, api.AppointmentStatusBooked, actual.Status)
	assert.False(t, actual.IsPaid)
}

func TestAppointment_StaysPaidAfterRedemption(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.buyGlucose(1)
	booked := f.ana.BookAppointment(f.newPaidInput(paid, firstSlot))
	redemption := api.RedemptionInput{BranchID: "del-valle", UnitIds: []uuid.UUID{f.GetVoucher(paid.Folio).Units[0].ID}}

	f.Lab.WithNewIdempotencyKey().Post("/lab/vouchers/"+paid.Folio+"/redemptions", redemption).RequireStatus(http.StatusOK)

	assert.True(t, f.getAppointment(booked).IsPaid)
}

func TestRescheduleAppointment_IgnoresARefundAfterItsUnitWasRedeemed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paid := f.buyGlucose(2)
	booked := f.ana.BookAppointment(f.newPaidInput(paid, firstSlot))
	redemption := apitest.Object{"branchId": "del-valle", "unitIds": []uuid.UUID{f.GetVoucher(paid.Folio).Units[0].ID}}
	f.Lab.WithNewIdempotencyKey().Post("/lab/vouchers/"+paid.Folio+"/redemptions", redemption).RequireStatus(http.StatusOK)
	f.Lab.Post("/lab/vouchers/"+paid.Folio+"/refund", nil).RequireStatus(http.StatusOK)

	f.sendReschedule(booked, secondSlot).RequireStatus(http.StatusOK)
}
