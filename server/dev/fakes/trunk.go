package fakes

import (
	"context"
	"time"

	"tidewire/server/internal/calls"
	"tidewire/server/internal/gateways/telephony"
)

// The last four digits of a number select what the Trunk does. Any other number answers.
const (
	suffixBusy     = "0001"
	suffixNoAnswer = "0002"
	suffixCutOff   = "0003"
	suffixFailure  = "0004"
)

// Trunk is the fake phone network. An answered call returns the caller's own audio.
type Trunk struct {
	RingDuration time.Duration
	// CutOffDelay is how long a call to suffixCutOff stays connected.
	CutOffDelay time.Duration
}

// RunCall implements telephony.Trunk.
func (t Trunk) RunCall(ctx context.Context, call telephony.TrunkCall) (calls.Status, error) {
	answered, cutOff := time.After(t.RingDuration), (<-chan time.Time)(nil)
	switch call.PhoneNumber[len(call.PhoneNumber)-len(suffixBusy):] {
	case suffixBusy:
		return calls.StatusBusy, nil
	case suffixFailure:
		return calls.StatusFailed, nil
	case suffixNoAnswer:
		answered = nil
	case suffixCutOff:
		cutOff = time.After(t.RingDuration + t.CutOffDelay)
	}

	call.ReportProgress(calls.StatusRinging)
	for isAnswered := false; ; {
		select {
		case <-ctx.Done():
			return calls.StatusCompleted, nil
		case <-cutOff:
			return calls.StatusConnectionLost, nil
		case <-answered:
			isAnswered = true
			call.ReportProgress(calls.StatusConnected)
		case frame := <-call.Audio:
			if isAnswered {
				call.PlayAudio(frame.Payload)
			}
		}
	}
}

// Close implements telephony.Trunk.
func (Trunk) Close() error {
	return nil
}
