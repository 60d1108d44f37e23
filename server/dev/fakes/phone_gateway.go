package fakes

import (
	"context"

	"tidewire/server/internal/calls"
)

const phoneQueueLength = 64

// PhoneGateway is a gateway without audio, whose calls a test controls.
type PhoneGateway struct {
	// Dialled receives each call once it runs.
	Dialled chan *PhoneSession
}

// NewPhoneGateway returns a PhoneGateway without calls.
func NewPhoneGateway() *PhoneGateway {
	return &PhoneGateway{Dialled: make(chan *PhoneSession, phoneQueueLength)}
}

// CreateSession implements calls.PhoneGateway.
func (g *PhoneGateway) CreateSession() (calls.PhoneSession, error) {
	return &PhoneSession{
		Digits:      make(chan rune, phoneQueueLength),
		HungUp:      make(chan struct{}),
		gateway:     g,
		finalStatus: make(chan calls.Status, 1),
	}, nil
}

// Close implements calls.PhoneGateway.
func (*PhoneGateway) Close() error {
	return nil
}

// PhoneSession is the phone network's side of one call.
type PhoneSession struct {
	calls.DialRequest
	Digits chan rune
	// HungUp is closed when the server hangs up.
	HungUp chan struct{}

	gateway     *PhoneGateway
	finalStatus chan calls.Status
}

// EndCall ends the call from the network's side.
func (s *PhoneSession) EndCall(status calls.Status) {
	s.finalStatus <- status
}

// AnswerOffer implements calls.PhoneSession.
func (*PhoneSession) AnswerOffer(_ context.Context, offer string) (string, error) {
	return "answer to " + offer, nil
}

// SendDigit implements calls.PhoneSession.
func (s *PhoneSession) SendDigit(digit rune) {
	s.Digits <- digit
}

// RunCall implements calls.PhoneSession.
func (s *PhoneSession) RunCall(ctx context.Context, request calls.DialRequest) (calls.Status, error) {
	s.DialRequest = request
	s.gateway.Dialled <- s
	select {
	case status := <-s.finalStatus:
		return status, nil
	case <-ctx.Done():
		close(s.HungUp)
		return calls.StatusCompleted, nil
	}
}
