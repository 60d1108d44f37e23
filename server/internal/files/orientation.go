package files

import (
	"bytes"
	"encoding/binary"
	"image"
	"io"
)

const (
	// exifSearchBytes covers the segments that precede the EXIF segment of a JPEG, and that segment.
	exifSearchBytes = 128 << 10
	exifSignature   = "Exif\x00\x00"
	tiffHeaderBytes = 8
	tiffEntryBytes  = 12
	orientationTag  = 0x0112
)

// orientation turns stored pixels upright: it mirrors them, then swaps the axes.
type orientation struct {
	isMirroredX  bool
	isMirroredY  bool
	isTransposed bool
}

var orientationsByTagValue = map[uint16]orientation{
	2: {isMirroredX: true},
	3: {isMirroredX: true, isMirroredY: true},
	4: {isMirroredY: true},
	5: {isTransposed: true},
	6: {isMirroredY: true, isTransposed: true},
	7: {isMirroredX: true, isMirroredY: true, isTransposed: true},
	8: {isMirroredX: true, isTransposed: true},
}

// readOrientation returns the identity if content has no valid EXIF orientation.
func readOrientation(content io.Reader) orientation {
	prefix, err := io.ReadAll(io.LimitReader(content, exifSearchBytes))
	tiff := findEXIFData(prefix)
	if err != nil || len(tiff) < tiffHeaderBytes {
		return orientation{}
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if tiff[0] == 'I' {
		byteOrder = binary.LittleEndian
	}
	directoryOffset := int64(byteOrder.Uint32(tiff[4:]))
	if directoryOffset+2 > int64(len(tiff)) {
		return orientation{}
	}
	entries := tiff[directoryOffset+2:]
	entryCount := min(int(byteOrder.Uint16(tiff[directoryOffset:])), len(entries)/tiffEntryBytes)
	for index := range entryCount {
		if entry := entries[index*tiffEntryBytes:]; byteOrder.Uint16(entry) == orientationTag {
			return orientationsByTagValue[byteOrder.Uint16(entry[8:])]
		}
	}
	return orientation{}
}

// findEXIFData returns the rest of the segment that starts with exifSignature, or nil.
func findEXIFData(prefix []byte) []byte {
	before, after, isFound := bytes.Cut(prefix, []byte(exifSignature))
	if !isFound || len(before) < 2 {
		return nil
	}
	// The segment's length precedes the signature, and counts the signature and its own 2 bytes.
	length := int(binary.BigEndian.Uint16(before[len(before)-2:])) - len(exifSignature) - 2
	return after[:min(max(length, 0), len(after))]
}

func (o orientation) transformSize(size image.Point) image.Point {
	if o.isTransposed {
		return image.Pt(size.Y, size.X)
	}
	return size
}

func (o orientation) transformImage(source *image.RGBA) *image.RGBA {
	size := source.Bounds().Size()
	target := image.NewRGBA(image.Rectangle{Max: o.transformSize(size)})
	for y := range size.Y {
		for x := range size.X {
			targetX, targetY := x, y
			if o.isMirroredX {
				targetX = size.X - 1 - x
			}
			if o.isMirroredY {
				targetY = size.Y - 1 - y
			}
			if o.isTransposed {
				targetX, targetY = targetY, targetX
			}
			target.SetRGBA(targetX, targetY, source.RGBAAt(x, y))
		}
	}
	return target
}
