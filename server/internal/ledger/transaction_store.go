package ledger

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/problem"
)

func (s store) insertTransaction(ctx context.Context, transaction Transaction) error {
	return database.WrapError(s.db.Conn(ctx).Create(&transaction).Error, "insert transaction id=%s", transaction.ID)
}

func (s store) getTransaction(ctx context.Context, userID, transactionID uuid.UUID) (Transaction, error) {
	var transaction Transaction
	err := s.db.Conn(ctx).Where("id = ? AND user_id = ?", transactionID, userID).Take(&transaction).Error
	if database.IsNotFound(err) {
		return Transaction{}, problem.ErrNotFound.WithDetail("transaction id=%s does not exist", transactionID)
	}
	return transaction, database.WrapError(err, "select transaction id=%s", transactionID)
}

func (s store) updatePendingTransaction(ctx context.Context, transactionID uuid.UUID, update StatusUpdate) ([]Transaction, error) {
	var transactions []Transaction
	err := s.db.Conn(ctx).Raw(`
		UPDATE transactions SET status = ?, posting_id = coalesce(posting_id, ?), failure_code = ?, failure_reason = ?
		WHERE id = ? AND status = 'pending' RETURNING *`,
		update.Status, update.PostingID, update.FailureCode, update.FailureReason, transactionID).Find(&transactions).Error
	return transactions, database.WrapError(err, "update transaction id=%s", transactionID)
}

func (s store) markTransactionsReversed(ctx context.Context, postingID uuid.UUID) ([]Transaction, error) {
	var transactions []Transaction
	err := s.db.Conn(ctx).Raw(`
		UPDATE transactions SET status = 'reversed'
		WHERE posting_id = ? AND status IN ('pending', 'completed') RETURNING *`, postingID).Find(&transactions).Error
	return transactions, database.WrapError(err, "mark transactions reversed posting_id=%s", postingID)
}

func (s store) findTransactions(ctx context.Context, condition string, value any) ([]Transaction, error) {
	var transactions []Transaction
	err := s.db.Conn(ctx).Where(condition, value).Order("created_at DESC, id").Find(&transactions).Error
	return transactions, database.WrapError(err, "select transactions where %s", condition)
}
