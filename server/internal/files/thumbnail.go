package files

import (
	"bytes"
	"context"
	"fmt"
	"image"
	_ "image/gif" // Registers the decoder.
	"image/jpeg"
	_ "image/png" // Registers the decoder.
	"io"
	"slices"

	"golang.org/x/image/draw"
	_ "golang.org/x/image/webp" // Registers the decoder.
	"golang.org/x/sync/semaphore"
)

const (
	thumbnailContentType = "image/jpeg"
	thumbnailSidePixels  = 720
	thumbnailQuality     = 80
	// maxDecodedPixels bounds one photo, and all photos being decoded at a time. It admits 24 megapixels.
	maxDecodedPixels = 25_000_000
)

var photoContentTypes = []string{"image/jpeg", "image/png", "image/gif", "image/webp"}

type thumbnail struct {
	jpegBytes    []byte
	originalSize image.Point
}

type thumbnailer struct {
	pixelSemaphore *semaphore.Weighted
}

func newThumbnailer() thumbnailer {
	return thumbnailer{pixelSemaphore: semaphore.NewWeighted(maxDecodedPixels)}
}

// createThumbnail returns ErrFileNotPhoto for content that is not an image, is corrupt or has more
// than maxDecodedPixels. The thumbnail is upright and has no metadata.
func (t thumbnailer) createThumbnail(ctx context.Context, content io.ReaderAt, contentType string) (thumbnail, error) {
	if !slices.Contains(photoContentTypes, contentType) {
		return thumbnail{}, ErrFileNotPhoto
	}
	newReader := func() io.Reader { return io.NewSectionReader(content, 0, MaxFileBytes) }
	header, _, err := image.DecodeConfig(newReader())
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount <= 0 || pixelCount > maxDecodedPixels {
		return thumbnail{}, ErrFileNotPhoto
	}
	if err := t.pixelSemaphore.Acquire(ctx, pixelCount); err != nil {
		return thumbnail{}, fmt.Errorf("wait to decode pixel_count=%d: %w", pixelCount, err)
	}
	defer t.pixelSemaphore.Release(pixelCount)

	original, _, err := image.Decode(newReader())
	if err != nil || original.Bounds().Empty() {
		return thumbnail{}, ErrFileNotPhoto
	}
	orientation := readOrientation(newReader())
	// Two bilinear passes average 16 samples a pixel. A kernel scaler needs a buffer larger than the photo.
	scaled := scaleImage(scaleImage(original, 2*thumbnailSidePixels), thumbnailSidePixels)
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, orientation.transformImage(scaled), &jpeg.Options{Quality: thumbnailQuality}); err != nil {
		return thumbnail{}, fmt.Errorf("encode thumbnail: %w", err)
	}
	return thumbnail{jpegBytes: encoded.Bytes(), originalSize: orientation.transformSize(original.Bounds().Size())}, nil
}

// scaleImage shrinks source to at most maxSidePixels a side, on a white background.
func scaleImage(source image.Image, maxSidePixels int) *image.RGBA {
	size := source.Bounds().Size()
	if longestSide := max(size.X, size.Y); longestSide > maxSidePixels {
		size = size.Mul(maxSidePixels).Div(longestSide)
	}
	target := image.NewRGBA(image.Rect(0, 0, max(size.X, 1), max(size.Y, 1)))
	draw.Draw(target, target.Bounds(), image.White, image.Point{}, draw.Src)
	draw.ApproxBiLinear.Scale(target, target.Bounds(), source, source.Bounds(), draw.Over, nil)
	return target
}
