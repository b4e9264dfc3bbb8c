package notification

import "aclara.mx/server/internal/api"

var typeByEvent = map[api.NotificationEvent]api.NotificationType{
	api.NotificationEventSampleTaken:            api.NotificationTypeStatus,
	api.NotificationEventInProcess:              api.NotificationTypeStatus,
	api.NotificationEventSampleRejected:         api.NotificationTypeStatus,
	api.NotificationEventStudyCancelled:         api.NotificationTypeStatus,
	api.NotificationEventResultReady:            api.NotificationTypeResultReady,
	api.NotificationEventResultCorrected:        api.NotificationTypeResultReady,
	api.NotificationEventResultWithdrawn:        api.NotificationTypeResultReady,
	api.NotificationEventReminderDayBefore:      api.NotificationTypeReminder,
	api.NotificationEventReminderTwoHoursBefore: api.NotificationTypeReminder,
	api.NotificationEventReminderFasting:        api.NotificationTypeReminder,
	api.NotificationEventPaymentConfirmed:       api.NotificationTypePayment,
	api.NotificationEventPaymentRefunded:        api.NotificationTypePayment,
}
