package main

import (
	"fmt"
	"net/http"
	"net/url"

	"github.com/spf13/cobra"

	"tidewire/server/internal/api/loansapi"
	"tidewire/server/internal/money"
)

func init() {
	registerGroup("loans", "List loans and decide applications", func(c *client) []*cobra.Command {
		return []*cobra.Command{newListLoansCommand(c), newApproveLoanCommand(c), newRejectLoanCommand(c)}
	})
	registerGroup("loan-offers", "Import and list loan offers", func(c *client) []*cobra.Command {
		return []*cobra.Command{newImportCommand(c, "loan-offers"), newListLoanOffersCommand(c)}
	})
}

func newListLoansCommand(c *client) *cobra.Command {
	return newListCommand(c, listing[loansapi.StaffLoan]{
		Short: "List loans, oldest first. --status applied lists those to decide",
		Path:  "/staff/loans",
		Filters: []filter{
			{Name: "status", Usage: "applied, active, overdue, repaid, rejected or withdrawn"},
			{Name: "handle", Usage: "the borrower's handle", NormalizeValue: normalizeHandle},
		},
		Headers: []string{"id", "applied", "user", "status", "principal", "APR", "months", "outstanding"},
		FormatRow: func(item loansapi.StaffLoan) []any {
			loan := item.Loan
			return []any{
				loan.ID, loan.CreatedAt, item.User.Handle, loan.Status, money.New(loan.Currency, loan.PrincipalMinor),
				loan.AprPercent + "%", loan.TermMonths, money.New(loan.Currency, loan.OutstandingMinor),
			}
		},
	})
}

func newApproveLoanCommand(c *client) *cobra.Command {
	return &cobra.Command{
		Use:   "approve LOAN_ID",
		Short: "Approve an application and pay it out",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			loan, err := callAPI[loansapi.Loan](command.Context(), c, http.MethodPost, "/staff/loans/"+url.PathEscape(arguments[0])+"/approval", nil)
			if err != nil {
				return err
			}
			return c.printResult(loan, "Approved and paid out %s.", money.New(loan.Currency, loan.PrincipalMinor))
		},
	}
}

func newRejectLoanCommand(c *client) *cobra.Command {
	command := &cobra.Command{Use: "reject LOAN_ID", Short: "Reject an application", Args: cobra.ExactArgs(1)}
	reason := addRequiredFlag(command, "reason", "one line that the applicant reads")
	command.RunE = func(command *cobra.Command, arguments []string) error {
		path := "/staff/loans/" + url.PathEscape(arguments[0]) + "/rejection"
		loan, err := callAPI[loansapi.Loan](command.Context(), c, http.MethodPost, path, loansapi.LoanRejection{Reason: *reason})
		if err != nil {
			return err
		}
		return c.printResult(loan, "Rejected the application for %s.", money.New(loan.Currency, loan.PrincipalMinor))
	}
	return command
}

func newListLoanOffersCommand(c *client) *cobra.Command {
	return newListCommand(c, listing[loansapi.ConfiguredLoanOffer]{
		Short:   "List the loan offers",
		Path:    "/staff/loan-offers",
		Headers: []string{"minimum", "limit", "APR", "months", "approved automatically below"},
		FormatRow: func(item loansapi.ConfiguredLoanOffer) []any {
			offer := item.Offer
			return []any{
				money.New(offer.Currency, offer.MinMinor), money.New(offer.Currency, offer.LimitMinor), offer.AprPercent + "%",
				fmt.Sprintf("%d-%d", offer.MinTermMonths, offer.MaxTermMonths), money.New(offer.Currency, item.AutoApprovalMinor),
			}
		},
	})
}
