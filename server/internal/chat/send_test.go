package chat_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/api/notificationsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/apptest/natstest"
	"tidewire/server/internal/realtime"
)

func TestSendMessage_DeliversTheAcknowledgedMessageToMembersOnly(t *testing.T) {
	f := newDirectChat(t)

	sent := f.sendText(f.maya, "Hello <b>Leo</b>")

	assert.Equal(t, "Hello <b>Leo</b>", sent.Body)
	assert.Equal(t, sent, f.leo.waitForMessage())
	f.rosa.socket.RequireNoEvent("message:new")
}

func TestSendMessage_DeliversToTheSendersOtherDevice(t *testing.T) {
	f := newDirectChat(t)
	otherDevice := connectUser(f.maya.CreateSession())

	sent := f.sendText(f.maya, "Hello")

	assert.Equal(t, sent, otherDevice.waitForMessage())
}

func TestSendMessage_DeliversToAnotherInstance(t *testing.T) {
	t.Parallel()
	first, second := apptest.NewServerPair(t, natstest.StartServer(t).ClientURL())
	sender, recipient := connectUser(first.CreateUser("Maya Santos")), first.CreateUser("Leo Novak")
	recipientSocket := second.ConnectSocket(recipient.Token)

	sender.emitMessage(chatapi.MessageSendEvent{ID: uuid.New(), ChatID: sender.openDirectChat(recipient.ID).ID, Body: "Hello"})

	assert.Equal(t, "Hello", apptest.WaitForEvent[chatapi.ChatMessage](recipientSocket, "message:new").Body)
}

func TestSendMessage_StoresARetryOnceAndARetypedTextAgain(t *testing.T) {
	f := newDirectChat(t)
	event := f.newTextEvent("ok")

	first := apptest.DecodeBody[chatapi.ChatMessage](f.maya.emitMessage(event))
	retried := apptest.DecodeBody[chatapi.ChatMessage](f.maya.emitMessage(event))
	retyped := f.sendText(f.maya, "ok")

	assert.Equal(t, first, retried)
	assert.EqualValues(t, 2, retyped.Sequence)
	assert.Equal(t, []string{"ok", "ok"}, listBodies(f.getSnapshot(f.leo).Items))
}

func TestSendMessage_AcknowledgesARetryAfterABlock(t *testing.T) {
	f := newDirectChat(t)
	event := f.newTextEvent("ok")
	f.maya.emitMessage(event)
	f.leo.blockUser(f.maya.ID)

	f.maya.emitMessage(event).RequireStatus(http.StatusOK)
}

func TestSendMessage_NumbersConcurrentSendsAndRetriesWithoutGaps(t *testing.T) {
	f := newDirectChat(t)
	events := make([]chatapi.MessageSendEvent, 10)
	for index := range events {
		events[index] = f.newTextEvent("ok")
	}

	sequences := apptest.RunConcurrently(20, func(index int) int64 {
		sent, err := f.App.Chat.SendMessage(t.Context(), realtime.Client{UserID: f.maya.ID}, events[index/2])
		assert.NoError(t, err)
		return sent.Sequence
	})

	assert.ElementsMatch(t, []int64{1, 1, 2, 2, 3, 3, 4, 4, 5, 5, 6, 6, 7, 7, 8, 8, 9, 9, 10, 10}, sequences)
}

func TestSendMessage_KeepsTimesAscendingWhenTheClockGoesBack(t *testing.T) {
	f := newDirectChat(t)
	f.sendText(f.maya, "first")
	f.Clock.Advance(-48 * time.Hour)

	assert.Equal(t, apptest.StartTime, f.sendText(f.leo, "second").SentAt)
}

func TestSendMessage_CountsTheLengthLimitInCharacters(t *testing.T) {
	f := newDirectChat(t)

	f.maya.emitMessage(f.newTextEvent(strings.Repeat("🌊", 4000))).RequireStatus(http.StatusOK)
	rejection := f.maya.emitMessage(f.newTextEvent(strings.Repeat("a", 4001))).RequireProblem("message_too_long")

	assert.EqualValues(t, 4000, rejection.Parameters["maxLength"])
}

func TestSendMessage_RejectsInvalidEvents(t *testing.T) {
	f := newDirectChat(t)
	existing := f.sendText(f.leo, "first")

	for _, event := range []chatapi.MessageSendEvent{
		{ID: uuid.New(), Body: " \n "},
		{ID: uuid.New(), Body: "a\x00b"},
		{ID: uuid.New(), Body: "text", FileID: new(uuid.New())},
		{ID: uuid.New(), Body: "reply", ReplyToSequence: new(int64(2))},
		{ID: uuid.New(), Body: "reply", ReplyToSequence: new(int64(0))},
		{ID: existing.ID, Body: "ID of another sender"},
	} {
		event.ChatID = f.chatID
		f.maya.emitMessage(event).RequireProblem("invalid_request")
	}
	assert.Len(t, f.getSnapshot(f.maya).Items, 1)
}

func TestSendMessage_RejectsANonMember(t *testing.T) {
	f := newDirectChat(t)

	f.rosa.emitMessage(f.newTextEvent("Hello")).RequireProblem("not_found")
}

func TestSendMessage_NotifiesOnlyWhileTheChatIsNotMuted(t *testing.T) {
	f := newGroup(t)
	f.leo.Patch(f.getPath("/membership"), chatapi.ChatMembershipUpdate{IsMuted: new(true)})
	f.sendText(f.maya, "muted")
	f.leo.Patch(f.getPath("/membership"), chatapi.ChatMembershipUpdate{IsMuted: new(false)})

	f.sendText(f.maya, "unmuted")

	first := apptest.WaitForEvent[notificationsapi.UserNotification](f.leo.socket, "notification:new")
	assert.Equal(t, "Maya Santos: unmuted", first.Text)
}

func TestSendFile_IsReadableByMembersOnly(t *testing.T) {
	f := newDirectChat(t)
	f.sendFile(f.maya, "Счёт 50%.pdf")

	received := f.leo.waitForMessage()

	require.Equal(t, "Счёт 50%.pdf", received.File.Name)
	assert.Equal(t, "%PDF-1.4 content", string(f.leo.Get(getFilePath(received)).Body))
	f.rosa.Get(getFilePath(received)).RequireStatus(http.StatusNotFound)
}

func TestSendFile_StoresARetryOnce(t *testing.T) {
	f := newDirectChat(t)
	event := f.newFileEvent(f.maya, "contract.pdf")
	f.maya.emitMessage(event)

	retried := apptest.DecodeBody[chatapi.ChatMessage](f.maya.emitMessage(event))

	assert.Equal(t, []chatapi.ChatMessage{retried}, f.getSnapshot(f.leo).Items)
}

func TestSendFile_RejectsAnotherUsersUpload(t *testing.T) {
	f := newDirectChat(t)

	f.maya.emitMessage(f.newFileEvent(f.rosa, "private.pdf")).RequireProblem("file_not_found")
}
