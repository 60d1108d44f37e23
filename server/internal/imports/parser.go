package imports

import (
	"fmt"
	"strconv"

	"tidewire/server/internal/api/importsapi"
)

const maxReportedErrorCount = 100

type uniqueKey struct {
	column string
	value  string
}

// tableParser holds the state of one pass over a table.
type tableParser struct {
	numberParser
	table           table
	isDryRun        bool
	firstRowNumbers map[uniqueKey]int
	parsedRows      []importsapi.ParsedImportRow
	cellErrors      []importsapi.ImportCellError
	errorCount      int
}

func newTableParser(source table, options Options) *tableParser {
	return &tableParser{
		numberParser:    numberParser{separator: options.DecimalSeparator},
		table:           source,
		isDryRun:        options.IsDryRun,
		firstRowNumbers: map[uniqueKey]int{},
		parsedRows:      []importsapi.ParsedImportRow{},
	}
}

func (p *tableParser) visitRows(visit func(row *Row)) {
	columnCount := len(p.table.columns)
	for _, source := range p.table.records {
		// An unquoted "1,5" in a comma-separated file would otherwise be read as 1.
		if len(source.cells) > p.table.headerWidth {
			p.addError(source.rowNumber, strconv.Itoa(len(source.cells)), fmt.Sprintf(
				"row has %d cells and the header has %d: quote each value that contains the delimiter", len(source.cells), p.table.headerWidth))
			continue
		}
		row := &Row{parser: p, record: source, parsedValues: make([]string, columnCount), isRejected: make([]bool, columnCount)}
		visit(row)
		if p.isDryRun {
			p.parsedRows = append(p.parsedRows, importsapi.ParsedImportRow{Row: source.rowNumber, Values: row.parsedValues})
		}
	}
}

func (p *tableParser) addError(rowNumber int, column, message string) {
	p.errorCount++
	if len(p.cellErrors) < maxReportedErrorCount {
		p.cellErrors = append(p.cellErrors, importsapi.ImportCellError{Row: rowNumber, Column: column, Message: message})
	}
}

func (p *tableParser) getError() error {
	if p.errorCount == 0 {
		return nil
	}
	return ErrInvalidFile.WithDetail("nothing was imported, error_count=%d", p.errorCount).WithParameter("errors", p.cellErrors)
}

func (p *tableParser) getResult() importsapi.ImportResult {
	result := importsapi.ImportResult{RowCount: len(p.table.records), IgnoredColumns: p.table.ignoredColumns, Rows: p.parsedRows}
	for _, column := range p.table.columns {
		result.Columns = append(result.Columns, column.Name)
	}
	return result
}
