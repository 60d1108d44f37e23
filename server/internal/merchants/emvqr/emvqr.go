// Package emvqr encodes and decodes the data objects of EMVCo merchant-presented QR codes.
package emvqr

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
	"unicode/utf8"
)

// The IDs of the root data objects.
const (
	IDPayloadFormat    = "00"
	IDInitiationMethod = "01"
	IDCategoryCode     = "52"
	IDCurrency         = "53"
	IDAmount           = "54"
	IDCountry          = "58"
	IDMerchantName     = "59"
	IDMerchantCity     = "60"
	// The templates from IDFirstAccount to IDLastAccount each hold the account at one network.
	IDFirstAccount = "26"
	IDLastAccount  = "51"
	idChecksum     = "63"
)

const (
	payloadFormatVersion = "01"
	checksumLength       = 4
	headerLength         = 4
	maxValueLength       = 99
	maxPayloadLength     = 512
	crcPolynomial        = 0x1021
)

// Objects maps two-digit IDs to values.
type Objects map[string]string

// EncodePayload adds the format indicator and the checksum to objects.
func EncodePayload(objects Objects) (string, error) {
	complete := Objects{IDPayloadFormat: payloadFormatVersion}
	maps.Copy(complete, objects)
	text, err := EncodeTemplate(complete)
	if err != nil {
		return "", err
	}
	text += fmt.Sprintf("%s%02d", idChecksum, checksumLength)
	return text + calculateChecksum(text), nil
}

// EncodeTemplate writes objects in ID order. A length counts characters, not bytes.
func EncodeTemplate(objects Objects) (string, error) {
	var text strings.Builder
	for _, id := range slices.Sorted(maps.Keys(objects)) {
		length := utf8.RuneCountInString(objects[id])
		if length == 0 || length > maxValueLength {
			return "", fmt.Errorf("object id=%s has length=%d, expected 1 to %d", id, length, maxValueLength)
		}
		fmt.Fprintf(&text, "%s%02d%s", id, length, objects[id])
	}
	return text.String(), nil
}

// DecodePayload verifies the format indicator and the checksum, and returns the other root objects.
func DecodePayload(payload string) (Objects, error) {
	if !utf8.ValidString(payload) || utf8.RuneCountInString(payload) > maxPayloadLength {
		return nil, fmt.Errorf("payload must be at most %d characters of UTF-8", maxPayloadLength)
	}
	if !strings.HasPrefix(payload, IDPayloadFormat+"02"+payloadFormatVersion) {
		return nil, errors.New("payload does not start with the format indicator")
	}
	objects, err := DecodeTemplate(payload)
	if err != nil {
		return nil, err
	}
	checksum := objects[idChecksum]
	if len(checksum) != checksumLength || !strings.HasSuffix(payload, idChecksum+"04"+checksum) {
		return nil, errors.New("payload does not end with a checksum")
	}
	if expected := calculateChecksum(strings.TrimSuffix(payload, checksum)); !strings.EqualFold(checksum, expected) {
		return nil, fmt.Errorf("checksum=%q differs from expected=%s", checksum, expected)
	}
	delete(objects, IDPayloadFormat)
	delete(objects, idChecksum)
	return objects, nil
}

// DecodeTemplate splits text into objects. It rejects a repeated ID.
func DecodeTemplate(text string) (Objects, error) {
	objects := Objects{}
	for remaining := []rune(text); len(remaining) > 0; {
		header := string(remaining[:min(headerLength, len(remaining))])
		if len(header) != headerLength || strings.Trim(header, "0123456789") != "" {
			return nil, fmt.Errorf("object header=%q is not %d digits", header, headerLength)
		}
		id, length := header[:2], int(header[2]-'0')*10+int(header[3]-'0')
		remaining = remaining[headerLength:]
		if length == 0 || length > len(remaining) {
			return nil, fmt.Errorf("object id=%s has length=%d with %d characters remaining", id, length, len(remaining))
		}
		if _, isRepeated := objects[id]; isRepeated {
			return nil, fmt.Errorf("object id=%s is repeated", id)
		}
		objects[id], remaining = string(remaining[:length]), remaining[length:]
	}
	return objects, nil
}

// calculateChecksum returns the CRC-16/CCITT-FALSE of text in hexadecimal.
func calculateChecksum(text string) string {
	crc := uint16(0xFFFF)
	for _, value := range []byte(text) {
		crc ^= uint16(value) << 8
		for range 8 {
			crc = crc<<1 ^ (crc>>15)*crcPolynomial
		}
	}
	return fmt.Sprintf("%04X", crc)
}
