package bills_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/bills"
)

func FuzzParseFields_RoundTrips(f *testing.F) {
	f.Add("account:digits:4:12:Account:Konto|name:text:0:40:Name:Name")
	f.Fuzz(func(t *testing.T, text string) {
		expected, err := bills.ParseFields(text)
		if err != nil {
			return
		}
		var definitions []string
		for _, field := range expected {
			definitions = append(definitions,
				fmt.Sprintf("%s:%s:%d:%d:%s:%s", field.Key, field.Format, field.MinLength, field.MaxLength, field.Labels.En, field.Labels.De))
		}

		actual, err := bills.ParseFields(strings.Join(definitions, "|"))

		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}
