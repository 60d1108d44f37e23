package apptest

import (
	"github.com/stretchr/testify/require"
)

// ExecuteSQL runs statement, to create a state that the API cannot.
func (s *Server) ExecuteSQL(statement string, arguments ...any) {
	s.t.Helper()
	require.NoError(s.t, s.App.DB.Conn(s.t.Context()).Exec(statement, arguments...).Error)
}
