package appointment

import (
	"fmt"
	"time"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/problem"
)

// visit is what a booking or a reschedule asks of a branch.
type visit struct {
	branchID  string
	studyIDs  []string
	slotStart time.Time
	// allowsInactiveStudies is set when the studies are already paid for or booked.
	allowsInactiveStudies bool
}

// validate returns the first catalog or schedule rule that the visit breaks.
func (v visit) validate(snapshot *catalog.Snapshot, now time.Time) error {
	for index, studyID := range v.studyIDs {
		if study, found := snapshot.FindStudy(studyID); !found || (!study.Active && !v.allowsInactiveStudies) {
			return problem.Conflict(api.ErrorCodeStudyUnavailable, "the study is unknown or inactive").
				WithField(fmt.Sprintf("studyIds.%d", index))
		}
	}
	branch, found := snapshot.FindBranch(v.branchID)
	if !found {
		return problem.NotFound("branch").WithField("branchId")
	}
	if !branch.Active || !snapshot.ProvidesStudies(branch, v.studyIDs) {
		return problem.Conflict(api.ErrorCodeStudyUnavailable, "the branch is inactive or does not provide every study").
			WithField("branchId")
	}
	if !(schedule{branch}).isBookable(v.slotStart, now) {
		return problem.Conflict(api.ErrorCodeSlotUnavailable,
			"slotStart must start a future 15-minute slot in the branch's hours, at most %d days ahead", bookingWindowDays).
			WithField("slotStart")
	}
	return nil
}
