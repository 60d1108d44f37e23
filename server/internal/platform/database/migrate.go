package database

import (
	"context"
	"fmt"
	"io/fs"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"
)

// Migrate applies each SQL file of files that has not been applied, in name order, in one
// transaction. A file may sort before others that are already applied.
func (db *DB) Migrate(ctx context.Context, files fs.FS) error {
	fileNames, err := fs.Glob(files, "*.sql")
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}
	return db.RunTransaction(ctx, func(ctx context.Context) error {
		if err := db.AcquireLock(ctx, "migrations"); err != nil {
			return err
		}
		migrations := make([]*gormigrate.Migration, len(fileNames))
		for index, fileName := range fileNames {
			migrations[index] = &gormigrate.Migration{
				ID:      fileName,
				Migrate: func(*gorm.DB) error { return db.executeFile(ctx, files, fileName) },
			}
		}
		return gormigrate.New(db.Conn(ctx), &gormigrate.Options{}, migrations).Migrate()
	})
}

func (db *DB) executeFile(ctx context.Context, files fs.FS, fileName string) error {
	statements, err := fs.ReadFile(files, fileName)
	if err != nil {
		return fmt.Errorf("read migration %s: %w", fileName, err)
	}
	_, err = db.SQL(ctx).ExecContext(ctx, string(statements))
	return WrapError(err, "apply migration %s", fileName)
}
