package apitest

import (
	"net/http"

	"aclara.mx/server/internal/api"
)

// NewStudyInput returns an active blood study of 95.00 MXN that needs no fast.
func NewStudyInput(name string) api.StudyInput {
	return api.StudyInput{
		Name:           name,
		Category:       api.StudyCategoryBlood,
		Description:    "Estudio de prueba.",
		SampleType:     "Sangre",
		TurnaroundDays: 1,
		PriceMXN:       "95.00",
		Active:         true,
	}
}

// NewBranchInput returns an active branch in Mexico City that provides everything, every day from
// 07:00 to 19:00, with a slot capacity of 2.
func NewBranchInput(name string) api.BranchInput {
	hours := &api.DayHours{Open: "07:00", Close: "19:00"}
	return api.BranchInput{
		Name:     name,
		Lat:      19.3838,
		Lng:      -99.1652,
		Address:  "Av. Coyoacán 1025",
		City:     "Ciudad de México",
		TimeZone: "America/Mexico_City",
		Hours: api.WeeklyHours{
			Monday: hours, Tuesday: hours, Wednesday: hours, Thursday: hours, Friday: hours, Saturday: hours, Sunday: hours,
		},
		Services: []api.StudyCategory{
			api.StudyCategoryBlood, api.StudyCategoryUrine, api.StudyCategoryImaging,
			api.StudyCategoryCardiology, api.StudyCategoryGynecology, api.StudyCategoryPackages,
		},
		Phone:        "+525555500101",
		SlotCapacity: 2,
		Active:       true,
	}
}

// PublishStudy publishes NewStudyInput("Estudio " + studyID) after applying modify.
func (s *Server) PublishStudy(studyID string, modify ...func(*api.StudyInput)) api.StudyInput {
	s.t.Helper()
	input := NewStudyInput("Estudio " + studyID)
	for _, apply := range modify {
		apply(&input)
	}
	s.Lab.Put("/lab/studies/"+studyID, input).RequireStatus(http.StatusNoContent)
	return input
}

// PublishBranch publishes NewBranchInput("Sucursal " + branchID) after applying modify.
func (s *Server) PublishBranch(branchID string, modify ...func(*api.BranchInput)) api.BranchInput {
	s.t.Helper()
	input := NewBranchInput("Sucursal " + branchID)
	for _, apply := range modify {
		apply(&input)
	}
	s.Lab.Put("/lab/branches/"+branchID, input).RequireStatus(http.StatusNoContent)
	return input
}
