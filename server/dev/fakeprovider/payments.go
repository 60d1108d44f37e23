package fakeprovider

import (
	"cmp"
	"encoding/binary"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/gateways/provider"
)

const (
	instructionsTTL = 7 * 24 * time.Hour
	settlementDelay = 45 * time.Second
	// A biller declines an account number that ends in unknownAccountSuffix.
	unknownAccountSuffix = "0000"
)

// PaymentRecord is a payment together with the request that created it.
type PaymentRecord struct {
	provider.Payment
	Request   provider.PaymentRequest
	CreatedAt time.Time
}

// ListPayments returns every payment, oldest first.
func (p *Provider) ListPayments() []PaymentRecord {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	var records []PaymentRecord
	for _, record := range p.payments {
		records = append(records, *record)
	}
	slices.SortFunc(records, func(a, b PaymentRecord) int { return slices.Compare(a.ID[:], b.ID[:]) })
	return records
}

// SetPaymentStatus ends a pending payment, or charges a successful collection back, and sends the
// webhook. It reports false if the contract does not allow the change.
func (p *Provider) SetPaymentStatus(paymentID uuid.UUID, status provider.Status, reason string) bool {
	p.mutex.Lock()
	record := p.payments[paymentID]
	if record == nil || !record.canChangeTo(status) {
		p.mutex.Unlock()
		return false
	}
	record.Status, record.Reason, record.Instructions = status, reason, nil
	state := record.Payment
	p.mutex.Unlock()
	p.SendEvent(provider.Event{Payment: &state})
	return true
}

func (r PaymentRecord) canChangeTo(status provider.Status) bool {
	switch status {
	case provider.StatusSucceeded, provider.StatusDeclined, provider.StatusCancelled, provider.StatusExpired:
		return r.Status == provider.StatusPending
	case provider.StatusChargedBack:
		return r.Status == provider.StatusSucceeded && r.Request.Direction == provider.DirectionCollection
	default:
		return false
	}
}

// ProcessDueEvents simulates banks, agents and wallet owners: it settles bank payments and cash
// deposits, expires uncollected pickups, and confirms wallets.
func (p *Provider) ProcessDueEvents() {
	for _, record := range p.ListPayments() {
		age := p.clock.Now().Sub(record.CreatedAt)
		isPickup := record.Request.Channel == provider.ChannelCash && record.Request.Direction == provider.DirectionPayout
		switch {
		case isPickup && age >= instructionsTTL:
			p.SetPaymentStatus(record.ID, provider.StatusExpired, "")
		case !isPickup && isDeferred(record.Request.Channel) && age >= settlementDelay:
			p.SetPaymentStatus(record.ID, provider.StatusSucceeded, "")
		}
	}
	p.confirmDueWallets()
}

func isDeferred(channel provider.Channel) bool {
	return channel == provider.ChannelBank || channel == provider.ChannelCash
}

func (p *Provider) getPayment(paymentID uuid.UUID) (provider.Payment, bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if record := p.payments[paymentID]; record != nil {
		return record.Payment, true
	}
	return provider.Payment{}, false
}

func (p *Provider) putPayment(paymentID uuid.UUID, request provider.PaymentRequest) provider.Payment {
	if isNew := p.insertPayment(paymentID, request); isNew {
		behavior := p.getBehavior()
		status, reason := decideInitialStatus(request)
		p.SetPaymentStatus(paymentID, cmp.Or(behavior.Status, status), cmp.Or(behavior.Reason, reason))
	}
	state, _ := p.getPayment(paymentID)
	return state
}

func (p *Provider) cancelPayment(paymentID uuid.UUID, request provider.PaymentRequest) provider.Payment {
	p.insertPayment(paymentID, request)
	p.SetPaymentStatus(paymentID, provider.StatusCancelled, "")
	state, _ := p.getPayment(paymentID)
	return state
}

// insertPayment stores a pending payment, unless paymentID exists.
func (p *Provider) insertPayment(paymentID uuid.UUID, request provider.PaymentRequest) (isNew bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.payments[paymentID] != nil {
		return false
	}
	record := &PaymentRecord{Request: request, CreatedAt: p.clock.Now()}
	record.Payment = provider.Payment{ID: paymentID, Status: provider.StatusPending, Amount: request.Amount}
	record.Instructions = buildInstructions(*record)
	p.payments[paymentID] = record
	return true
}

// decideInitialStatus reads the token instead of stored state, so that methods survive a restart.
func decideInitialStatus(request provider.PaymentRequest) (status provider.Status, reason string) {
	switch {
	case isDeferred(request.Channel):
		return provider.StatusPending, ""
	case strings.HasSuffix(request.MethodToken, "_"+getLast4(CardWithoutFunds)) && request.Direction == provider.DirectionCollection:
		return provider.StatusDeclined, "Your card has insufficient funds."
	case strings.HasSuffix(request.BillerFields["account_number"], unknownAccountSuffix):
		return provider.StatusDeclined, "The biller has no account with this number."
	default:
		return provider.StatusSucceeded, ""
	}
}

// buildInstructions derives the code from the ID, so that a resubmitted payment keeps it.
func buildInstructions(record PaymentRecord) *provider.Instructions {
	number := binary.BigEndian.Uint32(record.ID[12:])
	instructions := &provider.Instructions{
		Code:      fmt.Sprintf("%04d-%04d", number%10_000, number/10_000%10_000),
		ExpiresAt: record.CreatedAt.Add(instructionsTTL),
	}
	switch {
	case record.Request.Channel == provider.ChannelCash:
		return instructions
	case record.Request.Channel == provider.ChannelBank && record.Request.Direction == provider.DirectionCollection:
		instructions.AccountHolder, instructions.AccountNumber = "Tidewire Client Funds", "DE89370400440532013000"
		return instructions
	default:
		return nil
	}
}
