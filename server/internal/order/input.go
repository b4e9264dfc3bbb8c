package order

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/normalize"
	"aclara.mx/server/internal/problem"
)

// Lab systems write "no date" as year 1 or 9999, which must not reach a patient's screen.
const (
	minYear = 1900
	maxYear = 2199
)

// normalizeInput checks what the schema cannot, and rewrites input in its canonical form so that
// two spellings of one revision have the same hash.
func normalizeInput(input *api.OrderInput, snapshot *catalog.Snapshot) (err error) {
	if input.Folio, err = normalize.Folio("folio", input.Folio); err != nil {
		return err
	}
	if input.PersonName, err = normalize.PersonName("personName", input.PersonName); err != nil {
		return err
	}
	if err = normalizeTime("date", &input.Date); err != nil {
		return err
	}
	if input.BirthDate.Year() < minYear || input.BirthDate.After(input.Date) {
		return problem.Invalid("birthDate", "must be between the year %d and date", minYear)
	}
	if input.ForPersonID != nil && input.PatientID == nil {
		return problem.Invalid("forPersonId", "requires patientId")
	}
	if _, found := snapshot.FindBranch(input.BranchID); !found {
		return problem.Invalid("branchId", "must be a published branch, got %q", input.BranchID)
	}

	studyIDs := listInputStudyIDs(input)
	for index, studyID := range studyIDs {
		prefix := fmt.Sprintf("studies.%d.", index)
		if _, found := snapshot.FindStudy(studyID); !found {
			return problem.Invalid(prefix+"studyId", "must be a published study, got %q", studyID)
		}
		if slices.Index(studyIDs, studyID) < index {
			return problem.Invalid(prefix+"studyId", "must not repeat within the order, got %q", studyID)
		}
		if err = normalizeStudyInput(prefix, &input.Studies[index]); err != nil {
			return err
		}
	}
	return nil
}

func normalizeStudyInput(prefix string, study *api.OrderStudyInput) error {
	if err := normalizeTime(prefix+"updatedAt", study.UpdatedAt); err != nil {
		return err
	}
	if err := normalizeTime(prefix+"estimatedReadyAt", study.EstimatedReadyAt); err != nil {
		return err
	}
	if isReadyStatus(study.Status) && study.ResultFileKey == nil {
		return problem.Invalid(prefix+"resultFileKey", "is required when status is %s", study.Status)
	}
	study.StatusNote = trimOptionalText(study.StatusNote)
	// An absent list and an empty one must hash alike, or the difference would count as a correction.
	if len(study.ImageSeries) == 0 {
		study.ImageSeries = nil
	}
	if len(study.Values) == 0 {
		study.Values = nil
	}
	for index := range study.ImageSeries {
		image := &study.ImageSeries[index]
		image.Label, image.ReportText = trimOptionalText(image.Label), trimOptionalText(image.ReportText)
	}
	for index := range study.Values {
		if err := normalizeValueInput(fmt.Sprintf("%svalues.%d.", prefix, index), &study.Values[index]); err != nil {
			return err
		}
	}
	return nil
}

// normalizeValueInput removes the padding of fixed-width exports, which would split a history.
func normalizeValueInput(prefix string, value *api.ResultValueInput) error {
	requiredTexts := []struct {
		field string
		text  *string
	}{{"analyteCode", &value.AnalyteCode}, {"name", &value.Name}, {"valueText", &value.ValueText}}
	for _, required := range requiredTexts {
		if *required.text = strings.TrimSpace(*required.text); *required.text == "" {
			return problem.Invalid(prefix+required.field, "must not be blank")
		}
	}
	value.Unit, value.ReferenceRange = trimOptionalText(value.Unit), trimOptionalText(value.ReferenceRange)
	return nil
}

func normalizeTime(field string, value *time.Time) error {
	if value == nil {
		return nil
	}
	*value = value.UTC()
	if value.Year() < minYear || value.Year() > maxYear {
		return problem.Invalid(field, "must be between the years %d and %d", minYear, maxYear)
	}
	return nil
}

// trimOptionalText returns nil for blank text.
func trimOptionalText(text *string) *string {
	if text == nil || strings.TrimSpace(*text) == "" {
		return nil
	}
	return new(strings.TrimSpace(*text))
}

func listInputStudyIDs(input *api.OrderInput) []string {
	studyIDs := make([]string, len(input.Studies))
	for index, study := range input.Studies {
		studyIDs[index] = study.StudyID
	}
	return studyIDs
}
