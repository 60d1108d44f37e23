//go:build faults

package faults_test

import (
	"fmt"
	"maps"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/money"
)

// settlementTimeout covers the back-off of the status lookup, which starts at 30 s.
const settlementTimeout = 5 * time.Minute

// verifyInvariants compares the database of d with what the stopped clients were told.
func (w *workload) verifyInvariants(d *deployment) {
	w.t.Helper()
	countPending := func() int {
		return queryRows[int](d, "SELECT count(*) FROM external_payments WHERE status = 'pending'")[0]
	}
	w.t.Logf("waiting for pending_count=%d", countPending())
	waitUntil(w.t, settlementTimeout, "no payment is pending", func() bool { return countPending() == 0 })

	w.verifyPayments(d)
	w.verifyBalances(d)
	w.verifyMessages(d)
	require.NoError(w.t, d.fixtureApp.Ledger.Verify(w.t.Context()))
}

func (w *workload) verifyPayments(d *deployment) {
	var expectedDebits, expectedCards, expectedPayouts, actualPayouts []string
	for _, payment := range w.listPayments() {
		status, providerStatus := "completed", "succeeded"
		if payment.isDeclined {
			status, providerStatus = "failed", "declined"
		}
		expectedDebits = append(expectedDebits, fmt.Sprint(payment.transaction.ID, " ", status))
		if payment.path == "/transfers" {
			expectedCards = append(expectedCards, payment.transaction.ID.String())
		}
		if payment.payeeID == uuid.Nil {
			expectedPayouts = append(expectedPayouts, fmt.Sprintf("%s %s %s", payment.transaction.SubjectID, providerStatus, payment.credit))
		}
	}
	for _, record := range w.provider.ListPayments() {
		actualPayouts = append(actualPayouts, fmt.Sprintf("%s %s %s", record.ID, record.Status, record.Amount))
	}
	assertSameRows(w.t, "debits", expectedDebits, queryRows[string](d, "SELECT concat_ws(' ', id, status) FROM transactions WHERE direction = 'debit'"))
	assertSameRows(w.t, "transfer cards", expectedCards, queryRows[string](d, "SELECT subject_id::text FROM messages WHERE kind = 'transfer'"))
	assertSameRows(w.t, "payouts at the provider", expectedPayouts, actualPayouts)
}

func (w *workload) verifyBalances(d *deployment) {
	balancesMinor := map[string]int64{}
	addAmount := func(userID uuid.UUID, amount money.Money) {
		balancesMinor[fmt.Sprint(userID, " ", amount.Currency)] += amount.AmountMinor
	}
	for _, user := range w.users {
		addAmount(user.id, money.New(money.EUR, initialBalanceMinor))
	}
	for _, payment := range w.listPayments() {
		if !payment.isDeclined {
			addAmount(payment.payerID, money.New(money.EUR, -payment.debitEURMinor))
		}
		if payment.payeeID != uuid.Nil {
			addAmount(payment.payeeID, payment.credit)
		}
	}
	var expected []string
	for key, amountMinor := range balancesMinor {
		expected = append(expected, fmt.Sprint(key, " ", amountMinor))
	}
	assertSameRows(w.t, "balances", expected,
		queryRows[string](d, "SELECT concat_ws(' ', user_id, currency, amount_minor) FROM balances WHERE amount_minor <> 0"))
}

func (w *workload) verifyMessages(d *deployment) {
	var expected []string
	for _, sender := range w.chatClients {
		for index, message := range sender.acknowledged {
			expected = append(expected, fmt.Sprintf("%s %s %d %s Message %d", message.ID, message.ChatID, message.Sequence, sender.user.id, index))
		}
		assert.NotEmpty(w.t, sender.deliveryCounts)
		for messageID, deliveryCount := range sender.deliveryCounts {
			require.Equal(w.t, 1, deliveryCount, "deliveries of message_id=%s", messageID)
		}
	}
	assertSameRows(w.t, "messages", expected,
		queryRows[string](d, "SELECT concat_ws(' ', id, chat_id, sequence, sender_id, body) FROM messages WHERE kind = 'text'"))
	assert.Empty(w.t, queryRows[string](d, "SELECT chat_id::text FROM messages GROUP BY chat_id HAVING max(sequence) <> count(*)"),
		"chats with a gap in their sequence")
}

// assertSameRows is assert.ElementsMatch in linear time.
func assertSameRows(t *testing.T, name string, expected, actual []string) {
	t.Helper()
	differences := map[string]int{}
	for _, row := range expected {
		differences[row]--
	}
	for _, row := range actual {
		differences[row]++
	}
	maps.DeleteFunc(differences, func(_ string, difference int) bool { return difference == 0 })
	assert.NotEmpty(t, expected, "workload produced no %s", name)
	assert.Empty(t, differences, "%s: actual minus expected count of each row", name)
}
