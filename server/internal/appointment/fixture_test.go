package appointment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

const slotDuration = 15 * time.Minute

var (
	firstSlot  = apitest.TomorrowSlot
	secondSlot = firstSlot.Add(slotDuration)
)

// fixture is a server with two fasting studies, one branch whose slots have a capacity of 1, and a patient.
type fixture struct {
	*apitest.Server
	ana *apitest.Patient
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.New(t)
	server.PublishStudy("glucosa", func(study *api.StudyInput) { study.FastingHours = new(8) })
	server.PublishStudy("perfil-lipidos", func(study *api.StudyInput) { study.FastingHours = new(12) })
	server.PublishBranch("del-valle", withCapacity(1))
	return fixture{Server: server, ana: server.NewPatient()}
}

func withCapacity(capacity int) func(*api.BranchInput) {
	return func(branch *api.BranchInput) { branch.SlotCapacity = capacity }
}

func newInput(personID uuid.UUID, slotStart time.Time) api.AppointmentInput {
	return api.AppointmentInput{ForPersonID: personID, BranchID: "del-valle", StudyIds: []string{"glucosa"}, SlotStart: slotStart}
}

func buildPath(appointment api.Appointment) string {
	return "/appointments/" + appointment.ID.String()
}

func (f fixture) bookSlot(slotStart time.Time) api.Appointment {
	return f.ana.BookAppointment(newInput(f.ana.ID, slotStart))
}

// bookForAnotherPatient fills a slot of the branch.
func (f fixture) bookForAnotherPatient(slotStart time.Time) {
	other := f.NewPatient()
	other.BookAppointment(newInput(other.ID, slotStart))
}

func (f fixture) getAppointment(appointment api.Appointment) api.Appointment {
	return apitest.Decode[api.Appointment](f.ana.Get(buildPath(appointment)), http.StatusOK)
}

func (f fixture) sendReschedule(appointment api.Appointment, slotStart time.Time) *apitest.Response {
	return f.ana.Patch(buildPath(appointment), api.RescheduleInput{SlotStart: slotStart})
}

func (f fixture) recordAttendance(appointment api.Appointment, status api.Attendance) *apitest.Response {
	return f.Lab.Put("/lab"+buildPath(appointment)+"/attendance", api.AttendanceInput{Status: status})
}

func (f fixture) listIDs(query string) []uuid.UUID {
	ids := []uuid.UUID{}
	for _, appointment := range apitest.Decode[api.AppointmentPage](f.ana.Get("/appointments"+query), http.StatusOK).Items {
		ids = append(ids, appointment.ID)
	}
	return ids
}

// listLabDay returns the branch's appointments on the day of firstSlot.
func (f fixture) listLabDay() []api.LabAppointment {
	response := f.Lab.Get("/lab/appointments?branchId=del-valle&date=2027-03-02&limit=100")
	return apitest.Decode[api.LabAppointmentPage](response, http.StatusOK).Items
}

func (f fixture) listFullSlots() []time.Time {
	fullSlots := []time.Time{}
	for _, day := range apitest.Decode[api.Availability](f.Anonymous.Get("/branches/del-valle/availability"), http.StatusOK).Days {
		for _, slot := range day.Slots {
			if !slot.IsFree {
				fullSlots = append(fullSlots, slot.Start)
			}
		}
	}
	return fullSlots
}
