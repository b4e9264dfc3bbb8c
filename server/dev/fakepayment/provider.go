// Package fakepayment is a stand-in for the payment provider: its protocol and its hosted card page.
package fakepayment

import (
	"crypto/rand"
	"encoding/json"
	"log/slog"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"aclara.mx/server/internal/payment"
)

// Options configures a Provider.
type Options struct {
	APIKey        string
	WebhookSecret string
	// WebhookURL receives an event when a session settles. When empty, no event is sent.
	WebhookURL string
	// PublicURL is the provider's address as a phone sees it. When empty, the request's host is used.
	PublicURL string
	// StateFile keeps sessions across restarts. When empty, they are kept in memory.
	StateFile string
	Now       func() time.Time
}

// Provider is an http.Handler that serves the provider's API and card page.
type Provider struct {
	http.Handler
	options       Options
	isUnavailable atomic.Bool

	mutex         sync.Mutex
	sessions      map[string]session
	webhookTimers []*time.Timer
}

// New returns a Provider with the sessions of options.StateFile.
func New(options Options) (*Provider, error) {
	sessions, err := loadSessions(options.StateFile)
	if err != nil {
		return nil, err
	}
	provider := &Provider{options: options, sessions: sessions}

	mux := http.NewServeMux()
	mux.HandleFunc("POST /sessions", provider.guardAPI(provider.createSession))
	mux.HandleFunc("GET /sessions/{id}", provider.guardAPI(provider.getStatus))
	mux.HandleFunc("GET /pay/{id}", provider.showCardPage)
	mux.HandleFunc("POST /pay/{id}", provider.submitCardPage)
	provider.Handler = mux
	return provider, nil
}

// SetUnavailable makes the API answer 503, as during an outage.
func (p *Provider) SetUnavailable(isUnavailable bool) {
	p.isUnavailable.Store(isUnavailable)
}

func (p *Provider) guardAPI(next http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		switch {
		case p.isUnavailable.Load():
			http.Error(w, "the provider is unavailable", http.StatusServiceUnavailable)
		case r.Header.Get("Authorization") != "Bearer "+p.options.APIKey:
			http.Error(w, "the API key is invalid", http.StatusUnauthorized)
		default:
			next(w, r)
		}
	}
}

func (p *Provider) createSession(w http.ResponseWriter, r *http.Request) {
	var request payment.SessionRequest
	if err := json.NewDecoder(r.Body).Decode(&request); err != nil || request.Currency != "MXN" || request.ReturnURL == "" {
		http.Error(w, "the body must be a session request in MXN with a returnUrl", http.StatusBadRequest)
		return
	}
	id := "ps_" + rand.Text()
	p.mutex.Lock()
	err := p.saveSession(id, session{Request: request})
	p.mutex.Unlock()
	if err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}

	publicURL := p.options.PublicURL
	if publicURL == "" {
		publicURL = "http://" + r.Host
	}
	writeJSON(w, http.StatusCreated, payment.Session{ID: id, URL: publicURL + "/pay/" + id})
}

func (p *Provider) getStatus(w http.ResponseWriter, r *http.Request) {
	current, exists := p.findSession(r.PathValue("id"))
	if !exists {
		http.NotFound(w, r)
		return
	}
	writeJSON(w, http.StatusOK, current.getStatus(p.options.Now()))
}

func writeJSON(w http.ResponseWriter, statusCode int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(statusCode)
	if err := json.NewEncoder(w).Encode(body); err != nil {
		slog.Warn("write the payment provider's response", "error", err)
	}
}
