package civil_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/platform/civil"
)

func TestGetInstant_ResolvesSkippedTimeAfterTheChange(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		timeZone, date string
		hour, minute   int
		expected       string
	}{
		{"America/Santiago", "2027-09-05", 0, 0, "2027-09-05T01:00:00-03:00"},
		{"America/New_York", "2027-03-14", 2, 30, "2027-03-14T03:00:00-04:00"},
		{"Europe/Berlin", "2027-03-28", 2, 30, "2027-03-28T03:30:00+02:00"},
	} {
		location, err := civil.LoadLocation(testCase.timeZone)
		require.NoError(t, err)
		date, err := time.Parse(time.DateOnly, testCase.date)
		require.NoError(t, err)

		require.Equal(t, testCase.expected, civil.GetInstant(date, testCase.hour, testCase.minute, location).Format(time.RFC3339))
	}
}

func TestLoadLocation_RejectsNameThatIsNotIANA(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"Europe//Berlin", "./Europe/./Berlin", "", "Local", "Mars/Olympus"} {
		_, err := civil.LoadLocation(name)

		require.Error(t, err, "name=%q", name)
	}
}
