package parcels

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/platform/usertext"
)

// Short names for the contract's parcel statuses.
const (
	StatusExpected  = parcelsapi.ParcelStatusExpected
	StatusReceived  = parcelsapi.ParcelStatusReceivedUs
	StatusInTransit = parcelsapi.ParcelStatusInTransit
	StatusCustoms   = parcelsapi.ParcelStatusCustoms
	StatusDelivered = parcelsapi.ParcelStatusDelivered
)

const (
	holdNone                   parcelsapi.ParcelHoldReason = ""
	holdAcceptanceRequired                                 = parcelsapi.ParcelHoldReasonAcceptanceRequired
	holdDeclined                                           = parcelsapi.ParcelHoldReasonDeclined
	holdAddressMissing                                     = parcelsapi.ParcelHoldReasonAddressMissing
	holdDestinationUnsupported                             = parcelsapi.ParcelHoldReasonDestinationUnsupported
	holdTariffIncreased                                    = parcelsapi.ParcelHoldReasonTariffIncreased
	holdAccountFrozen                                      = parcelsapi.ParcelHoldReasonAccountFrozen
	holdInsufficientFunds                                  = parcelsapi.ParcelHoldReasonInsufficientFunds
)

// Parcel is a row of the parcels table.
type Parcel struct {
	ID             uuid.UUID
	UserID         uuid.UUID
	SuiteCode      string
	TrackingNumber string
	Store          string
	Description    string
	Status         parcelsapi.ParcelStatus
	HoldReason     parcelsapi.ParcelHoldReason
	// IsDispatchRequested is set once staff ask for StatusInTransit, which a hold only postpones.
	IsDispatchRequested bool
	DispatchNote        string
	WeightGrams         *int
	FeeMinor            *int64
	FeeTransactionID    *uuid.UUID
	IsFeeRefunded       bool
	// Destination is the home address at the time of dispatch.
	Destination *parcelsapi.HomeAddress  `gorm:"serializer:json"`
	Events      []parcelsapi.ParcelEvent `gorm:"serializer:json"`
	SortRank    int16                    `gorm:"->"`
}

// SortKey orders the parcels of one user.
type SortKey struct {
	Rank int16     `json:"rank"`
	ID   uuid.UUID `json:"id"`
}

func (p *Parcel) isAccepted() bool {
	return p.HoldReason != holdAcceptanceRequired && p.HoldReason != holdDeclined
}

func (p *Parcel) getDetails() parcelsapi.ParcelDetails {
	return parcelsapi.ParcelDetails{TrackingNumber: p.TrackingNumber, Store: p.Store, Description: p.Description}
}

func (p *Parcel) setDetails(details parcelsapi.ParcelDetails) {
	p.TrackingNumber, p.Store, p.Description = details.TrackingNumber, details.Store, details.Description
}

func (p *Parcel) advanceStatus(status parcelsapi.ParcelStatus, note string, now time.Time) {
	p.Status = status
	p.Events = append(p.Events, parcelsapi.ParcelEvent{Status: status, OccurredAt: now, Note: note})
}

func (p *Parcel) toAPI() parcelsapi.Parcel {
	result := parcelsapi.Parcel{
		ID:               p.ID,
		SuiteCode:        p.SuiteCode,
		TrackingNumber:   p.TrackingNumber,
		Store:            p.Store,
		Description:      p.Description,
		Status:           p.Status,
		WeightGrams:      p.WeightGrams,
		FeeMinor:         p.FeeMinor,
		FeeTransactionID: p.FeeTransactionID,
		IsFeeRefunded:    p.IsFeeRefunded,
		Destination:      p.Destination,
		Events:           p.Events,
	}
	if p.HoldReason != holdNone {
		result.Hold = &parcelsapi.ParcelHold{Reason: p.HoldReason}
	}
	return result
}

type textField struct {
	name       string
	value      *string
	isOptional bool
}

// normalizeFields replaces each value with its single trimmed line.
func normalizeFields(fields ...textField) (err error) {
	for _, field := range fields {
		if field.isOptional && strings.TrimSpace(*field.value) == "" {
			*field.value = ""
		} else if *field.value, err = usertext.CleanName(field.name, *field.value); err != nil {
			return err
		}
	}
	return nil
}
