package imports

import (
	"encoding/csv"
	"errors"
	"io"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

func readCSVRecords(content []byte, columns []Column) ([]record, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil {
		return nil, ErrInvalidFile.WithDetail("decode file: %v", err)
	}
	text := lineEndingReplacer.Replace(string(decoded))
	rowNumber := 0
	for line := range strings.Lines(text) {
		rowNumber++
		if !utf8.ValidString(line) || strings.ContainsRune(line, 0) {
			return nil, ErrInvalidFile.WithDetail("row %d is not UTF-8 text: save the file as \"CSV UTF-8\" or XLSX", rowNumber)
		}
	}
	return splitRecords(text, selectDelimiter(text, columns), maxHeaderSearchRowCount+maxRowCount+1)
}

// selectDelimiter returns the delimiter with which the header names the most columns.
func selectDelimiter(text string, columns []Column) rune {
	bestDelimiter, bestMatchCount := ',', 0
	for _, delimiter := range ",;\t|" {
		// A syntax error ends the sample. It is reported if this delimiter is selected.
		records, _ := splitRecords(text, delimiter, maxHeaderSearchRowCount)
		if matchCount := findHeader(records, columns).matchCount; matchCount > bestMatchCount {
			bestDelimiter, bestMatchCount = delimiter, matchCount
		}
	}
	return bestDelimiter
}

// splitRecords returns up to maxRecordCount records. With an error, it returns those before it.
func splitRecords(text string, delimiter rune, maxRecordCount int) ([]record, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = delimiter != '\t'
	var records []record
	for len(records) < maxRecordCount {
		fields, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return records, ErrInvalidFile.WithDetail("%v: enclose the value in quotes and double each quote inside it", err)
		}
		cells := make([]cell, len(fields))
		for index, field := range fields {
			cells[index].text = field
		}
		rowNumber, _ := reader.FieldPos(0)
		records = appendRecord(records, rowNumber, cells)
	}
	return records, nil
}
