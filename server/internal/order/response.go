package order

import (
	"slices"
	"time"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/catalog"
)

// BuildResponse adds the catalog's names to order. snapshot must come from GetSnapshotFor.
func BuildResponse(order Order, snapshot *catalog.Snapshot) api.Order {
	branch, _ := snapshot.FindBranch(order.BranchID)
	response := api.Order{
		ID:          order.ID,
		Folio:       order.Folio,
		ForPersonID: order.ForPersonID,
		PersonName:  order.PersonName,
		BranchID:    order.BranchID,
		BranchName:  branch.Name,
		BranchPhone: branch.Phone,
		TimeZone:    branch.TimeZone,
		Date:        order.OrderedAt,
		Studies:     make([]api.OrderStudy, len(order.Studies)),
	}
	for index, study := range order.Studies {
		catalogStudy, _ := snapshot.FindStudy(study.StudyID)
		response.Studies[index] = api.OrderStudy{
			StudyID:          study.StudyID,
			Name:             catalogStudy.Name,
			EnglishName:      catalogStudy.GetEnglishName(),
			Status:           study.Status,
			StatusHistory:    study.StatusHistory,
			StatusNote:       study.StatusNote,
			UpdatedAt:        study.UpdatedAt,
			CorrectedAt:      study.CorrectedAt,
			EstimatedReadyAt: estimateReadyTime(study, order.OrderedAt.AddDate(0, 0, catalogStudy.TurnaroundDays)),
			ResultFileKey:    study.ResultFileKey,
			ImageSeries:      append([]api.ImageItem{}, study.ImageSeries...),
			Values:           append([]api.ResultValue{}, study.Values...),
		}
	}
	return response
}

// estimateReadyTime returns nil for a study that is ready or interrupted, unless the lab gave the
// interrupted one a new estimate.
func estimateReadyTime(study Study, turnaroundEnd time.Time) *time.Time {
	switch {
	case study.IsReady():
		return nil
	case study.EstimatedReadyAt == nil && slices.Contains(progressStatuses, study.Status):
		return &turnaroundEnd
	default:
		return study.EstimatedReadyAt
	}
}

func buildSummary(order Order, snapshot *catalog.Snapshot) api.OrderSummary {
	branch, _ := snapshot.FindBranch(order.BranchID)
	summary := api.OrderSummary{
		ID:          order.ID,
		Folio:       order.Folio,
		ForPersonID: order.ForPersonID,
		PersonName:  order.PersonName,
		BranchID:    order.BranchID,
		BranchName:  branch.Name,
		TimeZone:    branch.TimeZone,
		Date:        order.OrderedAt,
		Studies:     make([]api.OrderStudySummary, len(order.StudySummaries)),
	}
	for index, study := range order.StudySummaries {
		catalogStudy, _ := snapshot.FindStudy(study.StudyID)
		summary.Studies[index] = api.OrderStudySummary{
			StudyID:     study.StudyID,
			Name:        catalogStudy.Name,
			EnglishName: catalogStudy.GetEnglishName(),
			Status:      study.Status,
			CorrectedAt: study.CorrectedAt,
		}
	}
	return summary
}
