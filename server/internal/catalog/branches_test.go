package catalog_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/catalog"
)

func TestListBranches_OmitsInactiveBranches(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	s.PublishBranch("del-valle")
	s.PublishBranch("polanco", func(branch *api.BranchInput) { branch.Active = false })

	actual := apitest.Decode[[]api.Branch](s.Anonymous.Get("/branches"), http.StatusOK)

	require.Len(t, actual, 1)
	assert.Equal(t, "del-valle", actual[0].ID)
}

func TestPublishBranch_NormalizesThePhone(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	s.PublishBranch("del-valle", func(branch *api.BranchInput) { branch.Phone = "01 (55) 5550-0101" })

	actual := apitest.Decode[[]api.Branch](s.Anonymous.Get("/branches"), http.StatusOK)

	assert.Equal(t, "+525555500101", actual[0].Phone)
}

func TestPublishBranch_NamesTheInvalidField(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)

	for _, testCase := range []struct {
		expectedField string
		modify        func(*api.BranchInput)
	}{
		{"timeZone", func(branch *api.BranchInput) { branch.TimeZone = "America/Guadalajara" }},
		{"timeZone", func(branch *api.BranchInput) { branch.TimeZone = "Local" }},
		{"timeZone", func(branch *api.BranchInput) { branch.TimeZone = "" }},
		{"timeZone", func(branch *api.BranchInput) { branch.TimeZone = "posix/America/Tijuana" }},
		{"timeZone", func(branch *api.BranchInput) { branch.TimeZone = "America//Tijuana" }},
		{"hours.friday.close", func(branch *api.BranchInput) { branch.Hours.Friday = &api.DayHours{Open: "07:00", Close: "00:00"} }},
		{"phone", func(branch *api.BranchInput) { branch.Phone = "5550" }},
		{"city", func(branch *api.BranchInput) { branch.City = " " }},
		{"lat", func(branch *api.BranchInput) { branch.Lat, branch.Lng = branch.Lng, branch.Lat }},
	} {
		input := apitest.NewBranchInput("Del Valle")
		testCase.modify(&input)
		s.Lab.Put("/lab/branches/del-valle", input).RequireInvalid(testCase.expectedField)
	}
}

func TestGetHours_IsNilOnClosedDatesAndAbsentWeekdays(t *testing.T) {
	t.Parallel()
	monday := time.Date(2027, time.March, 8, 0, 0, 0, 0, time.UTC)
	expected := &api.DayHours{Open: "07:00", Close: "14:00"}
	branch := catalog.Branch{Branch: api.Branch{
		Hours:       api.WeeklyHours{Monday: expected},
		ClosedDates: []types.Date{{Time: monday.AddDate(0, 0, 7)}},
	}}

	assert.Equal(t, expected, branch.GetHours(monday))
	assert.Nil(t, branch.GetHours(monday.AddDate(0, 0, 1)))
	assert.Nil(t, branch.GetHours(monday.AddDate(0, 0, 7)))
}

func TestProvidesStudies_FollowsServicesExclusionsAndPackageContents(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	s.PublishStudy("glucosa")
	s.PublishStudy("cortisol")
	s.PublishStudy("radiografia", func(study *api.StudyInput) { study.Category = api.StudyCategoryImaging })
	s.PublishStudy("blood-package", asPackageOf("glucosa"))
	s.PublishStudy("excluded-package", asPackageOf("glucosa"))
	s.PublishStudy("imaging-package", asPackageOf("glucosa", "radiografia"))
	s.PublishBranch("roma", func(branch *api.BranchInput) {
		branch.Services = []api.StudyCategory{api.StudyCategoryBlood}
		branch.ExcludedStudyIds = []string{"cortisol", "excluded-package"}
	})
	snapshot := loadStore(t, s).GetSnapshot()
	branch, _ := snapshot.FindBranch("roma")

	for studyID, expected := range map[string]bool{
		"glucosa": true, "blood-package": true,
		"cortisol": false, "radiografia": false, "imaging-package": false, "excluded-package": false, "unknown": false,
	} {
		assert.Equal(t, expected, snapshot.ProvidesStudies(branch, []string{"glucosa", studyID}), studyID)
	}
}
