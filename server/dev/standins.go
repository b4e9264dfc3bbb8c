package main

import (
	"fmt"
	"maps"
	"net/http"
	"path/filepath"
	"slices"
	"strconv"
	"time"

	"github.com/alicebob/miniredis/v2"

	"aclara.mx/server/dev/fakepayment"
	"aclara.mx/server/dev/fakes3"
	"aclara.mx/server/dev/fakesmtp"
	"aclara.mx/server/internal/config"
)

// standIns runs the fake services. The application reaches them through its production clients.
type standIns struct {
	addresses     addresses
	dataDirectory string
	now           func() time.Time
	// mailbox is nil when SMTP_HOST names a real relay.
	mailbox       *fakesmtp.Server
	stopFunctions []func()
}

// startMissing starts each service whose address is unset, and adds its settings to environment.
func (s *standIns) startMissing(environment map[string]string) error {
	for variable, start := range map[string]func() (map[string]string, error){
		"REDIS_URL":            s.startRedis,
		"S3_ENDPOINT":          s.startS3,
		"SMTP_HOST":            s.startSMTP,
		"PAYMENT_PROVIDER_URL": s.startPaymentProvider,
	} {
		if environment[variable] != "" {
			continue
		}
		settings, err := start()
		if err != nil {
			return fmt.Errorf("start the stand-in for %s: %w", variable, err)
		}
		maps.Copy(environment, settings)
	}
	return nil
}

func (s *standIns) stopAll() {
	for _, stop := range slices.Backward(s.stopFunctions) {
		stop()
	}
}

func (s *standIns) startRedis() (map[string]string, error) {
	server, err := miniredis.Run()
	if err != nil {
		return nil, err
	}
	// miniredis expires keys only when told that time has passed.
	ticker := time.NewTicker(time.Second)
	go func() {
		for range ticker.C {
			server.FastForward(time.Second)
		}
	}()
	s.stopFunctions = append(s.stopFunctions, server.Close, ticker.Stop)
	return map[string]string{"REDIS_URL": "redis://" + server.Addr()}, nil
}

func (s *standIns) startS3() (map[string]string, error) {
	handler, err := fakes3.New(filepath.Join(s.dataDirectory, "s3"), s.now)
	if err != nil {
		return nil, err
	}
	return map[string]string{
		"S3_ENDPOINT":        s.addresses.getLocalURL(s3PortOffset),
		"S3_PUBLIC_ENDPOINT": s.addresses.getPublicURL(s3PortOffset),
		"S3_REGION":          fakes3.Region,
		"S3_BUCKET":          fakes3.Bucket,
		"S3_ACCESS_KEY":      fakes3.AccessKey,
		"S3_SECRET_KEY":      fakes3.SecretKey,
	}, s.serveHTTP(s3PortOffset, handler)
}

func (s *standIns) startSMTP() (map[string]string, error) {
	mailbox, err := fakesmtp.Start()
	if err != nil {
		return nil, err
	}
	s.mailbox = mailbox
	s.stopFunctions = append(s.stopFunctions, mailbox.Close)
	return map[string]string{"SMTP_HOST": loopbackHost, "SMTP_PORT": strconv.Itoa(mailbox.Port), "SMTP_TLS": config.SMTPNoTLS}, nil
}

func (s *standIns) startPaymentProvider() (map[string]string, error) {
	options := fakepayment.Options{
		APIKey:        "dev-payment-key-0123456789abcdef0123",
		WebhookSecret: "dev-webhook-secret-0123456789abcdef01",
		WebhookURL:    s.addresses.getLocalURL(apiPortOffset) + "/payments/webhook",
		PublicURL:     s.addresses.getPublicURL(paymentPortOffset),
		StateFile:     filepath.Join(s.dataDirectory, "payments.json"),
		Now:           s.now,
	}
	provider, err := fakepayment.New(options)
	if err != nil {
		return nil, err
	}
	return map[string]string{
		"PAYMENT_PROVIDER_URL":   s.addresses.getLocalURL(paymentPortOffset),
		"PAYMENT_API_KEY":        options.APIKey,
		"PAYMENT_WEBHOOK_SECRET": options.WebhookSecret,
	}, s.serveHTTP(paymentPortOffset, provider)
}

func (s *standIns) serveHTTP(portOffset int, handler http.Handler) error {
	listener, err := s.addresses.listen(portOffset)
	if err != nil {
		return err
	}
	server := &http.Server{Handler: handler, ReadHeaderTimeout: time.Minute}
	go func() { _ = server.Serve(listener) }()
	s.stopFunctions = append(s.stopFunctions, func() { _ = server.Close() })
	return nil
}
