package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/apptest"
)

func TestBlockUser_StopsMessagesInBothDirections(t *testing.T) {
	f := newDirectChat(t)

	f.maya.blockUser(f.leo.ID)

	f.maya.emitMessage(f.newTextEvent("Hello")).RequireProblem("user_blocked")
	f.leo.emitMessage(f.newTextEvent("Hello")).RequireProblem("recipient_unavailable")
}

func TestBlockUser_StopsEdits(t *testing.T) {
	f := newDirectChat(t)
	sent := f.sendText(f.leo, "Hello")

	f.maya.blockUser(f.leo.ID)

	f.leo.Patch(f.getMessagePath(sent), chatapi.ChatMessageEdit{Body: "changed"}).RequireProblem("recipient_unavailable")
}

func TestBlockUser_StopsTyping(t *testing.T) {
	f := newDirectChat(t)

	f.maya.blockUser(f.leo.ID)

	f.leo.socket.EmitWithAck("typing", chatapi.ChatEvent{ChatID: f.chatID}).RequireProblem("recipient_unavailable")
}

func TestBlockUser_StopsGroupAdds(t *testing.T) {
	f := newGroup(t)

	f.rosa.blockUser(f.leo.ID)

	f.addMembers(f.leo, f.rosa.ID).RequireProblem("recipient_unavailable")
	f.leo.createGroup(f.rosa.ID).RequireProblem("recipient_unavailable")
}

func TestBlockUser_LeavesASharedGroupUsable(t *testing.T) {
	f := newGroup(t)

	f.maya.blockUser(f.leo.ID)

	f.leo.emitMessage(f.newTextEvent("Hello")).RequireStatus(http.StatusOK)
}

func TestBlockUser_IsShownToTheBlockerOnly(t *testing.T) {
	f := newDirectChat(t)

	f.maya.blockUser(f.leo.ID)

	blockedUsers := apptest.DecodeBody[chatapi.BlockedUserList](f.maya.Get("/blocked-users")).Items
	require.Len(t, blockedUsers, 1)
	assert.Equal(t, "Leo Novak", blockedUsers[0].DisplayName)
	assert.True(t, f.getChat(f.maya).IsPeerBlocked)
	assert.False(t, f.getChat(f.leo).IsPeerBlocked)
}

func TestUnblockUser_AllowsMessagesAgain(t *testing.T) {
	f := newDirectChat(t)
	f.maya.blockUser(f.leo.ID)

	f.maya.Delete("/blocked-users/" + f.leo.ID.String()).RequireStatus(http.StatusNoContent)

	f.leo.emitMessage(f.newTextEvent("Hello")).RequireStatus(http.StatusOK)
}
