package app

type notificationArea struct{}

func (a *areas) wireNotifications(d *Dependencies) {
	a.notificationArea = notificationArea{}
}
