package ledger

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/problem"
)

const exampleReference = "TW-7K2M-94QD"

// FindTransaction returns a transaction of any user, for staff.
func (s *Service) FindTransaction(ctx context.Context, transactionID uuid.UUID) (Transaction, error) {
	transactions, err := s.store.findTransactions(ctx, "id = ?", transactionID)
	if err != nil {
		return Transaction{}, err
	}
	if len(transactions) == 0 {
		return Transaction{}, problem.ErrNotFound.WithDetail("transaction id=%s does not exist", transactionID)
	}
	err = s.loadCounterparties(ctx, transactions)
	return transactions[0], err
}

// FindTransactionsByReference returns the transactions of any user with reference, for staff.
func (s *Service) FindTransactionsByReference(ctx context.Context, reference string) ([]Transaction, error) {
	normalized, _ := parseReferencePrefix(strings.TrimSpace(reference))
	if len(normalized) != len(exampleReference) {
		return nil, problem.ErrInvalidRequest.WithDetail("reference=%q must have the form %s", reference, exampleReference)
	}
	transactions, err := s.store.findTransactions(ctx, "reference = ?", normalized)
	if err != nil {
		return nil, err
	}
	return transactions, s.loadCounterparties(ctx, transactions)
}
