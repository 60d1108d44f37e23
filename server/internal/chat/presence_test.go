package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/apptest"
)

func (f *fixture) isPeerOnline(viewer participant) bool {
	return apptest.DecodeBody[chatapi.PresenceEvent](viewer.socket.EmitWithAck("presence:get", chatapi.ChatEvent{ChatID: f.chatID})).IsOnline
}

func (p participant) waitForPresence() chatapi.PresenceEvent {
	return apptest.WaitForEvent[chatapi.PresenceEvent](p.socket, "presence")
}

func TestTyping_ReachesTheOtherMembersOnly(t *testing.T) {
	f := newGroup(t)

	f.maya.socket.EmitWithAck("typing", chatapi.ChatEvent{ChatID: f.chatID}).RequireStatus(http.StatusOK)

	assert.Equal(t, f.maya.ID, apptest.WaitForEvent[chatapi.TypingEvent](f.leo.socket, "typing").UserID)
	f.maya.socket.RequireNoEvent("typing")
	f.rosa.socket.RequireNoEvent("typing")
}

func TestChatEvents_RejectANonMember(t *testing.T) {
	f := newDirectChat(t)

	for _, eventName := range []string{"typing", "presence:get"} {
		f.rosa.socket.EmitWithAck(eventName, chatapi.ChatEvent{ChatID: f.chatID}).RequireProblem("not_found")
	}
}

func TestPresence_IsHiddenFromAnUnknownSender(t *testing.T) {
	f := newDirectChat(t)
	f.sendText(f.maya, "Hello")

	require.NoError(t, f.App.Chat.PublishPresence(t.Context(), f.leo.ID))

	f.maya.socket.RequireNoEvent("presence")
	assert.False(t, f.isPeerOnline(f.maya))
	assert.True(t, f.isPeerOnline(f.leo))
}

func TestPresence_TellsAPartnerOfADisconnect(t *testing.T) {
	f := newDirectChat(t)
	f.sendText(f.maya, "Hello")
	require.True(t, f.leo.waitForPresence().IsOnline)

	f.maya.socket.Close()

	assert.Equal(t, chatapi.PresenceEvent{UserID: f.maya.ID, IsOnline: false}, f.leo.waitForPresence())
	f.rosa.socket.RequireNoEvent("presence")
}

func TestPresence_IsHiddenFromABlockedUser(t *testing.T) {
	f := newDirectChat(t)
	f.sendText(f.maya, "Hello")

	f.maya.blockUser(f.leo.ID)

	assert.False(t, f.isPeerOnline(f.leo))
}
