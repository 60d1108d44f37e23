package main

import "github.com/spf13/cobra"

func init() {
	registerGroup("call-rates", "Import the rates of calls to phone numbers", func(c *client) []*cobra.Command {
		return []*cobra.Command{newImportCommand(c, "call-rates")}
	})
}
