// Package order stores the orders that the lab publishes and serves them to their owners and guests.
package order

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"aclara.mx/server/internal/api"
)

// Order is a row of the orders table. PatientID and ForPersonID are nil while it is unlinked.
type Order struct {
	ID                string
	Folio             string
	Revision          int64
	BodyHash          []byte
	AccessCodeHash    string
	AccessCodeVersion int64
	PatientID         *uuid.UUID
	ForPersonID       *uuid.UUID
	IsSelfLinked      bool
	PersonName        string
	BirthDate         time.Time
	BranchID          string
	OrderedAt         time.Time
	HasResult         bool
	StudySummaries    []StudySummary `gorm:"serializer:json"`
	Studies           []Study        `gorm:"serializer:json"`
}

// StudySummary is the part of a study that the order list shows.
type StudySummary struct {
	StudyID     string          `json:"studyId"`
	Status      api.StudyStatus `json:"status"`
	CorrectedAt *time.Time      `json:"correctedAt,omitempty"`
}

// Study is one study of an order. Its Result is empty unless the study is ready.
type Study struct {
	StudySummary
	Result

	StatusHistory    []api.StatusChange `json:"statusHistory"`
	StatusNote       *string            `json:"statusNote,omitempty"`
	UpdatedAt        time.Time          `json:"updatedAt"`
	EstimatedReadyAt *time.Time         `json:"estimatedReadyAt,omitempty"`
	// ResultHash identifies the last result released. It outlives a withdrawal, so that the next
	// result counts as a correction.
	ResultHash []byte `json:"resultHash,omitempty"`
}

// Result is what the lab releases when it validates a study.
type Result struct {
	ResultFileKey *string           `json:"resultFileKey,omitempty"`
	ImageSeries   []api.ImageItem   `json:"imageSeries,omitempty"`
	Values        []api.ResultValue `json:"values,omitempty"`
}

// IsReady reports whether the study's result may be served.
func (s StudySummary) IsReady() bool {
	return isReadyStatus(s.Status)
}

// findStudy returns the zero Study when the order has none with studyID.
func (o *Order) findStudy(studyID string) Study {
	for _, study := range o.Studies {
		if study.StudyID == studyID {
			return study
		}
	}
	return Study{}
}

func (o *Order) isOwnedBy(patientID uuid.UUID) bool {
	return o.PatientID != nil && *o.PatientID == patientID
}

func (o *Order) setStudies(studies []Study) {
	o.Studies = studies
	o.StudySummaries = make([]StudySummary, len(studies))
	for index, study := range studies {
		o.StudySummaries[index] = study.StudySummary
	}
	o.HasResult = slices.ContainsFunc(o.StudySummaries, StudySummary.IsReady)
}

func isReadyStatus(status api.StudyStatus) bool {
	return status == api.StudyStatusValidated || status == api.StudyStatusDelivered
}
