// Package migrations embeds the schema changes, named NNNN_name.sql. A new file takes the number
// after the highest one.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
