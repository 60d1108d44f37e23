package calls

import "context"

// PhoneGateway connects an app's audio to the phone network.
type PhoneGateway interface {
	// CreateSession prepares one call. The caller must call RunCall, which releases the session.
	CreateSession() (PhoneSession, error)
	Close() error
}

// DialRequest holds two E.164 numbers and the receiver of a call's progress.
type DialRequest struct {
	PhoneNumber  string
	CallerNumber string
	// ReportProgress receives StatusRinging and StatusConnected.
	ReportProgress func(status Status)
}

// PhoneSession is the gateway's side of one call. It is safe for concurrent use.
type PhoneSession interface {
	// AnswerOffer returns the SDP answer to the app's first offer, or to an ICE restart.
	AnswerOffer(ctx context.Context, offer string) (string, error)
	// SendDigit queues a DTMF digit without blocking.
	SendDigit(digit rune)
	// RunCall dials once the app's audio arrives, and returns the final status. Cancelling ctx hangs up.
	RunCall(ctx context.Context, request DialRequest) (Status, error)
}
