package main

import (
	"context"
	_ "embed"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tidewire/server/dev/fakes"
	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/api/callsapi"
	"tidewire/server/internal/calls"
	"tidewire/server/internal/imports"
	"tidewire/server/internal/money"
	"tidewire/server/internal/realtime"
)

//go:embed call-rates.csv
var sampleCallRates []byte

// sampleCall is one of Maya's calls, to phoneNumber or to calleeHandle. Without a duration it is cancelled.
type sampleCall struct {
	age          time.Duration
	phoneNumber  string
	calleeHandle string
	duration     time.Duration
}

// sampleCalls leave Maya with 8.40 EUR of her 10.00 EUR of credit.
var sampleCalls = []sampleCall{
	{age: 5*day + 3*time.Hour, phoneNumber: "+819055550163", duration: 3*time.Minute + 18*time.Second},
	{age: 2*day + 70*time.Minute, phoneNumber: "+639175550142"},
	{age: 2*day + 65*time.Minute, phoneNumber: "+63255500142", duration: 9*time.Minute + 41*time.Second},
	// The clock runs on while a call is seeded, and a started second counts.
	{age: day, calleeHandle: "aiko", duration: 12*time.Minute - 900*time.Millisecond},
}

func (s *devServer) importSampleCallRates(ctx context.Context) error {
	_, err := s.app.Imports.ImportFile(ctx, "call-rates", sampleCallRates, imports.Options{})
	return err
}

func (s *devServer) seedCalls(ctx context.Context) error {
	if err := s.importSampleCallRates(ctx); err != nil {
		return err
	}
	maya, err := s.app.Users.GetUserByHandle(ctx, "maya")
	if err != nil {
		return err
	}
	err = s.runInPast(ctx, 20*day, func(ctx context.Context) error {
		if err := fixtures.LinkPhone(ctx, s.app, s.inbox, maya.ID, *maya.Phone); err != nil {
			return err
		}
		return fixtures.DepositCallCredit(ctx, s.app, maya.ID, money.New(money.EUR, 10_00))
	})
	if err != nil {
		return err
	}

	s.phoneGateway.seedGateway = fakes.NewPhoneGateway()
	defer func() { s.phoneGateway.seedGateway = nil }()
	caller := realtime.Client{UserID: maya.ID, SessionID: uuid.New()}
	for index, sample := range sampleCalls {
		err := s.runInPast(ctx, sample.age, func(ctx context.Context) error { return s.runSampleCall(ctx, caller, sample) })
		if err != nil {
			return fmt.Errorf("run sample call index=%d: %w", index, err)
		}
	}
	return nil
}

func (s *devServer) runSampleCall(ctx context.Context, caller realtime.Client, sample sampleCall) error {
	runCall, callID := s.runSampleAppCall, uuid.New()
	if sample.phoneNumber != "" {
		runCall = s.runSamplePhoneCall
	}
	if err := runCall(ctx, caller, callID, sample); err != nil {
		return err
	}
	_, err := s.app.Calls.EndCall(ctx, caller, callsapi.CallTermination{CallID: callID})
	return err
}

func (s *devServer) runSamplePhoneCall(ctx context.Context, caller realtime.Client, callID uuid.UUID, sample sampleCall) error {
	if _, err := s.app.Calls.StartCall(ctx, caller, callsapi.CallInvitation{CallID: callID, PhoneNumber: &sample.phoneNumber}); err != nil {
		return err
	}
	network := <-s.phoneGateway.seedGateway.Dialled
	if sample.duration == 0 {
		return nil
	}
	for _, elapsed := range []time.Duration{0, sample.duration} {
		s.clock.Advance(elapsed)
		// The second report is received only after the first one has been billed.
		network.ReportProgress(calls.StatusConnected)
		network.ReportProgress(calls.StatusConnected)
	}
	return nil
}

func (s *devServer) runSampleAppCall(ctx context.Context, caller realtime.Client, callID uuid.UUID, sample sampleCall) error {
	callee, err := s.app.Users.GetUserByHandle(ctx, sample.calleeHandle)
	if err != nil {
		return err
	}
	chatID, err := s.app.Chat.GetOrCreateDirectChat(ctx, caller.UserID, callee.ID)
	if err != nil {
		return err
	}
	if _, err := s.app.Calls.StartCall(ctx, caller, callsapi.CallInvitation{CallID: callID, ChatID: &chatID, CalleeID: &callee.ID}); err != nil {
		return err
	}
	_, err = s.app.Calls.AcceptCall(ctx, realtime.Client{UserID: callee.ID, SessionID: uuid.New()}, callsapi.CallReference{CallID: callID})
	s.clock.Advance(sample.duration)
	return err
}
