package main

import (
	"net/http"
	"strings"

	"github.com/spf13/cobra"

	"tidewire/server/internal/api/parcelsapi"
	"tidewire/server/internal/money"
)

func init() {
	registerGroup("warehouse", "Set and show the US address that users share", func(c *client) []*cobra.Command {
		return []*cobra.Command{newSetWarehouseCommand(c), newShowWarehouseCommand(c)}
	})
	registerGroup("parcel-tariffs", "Import and list forwarding tariffs", func(c *client) []*cobra.Command {
		return []*cobra.Command{newImportCommand(c, "parcel-tariffs"), newListParcelTariffsCommand(c)}
	})
}

func newSetWarehouseCommand(c *client) *cobra.Command {
	command := &cobra.Command{
		Use:     "set STREET CITY STATE ZIP_CODE",
		Short:   "Set the warehouse. Until then, the app shows forwarding as unavailable",
		Example: `  admin warehouse set "100 Sample Way" Wilmington DE 19801 --phone +13025550100`,
		Args:    cobra.ExactArgs(4),
	}
	phone := command.Flags().String("phone", "", "number that users enter at a store's checkout")
	command.RunE = func(command *cobra.Command, arguments []string) error {
		warehouse := parcelsapi.Warehouse{
			Street: arguments[0], City: arguments[1], State: strings.ToUpper(arguments[2]), PostalCode: arguments[3], Phone: *phone,
		}
		if _, err := c.sendRequest(command.Context(), http.MethodPut, "/staff/warehouse", warehouse); err != nil {
			return err
		}
		return c.printWarehouse(warehouse)
	}
	return command
}

func newShowWarehouseCommand(c *client) *cobra.Command {
	return &cobra.Command{
		Use:   "show",
		Short: "Show the warehouse",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			warehouse, err := callAPI[parcelsapi.Warehouse](command.Context(), c, http.MethodGet, "/staff/warehouse", nil)
			if err != nil {
				return err
			}
			return c.printWarehouse(warehouse)
		},
	}
}

func (c *client) printWarehouse(warehouse parcelsapi.Warehouse) error {
	return c.printResult(warehouse, "%s, %s, %s %s %s", warehouse.Street, warehouse.City, warehouse.State, warehouse.PostalCode, warehouse.Phone)
}

func newListParcelTariffsCommand(c *client) *cobra.Command {
	return newListCommand(c, listing[parcelsapi.ParcelTariff]{
		Short:   "List the tariffs",
		Path:    "/staff/parcel-tariffs",
		Headers: []string{"country", "base fee", "fee per kg"},
		FormatRow: func(tariff parcelsapi.ParcelTariff) []any {
			return []any{tariff.Country, money.New(money.USD, tariff.BaseFeeMinor), money.New(money.USD, tariff.FeePerKgMinor)}
		},
	})
}
