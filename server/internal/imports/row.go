package imports

import (
	"fmt"
	"slices"
)

// Row gives typed access to one row. A getter returns the zero value for an empty optional cell, and
// for an invalid cell, which it reports. Only the first error of each cell is reported.
type Row struct {
	parser       *tableParser
	record       record
	parsedValues []string
	isRejected   []bool
}

// HasValue reports whether the cell of column is present and not empty.
func (r *Row) HasValue(column string) bool {
	return r.findCell(column).text != ""
}

// Reject reports an error in the cell of column, which fails the import.
func (r *Row) Reject(column, format string, arguments ...any) {
	if index := r.getColumnIndex(column); !r.isRejected[index] {
		r.isRejected[index] = true
		r.parser.addError(r.record.rowNumber, column, fmt.Sprintf(format, arguments...))
	}
}

// RequireUnique rejects the cell of column if an earlier row passed the same key.
func (r *Row) RequireUnique(column string, key any) {
	if r.isRejected[r.getColumnIndex(column)] {
		return
	}
	entry := uniqueKey{column: column, value: fmt.Sprint(key)}
	if firstRowNumber, isRepeated := r.parser.firstRowNumbers[entry]; isRepeated {
		r.Reject(column, "%q duplicates row %d", entry.value, firstRowNumber)
		return
	}
	r.parser.firstRowNumbers[entry] = r.record.rowNumber
}

func (r *Row) getColumnIndex(name string) int {
	index := slices.IndexFunc(r.parser.table.columns, func(column Column) bool { return column.Name == name })
	if index < 0 {
		panic(fmt.Sprintf("column name=%s is not in Definition.Columns", name))
	}
	return index
}

func (r *Row) findCell(column string) cell {
	if index, ok := r.parser.table.cellIndexes[column]; ok && index < len(r.record.cells) {
		return r.record.cells[index]
	}
	return cell{}
}

// getValue converts a cell and records the result for a dry run. The error of convert continues a
// sentence whose subject is the cell's text.
func getValue[Value any](row *Row, column string, convert func(source cell) (Value, error)) Value {
	var zero Value
	index, source := row.getColumnIndex(column), row.findCell(column)
	if source.text == "" {
		if !row.parser.table.columns[index].IsOptional {
			row.Reject(column, "value is required")
		}
		return zero
	}
	// Some locales convert a typed 1.5 to 1 May, whose serial number would pass as an amount.
	if source.isDate {
		row.Reject(column, "cell is formatted as a date or time: change its format and enter the value again")
		return zero
	}
	value, err := convert(source)
	if err != nil {
		row.Reject(column, "%.60q %v", source.text, err)
		return zero
	}
	if row.parser.isDryRun {
		row.parsedValues[index] = fmt.Sprint(value)
	}
	return value
}
