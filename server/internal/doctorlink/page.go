package doctorlink

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"net/http"

	"github.com/gofiber/fiber/v3"

	"aclara.mx/server/internal/accesslog"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/file"
	"aclara.mx/server/internal/httpserver"
	"aclara.mx/server/internal/storage"
	"aclara.mx/server/internal/webpage"
)

const pagePathPrefix = "/r/"

//go:embed templates
var templateFiles embed.FS

var (
	coverTemplate   = webpage.Parse(templateFiles, "templates/cover.html")
	resultsTemplate = webpage.Parse(templateFiles, "templates/results.html", "templates/results.css")
)

// Pages serves what the holder of a link sees. Every request checks the link again.
type Pages struct {
	service *Service
	catalog *catalog.Store
	bucket  *storage.Bucket
}

// NewPages returns Pages.
func NewPages(service *Service, catalogStore *catalog.Store, bucket *storage.Bucket) *Pages {
	return &Pages{service: service, catalog: catalogStore, bucket: bucket}
}

// RegisterRoutes adds the routes. Results need a POST, which link previews and crawlers never send.
func (p *Pages) RegisterRoutes(router fiber.Router) {
	router.Get(pagePathPrefix+":token", p.requireLink(p.renderCover))
	router.Post(pagePathPrefix+":token", p.requireLink(p.renderResults))
	router.Get(pagePathPrefix+":token/files/:key", p.requireLink(p.sendFile))
}

// requireLink answers every kind of invalid link with the same page, and any other failure with another.
func (p *Pages) requireLink(handle func(fiber.Ctx, sharedOrder) error) fiber.Handler {
	return func(c fiber.Ctx) error {
		shared, err := p.service.findSharedOrder(c.Context(), c.Params("token"))
		if err == nil {
			err = handle(c, shared)
		}
		if err == nil {
			return nil
		}
		locale := webpage.GetLocale(c)
		text := pageTexts[locale]
		if errors.Is(err, errLinkUnavailable) {
			return webpage.RenderMessage(c, http.StatusNotFound, locale, text.UnavailableTitle, text.UnavailableReason, text.UnavailableNextStep)
		}
		return webpage.RenderMessage(c, httpserver.RecordError(c, err).Status, locale, text.FailureTitle, text.FailureNextStep)
	}
}

func (p *Pages) renderCover(c fiber.Ctx, _ sharedOrder) error {
	locale := webpage.GetLocale(c)
	text := pageTexts[locale]
	return coverTemplate.Render(c, http.StatusOK, webpage.Page{Locale: locale, Title: text.Title, Data: text})
}

func (p *Pages) renderResults(c fiber.Ctx, shared sharedOrder) error {
	snapshot, err := p.catalog.GetSnapshotWith(c.Context(), shared.LinkStudyIDs, shared.BranchID)
	if err != nil {
		return err
	}
	if err := p.recordOpening(c.Context(), shared); err != nil {
		return err
	}
	locale := webpage.GetLocale(c)
	view := buildResultsView(shared, snapshot, locale, pagePathPrefix+c.Params("token")+"/files/")
	return resultsTemplate.Render(c, http.StatusOK, webpage.Page{Locale: locale, Title: view.Text.Title, Data: view})
}

// sendFile relays the object instead of redirecting to it, since a presigned URL would outlive a
// revocation.
func (p *Pages) sendFile(c fiber.Ctx, shared sharedOrder) error {
	if !shared.hasFile(c.Params("key")) {
		return errLinkUnavailable
	}
	objectKey := file.GetObjectKey(c.Params("key"))
	object, err := p.bucket.Head(c.Context(), objectKey)
	if err != nil {
		return fmt.Errorf("read shared file: %w", err)
	}
	if err := p.recordOpening(c.Context(), shared); err != nil {
		return err
	}
	c.Set(fiber.HeaderContentType, object.ContentType)
	extension := fileExtensions[api.FileContentType(object.ContentType)]
	c.Set(fiber.HeaderContentDisposition, fmt.Sprintf(`inline; filename="Aclara-%s%s"`, shared.Folio, extension))
	c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
	c.Set(fiber.HeaderXRobotsTag, "noindex, nofollow")
	// The body is sent after the handler returns, which cancels the request's context.
	body := p.bucket.NewChunkReader(context.WithoutCancel(c.Context()), objectKey, object.ByteCount)
	return c.SendStream(body, int(object.ByteCount))
}

var fileExtensions = map[api.FileContentType]string{
	api.FileContentTypeApplicationPdf: ".pdf",
	api.FileContentTypeImageJpeg:      ".jpg",
	api.FileContentTypeImagePng:       ".png",
}

func (p *Pages) recordOpening(ctx context.Context, shared sharedOrder) error {
	return accesslog.Record(p.service.db.WithContext(ctx), accesslog.Opening{
		OrderID: shared.ID, Viewer: api.ViewerDoctorLink, ViewerID: shared.LinkID, OpenedAt: p.service.now(),
	})
}
