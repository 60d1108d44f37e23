package chat_test

import (
	"context"
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/chat"
)

func (f *fixture) newCard() chat.Card {
	return chat.Card{
		ChatID:    f.chatID,
		SenderID:  f.maya.ID,
		Kind:      chatapi.MessageKindMoneyRequest,
		SubjectID: uuid.New(),
		Payload:   map[string]string{"status": "open"},
	}
}

func TestPostCard_DeliversThePayloadToSenderAndRecipient(t *testing.T) {
	f := newDirectChat(t)

	require.NoError(t, f.App.Chat.PostCard(t.Context(), f.newCard()))

	assert.JSONEq(t, `{"status":"open"}`, string(f.maya.waitForMessage().Payload))
	assert.JSONEq(t, `{"status":"open"}`, string(f.leo.waitForMessage().Payload))
}

func TestPostCard_LeavesNothingAfterARollback(t *testing.T) {
	f := newDirectChat(t)
	expectedErr := errors.New("payment failed")

	err := f.App.DB.RunTransaction(t.Context(), func(ctx context.Context) error {
		return errors.Join(f.App.Chat.PostCard(ctx, f.newCard()), expectedErr)
	})

	require.EqualError(t, err, "payment failed")
	f.leo.socket.RequireNoEvent("message:new")
	assert.EqualValues(t, 1, f.sendText(f.maya, "first").Sequence)
}

func TestPostCard_KeepsTheTransactionUsableAfterABlock(t *testing.T) {
	f := newDirectChat(t)
	f.leo.blockUser(f.maya.ID)

	err := f.App.DB.RunTransaction(t.Context(), func(ctx context.Context) error {
		assert.True(t, chat.IsBlockError(f.App.Chat.PostCard(ctx, f.newCard())))
		_, err := f.App.Chat.GetMembership(ctx, f.chatID, f.maya.ID)
		return err
	})

	require.NoError(t, err)
}

func TestUpdateCard_ReachesSocketsAndSync(t *testing.T) {
	f := newGroup(t)
	card := f.newCard()
	require.NoError(t, f.App.Chat.PostCard(t.Context(), card))

	require.NoError(t, f.App.Chat.UpdateCard(t.Context(), card.Kind, card.SubjectID, map[string]string{"status": "paid"}))

	update := apptest.WaitForEvent[chatapi.ChatMessage](f.leo.socket, "message:update")
	assert.JSONEq(t, `{"status":"paid"}`, string(update.Payload))
	assert.Equal(t, []chatapi.ChatMessage{update}, f.getChanges(f.leo, 2).Items)
}

func TestDeleteMessage_RejectsACard(t *testing.T) {
	f := newDirectChat(t)
	require.NoError(t, f.App.Chat.PostCard(t.Context(), f.newCard()))

	f.maya.Delete(f.getMessagePath(*f.maya.listChats()[0].LastMessage)).RequireProblem("message_not_editable")
}

func TestPostDirectCard_CreatesOneChatForConcurrentCardsInBothDirections(t *testing.T) {
	f := newFixture(t)

	var group errgroup.Group
	for index := range 6 {
		userIDs := []uuid.UUID{f.maya.ID, f.leo.ID}
		card := chat.Card{SenderID: userIDs[index%2], Kind: chatapi.MessageKindTransfer, SubjectID: uuid.New(), Payload: map[string]int{"index": index}}
		group.Go(func() error { return f.App.Chat.PostDirectCard(t.Context(), userIDs[1-index%2], card) })
	}

	require.NoError(t, group.Wait())
	chats := f.leo.listChats()
	require.Len(t, chats, 1)
	f.chatID = chats[0].ID
	require.Len(t, f.getSnapshot(f.maya).Items, 6)
}
