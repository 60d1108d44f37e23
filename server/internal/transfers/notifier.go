package transfers

import (
	"context"

	"github.com/google/uuid"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/api/transfersapi"
	"tidewire/server/internal/api/walletapi"
	"tidewire/server/internal/chat"
	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/notifications"
)

// Notifier shows transfers in the messenger.
type Notifier struct {
	Chat          *chat.Service
	Notifications *notifications.Service
}

// PostCard is the Hook that adds a transfer to the direct chat. A block stops the card, not the money.
func (n Notifier) PostCard(ctx context.Context, transfer Transfer, debit ledger.Transaction) error {
	err := n.Chat.PostDirectCard(ctx, transfer.RecipientID, chat.Card{
		SenderID:   transfer.SenderID,
		Kind:       chatapi.MessageKindTransfer,
		SubjectID:  debit.ID,
		Payload:    transfersapi.TransferCard{Amount: transfer.Amount, Note: debit.Note, Reference: debit.Reference},
		SearchText: debit.Note,
	})
	if chat.IsBlockError(err) {
		return nil
	}
	return err
}

// MarkCardReversed updates the card of debit. It locks the chat, so call it after ledger.Reverse.
func (n Notifier) MarkCardReversed(ctx context.Context, debit ledger.Transaction) error {
	card := transfersapi.TransferCard{
		Amount: money.New(debit.Currency, debit.AmountMinor), Note: debit.Note, Reference: debit.Reference, IsReversed: true,
	}
	if debit.Conversion != nil {
		card.Amount = debit.Conversion.Target
	}
	return n.Chat.UpdateCard(ctx, chatapi.MessageKindTransfer, debit.ID, card)
}

// NotifyRecipients is the ledger.Subscriber that tells users of money from another user.
func (n Notifier) NotifyRecipients(ctx context.Context, transactions []ledger.Transaction) {
	for _, transaction := range transactions {
		if transaction.Type == walletapi.TransactionTypeTransferIn && transaction.Status == ledger.StatusCompleted {
			n.Notifications.Notify(ctx, notifications.Notification{
				UserIDs:  []uuid.UUID{transaction.UserID},
				Kind:     notifications.KindPayments,
				Route:    "/transactions/" + transaction.ID.String(),
				SenderID: transaction.CounterpartyID,
				Amount:   new(money.New(transaction.Currency, transaction.AmountMinor)),
			})
		}
	}
}
