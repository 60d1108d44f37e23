package imports

import (
	"archive/zip"
	"bytes"
	"errors"
	"strings"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"tidewire/server/internal/api/importsapi"
	"tidewire/server/internal/money"
)

const (
	firstSheetPath = "xl/worksheets/sheet1.xml"
	sheetPrefix    = `<worksheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"><sheetData>`
)

// requireValuesInRangeOrInvalidFile is the property of every file.
func requireValuesInRangeOrInvalidFile(t *testing.T, content []byte) {
	columns := []Column{{Name: "name"}, {Name: "amount"}, {Name: "percent", IsOptional: true}}
	source, err := readTable(content, columns, "")
	if err != nil {
		require.ErrorIs(t, err, ErrInvalidFile)
		return
	}
	parser := newTableParser(source, Options{IsDryRun: true})
	parser.visitRows(func(row *Row) {
		previousErrorCount := parser.errorCount
		name, amountMinor, percent := row.GetText("name", 20), row.GetAmountMinor("amount", money.EUR), row.GetPercent("percent")
		if parser.errorCount == previousErrorCount {
			require.Regexp(t, `^[^\x00]{1,20}$`, strings.ToValidUTF8(name, "\x00"))
			require.True(t, amountMinor >= 0 && amountMinor <= money.MaxAmountMinor, "amount_minor=%d", amountMinor)
			require.InDelta(t, 50, percent.InexactFloat64(), 50)
		}
	})
}

func FuzzReadTable_ValidatesCSV(f *testing.F) {
	f.Add([]byte("name,amount,percent\nCafé,\"1,234.50\",1.5%\n"))
	f.Add([]byte("\ufeffsep=;\r\nName;Amount;%\r\nA;1.234,50 €;1e1\r\n"))
	f.Add([]byte("\xff\xfen\x00a\x00m\x00e\x00\t\x00"))
	f.Fuzz(requireValuesInRangeOrInvalidFile)
}

// The input is a sheet's XML, because nearly every mutation of a whole workbook breaks a ZIP checksum.
func FuzzReadTable_ValidatesXLSXSheet(f *testing.F) {
	content, err := excelize.NewFile().WriteToBuffer()
	require.NoError(f, err)
	emptyWorkbook, err := zip.NewReader(bytes.NewReader(content.Bytes()), int64(content.Len()))
	require.NoError(f, err)
	const header = `<row r="1"><c r="A1" t="str"><v>name</v></c><c r="B1" t="str"><v>amount</v></c></row>`
	f.Add(`<row r="2"><c r="A2" t="inlineStr"><is><t>Café</t></is></c><c r="B2" s="0"><v>12.5</v></c></row>`)
	f.Add(`<row r="3"><c r="A3" t="s"><v>-1</v></c><c r="B3" s="-1"><f>1+1</f><v>1e308</v></c></row>`)
	f.Add(`<row r="0"><c r="XFD9"><v>1</v></c><c r="A1"><v>2</v></c></row><row r="1048576"><c><v>NaN</v></c></row>`)
	f.Add(`<row r="-1"><c><v>1</v></c></row><row r="9999999999"><c><v>1</v></c></row>`)

	f.Fuzz(func(t *testing.T, rowsXML string) {
		var workbook bytes.Buffer
		archive := zip.NewWriter(&workbook)
		for _, file := range emptyWorkbook.File {
			if file.Name != firstSheetPath {
				require.NoError(t, archive.Copy(file))
			}
		}
		sheet, err := archive.CreateHeader(&zip.FileHeader{Name: firstSheetPath, Method: zip.Store})
		require.NoError(t, err)
		_, err = sheet.Write([]byte(sheetPrefix + header + rowsXML + "</sheetData></worksheet>"))
		require.NoError(t, errors.Join(err, archive.Close()))

		requireValuesInRangeOrInvalidFile(t, workbook.Bytes())
	})
}

func FuzzParseCell_NeverGuessesDecimalSeparator(f *testing.F) {
	for _, text := range []string{"1,234", "1.234,5", "12,34,567.8", "1 234,5", "-1e-2", ".5"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		actual, err := new(numberParser).parseCell(cell{text: text})
		for _, separator := range []importsapi.DecimalSeparator{importsapi.DecimalSeparatorPoint, importsapi.DecimalSeparatorComma} {
			if expected, separatorErr := (&numberParser{separator: separator}).parseCell(cell{text: text}); err == nil && separatorErr == nil {
				require.Equal(t, expected.String(), actual.String())
			}
		}
	})
}

func FuzzParseCell_InvertsLocaleFormat(f *testing.F) {
	f.Add(uint64(1234567), uint8(5))
	f.Fuzz(func(t *testing.T, integer uint64, fraction uint8) {
		expected := decimal.NewFromUint64(integer).Add(decimal.New(int64(fraction%100), -2))
		_, decimals, _ := strings.Cut(expected.StringFixed(2), ".")
		for locale, separator := range map[string]string{"en-US": ".", "en-IN": ".", "de-CH": ".", "de-DE": ",", "fr-FR": ","} {
			text := message.NewPrinter(language.MustParse(locale)).Sprint(integer) + separator + decimals

			actual, err := new(numberParser).parseCell(cell{text: text})

			require.NoError(t, err, "text=%q", text)
			require.Equal(t, expected.String(), actual.String(), "text=%q", text)
		}
	})
}
