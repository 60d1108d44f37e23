package main

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"os"
	"strconv"

	"github.com/spf13/cobra"

	"tidewire/server/internal/api/importsapi"
	"tidewire/server/internal/imports"
)

type importFlags struct {
	isDryRun          bool
	shouldListColumns bool
	decimalSeparator  string
	sheetName         string
}

// newImportCommand returns the `import` command of the import that the server registered as importName.
func newImportCommand(c *client, importName string) *cobra.Command {
	var flags importFlags
	path := "/staff/imports/" + importName
	command := &cobra.Command{
		Use:   "import FILE",
		Short: "Import a CSV or XLSX file",
		Long: "Import a CSV or XLSX file. Every row is applied, or none.\n\n" +
			"--columns describes the expected columns, and --dry-run prints how each row is understood.",
		Args: func(command *cobra.Command, arguments []string) error {
			if flags.shouldListColumns {
				return cobra.NoArgs(command, arguments)
			}
			return cobra.ExactArgs(1)(command, arguments)
		},
		RunE: func(command *cobra.Command, arguments []string) error {
			if flags.shouldListColumns {
				return c.printImportFormat(command.Context(), path)
			}
			return c.importFile(command, path, arguments[0], flags)
		},
	}
	command.Flags().BoolVar(&flags.isDryRun, "dry-run", false, "check the file and print the parsed rows without storing them")
	command.Flags().BoolVar(&flags.shouldListColumns, "columns", false, "describe the expected columns")
	command.Flags().StringVar(&flags.decimalSeparator, "decimal-separator", "", "point or comma, for a file whose numbers are ambiguous")
	command.Flags().StringVar(&flags.sheetName, "sheet", "", "name of the XLSX sheet, if several have the header")
	return command
}

func (f importFlags) encodeQuery() string {
	query := url.Values{"dryRun": {strconv.FormatBool(f.isDryRun)}}
	if f.decimalSeparator != "" {
		query.Set("decimalSeparator", f.decimalSeparator)
	}
	if f.sheetName != "" {
		query.Set("sheet", f.sheetName)
	}
	return query.Encode()
}

func (c *client) importFile(command *cobra.Command, routePath, filePath string, flags importFlags) error {
	content, err := readImportFile(filePath)
	if err != nil {
		return err
	}
	result, err := callAPI[importsapi.ImportResult](command.Context(), c, http.MethodPost, routePath+"?"+flags.encodeQuery(), content)
	if err != nil {
		return err
	}
	if len(result.IgnoredColumns) > 0 {
		command.PrintErrf("Ignored columns: %q\n", result.IgnoredColumns)
	}
	if !flags.isDryRun {
		return c.printResult(result, "Imported rows: %d", result.RowCount)
	}
	defer command.PrintErrf("Valid rows: %d. Nothing was stored.\n", result.RowCount)
	return printItems(c, result.Rows, append([]string{"row"}, result.Columns...), func(row importsapi.ParsedImportRow) []any {
		cells := []any{row.Row}
		for _, value := range row.Values {
			cells = append(cells, value)
		}
		return cells
	})
}

func readImportFile(filePath string) ([]byte, error) {
	file, err := os.Open(filePath)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	content, err := io.ReadAll(io.LimitReader(file, imports.MaxFileBytes+1))
	if len(content) > imports.MaxFileBytes {
		return nil, fmt.Errorf("%s exceeds %d bytes", filePath, imports.MaxFileBytes)
	}
	return content, err
}

func (c *client) printImportFormat(ctx context.Context, routePath string) error {
	format, err := callAPI[importsapi.ImportFormat](ctx, c, http.MethodGet, routePath, nil)
	if err != nil {
		return err
	}
	if err := c.printResult(format, "%s\n", format.Description); err != nil || c.shouldPrintJSON {
		return err
	}
	return printItems(c, format.Columns, []string{"column", "required", "description"}, func(column importsapi.ImportColumn) []any {
		return []any{column.Name, !column.IsOptional, column.Description}
	})
}
