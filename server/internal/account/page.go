package account

import (
	"embed"
	"net/http"

	"github.com/gofiber/fiber/v3"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/auth"
	"aclara.mx/server/internal/httpserver"
	"aclara.mx/server/internal/normalize"
	"aclara.mx/server/internal/problem"
	"aclara.mx/server/internal/webpage"
)

//go:embed page.html
var pageFiles embed.FS

var pageTemplate = webpage.Parse(pageFiles, "page.html")

// The forms of the page, in order.
const (
	emailStep   = "email"
	codeStep    = "code"
	confirmStep = "confirm"
)

// pageState is what one rendering shows. The browser carries it between steps in hidden fields, so the
// page needs no cookie, and another site can forge no authenticated request.
type pageState struct {
	Text    pageText
	Step    string
	Email   string
	Token   string
	Summary api.DeletionSummary
	Error   string
}

// DeletionPage lets someone who no longer has the app delete their account, as Google Play requires.
type DeletionPage struct {
	service *Service
	codes   *auth.Codes
	tokens  *auth.Tokens
}

// NewDeletionPage returns a DeletionPage.
func NewDeletionPage(service *Service, codes *auth.Codes, tokens *auth.Tokens) *DeletionPage {
	return &DeletionPage{service: service, codes: codes, tokens: tokens}
}

// RegisterRoutes adds the page and its three forms under /delete-account.
func (p *DeletionPage) RegisterRoutes(router fiber.Router) {
	router.Get("/delete-account", showEmailForm)
	router.Post("/delete-account", p.sendCode)
	router.Post("/delete-account/verify", p.verifyCode)
	router.Post("/delete-account/confirm", p.deleteAccount)
}

func showEmailForm(c fiber.Ctx) error {
	return renderForm(c, pageState{Step: emailStep}, nil)
}

func (p *DeletionPage) sendCode(c fiber.Ctx) error {
	email, err := normalize.Email("email", c.FormValue("email"))
	if err == nil {
		err = p.codes.Send(c.Context(), auth.PurposeAccountDeletion, email, webpage.GetLocale(c))
	}
	if err != nil {
		return renderForm(c, pageState{Step: emailStep, Email: c.FormValue("email")}, err)
	}
	return renderForm(c, pageState{Step: codeStep, Email: email}, nil)
}

// verifyCode is the first step that reveals whether the account exists, and only to the address's owner.
func (p *DeletionPage) verifyCode(c fiber.Ctx) error {
	email, err := normalize.Email("email", c.FormValue("email"))
	if err != nil {
		return renderForm(c, pageState{Step: emailStep}, err)
	}
	code, err := normalize.Code("code", c.FormValue("code"))
	if err == nil {
		_, err = p.codes.Redeem(c.Context(), auth.PurposeAccountDeletion, email, code)
	}
	if err != nil {
		return renderForm(c, pageState{Step: codeStep, Email: email}, err)
	}

	state, err := p.prepareConfirmation(c, email)
	if err != nil {
		return renderForm(c, pageState{Step: emailStep, Email: email}, err)
	}
	return renderForm(c, state, nil)
}

func (p *DeletionPage) prepareConfirmation(c fiber.Ctx, email string) (state pageState, err error) {
	patientID, err := p.service.FindAccountID(c.Context(), email)
	if err != nil {
		return state, err
	}
	state = pageState{Step: confirmStep, Email: email}
	if state.Summary, err = p.service.GetDeletionSummary(c.Context(), patientID); err != nil {
		return state, err
	}
	state.Token, err = p.tokens.IssueDeletionToken(patientID)
	return state, err
}

func (p *DeletionPage) deleteAccount(c fiber.Ctx) error {
	patientID, err := p.tokens.VerifyDeletionToken(c.FormValue("token"))
	if err != nil {
		return renderForm(c, pageState{Step: emailStep}, err)
	}
	// A second tap finds the account gone, which is the outcome that it asked for.
	if err := p.service.DeleteAccount(c.Context(), patientID); err != nil && !problem.HasCode(err, api.ErrorCodeUnauthorized) {
		return renderForm(c, pageState{Step: emailStep}, err)
	}
	locale := webpage.GetLocale(c)
	text := pageTexts[locale]
	return webpage.RenderMessage(c, http.StatusOK, locale, text.DeletedTitle, text.Deleted, text.Kept)
}

// renderForm shows a step, with failure explained above its field if it is not nil.
func renderForm(c fiber.Ctx, state pageState, failure error) error {
	locale, status := webpage.GetLocale(c), http.StatusOK
	state.Text = pageTexts[locale]
	if failure != nil {
		described := httpserver.RecordError(c, failure)
		status, state.Error = described.Status, state.Text.describeError(described)
	}
	return pageTemplate.Render(c, status, webpage.Page{Locale: locale, Title: state.Text.Title, Data: state})
}
