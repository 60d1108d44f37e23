package app

import (
	"fmt"
	"log/slog"

	"tidewire/server/internal/auth"
	"tidewire/server/internal/calls"
	"tidewire/server/internal/chat"
	"tidewire/server/internal/files"
	"tidewire/server/internal/fx"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/envconfig"
	"tidewire/server/internal/platform/eventbus"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/loadshed"
	"tidewire/server/internal/platform/metrics"
	"tidewire/server/internal/realtime"
	"tidewire/server/internal/security"
	"tidewire/server/internal/users"
)

// minConnectionCount leaves connections for requests while jobs hold theirs.
const minConnectionCount = 8

// Config combines the settings of all packages. Each declares its variables and defaults in tags.
type Config struct {
	LogLevel slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	HTTP     httpapi.Config
	LoadShed loadshed.Config
	Metrics  metrics.Config
	Database database.Config
	EventBus eventbus.Config
	Realtime realtime.Config
	Users    users.Config
	Auth     auth.Config
	Calls    calls.Config
	Security security.Config
	Files    files.Config
	Chat     chat.Config
	FX       fx.Config
}

// LoadConfig parses environment. Its error names every missing or malformed variable.
func LoadConfig(environment map[string]string) (Config, error) {
	config, err := envconfig.Parse[Config](environment)
	if count := config.Database.MaxConnectionCount; err == nil && count < minConnectionCount {
		err = fmt.Errorf("DATABASE_MAX_CONNECTIONS=%d must be at least %d", count, minConnectionCount)
	}
	return config, err
}
