//go:build interop

// Package interop_test runs the production gateways against SIPp, coturn and Kannel on loopback.
package interop_test

import (
	"context"
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/gateways/telephony/telephonytest"
)

// startProcess runs program in directory until the test ends, and returns its exit result.
func startProcess(t *testing.T, directory, program string, arguments ...string) <-chan error {
	t.Helper()
	output, err := os.Create(filepath.Join(directory, program+".output"))
	require.NoError(t, err)
	ctx, kill := context.WithCancel(context.Background())
	t.Cleanup(kill)
	command := exec.CommandContext(ctx, findProgram(t, program), arguments...)
	command.Dir, command.Stdout, command.Stderr = directory, output, output
	require.NoError(t, command.Start())

	exited := make(chan error, 1)
	go func() {
		exited <- command.Wait()
		close(exited)
	}()
	t.Cleanup(func() {
		kill()
		exitErr := <-exited
		require.NoError(t, output.Close())
		if t.Failed() {
			t.Logf("program=%s exit=%v output:\n%s", program, exitErr, readFile(t, output.Name()))
		}
	})
	return exited
}

// findProgram also looks in /usr/sbin, where Debian installs Kannel and which a user's PATH omits.
func findProgram(t *testing.T, program string) string {
	t.Helper()
	path, err := exec.LookPath(program)
	if err != nil {
		path, err = exec.LookPath(filepath.Join("/usr/sbin", program))
	}
	require.NoError(t, err, "program=%s is missing: these tests need the packages sip-tester, coturn and kannel", program)
	return path
}

func waitForTCPPort(t *testing.T, port int) {
	t.Helper()
	require.Eventually(t, func() bool {
		connection, err := net.Dial("tcp", fmt.Sprintf("127.0.0.1:%d", port))
		return err == nil && connection.Close() == nil
	}, telephonytest.Timeout, 50*time.Millisecond, "port=%d is not listening", port)
}

func readFile(t *testing.T, path string) string {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return string(content)
}
