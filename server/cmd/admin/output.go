package main

import (
	"encoding/json"
	"fmt"
	"reflect"
	"strings"
	"text/tabwriter"
	"time"
	"unicode"
)

const columnGap = 2

// printResult prints the message, or result if --json is set.
func (c *client) printResult(result any, format string, arguments ...any) error {
	if c.shouldPrintJSON {
		return json.NewEncoder(c.output).Encode(result)
	}
	_, err := fmt.Fprintf(c.output, format+"\n", arguments...)
	return err
}

// printItems prints a table, or one line of JSON per item if --json is set.
func printItems[Item any](c *client, items []Item, headers []string, formatRow func(Item) []any) error {
	if c.shouldPrintJSON {
		for _, item := range items {
			if err := json.NewEncoder(c.output).Encode(item); err != nil {
				return err
			}
		}
		return nil
	}
	table := tabwriter.NewWriter(c.output, 0, 0, columnGap, ' ', 0)
	fmt.Fprintln(table, strings.ToUpper(strings.Join(headers, "\t")))
	for _, item := range items {
		var cells []string
		for _, value := range formatRow(item) {
			cells = append(cells, formatCell(value))
		}
		fmt.Fprintln(table, strings.Join(cells, "\t"))
	}
	return table.Flush()
}

// formatCell dereferences a pointer, and replaces control characters, which a terminal would interpret.
func formatCell(value any) string {
	target := reflect.Indirect(reflect.ValueOf(value))
	if !target.IsValid() || target.Interface() == "" {
		return "-"
	}
	if timestamp, ok := target.Interface().(time.Time); ok {
		return timestamp.UTC().Format(time.RFC3339)
	}
	return strings.Map(func(character rune) rune {
		if unicode.IsControl(character) {
			return ' '
		}
		return character
	}, fmt.Sprint(target.Interface()))
}
