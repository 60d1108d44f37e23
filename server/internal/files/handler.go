package files

import (
	"cmp"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"mime"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/valyala/fasthttp"

	"tidewire/server/internal/api/filesapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/requestctx"
)

const maxUploadBodyBytes = MaxFileBytes + maxFormMetadataBytes

// handler implements the plain interface, because a strict multipart handler buffers the body.
type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of files.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	filesapi.RegisterHandlers(router, handler{service})
}

func (h handler) UploadFile(c fiber.Ctx) error {
	contentLength := c.Request().Header.ContentLength()
	if contentLength > maxUploadBodyBytes {
		return ErrFileTooLarge
	}
	// A compressed body would exceed the quota that its Content-Length reserves.
	if c.Get(fiber.HeaderContentEncoding) != "" {
		return problem.ErrInvalidRequest.WithDetail("Content-Encoding is not supported")
	}
	reservedBytes := int64(MaxFileBytes)
	if contentLength >= 0 {
		reservedBytes = int64(contentLength)
	}
	if body := c.Request().BodyStream(); body != nil {
		limiter := &formLimiter{
			body:     h.newDeadlineReader(body, c.RequestCtx().SetReadDeadline),
			boundary: string(c.Request().Header.MultipartFormBoundary()),
		}
		defer limiter.stopScan()
		c.Request().SetBodyStream(limiter, contentLength)
	}
	ctx := c.Context()
	file, err := h.service.receiveFile(ctx, requestctx.GetUserID(ctx), reservedBytes, func(outputPath string) (string, error) {
		return saveFormFile(c, outputPath)
	})
	if err != nil {
		return err
	}
	return c.Status(fiber.StatusCreated).JSON(file.ToAPI())
}

// saveFormFile streams the body to a temporary file and moves that to outputPath.
func saveFormFile(c fiber.Ctx, outputPath string) (name string, err error) {
	_, err = c.RequestCtx().MultipartFormWithLimit(maxUploadBodyBytes)
	_, isDiskError := errors.AsType[*fs.PathError](err)
	switch {
	case errors.Is(err, fasthttp.ErrBodyTooLarge):
		return "", ErrFileTooLarge
	case isDiskError, errors.Is(err, errFormMetadataTooLarge):
		return "", err
	case err != nil:
		return "", httpapi.ConvertBodyError(err)
	}
	part, err := c.FormFile("file")
	if err != nil {
		return "", problem.ErrInvalidRequest.WithDetail("form has no file part named file")
	}
	return cmp.Or(c.FormValue("name"), part.Filename), c.SaveFile(part, outputPath)
}

func (h handler) GetFile(c fiber.Ctx, fileID uuid.UUID) error {
	file, err := h.service.GetReadableFile(c.Context(), requestctx.GetUserID(c.Context()), fileID)
	if err != nil {
		return err
	}
	return c.JSON(file.ToAPI())
}

func (h handler) DownloadFile(c fiber.Ctx, fileID uuid.UUID, variant filesapi.FileVariant, _ filesapi.DownloadFileParams) error {
	file, content, err := h.service.OpenContent(c.Context(), requestctx.GetUserID(c.Context()), fileID, variant)
	if err != nil {
		return err
	}
	sizeBytes, err := getSizeBytes(content)
	if err != nil {
		return errors.Join(err, content.Close())
	}
	offset, length, err := applyRange(c, sizeBytes)
	if err != nil {
		return errors.Join(err, content.Close())
	}
	c.Set(fiber.HeaderContentType, getInertContentType(file, variant))
	c.Set(fiber.HeaderContentDisposition, mime.FormatMediaType("attachment", map[string]string{"filename": file.Name}))
	c.Set(fiber.HeaderContentSecurityPolicy, "default-src 'none'; sandbox")
	c.Set(fiber.HeaderAcceptRanges, "bytes")
	c.Set(fiber.HeaderETag, fmt.Sprintf(`"%s.%s"`, fileID, variant))

	body := h.newDeadlineReader(io.NewSectionReader(content, offset, length), c.RequestCtx().SetWriteDeadline)
	// Fiber closes the stream after the response.
	return c.SendStream(readCloser{Reader: body, Closer: content}, int(length))
}

// applyRange returns the section that the Range header selects, and sets the status and Content-Range.
func applyRange(c fiber.Ctx, sizeBytes int64) (offset, length int64, err error) {
	requested, err := c.Range(sizeBytes)
	if errors.Is(err, fiber.ErrRequestedRangeNotSatisfiable) || errors.Is(err, fiber.ErrRangeTooLarge) {
		c.Set(fiber.HeaderContentRange, fmt.Sprintf("bytes */%d", sizeBytes))
		return 0, 0, errRangeNotSatisfiable
	}
	if err == nil && len(requested.Ranges) == 1 {
		section := requested.Ranges[0]
		c.Status(fiber.StatusPartialContent)
		c.Set(fiber.HeaderContentRange, fmt.Sprintf("bytes %d-%d/%d", section.Start, section.End, sizeBytes))
		return section.Start, section.End - section.Start + 1, nil
	}
	// RFC 9110 lets a server ignore a malformed header and one with several ranges.
	return 0, sizeBytes, nil
}

// getInertContentType names the real type of decoded photos only, so no browser runs HTML or SVG.
func getInertContentType(file File, variant filesapi.FileVariant) string {
	switch {
	case variant == filesapi.FileVariantThumbnail:
		return thumbnailContentType
	case file.IsPhoto():
		return file.ContentType
	default:
		return fiber.MIMEOctetStream
	}
}

type readCloser struct {
	io.Reader
	io.Closer
}

// deadlineReader extends a socket deadline at each read, so a transfer times out on inactivity only.
type deadlineReader struct {
	source      io.Reader
	timeout     time.Duration
	setDeadline func(deadline time.Time) error
}

func (h handler) newDeadlineReader(source io.Reader, setDeadline func(time.Time) error) deadlineReader {
	return deadlineReader{source: source, timeout: h.service.config.InactivityTimeout, setDeadline: setDeadline}
}

func (r deadlineReader) Read(buffer []byte) (int, error) {
	if err := r.setDeadline(time.Now().Add(r.timeout)); err != nil {
		return 0, fmt.Errorf("extend socket deadline: %w", err)
	}
	return r.source.Read(buffer)
}
