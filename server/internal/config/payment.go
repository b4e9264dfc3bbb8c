package config

// Payment locates the payment provider. Its variables start with PAYMENT_.
type Payment struct{}

func (Payment) validate() error {
	return nil
}
