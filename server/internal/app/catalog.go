package app

type catalogArea struct{}

func (a *areas) wireCatalog(d *Dependencies) {
	a.catalogArea = catalogArea{}
}
