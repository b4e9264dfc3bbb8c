package sample

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"aclara.mx/server/internal/api"
)

// The development server and the preview show these as test logins.
const (
	GuestFolio = "H4T8R2WN6C"
	AccessCode = "482910"
)

const unlinkedFolio = "P3N7D5XK2M"

type person struct {
	// id is nil for an order that no account holds.
	id        *uuid.UUID
	fullName  string
	birthDate types.Date
}

type sampleOrder struct {
	id, folio, branchID string
	person              person
	daysAgo             int
	studies             []sampleStudy
}

type sampleStudy struct {
	id     string
	status api.StudyStatus
	// content replaces the entry of defaultContents, and correction replaces the result a day later.
	content, correction *studyContent
	// note accompanies status, or the correction if there is one.
	note *string
}

// timeline gives each status its delay from the registration.
var timeline = []struct {
	status api.StudyStatus
	delay  time.Duration
}{
	{api.StudyStatusRegistered, 0},
	{api.StudyStatusSampleTaken, 12 * time.Minute},
	{api.StudyStatusSampleRejected, 40 * time.Minute},
	{api.StudyStatusInProcess, 48 * time.Minute},
	{api.StudyStatusValidated, 118 * time.Minute},
	{api.StudyStatusDelivered, 6 * time.Hour},
}

// listOrders returns the history, oldest first.
func (l *loader) listOrders() []sampleOrder {
	ana := person{&l.anaProfile.ID, *l.anaProfile.FullName, *l.anaProfile.BirthDate}
	mateo := person{&l.mateo.ID, l.mateo.FullName, l.mateo.BirthDate}
	lucia := person{&l.lucia.ID, l.lucia.FullName, l.lucia.BirthDate}
	unlinkedAna := person{nil, ana.fullName, ana.birthDate}
	newDelivered := func(studyID string) []sampleStudy {
		return []sampleStudy{{id: studyID, status: api.StudyStatusDelivered}}
	}
	newDeliveredChemistry := func(content studyContent) []sampleStudy {
		return []sampleStudy{{id: "quimica-sanguinea", status: api.StudyStatusDelivered, content: &content}}
	}

	return []sampleOrder{
		{"sample-chemistry-1", "B2F6K9RT4D", "del-valle", ana, 364, newDeliveredChemistry(newChemistry("131", "0.79", "214", "182", "31", "5.1"))},
		{"sample-chemistry-2", "C5J3M8VW7E", "del-valle", ana, 280, newDeliveredChemistry(newChemistry("124", "0.84", "205", "164", "29", "4.9"))},
		{"sample-colposcopy", "D8L4Q2YA6F", "polanco", ana, 231, newDelivered("colposcopia")},
		{"sample-chemistry-3", "E3P7S5ZB9G", "coyoacan", ana, 186, newDeliveredChemistry(newChemistry("97", "0.80", "183", "128", "26", "4.4"))},
		{"sample-unlinked", unlinkedFolio, "tijuana", unlinkedAna, 150, newDelivered("perfil-lipidos")},
		{"sample-critical", "F6R2U8CD3H", "coyoacan", lucia, 140, newDelivered("electrolitos")},
		{"sample-xray", "G9T5W3EF7J", "coyoacan", lucia, 139, newDelivered("radiografia-torax")},
		{"sample-corrected", "J2V8Y6GH4K", "del-valle", ana, 118, []sampleStudy{{
			id: "perfil-tiroideo", status: api.StudyStatusValidated,
			content: new(newThyroidPanel("21.0")), correction: new(newThyroidPanel("2.10")),
			note: new("Corregimos un error de captura en la TSH."),
		}}},
		{"sample-chemistry-4", "K5X3A9JL8M", "del-valle", ana, 91, newDeliveredChemistry(newChemistry("113", "0.85", "191", "139", "30", "4.8"))},
		{"sample-ecg", "L8Z6C4MN2P", "polanco", ana, 89, newDelivered("electrocardiograma")},
		{"sample-mammogram", "M3B9E7PQ5R", "polanco", ana, 89, newDelivered("mastografia-bilateral")},
		{"sample-rejected", "N6D4G2RS8T", "coyoacan", lucia, 4, []sampleStudy{{
			id: "examen-general-orina", status: api.StudyStatusSampleRejected, note: new("La muestra fue insuficiente."),
		}}},
		{"sample-in-process", "Q9F7J5TU3V", "coyoacan", mateo, 2, []sampleStudy{{id: "biometria-hematica", status: api.StudyStatusInProcess}}},
		{"sample-today", GuestFolio, "del-valle", ana, 0, []sampleStudy{
			{id: "quimica-sanguinea", status: api.StudyStatusValidated},
			{id: "hemoglobina-glucosilada", status: api.StudyStatusInProcess},
		}},
	}
}

func (l *loader) loadOrders(ctx context.Context) error {
	uploader, err := NewResultUploader(ctx, l.lab)
	if err != nil {
		return err
	}
	for _, order := range l.listOrders() {
		if err := l.publishHistory(ctx, uploader, order); err != nil {
			return fmt.Errorf("order %s: %w", order.id, err)
		}
	}
	return nil
}

// publishHistory publishes one revision for each step that the order's studies have gone through.
func (l *loader) publishHistory(ctx context.Context, uploader *ResultUploader, order sampleOrder) error {
	input := l.buildOrderInput(order)
	publishRevision := func(eventTime time.Time) error {
		input.Revision++
		if err := l.lab.Call(ctx, http.MethodPut, "/lab/orders/"+order.id, input, nil); err != nil {
			return err
		}
		return l.backdateNotifications(ctx, order.id, eventTime)
	}

	for _, step := range timeline {
		for index, sample := range order.studies {
			study := &input.Studies[index]
			isSkipped := step.status == api.StudyStatusSampleRejected && sample.status != step.status
			if study.Status == sample.status || isSkipped {
				continue
			}
			study.Status, study.UpdatedAt = step.status, new(input.Date.Add(step.delay))
			if study.Status == sample.status && sample.correction == nil {
				study.StatusNote = sample.note
			}
			if study.Status == api.StudyStatusValidated {
				content := cmp.Or(sample.content, new(defaultContents[sample.id]))
				if err := uploader.addContent(ctx, input, study, *content); err != nil {
					return err
				}
			}
		}
		if err := publishRevision(input.Date.Add(step.delay)); err != nil {
			return err
		}
	}

	index := slices.IndexFunc(order.studies, func(sample sampleStudy) bool { return sample.correction != nil })
	if index < 0 {
		return nil
	}
	study := &input.Studies[index]
	study.UpdatedAt, study.StatusNote = new(study.UpdatedAt.AddDate(0, 0, 1)), order.studies[index].note
	if err := uploader.addContent(ctx, input, study, *order.studies[index].correction); err != nil {
		return err
	}
	return publishRevision(*study.UpdatedAt)
}

func (l *loader) buildOrderInput(order sampleOrder) api.OrderInput {
	date := l.getPastTime(order.daysAgo, 7, 22)
	// Early in the morning, today's result would otherwise be validated in the future.
	if latest := l.now.Add(-2 * time.Hour); date.After(latest) {
		date = latest
	}
	input := api.OrderInput{
		// A load that failed halfway runs again, and must continue above the revisions that it left.
		Revision:   l.now.UnixMilli(),
		Folio:      order.folio,
		AccessCode: new(AccessCode),
		PersonName: order.person.fullName,
		BirthDate:  order.person.birthDate,
		BranchID:   order.branchID,
		Date:       date,
	}
	if order.person.id != nil {
		input.PatientID, input.ForPersonID = &l.anaProfile.ID, order.person.id
	}
	for _, study := range order.studies {
		input.Studies = append(input.Studies, api.OrderStudyInput{StudyID: study.id})
	}
	return input
}
