package imports

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"
	"github.com/xuri/excelize/v2"
)

// spreadsheetPrecision is the number of significant digits that spreadsheets show. The digits after
// them are binary rounding error, as in 1.0820000000000001.
const spreadsheetPrecision = 15

var (
	// The IDs of the built-in number formats.
	percentFormatIDs = []int{9, 10}
	dateFormatIDs    = []int{14, 15, 16, 17, 18, 19, 20, 21, 22, 45, 46, 47}

	formatLiteralPattern = regexp.MustCompile(`"[^"]*"|\[[^\]]*\]|[\\_*].`)
)

type numberFormat struct {
	isPercent bool
	isDate    bool
}

// cellReader reads the cells of one sheet.
type cellReader struct {
	workbook       *excelize.File
	sheetName      string
	formatsByStyle map[int]numberFormat
}

// readCell returns a number's stored value rather than its rounded display. A percentage ends in "%".
func (r cellReader) readCell(columnNumber, rowNumber int, rawValue string) (cell, error) {
	number, isNumeric := parseStoredNumber(rawValue)
	if !isNumeric {
		return cell{text: rawValue}, nil
	}
	cellName, err := excelize.CoordinatesToCellName(columnNumber, rowNumber)
	if err != nil {
		return cell{}, err
	}
	cellType, err := r.workbook.GetCellType(r.sheetName, cellName)
	if err != nil || (cellType != excelize.CellTypeNumber && cellType != excelize.CellTypeUnset) {
		return cell{text: rawValue}, err
	}
	format, err := r.getNumberFormat(cellName)
	if format.isPercent {
		return cell{text: number.Shift(2).String() + "%", isNumber: true}, err
	}
	return cell{text: number.String(), isNumber: true, isDate: format.isDate}, err
}

func (r cellReader) getNumberFormat(cellName string) (numberFormat, error) {
	styleID, err := r.workbook.GetCellStyle(r.sheetName, cellName)
	// Style 0 is the default, which a workbook need not define.
	if format, isCached := r.formatsByStyle[styleID]; isCached || styleID == 0 || err != nil {
		return format, err
	}
	style, err := r.workbook.GetStyle(styleID)
	if err != nil {
		return numberFormat{}, err
	}
	format := numberFormat{isPercent: slices.Contains(percentFormatIDs, style.NumFmt), isDate: slices.Contains(dateFormatIDs, style.NumFmt)}
	if style.CustomNumFmt != nil {
		placeholders := formatLiteralPattern.ReplaceAllString(strings.ToLower(*style.CustomNumFmt), "")
		format = numberFormat{isPercent: strings.Contains(placeholders, "%"), isDate: strings.ContainsAny(placeholders, "dmyh")}
	}
	r.formatsByStyle[styleID] = format
	return format, nil
}

func parseStoredNumber(rawValue string) (decimal.Decimal, bool) {
	storedValue, err := strconv.ParseFloat(rawValue, 64)
	if err != nil {
		return decimal.Decimal{}, false
	}
	number, err := decimal.NewFromString(strconv.FormatFloat(storedValue, 'g', spreadsheetPrecision, 64))
	return number, err == nil
}
