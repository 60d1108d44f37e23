package app_test

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/apptest"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
)

// interleaveWithClosure blocks the closure at the rows that lockSQL locks for the owner, starts run,
// and releases the closure once run waits for a lock too.
func (a populatedAccount) interleaveWithClosure(lockSQL string, run func()) {
	var group sync.WaitGroup
	var closure *apptest.Response
	err := a.App.DB.RunTransaction(a.t.Context(), func(ctx context.Context) error {
		require.NoError(a.t, a.App.DB.Conn(ctx).Exec(lockSQL, a.owner.ID).Error)
		group.Go(func() { closure = a.closeAccount() })
		a.waitForBlockedQueries(1)
		group.Go(run)
		a.waitForBlockedQueries(2)
		return nil
	})
	group.Wait()
	require.NoError(a.t, err)
	closure.RequireStatus(http.StatusNoContent)
}

func (a populatedAccount) waitForBlockedQueries(expectedCount int64) {
	require.Eventually(a.t, func() bool {
		var blockedCount int64
		err := a.App.DB.Conn(a.t.Context()).Table("pg_stat_activity").
			Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&blockedCount).Error
		return err == nil && blockedCount == expectedCount
	}, 10*time.Second, 10*time.Millisecond)
}

func TestClosure_DoesNotDeadlockWithChargeback(t *testing.T) {
	t.Parallel()
	account := newEmptyAccount(t)
	account.addCardTopUp()
	account.sendWholeBalance()

	account.interleaveWithClosure("SELECT FROM linked_methods WHERE user_id = ? FOR UPDATE", account.chargeBackTopUp)

	require.EqualValues(t, -100_00, account.SumAccounts(money.EUR)[ledger.KindReceivable])
}

func TestClosure_IsNotUndoneByConcurrentReminderJob(t *testing.T) {
	t.Parallel()
	account := newEmptyAccount(t)
	account.addAssistantData()
	account.Clock.Advance(30 * 24 * time.Hour)

	account.interleaveWithClosure("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", func() {
		assert.NoError(t, account.App.Jobs.RunJob(t.Context(), "recompute_reminders"))
	})

	require.Empty(t, account.findTables(privateText))
}
