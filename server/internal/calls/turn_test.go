package calls

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/callsapi"
)

func TestIssueConfiguration_SignsExpiryAndUser(t *testing.T) {
	t.Parallel()
	config := TURNConfig{URLs: []string{"turn:127.0.0.1:3478"}, Secret: "turn-secret", CredentialTTL: time.Hour}

	actual := config.issueConfiguration(uuid.Nil, time.Unix(1_800_000_000, 0))

	expected := callsapi.IceServer{
		URLs:       []string{"turn:127.0.0.1:3478"},
		Username:   "1800003600:00000000-0000-0000-0000-000000000000",
		Credential: "a4Ib0KaIN4WGTbtZDvWsd6p7Nhk=",
	}
	require.Equal(t, []callsapi.IceServer{expected}, actual.IceServers)
}

func TestValidateSettings_RejectsSTUNURL(t *testing.T) {
	t.Parallel()

	require.ErrorContains(t, TURNConfig{URLs: []string{"stun:127.0.0.1"}}.validateSettings(), "scheme turn or turns")
}

func TestValidateSettings_RequiresSecret(t *testing.T) {
	t.Parallel()

	require.ErrorContains(t, TURNConfig{URLs: []string{"turn:127.0.0.1"}, CredentialTTL: time.Hour}.validateSettings(), "TURN_SECRET")
}
