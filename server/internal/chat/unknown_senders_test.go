package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/apptest"
)

func (f *fixture) listUnknownMemberNames(viewer participant) []string {
	var names []string
	for _, member := range apptest.DecodeBody[chatapi.ChatMemberList](viewer.Get(f.getPath("/members"))).Items {
		if member.IsUnknown {
			names = append(names, member.User.DisplayName)
		}
	}
	return names
}

func (p participant) acceptDirectChat(peer participant) {
	path := "/chats/" + p.openDirectChat(peer.ID).ID.String() + "/membership"
	p.Patch(path, chatapi.ChatMembershipUpdate{IsAccepted: new(true)}).RequireStatus(http.StatusOK)
}

func TestUnknownSender_IsMarkedForTheRecipientOnly(t *testing.T) {
	f := newDirectChat(t)

	f.sendText(f.maya, "Hello")

	assert.True(t, f.getChat(f.leo).IsPeerUnknown)
	assert.False(t, f.getChat(f.maya).IsPeerUnknown)
}

func TestUnknownSender_IsKnownAfterAReply(t *testing.T) {
	f := newDirectChat(t)
	f.sendText(f.maya, "Hello")

	f.sendText(f.leo, "Hello")

	assert.False(t, f.getChat(f.leo).IsPeerUnknown)
}

func TestUnknownSender_IsKnownAfterAcceptance(t *testing.T) {
	f := newDirectChat(t)
	f.sendText(f.maya, "Hello")

	f.leo.Patch(f.getPath("/membership"), chatapi.ChatMembershipUpdate{IsAccepted: new(true)})

	assert.False(t, f.getChat(f.leo).IsPeerUnknown)
}

func TestUnknownMember_IsMarkedForAnAddedUser(t *testing.T) {
	f := newGroup(t)

	assert.Equal(t, []string{"Maya Santos"}, f.listUnknownMemberNames(f.leo))
}

func TestUnknownMember_IsKnownToTheUserWhoAddedThem(t *testing.T) {
	f := newGroup(t)

	f.addMembers(f.maya, f.rosa.ID)

	assert.Empty(t, f.listUnknownMemberNames(f.maya))
}

func TestUnknownMember_IsKnownAfterTheViewerWrites(t *testing.T) {
	f := newGroup(t)

	f.sendText(f.leo, "Hello")

	assert.Empty(t, f.listUnknownMemberNames(f.leo))
}

func TestUnknownMember_IsMarkedIfAddedAfterTheViewerWrote(t *testing.T) {
	f := newGroup(t)
	f.sendText(f.leo, "Hello")

	f.addMembers(f.maya, f.rosa.ID)

	assert.Equal(t, []string{"Rosa Santos"}, f.listUnknownMemberNames(f.leo))
}

func TestUnknownMember_IsKnownIfTheViewerAcceptedTheirDirectChat(t *testing.T) {
	f := newGroup(t)

	f.leo.acceptDirectChat(f.maya)

	assert.Empty(t, f.listUnknownMemberNames(f.leo))
}

func TestUnknownMember_IsMarkedIfOnlyTheMemberAcceptedTheirDirectChat(t *testing.T) {
	f := newGroup(t)

	f.maya.acceptDirectChat(f.leo)

	assert.Equal(t, []string{"Maya Santos"}, f.listUnknownMemberNames(f.leo))
}
