package order

import (
	"slices"
	"time"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/notification"
)

// progressStatuses lists the normal course of a study, in order.
var progressStatuses = []api.StudyStatus{
	api.StudyStatusRegistered,
	api.StudyStatusSampleTaken,
	api.StudyStatusInProcess,
	api.StudyStatusValidated,
	api.StudyStatusDelivered,
}

var progressEvents = map[api.StudyStatus]api.NotificationEvent{
	api.StudyStatusSampleTaken: api.NotificationEventSampleTaken,
	api.StudyStatusInProcess:   api.NotificationEventInProcess,
}

var interruptionEvents = map[api.StudyStatus]api.NotificationEvent{
	api.StudyStatusSampleRejected: api.NotificationEventSampleRejected,
	api.StudyStatusCancelled:      api.NotificationEventStudyCancelled,
}

// buildNotifications returns what the owner of current must be told about the change from previous.
func buildNotifications(previous, current *Order, now time.Time) []notification.Entry {
	if current.PatientID == nil {
		return nil
	}
	if !previous.isOwnedBy(*current.PatientID) {
		// A new owner has seen none of the earlier revisions.
		previous = &Order{}
	}

	var entries []notification.Entry
	addEntry := func(event api.NotificationEvent, studyID string) {
		entries = append(entries, notification.Entry{
			PatientID:  *current.PatientID,
			Event:      event,
			TargetRef:  current.ID,
			StudyID:    studyID,
			PersonName: current.PersonName,
			CreatedAt:  now,
		})
	}

	// Progress is told once per order, so that an order of ten studies does not fill the inbox.
	if progress := getFurthestProgress(current); progress > getFurthestProgress(previous) {
		if event, ok := progressEvents[progressStatuses[progress]]; ok {
			addEntry(event, "")
		}
	}
	for _, study := range previous.Studies {
		if study.IsReady() && !current.findStudy(study.StudyID).IsReady() {
			addEntry(api.NotificationEventResultWithdrawn, study.StudyID)
		}
	}
	for _, study := range current.Studies {
		if event, ok := getStudyEvent(previous.findStudy(study.StudyID), study); ok {
			addEntry(event, study.StudyID)
		}
	}
	return entries
}

func getStudyEvent(previous, current Study) (api.NotificationEvent, bool) {
	switch {
	case isCorrection(previous, current):
		return api.NotificationEventResultCorrected, true
	case current.IsReady() && !previous.IsReady():
		return api.NotificationEventResultReady, true
	case current.Status == previous.Status:
		return "", false
	default:
		event, ok := interruptionEvents[current.Status]
		return event, ok
	}
}

// getFurthestProgress returns the highest index in progressStatuses that any study has ever reached.
func getFurthestProgress(order *Order) int {
	furthestIndex := 0
	for _, study := range order.Studies {
		for _, change := range study.StatusHistory {
			furthestIndex = max(furthestIndex, slices.Index(progressStatuses, change.Status))
		}
	}
	return furthestIndex
}
