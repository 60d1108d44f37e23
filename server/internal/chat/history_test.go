package chat_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/apptest"
)

func (p participant) searchChats(term string) chatapi.ChatSearchResults {
	return apptest.DecodeBody[chatapi.ChatSearchResults](p.Get("/chat-search?search=" + url.QueryEscape(term)))
}

func TestSyncChat_ReturnsAllOf150MissedMessages(t *testing.T) {
	f := newDirectChat(t)
	seen := f.sendText(f.maya, "seen")
	f.sendNumberedTexts(f.maya, 150)

	changes := f.getChanges(f.leo, seen.Revision)

	assert.False(t, changes.IsSnapshot)
	assert.Len(t, changes.Items, 150)
	assert.EqualValues(t, 151, changes.Revision)
}

func TestSyncChat_ReturnsASnapshotAfterMoreThan500Changes(t *testing.T) {
	f := newDirectChat(t)
	f.sendNumberedTexts(f.maya, 501)

	changes := f.getChanges(f.leo, 0)

	assert.True(t, changes.IsSnapshot)
	require.Len(t, changes.Items, 50)
	assert.Equal(t, "452", changes.Items[0].Body)
}

func TestSyncChat_CarriesEditsAndDeletions(t *testing.T) {
	f := newDirectChat(t)
	edited, deleted := f.sendText(f.maya, "tpyo"), f.sendText(f.maya, "secret")
	seen := f.sendText(f.maya, "unchanged")
	f.maya.Patch(f.getMessagePath(edited), chatapi.ChatMessageEdit{Body: "typo"})
	f.maya.Delete(f.getMessagePath(deleted))

	items := f.getChanges(f.leo, seen.Revision).Items

	require.Equal(t, []string{"typo", ""}, listBodies(items))
	assert.Equal(t, &apptest.StartTime, items[0].EditedAt)
	assert.Equal(t, &apptest.StartTime, items[1].DeletedAt)
}

func TestListMessages_ReturnsThePageBeforeASequence(t *testing.T) {
	f := newDirectChat(t)
	f.sendNumberedTexts(f.maya, 60)

	page := apptest.DecodeBody[chatapi.ChatMessageList](f.leo.Get(f.getPath("/messages?beforeSequence=55"))).Items

	require.Len(t, page, 50)
	assert.Equal(t, []string{"5", "54"}, []string{page[0].Body, page[49].Body})
}

func TestChangeMessage_RejectsAnotherMember(t *testing.T) {
	f := newDirectChat(t)
	path := f.getMessagePath(f.sendText(f.maya, "mine"))

	f.leo.Patch(path, chatapi.ChatMessageEdit{Body: "changed"}).RequireProblem("message_not_editable")
	f.leo.Delete(path).RequireProblem("message_not_editable")
}

func TestEditMessage_RejectsADeletedMessage(t *testing.T) {
	f := newDirectChat(t)
	path := f.getMessagePath(f.sendText(f.maya, "mine"))
	f.maya.Delete(path)

	f.maya.Patch(path, chatapi.ChatMessageEdit{Body: "again"}).RequireProblem("message_not_editable")
}

func TestDeleteMessage_RevokesItsFile(t *testing.T) {
	f := newDirectChat(t)
	sent := f.sendFile(f.maya, "contract.pdf")

	f.maya.Delete(f.getMessagePath(sent)).RequireStatus(http.StatusOK)

	f.leo.Get(getFilePath(sent)).RequireProblem("file_not_found")
}

func TestDeleteMessage_IsIdempotent(t *testing.T) {
	f := newDirectChat(t)
	path := f.getMessagePath(f.sendText(f.maya, "mine"))
	expected := apptest.DecodeBody[chatapi.ChatMessage](f.maya.Delete(path))

	assert.Equal(t, expected, apptest.DecodeBody[chatapi.ChatMessage](f.maya.Delete(path)))
}

func TestSearchChats_MatchesMessages(t *testing.T) {
	f := newDirectChat(t)
	f.sendText(f.maya, "Meet at Café Müller")
	f.sendText(f.maya, "東京で会いましょう")
	f.sendFile(f.maya, "Счёт 50%.pdf")
	f.maya.Delete(f.getMessagePath(f.sendText(f.maya, "secret")))

	for term, expectedCount := range map[string]int{"CAFE mull": 1, "東京": 1, "счет": 1, "%": 1, "_": 0, "secret": 0, " ": 0} {
		assert.Len(t, f.leo.searchChats(term).Messages, expectedCount, "term=%q", term)
	}
}

func TestSearchChats_MatchesTitlesAndPeerNames(t *testing.T) {
	f := newDirectChat(t)
	f.sendText(f.maya, "Hello")
	f.maya.createGroup(f.leo.ID)

	for term, expectedTitle := range map[string]string{"novak": "Leo Novak", "FLAT": "Flat 3B"} {
		chats := f.maya.searchChats(term).Chats
		require.Len(t, chats, 1, "term=%q", term)
		assert.Equal(t, expectedTitle, chats[0].Title)
	}
}

func TestSearchChats_OmitsOtherUsersChats(t *testing.T) {
	f := newDirectChat(t)
	f.sendText(f.maya, "Leo, are you there?")

	results := f.rosa.searchChats("leo")

	assert.Empty(t, results.Chats)
	assert.Empty(t, results.Messages)
}

func TestSearchChats_FindsMessagesOnBothSidesOfTheRecentWindow(t *testing.T) {
	f := newDirectChat(t)
	f.sendText(f.maya, "gate code 1")
	f.sendText(f.maya, "gate code 2")
	f.sendNumberedTexts(f.maya, 1999)

	results := f.leo.searchChats("gate code").Messages

	require.Len(t, results, 2)
	assert.Equal(t, "gate code 1", results[1].Message.Body)
}
