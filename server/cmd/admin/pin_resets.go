package main

import (
	"net/http"
	"net/url"
	"time"

	"github.com/spf13/cobra"

	"tidewire/server/internal/api/securityapi"
)

func init() {
	registerGroup("pin-resets", "Review requests to reset a forgotten PIN", func(c *client) []*cobra.Command {
		return []*cobra.Command{newListPINResetsCommand(c), newApprovePINResetCommand(c), newRejectPINResetCommand(c)}
	})
}

func newListPINResetsCommand(c *client) *cobra.Command {
	return newListCommand(c, listing[securityapi.StaffPinReset]{
		Short:   "List requested and approved resets",
		Path:    "/staff/pin-resets",
		Headers: []string{"reference", "handle", "code sent to", "device", "requested", "takes effect"},
		FormatRow: func(reset securityapi.StaffPinReset) []any {
			return []any{reset.Reference, reset.User.Handle, reset.VerifiedContact, reset.DeviceName, reset.CreatedAt, reset.EffectiveAt}
		},
	})
}

func newApprovePINResetCommand(c *client) *cobra.Command {
	return &cobra.Command{
		Use:   "approve REFERENCE",
		Short: "Approve a reset, which takes effect after PIN_RESET_DELAY",
		Long: "Approve a reset, which takes effect after PIN_RESET_DELAY unless a signed-in device cancels it.\n" +
			"Verify the user's identity first, and approve only the reference that the user quotes:\n" +
			"another request for the same account may come from a stolen SIM.",
		Args: cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			path := "/staff/pin-resets/" + url.PathEscape(arguments[0]) + "/approval"
			reset, err := callAPI[securityapi.StaffPinReset](command.Context(), c, http.MethodPut, path, nil)
			if err != nil {
				return err
			}
			return c.printResult(reset, "The PIN of @%s will be reset at %s.", reset.User.Handle, reset.EffectiveAt.Format(time.RFC3339))
		},
	}
}

func newRejectPINResetCommand(c *client) *cobra.Command {
	return &cobra.Command{
		Use:   "reject REFERENCE",
		Short: "Reject a requested or approved reset",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			result, err := callAPI[struct{}](command.Context(), c, http.MethodDelete, "/staff/pin-resets/"+url.PathEscape(arguments[0]), nil)
			if err != nil {
				return err
			}
			return c.printResult(result, "Rejected reset %s.", arguments[0])
		},
	}
}
