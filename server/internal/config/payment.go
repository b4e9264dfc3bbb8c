package config

import "errors"

// Payment locates the payment provider.
type Payment struct {
	ProviderURL   string `env:"PROVIDER_URL,notEmpty"`
	APIKey        string `env:"API_KEY,notEmpty"`
	WebhookSecret string `env:"WEBHOOK_SECRET,notEmpty"`
}

func (p Payment) validate() error {
	return errors.Join(
		validateURL("PAYMENT_PROVIDER_URL", p.ProviderURL),
		validateSecrets("PAYMENT_WEBHOOK_SECRET", p.WebhookSecret),
	)
}
