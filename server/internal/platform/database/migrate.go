package database

import (
	"context"
	"fmt"
	"io/fs"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"
)

// Migrate applies each SQL file of files that has not been applied, in name order, in one
// transaction. It accepts a database that a newer release has migrated further.
func (db *DB) Migrate(ctx context.Context, files fs.FS) error {
	fileNames, err := fs.Glob(files, "*.sql")
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}
	if err := db.requireUTF8(ctx); err != nil {
		return err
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

func (db *DB) requireUTF8(ctx context.Context) error {
	var encoding string
	err := db.SQL(ctx).QueryRowContext(ctx, "SHOW server_encoding").Scan(&encoding)
	if err == nil && encoding != "UTF8" {
		return fmt.Errorf("database at DATABASE_URL has encoding=%s, expected UTF8", encoding)
	}
	return WrapError(err, "select database encoding")
}

// requireNameOrder ensures that an upgraded database applies the files in the same order as a new one.
func (db *DB) requireNameOrder(ctx context.Context, fileName string) error {
	var lastFileName string
	err := db.SQL(ctx).QueryRowContext(ctx, `SELECT coalesce(max(id COLLATE "C"), '') FROM migrations`).Scan(&lastFileName)
	if err == nil && fileName < lastFileName {
		return fmt.Errorf("migration %s sorts before the applied migration %s: give it a higher number", fileName, lastFileName)
	}
	return WrapError(err, "select last migration")
}

func (db *DB) executeFile(ctx context.Context, files fs.FS, fileName string) error {
	if err := db.requireNameOrder(ctx, fileName); err != nil {
		return err
	}
	statements, err := fs.ReadFile(files, fileName)
	if err != nil {
		return fmt.Errorf("read migration %s: %w", fileName, err)
	}
	_, err = db.SQL(ctx).ExecContext(ctx, string(statements))
	return WrapError(err, "apply migration %s", fileName)
}
