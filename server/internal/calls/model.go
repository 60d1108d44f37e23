package calls

import (
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/callsapi"
	"tidewire/server/internal/money"
	"tidewire/server/internal/users"
)

// Status is the progress or the outcome of a call.
type Status = callsapi.CallStatus

// Short names for the contract's call statuses.
const (
	StatusCalling         = callsapi.CallStatusCalling
	StatusRinging         = callsapi.CallStatusRinging
	StatusConnected       = callsapi.CallStatusConnected
	StatusCompleted       = callsapi.CallStatusCompleted
	StatusDeclined        = callsapi.CallStatusDeclined
	StatusBusy            = callsapi.CallStatusBusy
	StatusMissed          = callsapi.CallStatusMissed
	StatusCancelled       = callsapi.CallStatusCancelled
	StatusFailed          = callsapi.CallStatusFailed
	StatusCreditExhausted = callsapi.CallStatusCreditExhausted
	StatusConnectionLost  = callsapi.CallStatusConnectionLost
)

// call is a row of the calls table, which is the only state that instances share.
type call struct {
	ID              uuid.UUID
	Kind            callsapi.CallKind
	Status          Status
	CallerID        uuid.UUID
	CallerSessionID uuid.UUID

	ChatID          *uuid.UUID
	CalleeID        *uuid.UUID
	CalleeSessionID *uuid.UUID

	PhoneNumber       string
	Destination       string
	Currency          money.Currency
	PerMinuteMinor    int64
	BilledMinuteCount int64
	IsCreditExhausted bool

	StartedAt  time.Time
	AnsweredAt *time.Time
	EndedAt    *time.Time

	ProbedAt          time.Time
	CallerHeartbeatAt time.Time
	CalleeHeartbeatAt time.Time
}

func (c *call) isPhoneCall() bool { return c.Kind == callsapi.CallKindPstn }

func (c *call) isAnswered() bool { return c.AnsweredAt != nil }

func (c *call) isEnded() bool { return c.EndedAt != nil }

func (c *call) isCallee(userID uuid.UUID) bool { return c.CalleeID != nil && *c.CalleeID == userID }

func (c *call) hasParty(userID uuid.UUID) bool { return c.CallerID == userID || c.isCallee(userID) }

// hasSession reports whether sessionID is the device that dialled or the one that answered.
func (c *call) hasSession(sessionID uuid.UUID) bool {
	return c.CallerSessionID == sessionID || (c.CalleeSessionID != nil && *c.CalleeSessionID == sessionID)
}

func (c *call) listPartyIDs() []uuid.UUID {
	if c.CalleeID == nil {
		return []uuid.UUID{c.CallerID}
	}
	return []uuid.UUID{c.CallerID, *c.CalleeID}
}

func (c *call) getMinutePrice() money.Money {
	return money.New(c.Currency, c.PerMinuteMinor)
}

// getPaidUntil returns the end of the last debited minute of an answered phone call.
func (c *call) getPaidUntil() time.Time {
	return c.AnsweredAt.Add(time.Duration(c.BilledMinuteCount) * time.Minute)
}

// getDurationSeconds counts a started second, as billing counts a started minute.
func (c *call) getDurationSeconds(now time.Time) int64 {
	if !c.isAnswered() {
		return 0
	}
	if c.isEnded() {
		now = *c.EndedAt
	}
	return max(0, int64((now.Sub(*c.AnsweredAt)+time.Second-1)/time.Second))
}

func (c *call) markRinging() {
	if c.Status == StatusCalling {
		c.Status = StatusRinging
	}
}

func (c *call) markAnswered(now time.Time) {
	c.Status, c.AnsweredAt = StatusConnected, &now
	c.ProbedAt, c.CallerHeartbeatAt, c.CalleeHeartbeatAt = now, now, now
}

// markEnded keeps the duration of a phone call within its paid time.
func (c *call) markEnded(status Status, endedAt time.Time) {
	if status == StatusCompleted && !c.isAnswered() {
		status = StatusCancelled
	}
	if c.isPhoneCall() && c.isAnswered() && endedAt.After(c.getPaidUntil()) {
		endedAt = c.getPaidUntil()
	}
	c.Status, c.EndedAt = status, &endedAt
}

// toAPI returns the view of the party viewerID. summaries holds the parties of an app call.
func (c *call) toAPI(viewerID uuid.UUID, summaries map[uuid.UUID]users.Summary, now time.Time) callsapi.Call {
	view := callsapi.Call{
		ID:              c.ID,
		Kind:            c.Kind,
		Direction:       callsapi.CallDirectionOutgoing,
		Status:          c.Status,
		StartedAt:       c.StartedAt,
		DurationSeconds: c.getDurationSeconds(now),
		CostMinor:       c.BilledMinuteCount * c.PerMinuteMinor,
		ChatID:          c.ChatID,
	}
	switch {
	case c.isPhoneCall():
		view.PhoneNumber, view.Destination, view.MinutePrice = new(c.PhoneNumber), new(c.Destination), new(c.getMinutePrice())
		if c.IsCreditExhausted && !c.isEnded() {
			view.MaxDurationSeconds = new(c.getDurationSeconds(c.getPaidUntil()))
		}
	case c.isCallee(viewerID):
		view.Direction, view.Peer = callsapi.CallDirectionIncoming, new(summaries[c.CallerID])
	default:
		view.Peer = new(summaries[*c.CalleeID])
	}
	return view
}
