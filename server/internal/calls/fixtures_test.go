package calls_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakes"
	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/api/callsapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/apptest/natstest"
	"tidewire/server/internal/callbilling"
	"tidewire/server/internal/calls"
	"tidewire/server/internal/gateways/telephony/telephonytest"
	"tidewire/server/internal/money"
)

const (
	callerNumber = "+491713920012"
	// A minute to dialledNumber costs 0.10 EUR.
	dialledNumber = "+63255500142"
)

type callServer struct {
	*apptest.Server
	t       *testing.T
	gateway *fakes.PhoneGateway
}

func withCalls(gateway *fakes.PhoneGateway) apptest.Option {
	return func(settings *apptest.Settings) {
		settings.Gateways.Phone = gateway
		settings.Environment["TURN_URLS"] = "turn:127.0.0.1:3478"
		settings.Environment["TURN_SECRET"] = "turn-secret"
	}
}

func newCallServer(t *testing.T, options ...apptest.Option) callServer {
	t.Helper()
	gateway := fakes.NewPhoneGateway()
	server := callServer{apptest.NewServer(t, append([]apptest.Option{withCalls(gateway)}, options...)...), t, gateway}
	server.setMinutePrice(10)
	return server
}

func newCallServerPair(t *testing.T) (first, second callServer) {
	t.Helper()
	gateway := fakes.NewPhoneGateway()
	firstInstance, secondInstance := apptest.NewServerPair(t, natstest.StartServer(t).ClientURL(), withCalls(gateway))
	first, second = callServer{firstInstance, t, gateway}, callServer{secondInstance, t, gateway}
	first.setMinutePrice(10)
	return first, second
}

func (s callServer) setMinutePrice(perMinuteMinor int64) {
	rate := callbilling.Rate{Prefix: "63", Destination: "Philippines", PerMinuteMinor: perMinuteMinor, Currency: money.EUR}
	require.NoError(s.t, s.App.CallBilling.ReplaceRates(s.t.Context(), []callbilling.Rate{rate}))
}

// device is one session with its socket.
type device struct {
	*apptest.User
	socket *apptest.Socket
}

func (s callServer) connectDevice(user *apptest.User) device {
	return device{user, s.ConnectSocket(user.Token)}
}

func (s callServer) createDevice(displayName string) device {
	return s.connectDevice(s.CreateUser(displayName))
}

func (s callServer) createPhoneCaller(creditMinor int64) device {
	caller := s.createDevice("Maya")
	require.NoError(s.t, fixtures.LinkPhone(s.t.Context(), s.App, s.Inbox, caller.ID, callerNumber))
	s.addCredit(caller, creditMinor)
	return caller
}

func (s callServer) addCredit(caller device, amountMinor int64) {
	require.NoError(s.t, fixtures.DepositCallCredit(s.t.Context(), s.App, caller.ID, money.New(money.EUR, amountMinor)))
}

func (s callServer) getCreditMinor(caller device) int64 {
	return s.GetBalanceMinor(callbilling.NewCreditAccount(caller.ID), money.EUR)
}

func (s callServer) inviteUser(caller, callee device) *apptest.Response {
	chatID, err := s.App.Chat.GetOrCreateDirectChat(s.t.Context(), caller.ID, callee.ID)
	require.NoError(s.t, err)
	return caller.inviteMember(chatID, callee)
}

func (s callServer) startRingingCall(caller, callee device) uuid.UUID {
	return decodeAdmittedCall(s.inviteUser(caller, callee)).ID
}

func (s callServer) startConnectedCall(caller, callee device) uuid.UUID {
	return decodeAdmittedCall(callee.acceptCall(s.startRingingCall(caller, callee))).ID
}

func (s callServer) startPhoneCall(caller device) (uuid.UUID, *fakes.PhoneSession) {
	callID := decodeAdmittedCall(caller.dialNumber(dialledNumber)).ID
	return callID, telephonytest.ReceiveValue(s.t, s.gateway.Dialled)
}

func (s callServer) startAnsweredPhoneCall(caller device) (callsapi.Call, *fakes.PhoneSession) {
	callID, phoneSession := s.startPhoneCall(caller)
	phoneSession.ReportProgress(calls.StatusConnected)
	for {
		if answered := caller.waitForCall("call:accept"); answered.ID == callID {
			return answered, phoneSession
		}
	}
}

func (s callServer) advanceAndExpire(duration time.Duration) {
	s.Clock.Advance(duration)
	s.RunJob("expire_calls")
}

func (d device) inviteMember(chatID uuid.UUID, callee device) *apptest.Response {
	return d.socket.EmitWithAck("call:invite", callsapi.CallInvitation{CallID: uuid.New(), ChatID: &chatID, CalleeID: &callee.ID})
}

func (d device) dialNumber(phoneNumber string) *apptest.Response {
	return d.socket.EmitWithAck("call:invite", callsapi.CallInvitation{CallID: uuid.New(), PhoneNumber: &phoneNumber})
}

func (d device) acceptCall(callID uuid.UUID) *apptest.Response {
	return d.socket.EmitWithAck("call:accept", callsapi.CallReference{CallID: callID})
}

func (d device) endCall(callID uuid.UUID) callsapi.Call {
	return apptest.DecodeBody[callsapi.Call](d.socket.EmitWithAck("call:end", callsapi.CallTermination{CallID: callID}))
}

func (d device) sendSignal(callID uuid.UUID, sdp string) *apptest.Response {
	return d.socket.EmitWithAck("call:signal", callsapi.CallSignal{CallID: callID, Sdp: sdp})
}

func (d device) syncCalls(callID *uuid.UUID) callsapi.CallSyncResult {
	return apptest.DecodeBody[callsapi.CallSyncResult](d.socket.EmitWithAck("call:sync", callsapi.CallSyncRequest{CallID: callID}))
}

func (d device) waitForCall(eventName string) callsapi.Call {
	return apptest.WaitForEvent[callsapi.Call](d.socket, eventName)
}

func (d device) waitForSDP() string {
	return apptest.WaitForEvent[callsapi.CallSignal](d.socket, "call:signal").Sdp
}

// outcome is what a finished call is compared by.
type outcome struct {
	Status          calls.Status
	DurationSeconds int64
	CostMinor       int64
}

func getOutcome(call callsapi.Call) outcome {
	return outcome{call.Status, call.DurationSeconds, call.CostMinor}
}

func (d device) waitForOutcome() outcome {
	return getOutcome(d.waitForCall("call:end"))
}

func (d device) listOutcomes() []outcome {
	var outcomes []outcome
	for _, call := range apptest.DecodeBody[callsapi.CallPage](d.Get("/calls")).Items {
		outcomes = append(outcomes, getOutcome(call))
	}
	return outcomes
}

func decodeAdmittedCall(response *apptest.Response) callsapi.Call {
	return apptest.DecodeBody[callsapi.CallAdmission](response).Call
}
