package main

import (
	"log/slog"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestServer_DependsOnNoDevOrTestPackage(t *testing.T) {
	t.Parallel()
	output, err := exec.CommandContext(t.Context(), "go", "list", "-buildvcs=false", "-deps", ".").Output()
	require.NoError(t, err)
	importPaths := strings.Fields(string(output))

	require.Contains(t, importPaths, "tidewire/server/internal/app")
	for _, importPath := range importPaths {
		require.NotRegexp(t, `^tidewire/server/(dev(/.*)?|.*test)$`, importPath)
	}
}

func TestCreateGateways_LeavesUnconfiguredGatewaysNil(t *testing.T) {
	t.Parallel()
	gateways, err := createGateways(map[string]string{"SMTP_HOST": ""}, slog.Default())

	require.NoError(t, err)
	require.Zero(t, gateways)
}

func TestCreateGateways_NamesMissingVariable(t *testing.T) {
	t.Parallel()
	_, err := createGateways(map[string]string{"SMTP_HOST": "127.0.0.1"}, slog.Default())

	require.ErrorContains(t, err, "SMTP_FROM")
}
