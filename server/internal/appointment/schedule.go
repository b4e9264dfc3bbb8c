package appointment

import (
	"time"

	openapi_types "github.com/oapi-codegen/runtime/types"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/catalog"
)

const (
	slotDuration = 15 * time.Minute
	// bookingWindowDays counts the bookable days after today.
	bookingWindowDays = 30
	clockLayout       = "15:04"
)

// schedule derives a branch's slots from its hours and closed dates, in its time zone.
type schedule struct {
	branch *catalog.Branch
}

// isBookable reports whether slotStart starts a future slot inside the booking window.
func (s schedule) isBookable(slotStart, now time.Time) bool {
	return slotStart.After(now) && slotStart.Before(s.getWindowEnd(now)) && s.isSlotStart(slotStart)
}

// getWindowEnd returns the first instant after the last bookable day.
func (s schedule) getWindowEnd(now time.Time) time.Time {
	_, end := s.getDayBounds(s.getLocalDate(now).AddDate(0, 0, bookingWindowDays))
	return end
}

// listDays returns every day of the booking window with its future slots.
func (s schedule) listDays(now time.Time, isFree func(slotStart time.Time) bool) []api.AvailabilityDay {
	today := s.getLocalDate(now)
	days := make([]api.AvailabilityDay, bookingWindowDays+1)
	for index := range days {
		date := today.AddDate(0, 0, index)
		slots := []api.Slot{}
		dayStart, dayEnd := s.getDayBounds(date)
		// Stepping through instants, not clock times, skips the hour that daylight saving time removes.
		for start := dayStart; start.Before(dayEnd); start = start.Add(slotDuration) {
			if start.After(now) && s.isSlotStart(start) {
				slots = append(slots, api.Slot{Start: start.UTC(), IsFree: isFree(start)})
			}
		}
		days[index] = api.AvailabilityDay{Date: openapi_types.Date{Time: date}, Slots: slots}
	}
	return days
}

// isSlotStart reports whether instant is on the quarter hour and the branch is open for the whole slot.
func (s schedule) isSlotStart(instant time.Time) bool {
	local := instant.In(s.branch.Location)
	hours := s.branch.GetHours(local)
	if hours == nil || !instant.Truncate(slotDuration).Equal(instant) {
		return false
	}
	// Zero-padded clock times sort as text, and the slot's last minute never wraps past 24:00.
	lastMinute := local.Add(slotDuration - time.Minute)
	return local.Format(clockLayout) >= hours.Open && lastMinute.Format(clockLayout) < hours.Close
}

// getLocalDate returns the branch's calendar date at instant, as midnight UTC.
func (s schedule) getLocalDate(instant time.Time) time.Time {
	year, month, day := instant.In(s.branch.Location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// getDayBounds returns the half-open interval that the calendar date covers at the branch.
func (s schedule) getDayBounds(date time.Time) (start, end time.Time) {
	year, month, day := date.Date()
	location := s.branch.Location
	return time.Date(year, month, day, 0, 0, 0, 0, location), time.Date(year, month, day+1, 0, 0, 0, 0, location)
}
