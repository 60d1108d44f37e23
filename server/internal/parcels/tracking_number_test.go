package parcels_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tidewire/server/internal/parcels"
)

func TestParseTrackingNumber_GivesOneResultForEverySpelling(t *testing.T) {
	t.Parallel()
	for expected, spellings := range map[string][]string{
		"9400100000000000000006": {
			"9400 1000 0000 0000 0000 06",
			" 9400-1000-0000-0000-0000-06\n",
			"\u202a9400\u00a01000\u200b0000\u20110000 0000 06\u202c",
			"９４００ 1000 0000 0000 0000 06",
			"420198019400100000000000000006",
			"4201980112349400100000000000000006",
			"4201980198769400100000000000000006",
			"]C142019801\x1d9400100000000000000006",
			"(420) 19801 (94) 0010 0000 0000 0000 0006",
			"USPS 9400 1000 0000 0000 0000 06",
			"Your tracking number is 9400 1000 0000 0000 0000 06. Thank you!",
			"https://tools.usps.example/go/TrackConfirmAction?tLabels=9400100000000000000006",
		},
		"92001000000000000000000008": {"4201980192001000000000000000000008"},
		"1Z999AA10123456784": {
			"1z 999 aa1 01 2345 6784",
			"UPS Tracking #: 1Z999AA10123456784",
			"https://ups.example/track?loc=en_US&tracknum=1Z999AA10123456784&requester=ST",
		},
		"770000000010": {
			"FedEx 7700 0000 0010",
			"Order 112-1234567-1234567, tracking no. 7700 0000 0010",
			"Sendungsnummer: 770000000010",
			"1001901781990001980100770000000010",
		},
		"123456789012343":    {"9611020123456789012343"},
		"420198011234":       {"4201 9801 1234"},
		"EA123456785US":      {"ea 123 456 785 us"},
		"TBA300000000017":    {"tba 3000 0000 0017", "Tracking ID: TBA300000000017"},
		"JD0146000012345678": {"DHL JD 0146 0000 1234 5678"},
	} {
		for _, text := range append(spellings, expected) {
			actual, err := parcels.ParseTrackingNumber(text)

			assert.NoError(t, err, "text=%q", text)
			assert.Equal(t, expected, actual, "text=%q", text)
		}
	}
}

func TestParseTrackingNumber_RejectsTextWithoutNumber(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"", "  ", "1234567", "running shoes", "https://shop.example/orders", strings.Repeat("9", 41)} {
		_, err := parcels.ParseTrackingNumber(text)

		assert.ErrorIs(t, err, parcels.ErrTrackingNumberInvalid, "text=%q", text)
	}
}
