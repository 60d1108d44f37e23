package files

import (
	"errors"
	"io"
	"mime/multipart"
	"sync"

	"tidewire/server/internal/platform/problem"
)

// maxFormMetadataBytes bounds the boundaries, part headers and text fields of an upload.
const maxFormMetadataBytes = 16 << 10

var errFormMetadataTooLarge = problem.ErrInvalidRequest.WithDetail("part headers and text fields exceed %d bytes", maxFormMetadataBytes)

// formLimiter returns a multipart body unchanged, but fails with errFormMetadataTooLarge once too much
// of it is not file content. Fiber's form parser would hold 10 MB of that in memory for each upload.
type formLimiter struct {
	body     io.Reader
	boundary string

	scanned   *io.PipeReader
	scanGroup sync.WaitGroup
}

// Read starts the scan on its first call, so that body is read only while the handler waits for it.
func (l *formLimiter) Read(buffer []byte) (int, error) {
	if l.scanned == nil {
		var writer *io.PipeWriter
		l.scanned, writer = io.Pipe()
		l.scanGroup.Go(func() { writer.CloseWithError(scanForm(io.TeeReader(l.body, writer), l.boundary)) })
	}
	return l.scanned.Read(buffer)
}

// stopScan must be called before body is released.
func (l *formLimiter) stopScan() {
	if l.scanned != nil {
		l.scanned.Close()
		l.scanGroup.Wait()
	}
}

func scanForm(body io.Reader, boundary string) error {
	source := &io.LimitedReader{R: body, N: maxFormMetadataBytes}
	err := discardParts(multipart.NewReader(source, boundary), limitExtender{source})
	if err == nil {
		_, err = io.Copy(io.Discard, source)
	}
	if source.N <= 0 {
		return errFormMetadataTooLarge
	}
	return err
}

func discardParts(form *multipart.Reader, fileContent io.Writer) error {
	for {
		part, err := form.NextRawPart()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err == nil && part.FileName() != "" {
			_, err = io.Copy(fileContent, part)
		}
		if err != nil {
			return err
		}
	}
}

// limitExtender exempts the bytes that are written to it from the limit of source.
type limitExtender struct {
	source *io.LimitedReader
}

func (e limitExtender) Write(content []byte) (int, error) {
	e.source.N += int64(len(content))
	return len(content), nil
}
