package emvqr

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// The checksums of these literals come from Python's binascii.crc_hqx.
const (
	multibytePayload   = "0002015904東京食堂5802JP6304E37F"
	leadingZeroPayload = "00020154014630407CB"
)

func appendChecksum(text string) string {
	return text + "6304" + calculateChecksum(text+"6304")
}

func TestCalculateChecksum_MatchesStandardCheckValue(t *testing.T) {
	t.Parallel()
	require.Equal(t, "29B1", calculateChecksum("123456789"))
}

func TestEncodePayload_PadsChecksum(t *testing.T) {
	t.Parallel()
	actual, err := EncodePayload(Objects{IDAmount: "4"})

	require.NoError(t, err)
	require.Equal(t, leadingZeroPayload, actual)
}

func TestDecodePayload_CountsLengthInCharacters(t *testing.T) {
	t.Parallel()
	actual, err := DecodePayload(multibytePayload)

	require.NoError(t, err)
	require.Equal(t, Objects{IDMerchantName: "東京食堂", IDCountry: "JP"}, actual)
}

func TestDecodePayload_AcceptsObjectsInAnyOrder(t *testing.T) {
	t.Parallel()
	actual, err := DecodePayload(appendChecksum("0002015802DE54014"))

	require.NoError(t, err)
	require.Equal(t, Objects{IDCountry: "DE", IDAmount: "4"}, actual)
}

func TestDecodePayload_AcceptsLowerCaseChecksum(t *testing.T) {
	t.Parallel()
	_, err := DecodePayload(strings.ToLower(leadingZeroPayload))

	require.NoError(t, err)
}

func TestDecodePayload_RejectsMalformedText(t *testing.T) {
	t.Parallel()
	for payload, expectedError := range map[string]string{
		"":                                 "format indicator",
		"WIFI:S:Guest;;":                   "format indicator",
		"00020154015630407CB":              "differs",
		"00020154014":                      "does not end with a checksum",
		leadingZeroPayload + "5802DE":      "does not end with a checksum",
		leadingZeroPayload[:17]:            "characters remaining",
		appendChecksum("0002015401454015"): "repeated",
		appendChecksum("0002015400"):       "length=0",
		appendChecksum("00020154-1"):       "not 4 digits",
		strings.Repeat("0", 513):           "at most 512",
	} {
		_, err := DecodePayload(payload)
		require.ErrorContains(t, err, expectedError, payload)
	}
}

func FuzzDecodePayload_RoundTrips(f *testing.F) {
	for _, text := range []string{"", "54014", "5904東京食堂5802JP", "5499", "26120004test0100", "\xff\xfe01"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		expected, err := DecodePayload(appendChecksum("000201" + text))
		if err != nil {
			return
		}
		encoded, err := EncodePayload(expected)
		require.NoError(t, err)

		actual, err := DecodePayload(encoded)

		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}
