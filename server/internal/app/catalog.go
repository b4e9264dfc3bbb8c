package app

import "aclara.mx/server/internal/catalog"

type catalogArea struct {
	*catalog.Handler
}

func (a *areas) wireCatalog(d *Dependencies) {
	a.catalogArea = catalogArea{catalog.NewHandler(d.Catalog, d.Now)}
}
