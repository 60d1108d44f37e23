//go:build faults

package faults_test

import (
	"context"
	"fmt"
	"math/rand/v2"
	"net/http"

	"github.com/google/uuid"

	"tidewire/server/internal/api/billsapi"
	"tidewire/server/internal/api/fundingapi"
	"tidewire/server/internal/api/fxapi"
	"tidewire/server/internal/api/paymentsapi"
	"tidewire/server/internal/api/transfersapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/httpapi"
)

// payment is a request together with the effect that its client expects.
type payment struct {
	path             string
	body             any
	payerID, payeeID uuid.UUID
	debitEURMinor    int64
	// credit goes to payeeID, or to the provider if payeeID is nil.
	credit     money.Money
	isDeclined bool
	// transaction is set once the server has acknowledged the payment.
	transaction *walletapi.Transaction
}

// paymentClient makes one user's payments, one at a time.
type paymentClient struct {
	client   *apiClient
	user     testUser
	peers    []testUser
	billerID uuid.UUID
	random   *rand.Rand

	acknowledged []payment
	// resolutionCounts counts the outcomes of keys that were resolved instead of sent again.
	resolutionCounts map[paymentsapi.PaymentResolutionOutcome]int
}

func (c *paymentClient) sendRandomPayment(ctx context.Context) error {
	next, err := c.buildRandomPayment(ctx)
	if err != nil {
		return err
	}
	if next.transaction, err = c.submitPayment(ctx, next); err == nil && next.transaction != nil {
		c.acknowledged = append(c.acknowledged, next)
	}
	return err
}

// submitPayment returns nil for a payment whose key was cancelled.
func (c *paymentClient) submitPayment(ctx context.Context, next payment) (*walletapi.Transaction, error) {
	key := uuid.NewString()
	request := c.newRequest(next.path, next.body)
	request.headers = map[string]string{httpapi.HeaderIdempotencyKey: key, httpapi.HeaderPaymentPIN: userPIN}
	if c.random.IntN(2) == 0 {
		return callWithRetries[*walletapi.Transaction](ctx, c.client, request)
	}
	if transaction, err := callOnce[*walletapi.Transaction](ctx, c.client, request); !isTransient(err) {
		return transaction, err
	}
	resolution, err := callWithRetries[paymentsapi.PaymentResolution](ctx, c.client, c.newRequest("/payments/"+key+"/resolve", nil))
	if resolution.Problem != nil {
		return nil, fmt.Errorf("%s was rejected with code=%s", next.path, resolution.Problem.Code)
	}
	c.resolutionCounts[resolution.Outcome]++
	return resolution.Transaction, err
}

func (c *paymentClient) buildRandomPayment(ctx context.Context) (payment, error) {
	// 0.5% of a multiple of 2.00 EUR is a whole number of cents.
	cashOutFeeMinor := 1 + c.random.Int64N(20)
	amount := money.New(money.EUR, cashOutFeeMinor*200)
	recipientID := c.peers[c.random.IntN(len(c.peers))].id
	next := payment{payerID: c.user.id, debitEURMinor: amount.AmountMinor, credit: amount}
	switch c.random.IntN(5) {
	case 0:
		next.path, next.payeeID = "/transfers", recipientID
		next.body = transfersapi.TransferRequest{RecipientID: recipientID, Currency: money.EUR, AmountMinor: amount.AmountMinor}
	case 1:
		quoteID, err := c.applyQuote(ctx, &next, money.PHP)
		next.path, next.payeeID = "/transfers", recipientID
		next.body = transfersapi.TransferRequest{RecipientID: recipientID, Currency: money.PHP, AmountMinor: amount.AmountMinor, QuoteID: &quoteID}
		return next, err
	case 2:
		quoteID, err := c.applyQuote(ctx, &next, money.JPY)
		next.path, next.payeeID, next.body = "/exchanges", c.user.id, transfersapi.ExchangeRequest{QuoteID: quoteID}
		return next, err
	case 3:
		// The fake biller declines account number 0000.
		accountNumber := fmt.Sprintf("%04d", c.random.IntN(4))
		next.path, next.isDeclined = "/bill-payments", accountNumber == "0000"
		next.body = billsapi.BillPaymentRequest{
			BillerID: c.billerID, FieldValues: map[string]string{"account_number": accountNumber}, Currency: money.EUR, AmountMinor: amount.AmountMinor,
		}
	default:
		next.path, next.debitEURMinor = "/cash-outs", amount.AmountMinor+cashOutFeeMinor
		next.body = fundingapi.FundingRequest{
			Country: "DE", Channel: "card", MethodID: &c.user.cardID, Currency: money.EUR, AmountMinor: amount.AmountMinor, FeeMinor: cashOutFeeMinor,
		}
	}
	return next, nil
}

// applyQuote changes the currency of the credit of next, and sets the debit that the quote states.
func (c *paymentClient) applyQuote(ctx context.Context, next *payment, target money.Currency) (quoteID uuid.UUID, err error) {
	quote, err := callWithRetries[fxapi.Quote](ctx, c.client, c.newRequest("/quotes", fxapi.QuoteRequest{
		SourceCurrency: money.EUR, TargetCurrency: target, FixedSide: fxapi.FixedSideTarget, AmountMinor: next.credit.AmountMinor,
	}))
	next.debitEURMinor, next.credit.Currency = quote.TotalMinor, target
	return quote.ID, err
}

func (c *paymentClient) newRequest(path string, body any) apiRequest {
	return apiRequest{method: http.MethodPost, path: path, token: c.user.token, body: body}
}
