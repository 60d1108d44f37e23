package imports

import (
	"bytes"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"
	"github.com/xuri/excelize/v2"
)

const (
	maxUnzippedBytes = 512 << 20
	// spreadsheetPrecision is the number of significant digits that spreadsheets show. The digits
	// after them are binary rounding error, as in 1.0820000000000001.
	spreadsheetPrecision = 15
)

func readXLSXRecords(content []byte, columns []Column, sheetName string) ([]record, error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxUnzippedBytes})
	if err != nil {
		return nil, ErrInvalidFile.WithDetail("file is not a readable XLSX workbook: %v", err)
	}
	defer workbook.Close()

	sheetNames := workbook.GetSheetList()
	if sheetName != "" {
		sheetNames = []string{sheetName}
	}
	var selectedRecords []record
	var matchingSheetNames []string
	for _, name := range sheetNames {
		records, err := readSheet(workbook, name)
		if err != nil {
			return nil, ErrInvalidFile.WithDetail("read sheet %q of %q: %v", name, workbook.GetSheetList(), err)
		}
		hasHeader := len(findHeader(records, columns).missingColumns) == 0
		if hasHeader {
			matchingSheetNames = append(matchingSheetNames, name)
		}
		if hasHeader || selectedRecords == nil {
			selectedRecords = records
		}
	}
	if len(matchingSheetNames) > 1 {
		return nil, ErrInvalidFile.WithDetail("sheets %q all have the header: select one with --sheet", matchingSheetNames)
	}
	return selectedRecords, nil
}

func readSheet(workbook *excelize.File, sheetName string) (records []record, err error) {
	rows, err := workbook.Rows(sheetName)
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()
	for rowNumber := 1; rows.Next() && len(records) <= maxHeaderSearchRowCount+maxRowCount; rowNumber++ {
		rawValues, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return nil, fmt.Errorf("row %d: %w", rowNumber, err)
		}
		cells := make([]cell, len(rawValues))
		for index, rawValue := range rawValues {
			if cells[index], err = readCell(workbook, sheetName, index+1, rowNumber, rawValue); err != nil {
				return nil, fmt.Errorf("row %d, column %d: %w", rowNumber, index+1, err)
			}
		}
		records = appendRecord(records, rowNumber, cells)
	}
	return records, rows.Error()
}

// readCell returns a number's stored value rather than its rounded display. A percentage keeps its sign.
func readCell(workbook *excelize.File, sheetName string, columnNumber, rowNumber int, rawValue string) (cell, error) {
	number, isNumeric := parseStoredNumber(rawValue)
	if !isNumeric {
		return cell{text: rawValue}, nil
	}
	cellName, err := excelize.CoordinatesToCellName(columnNumber, rowNumber)
	if err != nil {
		return cell{}, err
	}
	cellType, err := workbook.GetCellType(sheetName, cellName)
	if err != nil || (cellType != excelize.CellTypeNumber && cellType != excelize.CellTypeUnset) {
		return cell{text: rawValue}, err
	}
	displayedValue, err := workbook.GetCellValue(sheetName, cellName)
	if strings.HasSuffix(displayedValue, "%") {
		return cell{text: number.Shift(2).String() + "%", isNumber: true}, err
	}
	return cell{text: number.String(), isNumber: true}, err
}

func parseStoredNumber(rawValue string) (decimal.Decimal, bool) {
	storedValue, err := strconv.ParseFloat(rawValue, 64)
	if err != nil {
		return decimal.Decimal{}, false
	}
	number, err := decimal.NewFromString(strconv.FormatFloat(storedValue, 'g', spreadsheetPrecision, 64))
	return number, err == nil
}
