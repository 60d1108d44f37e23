// Command admin is the operations staff's client of the staff API.
package main

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"os"
	"os/signal"

	"github.com/spf13/cobra"
)

const (
	serverURLVariable = "TIDEWIRE_URL"
	tokenVariable     = "TIDEWIRE_STAFF_TOKEN"
	defaultServerURL  = "http://127.0.0.1:8080"
)

type commandGroup struct {
	name           string
	summary        string
	createCommands func(c *client) []*cobra.Command
}

// commandGroups is filled by the init function of each group's file, as is cobra's convention.
var commandGroups []commandGroup

func registerGroup(name, summary string, createCommands func(c *client) []*cobra.Command) {
	commandGroups = append(commandGroups, commandGroup{name, summary, createCommands})
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt)
	err := newRootCommand(os.Getenv, os.Stdout).ExecuteContext(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		os.Exit(1)
	}
}

func newRootCommand(getVariable func(name string) string, output io.Writer) *cobra.Command {
	c := &client{getVariable: getVariable, output: output}
	root := &cobra.Command{
		Use:   "admin",
		Short: "Operate a Tidewire server",
		Long: "Operate a Tidewire server.\n\nSet " + tokenVariable + " to your staff token and " + serverURLVariable +
			" to the server's address.\nEvery change is recorded in the audit log under the token's name.",
		SilenceErrors: true,
		// The usage follows an error in the arguments, but not one from the server.
		PersistentPreRun: func(command *cobra.Command, _ []string) { command.SilenceUsage = true },
	}
	root.PersistentFlags().StringVar(&c.serverURL, "server", cmp.Or(getVariable(serverURLVariable), defaultServerURL), "address of the server")
	root.PersistentFlags().BoolVar(&c.shouldPrintJSON, "json", false, "print JSON instead of text; a list is one object per line")
	for _, group := range commandGroups {
		// Without RunE, cobra would answer an unknown subcommand with the help and exit status 0.
		parent := &cobra.Command{
			Use:   group.name,
			Short: group.summary,
			Args:  cobra.NoArgs,
			RunE:  func(command *cobra.Command, _ []string) error { return command.Help() },
		}
		parent.AddCommand(group.createCommands(c)...)
		root.AddCommand(parent)
	}
	return root
}
