package main

import (
	"github.com/spf13/cobra"

	"tidewire/server/internal/api/staffapi"
)

func init() {
	registerGroup("audit", "Read the log of staff changes", func(c *client) []*cobra.Command {
		return []*cobra.Command{newListAuditEntriesCommand(c)}
	})
}

func newListAuditEntriesCommand(c *client) *cobra.Command {
	return newListCommand(c, listing[staffapi.AuditEntry]{
		Short:   "List every attempted change, newest first",
		Path:    "/staff/audit-entries",
		Filters: []filter{{Name: "token", Usage: "only the entries of this token name"}},
		Headers: []string{"time", "token", "address", "status", "request", "details"},
		FormatRow: func(entry staffapi.AuditEntry) []any {
			return []any{entry.CreatedAt, entry.TokenName, entry.ClientIP, entry.Status, entry.Method + " " + entry.URL, entry.Details}
		},
	})
}
