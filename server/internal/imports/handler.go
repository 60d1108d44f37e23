package imports

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io"
	"time"

	"github.com/gofiber/fiber/v3"

	"tidewire/server/internal/api/importsapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/staff"
)

const (
	// MaxFileBytes is the size limit of an imported file.
	MaxFileBytes  = 64 << 20
	importTimeout = 5 * time.Minute
)

// handler is not a strict handler, because an upload needs the connection's deadline.
type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of imports.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	importsapi.RegisterHandlers(router, handler{service})
}

func (h handler) GetImportFormat(c fiber.Ctx, importName string) error {
	selected, err := h.service.getImporter(importName)
	if err != nil {
		return err
	}
	return c.JSON(selected.format)
}

func (h handler) ImportFile(c fiber.Ctx, importName string, parameters importsapi.ImportFileParams) error {
	ctx, cancel := context.WithTimeout(c.Context(), importTimeout)
	defer cancel()
	content, err := readUpload(c)
	if err != nil {
		c.Response().SetConnectionClose()
		return err
	}
	options := Options{IsDryRun: parameters.DryRun != nil && *parameters.DryRun}
	if parameters.DecimalSeparator != nil {
		options.DecimalSeparator = *parameters.DecimalSeparator
	}
	if parameters.Sheet != nil {
		options.SheetName = *parameters.Sheet
	}
	result, err := h.service.ImportFile(ctx, importName, content, options)
	staff.SetAuditDetails(ctx, fmt.Sprintf("row_count=%d size_bytes=%d sha256=%x", result.RowCount, len(content), sha256.Sum256(content)))
	if err != nil {
		return err
	}
	return c.JSON(result)
}

func readUpload(c fiber.Ctx) ([]byte, error) {
	if c.Request().Header.ContentLength() > MaxFileBytes {
		return nil, errFileTooLarge
	}
	if !c.Request().IsBodyStream() {
		return c.Request().Body(), nil
	}
	if err := c.RequestCtx().Conn().SetReadDeadline(time.Now().Add(importTimeout)); err != nil {
		return nil, fmt.Errorf("extend read deadline: %w", err)
	}
	content, err := io.ReadAll(io.LimitReader(c.Request().BodyStream(), MaxFileBytes+1))
	// A connection that closes early ends the stream without an error.
	if err != nil || len(content) < c.Request().Header.ContentLength() {
		return nil, httpapi.ConvertBodyError(err)
	}
	if len(content) > MaxFileBytes {
		return nil, errFileTooLarge
	}
	return content, nil
}
