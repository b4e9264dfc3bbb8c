package systemtest

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func buildEmptyRequest(*fixture) request { return request{} }

func withBody(body any) func(*fixture) request {
	return func(*fixture) request { return request{body: body} }
}

func withParameter(name string, value any) request {
	return request{parameters: apitest.Object{name: value}}
}

func (r request) withBody(body any) request {
	r.body = body
	return r
}

var publicCases = map[string]operationCase{
	"getLiveness":  {accessPublic, buildEmptyRequest},
	"getReadiness": {accessPublic, buildEmptyRequest},
	"listStudies":  {accessPublic, buildEmptyRequest},
	"listBranches": {accessPublic, buildEmptyRequest},
	"getGuide":     {accessPublic, buildEmptyRequest},
	"listBookingBranches": {accessPublic, func(*fixture) request {
		return withParameter("studyIds", []any{studyID})
	}},
	"getAvailability": {accessPublic, func(*fixture) request {
		return withParameter("branchId", branchID)
	}},
	"requestSignInCode": {accessPublic, func(f *fixture) request {
		return request{body: api.SignInCodeRequest{Email: f.owner.Email}}
	}},
	"verifySignInCode": {accessPublic, func(f *fixture) request {
		return request{body: f.requestSignInCode()}
	}},
	"refreshSession": {accessPublic, func(f *fixture) request {
		return request{body: api.RefreshRequest{RefreshToken: f.owner.RefreshToken}}
	}},
	"createGuestSession": {accessPublic, func(f *fixture) request {
		return request{body: api.QuickResultsInput{Folio: f.publishUnlinkedOrder().Folio, AccessCode: apitest.AccessCode}}
	}},
}

var patientCases = map[string]operationCase{
	"signOut":            {accessOwnAccount, buildEmptyRequest},
	"signOutAllDevices":  {accessOwnAccount, buildEmptyRequest},
	"getPatient":         {accessOwnAccount, buildEmptyRequest},
	"saveProfile":        {accessOwnAccount, withBody(apitest.NewProfileInput())},
	"deleteAccount":      {accessOwnAccount, buildEmptyRequest},
	"saveLocale":         {accessOwnAccount, withBody(api.LocaleInput{Locale: api.LocaleEn})},
	"getDeletionSummary": {accessOwnAccount, buildEmptyRequest},
	"createDependent":    {accessOwnAccount, withBody(apitest.NewDependentInput("Lucía Ramírez"))},
	"listDependents": {accessOwnAccount, func(f *fixture) request {
		f.addDependent()
		return request{}
	}},
	"updateDependent": {accessOwner, func(f *fixture) request {
		return withParameter("dependentId", f.addDependent()).withBody(apitest.NewDependentInput("Lucía Ramírez"))
	}},
	"deleteDependent": {accessOwner, func(f *fixture) request {
		return withParameter("dependentId", f.addDependent())
	}},

	"listOrders": {accessOwnAccount, func(f *fixture) request {
		f.publishOrder()
		return withParameter("personId", f.owner.ID.String())
	}},
	"getOrder": {accessOwnerOrGuest, func(f *fixture) request {
		return withParameter("orderId", f.publishOrder().ID)
	}},
	"linkOrder": {accessOwner, func(f *fixture) request {
		return request{body: api.OrderLinkInput{Folio: f.publishUnlinkedOrder().Folio, AccessCode: apitest.AccessCode, ForPersonID: f.owner.ID}}
	}},
	"getFileLink": {accessOwnerOrGuest, func(f *fixture) request {
		return withParameter("key", *f.publishOrder().Studies[0].ResultFileKey)
	}},
	"getAnalyteHistory": {accessOwnAccount, func(f *fixture) request {
		f.publishOrder()
		return request{parameters: apitest.Object{"personId": f.owner.ID.String(), "analyteCode": "GLU"}}
	}},
	"listDoctorLinks": {accessOwner, func(f *fixture) request {
		f.publishOrder().CreateDoctorLink(f.owner)
		return withParameter("orderId", f.order.ID)
	}},
	"createDoctorLink": {accessOwner, func(f *fixture) request {
		return withParameter("orderId", f.publishOrder().ID).withBody(api.DoctorLinkInput{ValidDays: 7})
	}},
	"revokeDoctorLink": {accessOwner, func(f *fixture) request {
		return withParameter("linkId", f.publishOrder().CreateDoctorLink(f.owner).ID.String())
	}},
	"listAccessLog": {accessOwnAccount, func(f *fixture) request {
		f.publishOrder().GetAs(f.owner.Client)
		return request{}
	}},

	"listPurchases": {accessOwnAccount, func(f *fixture) request {
		f.buyStudy()
		return request{}
	}},
	"createPurchase": {accessOwner, func(f *fixture) request {
		return request{body: f.newPurchaseInput()}
	}},
	"getPurchase": {accessOwner, func(f *fixture) request {
		return withParameter("purchaseId", f.buyStudy().ID.String())
	}},
	"getSavedBillingDetails": {accessOwnAccount, func(f *fixture) request {
		f.owner.WithNewIdempotencyKey().Post("/purchases", f.newPurchaseInput()).RequireStatus(http.StatusCreated)
		return request{}
	}},
	"listInvoices": {accessOwnAccount, func(f *fixture) request {
		f.publishInvoice()
		return request{}
	}},

	"listAppointments": {accessOwnAccount, func(f *fixture) request {
		f.bookAppointment()
		return request{}
	}},
	"createAppointment": {accessOwner, func(f *fixture) request {
		return request{body: f.newAppointmentInput()}
	}},
	"getAppointment": {accessOwner, func(f *fixture) request {
		return withParameter("appointmentId", f.bookAppointment())
	}},
	"rescheduleAppointment": {accessOwner, func(f *fixture) request {
		return withParameter("appointmentId", f.bookAppointment()).withBody(api.RescheduleInput{SlotStart: apitest.TomorrowSlot.Add(time.Hour)})
	}},
	"cancelAppointment": {accessOwner, func(f *fixture) request {
		return withParameter("appointmentId", f.bookAppointment())
	}},

	"listNotifications": {accessOwnAccount, func(f *fixture) request {
		f.publishOrder()
		return request{}
	}},
	"markNotificationsRead": {accessOwnAccount, func(f *fixture) request {
		f.publishOrder()
		return request{body: apitest.Object{"ids": []uuid.UUID{f.owner.GetInbox().Items[0].ID}}}
	}},
	"getNotificationSettings":  {accessOwnAccount, buildEmptyRequest},
	"saveNotificationSettings": {accessOwnAccount, withBody(api.NotificationSettings{ResultReady: true})},
	"registerDeviceToken": {accessOwnAccount, func(*fixture) request {
		return request{body: apitest.Object{"token": uuid.New(), "platform": "ios"}}
	}},
}
