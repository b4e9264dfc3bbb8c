package payment

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"
)

const (
	// requestTimeout leaves time to answer within the app's own 10-second timeout.
	requestTimeout       = 5 * time.Second
	maxResponseByteCount = 64 << 10
)

// HTTPGateway is the production PaymentGateway.
type HTTPGateway struct {
	baseURL string
	apiKey  string
	client  *http.Client
}

// NewHTTPGateway returns a client of the provider at baseURL.
func NewHTTPGateway(baseURL, apiKey string) *HTTPGateway {
	return &HTTPGateway{
		baseURL: strings.TrimRight(baseURL, "/"),
		apiKey:  apiKey,
		client:  &http.Client{Timeout: requestTimeout},
	}
}

// CreateSession implements PaymentGateway.
func (g *HTTPGateway) CreateSession(ctx context.Context, request SessionRequest) (Session, error) {
	body, err := json.Marshal(request)
	if err != nil {
		return Session{}, fmt.Errorf("encode payment session: %w", err)
	}
	var session Session
	if err := g.sendRequest(ctx, http.MethodPost, "/sessions", body, &session); err != nil {
		return Session{}, fmt.Errorf("create payment session: %w", err)
	}
	if session.ID == "" || !isWebURL(session.URL) {
		return Session{}, errors.New("create payment session: the response needs an id and an http(s) url")
	}
	return session, nil
}

// GetStatus implements PaymentGateway.
func (g *HTTPGateway) GetStatus(ctx context.Context, sessionID string) (Status, error) {
	var status Status
	if err := g.sendRequest(ctx, http.MethodGet, "/sessions/"+url.PathEscape(sessionID), nil, &status); err != nil {
		return Status{}, fmt.Errorf("get payment status: %w", err)
	}
	switch status.State {
	case StatePending, StatePaid, StateDeclined, StateExpired:
		return status, nil
	default:
		return Status{}, fmt.Errorf("get payment status: unknown state %q", status.State)
	}
}

func (g *HTTPGateway) sendRequest(ctx context.Context, method, path string, body []byte, result any) error {
	request, err := http.NewRequestWithContext(ctx, method, g.baseURL+path, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+g.apiKey)
	request.Header.Set("Content-Type", "application/json")

	response, err := g.client.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()

	if response.StatusCode != http.StatusOK && response.StatusCode != http.StatusCreated {
		return fmt.Errorf("the provider answered status %d", response.StatusCode)
	}
	return json.NewDecoder(io.LimitReader(response.Body, maxResponseByteCount)).Decode(result)
}

func isWebURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "https" || parsed.Scheme == "http")
}
