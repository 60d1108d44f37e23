package transfers_test

import (
	"crypto/ed25519"
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/transfersapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

const (
	propertyUserCount    = 4
	propertyPaymentCount = 80
	initialBalanceMinor  = 20_000
)

var propertyCurrencies = []money.Currency{money.EUR, money.JPY, money.KWD}

type balanceKey struct {
	user     *apptest.User
	currency money.Currency
}

// generatedPayment is a signed request that is sent attemptCount times at once.
type generatedPayment struct {
	sendRequest  func() *apptest.Response
	attemptCount int
	deltasMinor  map[balanceKey]int64
}

func generatePayment(random *rand.Rand, sender, recipient *apptest.User, deviceKey ed25519.PrivateKey) generatedPayment {
	indexes := random.Perm(len(propertyCurrencies))
	credit := money.New(propertyCurrencies[indexes[0]], 1+random.Int64N(6000))
	debit := credit
	request := apptest.NewTransferRequest(recipient, credit)
	if sender == recipient || random.IntN(2) == 0 {
		quote := sender.CreateQuote(propertyCurrencies[indexes[1]], credit)
		request.QuoteID, debit = &quote.ID, money.New(quote.Source.Currency, quote.TotalMinor)
	}
	path, body := "/transfers", any(request)
	if sender == recipient {
		path, body = "/exchanges", transfersapi.ExchangeRequest{QuoteID: *request.QuoteID}
	}
	client := sender.SignPayment(deviceKey, path, body)
	return generatedPayment{
		sendRequest:  func() *apptest.Response { return client.Post(path, body) },
		attemptCount: 1 + random.IntN(3),
		deltasMinor:  map[balanceKey]int64{{sender, debit.Currency}: -debit.AmountMinor, {recipient, credit.Currency}: credit.AmountMinor},
	}
}

func TestConcurrentPayments_PreserveLedgerInvariants(t *testing.T) {
	t.Parallel()
	for seed := range uint64(3) {
		t.Run(fmt.Sprintf("seed=%d", seed), func(t *testing.T) { checkConcurrentPayments(t, rand.New(rand.NewPCG(seed, 0))) })
	}
}

func checkConcurrentPayments(t *testing.T, random *rand.Rand) {
	server := apptest.NewServer(t)
	expectedBalancesMinor := map[balanceKey]int64{}
	users := make([]*apptest.User, propertyUserCount)
	deviceKeys := map[*apptest.User]ed25519.PrivateKey{}
	for index := range users {
		currency := propertyCurrencies[index%len(propertyCurrencies)]
		user := server.CreateUser("User", money.New(currency, initialBalanceMinor))
		users[index], deviceKeys[user] = user, user.EnrollDeviceKey()
		expectedBalancesMinor[balanceKey{user, currency}] = initialBalanceMinor
	}
	payments := make([]generatedPayment, propertyPaymentCount)
	for index := range payments {
		sender := users[random.IntN(len(users))]
		payments[index] = generatePayment(random, sender, users[random.IntN(len(users))], deviceKeys[sender])
	}

	responses := apptest.RunConcurrently(len(payments), func(index int) []*apptest.Response {
		return apptest.RunConcurrently(payments[index].attemptCount, func(int) *apptest.Response { return payments[index].sendRequest() })
	})

	acceptedCount := 0
	for index, attempts := range responses {
		for _, retry := range attempts[1:] {
			require.JSONEq(t, string(attempts[0].Body), string(retry.Body))
		}
		if attempts[0].Status != http.StatusCreated {
			attempts[0].RequireProblem("insufficient_funds")
			continue
		}
		acceptedCount++
		for key, deltaMinor := range payments[index].deltasMinor {
			expectedBalancesMinor[key] += deltaMinor
		}
	}
	require.Greater(t, acceptedCount, 10)
	for key, expectedMinor := range expectedBalancesMinor {
		require.Equal(t, expectedMinor, key.user.GetBalanceMinor(key.currency))
	}
	require.NoError(t, server.App.Ledger.Verify(t.Context()))
}
