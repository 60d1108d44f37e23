package apptest

import (
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/api/reversalsapi"
)

// Staff is a member of staff. Its embedded Client sends the token named fixtures.StaffTokenName.
type Staff struct {
	Client
}

// CreateStaff returns a client of the staff API.
func (s *Server) CreateStaff() Staff {
	s.t.Helper()
	require.NoError(s.t, fixtures.CreateStaffToken(s.t.Context(), s.App))
	return Staff{s.WithToken(fixtures.StaffTokenSecret)}
}

// Import uploads a file. name may end in a query string, as in "rates?dryRun=true".
func (s Staff) Import(name, content string) *Response {
	return s.WithHeader(fiber.HeaderContentType, fiber.MIMEOctetStream).Post("/staff/imports/"+name, []byte(content))
}

// ReverseTransaction requests the reversal of transactionID.
func (s Staff) ReverseTransaction(transactionID uuid.UUID) *Response {
	return s.Post("/staff/transactions/"+transactionID.String()+"/reversal", reversalsapi.ReversalRequest{Reason: "Charged twice"})
}
