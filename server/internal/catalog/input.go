package catalog

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"

	"golang.org/x/text/unicode/norm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/money"
	"aclara.mx/server/internal/normalize"
	"aclara.mx/server/internal/problem"
)

// time.LoadLocation also accepts "", "Local" and paths of this host's zoneinfo, which a phone rejects.
var timeZonePattern = regexp.MustCompile(`^[A-Z][a-z]+(/[A-Z][\w+-]*)+$`)

func normalizeStudy(study *api.StudyInput) error {
	priceCentavos, err := money.ParseAmount(study.PriceMXN)
	if err != nil {
		return problem.Invalid("priceMXN", "must have 1 to 9 digits and at most 2 decimals")
	}
	study.PriceMXN = money.FormatAmount(priceCentavos)
	// Lab systems export a missing translation as an empty string.
	if english := study.English; english != nil && english.Name != nil && strings.TrimSpace(*english.Name) == "" {
		english.Name = nil
	}
	study.Name, err = normalizeLabel("name", study.Name)
	return err
}

// validateIncludedStudies refuses unknown IDs because no branch would provide the package.
func validateIncludedStudies(snapshot *Snapshot, studyID string, includedStudyIDs []string) error {
	for index, includedID := range includedStudyIDs {
		field := fmt.Sprintf("includedStudyIds.%d", index)
		included, found := snapshot.FindStudy(includedID)
		switch {
		case !found:
			return problem.Invalid(field, "must be the ID of a published study")
		case includedID == studyID || included.Category == api.StudyCategoryPackages:
			return problem.Invalid(field, "must not be a package or the study itself")
		case slices.Index(includedStudyIDs, includedID) < index:
			return problem.Invalid(field, "must not repeat an earlier ID")
		}
	}
	return nil
}

func normalizeBranch(branch *api.BranchInput) (err error) {
	if _, err := time.LoadLocation(branch.TimeZone); err != nil || !timeZonePattern.MatchString(branch.TimeZone) {
		return problem.Invalid("timeZone", "must be an IANA name such as America/Mexico_City")
	}
	for weekday, hours := range listDayHours(branch.Hours) {
		if hours != nil && hours.Close <= hours.Open {
			field := "hours." + strings.ToLower(time.Weekday(weekday).String()) + ".close"
			return problem.Invalid(field, "must be later than open; use 24:00 for midnight")
		}
	}
	if branch.Name, err = normalizeLabel("name", branch.Name); err != nil {
		return err
	}
	if branch.City, err = normalizeLabel("city", branch.City); err != nil {
		return err
	}
	if branch.Address, err = normalizeLabel("address", branch.Address); err != nil {
		return err
	}
	branch.Phone, err = normalize.Phone("phone", branch.Phone)
	return err
}

func normalizeArticle(article *api.GuideArticleInput) error {
	spanish := api.GuideArticleText{Title: article.Title, Topic: article.Topic, Body: article.Body, Source: article.Source}
	if err := normalizeArticleText("", &spanish); err != nil {
		return err
	}
	article.Title, article.Topic, article.Body, article.Source = spanish.Title, spanish.Topic, spanish.Body, spanish.Source
	if article.English == nil {
		return nil
	}
	return normalizeArticleText("english.", article.English)
}

func normalizeArticleText(fieldPrefix string, text *api.GuideArticleText) (err error) {
	if text.Title, err = normalizeLabel(fieldPrefix+"title", text.Title); err != nil {
		return err
	}
	if text.Topic, err = normalizeLabel(fieldPrefix+"topic", text.Topic); err != nil {
		return err
	}
	if text.Source, err = normalizeLabel(fieldPrefix+"source", text.Source); err != nil {
		return err
	}
	text.Body, err = sanitizeArticleBody(fieldPrefix+"body", text.Body)
	return err
}

func normalizeLabProfile(profile *api.LabProfile) (err error) {
	if profile.Name, err = normalizeLabel("name", profile.Name); err != nil {
		return err
	}
	if profile.Phone, err = normalize.Phone("phone", profile.Phone); err != nil {
		return err
	}
	profile.Email, err = normalize.Email("email", profile.Email)
	return err
}

// normalizeLabel returns one line in composed Unicode form, so padded exports sort and group correctly.
func normalizeLabel(field, text string) (string, error) {
	label := strings.Join(strings.Fields(norm.NFC.String(text)), " ")
	if label == "" {
		return "", problem.Invalid(field, "must not be blank")
	}
	return label, nil
}
