package main

import (
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strings"

	"github.com/shopspring/decimal"
	"github.com/spf13/cobra"

	"tidewire/server/internal/api/parcelsapi"
)

// Weights are below 100 kg, so a comma can only be the decimal separator.
var weightPattern = regexp.MustCompile(`^\d{1,2}([.,]\d{1,3})?$`)

func init() {
	registerGroup("parcels", "Receive parcels and update their status", func(c *client) []*cobra.Command {
		return []*cobra.Command{newListParcelsCommand(c), newReceiveParcelCommand(c), newUpdateParcelCommand(c), newReturnParcelCommand(c)}
	})
}

func newListParcelsCommand(c *client) *cobra.Command {
	return newListCommand(c, listing[parcelsapi.Parcel]{
		Short: "List parcels, newest first. A parcel has a destination once it may leave",
		Path:  "/staff/parcels",
		Filters: []filter{
			{Name: "status", Usage: "expected, received_us, in_transit, customs or delivered"},
			{Name: "hold", Usage: "reason of the hold, such as insufficient_funds or declined"},
			{Name: "suite", Usage: "suite code"},
			{Name: "tracking", Usage: "tracking number or scanned barcode"},
		},
		Headers: []string{"id", "suite", "tracking number", "status", "hold", "grams", "destination"},
		FormatRow: func(parcel parcelsapi.Parcel) []any {
			var holdReason string
			if parcel.Hold != nil {
				holdReason = string(parcel.Hold.Reason)
			}
			return []any{parcel.ID, parcel.SuiteCode, parcel.TrackingNumber, parcel.Status, holdReason, parcel.WeightGrams, formatDestination(parcel.Destination)}
		},
	})
}

func formatDestination(address *parcelsapi.HomeAddress) string {
	if address == nil {
		return ""
	}
	parts := []string{address.RecipientName, address.Street, address.Apartment, address.PostalCode, address.City, address.Region, address.Country}
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), ", ")
}

func newReceiveParcelCommand(c *client) *cobra.Command {
	command := &cobra.Command{
		Use:     "receive SUITE_CODE TRACKING_NUMBER WEIGHT_KG",
		Short:   "Set a parcel to received_us for the suite's owner. A repeat corrects the weight",
		Example: "  admin parcels receive TW-482133 1Z999AA10123456784 1.4",
		Args:    cobra.ExactArgs(3),
	}
	store := command.Flags().String("store", "", "sender on the label, shown if the owner never added the parcel")
	command.RunE = func(command *cobra.Command, arguments []string) error {
		weightGrams, err := parseWeightGrams(arguments[2])
		if err != nil {
			return err
		}
		intake := parcelsapi.ParcelIntake{SuiteCode: arguments[0], TrackingNumber: arguments[1], WeightGrams: weightGrams, Store: *store}
		return c.sendParcelRequest(command, http.MethodPost, "/staff/parcels", intake)
	}
	return command
}

func parseWeightGrams(kilogramText string) (int, error) {
	if !weightPattern.MatchString(kilogramText) {
		return 0, fmt.Errorf("weight %q must be kilograms below 100, with at most 3 decimals", kilogramText)
	}
	return int(decimal.RequireFromString(strings.Replace(kilogramText, ",", ".", 1)).Shift(3).IntPart()), nil
}

func newUpdateParcelCommand(c *client) *cobra.Command {
	command := &cobra.Command{
		Use:   "update PARCEL_ID STATUS",
		Short: "Move a parcel forwards to in_transit, which charges the fee, customs or delivered",
		Args:  cobra.ExactArgs(2),
	}
	note := command.Flags().String("note", "", "text for the owner's timeline, such as the outbound tracking number")
	command.RunE = func(command *cobra.Command, arguments []string) error {
		update := parcelsapi.ParcelStatusUpdate{Status: parcelsapi.ParcelStatus(arguments[1]), Note: *note}
		return c.sendParcelRequest(command, http.MethodPatch, "/staff/parcels/"+url.PathEscape(arguments[0]), update)
	}
	return command
}

func newReturnParcelCommand(c *client) *cobra.Command {
	return &cobra.Command{
		Use:   "return PARCEL_ID",
		Short: "Remove a held or declined parcel that went back to its sender",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			result, err := callAPI[struct{}](command.Context(), c, http.MethodDelete, "/staff/parcels/"+url.PathEscape(arguments[0]), nil)
			if err != nil {
				return err
			}
			return c.printResult(result, "Removed parcel %s.", arguments[0])
		},
	}
}

func (c *client) sendParcelRequest(command *cobra.Command, method, path string, body any) error {
	parcel, err := callAPI[parcelsapi.Parcel](command.Context(), c, method, path, body)
	if err != nil {
		return err
	}
	if parcel.Hold != nil {
		return c.printResult(parcel, "Parcel %s is HELD (%s). Keep it in the warehouse.", parcel.ID, parcel.Hold.Reason)
	}
	return c.printResult(parcel, "Parcel %s is %s.", parcel.ID, parcel.Status)
}
