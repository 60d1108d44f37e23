package chat_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/apptest"
)

func TestGetOrCreateDirectChat_ReturnsOneChatToConcurrentCallers(t *testing.T) {
	f := newFixture(t)
	pair := []participant{f.maya, f.leo}

	chatIDs := apptest.RunConcurrently(10, func(index int) uuid.UUID {
		return pair[index%2].openDirectChat(pair[1-index%2].ID).ID
	})

	for _, chatID := range chatIDs {
		assert.Equal(t, chatIDs[0], chatID)
	}
}

func TestGetOrCreateDirectChat_RejectsTheCaller(t *testing.T) {
	f := newFixture(t)

	f.maya.Post("/direct-chats", chatapi.DirectChatRequest{UserID: f.maya.ID}).RequireProblem("self_chat")
}

func TestGetOrCreateDirectChat_RejectsAnUnknownUser(t *testing.T) {
	f := newFixture(t)

	f.maya.Post("/direct-chats", chatapi.DirectChatRequest{UserID: uuid.New()}).RequireProblem("user_not_found")
}

func TestListChats_OmitsAChatWithoutMessages(t *testing.T) {
	f := newDirectChat(t)

	assert.Empty(t, f.leo.listChats())
}

func TestListChats_PagesByLatestActivity(t *testing.T) {
	f := newDirectChat(t)
	f.maya.createGroup(f.leo.ID)
	f.Clock.Advance(time.Minute)
	f.sendText(f.leo, "latest")

	firstPage := apptest.DecodeBody[chatapi.ChatPage](f.maya.Get("/chats?limit=1"))
	secondPage := apptest.DecodeBody[chatapi.ChatPage](f.maya.Get("/chats?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, "Leo Novak", firstPage.Items[0].Title)
	assert.Equal(t, "latest", firstPage.Items[0].LastMessage.Body)
	assert.Equal(t, "Flat 3B", secondPage.Items[0].Title)
	assert.Nil(t, secondPage.NextCursor)
}

func TestUnreadCount_ExcludesOwnMessagesAfterANewSignIn(t *testing.T) {
	f := newDirectChat(t)
	f.sendNumberedTexts(f.maya, 3)
	f.sendNumberedTexts(f.leo, 2)

	chats := connectUser(f.maya.CreateSession()).listChats()

	require.Len(t, chats, 1)
	assert.Equal(t, 2, chats[0].UnreadCount)
}

func TestUnreadCount_ExcludesSystemAndDeletedMessages(t *testing.T) {
	f := newGroup(t)
	f.maya.Delete(f.getMessagePath(f.sendText(f.maya, "deleted")))
	f.sendText(f.maya, "kept")

	assert.Equal(t, 1, f.getChat(f.leo).UnreadCount)
}

func TestMarkRead_TellsTheSender(t *testing.T) {
	f := newDirectChat(t)
	f.sendNumberedTexts(f.maya, 3)

	f.markRead(f.leo, 2)

	expected := chatapi.MessageStatusEvent{ChatID: f.chatID, UserID: f.leo.ID, ReadSequence: 2}
	assert.Equal(t, expected, apptest.WaitForEvent[chatapi.MessageStatusEvent](f.maya.socket, "message:status"))
	assert.EqualValues(t, 2, f.getChat(f.maya).PeerReadSequence)
}

func TestMarkRead_NeverMovesBack(t *testing.T) {
	f := newDirectChat(t)
	f.sendNumberedTexts(f.maya, 3)
	f.markRead(f.leo, 2)

	f.markRead(f.leo, 1)

	assert.Equal(t, 1, f.getChat(f.leo).UnreadCount)
}

func TestMarkRead_DoesNotCoverFutureMessages(t *testing.T) {
	f := newDirectChat(t)
	f.sendText(f.maya, "first")

	f.markRead(f.leo, 1000)
	f.sendText(f.maya, "second")

	assert.Equal(t, 1, f.getChat(f.leo).UnreadCount)
}

func TestEraseUserData_DeletesMessagesInAGroupThatTheUserHasLeft(t *testing.T) {
	f := newGroup(t)
	f.sendText(f.leo, "address")
	document := f.sendFile(f.leo, "passport.pdf")
	f.leo.Delete(f.getPath("/membership"))

	require.NoError(t, f.App.Chat.EraseUserData(t.Context(), f.leo.ID))

	changes := f.getChanges(f.maya, 4)
	assert.Equal(t, []string{"", ""}, listBodies(changes.Items))
	assert.EqualValues(t, 6, changes.Revision)
	f.maya.Get(getFilePath(document)).RequireProblem("file_not_found")
}

func TestEraseUserData_PassesOnGroupOwnership(t *testing.T) {
	f := newGroup(t)

	require.NoError(t, f.App.Chat.EraseUserData(t.Context(), f.maya.ID))

	assert.Equal(t, chatapi.ChatRoleOwner, f.getChat(f.leo).Role)
}

func TestEraseUserData_RejectsLaterDirectMessages(t *testing.T) {
	f := newDirectChat(t)

	require.NoError(t, f.App.Chat.EraseUserData(t.Context(), f.leo.ID))

	f.maya.emitMessage(f.newTextEvent("Hello")).RequireProblem("recipient_unavailable")
}
