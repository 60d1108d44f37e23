package app_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/api/filesapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/apptest/natstest"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/httpapi"
)

// instancePair has a direct chat of two users, whose embedded clients reach the first instance.
type instancePair struct {
	instances [2]*apptest.Server
	stopNATS  func()
	maya, leo *apptest.User
	chatID    uuid.UUID
}

func newInstancePair(t *testing.T, options ...apptest.Option) instancePair {
	t.Helper()
	t.Parallel()
	natsServer := natstest.StartServer(t)
	first, second := apptest.NewServerPair(t, natsServer.ClientURL(), options...)
	maya, leo := first.CreateUser("Maya", money.New(money.EUR, 100_00)), first.CreateUser("Leo")
	chat := apptest.DecodeBody[chatapi.Chat](maya.Post("/direct-chats", chatapi.DirectChatRequest{UserID: leo.ID}))
	return instancePair{instances: [2]*apptest.Server{first, second}, stopNATS: natsServer.Shutdown, maya: maya, leo: leo, chatID: chat.ID}
}

func (p instancePair) newTextEvent(body string) chatapi.MessageSendEvent {
	return chatapi.MessageSendEvent{ID: uuid.New(), ChatID: p.chatID, Body: body}
}

// countOutcomes sends requestCount concurrent requests, half of them to each instance.
func (p instancePair) countOutcomes(requestCount int, send func(instance apptest.Client) *apptest.Response) map[string]int {
	return apptest.CountOutcomes(apptest.RunConcurrently(requestCount, func(index int) *apptest.Response {
		return send(p.instances[index%2].Client)
	}))
}

func sendMessage(socket *apptest.Socket, event chatapi.MessageSendEvent) chatapi.ChatMessage {
	return apptest.DecodeBody[chatapi.ChatMessage](socket.EmitWithAck("message:send", event))
}

func TestTwoInstances_DeliverConcurrentMessagesInOneSequence(t *testing.T) {
	p := newInstancePair(t)
	sockets := []*apptest.Socket{p.maya.ConnectSocket(), p.instances[1].ConnectSocket(p.leo.Token)}

	apptest.RunConcurrently(6, func(index int) chatapi.ChatMessage {
		return sendMessage(sockets[index%2], p.newTextEvent(strconv.Itoa(index)))
	})

	var sequences []int64
	for index := range 6 {
		sequences = append(sequences, apptest.WaitForEvent[chatapi.ChatMessage](sockets[index%2], "message:new").Sequence)
	}
	require.ElementsMatch(t, []int64{1, 2, 3, 4, 5, 6}, sequences)
}

func TestTwoInstances_StoreMessageRetriedOnOtherInstanceOnce(t *testing.T) {
	p := newInstancePair(t)
	event := p.newTextEvent("ok")
	expected := sendMessage(p.maya.ConnectSocket(), event)

	actual := sendMessage(p.instances[1].ConnectSocket(p.maya.Token), event)

	require.Equal(t, expected, actual)
	require.Len(t, apptest.DecodeBody[chatapi.ChatSync](p.leo.Get("/chats/"+p.chatID.String()+"/sync")).Items, 1)
}

func TestTwoInstances_ReportDisconnectToChatPartner(t *testing.T) {
	p := newInstancePair(t)
	mayaSocket, leoSocket := p.maya.ConnectSocket(), p.instances[1].ConnectSocket(p.leo.Token)
	sendMessage(mayaSocket, p.newTextEvent("Hello"))
	sendMessage(leoSocket, p.newTextEvent("Hello"))
	require.True(t, apptest.WaitForEvent[chatapi.PresenceEvent](mayaSocket, "presence").IsOnline)

	leoSocket.Close()

	require.Equal(t, chatapi.PresenceEvent{UserID: p.leo.ID}, apptest.WaitForEvent[chatapi.PresenceEvent](mayaSocket, "presence"))
}

func TestTwoInstances_ServeFileUploadedToOtherInstance(t *testing.T) {
	p := newInstancePair(t)
	form := "--B\r\nContent-Disposition: form-data; name=\"file\"; filename=\"lease.pdf\"\r\n\r\n%PDF-1.4 lease\r\n--B--\r\n"
	file := apptest.DecodeBody[filesapi.StoredFile](
		p.maya.WithHeader("Content-Type", "multipart/form-data; boundary=B").Post("/files", []byte(form)))
	sendMessage(p.maya.ConnectSocket(), chatapi.MessageSendEvent{ID: uuid.New(), ChatID: p.chatID, FileID: &file.ID})

	response := p.instances[1].WithToken(p.leo.Token).Get("/files/" + file.ID.String() + "/original")

	require.Equal(t, "%PDF-1.4 lease", string(response.Body))
}

func TestTwoInstances_ShareRateLimit(t *testing.T) {
	p := newInstancePair(t, apptest.WithEnvironment("CODES_PER_DESTINATION_PER_HOUR", "5"))

	actual := p.countOutcomes(8, func(instance apptest.Client) *apptest.Response {
		return instance.Post("/auth/code", authapi.SignInCodeRequest{Channel: "phone", Destination: "+491713920099", Language: "en"})
	})

	require.Equal(t, map[string]int{"ok": 5, "rate_limited": 3}, actual)
}

func TestTwoInstances_SharePINFailureCount(t *testing.T) {
	p := newInstancePair(t)

	actual := p.countOutcomes(8, func(instance apptest.Client) *apptest.Response {
		return instance.WithToken(p.maya.Token).Post("/auth/pin/verify", authapi.PinVerification{Pin: apptest.IncorrectPIN})
	})

	require.Equal(t, map[string]int{"pin_incorrect": 4, "pin_locked": 4}, actual)
}

func TestTwoInstances_PayOncePerIdempotencyKey(t *testing.T) {
	p := newInstancePair(t)
	idempotencyKey := uuid.NewString()

	actual := p.countOutcomes(8, func(instance apptest.Client) *apptest.Response {
		return instance.WithToken(p.maya.Token).
			WithHeader(httpapi.HeaderIdempotencyKey, idempotencyKey).WithHeader(httpapi.HeaderPaymentPIN, apptest.PIN).
			Post("/transfers", apptest.NewTransferRequest(p.leo, money.New(money.EUR, 10_00)))
	})

	require.Equal(t, map[string]int{"ok": 8}, actual)
	require.EqualValues(t, 90_00, p.maya.GetBalanceMinor(money.EUR))
}

func TestTwoInstances_RejectTokenRevokedOnOtherInstance(t *testing.T) {
	p := newInstancePair(t)
	client := p.instances[1].WithToken(p.maya.Token)
	client.Get("/me").RequireStatus(http.StatusOK)

	p.maya.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	client.Get("/me").RequireProblem("unauthenticated")
}

func TestTwoInstances_CloseOnlyRevokedSocketDuringNATSOutage(t *testing.T) {
	p := newInstancePair(t, apptest.WithEnvironment("REALTIME_SESSION_CHECK_INTERVAL", "50ms"))
	revokedSocket := p.instances[1].ConnectSocket(p.maya.Token)
	otherSocket := p.instances[1].ConnectSocket(p.maya.CreateSession().Token)
	p.stopNATS()

	p.maya.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	require.Contains(t, revokedSocket.WaitForClose(), "41")
	otherSocket.EmitWithAck("message:send", p.newTextEvent("Hello")).RequireStatus(http.StatusOK)
}
