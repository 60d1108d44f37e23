package databasetest

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"tidewire/server/internal/platform/database"
)

// schemaHashSQL changes when a table, column, index, constraint, trigger or function is added,
// renamed or dropped, or a trigger is disabled.
const schemaHashSQL = `(
SELECT md5(string_agg(name, ',' ORDER BY name)) FROM (
    SELECT concat(relname, '.', attname) AS name FROM pg_class JOIN pg_attribute ON attrelid = oid
    WHERE relnamespace = 'public'::regnamespace AND attnum > 0
    UNION ALL SELECT conname FROM pg_constraint
    UNION ALL SELECT concat(tgname, tgenabled) FROM pg_trigger
    UNION ALL SELECT proname FROM pg_proc WHERE pronamespace = 'public'::regnamespace
) AS objects)`

const recordSchemaSQL = `
DO $$ BEGIN EXECUTE format('COMMENT ON TABLE migrations IS %L', ` + schemaHashSQL + `); END $$`

const compareSchemaSQL = `SELECT obj_description(to_regclass('migrations'), 'pg_class') IS NOT DISTINCT FROM ` + schemaHashSQL

// deleteRowsSQL empties all tables in one statement, so that their order does not matter to foreign
// keys. It suspends the triggers that keep the ledger append-only.
const deleteRowsSQL = `
DO $$
DECLARE
    trigger_tables regclass[] := array(SELECT DISTINCT tgrelid FROM pg_trigger WHERE NOT tgisinternal);
BEGIN
    PERFORM pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid();
    EXECUTE (SELECT string_agg(format('ALTER TABLE %s DISABLE TRIGGER USER', name), ';') FROM unnest(trigger_tables) AS name);
    EXECUTE (SELECT format('WITH %s SELECT', string_agg(format('%1$I AS (DELETE FROM %1$I)', tablename), ','))
        FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations');
    EXECUTE (SELECT string_agg(format('ALTER TABLE %s ENABLE TRIGGER USER', name), ';') FROM unnest(trigger_tables) AS name);
    PERFORM setval(seqrelid, seqstart, false) FROM pg_sequence;
END $$`

// prepareDatabase returns the database of slotIndex, with the migrated schema and no rows. It copies
// the template only if it must, because a copy and its removal cost far more than most tests.
func (s *server) prepareDatabase(ctx context.Context, slotIndex int) (database.Config, error) {
	name := fmt.Sprintf("%s%s%d", s.templateName, slotSeparator, slotIndex)
	config, err := s.buildConfig(name)
	if err != nil {
		return config, err
	}
	if isReset, err := resetDatabase(ctx, config.URL); isReset || err != nil {
		return config, database.WrapError(err, "reset database name=%s", name)
	}
	if err := s.replaceDatabase(ctx, name, s.templateName); err != nil {
		return config, err
	}
	return config, database.WrapError(recordSchema(ctx, config.URL), "record schema of database name=%s", name)
}

// resetDatabase reports false if the database does not exist, or a test has changed its schema.
func resetDatabase(ctx context.Context, databaseURL string) (isReset bool, err error) {
	connection, err := pgx.Connect(ctx, databaseURL)
	if database.IsMissingDatabase(err) {
		return false, nil
	}
	if err != nil {
		return false, err
	}
	defer connection.Close(ctx)
	var isSchemaUnchanged bool
	if err := connection.QueryRow(ctx, compareSchemaSQL).Scan(&isSchemaUnchanged); err != nil || !isSchemaUnchanged {
		return false, err
	}
	_, err = connection.Exec(ctx, deleteRowsSQL)
	return err == nil, err
}

func recordSchema(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, recordSchemaSQL)
	return err
}
