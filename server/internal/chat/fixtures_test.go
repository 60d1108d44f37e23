package chat_test

import (
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/realtime"
)

// participant is a user with a connected socket.
type participant struct {
	*apptest.User
	socket *apptest.Socket
}

// fixture has three connected users. chatID is a chat of Maya and Leo; Rosa is not a member.
type fixture struct {
	*apptest.Server
	t               *testing.T
	maya, leo, rosa participant
	chatID          uuid.UUID
}

func newFixture(t *testing.T, options ...apptest.Option) *fixture {
	t.Helper()
	t.Parallel()
	server := apptest.NewServer(t, options...)
	return &fixture{
		Server: server,
		t:      t,
		maya:   connectUser(server.CreateUser("Maya Santos")),
		leo:    connectUser(server.CreateUser("Leo Novak")),
		rosa:   connectUser(server.CreateUser("Rosa Santos")),
	}
}

func newDirectChat(t *testing.T, options ...apptest.Option) *fixture {
	t.Helper()
	f := newFixture(t, options...)
	f.chatID = f.maya.openDirectChat(f.leo.ID).ID
	return f
}

// newGroup returns a group that Maya owns. Its first message is the system message of its creation.
func newGroup(t *testing.T, options ...apptest.Option) *fixture {
	t.Helper()
	f := newFixture(t, options...)
	f.chatID = apptest.DecodeBody[chatapi.Chat](f.maya.createGroup(f.leo.ID)).ID
	return f
}

func connectUser(user *apptest.User) participant {
	return participant{User: user, socket: user.ConnectSocket()}
}

func (p participant) openDirectChat(peerID uuid.UUID) chatapi.Chat {
	return apptest.DecodeBody[chatapi.Chat](p.Post("/direct-chats", chatapi.DirectChatRequest{UserID: peerID}))
}

func (p participant) createGroup(userIDs ...uuid.UUID) *apptest.Response {
	return p.Post("/group-chats", chatapi.GroupChatRequest{ID: uuid.New(), Title: "Flat 3B", UserIds: userIDs})
}

func (p participant) listChats() []chatapi.Chat {
	return apptest.DecodeBody[chatapi.ChatPage](p.Get("/chats")).Items
}

func (p participant) emitMessage(event chatapi.MessageSendEvent) *apptest.Response {
	return p.socket.EmitWithAck("message:send", event)
}

func (p participant) waitForMessage() chatapi.ChatMessage {
	return apptest.WaitForEvent[chatapi.ChatMessage](p.socket, "message:new")
}

func (p participant) blockUser(userID uuid.UUID) {
	p.Put("/blocked-users/"+userID.String(), nil).RequireStatus(http.StatusNoContent)
}

func (f *fixture) getPath(suffix string) string {
	return "/chats/" + f.chatID.String() + suffix
}

func (f *fixture) getMessagePath(message chatapi.ChatMessage) string {
	return f.getPath("/messages/" + message.ID.String())
}

func (f *fixture) newTextEvent(body string) chatapi.MessageSendEvent {
	return chatapi.MessageSendEvent{ID: uuid.New(), ChatID: f.chatID, Body: body}
}

func (f *fixture) sendText(sender participant, body string) chatapi.ChatMessage {
	f.t.Helper()
	return apptest.DecodeBody[chatapi.ChatMessage](sender.emitMessage(f.newTextEvent(body)))
}

// sendNumberedTexts sends "1" to "messageCount" through the service, past the socket's rate limit.
func (f *fixture) sendNumberedTexts(sender participant, messageCount int) {
	f.t.Helper()
	for index := range messageCount {
		_, err := f.App.Chat.SendMessage(f.t.Context(), realtime.Client{UserID: sender.ID}, f.newTextEvent(strconv.Itoa(index+1)))
		require.NoError(f.t, err)
	}
}

func (f *fixture) newFileEvent(uploader participant, name string) chatapi.MessageSendEvent {
	f.t.Helper()
	file, err := f.App.Files.CreateFile(f.t.Context(), uploader.ID, name, strings.NewReader("%PDF-1.4 content"))
	require.NoError(f.t, err)
	return chatapi.MessageSendEvent{ID: uuid.New(), ChatID: f.chatID, FileID: &file.ID}
}

func (f *fixture) sendFile(sender participant, name string) chatapi.ChatMessage {
	f.t.Helper()
	return apptest.DecodeBody[chatapi.ChatMessage](sender.emitMessage(f.newFileEvent(sender, name)))
}

func (f *fixture) getChat(viewer participant) chatapi.Chat {
	f.t.Helper()
	return apptest.DecodeBody[chatapi.Chat](viewer.Get(f.getPath("")))
}

func (f *fixture) getSnapshot(viewer participant) chatapi.ChatSync {
	f.t.Helper()
	return apptest.DecodeBody[chatapi.ChatSync](viewer.Get(f.getPath("/sync")))
}

func (f *fixture) getChanges(viewer participant, afterRevision int64) chatapi.ChatSync {
	f.t.Helper()
	return apptest.DecodeBody[chatapi.ChatSync](viewer.Get(f.getPath(fmt.Sprintf("/sync?afterRevision=%d", afterRevision))))
}

func (f *fixture) markRead(reader participant, sequence int64) {
	f.t.Helper()
	reader.Put(f.getPath("/read-sequence"), chatapi.ReadSequenceUpdate{Sequence: sequence}).RequireStatus(http.StatusNoContent)
}

func (f *fixture) addMembers(actor participant, userIDs ...uuid.UUID) *apptest.Response {
	return actor.Post(f.getPath("/members"), chatapi.ChatMembersRequest{UserIds: userIDs})
}

func (f *fixture) removeMember(actor participant, userID uuid.UUID) *apptest.Response {
	return actor.Delete(f.getPath("/members/" + userID.String()))
}

func getFilePath(message chatapi.ChatMessage) string {
	return "/files/" + message.File.ID.String() + "/original"
}

func listBodies(messages []chatapi.ChatMessage) []string {
	bodies := make([]string, len(messages))
	for index, message := range messages {
		bodies[index] = message.Body
	}
	return bodies
}
