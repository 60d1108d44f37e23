package calls_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/callsapi"
	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/calls"
)

func getDirectChat(viewer, peer device) chatapi.Chat {
	return apptest.DecodeBody[chatapi.Chat](viewer.Post("/direct-chats", map[string]any{"userId": peer.ID}))
}

func TestAppCall_RingsEveryDeviceOfCallee(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, phone := server.createDevice("Maya"), server.createDevice("Leo")
	tablet := server.connectDevice(phone.CreateSession())

	server.startRingingCall(maya, phone)

	require.Equal(t, "Maya", phone.waitForCall("call:invite").Peer.DisplayName)
	require.Equal(t, callsapi.CallDirectionIncoming, tablet.waitForCall("call:invite").Direction)
}

func TestAppCall_ReportsRingingToCaller(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, leo := server.createDevice("Maya"), server.createDevice("Leo")
	callID := server.startRingingCall(maya, leo)

	leo.socket.Emit("call:ring", callsapi.CallReference{CallID: callID})

	require.Equal(t, calls.StatusRinging, maya.waitForCall("call:update").Status)
}

func TestAppCall_ContinuesWhenAnotherDeviceDeclinesAfterAnswer(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, phone := server.createDevice("Maya"), server.createDevice("Leo")
	tablet := server.connectDevice(phone.CreateSession())
	callID := server.startConnectedCall(maya, phone)

	result := tablet.endCall(callID)

	require.Equal(t, calls.StatusConnected, result.Status)
	require.Equal(t, callID, tablet.waitForCall("call:accept").ID, "this event stops the ringing")
	maya.socket.RequireNoEvent("call:end")
}

func TestAcceptCall_AdmitsOneOfConcurrentDevices(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	phone := server.createDevice("Leo")
	devices := []device{phone, server.connectDevice(phone.CreateSession())}
	callID := server.startRingingCall(server.createDevice("Maya"), phone)

	responses := apptest.RunConcurrently(2, func(index int) *apptest.Response { return devices[index].acceptCall(callID) })

	require.Equal(t, map[string]int{"ok": 1, "call_not_ringing": 1}, apptest.CountOutcomes(responses))
}

func TestAcceptCall_RejectsCaller(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, leo := server.createDevice("Maya"), server.createDevice("Leo")
	callID := server.startRingingCall(maya, leo)

	maya.acceptCall(callID).RequireProblem("call_not_ringing")
}

func TestAcceptCall_RejectsCancelledCall(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, leo := server.createDevice("Maya"), server.createDevice("Leo")
	callID := server.startRingingCall(maya, leo)

	require.Equal(t, calls.StatusCancelled, maya.endCall(callID).Status)
	leo.acceptCall(callID).RequireProblem("call_not_ringing")
}

func TestEndCall_PostsOneCallLogForConcurrentEnds(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, leo := server.createDevice("Maya"), server.createDevice("Leo")
	callID := server.startConnectedCall(maya, leo)
	server.Clock.Advance(134 * time.Second)

	apptest.RunConcurrently(2, func(index int) callsapi.Call { return []device{maya, leo}[index].endCall(callID) })

	chat := getDirectChat(leo, maya)
	payload, err := json.Marshal(chat.LastMessage.Payload)
	require.NoError(t, err)
	require.JSONEq(t, `{"status": "completed", "durationSeconds": 134}`, string(payload))
	require.EqualValues(t, 1, chat.LastMessage.Sequence)
}

func TestEndCall_MarksLogOfAnsweredCallRead(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, leo := server.createDevice("Maya"), server.createDevice("Leo")

	maya.endCall(server.startConnectedCall(maya, leo))

	require.Zero(t, getDirectChat(leo, maya).UnreadCount)
}

func TestAppCall_IsBusyWhileCalleeHasAnotherCall(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	omar, leo := server.createDevice("Omar"), server.createDevice("Leo")
	server.startConnectedCall(server.createDevice("Maya"), leo)

	call := decodeAdmittedCall(server.inviteUser(omar, leo))

	require.Equal(t, calls.StatusBusy, call.Status)
}

func TestAppCall_LeavesUnreadLogForBusyCallee(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	omar, leo := server.createDevice("Omar"), server.createDevice("Leo")
	server.startConnectedCall(server.createDevice("Maya"), leo)

	server.inviteUser(omar, leo)

	require.Equal(t, 1, getDirectChat(leo, omar).UnreadCount)
}

func TestAppCall_RingsOnceWhenUsersCallEachOtherConcurrently(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	devices := []device{server.createDevice("Maya"), server.createDevice("Leo")}

	statuses := apptest.RunConcurrently(2, func(index int) calls.Status {
		return decodeAdmittedCall(server.inviteUser(devices[index], devices[1-index])).Status
	})

	require.ElementsMatch(t, []calls.Status{calls.StatusCalling, calls.StatusBusy}, statuses)
}

func TestAppCall_FromGroupIsLoggedInDirectChat(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, leo, groupID := server.createDevice("Maya"), server.createDevice("Leo"), uuid.New()
	group := map[string]any{"id": groupID, "title": "Flat 3B", "userIds": []uuid.UUID{leo.ID}}
	apptest.DecodeBody[chatapi.Chat](maya.Post("/group-chats", group))

	declined := leo.endCall(decodeAdmittedCall(maya.inviteMember(groupID, leo)).ID)

	require.Equal(t, calls.StatusDeclined, declined.Status)
	require.Equal(t, chatapi.MessageKindCallLog, getDirectChat(maya, leo).LastMessage.Kind)
}

func TestInvite_RequiresTwoMembersOfChat(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, leo, omar := server.createDevice("Maya"), server.createDevice("Leo"), server.createDevice("Omar")
	chatID := getDirectChat(maya, leo).ID

	omar.inviteMember(chatID, leo).RequireProblem("not_found")
	maya.inviteMember(chatID, omar).RequireProblem("not_found")
	maya.inviteMember(chatID, maya).RequireProblem("not_found")
}

func TestInvite_RejectsChatWithoutCallee(t *testing.T) {
	t.Parallel()
	maya := newCallServer(t).createDevice("Maya")

	maya.socket.EmitWithAck("call:invite", callsapi.CallInvitation{CallID: uuid.New(), ChatID: new(uuid.New())}).RequireProblem("invalid_request")
}

func TestInvite_RejectsBlockedCaller(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, leo := server.createDevice("Maya"), server.createDevice("Leo")
	require.NoError(t, server.App.Chat.BlockUser(t.Context(), leo.ID, maya.ID))

	server.inviteUser(maya, leo).RequireProblem("recipient_unavailable")

	leo.socket.RequireNoEvent("call:invite")
}

func TestEndCall_SucceedsAfterBlockDuringCall(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, leo := server.createDevice("Maya"), server.createDevice("Leo")
	callID := server.startConnectedCall(maya, leo)
	require.NoError(t, server.App.Chat.BlockUser(t.Context(), leo.ID, maya.ID))

	require.Equal(t, calls.StatusCompleted, leo.endCall(callID).Status)
}

func TestInvite_IsUnavailableWithoutTURNServer(t *testing.T) {
	t.Parallel()
	server := newCallServer(t, apptest.WithEnvironment("TURN_URLS", ""))

	server.inviteUser(server.createDevice("Maya"), server.createDevice("Leo")).RequireProblem("feature_unavailable")
}

func TestInvite_IsRateLimited(t *testing.T) {
	t.Parallel()
	server := newCallServer(t, apptest.WithEnvironment("CALLS_PER_HOUR", "1"))
	maya, leo := server.createDevice("Maya"), server.createDevice("Leo")
	maya.endCall(server.startRingingCall(maya, leo))

	server.inviteUser(maya, leo).RequireProblem("rate_limited")
}

func TestSignal_IsRejectedBeforeAnswer(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, leo := server.createDevice("Maya"), server.createDevice("Leo")

	maya.sendSignal(server.startRingingCall(maya, leo), "offer").RequireProblem("invalid_request")
}

func TestSignal_ReachesOnlyDevicesOfCall(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, phone := server.createDevice("Maya"), server.createDevice("Leo")
	tablet := server.connectDevice(phone.CreateSession())
	callID := server.startConnectedCall(maya, phone)

	maya.sendSignal(callID, "offer").RequireStatus(http.StatusOK)
	phone.sendSignal(callID, "answer").RequireStatus(http.StatusOK)

	require.Equal(t, []string{"offer", "answer"}, []string{phone.waitForSDP(), maya.waitForSDP()})
	tablet.socket.RequireNoEvent("call:signal")
}

func TestCallEvents_RejectUserOutsideCall(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	maya, omar := server.createDevice("Maya"), server.createDevice("Omar")
	callID := server.startRingingCall(maya, server.createDevice("Leo"))

	for _, eventName := range []string{"call:ring", "call:accept", "call:signal", "call:dtmf", "call:end"} {
		omar.socket.EmitWithAck(eventName, map[string]any{"callId": callID, "negotiationIndex": 0, "sdp": "offer", "digit": "1"}).
			RequireProblem("not_found")
	}

	require.Equal(t, calls.StatusCalling, maya.syncCalls(&callID).Call.Status)
}

func TestListCalls_PagesBothDirectionsNewestFirst(t *testing.T) {
	t.Parallel()
	server := newCallServer(t)
	devices := []device{server.createDevice("Maya"), server.createDevice("Leo")}
	var callIDs []uuid.UUID
	for index := range 3 {
		server.Clock.Advance(time.Minute)
		callIDs = append(callIDs, devices[0].endCall(server.startRingingCall(devices[index%2], devices[1-index%2])).ID)
	}

	firstPage := apptest.DecodeBody[callsapi.CallPage](devices[0].Get("/calls?limit=2"))
	lastPage := apptest.DecodeBody[callsapi.CallPage](devices[0].Get("/calls?limit=2&cursor=" + *firstPage.NextCursor))

	require.Equal(t, callIDs, []uuid.UUID{lastPage.Items[0].ID, firstPage.Items[1].ID, firstPage.Items[0].ID})
	require.Nil(t, lastPage.NextCursor)
}
