package payments_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/paymentsapi"
	"tidewire/server/internal/api/transfersapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/payments"
	"tidewire/server/internal/platform/problem"
	"tidewire/server/internal/platform/requestctx"
)

// transferFixture is a transfer of 30.00 EUR from a balance of 100.00 EUR, under one key.
type transferFixture struct {
	server  *apptest.Server
	sender  *apptest.User
	key     uuid.UUID
	request transfersapi.TransferRequest
}

func newTransferFixture(t *testing.T) *transferFixture {
	t.Helper()
	server := apptest.NewServer(t)
	return &transferFixture{
		server:  server,
		sender:  server.CreateUser("Maya", money.New(money.EUR, 100_00)),
		key:     uuid.New(),
		request: apptest.NewTransferRequest(server.CreateUser("Leo"), money.New(money.EUR, 30_00)),
	}
}

func (f *transferFixture) sendTransfer() *apptest.Response {
	return f.sender.PayWithKey(f.key, "/transfers", f.request)
}

func requestResolution(user *apptest.User, key uuid.UUID) *apptest.Response {
	return user.Post("/payments/"+key.String()+"/resolve", nil)
}

func resolveKey(user *apptest.User, key uuid.UUID) paymentsapi.PaymentResolution {
	return apptest.DecodeBody[paymentsapi.PaymentResolution](requestResolution(user, key))
}

func exhaustCancellationLimit(user *apptest.User) {
	for range 10 {
		resolveKey(user, uuid.New())
	}
}

func TestExecute_ReturnsFirstReceiptThreeHoursLater(t *testing.T) {
	t.Parallel()
	fixture := newTransferFixture(t)
	expected := apptest.DecodeBody[walletapi.Transaction](fixture.sendTransfer())
	fixture.server.Clock.Advance(3 * time.Hour)

	actual := apptest.DecodeBody[walletapi.Transaction](fixture.sendTransfer())

	require.Equal(t, expected, actual)
	require.EqualValues(t, 70_00, fixture.sender.GetBalanceMinor(money.EUR))
}

func TestExecute_AcceptsConcurrentRepeatsOfWholeBalance(t *testing.T) {
	t.Parallel()
	fixture := newTransferFixture(t)
	fixture.request.AmountMinor = 100_00

	responses := apptest.RunConcurrently(8, func(int) *apptest.Response { return fixture.sendTransfer() })

	require.Equal(t, map[string]int{"ok": 8}, apptest.CountOutcomes(responses))
	require.Len(t, fixture.sender.ListTransactions(), 2)
}

func TestExecute_NotifiesSubscribersOnce(t *testing.T) {
	t.Parallel()
	fixture := newTransferFixture(t)
	var actual []walletapi.TransactionType
	fixture.server.App.Ledger.AddSubscriber(func(_ context.Context, transactions []ledger.Transaction) {
		for _, transaction := range transactions {
			actual = append(actual, transaction.Type)
		}
	})

	fixture.sendTransfer()
	fixture.sendTransfer()

	require.Equal(t, []walletapi.TransactionType{"transfer_out", "transfer_in"}, actual)
}

func TestExecute_RejectsKeyWithAnotherBody(t *testing.T) {
	t.Parallel()
	fixture := newTransferFixture(t)
	fixture.sendTransfer()
	fixture.request.AmountMinor = 31_00

	fixture.sendTransfer().RequireProblem("idempotency_key_reused")

	require.EqualValues(t, 70_00, fixture.sender.GetBalanceMinor(money.EUR))
}

func TestExecute_RepeatsRejectionAfterDeposit(t *testing.T) {
	t.Parallel()
	fixture := newTransferFixture(t)
	fixture.request.AmountMinor = 150_00
	fixture.sendTransfer().RequireProblem("insufficient_funds")
	fixture.sender.DepositMoney(money.New(money.EUR, 100_00))

	fixture.sendTransfer().RequireProblem("insufficient_funds")

	require.EqualValues(t, 200_00, fixture.sender.GetBalanceMinor(money.EUR))
}

func TestExecute_KeepsKeyUsableAfterServerError(t *testing.T) {
	t.Parallel()
	fixture := newTransferFixture(t)
	ctx := requestctx.WithIdempotency(t.Context(), requestctx.Idempotency{Key: fixture.key})
	_, err := fixture.server.App.Payments.Execute(ctx, fixture.sender.ID, func(context.Context) (ledger.Transaction, error) {
		return ledger.Transaction{}, problem.ErrServiceUnavailable
	})
	require.ErrorIs(t, err, problem.ErrServiceUnavailable)

	fixture.sendTransfer().RequireStatus(http.StatusCreated)
}

func TestResolvePayment_ReturnsAcceptedTransaction(t *testing.T) {
	t.Parallel()
	fixture := newTransferFixture(t)
	transaction := apptest.DecodeBody[walletapi.Transaction](fixture.sendTransfer())

	require.Equal(t, paymentsapi.PaymentResolution{Outcome: "accepted", Transaction: &transaction}, resolveKey(fixture.sender, fixture.key))
}

func TestResolvePayment_ReturnsRejection(t *testing.T) {
	t.Parallel()
	fixture := newTransferFixture(t)
	fixture.request.AmountMinor = 150_00
	rejection := fixture.sendTransfer().RequireProblem("insufficient_funds")

	require.Equal(t, paymentsapi.PaymentResolution{Outcome: "rejected", Problem: &rejection}, resolveKey(fixture.sender, fixture.key))
}

func TestResolvePayment_CancelsDelayedRequest(t *testing.T) {
	t.Parallel()
	fixture := newTransferFixture(t)

	require.Equal(t, paymentsapi.PaymentResolution{Outcome: "cancelled"}, resolveKey(fixture.sender, fixture.key))

	fixture.sendTransfer().RequireProblem("payment_cancelled")
	require.EqualValues(t, 100_00, fixture.sender.GetBalanceMinor(money.EUR))
}

func TestResolvePayment_CancelsPaymentThatHasNotCommitted(t *testing.T) {
	t.Parallel()
	fixture := newTransferFixture(t)
	service := fixture.server.App.Payments
	ctx := requestctx.WithIdempotency(t.Context(), requestctx.Idempotency{Key: fixture.key})

	_, err := service.Execute(ctx, fixture.sender.ID, func(ctx context.Context) (ledger.Transaction, error) {
		defer resolveKey(fixture.sender, fixture.key)
		return service.PayOrder(ctx, newPurchaseOrder(fixture.sender, money.New(money.EUR, 30_00)))
	})

	require.ErrorIs(t, err, payments.ErrPaymentCancelled)
	require.EqualValues(t, 100_00, fixture.sender.GetBalanceMinor(money.EUR))
}

func TestResolvePayment_DoesNotAffectKeyOfAnotherUser(t *testing.T) {
	t.Parallel()
	fixture := newTransferFixture(t)

	resolveKey(fixture.server.CreateUser("Omar"), fixture.key)

	fixture.sendTransfer().RequireStatus(http.StatusCreated)
}

func TestResolvePayment_RejectsEleventhCancellationInOneMinute(t *testing.T) {
	t.Parallel()
	fixture := newTransferFixture(t)
	exhaustCancellationLimit(fixture.sender)

	requestResolution(fixture.sender, fixture.key).RequireProblem("rate_limited")
}

func TestResolvePayment_ReturnsStoredOutcomeAboveRateLimit(t *testing.T) {
	t.Parallel()
	fixture := newTransferFixture(t)
	exhaustCancellationLimit(fixture.sender)
	fixture.sendTransfer()

	require.EqualValues(t, "accepted", resolveKey(fixture.sender, fixture.key).Outcome)
}

func TestResolvePayment_CancelsAfterRateLimitWindowDespiteRetries(t *testing.T) {
	t.Parallel()
	fixture := newTransferFixture(t)
	exhaustCancellationLimit(fixture.sender)

	for range 3 {
		requestResolution(fixture.sender, fixture.key).RequireProblem("rate_limited")
		fixture.server.Clock.Advance(20 * time.Second)
	}

	require.EqualValues(t, "cancelled", resolveKey(fixture.sender, fixture.key).Outcome)
}
