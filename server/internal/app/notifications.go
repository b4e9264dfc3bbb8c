package app

import (
	"context"
	"time"

	"aclara.mx/server/internal/live"
	"aclara.mx/server/internal/notification"
)

type notificationArea struct {
	*notification.Handler
}

func (a *areas) wireNotifications(d *Dependencies) {
	a.notificationArea = notificationArea{notification.NewHandler(notification.NewService(d.DB, d.Now))}
	d.Jobs.Register(notification.EmailJobName, 10*time.Second, notification.NewEmailer(d.DB, d.Mail, d.Now).SendDueEmails)

	sockets := live.NewSockets(d.Live, d.Sessions.VerifyAccessToken, d.Config.MaxSockets, d.Now)
	sockets.RegisterRoutes(d.Router)
	d.addWorker(func(ctx context.Context) {
		<-ctx.Done()
		sockets.CloseAll()
	})
}
