package database

import "database/sql"

// GetPoolStats returns the size and usage of the connection pool.
func (db *DB) GetPoolStats() sql.DBStats {
	return db.pool.Stats()
}
