package files

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzReadOrientation_StaysWithinBounds(f *testing.F) {
	rotatedPhoto := []byte("\xff\xd8\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00")
	require.True(f, readOrientation(bytes.NewReader(rotatedPhoto)).isTransposed)
	f.Add(rotatedPhoto)
	f.Fuzz(func(t *testing.T, content []byte) {
		require.NotPanics(t, func() { readOrientation(bytes.NewReader(content)) })
	})
}
