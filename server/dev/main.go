// Command dev runs the server for development, with sample data and an in-process stand-in for each
// service whose address is not set. Only PostgreSQL has to be real.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"path/filepath"
	"strconv"
	"sync/atomic"
	"syscall"
	"time"
	_ "time/tzdata"

	"github.com/gofiber/fiber/v3"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"

	"aclara.mx/server/dev/devdb"
	"aclara.mx/server/dev/sample"
	"aclara.mx/server/internal/app"
	"aclara.mx/server/internal/config"
	"aclara.mx/server/internal/database"
)

const dataRoot = ".dev-data"

func main() {
	isEphemeral := flag.Bool("ephemeral", false, "use a new database and data directory, and remove both on exit")
	flag.Parse()
	if err := runServer(*isEphemeral); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(isEphemeral bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	now := func() time.Time { return time.Now().UTC() }

	addresses, err := readAddresses()
	if err != nil {
		return err
	}
	// Listening first stops a second instance before it touches the first one's data.
	listener, err := addresses.listen(apiPortOffset)
	if err != nil {
		return err
	}

	target, err := devdb.FromEnvironment()
	if err != nil {
		return err
	}
	if isEphemeral {
		// The name repeats for a port, so a run that was killed is cleaned up by the next.
		target = target.WithName("aclara_ephemeral_" + strconv.Itoa(addresses.apiPort))
		if err := removeData(ctx, target); err != nil {
			return err
		}
		defer func() { _ = removeData(context.WithoutCancel(ctx), target) }()
	}
	if err := prepareData(ctx, target); err != nil {
		return err
	}

	environment := buildEnvironment(addresses, target)
	fakes := &standIns{addresses: addresses, dataDirectory: getDataDirectory(target), now: now}
	defer fakes.stopAll()
	if err := fakes.startMissing(environment); err != nil {
		return err
	}
	settings, err := config.Parse(environment)
	if err != nil {
		return err
	}
	return serveApplication(ctx, settings, listener, fakes)
}

func serveApplication(ctx context.Context, settings config.Config, listener net.Listener, fakes *standIns) error {
	db, err := database.Open(settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer database.Close(db)
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}

	var hasSamples atomic.Bool
	application, err := app.New(ctx, app.Options{
		Config:     settings,
		DB:         db,
		Logger:     slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		Now:        fakes.now,
		BcryptCost: bcrypt.DefaultCost,
		Middleware: []fiber.Handler{delayReadiness(&hasSamples)},
	})
	if err != nil {
		return err
	}
	localURL := fakes.addresses.getLocalURL(apiPortOffset)
	registerAccountRoutes(application, fakes.mailbox)
	registerOrderRoutes(application, sample.NewClient(localURL).WithLabKey(settings.LabAPIKeys[0]))

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return application.Run(ctx, listener) })
	group.Go(func() error {
		if err := sample.Load(ctx, db, localURL, settings.LabAPIKeys[0], fakes.now()); err != nil && ctx.Err() == nil {
			return err
		}
		hasSamples.Store(true)
		printSummary(settings)
		return nil
	})
	return group.Wait()
}

// delayReadiness fails the health routes until the sample data is complete.
func delayReadiness(hasSamples *atomic.Bool) fiber.Handler {
	return func(c fiber.Ctx) error {
		if !hasSamples.Load() && (c.Path() == "/readyz" || c.Path() == "/healthz") {
			return c.Status(http.StatusServiceUnavailable).SendString("loading sample data")
		}
		return c.Next()
	}
}

func getDataDirectory(target devdb.Database) string {
	return filepath.Join(dataRoot, target.Name)
}

func prepareData(ctx context.Context, target devdb.Database) error {
	isNew, err := target.CreateIfMissing(ctx)
	if err != nil {
		return err
	}
	if isNew {
		// These files belong to an earlier database of the same name.
		if err := os.RemoveAll(getDataDirectory(target)); err != nil {
			return err
		}
	}
	return os.MkdirAll(getDataDirectory(target), 0o700)
}

func removeData(ctx context.Context, target devdb.Database) error {
	if err := target.Drop(ctx); err != nil {
		return err
	}
	return os.RemoveAll(getDataDirectory(target))
}

func printSummary(settings config.Config) {
	fmt.Printf(`
Aclara development server
  API          %[1]s
  Lab key      X-API-Key: %[2]s
  Test login   %[3]s has the sample history; any other address starts empty
  Sign-in code %[1]s/dev/mailbox?to=%[3]s
  Folio        %[4]s with access code %[5]s

`, settings.PublicURL, settings.LabAPIKeys[0], sample.AnaEmail, sample.GuestFolio, sample.AccessCode)
}
