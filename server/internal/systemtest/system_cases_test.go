package systemtest

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

var (
	articleText       = apitest.Object{"title": "Ayuno", "topic": "Preparación", "body": "<p>Tome agua.</p>", "source": "Ejemplo"}
	certificationText = apitest.Object{"name": "ISO 15189", "issuer": "Ejemplo"}
	restrictions      = []api.Restriction{{Kind: api.RestrictionKindWater, Title: "Solo agua"}}
)

// extendBody returns the fields of body together with extraFields.
func extendBody(body any, extraFields apitest.Object) apitest.Object {
	extended := toJSONValue(body).(apitest.Object)
	for name, value := range extraFields {
		extended[name] = value
	}
	return extended
}

// systemCases are the operations of the lab and the payment provider. Their bodies fill every nested
// object and list, since only those that are present get invalid values.
var systemCases = map[string]operationCase{
	"receivePaymentEvent": {accessProvider, func(f *fixture) request {
		return request{body: api.PaymentEvent{SessionID: apitest.GetSessionID(f.owner.CreatePendingPurchase(f.newPurchaseItem()))}}
	}},

	"publishLabProfile": {accessLab, withBody(apitest.Object{
		"name": "Aclara", "phone": "+525555500100", "email": "contacto@aclara.example",
		"certifications": []any{extendBody(certificationText, apitest.Object{"scope": "international", "english": certificationText})},
	})},
	"publishStudy": {accessLab, func(*fixture) request {
		return withParameter("studyId", "lipidos").withBody(extendBody(apitest.NewStudyInput("Lípidos"), apitest.Object{
			"restrictions": restrictions, "synonyms": []string{"colesterol"}, "english": apitest.Object{"restrictions": restrictions},
		}))
	}},
	"publishBranch": {accessLab, func(*fixture) request {
		return withParameter("branchId", "polanco").withBody(extendBody(apitest.NewBranchInput("Polanco"), apitest.Object{
			"hours":            apitest.Object{"monday": api.DayHours{Open: "07:00", Close: "19:00"}},
			"excludedStudyIds": []string{studyID}, "closedDates": []string{"2027-12-25"},
		}))
	}},
	"publishArticle": {accessLab, func(*fixture) request {
		return withParameter("articleId", "ayuno").
			withBody(extendBody(articleText, apitest.Object{"english": articleText, "relatedStudyIds": []string{studyID}}))
	}},
	"deleteArticle": {accessLab, func(f *fixture) request {
		f.server.Lab.Put("/lab/articles/obsoleto", articleText).RequireStatus(http.StatusNoContent)
		return withParameter("articleId", "obsoleto")
	}},

	"createFileUpload": {accessLab, withBody(api.FileUploadInput{ContentType: api.FileContentTypeApplicationPdf, ByteCount: 100})},
	"publishOrder": {accessLab, func(f *fixture) request {
		order := f.newOrder(f.owner)
		order.Revision = 1
		order.Studies[0].ImageSeries = []api.ImageItem{
			{Key: f.server.UploadFile(api.FileContentTypeImagePng, apitest.PNGContent), Modality: api.ModalityXray, Width: 1, Height: 1},
		}
		return withParameter("orderId", order.ID).withBody(order.OrderInput)
	}},
	"unlinkOrder": {accessLab, func(f *fixture) request {
		return withParameter("orderId", f.publishOrder().ID)
	}},
	"reissueAccessCode": {accessLab, func(f *fixture) request {
		return withParameter("orderId", f.publishOrder().ID).withBody(api.AccessCodeInput{AccessCode: "735164"})
	}},

	"listLabPurchases": {accessLab, func(f *fixture) request {
		f.buyStudy()
		return request{}
	}},
	"getVoucher": {accessLab, func(f *fixture) request {
		return withParameter("folio", f.buyStudy().Folio)
	}},
	"redeemUnits": {accessLab, func(f *fixture) request {
		voucher := f.server.GetVoucher(f.buyStudy().Folio)
		return withParameter("folio", voucher.Folio).withBody(apitest.Object{"branchId": branchID, "unitIds": []uuid.UUID{voucher.Units[0].ID}})
	}},
	"recordRefund": {accessLab, func(f *fixture) request {
		return withParameter("folio", f.buyStudy().Folio)
	}},
	"publishInvoice": {accessLab, func(f *fixture) request {
		return withParameter("invoiceId", uuid.NewString()).withBody(f.newInvoiceInput())
	}},

	"listLabAppointments": {accessLab, func(f *fixture) request {
		f.bookAppointment()
		return request{parameters: apitest.Object{"branchId": branchID, "date": apitest.TomorrowSlot.Format(time.DateOnly)}}
	}},
	"recordAttendance": {accessLab, func(f *fixture) request {
		return withParameter("appointmentId", f.bookAppointment()).withBody(apitest.Object{"status": "attended"})
	}},
}
