//go:build faults

package faulttest

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"aclara.mx/server/dev/fakepayment"
	"aclara.mx/server/dev/sample"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

const (
	patientCount   = 8
	visitsPerRound = 4
	// Every patient asks for the same slots, so most bookings are refused.
	slotCapacity = 3

	studyID         = apitest.OrderStudyID
	branchID        = apitest.OrderBranchID
	resultValueText = "Reactivo 1:1280"
)

// traffic is the patients' and the lab's requests, and the record of what the server acknowledged.
type traffic struct {
	*cluster
	anonymous, lab retryingClient
	patients       []*patient
	firstSlot      time.Time
	visitCount     atomic.Int64
}

type patient struct {
	id     uuid.UUID
	email  string
	client retryingClient

	purchaseIDs, appointmentIDs, orderIDs []string
}

// startTraffic publishes the catalog and signs the patients in.
func startTraffic(c *cluster) *traffic {
	anonymous := retryingClient{cluster: c, retryCount: &atomic.Int64{}}
	tr := &traffic{
		cluster: c, anonymous: anonymous, lab: anonymous.withHeader("X-API-Key", c.labKey),
		// 14:00 UTC is 08:00 at the branch, and no reminder is due three days before.
		firstSlot: time.Now().Truncate(24 * time.Hour).Add((3*24 + 14) * time.Hour),
	}
	branch := apitest.NewBranchInput("Del Valle")
	branch.SlotCapacity = slotCapacity
	require.NoError(c.t, tr.lab.call(http.MethodPut, "/lab/branches/"+branchID, branch, nil))
	require.NoError(c.t, tr.lab.call(http.MethodPut, "/lab/studies/"+studyID, apitest.NewStudyInput("Glucosa"), nil))
	for index := range patientCount {
		p := &patient{email: fmt.Sprintf("patient%d@example.com", index)}
		tr.signIn(p)
		require.NoError(c.t, p.client.call(http.MethodPut, "/me", apitest.NewProfileInput(), nil))
		tr.patients = append(tr.patients, p)
	}
	return tr
}

func (tr *traffic) signIn(p *patient) {
	require.NoError(tr.t, tr.anonymous.call(http.MethodPost, "/auth/request-code", api.SignInCodeRequest{Email: p.email}, nil))
	message, _ := tr.mailbox.FindNewest(p.email)
	var result api.SignInResult
	require.NoError(tr.t, tr.anonymous.call(http.MethodPost, "/auth/verify-code", api.SignInCodeVerification{Email: p.email, Code: message.Code}, &result))
	p.id, p.client = result.Patient.ID, tr.anonymous.withHeader("Authorization", "Bearer "+result.AccessToken)
}

// runRound makes every patient go through visitsPerRound visits, and calls injectFault once they
// are under way. It returns how many requests had to be repeated.
func (tr *traffic) runRound(injectFault func()) (retryCount int64) {
	initialVisitCount, initialRetryCount := tr.visitCount.Load(), tr.anonymous.retryCount.Load()
	var patients errgroup.Group
	for _, p := range tr.patients {
		patients.Go(func() error {
			for range visitsPerRound {
				if err := tr.runVisit(p); err != nil {
					return err
				}
				tr.visitCount.Add(1)
			}
			return nil
		})
	}
	tr.waitUntil("the round is under way", func() bool { return tr.visitCount.Load() > initialVisitCount })
	injectFault()
	require.NoError(tr.t, patients.Wait())
	return tr.anonymous.retryCount.Load() - initialRetryCount
}

// runVisit buys a study, books a slot and publishes the result.
func (tr *traffic) runVisit(p *patient) error {
	visitIndex := len(p.purchaseIDs)
	purchaseID, err := tr.buyStudy(p)
	if err != nil {
		return err
	}
	booking := api.AppointmentInput{
		ForPersonID: p.id, BranchID: branchID, StudyIds: []string{studyID},
		SlotStart: tr.firstSlot.Add(time.Duration(visitIndex) * 15 * time.Minute),
	}
	// The other payments are confirmed only by their webhook or by reconciliation.
	if visitIndex%2 == 0 {
		booking.PurchaseID = &purchaseID
		if err := p.waitForPayment(purchaseID); err != nil {
			return err
		}
	}
	var appointment api.Appointment
	err = p.client.withHeader("Idempotency-Key", rand.Text()).call(http.MethodPost, "/appointments", booking, &appointment)
	if err == nil {
		p.appointmentIDs = append(p.appointmentIDs, appointment.ID.String())
	} else if getStatus(err) != http.StatusConflict {
		return err
	}
	return tr.publishResult(p)
}

func (tr *traffic) buyStudy(p *patient) (uuid.UUID, error) {
	input := api.PurchaseInput{Items: []api.PurchaseItemInput{apitest.NewPurchaseItem(studyID, p.id, 1)}}
	var purchase api.Purchase
	if err := p.client.withHeader("Idempotency-Key", rand.Text()).call(http.MethodPost, "/purchases", input, &purchase); err != nil {
		return uuid.Nil, err
	}
	p.purchaseIDs = append(p.purchaseIDs, purchase.ID.String())
	return purchase.ID, tr.payments.SubmitCard(apitest.GetSessionID(purchase), fakepayment.CardApproved)
}

// waitForPayment polls the purchase, which stays pending while the provider is unavailable.
func (p *patient) waitForPayment(purchaseID uuid.UUID) error {
	return p.client.retry(func(ctx context.Context, client *sample.Client) error {
		var purchase api.Purchase
		err := client.Call(ctx, http.MethodGet, "/purchases/"+purchaseID.String(), nil, &purchase)
		if err == nil && purchase.Status != api.PurchaseStatusPaid {
			return fmt.Errorf("purchase status is %s", purchase.Status)
		}
		return err
	})
}

// publishResult uses the order's folio as its ID too.
func (tr *traffic) publishResult(p *patient) error {
	folio := rand.Text()[:10]
	var fileKey string
	err := tr.lab.retry(func(ctx context.Context, client *sample.Client) (err error) {
		fileKey, err = client.UploadFile(ctx, api.FileContentTypeApplicationPdf, []byte(apitest.PDFContent+folio))
		return err
	})
	if err != nil {
		return err
	}
	p.orderIDs = append(p.orderIDs, folio)
	return tr.lab.call(http.MethodPut, "/lab/orders/"+folio, api.OrderInput{
		Revision: 1, Folio: folio, AccessCode: new(apitest.AccessCode), PatientID: &p.id, BranchID: branchID,
		PersonName: apitest.NewProfileInput().FullName, BirthDate: apitest.PatientBirthDate, Date: time.Now().Add(-time.Hour),
		Studies: []api.OrderStudyInput{{
			StudyID: studyID, Status: api.StudyStatusValidated, ResultFileKey: &fileKey,
			Values: []api.ResultValueInput{apitest.NewGlucoseValue(resultValueText, "mg/dL")},
		}},
	}, nil)
}
