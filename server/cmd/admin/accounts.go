package main

import (
	"net/http"
	"net/url"

	"github.com/spf13/cobra"
)

func init() {
	registerGroup("accounts", "Freeze, unfreeze and sign out accounts", func(c *client) []*cobra.Command {
		return []*cobra.Command{
			newAccountCommand(c, accountAction{
				name: "freeze", summary: "Stop all outgoing payments. The user cannot undo this",
				method: http.MethodPut, resource: "freeze", resultFormat: "Froze @%s.",
			}),
			newAccountCommand(c, accountAction{
				name: "unfreeze", summary: "Remove the staff freeze. The user's own freeze stays",
				method: http.MethodDelete, resource: "freeze", resultFormat: "Removed the staff freeze of @%s.",
			}),
			newAccountCommand(c, accountAction{
				name: "sign-out", summary: "Revoke every session of the account",
				method: http.MethodDelete, resource: "sessions", resultFormat: "Signed @%s out on every device.",
			}),
		}
	})
}

type accountAction struct {
	name, summary, method, resource, resultFormat string
}

func newAccountCommand(c *client, action accountAction) *cobra.Command {
	return &cobra.Command{
		Use:   action.name + " HANDLE",
		Short: action.summary,
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			handle := normalizeHandle(arguments[0])
			path := "/staff/accounts/" + url.PathEscape(handle) + "/" + action.resource
			result, err := callAPI[struct{}](command.Context(), c, action.method, path, nil)
			if err != nil {
				return err
			}
			return c.printResult(result, action.resultFormat, handle)
		},
	}
}
