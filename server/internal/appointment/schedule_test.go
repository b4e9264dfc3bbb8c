package appointment

import (
	"testing"
	"time"

	openapi_types "github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/catalog"
)

func parseInstant(t *testing.T, text string) time.Time {
	t.Helper()
	instant, err := time.Parse(time.RFC3339Nano, text)
	require.NoError(t, err)
	return instant
}

func newDailySchedule(t *testing.T, timeZone, openTime, closeTime string) schedule {
	t.Helper()
	location, err := time.LoadLocation(timeZone)
	require.NoError(t, err)
	day := &api.DayHours{Open: openTime, Close: closeTime}
	hours := api.WeeklyHours{Monday: day, Tuesday: day, Wednesday: day, Thursday: day, Friday: day, Saturday: day, Sunday: day}
	return schedule{&catalog.Branch{Branch: api.Branch{Hours: hours}, Location: location}}
}

func isAlwaysFree(time.Time) bool { return true }

// listSlotStarts returns the slots of date as UTC timestamps, as seen on 2027-03-10.
func listSlotStarts(t *testing.T, branchSchedule schedule, date string) []string {
	t.Helper()
	starts := []string{}
	for _, day := range branchSchedule.listDays(parseInstant(t, "2027-03-10T18:00:00Z"), isAlwaysFree) {
		for _, slot := range day.Slots {
			if day.Date.String() == date {
				starts = append(starts, slot.Start.Format(time.RFC3339))
			}
		}
	}
	return starts
}

func TestListDays_FollowsDaylightSavingTimeInTijuana(t *testing.T) {
	tijuana := newDailySchedule(t, "America/Tijuana", "07:00", "07:15")

	assert.Equal(t, []string{"2027-03-13T15:00:00Z"}, listSlotStarts(t, tijuana, "2027-03-13"))
	assert.Equal(t, []string{"2027-03-15T14:00:00Z"}, listSlotStarts(t, tijuana, "2027-03-15"))
}

func TestListDays_KeepsOneOffsetInMexicoCity(t *testing.T) {
	mexicoCity := newDailySchedule(t, "America/Mexico_City", "07:00", "07:15")

	assert.Equal(t, []string{"2027-03-13T13:00:00Z"}, listSlotStarts(t, mexicoCity, "2027-03-13"))
	assert.Equal(t, []string{"2027-04-08T13:00:00Z"}, listSlotStarts(t, mexicoCity, "2027-04-08"))
}

func TestListDays_SkipsTheHourThatDaylightSavingTimeRemoves(t *testing.T) {
	tijuana := newDailySchedule(t, "America/Tijuana", "00:00", "24:00")

	assert.Len(t, listSlotStarts(t, tijuana, "2027-03-13"), 24*4)
	assert.Len(t, listSlotStarts(t, tijuana, "2027-03-14"), 23*4)
}

func TestListDays_KeepsOnlyWholeSlotsOnTheQuarterHour(t *testing.T) {
	branchSchedule := newDailySchedule(t, "UTC", "07:10", "07:59")

	expected := []string{"2027-03-11T07:15:00Z", "2027-03-11T07:30:00Z"}
	assert.Equal(t, expected, listSlotStarts(t, branchSchedule, "2027-03-11"))
}

func TestListDays_OmitsSlotsThatHaveStarted(t *testing.T) {
	branchSchedule := newDailySchedule(t, "UTC", "17:00", "18:30")

	assert.Equal(t, []string{"2027-03-10T18:15:00Z"}, listSlotStarts(t, branchSchedule, "2027-03-10"))
}

func TestListDays_HasNoSlotsOnAClosedDate(t *testing.T) {
	branchSchedule := newDailySchedule(t, "America/Tijuana", "07:00", "19:00")
	branchSchedule.branch.ClosedDates = []openapi_types.Date{{Time: parseInstant(t, "2027-03-15T00:00:00Z")}}

	assert.Empty(t, listSlotStarts(t, branchSchedule, "2027-03-15"))
	assert.Len(t, listSlotStarts(t, branchSchedule, "2027-03-14"), 12*4)
}

func TestListDays_HasNoSlotsOnAWeekdayWithoutHours(t *testing.T) {
	branchSchedule := newDailySchedule(t, "America/Mexico_City", "07:00", "19:00")
	branchSchedule.branch.Hours.Sunday = nil

	assert.Empty(t, listSlotStarts(t, branchSchedule, "2027-03-14"))
}

func TestListDays_CoversTodayAtTheBranchAndTheNext30Days(t *testing.T) {
	tijuana := newDailySchedule(t, "America/Tijuana", "07:00", "19:00")

	days := tijuana.listDays(parseInstant(t, "2027-03-11T07:30:00Z"), isAlwaysFree)

	assert.Equal(t, "2027-03-10", days[0].Date.String())
	assert.Equal(t, "2027-04-09", days[len(days)-1].Date.String())
}

func TestIsBookable_AcceptsExactlyTheListedSlots(t *testing.T) {
	tijuana := newDailySchedule(t, "America/Tijuana", "06:30", "24:00")
	now := parseInstant(t, "2027-03-10T18:05:00Z")
	isListed := map[int64]bool{}
	for _, day := range tijuana.listDays(now, isAlwaysFree) {
		for _, slot := range day.Slots {
			isListed[slot.Start.Unix()] = true
		}
	}

	rapid.Check(t, func(t *rapid.T) {
		stepCount := rapid.IntRange(-300, 33*24*12).Draw(t, "stepCount")
		instant := now.Add(time.Duration(stepCount) * 5 * time.Minute)
		assert.Equal(t, isListed[instant.Unix()], tijuana.isBookable(instant, now))
	})
}
