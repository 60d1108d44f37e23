package statements

import (
	"bytes"
	"cmp"
	"encoding/csv"
	"fmt"
	"regexp"
	"strings"
	"time"

	"github.com/shopspring/decimal"
)

// byteOrderMark makes Excel decode the file as UTF-8.
const byteOrderMark = "\uFEFF"

var (
	// nonTextPattern matches a cell that a spreadsheet would read as a formula, number, date or boolean.
	nonTextPattern = regexp.MustCompile(`(?i)^[\s\pZ]*[-=+@＝＋－＠]|^[-+\d\s.,:/%()\p{Sc}e]*\d[-+\d\s.,:/%()\p{Sc}]*$|^(true|false|wahr|falsch)$`)
	// embeddedFormulaPattern matches a formula that would start a cell in a spreadsheet that splits
	// the file at another delimiter than ours.
	embeddedFormulaPattern = regexp.MustCompile(`([,;\t\r\n]"*)([=+@]|-[\w(])`)
)

// escapeText prefixes an apostrophe wherever a spreadsheet would not keep value as text.
func escapeText(value string) string {
	value = embeddedFormulaPattern.ReplaceAllString(value, "$1'$2")
	if nonTextPattern.MatchString(value) {
		return "'" + value
	}
	return value
}

// csvWriter derives every balance from the opening balance and the rows, so the file always adds up.
type csvWriter struct {
	buffer       *bytes.Buffer
	records      *csv.Writer
	locale       csvLocale
	period       period
	balanceMinor int64
}

func newCSVWriter(period period, openingBalanceMinor int64) *csvWriter {
	buffer := bytes.NewBufferString(byteOrderMark)
	w := &csvWriter{
		buffer:       buffer,
		records:      csv.NewWriter(buffer),
		locale:       csvLocales[period.user.Language],
		period:       period,
		balanceMinor: openingBalanceMinor,
	}
	w.records.Comma = w.locale.delimiter
	w.records.UseCRLF = true
	w.writeRecord(w.locale.headers...)
	w.writeBalance(period.start, w.locale.openingBalance)
	return w
}

func (w *csvWriter) writeRow(row row) {
	w.balanceMinor += row.amountMinor
	typeLabel, feeMinor := cmp.Or(w.locale.typeLabels[row.transactionType], w.locale.adjustment), row.feeMinor
	if row.isReversal {
		typeLabel, feeMinor = w.locale.reversal+": "+typeLabel, -feeMinor
	}
	createdAt := row.createdAt.In(w.period.start.Location())
	w.writeRecord(createdAt.Format(time.DateOnly), createdAt.Format(time.TimeOnly), typeLabel,
		escapeText(row.description), escapeText(row.note), row.reference, string(w.period.currency),
		w.formatAmount(row.amountMinor), w.formatAmount(feeMinor), w.formatAmount(w.balanceMinor))
}

func (w *csvWriter) finishFile() ([]byte, error) {
	w.writeBalance(w.period.end.Add(-time.Second), w.locale.closingBalance)
	w.records.Flush()
	if err := w.records.Error(); err != nil {
		return nil, fmt.Errorf("encode statement: %w", err)
	}
	return w.buffer.Bytes(), nil
}

func (w *csvWriter) writeBalance(date time.Time, label string) {
	w.writeRecord(date.Format(time.DateOnly), "", label, "", "", "", string(w.period.currency), "", "", w.formatAmount(w.balanceMinor))
}

func (w *csvWriter) writeRecord(cells ...string) {
	_ = w.records.Write(cells) // finishFile reports the error.
}

func (w *csvWriter) formatAmount(amountMinor int64) string {
	exponent := w.period.currency.GetExponent()
	return strings.Replace(decimal.New(amountMinor, -exponent).StringFixed(exponent), ".", w.locale.decimalSeparator, 1)
}
