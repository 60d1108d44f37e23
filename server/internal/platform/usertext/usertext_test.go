package usertext_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/usertext"
)

func TestFoldText_IgnoresCaseAccentsAndSpacing(t *testing.T) {
	t.Parallel()
	require.Equal(t, "cafe muller strasse lodz istanbul isik", usertext.FoldText(" Café  MÜLLER Straße Łódź İstanbul Işık"))
}

func TestBuildSearchPattern_EscapesWildcards(t *testing.T) {
	t.Parallel()
	require.Equal(t, `%50\%\_\\%`, usertext.BuildSearchPattern(`50%_\`))
}

func TestCleanText_RejectsControlCharactersAndInvalidUTF8(t *testing.T) {
	t.Parallel()
	for _, value := range []string{"a\x00b", "a\x1bb", "a\xffb"} {
		_, err := usertext.CleanText("note", value)
		require.ErrorIs(t, err, problem.ErrInvalidRequest, "value=%q", value)
	}
}

func TestCleanText_RemovesDirectionOverrides(t *testing.T) {
	t.Parallel()
	actual, err := usertext.CleanText("note", " rent\u202e 01\n👩\u200d👧 ")

	require.NoError(t, err)
	require.Equal(t, "rent 01\n👩\u200d👧", actual)
}

func TestCleanName_RejectsBlankAndMultilineValues(t *testing.T) {
	t.Parallel()
	for _, value := range []string{"  ", "\u200b", "Maya\nSantos"} {
		_, err := usertext.CleanName("displayName", value)
		require.ErrorIs(t, err, problem.ErrInvalidRequest, "value=%q", value)
	}
}
