package main

import (
	"context"
	_ "embed"

	"github.com/google/uuid"

	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/imports"
	"tidewire/server/internal/loans"
	"tidewire/server/internal/money"
	"tidewire/server/internal/payments"
)

//go:embed samples/loan-offers.csv
var sampleLoanOffers []byte

// seedLoans gives Maya a loan with two instalments paid and the third due in about three days.
func (s *devServer) seedLoans(ctx context.Context) error {
	if _, err := s.app.Imports.ImportFile(ctx, "loan-offers", sampleLoanOffers, imports.Options{}); err != nil {
		return err
	}
	maya, err := s.app.Users.GetUserByHandle(ctx, "maya")
	if err != nil {
		return err
	}
	now := s.clock.Now()
	disbursedAt := now.Add(3*day).AddDate(0, -3, 0)

	var loan loans.Loan
	err = s.runInPast(ctx, now.Sub(disbursedAt), func(ctx context.Context) (err error) {
		terms := loansapi.LoanTerms{Currency: money.EUR, PrincipalMinor: 1200_00, TermMonths: 6, AprPercent: "12"}
		if loan, err = s.app.Loans.CreateLoan(ctx, maya.ID, uuid.New(), terms); err != nil {
			return err
		}
		_, err = s.app.Loans.ApproveLoan(ctx, loan.ID)
		return err
	})
	for month := 1; month <= 2 && err == nil; month++ {
		err = s.runInPast(ctx, now.Sub(disbursedAt.AddDate(0, month, 0)), func(ctx context.Context) error {
			_, err := s.app.Loans.RepayLoan(payments.WithNewKey(ctx), maya.ID, loan.ID, loansapi.LoanRepayment{AmountMinor: 207_06})
			return err
		})
	}
	return err
}
