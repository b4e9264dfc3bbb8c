package fakepayment

import (
	"bytes"
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"aclara.mx/server/internal/payment"
)

const webhookTimeout = 10 * time.Second

// Close cancels the webhooks that are not yet due.
func (p *Provider) Close() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, timer := range p.webhookTimers {
		timer.Stop()
	}
}

// scheduleWebhook requires p.mutex. It never retries, since the server must survive a lost event.
func (p *Provider) scheduleWebhook(sessionID string, delay time.Duration) {
	if p.options.WebhookURL == "" {
		return
	}
	p.webhookTimers = append(p.webhookTimers, time.AfterFunc(delay, func() {
		if err := p.sendWebhook(sessionID); err != nil {
			slog.Warn("send the payment webhook", "error", err)
		}
	}))
}

func (p *Provider) sendWebhook(sessionID string) error {
	ctx, cancel := context.WithTimeout(context.Background(), webhookTimeout)
	defer cancel()

	body := fmt.Appendf(nil, `{"sessionId":%q}`, sessionID)
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, p.options.WebhookURL, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set(payment.SignatureHeader, payment.SignWebhook(p.options.WebhookSecret, body, p.options.Now()))

	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusNoContent {
		return fmt.Errorf("the server answered status %d", response.StatusCode)
	}
	return nil
}
