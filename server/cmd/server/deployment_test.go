//go:build integration

package main

import (
	"bytes"
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/dev/fakepayment"
	"aclara.mx/server/dev/fakesmtp"
	"aclara.mx/server/dev/sample"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/config"
	"aclara.mx/server/internal/storage"
)

const (
	waitTimeout  = time.Minute
	pollInterval = 50 * time.Millisecond
)

// deployment is the built binary, running on real PostgreSQL, Redis and S3 servers. The test provides
// the SMTP and payment endpoints.
type deployment struct {
	url, metricsURL string
	anonymous, lab  *sample.Client
	mailbox         *fakesmtp.Server
	payments        *fakepayment.Provider
}

func startDeployment(t *testing.T) deployment {
	apiPort, metricsPort, labKey := apitest.FindFreePort(t), apitest.FindFreePort(t), apitest.GenerateSecret()
	d := deployment{url: "http://127.0.0.1:" + apiPort, metricsURL: "http://127.0.0.1:" + metricsPort}
	d.anonymous = sample.NewClient(d.url)
	d.lab = d.anonymous.WithLabKey(labKey)

	var err error
	d.mailbox, err = fakesmtp.Start()
	require.NoError(t, err)
	t.Cleanup(d.mailbox.Close)
	paymentOptions := fakepayment.Options{APIKey: apitest.GenerateSecret(), WebhookSecret: apitest.GenerateSecret(), WebhookURL: d.url + "/payments/webhook", Now: time.Now}
	d.payments, err = fakepayment.New(paymentOptions)
	require.NoError(t, err)
	provider := httptest.NewServer(d.payments)
	t.Cleanup(provider.Close)
	bucket := createBucket(t)

	startProcess(t, apitest.BuildServer(t), map[string]any{
		"HOST":                   "127.0.0.1",
		"PORT":                   apiPort,
		"METRICS_ADDRESS":        "127.0.0.1:" + metricsPort,
		"PUBLIC_URL":             d.url,
		"DATABASE_URL":           apitest.CreateEmptyDatabase(t),
		"REDIS_URL":              requireVariable(t, "TEST_REDIS_URL"),
		"TOKEN_SECRETS":          apitest.GenerateSecret(),
		"CODE_SECRETS":           apitest.GenerateSecret(),
		"LAB_API_KEYS":           labKey,
		"S3_ENDPOINT":            bucket.Endpoint,
		"S3_BUCKET":              bucket.Bucket,
		"S3_ACCESS_KEY":          bucket.AccessKey,
		"S3_SECRET_KEY":          bucket.SecretKey,
		"SMTP_HOST":              "127.0.0.1",
		"SMTP_PORT":              d.mailbox.Port,
		"SMTP_TLS":               config.SMTPNoTLS,
		"SMTP_FROM":              "Aclara <no-responder@aclara.example>",
		"PAYMENT_PROVIDER_URL":   provider.URL,
		"PAYMENT_API_KEY":        paymentOptions.APIKey,
		"PAYMENT_WEBHOOK_SECRET": paymentOptions.WebhookSecret,
	})
	require.Eventually(t, func() bool {
		return d.anonymous.Call(t.Context(), http.MethodGet, "/readyz", nil, nil) == nil
	}, waitTimeout, pollInterval, "the server did not become ready")
	return d
}

// startProcess runs binary until the test ends, and then requires a clean exit on SIGTERM.
func startProcess(t *testing.T, binary string, variables map[string]any) {
	var output bytes.Buffer
	command := exec.CommandContext(t.Context(), binary)
	command.Stdout, command.Stderr = &output, &output
	command.Cancel = func() error { return command.Process.Signal(syscall.SIGTERM) }
	command.WaitDelay = waitTimeout
	command.Env = os.Environ()
	for name, value := range variables {
		command.Env = append(command.Env, fmt.Sprintf("%s=%v", name, value))
	}
	require.NoError(t, command.Start())
	t.Cleanup(func() {
		// Wait returns the context's error even for exit code 0.
		_ = command.Wait()
		assert.Zero(t, command.ProcessState.ExitCode())
		assert.NotContains(t, output.String(), `"level":"ERROR"`)
		if t.Failed() {
			t.Log(output.String())
		}
	})
}

func createBucket(t *testing.T) config.S3 {
	settings := config.S3{
		Endpoint:  requireVariable(t, "TEST_S3_ENDPOINT"),
		AccessKey: requireVariable(t, "TEST_S3_ACCESS_KEY"),
		SecretKey: requireVariable(t, "TEST_S3_SECRET_KEY"),
		Region:    "us-east-1",
		Bucket:    "aclara-test-" + strings.ToLower(rand.Text()),
	}
	client := storage.NewClient(settings, settings.Endpoint)
	_, err := client.CreateBucket(t.Context(), &s3.CreateBucketInput{Bucket: &settings.Bucket})
	require.NoError(t, err)
	t.Cleanup(func() {
		ctx := context.Background()
		objects, err := client.ListObjectsV2(ctx, &s3.ListObjectsV2Input{Bucket: &settings.Bucket})
		require.NoError(t, err)
		for _, object := range objects.Contents {
			_, err = client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &settings.Bucket, Key: object.Key})
			require.NoError(t, err)
		}
		_, err = client.DeleteBucket(ctx, &s3.DeleteBucketInput{Bucket: &settings.Bucket})
		require.NoError(t, err)
	})
	return settings
}

func requireVariable(t *testing.T, name string) string {
	value := os.Getenv(name)
	require.NotEmpty(t, value, "the integration tests need %s", name)
	return value
}
