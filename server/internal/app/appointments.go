package app

type appointmentArea struct{}

func (a *areas) wireAppointments(d *Dependencies) {
	a.appointmentArea = appointmentArea{}
}
