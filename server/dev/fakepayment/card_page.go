package fakepayment

import (
	_ "embed"
	"errors"
	"html/template"
	"log/slog"
	"net/http"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

//go:embed card_page.html
var cardPageSource string

var cardPageTemplate = template.Must(template.New("card page").Parse(cardPageSource))

type cardPage struct {
	Text       pageText
	Amount     string
	Reference  string
	ReturnURL  template.URL
	IsOpen     bool
	IsExpired  bool
	Form       cardForm
	FormErrors cardFormErrors
}

func (p *Provider) showCardPage(w http.ResponseWriter, r *http.Request) {
	p.renderCardPage(w, r, cardForm{}, cardFormErrors{})
}

func (p *Provider) submitCardPage(w http.ResponseWriter, r *http.Request) {
	form := readCardForm(r)
	formErrors := form.findErrors(p.options.Now())
	if formErrors == (cardFormErrors{}) {
		// A second submission shows the outcome of the first.
		if err := p.SubmitCard(r.PathValue("id"), form.getDigits()); err != nil && !errors.Is(err, errSessionClosed) {
			http.Error(w, err.Error(), http.StatusInternalServerError)
			return
		}
	}
	p.renderCardPage(w, r, form, formErrors)
}

func (p *Provider) renderCardPage(w http.ResponseWriter, r *http.Request, form cardForm, formErrors cardFormErrors) {
	current, exists := p.findSession(r.PathValue("id"))
	if !exists {
		http.NotFound(w, r)
		return
	}
	isOpen := current.acceptsCard(p.options.Now())
	centavos := current.Request.AmountCentavos
	page := cardPage{
		Text:       getPageText(current.Request.Locale),
		Amount:     message.NewPrinter(language.English).Sprintf("$%d.%02d", centavos/100, centavos%100),
		Reference:  current.Request.Reference,
		ReturnURL:  template.URL(current.Request.ReturnURL), //nolint:gosec // The authenticated merchant chose this app link.
		IsOpen:     isOpen,
		IsExpired:  !isOpen && current.Outcome == nil,
		Form:       form,
		FormErrors: formErrors,
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Cache-Control", "no-store")
	if err := cardPageTemplate.Execute(w, page); err != nil {
		slog.Warn("render the card page", "error", err)
	}
}
