package app

import (
	"time"

	"aclara.mx/server/internal/appointment"
)

type appointmentArea struct {
	*appointment.Handler
}

func (a *areas) wireAppointments(d *Dependencies) {
	service := appointment.NewService(d.DB, d.Catalog, d.Live, d.Now)
	a.appointmentArea = appointmentArea{appointment.NewHandler(service)}

	d.Jobs.Register(appointment.ReminderJobName, 30*time.Second, service.SendDueReminders)
}
