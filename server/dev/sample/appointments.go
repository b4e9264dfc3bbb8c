package sample

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"aclara.mx/server/internal/api"
)

type sampleAppointment struct {
	personID          uuid.UUID
	studyID, branchID string
	// The appointment takes the first day from dayOffset on with a free slot at clockTime.
	dayOffset int
	clockTime string
}

func (l *loader) loadAppointments(ctx context.Context) error {
	for _, sample := range []sampleAppointment{
		{personID: l.anaProfile.ID, studyID: "perfil-lipidos", branchID: "del-valle", dayOffset: 1, clockTime: "07:30"},
		{personID: l.mateo.ID, studyID: "radiografia-torax", branchID: "coyoacan", dayOffset: 11, clockTime: "10:15"},
	} {
		if err := l.bookAppointment(ctx, sample); err != nil {
			return fmt.Errorf("book %s at %s: %w", sample.studyID, sample.branchID, err)
		}
	}
	return nil
}

func (l *loader) bookAppointment(ctx context.Context, sample sampleAppointment) (err error) {
	input := api.AppointmentInput{ForPersonID: sample.personID, BranchID: sample.branchID, StudyIds: []string{sample.studyID}}
	if input.SlotStart, err = l.findFreeSlot(ctx, sample); err != nil {
		return err
	}
	if input.PurchaseID, err = l.findPayingPurchase(ctx, sample); err != nil {
		return err
	}
	return l.ana.WithHeader("Idempotency-Key", uuid.NewString()).Call(ctx, http.MethodPost, "/appointments", input, nil)
}

func (l *loader) findFreeSlot(ctx context.Context, sample sampleAppointment) (time.Time, error) {
	var availability api.Availability
	if err := l.anonymous.Call(ctx, http.MethodGet, "/branches/"+sample.branchID+"/availability", nil, &availability); err != nil {
		return time.Time{}, err
	}
	location, err := time.LoadLocation(availability.TimeZone)
	if err != nil {
		return time.Time{}, err
	}
	for _, day := range availability.Days[sample.dayOffset:] {
		for _, slot := range day.Slots {
			if slot.IsFree && slot.Start.In(location).Format("15:04") == sample.clockTime {
				return slot.Start, nil
			}
		}
	}
	return time.Time{}, fmt.Errorf("no free slot at %s", sample.clockTime)
}

// findPayingPurchase returns nil when no purchase has a free unit of the study for the person.
func (l *loader) findPayingPurchase(ctx context.Context, sample sampleAppointment) (purchaseID *uuid.UUID, err error) {
	var page api.PurchasePage
	err = l.ana.Call(ctx, http.MethodGet, "/purchases", nil, &page)
	for _, purchase := range page.Items {
		for _, item := range purchase.Items {
			if item.StudyID == sample.studyID && item.ForPersonID == sample.personID && item.BookableUnitCount > 0 {
				purchaseID = &purchase.ID
			}
		}
	}
	return purchaseID, err
}
