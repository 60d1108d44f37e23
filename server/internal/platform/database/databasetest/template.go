package databasetest

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"slices"
	"strings"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/database/maintenance"
	"tidewire/server/migrations"
)

// CopyTemplate creates the migrated, empty database name. The caller drops it.
func CopyTemplate(ctx context.Context, name string) error {
	s, err := connectOnce()
	if err != nil {
		return err
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return maintenance.CreateDatabase(ctx, s.connection, name, s.templateName)
}

// prepareTemplate creates the template for the current migrations and drops outdated databases.
// A process holds a shared lock on its template, so that another checkout's tests do not drop it
// or its copies.
func (s *server) prepareTemplate(ctx context.Context) (err error) {
	// Only its owner can copy or drop a database, so each role has its own templates.
	var templatePrefix string
	err = s.connection.QueryRow(ctx,
		"SELECT 'tidewire_test_' || oid || '_' FROM pg_roles WHERE rolname = current_user").Scan(&templatePrefix)
	if err != nil {
		return fmt.Errorf("select template prefix: %w", err)
	}
	if s.templateName, err = buildTemplateName(templatePrefix); err != nil {
		return err
	}
	if err := s.execute(ctx, "SELECT pg_advisory_lock(hashtext($1))", templatePrefix); err != nil {
		return err
	}
	defer func() {
		err = errors.Join(err, s.execute(ctx, "SELECT pg_advisory_unlock(hashtext($1))", templatePrefix))
	}()
	if err := s.execute(ctx, "SELECT pg_advisory_lock_shared(hashtext($1))", s.templateName); err != nil {
		return err
	}

	var names []string
	err = s.connection.QueryRow(ctx,
		"SELECT array(SELECT datname::text FROM pg_database WHERE starts_with(datname, $1))", templatePrefix).Scan(&names)
	if err != nil {
		return fmt.Errorf("list test databases: %w", err)
	}
	for _, name := range names {
		if err := s.dropUnusedDatabase(ctx, name); err != nil {
			return err
		}
	}
	if slices.Contains(names, s.templateName) {
		return nil
	}
	return s.createTemplate(ctx, templatePrefix+"incomplete")
}

func (s *server) dropUnusedDatabase(ctx context.Context, name string) error {
	templateName, _, _ := strings.Cut(name, slotSeparator)
	if templateName == s.templateName {
		return nil
	}
	var isUnused bool
	err := s.connection.QueryRow(ctx, "SELECT pg_try_advisory_xact_lock(hashtext($1))", templateName).Scan(&isUnused)
	if err != nil || !isUnused {
		return database.WrapError(err, "check usage of template name=%s", templateName)
	}
	return maintenance.DropDatabase(ctx, s.connection, name)
}

func (s *server) createTemplate(ctx context.Context, incompleteTemplateName string) error {
	if err := s.replaceDatabase(ctx, incompleteTemplateName, "template0"); err != nil {
		return err
	}
	config, err := s.buildConfig(incompleteTemplateName)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, config)
	if err != nil {
		return err
	}
	if err := errors.Join(db.Migrate(ctx, migrations.Files), db.Close()); err != nil {
		return err
	}
	return s.execute(ctx, "ALTER DATABASE "+incompleteTemplateName+" RENAME TO "+s.templateName)
}

func buildTemplateName(templatePrefix string) (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", fmt.Errorf("list migrations: %w", err)
	}
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", fmt.Errorf("read migration %s: %w", fileName, err)
		}
		hash.Write([]byte(fileName))
		hash.Write(content)
	}
	return fmt.Sprintf("%s%x", templatePrefix, hash.Sum(nil)[:8]), nil
}
