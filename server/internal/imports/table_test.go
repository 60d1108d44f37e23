package imports

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"
)

var testColumns = []Column{{Name: "name"}, {Name: "fee_percent"}}

func parseTestRow(row *Row) string {
	return row.GetText("name", 20) + "=" + row.GetPercent("fee_percent").String()
}

func parseTestFile(content []byte, sheetName string) (items []string, err error) {
	source, err := readTable(content, testColumns, sheetName)
	if err != nil {
		return nil, err
	}
	parser := newTableParser(source, Options{})
	parser.visitRows(func(row *Row) { items = append(items, parseTestRow(row)) })
	if parser.errorCount > 0 {
		first := parser.cellErrors[0]
		return nil, fmt.Errorf("row %d, column %s: %s", first.Row, first.Column, first.Message)
	}
	return items, nil
}

func newWorkbook(t *testing.T, rowsBySheet map[string][][]any) *excelize.File {
	workbook := excelize.NewFile()
	for sheetName, rows := range rowsBySheet {
		_, err := workbook.NewSheet(sheetName)
		require.NoError(t, err)
		for index, row := range rows {
			require.NoError(t, workbook.SetSheetRow(sheetName, fmt.Sprint("B", index+1), &row))
		}
	}
	return workbook
}

func parseWorkbook(t *testing.T, workbook *excelize.File, sheetName string) ([]string, error) {
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return parseTestFile(content.Bytes(), sheetName)
}

func TestReadTable_AcceptsCSVAsSpreadsheetsSaveIt(t *testing.T) {
	t.Parallel()
	utf16Text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("name\tfee_percent\r\nCafé\t1.5\r\n")
	require.NoError(t, err)

	for name, content := range map[string]string{
		"semicolons and decimal comma": "name;fee_percent\nCafé;1,5",
		"quoted decimal comma":         "name,fee_percent\nCafé,\"1,5 %\"",
		"byte order mark and CRLF":     "\ufeff\"name\",fee_percent\r\nCafé,1.5\r\n",
		"carriage returns":             "name,fee_percent\rCafé,1.5\r",
		"header spelling and order":    " Fee (%) ,Comment,NAME\n1.5,new, Café ",
		"title and empty rows":         "sep=;\nFees, January;\n;\n\nname;fee_percent;;\n;;\nCafé;1.5;;\n;;\n",
		"decomposed accent":            "name,fee_percent\nCafe\u0301,1.5",
		"UTF-16 with tabs":             utf16Text,
	} {
		actual, err := parseTestFile([]byte(content), "")

		require.NoError(t, err, name)
		require.Equal(t, []string{"Café=1.5"}, actual, name)
	}
}

func TestReadTable_NamesCauseOfRejection(t *testing.T) {
	t.Parallel()
	for content, expectedError := range map[string]string{
		"":                             "no header row with the columns name, fee_percent",
		"Fees\nname,fee\nA,1":          "header in row 2 lacks the columns fee_percent",
		"name,fee_percent,Name\nA,1,B": "has the column name twice",
		"name,fee_percent\n":           "no rows below the header",
		"name,fee_percent\nA,1,5":      "row 2, column 3: row has 3 cells and the header has 2",
		"name,fee_percent\nCaf\xe9,1":  "row 2 is not UTF-8",
		"name,fee_percent\n\"A,1\nB,2": "line 2",
		"PK\x03\x04 truncated":         "not a readable XLSX workbook",
		"\xd0\xcf\x11\xe0":             ".xls or password-protected",
	} {
		_, err := parseTestFile([]byte(content), "")

		require.ErrorContains(t, err, expectedError)
	}
}

func TestReadTable_UsesStoredValuesOfXLSXNumbers(t *testing.T) {
	t.Parallel()
	workbook := newWorkbook(t, map[string][][]any{
		"Notes": {{"Read me"}},
		"Fees":  {{"Fees"}, {}, {"Name", "Fee %"}, {"A", 1.082}, {"B", 1.0820000000000003}, {"C", 0.01255}, {"D", "2,5"}},
	})
	percentStyle, err := workbook.NewStyle(&excelize.Style{NumFmt: percentFormatIDs[1]})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle("Fees", "C6", "C6", percentStyle))

	actual, err := parseWorkbook(t, workbook, "")

	require.NoError(t, err)
	require.Equal(t, []string{"A=1.082", "B=1.082", "C=1.255", "D=2.5"}, actual)
}

func TestReadTable_RejectsAmbiguousXLSXTextCell(t *testing.T) {
	t.Parallel()
	workbook := newWorkbook(t, map[string][][]any{"Fees": {{"name", "fee_percent"}, {"A", 1.5}, {}, {"B", "1.082"}}})

	_, err := parseWorkbook(t, workbook, "")

	require.ErrorContains(t, err, `row 4, column fee_percent: "1.082" is ambiguous`)
}

func newWorkbookWithTwoMatchingSheets(t *testing.T) *excelize.File {
	return newWorkbook(t, map[string][][]any{
		"2026": {{"name", "fee_percent"}, {"A", 1}},
		"2027": {{"name", "fee_percent"}, {"A", 2}},
	})
}

func TestReadTable_RequiresChoiceBetweenMatchingSheets(t *testing.T) {
	t.Parallel()
	_, err := parseWorkbook(t, newWorkbookWithTwoMatchingSheets(t), "")

	require.ErrorContains(t, err, "select one with --sheet")
}

func TestReadTable_ReadsSelectedSheet(t *testing.T) {
	t.Parallel()
	actual, err := parseWorkbook(t, newWorkbookWithTwoMatchingSheets(t), "2027")

	require.NoError(t, err)
	require.Equal(t, []string{"A=2"}, actual)
}

func TestReadTable_RejectsOnlyDateFormatsOfXLSXNumbers(t *testing.T) {
	t.Parallel()
	for formatCode, isDate := range map[string]bool{`dd/\ mmm`: true, `[$-407]d.m.yyyy`: true, `0.00\ [$USD];[Red]0.00`: false, `0" days"`: false} {
		workbook := newWorkbook(t, map[string][][]any{"Fees": {{"name", "fee_percent"}, {"A", 50}}})
		style, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &formatCode})
		require.NoError(t, err)
		require.NoError(t, workbook.SetCellStyle("Fees", "C2", "C2", style))

		_, err = parseWorkbook(t, workbook, "")

		require.Equal(t, isDate, err != nil, "format=%s error=%v", formatCode, err)
	}
}
