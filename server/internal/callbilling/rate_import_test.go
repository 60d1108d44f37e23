package callbilling_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/callbillingapi"
	"tidewire/server/internal/apptest"
)

const rateHeader = "prefix,destination,per_minute,currency\n"

func TestImportCallRates_ReplacesTable(t *testing.T) {
	t.Parallel()
	server := newServerWithRates(t)
	maya := server.CreateUser("Maya")

	server.CreateStaff().Import("call-rates", rateHeader+"+44,United Kingdom,0.02,EUR\n").RequireStatus(http.StatusOK)

	require.EqualValues(t, 2, apptest.DecodeBody[callbillingapi.CallRate](lookUpRate(maya, "+442079460123")).PerMinuteMinor)
	lookUpRate(maya, "+63255500142").RequireProblem("call_rate_not_found")
}

func TestImportCallRates_KeepsTableIfFileIsInvalid(t *testing.T) {
	t.Parallel()
	server := newServerWithRates(t)
	maya, staff := server.CreateUser("Maya"), server.CreateStaff()

	for invalidRow, expectedMessage := range map[string]string{
		"44,Britain,0.03,EUR":  "duplicates row",
		"0033,France,0.02,EUR": "country calling code",
		"33,France,0,EUR":      "greater than 0",
		"33,France,0.025,EUR":  "per_minute",
		"33,France,0.02,USD":   "prefix=33 has currency=USD",
	} {
		response := staff.Import("call-rates", rateHeader+"44,United Kingdom,0.02,EUR\n"+invalidRow)

		require.Contains(t, string(response.Body), expectedMessage)
		lookUpRate(maya, "+63255500142").RequireStatus(http.StatusOK)
	}
}

func BenchmarkCallRates(b *testing.B) {
	for _, prefixCount := range []int{100, 100_000} {
		server := apptest.NewServer(b)
		maya := server.CreateUser("Maya")
		var file strings.Builder
		for index := range prefixCount {
			fmt.Fprintf(&file, "63%05d,Network %d,0.%02d,EUR\n", index, index/40, 1+index/40%99)
		}
		operations := []struct {
			name string
			send func() *apptest.Response
		}{
			{"import", func() *apptest.Response { return server.CreateStaff().Import("call-rates", rateHeader+file.String()) }},
			{"lookup", func() *apptest.Response { return lookUpRate(maya, "+63000420142") }},
			{"first_page", func() *apptest.Response { return maya.Get("/call-rates") }},
			{"search_without_match", func() *apptest.Response { return maya.Get("/call-rates?query=atlantis") }},
		}
		for _, operation := range operations {
			b.Run(fmt.Sprintf("%s/prefixes=%d", operation.name, prefixCount), func(b *testing.B) {
				for b.Loop() {
					operation.send().RequireStatus(http.StatusOK)
				}
			})
		}
	}
}
