package catalog

import (
	"encoding/json"
	"slices"
	"time"
	_ "time/tzdata" // Branch time zones must resolve in containers without a zoneinfo directory.

	"aclara.mx/server/internal/api"
)

// Branch is a published branch. Snapshots share it, so callers must not modify it.
type Branch struct {
	api.Branch
	Location *time.Location `json:"-"`
}

// GetHours returns the local opening hours on the calendar date of day, read in day's own
// location, or nil when the branch is closed on that date.
func (branch *Branch) GetHours(day time.Time) *api.DayHours {
	date := day.Format(time.DateOnly)
	for _, closedDate := range branch.ClosedDates {
		if closedDate.String() == date {
			return nil
		}
	}
	return listDayHours(branch.Hours)[day.Weekday()]
}

// listDayHours returns hours indexed by time.Weekday.
func listDayHours(hours api.WeeklyHours) [7]*api.DayHours {
	return [7]*api.DayHours{
		hours.Sunday, hours.Monday, hours.Tuesday, hours.Wednesday, hours.Thursday, hours.Friday, hours.Saturday,
	}
}

func (branch *Branch) performsStudy(study *Study) bool {
	return slices.Contains(branch.Services, study.Category) && !slices.Contains(branch.ExcludedStudyIds, study.ID)
}

func decodeBranch(change entryChange) (*Branch, error) {
	branch := &Branch{Branch: api.Branch{ID: change.ID}}
	err := json.Unmarshal(change.Document, branch)
	if err != nil {
		return nil, err
	}
	branch.Location, err = time.LoadLocation(branch.TimeZone)
	return branch, err
}
