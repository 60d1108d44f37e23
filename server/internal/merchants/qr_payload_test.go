package merchants

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/merchants/emvqr"
	"tidewire/server/internal/money"
)

func TestEncodeQRPayload_WritesMandatoryObjectsInASCII(t *testing.T) {
	t.Parallel()
	merchant := Merchant{Code: "12345674", Name: "Café Müller an der Großen Brücke", City: "الكويت", Country: "KW", Currency: money.KWD, CategoryCode: "5812"}

	payload, err := encodeQRPayload(merchant, new(int64(12_340)), nil)

	require.NoError(t, err)
	actual, err := emvqr.DecodePayload(payload)
	require.NoError(t, err)
	require.Equal(t, emvqr.Objects{
		"01": "11", "26": "0012app.tidewire010812345674", "52": "5812", "53": "414", "54": "12.340",
		"58": "KW", "59": "CAFE MULLER AN DER GROSSE", "60": "KW",
	}, actual)
}

func TestGetAmountMinor_AcceptsOmittedDecimals(t *testing.T) {
	t.Parallel()
	for amountText, expected := range map[string]int64{"98": 98_00, "98.": 98_00, "98.7": 98_70, "0.01": 1} {
		actual, err := qrPayload{numericCurrency: "978", amountText: amountText}.getAmountMinor(money.EUR)

		require.NoError(t, err)
		require.Equal(t, expected, *actual)
	}
}

func TestGetAmountMinor_RejectsInvalidAmounts(t *testing.T) {
	t.Parallel()
	for _, amountText := range []string{"999.123", "0", "-5", "1e3", "1,000", "1.2.3", "12345678901234"} {
		_, err := qrPayload{numericCurrency: "392", amountText: amountText}.getAmountMinor(money.JPY)

		require.ErrorIs(t, err, ErrQRCodeMalformed, amountText)
	}
}

func FuzzDecodeQRPayload_NeverMisreadsAmount(f *testing.F) {
	f.Add("11", "010812345674", "12.50")
	f.Add("12", "0108123456740203abc", "1e3")
	f.Add("11", "010812345674", "98.")
	f.Fuzz(func(t *testing.T, initiationMethod, accountObjects, amountText string) {
		text, err := emvqr.EncodePayload(emvqr.Objects{"01": initiationMethod, "26": "0012app.tidewire" + accountObjects, "53": "978", "54": amountText})
		if err != nil {
			return
		}
		payload, err := decodeQRPayload(text)
		if err != nil {
			return
		}
		if amountMinor, err := payload.getAmountMinor(money.EUR); err == nil {
			require.Positive(t, *amountMinor)
			require.True(t, decimal.New(*amountMinor, -2).Equal(decimal.RequireFromString(amountText)))
		}
	})
}
