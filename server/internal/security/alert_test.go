package security_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestContactAlert_IsDeliveredOnceAfterGatewayOutage(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	maya.server.Inbox.SetSendError(errors.New("gateway is unreachable"))
	maya.changePIN()
	maya.server.Inbox.SetSendError(nil)
	maya.server.Clock.Advance(time.Minute)

	maya.server.RunJob("retry_contact_alerts")
	maya.server.RunJob("retry_contact_alerts")

	require.Len(t, maya.server.Inbox.ListMessages(), 2)
	require.Contains(t, maya.getLatestText(ownerEmail), "PIN was changed")
}
