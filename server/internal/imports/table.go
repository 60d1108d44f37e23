package imports

import (
	"bytes"
	"slices"
	"strings"
	"unicode"

	"tidewire/server/internal/platform/usertext"
)

const (
	maxRowCount = 500_000
	// maxHeaderSearchRowCount bounds the title rows above the header.
	maxHeaderSearchRowCount = 30
)

var (
	zipSignature = []byte("PK\x03\x04")
	// compoundFileSignature starts an .xls file, and an .xlsx file that has a password.
	compoundFileSignature = []byte("\xd0\xcf\x11\xe0")
)

type cell struct {
	text string
	// isNumber marks a numeric XLSX cell, whose decimal separator is always a point.
	isNumber bool
	// isDate marks an XLSX date, whose text is its serial number.
	isDate bool
}

// record is a row that is not empty. Its last cell is not empty either.
type record struct {
	rowNumber int
	cells     []cell
}

// table is the part of a file below its header.
type table struct {
	columns        []Column
	cellIndexes    map[string]int
	ignoredColumns []string
	headerWidth    int
	records        []record
}

// headerMatch is the record that names the most columns.
type headerMatch struct {
	recordIndex    int
	matchCount     int
	missingColumns []string
}

func readTable(content []byte, columns []Column, sheetName string) (table, error) {
	var records []record
	var err error
	switch {
	case bytes.HasPrefix(content, zipSignature):
		records, err = readXLSXRecords(content, columns, sheetName)
	case bytes.HasPrefix(content, compoundFileSignature):
		err = ErrInvalidFile.WithDetail("file is an .xls or password-protected workbook: save it as XLSX or CSV without a password")
	default:
		records, err = readCSVRecords(content, columns)
	}
	if err != nil {
		return table{}, err
	}
	return buildTable(records, columns)
}

// appendRecord trims the cells and skips an empty row.
func appendRecord(records []record, rowNumber int, cells []cell) []record {
	width := 0
	for index := range cells {
		cells[index].text = strings.TrimFunc(cells[index].text, isPadding)
		if cells[index].text != "" {
			width = index + 1
		}
	}
	if width == 0 {
		return records
	}
	return append(records, record{rowNumber: rowNumber, cells: cells[:width]})
}

func isPadding(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}

// normalizeHeader makes "Units per EUR", "unitsPerEur" and "units_per_eur" equal.
func normalizeHeader(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return character
		}
		return -1
	}, strings.ReplaceAll(usertext.FoldText(text), "%", "percent"))
}

func (c cell) isHeaderOf(column Column) bool {
	return normalizeHeader(c.text) == normalizeHeader(column.Name)
}

func findHeader(records []record, columns []Column) headerMatch {
	best := matchHeader(nil, columns)
	for index, candidate := range records[:min(len(records), maxHeaderSearchRowCount)] {
		if match := matchHeader(candidate.cells, columns); match.matchCount > best.matchCount {
			best = match
			best.recordIndex = index
		}
	}
	return best
}

func matchHeader(cells []cell, columns []Column) headerMatch {
	var match headerMatch
	for _, column := range columns {
		if slices.ContainsFunc(cells, func(candidate cell) bool { return candidate.isHeaderOf(column) }) {
			match.matchCount++
		} else if !column.IsOptional {
			match.missingColumns = append(match.missingColumns, column.Name)
		}
	}
	return match
}

func buildTable(records []record, columns []Column) (table, error) {
	match := findHeader(records, columns)
	if match.matchCount == 0 {
		return table{}, ErrInvalidFile.WithDetail("file has no header row with the columns %s", strings.Join(match.missingColumns, ", "))
	}
	header := records[match.recordIndex]
	result := table{
		columns:        columns,
		cellIndexes:    map[string]int{},
		ignoredColumns: []string{},
		headerWidth:    len(header.cells),
		records:        records[match.recordIndex+1:],
	}
	switch {
	case len(match.missingColumns) > 0:
		return table{}, ErrInvalidFile.WithDetail("header in row %d lacks the columns %s", header.rowNumber, strings.Join(match.missingColumns, ", "))
	case len(result.records) == 0:
		return table{}, ErrInvalidFile.WithDetail("file has no rows below the header in row %d", header.rowNumber)
	case len(result.records) > maxRowCount:
		return table{}, errTooManyRows
	}
	for cellIndex, headerCell := range header.cells {
		columnIndex := slices.IndexFunc(columns, headerCell.isHeaderOf)
		if columnIndex < 0 {
			if headerCell.text != "" {
				result.ignoredColumns = append(result.ignoredColumns, headerCell.text)
			}
			continue
		}
		name := columns[columnIndex].Name
		if _, isRepeated := result.cellIndexes[name]; isRepeated {
			return table{}, ErrInvalidFile.WithDetail("header in row %d has the column %s twice", header.rowNumber, name)
		}
		result.cellIndexes[name] = cellIndex
	}
	return result, nil
}
