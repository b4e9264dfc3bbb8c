package appointment

import (
	"context"
	"fmt"
	"time"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/problem"
)

const selectFullSlotsSQL = `
	SELECT slot_start FROM appointments
	WHERE branch_id = ? AND slot_start > ? AND status <> 'cancelled'
	GROUP BY slot_start HAVING count(*) >= ?`

// ListBookingBranches returns the IDs of the active branches that provide every study in studyIDs.
func (s *Service) ListBookingBranches(ctx context.Context, studyIDs []string) ([]string, error) {
	snapshot, err := s.catalog.GetSnapshotWith(ctx, studyIDs)
	if err != nil {
		return nil, err
	}
	branchIDs := []string{}
	for _, branch := range snapshot.ListActiveBranches() {
		if snapshot.ProvidesStudies(branch, studyIDs) {
			branchIDs = append(branchIDs, branch.ID)
		}
	}
	return branchIDs, nil
}

// GetAvailability returns the branch's slots in the booking window, free or not.
func (s *Service) GetAvailability(ctx context.Context, branchID string) (api.Availability, error) {
	branch, err := s.findBranch(ctx, branchID)
	if err != nil {
		return api.Availability{}, err
	}
	if !branch.Active {
		return api.Availability{}, problem.NotFound("active branch")
	}
	now := s.now()
	var fullSlots []time.Time
	if err := s.db.WithContext(ctx).Raw(selectFullSlotsSQL, branchID, now, branch.SlotCapacity).Find(&fullSlots).Error; err != nil {
		return api.Availability{}, fmt.Errorf("select full slots: %w", err)
	}
	isFull := make(map[int64]bool, len(fullSlots))
	for _, slotStart := range fullSlots {
		isFull[slotStart.Unix()] = true
	}
	days := schedule{branch}.listDays(now, func(slotStart time.Time) bool {
		return branch.SlotCapacity > 0 && !isFull[slotStart.Unix()]
	})
	return api.Availability{TimeZone: branch.TimeZone, Days: days}, nil
}

func (s *Service) findBranch(ctx context.Context, branchID string) (*catalog.Branch, error) {
	snapshot, err := s.catalog.GetSnapshotWith(ctx, nil, branchID)
	if err != nil {
		return nil, err
	}
	branch, found := snapshot.FindBranch(branchID)
	if !found {
		return nil, problem.NotFound("branch").WithField("branchId")
	}
	return branch, nil
}
