package doctorlink

import (
	"fmt"
	"regexp"
	"slices"
	"time"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/order"
)

type resultsView struct {
	Text                            pageText
	PersonName, Folio               string
	BirthDate, OrderDate, ExpiresOn string
	BranchName                      string
	BranchPhone, BranchPhoneText    string
	FilePathPrefix                  string
	HasWithdrawnStudy               bool
	Studies                         []studyView
}

type studyView struct {
	Name, CorrectedOn string
	HasCriticalValue  bool
	ResultFileKey     *string
	Values            []valueView
	Images            []api.ImageItem
	Reports           []string
}

type valueView struct {
	api.ResultValue

	FlagLabel, FlagClass string
}

var flagClasses = map[api.ValueFlag]string{
	api.ValueFlagNormal: "success", api.ValueFlagLow: "warning", api.ValueFlagHigh: "warning", api.ValueFlagAbnormal: "warning",
	api.ValueFlagCriticalLow: "error", api.ValueFlagCriticalHigh: "error",
}

// buildResultsView expects snapshot to hold the order's branch and studies, which are never deleted.
func buildResultsView(shared sharedOrder, snapshot *catalog.Snapshot, locale api.Locale, filePathPrefix string) resultsView {
	text := pageTexts[locale]
	branch, _ := snapshot.FindBranch(shared.BranchID)
	view := resultsView{
		Text:              text,
		PersonName:        shared.PersonName,
		Folio:             shared.Folio,
		BirthDate:         text.formatDate(shared.BirthDate),
		OrderDate:         text.formatDate(shared.OrderedAt.In(branch.Location)),
		ExpiresOn:         text.formatDate(shared.LinkExpiresAt.In(branch.Location)),
		BranchName:        branch.Name,
		BranchPhone:       branch.Phone,
		BranchPhoneText:   formatPhone(branch.Phone),
		FilePathPrefix:    filePathPrefix,
		HasWithdrawnStudy: len(shared.Studies) < len(shared.LinkStudyIDs),
	}
	for _, study := range shared.Studies {
		catalogStudy, _ := snapshot.FindStudy(study.StudyID)
		name := catalogStudy.Name
		if englishName := catalogStudy.GetEnglishName(); locale == api.LocaleEn && englishName != nil {
			name = *englishName
		}
		view.Studies = append(view.Studies, buildStudyView(study, name, text, branch.Location))
	}
	return view
}

func buildStudyView(study order.Study, name string, text pageText, location *time.Location) studyView {
	view := studyView{Name: name, ResultFileKey: study.ResultFileKey, Images: study.ImageSeries}
	if study.CorrectedAt != nil {
		view.CorrectedOn = text.formatDate(study.CorrectedAt.In(location))
	}
	for _, value := range study.Values {
		var flag api.ValueFlag
		if value.Flag != nil {
			flag = *value.Flag
		}
		view.Values = append(view.Values, valueView{value, text.Flags[flag], flagClasses[flag]})
		view.HasCriticalValue = view.HasCriticalValue || flag == api.ValueFlagCriticalLow || flag == api.ValueFlagCriticalHigh
	}
	// Labs often repeat one report on every image of a series.
	for _, image := range study.ImageSeries {
		if image.ReportText != nil && *image.ReportText != "" && !slices.Contains(view.Reports, *image.ReportText) {
			view.Reports = append(view.Reports, *image.ReportText)
		}
	}
	return view
}

func (t pageText) formatDate(date time.Time) string {
	return fmt.Sprintf(t.dateFormat, date.Day(), t.monthNames[date.Month()-1], date.Year())
}

// Mexico City, Guadalajara and Monterrey have two-digit area codes.
var phoneGroupsPattern = regexp.MustCompile(`^\+52(55|56|33|81|\d{3})(\d{3,4})(\d{4})$`)

// formatPhone groups a Mexican E.164 number as the app does, and leaves any other unchanged.
func formatPhone(phone string) string {
	return phoneGroupsPattern.ReplaceAllString(phone, "$1 $2 $3")
}
