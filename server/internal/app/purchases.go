package app

type purchaseArea struct{}

func (a *areas) wirePurchases(d *Dependencies) {
	a.purchaseArea = purchaseArea{}
}
