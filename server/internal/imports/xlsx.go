package imports

import (
	"bytes"
	"errors"
	"fmt"

	"github.com/xuri/excelize/v2"
)

const maxUnzippedBytes = 256 << 20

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
	reader := cellReader{workbook: workbook, sheetName: sheetName, formatsByStyle: map[int]numberFormat{}}
	for rowNumber := 1; rows.Next() && len(records) <= maxHeaderSearchRowCount+maxRowCount; rowNumber++ {
		rawValues, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return nil, fmt.Errorf("row %d: %w", rowNumber, err)
		}
		cells := make([]cell, len(rawValues))
		for index, rawValue := range rawValues {
			if cells[index], err = reader.readCell(index+1, rowNumber, rawValue); err != nil {
				return nil, fmt.Errorf("row %d, column %d: %w", rowNumber, index+1, err)
			}
		}
		records = appendRecord(records, rowNumber, cells)
	}
	return records, rows.Error()
}
