//go:build faults

// Package faults_test runs cmd/server with its own PostgreSQL cluster and NATS server on loopback,
// and kills, overloads and restores them.
package faults_test

import (
	"fmt"
	"log"
	"math/rand/v2"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	startTimeout    = time.Minute
	pollInterval    = 20 * time.Millisecond
	outputTailBytes = 2500
)

// lastPort stays below the ephemeral range, so that no outgoing connection takes the port of a
// killed process.
var lastPort = 15_000 + rand.IntN(15_000)

// programDirectory holds the programs server and nats-server.
var programDirectory string

func TestMain(m *testing.M) {
	if err := runWithPrograms(m); err != nil {
		log.Fatal(err)
	}
}

func runWithPrograms(m *testing.M) (err error) {
	if programDirectory, err = os.MkdirTemp("", "tidewire-programs-"); err != nil {
		return err
	}
	defer os.RemoveAll(programDirectory)
	build := exec.Command("go", "build", "-buildvcs=false", "-o", programDirectory, "tidewire/server/cmd/server", "github.com/nats-io/nats-server/v2")
	if output, err := build.CombinedOutput(); err != nil {
		return fmt.Errorf("build programs: %w\n%s", err, output)
	}
	m.Run() // The test binary exits with its result when TestMain returns.
	return nil
}

// process is a child process that can be killed and started again.
type process struct {
	t       *testing.T
	name    string
	address string
	// arguments starts with the path of the program.
	arguments   []string
	environment []string
	credential  *syscall.Credential

	output  *os.File
	command *exec.Cmd
	exited  chan struct{}
}

// newProcess selects a free address. The process receives stopSignal when the test ends.
func newProcess(t *testing.T, name string, stopSignal os.Signal) *process {
	t.Helper()
	output, err := os.Create(filepath.Join(t.TempDir(), "output"))
	require.NoError(t, err)
	p := &process{t: t, name: name, address: findFreeAddress(t), output: output}
	t.Cleanup(func() {
		if p.isRunning() {
			p.stopWithSignal(stopSignal)
		}
		if text := p.readOutput(); t.Failed() {
			t.Logf("output of %s:\n%s", name, text[max(len(text)-outputTailBytes, 0):])
		}
		require.NoError(t, output.Close())
	})
	return p
}

func (p *process) spawn() {
	p.t.Helper()
	command := exec.Command(p.arguments[0], p.arguments[1:]...)
	// The caller's environment could name a real database or gateway, so it is not inherited.
	command.Env = append([]string{"LC_ALL=C", "PATH=" + os.Getenv("PATH")}, p.environment...)
	command.Dir, command.Stdout, command.Stderr = "/", p.output, p.output
	command.SysProcAttr = &syscall.SysProcAttr{Credential: p.credential}
	require.NoError(p.t, command.Start())
	exited := make(chan struct{})
	p.command, p.exited = command, exited
	go func() {
		_ = command.Wait() // ProcessState holds the result.
		close(exited)
	}()
}

// start returns once the process accepts connections.
func (p *process) start() {
	p.t.Helper()
	p.spawn()
	waitUntil(p.t, startTimeout, p.name+" listens", func() bool {
		require.True(p.t, p.isRunning(), "%s exited during its start", p.name)
		connection, err := net.Dial("tcp", p.address)
		return err == nil && connection.Close() == nil
	})
}

func (p *process) kill() {
	p.t.Helper()
	p.stopWithSignal(syscall.SIGKILL)
}

func (p *process) stopWithSignal(signal os.Signal) {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(signal), "%s exited by itself", p.name)
	waitUntil(p.t, startTimeout, p.name+" exits", func() bool { return !p.isRunning() })
}

func (p *process) isRunning() bool {
	select {
	case <-p.exited:
		return false
	default:
		return p.command != nil
	}
}

func (p *process) getPort() string {
	return strings.TrimPrefix(p.address, "127.0.0.1:")
}

func (p *process) readOutput() string {
	content, err := os.ReadFile(p.output.Name())
	require.NoError(p.t, err)
	return string(content)
}

func findFreeAddress(t *testing.T) (address string) {
	t.Helper()
	waitUntil(t, startTimeout, "a port is free", func() bool {
		lastPort++
		address = fmt.Sprintf("127.0.0.1:%d", lastPort)
		listener, err := net.Listen("tcp", address)
		return err == nil && listener.Close() == nil
	})
	return address
}

// waitUntil calls isMet on the test's goroutine, so isMet may fail the test.
func waitUntil(t *testing.T, timeout time.Duration, condition string, isMet func() bool) {
	t.Helper()
	for deadline := time.Now().Add(timeout); !isMet(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "condition %q is not met within timeout=%s", condition, timeout)
	}
}
