//go:build interop

package interop_test

import (
	"bytes"
	"encoding/binary"
	"io"
	"net"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

// Values of SMPP 3.4.
const (
	headerByteCount        = 16
	commandBindTransmitter = 0x02
	commandSubmit          = 0x04
	responseFlag           = 0x80000000
	userDataHeaderFlag     = 0x40
	dataCodingUCS2         = 0x08
)

type pduHeader struct{ ByteCount, Command, Status, Sequence uint32 }

type shortMessage struct{ Source, Destination, Text string }

// startSMSC accepts one SMPP connection in place of a carrier, and returns the messages it receives.
func startSMSC(t *testing.T) (port int, messages chan shortMessage) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	messages = make(chan shortMessage, 8)
	go func() {
		if connection, err := listener.Accept(); err == nil {
			defer connection.Close()
			serveSMPP(connection, messages)
		}
	}()
	return listener.Addr().(*net.TCPAddr).Port, messages
}

func serveSMPP(connection net.Conn, messages chan<- shortMessage) {
	var header pduHeader
	var text string
	for binary.Read(connection, binary.BigEndian, &header) == nil {
		body := make([]byte, header.ByteCount-headerByteCount)
		if _, err := io.ReadFull(connection, body); err != nil || writeResponse(connection, header) != nil {
			return
		}
		if header.Command != commandSubmit {
			continue
		}
		part, isLastPart := parseSubmit(bytes.NewBuffer(body))
		if text += part.Text; isLastPart {
			messages <- shortMessage{part.Source, part.Destination, text}
			text = ""
		}
	}
}

func writeResponse(connection net.Conn, request pduHeader) error {
	var body []byte
	if request.Command == commandBindTransmitter || request.Command == commandSubmit {
		body = []byte("1\x00") // system_id or message_id
	}
	header := pduHeader{ByteCount: uint32(headerByteCount + len(body)), Command: request.Command | responseFlag, Sequence: request.Sequence}
	response, err := binary.Append(nil, binary.BigEndian, header)
	if err == nil {
		_, err = connection.Write(append(response, body...))
	}
	return err
}

func parseSubmit(body *bytes.Buffer) (part shortMessage, isLastPart bool) {
	readString := func(skippedByteCount int) string {
		body.Next(skippedByteCount)
		value, _ := body.ReadString(0)
		return strings.TrimSuffix(value, "\x00")
	}
	readString(0) // service_type
	part.Source = readString(2)
	part.Destination = readString(2)
	hasUserDataHeader := body.Next(1)[0]&userDataHeaderFlag != 0
	readString(2) // schedule_delivery_time
	readString(0) // validity_period
	options := body.Next(5)
	dataCoding, data := options[2], body.Next(int(options[4]))

	isLastPart = true
	if hasUserDataHeader {
		// A concatenation header ends with the part count and the part number.
		headerLength := int(data[0])
		isLastPart, data = data[headerLength-1] == data[headerLength], data[headerLength+1:]
	}
	if dataCoding == dataCodingUCS2 {
		data, _ = unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewDecoder().Bytes(data)
	}
	part.Text = string(data)
	return part, isLastPart
}
