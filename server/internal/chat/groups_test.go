package chat_test

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/users"
)

// createUserIDs creates users without a session, which is quicker than CreateUser.
func (f *fixture) createUserIDs(userCount int) []uuid.UUID {
	userIDs := make([]uuid.UUID, userCount)
	for index := range userIDs {
		handle := fmt.Sprintf("member%d", index)
		user, err := f.App.Users.CreateUser(f.t.Context(), users.User{
			DisplayName: handle, Handle: handle, Email: new(handle + "@example.com"), HomeCountry: "DE", TimeZone: "UTC", Language: "en",
		})
		require.NoError(f.t, err)
		userIDs[index] = user.ID
	}
	return userIDs
}

func (f *fixture) setGroupPhoto(actor participant) (thumbnailPath string) {
	var encoded bytes.Buffer
	require.NoError(f.t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 8, 8))))
	photo, err := f.App.Files.CreateFile(f.t.Context(), actor.ID, "photo.png", &encoded)
	require.NoError(f.t, err)
	actor.Patch(f.getPath(""), chatapi.GroupChatUpdate{PhotoFileID: &photo.ID}).RequireStatus(http.StatusOK)
	return "/files/" + photo.ID.String() + "/thumbnail"
}

func (f *fixture) listGroupEvents(viewer participant) []string {
	var descriptions []string
	for _, message := range f.getSnapshot(viewer).Items {
		descriptions = append(descriptions, fmt.Sprintf("%s %s", message.Sender.DisplayName, message.GroupEvent.Type))
	}
	return descriptions
}

func TestCreateGroup_CreatesOneGroupForARepeatedRequest(t *testing.T) {
	f := newFixture(t)
	request := chatapi.GroupChatRequest{ID: uuid.New(), Title: "Flat 3B", UserIds: []uuid.UUID{f.leo.ID}}

	f.maya.Post("/group-chats", request).RequireStatus(http.StatusCreated)
	f.maya.Post("/group-chats", request).RequireStatus(http.StatusCreated)

	assert.Len(t, f.leo.listChats(), 1)
}

func TestCreateGroup_DoesNotJoinAnExistingChatByItsID(t *testing.T) {
	f := newGroup(t)

	f.rosa.Post("/group-chats", chatapi.GroupChatRequest{ID: f.chatID, Title: "Mine", UserIds: []uuid.UUID{f.leo.ID}}).
		RequireProblem("not_found")
}

func TestCreateGroup_CreatesNothingIfOneUserIsUnknown(t *testing.T) {
	f := newFixture(t)

	f.maya.createGroup(f.leo.ID, uuid.New()).RequireProblem("user_not_found")

	assert.Empty(t, f.leo.listChats())
}

func TestAddMembers_StopsAt256UnderConcurrentAdds(t *testing.T) {
	f := newGroup(t)
	userIDs := f.createUserIDs(260)
	f.addMembers(f.maya, userIDs[:250]...).RequireStatus(http.StatusOK)

	responses := apptest.RunConcurrently(10, func(index int) *apptest.Response { return f.addMembers(f.leo, userIDs[250+index]) })

	assert.Equal(t, map[string]int{"ok": 4, "group_full": 6}, apptest.CountOutcomes(responses))
	assert.Equal(t, 256, f.getChat(f.maya).MemberCount)
}

func TestAddMembers_NamesThreeOfTheAddedUsers(t *testing.T) {
	f := newGroup(t)

	f.addMembers(f.maya, append(f.createUserIDs(5), f.leo.ID)...)

	event := f.getChat(f.leo).LastMessage.GroupEvent
	assert.Equal(t, 5, event.TargetCount)
	require.Len(t, event.Targets, 3)
	assert.Equal(t, "member0", event.Targets[0].DisplayName)
}

func TestAddMembers_RejectsADirectChat(t *testing.T) {
	f := newDirectChat(t)

	f.addMembers(f.maya, f.rosa.ID).RequireProblem("invalid_request")
}

func TestAddMembers_HidesEverythingFromBeforeJoining(t *testing.T) {
	f := newGroup(t)
	text, document := f.sendText(f.maya, "secret"), f.sendFile(f.maya, "secret.pdf")

	f.addMembers(f.leo, f.rosa.ID)
	f.maya.Patch(f.getMessagePath(text), chatapi.ChatMessageEdit{Body: "edited secret"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Leo Novak members_added"}, f.listGroupEvents(f.rosa))
	assert.Len(t, f.getChanges(f.rosa, 0).Items, 1)
	assert.Empty(t, apptest.DecodeBody[chatapi.ChatMessageList](f.rosa.Get(f.getPath("/messages?beforeSequence=4"))).Items)
	assert.Empty(t, f.rosa.searchChats("secret").Messages)
	assert.Zero(t, f.getChat(f.rosa).UnreadCount)
	f.rosa.Get(getFilePath(document)).RequireProblem("file_not_found")
	f.rosa.socket.RequireNoEvent("message:update")
}

func TestRemoveMember_EndsEveryKindOfAccess(t *testing.T) {
	f := newGroup(t)
	ownDocument, photoPath := f.sendFile(f.leo, "own.pdf"), f.setGroupPhoto(f.maya)
	f.leo.Get(photoPath).RequireStatus(http.StatusOK)
	removed := connectUser(f.leo.CreateSession())

	f.removeMember(f.maya, f.leo.ID).RequireStatus(http.StatusNoContent)
	f.sendText(f.maya, "later")

	removed.socket.RequireNoEvent("message:new")
	removed.emitMessage(f.newTextEvent("Hello")).RequireProblem("not_found")
	assert.Empty(t, removed.listChats())
	for _, path := range []string{f.getPath(""), f.getPath("/sync"), f.getPath("/members"), getFilePath(ownDocument), photoPath} {
		removed.Get(path).RequireStatus(http.StatusNotFound)
	}
}

func TestRemoveMember_RejectsSendsThatRaceWithTheRemoval(t *testing.T) {
	f := newGroup(t)
	devices := apptest.RunConcurrently(4, func(int) participant { return connectUser(f.leo.User) })

	apptest.RunConcurrently(len(devices), func(index int) bool {
		for sentCount := 0; devices[index].emitMessage(f.newTextEvent("ok")).Status == http.StatusOK; sentCount++ {
			if index == 0 && sentCount == 5 {
				f.removeMember(f.maya, f.leo.ID)
			}
		}
		return true
	})

	assert.Equal(t, chatapi.MessageKindSystem, f.getChat(f.maya).LastMessage.Kind)
}

func TestRemoveMember_RequiresTheOwner(t *testing.T) {
	f := newGroup(t)

	f.removeMember(f.leo, f.maya.ID).RequireProblem("group_owner_required")
}

func TestLeaveGroup_PassesOwnershipToTheLongestStandingMember(t *testing.T) {
	f := newGroup(t)
	f.addMembers(f.maya, f.rosa.ID)
	f.leo.Delete(f.getPath("/membership"))
	f.addMembers(f.maya, f.leo.ID)

	f.maya.Delete(f.getPath("/membership")).RequireStatus(http.StatusNoContent)

	assert.Equal(t, chatapi.ChatRoleOwner, f.getChat(f.rosa).Role)
	assert.Equal(t, chatapi.ChatRoleMember, f.getChat(f.leo).Role)
}

func TestLeaveGroup_DeletesTheMessagesWithTheLastMember(t *testing.T) {
	f := newGroup(t)
	f.sendFile(f.maya, "contract.pdf")
	f.maya.Delete(f.getPath("/membership"))

	f.leo.Delete(f.getPath("/membership")).RequireStatus(http.StatusNoContent)

	var messageCount int64
	require.NoError(t, f.App.DB.Conn(t.Context()).Table("messages").Count(&messageCount).Error)
	assert.Zero(t, messageCount)
}

func TestGroupChanges_EachPostASystemMessage(t *testing.T) {
	f := newGroup(t)

	f.leo.Patch(f.getPath(""), chatapi.GroupChatUpdate{Title: new("Flat 4A")})
	f.setGroupPhoto(f.leo)
	f.maya.Patch(f.getPath(""), chatapi.GroupChatUpdate{Title: new("Flat 4A"), ShouldRemovePhoto: true})
	f.addMembers(f.leo, f.rosa.ID)
	f.removeMember(f.maya, f.rosa.ID)
	f.maya.Delete(f.getPath("/membership"))

	assert.Equal(t, []string{
		"Maya Santos created", "Leo Novak renamed", "Leo Novak photo_changed", "Maya Santos photo_removed",
		"Leo Novak members_added", "Maya Santos member_removed", "Maya Santos member_left", "Leo Novak owner_changed",
	}, f.listGroupEvents(f.leo))
}
