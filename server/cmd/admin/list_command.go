package main

import (
	"context"
	"net/http"
	"net/url"

	"github.com/spf13/cobra"
)

const (
	pageSize            = "100"
	defaultMaxItemCount = 1000
)

// listing declares a `list` command for a route that returns `items` and perhaps `nextCursor`.
type listing[Item any] struct {
	Short     string
	Path      string
	Filters   []filter
	Headers   []string
	FormatRow func(item Item) []any
}

// filter is a flag that is sent as the query parameter of the same name.
type filter struct {
	Name    string
	Usage   string
	Default string
	// NormalizeValue is nil to send the value as typed.
	NormalizeValue func(value string) string
}

type itemPage[Item any] struct {
	Items      []Item `json:"items"`
	NextCursor string `json:"nextCursor"`
}

func newListCommand[Item any](c *client, definition listing[Item]) *cobra.Command {
	command := &cobra.Command{Use: "list", Short: definition.Short, Args: cobra.NoArgs}
	maxItemCount := command.Flags().Uint("limit", defaultMaxItemCount, "maximum number of rows; 0 prints all")
	filterValues := map[string]*string{}
	for _, flag := range definition.Filters {
		filterValues[flag.Name] = command.Flags().String(flag.Name, flag.Default, flag.Usage)
	}
	command.RunE = func(command *cobra.Command, _ []string) error {
		query := url.Values{"limit": {pageSize}}
		for _, flag := range definition.Filters {
			value := *filterValues[flag.Name]
			if flag.NormalizeValue != nil {
				value = flag.NormalizeValue(value)
			}
			if value != "" {
				query.Set(flag.Name, value)
			}
		}
		items, isTruncated, err := fetchItems[Item](command.Context(), c, definition.Path, query, int(*maxItemCount))
		if err != nil {
			return err
		}
		if isTruncated {
			defer command.PrintErrf("Showing the first %d rows: pass --limit=0 for all.\n", len(items))
		}
		return printItems(c, items, definition.Headers, definition.FormatRow)
	}
	return command
}

func fetchItems[Item any](
	ctx context.Context, c *client, path string, query url.Values, maxItemCount int,
) (items []Item, isTruncated bool, err error) {
	for {
		page, err := callAPI[itemPage[Item]](ctx, c, http.MethodGet, path+"?"+query.Encode(), nil)
		if err != nil {
			return nil, false, err
		}
		items = append(items, page.Items...)
		if maxItemCount > 0 && len(items) > maxItemCount {
			return items[:maxItemCount], true, nil
		}
		if page.NextCursor == "" {
			return items, false, nil
		}
		query.Set("cursor", page.NextCursor)
	}
}
