package app_test

import (
	"net/http"
	"testing"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/config"
)

func TestDatabaseOutage_Answers503AndSignsNobodyOut(t *testing.T) {
	t.Parallel()
	proxy := apitest.NewProxy(t)
	server := apitest.New(t, proxy.ConfigureDatabase)
	ana := server.NewPatient()
	refresh := api.RefreshRequest{RefreshToken: ana.RefreshToken}

	proxy.SetState(apitest.ProxyDown)
	for _, response := range []*apitest.Response{
		ana.Get("/me"),
		ana.Get("/orders/order-1"),
		server.Anonymous.Post("/auth/refresh", refresh),
		server.Anonymous.Post("/auth/request-code", api.SignInCodeRequest{Email: ana.Email}),
	} {
		response.RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	}
	proxy.SetState(apitest.ProxyUp)

	ana.Get("/me").RequireStatus(http.StatusOK)
	server.Anonymous.Post("/auth/refresh", refresh).RequireStatus(http.StatusOK)
}

func TestDatabaseOutage_FailsReadinessButNotLiveness(t *testing.T) {
	t.Parallel()
	proxy := apitest.NewProxy(t)
	server := apitest.New(t, proxy.ConfigureDatabase)
	server.Anonymous.Get("/readyz").RequireStatus(http.StatusOK)

	proxy.SetState(apitest.ProxyDown)

	server.Anonymous.Get("/readyz").RequireStatus(http.StatusServiceUnavailable)
	server.Anonymous.Get("/healthz").RequireStatus(http.StatusOK)
}

func TestRedisOutage_DoesNotStopAReplicaFromStartingAndServing(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	server.Redis.Close()

	replica := server.StartReplica(func(settings *config.Config) { settings.RunJobs = true })

	ana := replica.NewPatient()
	replica.PublishOrder(ana).GetAs(ana.Client)
	ana.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	replica.Anonymous.Get("/readyz").RequireStatus(http.StatusOK)
}
