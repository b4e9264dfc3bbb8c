package sample

import (
	"context"
	"net/http"
	"time"

	"aclara.mx/server/dev/sample/imaging"
	"aclara.mx/server/dev/sample/labpdf"
	"aclara.mx/server/internal/api"
)

// ResultUploader renders sample results and uploads them through the lab feed.
type ResultUploader struct {
	lab          *Client
	studyNames   map[string]string
	branchesByID map[string]api.Branch
}

// NewResultUploader reads the catalog, whose names the reports print.
func NewResultUploader(ctx context.Context, lab *Client) (*ResultUploader, error) {
	var (
		studies  []api.Study
		branches []api.Branch
	)
	if err := lab.Call(ctx, http.MethodGet, "/studies", nil, &studies); err != nil {
		return nil, err
	}
	if err := lab.Call(ctx, http.MethodGet, "/branches", nil, &branches); err != nil {
		return nil, err
	}
	uploader := &ResultUploader{lab: lab, studyNames: map[string]string{}, branchesByID: map[string]api.Branch{}}
	for _, study := range studies {
		uploader.studyNames[study.ID] = study.Name
	}
	for _, branch := range branches {
		uploader.branchesByID[branch.ID] = branch
	}
	return uploader, nil
}

// AddResult gives study the sample result for its ID, or a report without values if there is none.
func (u *ResultUploader) AddResult(ctx context.Context, order api.OrderInput, study *api.OrderStudyInput) error {
	content, found := defaultContents[study.StudyID]
	if !found {
		content.reportText = "Estudio sin alteraciones."
	}
	return u.addContent(ctx, order, study, content)
}

// addContent renders a correction when study already has a report.
func (u *ResultUploader) addContent(ctx context.Context, order api.OrderInput, study *api.OrderStudyInput, content studyContent) error {
	branch := u.branchesByID[order.BranchID]
	location, err := time.LoadLocation(branch.TimeZone)
	if err != nil {
		return err
	}
	report, err := labpdf.RenderResult(labpdf.Result{
		Folio:        order.Folio,
		PersonName:   order.PersonName,
		BirthDate:    order.BirthDate.Time,
		BranchName:   branch.Name,
		StudyName:    u.studyNames[study.StudyID],
		Date:         order.Date.In(location),
		Values:       content.values,
		ReportText:   content.reportText,
		IsCorrection: study.ResultFileKey != nil,
	})
	if err != nil {
		return err
	}
	key, err := u.lab.UploadFile(ctx, api.FileContentTypeApplicationPdf, report)
	if err != nil {
		return err
	}
	study.ResultFileKey, study.Values = &key, content.values
	if content.modality != "" {
		study.ImageSeries, err = u.uploadImages(ctx, content)
	}
	return err
}

func (u *ResultUploader) uploadImages(ctx context.Context, content studyContent) ([]api.ImageItem, error) {
	images, err := imaging.RenderSeries(content.modality)
	if err != nil {
		return nil, err
	}
	items := make([]api.ImageItem, len(images))
	for index, image := range images {
		key, err := u.lab.UploadFile(ctx, image.ContentType, image.Content)
		if err != nil {
			return nil, err
		}
		items[index] = api.ImageItem{
			Key: key, Modality: content.modality, Width: image.Width, Height: image.Height,
			Label: &image.Label, ReportText: &content.reportText,
		}
	}
	return items, nil
}
