// Package webpage renders the server's few HTML pages in one layout. Pages run no script and load
// nothing from a third party.
package webpage

import (
	"bytes"
	"crypto/rand"
	"embed"
	"fmt"
	"html/template"
	"io/fs"

	"github.com/gofiber/fiber/v3"
	"golang.org/x/text/language"

	"aclara.mx/server/internal/api"
)

//go:embed layout.html layout.css message.html
var layoutFiles embed.FS

var (
	messageTemplate = Parse(layoutFiles, "message.html")
	languageMatcher = language.NewMatcher([]language.Tag{language.Spanish, language.English})
)

// Page is the input of one rendering. Templates receive it as their dot.
type Page struct {
	Locale api.Locale
	// Title is the heading and the browser tab's name, so it must hold no patient data.
	Title string
	Data  any
}

// Template is a page inside the layout.
type Template struct {
	template *template.Template
}

// Parse reads embedded files that define a "content" template and optionally a "styles" template of
// CSS rules. It panics on a syntax error, so call it from a package-level variable.
func Parse(files fs.FS, patterns ...string) *Template {
	layout := template.Must(template.ParseFS(layoutFiles, "layout.html", "layout.css"))
	return &Template{template: template.Must(layout.ParseFS(files, patterns...))}
}

// Render writes the page with its security headers.
func (t *Template) Render(c fiber.Ctx, status int, page Page) error {
	nonce := rand.Text()
	var body bytes.Buffer
	err := t.template.ExecuteTemplate(&body, "layout.html", struct {
		Page  Page
		Nonce string
	}{page, nonce})
	if err != nil {
		return fmt.Errorf("render page: %w", err)
	}

	c.Set(fiber.HeaderContentSecurityPolicy, fmt.Sprintf(
		"default-src 'none'; style-src 'nonce-%s'; img-src 'self' data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
		nonce))
	// A page's URL can be a credential, so it must reach neither another site nor a search engine.
	c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
	c.Set(fiber.HeaderXRobotsTag, "noindex, nofollow")
	c.Set(fiber.HeaderXFrameOptions, "DENY")
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderContentType, fiber.MIMETextHTMLCharsetUTF8)
	return c.Status(status).Send(body.Bytes())
}

// RenderMessage writes a page that consists of a title and paragraphs.
func RenderMessage(c fiber.Ctx, status int, locale api.Locale, title string, paragraphs ...string) error {
	return messageTemplate.Render(c, status, Page{Locale: locale, Title: title, Data: paragraphs})
}

// GetLocale returns the language of the "lang" query parameter, else the browser's, else Spanish.
func GetLocale(c fiber.Ctx) api.Locale {
	if locale := api.Locale(c.Query("lang")); locale.Valid() {
		return locale
	}
	_, index := language.MatchStrings(languageMatcher, c.Get(fiber.HeaderAcceptLanguage))
	return []api.Locale{api.LocaleEs, api.LocaleEn}[index]
}
