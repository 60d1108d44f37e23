// Command dev runs the server with fake gateways, sample data and control routes under /dev.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/gofiber/fiber/v3/middleware/cors"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/dev/fakes"
	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/app"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/database/maintenance"
	"tidewire/server/internal/platform/jobs"
	"tidewire/server/internal/platform/logging"
	"tidewire/server/migrations"
)

var defaultEnvironment = map[string]string{
	"DATABASE_URL":                   "postgres:///tidewire_dev",
	"DATABASE_MAX_CONNECTIONS":       "10",
	"FILES_DIRECTORY":                "../.cache/files",
	"LOG_LEVEL":                      "warn",
	"AUTH_SECRET":                    "auth-secret-of-the-dev-server-only",
	"PIN_PEPPER":                     "pin-pepper-of-the-dev-server-only",
	"CODES_PER_IP_PER_HOUR":          "10000",
	"CODES_PER_DESTINATION_PER_HOUR": "100",
	"SESSION_IDLE_TIMEOUT":           "87600h",
	"SUPPORT_CONTACT":                "help@example.com",
}

type options struct {
	shouldSeed          bool
	isDatabaseTemporary bool
	usersPath           string
}

// devServer is the app together with its fakes.
type devServer struct {
	options options
	app     *app.App
	clock   *fakes.Clock
	inbox   *fakes.Inbox
	push    fakes.PushRelay

	provider *fakeprovider.Provider

	phoneGateway *devPhoneGateway
}

func main() {
	var parsed options
	flag.BoolVar(&parsed.shouldSeed, "seed", true, "create the sample data if it is missing")
	flag.BoolVar(&parsed.isDatabaseTemporary, "temporary-database", false, "create a new database, and drop it on exit")
	flag.StringVar(&parsed.usersPath, "users", "../dev/test-users.json", "path of the sample users")
	flag.Parse()
	if err := runServer(parsed); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(options options) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	config, err := loadConfig()
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", config.HTTP.Address)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	if options.isDatabaseTemporary {
		if err := createTemporaryDatabase(ctx, config.Database); err != nil {
			return err
		}
	}
	db, err := openOrCreateDatabase(ctx, config.Database)
	if err != nil {
		return err
	}
	defer func() {
		err = errors.Join(err, db.Close())
		if options.isDatabaseTemporary {
			err = errors.Join(err, runMaintenance(context.WithoutCancel(ctx), config.Database, maintenance.DropDatabase))
		}
	}()

	// A signal takes effect after the set-up, so that it cannot leave half of the sample data.
	server, err := newDevServer(context.WithoutCancel(ctx), options, config, db)
	if err != nil {
		return err
	}
	fmt.Printf("Tidewire dev server: http://%s\n", listener.Addr())
	return server.app.Serve(ctx, listener)
}

func loadConfig() (app.Config, error) {
	environment := env.ToMap(os.Environ())
	for name, value := range defaultEnvironment {
		if environment[name] == "" {
			environment[name] = value
		}
	}
	return app.LoadConfig(environment)
}

func newDevServer(ctx context.Context, options options, config app.Config, db *database.DB) (server *devServer, err error) {
	if err := db.Migrate(ctx, migrations.Files); err != nil {
		return nil, err
	}
	server = &devServer{options: options, clock: fakes.NewOffsetClock()}
	server.inbox = fakes.NewInbox(server.clock)
	if server.phoneGateway, err = startPhoneGateway(&config.Calls); err != nil {
		return nil, err
	}
	gateways := app.Gateways{
		Phone: server.phoneGateway,
		Email: server.inbox,
		SMS:   server.inbox,
		Push:  &server.push,
	}
	if gateways.Provider, err = server.startProvider(); err != nil {
		return nil, err
	}
	logger := logging.NewLogger(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: config.LogLevel}))
	if server.app, err = app.New(config, gateways, db, server.clock, logger, cors.New()); err != nil {
		return nil, err
	}
	server.registerControlRoutes()
	server.connectProvider()
	server.app.Jobs.AddJobs(jobs.Job{Name: "refresh_sample_rates", Schedule: "@every 10m", Run: server.refreshRates})

	if err := fixtures.CreateStaffToken(ctx, server.app); err != nil {
		return nil, err
	}
	if options.shouldSeed {
		if err := server.seedDatabase(ctx); err != nil {
			return nil, err
		}
	}
	return server, server.refreshRates(ctx)
}

func (s *devServer) refreshRates(ctx context.Context) error {
	return fixtures.RefreshRates(ctx, s.app)
}
