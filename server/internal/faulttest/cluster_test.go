//go:build faults

package faulttest

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"aclara.mx/server/dev/fakepayment"
	"aclara.mx/server/dev/fakes3"
	"aclara.mx/server/dev/fakesmtp"
	"aclara.mx/server/dev/sample"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/config"
	"aclara.mx/server/internal/database"
)

const (
	replicaCount = 2
	waitTimeout  = 3 * time.Minute
	pollInterval = 50 * time.Millisecond
)

// cluster is two replicas, a Redis server of their own and a stand-in for each other service.
type cluster struct {
	t *testing.T
	// db does not pass through databaseProxy.
	db          *gorm.DB
	databaseURL string
	// The replicas reach each service through its proxy. File links and card pages bypass them.
	databaseProxy, storageProxy, smtpProxy, paymentProxy *apitest.Proxy

	mailbox  *fakesmtp.Server
	payments *fakepayment.Provider
	labKey   string

	redisPort    string
	redis        *exec.Cmd
	replicaPorts [replicaCount]string
	replicas     [replicaCount]*exec.Cmd
	binaryPath   string
	variables    map[string]any
	logFile      *os.File
}

func startCluster(t *testing.T) *cluster {
	c := &cluster{
		t: t, binaryPath: apitest.BuildServer(t), labKey: apitest.GenerateSecret(), redisPort: apitest.FindFreePort(t),
		replicaPorts:  [replicaCount]string{apitest.FindFreePort(t), apitest.FindFreePort(t)},
		databaseURL:   apitest.CreateDatabase(t).GetURL(),
		databaseProxy: apitest.NewProxy(t), storageProxy: apitest.NewProxy(t), smtpProxy: apitest.NewProxy(t), paymentProxy: apitest.NewProxy(t),
	}
	var err error
	c.db, err = database.Open(c.databaseURL, 2)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(c.db)) })
	c.logFile, err = os.Create(filepath.Join(t.TempDir(), "cluster.log"))
	require.NoError(t, err)
	t.Cleanup(c.reportErrorLogs)

	proxied := config.Config{DatabaseURL: c.databaseURL}
	c.databaseProxy.ConfigureDatabase(&proxied)
	c.variables = map[string]any{
		"HOST":                       "127.0.0.1",
		"METRICS_ADDRESS":            "127.0.0.1:0",
		"PUBLIC_URL":                 c.getReplicaURL(0),
		"RATE_LIMIT_EXEMPT_NETWORKS": "127.0.0.0/8",
		"DATABASE_URL":               proxied.DatabaseURL,
		"DATABASE_MAX_CONNECTIONS":   patientCount + 2,
		"REDIS_URL":                  "redis://127.0.0.1:" + c.redisPort,
		"TOKEN_SECRETS":              apitest.GenerateSecret(),
		"CODE_SECRETS":               apitest.GenerateSecret(),
		"LAB_API_KEYS":               c.labKey,
	}
	c.startStandIns()
	c.startRedis()
	for index := range replicaCount {
		c.startReplica(index)
	}
	return c
}

func (c *cluster) startStandIns() {
	t := c.t
	var err error
	c.mailbox, err = fakesmtp.Start()
	require.NoError(t, err)
	t.Cleanup(c.mailbox.Close)
	c.variables["SMTP_HOST"], c.variables["SMTP_PORT"] = "127.0.0.1", c.smtpProxy.Listen("tcp", fmt.Sprint("127.0.0.1:", c.mailbox.Port)).Port
	c.variables["SMTP_TLS"], c.variables["SMTP_FROM"] = config.SMTPNoTLS, "Aclara <no-responder@aclara.example>"

	objects, err := fakes3.New("", time.Now)
	require.NoError(t, err)
	store := httptest.NewServer(objects)
	t.Cleanup(store.Close)
	c.variables["S3_ENDPOINT"], c.variables["S3_PUBLIC_ENDPOINT"] = listenForHTTP(c.storageProxy, store), store.URL
	c.variables["S3_REGION"], c.variables["S3_BUCKET"] = fakes3.Region, fakes3.Bucket
	c.variables["S3_ACCESS_KEY"], c.variables["S3_SECRET_KEY"] = fakes3.AccessKey, fakes3.SecretKey

	// The provider never retries a webhook, so a fault of the first replica loses some.
	options := fakepayment.Options{
		APIKey: apitest.GenerateSecret(), WebhookSecret: apitest.GenerateSecret(), WebhookURL: c.getReplicaURL(0) + "/payments/webhook", Now: time.Now,
	}
	c.payments, err = fakepayment.New(options)
	require.NoError(t, err)
	t.Cleanup(c.payments.Close)
	provider := httptest.NewServer(c.payments)
	t.Cleanup(provider.Close)
	c.variables["PAYMENT_PROVIDER_URL"] = listenForHTTP(c.paymentProxy, provider)
	c.variables["PAYMENT_API_KEY"], c.variables["PAYMENT_WEBHOOK_SECRET"] = options.APIKey, options.WebhookSecret
}

// listenForHTTP returns the URL that leads to target through proxy.
func listenForHTTP(proxy *apitest.Proxy, target *httptest.Server) string {
	return "http://" + proxy.Listen("tcp", target.Listener.Addr().String()).String()
}

func (c *cluster) getReplicaURL(index int) string {
	return "http://127.0.0.1:" + c.replicaPorts[index]
}

// startReplica names the replica's database connections after its index.
func (c *cluster) startReplica(index int) {
	command := exec.Command(c.binaryPath)
	command.Env = append(os.Environ(), "PORT="+c.replicaPorts[index], fmt.Sprint("PGAPPNAME=", index))
	for name, value := range c.variables {
		command.Env = append(command.Env, fmt.Sprintf("%s=%v", name, value))
	}
	c.replicas[index] = c.startProcess(command)
	c.waitUntil("the replica is ready", func() bool {
		return sample.NewClient(c.getReplicaURL(index)).Call(c.t.Context(), http.MethodGet, "/readyz", nil, nil) == nil
	})
}

func (c *cluster) startRedis() {
	c.redis = c.startProcess(exec.Command("redis-server", "--bind", "127.0.0.1", "--port", c.redisPort, "--save", "", "--dir", c.t.TempDir()))
	c.waitUntil("Redis is ready", func() bool { return exec.Command("redis-cli", "-p", c.redisPort, "PING").Run() == nil })
}

func (c *cluster) startProcess(command *exec.Cmd) *exec.Cmd {
	command.Stdout, command.Stderr = c.logFile, c.logFile
	require.NoError(c.t, command.Start())
	c.t.Cleanup(func() { killProcess(command) })
	return command
}

// killProcess sends SIGKILL, and does nothing to a process that has ended.
func killProcess(command *exec.Cmd) {
	_ = command.Process.Kill()
	_ = command.Wait()
}

func (c *cluster) runCommand(name string, args ...string) {
	output, err := exec.Command(name, args...).CombinedOutput()
	require.NoError(c.t, err, "%s: %s", name, output)
}

func (c *cluster) waitUntil(description string, condition func() bool) {
	c.t.Helper()
	require.Eventually(c.t, condition, waitTimeout, pollInterval, "timeout waiting until %s", description)
}

func (c *cluster) readLogs() string {
	content, err := os.ReadFile(c.logFile.Name())
	require.NoError(c.t, err)
	return string(content)
}

func (c *cluster) reportErrorLogs() {
	for line := range strings.Lines(c.readLogs()) {
		if c.t.Failed() && !strings.Contains(line, `"level":"INFO"`) {
			c.t.Log(strings.TrimSpace(line))
		}
	}
	assert.NoError(c.t, c.logFile.Close())
}
