package order

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"aclara.mx/server/internal/analyte"
	"aclara.mx/server/internal/api"
)

// reviseStudy applies input to previous, which is the zero Study when the study is new.
func reviseStudy(previous Study, input api.OrderStudyInput, orderedAt, now time.Time) (Study, error) {
	study := Study{
		StudySummary:     StudySummary{StudyID: input.StudyID, Status: input.Status},
		StatusHistory:    slices.Clone(previous.StatusHistory),
		StatusNote:       input.StatusNote,
		UpdatedAt:        previous.UpdatedAt,
		EstimatedReadyAt: input.EstimatedReadyAt,
		ResultHash:       previous.ResultHash,
	}
	if input.Status != previous.Status {
		study.recordStatusChange(input.UpdatedAt, orderedAt, now)
	}
	if !study.IsReady() {
		return study, nil
	}

	resultHash, err := hashJSON([]any{input.ResultFileKey, input.ImageSeries, input.Values})
	if err != nil {
		return Study{}, err
	}
	study.Result = Result{
		ResultFileKey: input.ResultFileKey,
		ImageSeries:   input.ImageSeries,
		Values:        analyte.EvaluateValues(input.Values),
	}
	study.ResultHash, study.CorrectedAt = resultHash, previous.CorrectedAt
	if isCorrection(previous, study) {
		// A lab may repeat the validation time in updatedAt, which cannot be the correction's date.
		study.UpdatedAt = now
		if input.UpdatedAt != nil && input.UpdatedAt.After(previous.UpdatedAt) {
			study.UpdatedAt = *input.UpdatedAt
		}
		study.CorrectedAt = new(study.UpdatedAt)
	}
	return study, nil
}

func (s *Study) recordStatusChange(changedAt *time.Time, orderedAt, now time.Time) {
	s.UpdatedAt = now
	if changedAt != nil {
		s.UpdatedAt = *changedAt
	}
	if len(s.StatusHistory) == 0 && s.Status != api.StudyStatusRegistered {
		s.StatusHistory = []api.StatusChange{{Status: api.StudyStatusRegistered, ChangedAt: orderedAt}}
	}
	s.StatusHistory = append(s.StatusHistory, api.StatusChange{Status: s.Status, ChangedAt: s.UpdatedAt})
}

// isCorrection reports whether current replaces a result that was released before.
func isCorrection(previous, current Study) bool {
	return current.IsReady() && previous.ResultHash != nil && !bytes.Equal(previous.ResultHash, current.ResultHash)
}

func hashJSON(value any) ([]byte, error) {
	content, err := json.Marshal(value)
	if err != nil {
		return nil, fmt.Errorf("encode value for hashing: %w", err)
	}
	hash := sha256.Sum256(content)
	return hash[:], nil
}
