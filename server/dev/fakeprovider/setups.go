package fakeprovider

import (
	"crypto/sha256"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/gateways/provider"
)

// The only card numbers that the form accepts.
const (
	CardVisa         = "4242424242424242"
	CardMastercard   = "5555555555554444"
	CardWithoutFunds = "4000000000009995"
	CardDeclined     = "4000000000000002"
)

// A wallet whose ID starts with UnknownWalletPrefix is declined.
const UnknownWalletPrefix = "unknown"

const walletConfirmationDelay = 8 * time.Second

var cardBrands = map[string]string{CardVisa: "Visa", CardMastercard: "Mastercard", CardWithoutFunds: "Visa", CardDeclined: "Visa"}

type setupRecord struct {
	provider.MethodSetup
	request   provider.MethodSetupRequest
	createdAt time.Time
}

// SubmitCard ends a card setup as the hosted form does. expiry is any time in the expiry month.
func (p *Provider) SubmitCard(setupID uuid.UUID, cardNumber string, expiry time.Time) {
	if cardNumber == CardDeclined || cardBrands[cardNumber] == "" {
		p.DeclineSetup(setupID, "Your bank declined this card.")
		return
	}
	p.endSetup(provider.MethodSetup{ID: setupID, Status: provider.StatusSucceeded, Method: &provider.Method{
		Token:       fmt.Sprintf("card_%s_%s", setupID, getLast4(cardNumber)),
		Fingerprint: calculateFingerprint(cardNumber),
		Label:       cardBrands[cardNumber],
		Last4:       getLast4(cardNumber),
		ExpiryYear:  expiry.Year(),
		ExpiryMonth: int(expiry.Month()),
	}})
}

// DeclineSetup ends a pending setup with reason.
func (p *Provider) DeclineSetup(setupID uuid.UUID, reason string) {
	p.endSetup(provider.MethodSetup{ID: setupID, Status: provider.StatusDeclined, Reason: reason})
}

// HasSetup reports false once a setup is deleted, which revokes its token.
func (p *Provider) HasSetup(setupID uuid.UUID) bool {
	_, exists := p.getSetup(setupID)
	return exists
}

func (p *Provider) confirmDueWallets() {
	var confirmations []provider.MethodSetup
	p.mutex.Lock()
	for setupID, record := range p.setups {
		if walletID := record.request.WalletID; walletID != "" && p.clock.Now().Sub(record.createdAt) >= walletConfirmationDelay {
			method := &provider.Method{Token: "wallet_" + setupID.String(), Fingerprint: calculateFingerprint(walletID), Label: walletID}
			confirmations = append(confirmations, provider.MethodSetup{ID: setupID, Status: provider.StatusSucceeded, Method: method})
		}
	}
	p.mutex.Unlock()
	for _, confirmation := range confirmations {
		p.endSetup(confirmation)
	}
}

func (p *Provider) endSetup(state provider.MethodSetup) {
	p.mutex.Lock()
	record := p.setups[state.ID]
	isPending := record != nil && record.Status == provider.StatusPending
	if isPending {
		record.MethodSetup = state
	}
	p.mutex.Unlock()
	if isPending {
		p.SendEvent(provider.Event{MethodSetup: &state})
	}
}

func (p *Provider) putSetup(setupID uuid.UUID, request provider.MethodSetupRequest) provider.MethodSetup {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.setups[setupID] == nil {
		state := provider.MethodSetup{ID: setupID, Status: provider.StatusPending}
		if request.Kind == provider.ChannelCard {
			state.FormURL = p.formBaseURL + "?setup=" + setupID.String()
		} else if strings.HasPrefix(request.WalletID, UnknownWalletPrefix) {
			state.Status, state.Reason = provider.StatusDeclined, "There is no wallet with this ID."
		}
		p.setups[setupID] = &setupRecord{MethodSetup: state, request: request, createdAt: p.clock.Now()}
	}
	return p.setups[setupID].MethodSetup
}

func (p *Provider) getSetup(setupID uuid.UUID) (provider.MethodSetup, bool) {
	record, exists := p.getSetupRecord(setupID)
	return record.MethodSetup, exists
}

func (p *Provider) getSetupRecord(setupID uuid.UUID) (setupRecord, bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if record := p.setups[setupID]; record != nil {
		return *record, true
	}
	return setupRecord{}, false
}

func (p *Provider) deleteSetup(setupID uuid.UUID) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	delete(p.setups, setupID)
}

func getLast4(cardNumber string) string {
	return cardNumber[len(cardNumber)-4:]
}

func calculateFingerprint(identifier string) string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(strings.ToLower(identifier))))
}
