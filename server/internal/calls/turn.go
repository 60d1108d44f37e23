package calls

import (
	"crypto/hmac"
	"crypto/sha1"
	"encoding/base64"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/callsapi"
)

// TURNConfig locates the operator's coturn. Without URLs, calls between users are off.
type TURNConfig struct {
	URLs []string `env:"TURN_URLS"`
	// Secret is coturn's static-auth-secret.
	Secret        string        `env:"TURN_SECRET"`
	CredentialTTL time.Duration `env:"TURN_CREDENTIAL_TTL" envDefault:"1h"`
	// IsRelayOnly sends all audio through coturn, so that no user learns another's IP address.
	IsRelayOnly bool `env:"TURN_RELAY_ONLY"`
}

// IsEnabled reports whether a TURN server is configured.
func (c TURNConfig) IsEnabled() bool {
	return len(c.URLs) > 0
}

func (c TURNConfig) validateSettings() error {
	for _, url := range c.URLs {
		if !strings.HasPrefix(url, "turn:") && !strings.HasPrefix(url, "turns:") {
			return fmt.Errorf("TURN_URLS has url=%q, expected the scheme turn or turns", url)
		}
	}
	if c.IsEnabled() && (c.Secret == "" || c.CredentialTTL <= 0) {
		return errors.New("TURN_SECRET and a positive TURN_CREDENTIAL_TTL are required with TURN_URLS")
	}
	return nil
}

// issueConfiguration signs a credential in the format of coturn's use-auth-secret mode.
func (c TURNConfig) issueConfiguration(userID uuid.UUID, now time.Time) callsapi.IceConfiguration {
	configuration := callsapi.IceConfiguration{IceServers: []callsapi.IceServer{}, IceTransportPolicy: callsapi.IceTransportPolicyAll}
	if !c.IsEnabled() {
		return configuration
	}
	username := fmt.Sprintf("%d:%s", now.Add(c.CredentialTTL).Unix(), userID)
	mac := hmac.New(sha1.New, []byte(c.Secret))
	mac.Write([]byte(username))
	configuration.IceServers = []callsapi.IceServer{
		{URLs: c.URLs, Username: username, Credential: base64.StdEncoding.EncodeToString(mac.Sum(nil))},
	}
	if c.IsRelayOnly {
		configuration.IceTransportPolicy = callsapi.IceTransportPolicyRelay
	}
	return configuration
}
