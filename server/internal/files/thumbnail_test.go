package files_test

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/filesapi"
	"tidewire/server/internal/apptest"
)

func downloadThumbnail(t *testing.T, user *apptest.User, file filesapi.StoredFile) image.Image {
	t.Helper()
	thumbnail, err := jpeg.Decode(bytes.NewReader(user.Get(getThumbnailPath(file.ID)).Body))
	require.NoError(t, err)
	return thumbnail
}

func isWhite(pixel color.Color) bool {
	red, _, _, _ := pixel.RGBA()
	return red > 0xF000
}

// encodeJPEG returns a black 64×32 photo whose top left 16×16 pixels are white, with tiff as its EXIF data.
func encodeJPEG(t *testing.T, tiff []byte) []byte {
	t.Helper()
	photo := image.NewGray(image.Rect(0, 0, 64, 32))
	draw.Draw(photo, image.Rect(0, 0, 16, 16), image.White, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, photo, nil))
	segmentHeader := []byte{0xFF, 0xE1, 0, byte(len(tiff) + 8), 'E', 'x', 'i', 'f', 0, 0}
	return slices.Concat(encoded.Bytes()[:2], segmentHeader, tiff, encoded.Bytes()[2:])
}

func encodeBigEndianOrientation(tagValue byte) []byte {
	return []byte{'M', 'M', 0, 42, 0, 0, 0, 8, 0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, tagValue, 0, 0}
}

func encodeLittleEndianOrientation(tagValue byte) []byte {
	return []byte{'I', 'I', 42, 0, 8, 0, 0, 0, 1, 0, 0x12, 0x01, 3, 0, 1, 0, 0, 0, tagValue, 0, 0, 0}
}

func TestThumbnail_ScalesPhotoOntoWhite(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	file := uploadFile(maya, "transparent.png", encodePNG(t, 1600, 200))

	thumbnail := downloadThumbnail(t, maya, file)
	require.Equal(t, &filesapi.ImageSize{Width: 1600, Height: 200}, file.Image)
	require.Equal(t, image.Pt(720, 90), thumbnail.Bounds().Size())
	require.True(t, isWhite(thumbnail.At(10, 10)))
}

func TestThumbnail_AppliesEXIFOrientation(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	for tagValue, expectedWhitePixel := range map[byte]image.Point{
		1: {8, 8}, 2: {56, 8}, 3: {56, 24}, 4: {8, 24}, 5: {8, 8}, 6: {24, 8}, 7: {24, 56}, 8: {8, 56},
	} {
		for _, tiff := range [][]byte{encodeBigEndianOrientation(tagValue), encodeLittleEndianOrientation(tagValue)} {
			file := uploadFile(maya, "photo.jpg", encodeJPEG(t, tiff))

			pixel := downloadThumbnail(t, maya, file).At(expectedWhitePixel.X, expectedWhitePixel.Y)
			require.True(t, isWhite(pixel), "orientation=%d", tagValue)
			require.Equal(t, tagValue >= 5, file.Image.Width == 32, "orientation=%d", tagValue)
		}
	}
}

func TestThumbnail_IgnoresTruncatedEXIFData(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	tiff := encodeBigEndianOrientation(6)

	for length := range len(tiff) {
		file := uploadFile(maya, "photo.jpg", encodeJPEG(t, tiff[:length]))

		require.Equal(t, &filesapi.ImageSize{Width: 64, Height: 32}, file.Image, "length=%d", length)
	}
}

func TestThumbnail_IsOmittedForCorruptOrOversizedImage(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	var oversized bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.NoCompression}
	require.NoError(t, encoder.Encode(&oversized, image.NewGray(image.Rect(0, 0, 5001, 5000))))

	for name, content := range map[string][]byte{"corrupt.png": encodePNG(t, 100, 100)[:60], "oversized.png": oversized.Bytes()} {
		file := uploadFile(maya, name, content)

		require.Nil(t, file.Image, name)
		maya.Get(getThumbnailPath(file.ID)).RequireProblem("file_not_photo")
	}
}
