package app

type orderArea struct{}

func (a *areas) wireOrders(d *Dependencies) {
	a.orderArea = orderArea{}
}
