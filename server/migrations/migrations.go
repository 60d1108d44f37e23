// Package migrations embeds the schema changes, named NNNN_name.sql.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
