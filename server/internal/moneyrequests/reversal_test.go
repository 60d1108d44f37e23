package moneyrequests_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

func (f fixture) payAndReverse(request moneyRequest) {
	debit := apptest.DecodeBody[walletapi.Transaction](payRequest(f.payer, request))
	f.CreateStaff().ReverseTransaction(debit.ID).RequireStatus(http.StatusOK)
}

func TestReversePayment_RefundsPayer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.payAndReverse(f.createRequest())

	require.EqualValues(t, 100_00, f.payer.GetBalanceMinor(money.EUR))
	require.Zero(t, f.requester.GetBalanceMinor(money.EUR))
}

func TestReversePayment_CancelsShareOnCard(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.createRequest()

	f.payAndReverse(request)

	f.requireCardStatus(request, "cancelled")
}
