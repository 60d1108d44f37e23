// Package imports loads CSV and XLSX files as spreadsheets save them. A domain declares the columns
// and how to store the rows; this package owns the route, the parsing and the error report.
package imports

import (
	"context"

	"tidewire/server/internal/api/importsapi"
)

// Column is one column of an import. A header matches Name regardless of case and punctuation.
type Column = importsapi.ImportColumn

// Definition declares one kind of import.
type Definition[Item any] struct {
	// Name is the last segment of the route.
	Name string
	// Description tells staff what happens to stored rows, including those that the file omits.
	Description string
	Columns     []Column
	// ParseRow reports errors through row. It can run twice for a row, so it must have no side effect.
	ParseRow func(row *Row) Item
	// Apply runs in a transaction, which a dry run rolls back, and only if every row is valid.
	Apply func(ctx context.Context, items []Item) error
}

// importer is a Definition without its type parameter.
type importer struct {
	format     importsapi.ImportFormat
	parseTable func(parser *tableParser) (applyItems func(ctx context.Context) error)
}

// Register makes definition available to staff. Call it during wiring only.
func Register[Item any](service *Service, definition Definition[Item]) {
	service.importers[definition.Name] = importer{
		format: importsapi.ImportFormat{Description: definition.Description, Columns: definition.Columns},
		parseTable: func(parser *tableParser) func(ctx context.Context) error {
			var items []Item
			parser.visitRows(func(row *Row) { items = append(items, definition.ParseRow(row)) })
			return func(ctx context.Context) error { return definition.Apply(ctx, items) }
		},
	}
}
