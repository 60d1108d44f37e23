package imports

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/money"
)

// describeCell returns the value that a dry run prints for text, or else its error.
func describeCell(text string, readCell func(row *Row)) string {
	parser := newTableParser(table{
		columns:     []Column{{Name: "value", Description: "a type"}},
		cellIndexes: map[string]int{"value": 0},
		headerWidth: 1,
		records:     []record{{cells: []cell{{text: text}}}},
	}, Options{IsDryRun: true})
	parser.visitRows(readCell)
	if parser.errorCount > 0 {
		return parser.cellErrors[0].Message
	}
	return parser.parsedRows[0].Values[0]
}

func requireDescriptions(t *testing.T, readCell func(row *Row), expectedByText map[string]string) {
	t.Helper()
	for text, expected := range expectedByText {
		require.Equal(t, expected, describeCell(text, readCell), "text=%q", text)
	}
}

func TestGetDecimal_ReadsUnambiguousSpellings(t *testing.T) {
	t.Parallel()
	requireDescriptions(t, func(row *Row) { row.GetDecimal("value") }, map[string]string{
		"1234,5": "1234.5", "1.234,5": "1234.5", "1,234.5": "1234.5", "1\u00a0234,5": "1234.5", "1'234.5": "1234.5",
		"1.234.567": "1234567", "1,00,000": "100000", "0,853": "0.853", "1234.567": "1234.567", ".5": "0.5", "1,5E-3": "0.0015",
	})
}

func TestGetDecimal_RejectsAmbiguousAndMalformedNumbers(t *testing.T) {
	t.Parallel()
	requireDescriptions(t, func(row *Row) { row.GetDecimal("value") }, map[string]string{
		"1.234":      `"1.234" is ambiguous: it is 1.234 with --decimal-separator=point and 1234 with --decimal-separator=comma`,
		"1,23,4":     `"1,23,4" is not a number`,
		"#N/A":       `"#N/A" is not a number`,
		"-":          `"-" is not a number`,
		"1e99999999": `"1e99999999" is not a number`,
		"":           "value is required",
	})
}

func TestGetAmountMinor_NeverRounds(t *testing.T) {
	t.Parallel()
	requireDescriptions(t, func(row *Row) { row.GetAmountMinor("value", money.EUR) }, map[string]string{
		"19.99":     "19.99 EUR",
		"19,99 EUR": "19.99 EUR",
		"€19.99":    "19.99 EUR",
		"$19.99":    `"$19.99" is not a number`,
		"0.125":     `"0.125" has more than the 2 decimals of EUR`,
		"-1":        `"-1" must be from 0 to 100000000000.00 EUR`,
	})
}

func TestGetCountry_AcceptsOnlyCurrentAlpha2Codes(t *testing.T) {
	t.Parallel()
	readCountry := func(row *Row) { row.GetCountry("value") }

	require.Equal(t, "GB", describeCell("gb", readCountry))
	for _, text := range []string{"UK", "DEU", "EU", "276"} {
		require.Contains(t, describeCell(text, readCountry), "is not an ISO 3166-1", text)
	}
}

func TestGetEnumList_NormalizesSpelling(t *testing.T) {
	t.Parallel()
	requireDescriptions(t, func(row *Row) { GetEnumList[walletapi.TransactionType](row, "value") }, map[string]string{
		"Bill, call credit|bill": "[bill call_credit]",
		"bill; gift":             `"bill; gift" contains "gift", which is not a valid value (a type)`,
	})
}

func TestGetText_CollapsesWhitespace(t *testing.T) {
	t.Parallel()
	requireDescriptions(t, func(row *Row) { row.GetText("value", 20) }, map[string]string{
		"City\nPower": "City Power", "City\tPower": "City Power", "City\u00a0 Power": "City Power",
	})
}
