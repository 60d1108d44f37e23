package realtime

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
)

const (
	mainNamespace      = "/"
	maxAckIDDigitCount = 15
)

// A frame starts with the Engine.IO packet type. Type 4 is followed by the Socket.IO packet type.
const (
	prefixOpen         = "0"
	prefixClose        = "1"
	prefixPing         = "2"
	prefixPong         = "3"
	prefixConnect      = "40"
	prefixDisconnect   = "41"
	prefixEvent        = "42"
	prefixAck          = "43"
	prefixConnectError = "44"
)

// packet is one frame from a client.
type packet struct {
	prefix    string
	namespace string
	// ackID is empty if the client expects no acknowledgement.
	ackID     string
	eventName string
	// payload is the object of a CONNECT packet or the first argument of an event. It may be nil.
	payload json.RawMessage
}

func parsePacket(frame []byte) (packet, error) {
	if string(frame) == prefixPong || string(frame) == prefixClose {
		return packet{prefix: string(frame), namespace: mainNamespace}, nil
	}
	if len(frame) < len(prefixEvent) {
		return packet{}, errors.New("frame has no supported packet type")
	}
	parsed := packet{prefix: string(frame[:2]), namespace: mainNamespace}
	body := frame[2:]
	if bytes.HasPrefix(body, []byte("/")) {
		var namespace []byte
		namespace, body, _ = bytes.Cut(body, []byte(","))
		parsed.namespace = string(namespace)
	}

	switch parsed.prefix {
	case prefixDisconnect:
		return parsed, nil
	case prefixConnect:
		if len(body) > 0 && (body[0] != '{' || !json.Valid(body)) {
			return packet{}, errors.New("CONNECT payload must be a JSON object")
		}
		parsed.payload = body
		return parsed, nil
	case prefixEvent:
		return parseEventBody(parsed, body)
	default:
		return packet{}, fmt.Errorf("packet type=%q is not supported", parsed.prefix)
	}
}

func parseEventBody(parsed packet, body []byte) (packet, error) {
	array := bytes.TrimLeft(body, "0123456789")
	parsed.ackID = string(body[:len(body)-len(array)])
	if len(parsed.ackID) > maxAckIDDigitCount {
		return packet{}, fmt.Errorf("acknowledgement ID exceeds %d digits", maxAckIDDigitCount)
	}
	var elements []json.RawMessage
	if json.Unmarshal(array, &elements) != nil || len(elements) == 0 || json.Unmarshal(elements[0], &parsed.eventName) != nil {
		return packet{}, errors.New("EVENT payload must be a JSON array that starts with the event name")
	}
	if len(elements) > 1 {
		parsed.payload = elements[1]
	}
	return parsed, nil
}

func encodeFrame(prefix string, body any) ([]byte, error) {
	encoded, err := json.Marshal(body)
	if err != nil {
		return nil, fmt.Errorf("encode frame prefix=%s: %w", prefix, err)
	}
	return append([]byte(prefix), encoded...), nil
}
