package statements

import (
	"tidewire/server/internal/api/commonapi"
	"tidewire/server/internal/api/walletapi"
)

// csvLocale holds the labels of a language, and the separators that its spreadsheets expect.
type csvLocale struct {
	delimiter        rune
	decimalSeparator string
	headers          []string
	openingBalance   string
	closingBalance   string
	reversal         string
	// adjustment labels a posting that has no transaction.
	adjustment string
	typeLabels map[walletapi.TransactionType]string
}

var csvLocales = map[commonapi.Language]csvLocale{
	commonapi.LanguageEn: {
		delimiter:        ',',
		decimalSeparator: ".",
		headers:          []string{"Date", "Time", "Type", "Description", "Note", "Reference", "Currency", "Amount", "Fee included", "Balance"},
		openingBalance:   "Opening balance",
		closingBalance:   "Closing balance",
		reversal:         "Reversal",
		adjustment:       "Adjustment",
		typeLabels: map[walletapi.TransactionType]string{
			walletapi.TransactionTypePurchase:      "Paid in store",
			walletapi.TransactionTypeTransferOut:   "Sent",
			walletapi.TransactionTypeTransferIn:    "Received",
			walletapi.TransactionTypeExchange:      "Exchange",
			walletapi.TransactionTypeBill:          "Bill",
			walletapi.TransactionTypeTopup:         "Top-up",
			walletapi.TransactionTypeCashout:       "Cash-out",
			walletapi.TransactionTypeLoanDisbursal: "Loan payout",
			walletapi.TransactionTypeLoanRepayment: "Loan repayment",
			walletapi.TransactionTypeCallCredit:    "Call credit",
			walletapi.TransactionTypeForwardingFee: "Forwarding fee",
			walletapi.TransactionTypeRefund:        "Refund",
			walletapi.TransactionTypeChargeback:    "Chargeback",
		},
	},
	commonapi.LanguageDe: {
		delimiter:        ';',
		decimalSeparator: ",",
		headers:          []string{"Datum", "Uhrzeit", "Art", "Beschreibung", "Notiz", "Referenz", "Währung", "Betrag", "Enthaltene Gebühr", "Saldo"},
		openingBalance:   "Anfangssaldo",
		closingBalance:   "Endsaldo",
		reversal:         "Storno",
		adjustment:       "Korrektur",
		typeLabels: map[walletapi.TransactionType]string{
			walletapi.TransactionTypePurchase:      "Einkauf",
			walletapi.TransactionTypeTransferOut:   "Gesendet",
			walletapi.TransactionTypeTransferIn:    "Erhalten",
			walletapi.TransactionTypeExchange:      "Umtausch",
			walletapi.TransactionTypeBill:          "Rechnung",
			walletapi.TransactionTypeTopup:         "Aufladung",
			walletapi.TransactionTypeCashout:       "Auszahlung",
			walletapi.TransactionTypeLoanDisbursal: "Kreditauszahlung",
			walletapi.TransactionTypeLoanRepayment: "Kreditrückzahlung",
			walletapi.TransactionTypeCallCredit:    "Telefonguthaben",
			walletapi.TransactionTypeForwardingFee: "Versandgebühr",
			walletapi.TransactionTypeRefund:        "Erstattung",
			walletapi.TransactionTypeChargeback:    "Rückbuchung",
		},
	},
}
