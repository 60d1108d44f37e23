//go:build faults

package faults_test

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"path/filepath"
	"regexp"
	"strconv"
	"syscall"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/app"
	"tidewire/server/internal/gateways/provider"
	"tidewire/server/internal/imports"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
)

const (
	userPIN             = "246810"
	initialBalanceMinor = 1_000_000_00
)

type serverInstance struct {
	*process
	metricsAddress string
}

// deployment is a set of production servers on one database, NATS server and files directory.
type deployment struct {
	t         *testing.T
	postgres  *postgresCluster
	nats      *process
	instances []serverInstance
	provider  *fakeprovider.Provider
	client    *apiClient
	// fixtureApp creates users and reads results. It serves no requests and runs no jobs.
	fixtureApp *app.App
}

type testUser struct {
	id     uuid.UUID
	token  string
	cardID uuid.UUID
}

func startDeployment(t *testing.T, postgres *postgresCluster, filesDirectory string, instanceCount int) *deployment {
	t.Helper()
	d := &deployment{t: t, postgres: postgres, nats: newProcess(t, "nats", syscall.SIGKILL), client: newAPIClient(t)}
	d.nats.arguments = []string{filepath.Join(programDirectory, "nats-server"), "--addr", "127.0.0.1", "--port", d.nats.getPort()}
	d.nats.start()
	var err error
	d.provider, err = fakeprovider.Start(clock.System{})
	require.NoError(t, err)
	t.Cleanup(d.provider.Close)

	providerConfig := d.provider.GetClientConfig()
	environment := []string{
		"DATABASE_URL=" + postgres.getURL(),
		"FILES_DIRECTORY=" + filesDirectory,
		"AUTH_SECRET=auth-secret-of-the-fault-tests-only",
		"PIN_PEPPER=pin-pepper-of-the-fault-tests-only",
		"PIN_HASH_MEMORY_KIB=8",
		"PIN_HASH_ITERATIONS=1",
		"PROVIDER_URL=" + providerConfig.URL,
		"PROVIDER_API_KEY=" + providerConfig.APIKey,
		"PROVIDER_WEBHOOK_SECRET=" + providerConfig.WebhookSecret,
		"LOG_LEVEL=warn",
	}
	for index := range instanceCount {
		instance := serverInstance{newProcess(t, fmt.Sprint("server ", index), syscall.SIGKILL), findFreeAddress(t)}
		instance.arguments = []string{filepath.Join(programDirectory, "server")}
		instance.environment = append([]string{
			"HTTP_ADDRESS=" + instance.address, "METRICS_ADDRESS=" + instance.metricsAddress, "NATS_URL=nats://" + d.nats.address,
		}, environment...)
		instance.start()
		d.instances = append(d.instances, instance)
		d.client.addresses = append(d.client.addresses, instance.address)
	}
	d.fixtureApp = newFixtureApp(t, environment, providerConfig)
	d.provider.Connect("http://127.0.0.1/card-form", func(signature string, body []byte) {
		// A failed webhook is not repeated, so the status lookup must resolve its payment.
		_, _ = d.client.sendRequest(t.Context(), apiRequest{
			method: http.MethodPost, path: "/provider/webhooks", headers: map[string]string{provider.HeaderSignature: signature}, body: body,
		})
	})
	return d
}

func newFixtureApp(t *testing.T, environment []string, providerConfig provider.Config) *app.App {
	t.Helper()
	config, err := app.LoadConfig(env.ToMap(environment))
	require.NoError(t, err)
	db, err := database.Open(t.Context(), config.Database)
	require.NoError(t, err)
	t.Cleanup(func() { _ = db.Close() }) // The test may have killed the cluster.
	providerClient, err := provider.NewClient(providerConfig)
	require.NoError(t, err)
	application, err := app.New(config, app.Gateways{Provider: providerClient}, db, clock.System{}, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, application.Shutdown(context.Background())) })
	return application
}

// createUsers also loads the rates, the country rule and the biller that the users pay.
func (d *deployment) createUsers(userCount int) []testUser {
	t, ctx := d.t, d.t.Context()
	t.Helper()
	require.NoError(t, fixtures.RefreshRates(ctx, d.fixtureApp))
	for name, content := range map[string]string{
		"country-rules": "country,currency,time_zone,topup_methods,cashout_methods,daily_limit,fee_percent\nDE,EUR,Europe/Berlin,card,card,1000000,0.5",
		"billers":       "code,name,category,country,currency,min_amount,max_amount,fields\nB1,Nordwind,gas,DE,EUR,1,1000,account_number:digits:4:4:Account:Konto",
	} {
		_, err := d.fixtureApp.Imports.ImportFile(ctx, name, []byte(content), imports.Options{})
		require.NoError(t, err)
	}
	users := make([]testUser, userCount)
	for index := range users {
		user, err := fixtures.RegisterUniqueUser(ctx, d.fixtureApp, authapi.Registration{DisplayName: fmt.Sprint("User ", index), Pin: userPIN})
		require.NoError(t, err)
		require.NoError(t, fixtures.DepositMoney(ctx, d.fixtureApp, user.Profile.ID, money.New(money.EUR, initialBalanceMinor)))
		card, err := fixtures.LinkCard(ctx, d.fixtureApp, d.provider, user.Profile.ID, fakeprovider.CardVisa, time.Now().AddDate(2, 0, 0))
		require.NoError(t, err)
		users[index] = testUser{id: user.Profile.ID, token: user.Token, cardID: card.ID}
	}
	return users
}

// readMetric returns the value of one series, or 0 if the instance does not have it.
func (d *deployment) readMetric(instance serverInstance, series string) float64 {
	d.t.Helper()
	body, err := d.client.sendRequestTo(d.t.Context(), instance.metricsAddress, apiRequest{method: http.MethodGet, path: "/metrics"})
	require.NoError(d.t, err)
	match := regexp.MustCompile(`(?m)^` + regexp.QuoteMeta(series) + ` (.+)$`).FindSubmatch(body)
	if match == nil {
		return 0
	}
	value, err := strconv.ParseFloat(string(match[1]), 64)
	require.NoError(d.t, err)
	return value
}

func queryRows[Row any](d *deployment, query string) []Row {
	d.t.Helper()
	var rows []Row
	require.NoError(d.t, d.fixtureApp.DB.Conn(d.t.Context()).Raw(query).Find(&rows).Error)
	return rows
}
