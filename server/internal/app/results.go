package app

import (
	"aclara.mx/server/internal/accesslog"
	"aclara.mx/server/internal/analyte"
	"aclara.mx/server/internal/doctorlink"
)

// Aliases give the embedded handlers distinct field names.
type (
	analyteHandler    = analyte.Handler
	doctorLinkHandler = doctorlink.Handler
	accessLogHandler  = accesslog.Handler
)

type resultArea struct {
	*analyteHandler
	*doctorLinkHandler
	*accessLogHandler
}

func (a *areas) wireResults(d *Dependencies) {
	links := doctorlink.NewService(d.DB, d.Now)
	a.resultArea = resultArea{
		analyteHandler:    analyte.NewHandler(d.DB, d.Catalog),
		doctorLinkHandler: doctorlink.NewHandler(links, d.Config.PublicURL),
		accessLogHandler:  accesslog.NewHandler(d.DB),
	}
	doctorlink.NewPages(links, d.Catalog, d.Bucket).RegisterRoutes(d.Router)
}
