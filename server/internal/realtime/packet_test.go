package realtime

import (
	"encoding/json"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/platform/problem"
)

var validFrames = map[string]packet{
	`3`:                    {prefix: "3", namespace: "/"},
	`41`:                   {prefix: "41", namespace: "/"},
	`40{"token":"a"}`:      {prefix: "40", namespace: "/", payload: []byte(`{"token":"a"}`)},
	`40/admin`:             {prefix: "40", namespace: "/admin"},
	`42["typing"]`:         {prefix: "42", namespace: "/", eventName: "typing"},
	`420["send",{"a":1}]`:  {prefix: "42", namespace: "/", ackID: "0", eventName: "send", payload: []byte(`{"a":1}`)},
	`42/admin,17["a",1,2]`: {prefix: "42", namespace: "/admin", ackID: "17", eventName: "a", payload: []byte(`1`)},
}

var invalidFrames = []string{
	``, `4`, `2probe`, `4abc`, `40[]`, `40{`, `42`, `42{}`, `42[]`, `42[1]`, `42abc["a"]`, `42-1["a"]`,
	`421234567890123456["a"]`, `431[]`, `451-["a",{"_placeholder":true,"num":0}]`,
}

func TestParsePacket_ReadsValidFrames(t *testing.T) {
	t.Parallel()
	for frame, expected := range validFrames {
		actual, err := parsePacket([]byte(frame))

		require.NoError(t, err, frame)
		require.Equal(t, expected, actual, frame)
	}
}

func TestParsePacket_RejectsInvalidFrames(t *testing.T) {
	t.Parallel()
	for _, frame := range invalidFrames {
		_, err := parsePacket([]byte(frame))

		require.Error(t, err, frame)
	}
}

func FuzzParsePacket(f *testing.F) {
	for frame := range validFrames {
		f.Add([]byte(frame))
	}
	for _, frame := range invalidFrames {
		f.Add([]byte(frame))
	}
	f.Fuzz(func(t *testing.T, frame []byte) {
		parsed, err := parsePacket(frame)
		if err != nil {
			return
		}
		require.Regexp(t, `^\d{0,15}$`, parsed.ackID)
		require.True(t, len(parsed.payload) == 0 || json.Valid(parsed.payload))
	})
}

type notePayload struct {
	Body string `json:"body"`
}

var noteSchema = openapi3.NewObjectSchema().
	WithProperty("body", openapi3.NewStringSchema().WithMaxLength(5)).WithRequired([]string{"body"})

func TestDecodePayload_ReturnsValidPayload(t *testing.T) {
	t.Parallel()
	actual, err := decodePayload[notePayload](noteSchema, []byte(`{"body":"hello"}`))

	require.NoError(t, err)
	require.Equal(t, notePayload{Body: "hello"}, actual)
}

func TestDecodePayload_RejectsSchemaViolationWithoutRepeatingValue(t *testing.T) {
	t.Parallel()
	for _, payload := range []string{``, `null`, `{}`, `{"body":1}`, `{"body":"secret"}`, `{"body":"a","BODY":"secret"}`} {
		_, err := decodePayload[notePayload](noteSchema, []byte(payload))

		require.ErrorIs(t, err, problem.ErrInvalidRequest, payload)
		require.NotContains(t, err.Error(), "secret")
	}
}
