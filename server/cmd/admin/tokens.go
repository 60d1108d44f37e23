package main

import (
	"errors"
	"net/http"
	"net/url"

	"github.com/spf13/cobra"

	"tidewire/server/internal/api/staffapi"
	"tidewire/server/internal/platform/clock"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/staff"
)

func init() {
	registerGroup("tokens", "Create, list and revoke staff tokens", func(c *client) []*cobra.Command {
		return []*cobra.Command{newBootstrapTokenCommand(c), newCreateTokenCommand(c), newListTokensCommand(c), newRevokeTokenCommand(c)}
	})
}

func newBootstrapTokenCommand(c *client) *cobra.Command {
	return &cobra.Command{
		Use:   "bootstrap NAME",
		Short: "Create the first token, directly in the database at DATABASE_URL",
		Long: "Create the first token, directly in the database at DATABASE_URL, and print its secret.\n" +
			"The server must have started once. Use it again if every token is lost or revoked.",
		Args: cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			databaseURL := c.getVariable("DATABASE_URL")
			if databaseURL == "" {
				return errors.New("DATABASE_URL is not set")
			}
			db, err := database.Open(command.Context(), database.Config{URL: databaseURL, MaxConnectionCount: 1})
			if err != nil {
				return err
			}
			defer db.Close()
			token := staffapi.IssuedStaffToken{Name: arguments[0], Secret: staff.GenerateSecret()}
			err = staff.NewService(db, clock.System{}).CreateToken(command.Context(), token.Name, token.Secret)
			if database.IsMissingTable(err) {
				return errors.New("database at DATABASE_URL is not migrated: start the server on it first")
			}
			if err != nil {
				return err
			}
			return c.printResult(token, "%s", token.Secret)
		},
	}
}

func newCreateTokenCommand(c *client) *cobra.Command {
	return &cobra.Command{
		Use:     "create NAME",
		Short:   "Create a token for one person or system and print its secret, once",
		Example: "  admin tokens create nina.berg",
		Args:    cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			request := staffapi.StaffTokenRequest{Name: arguments[0]}
			token, err := callAPI[staffapi.IssuedStaffToken](command.Context(), c, http.MethodPost, "/staff/tokens", request)
			if err != nil {
				return err
			}
			return c.printResult(token, "%s", token.Secret)
		},
	}
}

func newListTokensCommand(c *client) *cobra.Command {
	return newListCommand(c, listing[staffapi.StaffToken]{
		Short:   "List active and revoked tokens",
		Path:    "/staff/tokens",
		Headers: []string{"name", "created", "created by", "revoked"},
		FormatRow: func(token staffapi.StaffToken) []any {
			return []any{token.Name, token.CreatedAt, token.CreatedBy, token.RevokedAt}
		},
	})
}

func newRevokeTokenCommand(c *client) *cobra.Command {
	return &cobra.Command{
		Use:   "revoke NAME",
		Short: "End a token's access at once",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			token, err := callAPI[staffapi.StaffToken](command.Context(), c, http.MethodDelete, "/staff/tokens/"+url.PathEscape(arguments[0]), nil)
			if err != nil {
				return err
			}
			return c.printResult(token, "Revoked token %s.", token.Name)
		},
	}
}
