package imports

import (
	"context"
	"errors"
	"maps"
	"slices"

	"tidewire/server/internal/api/importsapi"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
)

var errDryRunRollback = errors.New("dry run")

// Options control how one file is read.
type Options struct {
	IsDryRun bool
	// DecimalSeparator is empty to infer it from the file's unambiguous numbers.
	DecimalSeparator importsapi.DecimalSeparator
	// SheetName is empty to use the only sheet that has the header.
	SheetName string
}

// Service runs the registered imports.
type Service struct {
	db        *database.DB
	importers map[string]importer
}

// NewService returns a Service without imports.
func NewService(db *database.DB) *Service {
	return &Service{db: db, importers: map[string]importer{}}
}

// ImportFile applies every row of content, or none.
func (s *Service) ImportFile(ctx context.Context, name string, content []byte, options Options) (importsapi.ImportResult, error) {
	selected, err := s.getImporter(name)
	if err != nil {
		return importsapi.ImportResult{}, err
	}
	source, err := readTable(content, selected.format.Columns, options.SheetName)
	if err != nil {
		return importsapi.ImportResult{}, err
	}
	parser := newTableParser(source, options)
	applyItems := selected.parseTable(parser)
	if separator, ok := parser.inferDecimalSeparator(); ok {
		options.DecimalSeparator = separator
		parser = newTableParser(source, options)
		applyItems = selected.parseTable(parser)
	}
	if err := parser.getError(); err != nil {
		return importsapi.ImportResult{}, err
	}

	err = s.db.RunSavepoint(ctx, func(ctx context.Context) error {
		if err := s.db.AcquireLock(ctx, "import:"+name); err != nil {
			return err
		}
		if err := applyItems(ctx); err != nil || !options.IsDryRun {
			return err
		}
		return errDryRunRollback
	})
	if err != nil && !errors.Is(err, errDryRunRollback) {
		return importsapi.ImportResult{}, err
	}
	return parser.getResult(), nil
}

func (s *Service) getImporter(name string) (importer, error) {
	selected, ok := s.importers[name]
	if !ok {
		return importer{}, problem.ErrNotFound.WithDetail("import name=%q is not one of %v", name, slices.Sorted(maps.Keys(s.importers)))
	}
	return selected, nil
}
