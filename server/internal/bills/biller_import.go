package bills

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"tidewire/server/internal/api/billsapi"
	"tidewire/server/internal/imports"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/usertext"
)

const (
	maxActiveBillerCount = 700
	maxFieldCount        = 6
	maxFieldLength       = 60
	fieldSyntax          = "key:format:min_length:max_length:English label:German label"
)

var fieldPattern = regexp.MustCompile(`^([a-z][a-z0-9_]{0,39}):(digits|code|text):(\d{1,2}):(\d{1,2}):([^:]{1,40}):([^:]{1,40})$`)

// NewBillerImport returns the import of the catalogue.
func NewBillerImport(service *Service) imports.Definition[Biller] {
	return imports.Definition[Biller]{
		Name:        "billers",
		Description: "Adds or updates each listed biller by its code. Other billers stay. At most 700 can be active.",
		Columns: []imports.Column{
			{Name: "code", Description: "the provider's identifier of the biller"},
			{Name: "name", Description: "name that users see"},
			{Name: "category", Description: "electricity, water, mobile, internet, gas, television, education or insurance"},
			{Name: "country", Description: "ISO 3166-1 alpha-2 code, such as PH"},
			{Name: "currency", Description: "ISO 4217 code, which cannot change later"},
			{Name: "min_amount", Description: "smallest payment"},
			{Name: "max_amount", Description: "largest payment"},
			{Name: "fields", Description: "inputs separated by |, each as " + fieldSyntax + "; format is digits, code or text"},
			{Name: "active", Description: "no hides the biller; the default is yes", IsOptional: true},
		},
		ParseRow: parseBillerRow,
		Apply:    service.SetBillers,
	}
}

func parseBillerRow(row *imports.Row) Biller {
	currency := row.GetCurrency("currency")
	biller := Biller{
		Code:     row.GetText("code", 64),
		Name:     row.GetText("name", 80),
		Category: imports.GetEnum[billsapi.BillerCategory](row, "category"),
		Country:  row.GetCountry("country"),
		Currency: currency,
		MinMinor: row.GetAmountMinor("min_amount", currency),
		MaxMinor: row.GetAmountMinor("max_amount", currency),
		IsActive: row.GetBoolean("active", true),
	}
	row.RequireUnique("code", biller.Code)
	switch {
	case currency == "":
	case biller.MinMinor == 0:
		row.Reject("min_amount", "must be greater than 0")
	case biller.MaxMinor < biller.MinMinor:
		row.Reject("max_amount", "must be at least min_amount")
	}
	var err error
	if biller.Fields, err = ParseFields(row.GetText("fields", 1000)); err != nil {
		row.Reject("fields", "%v", err)
	}
	return biller
}

// ParseFields converts the text of the import's `fields` column.
func ParseFields(text string) ([]billsapi.BillerField, error) {
	var fields []billsapi.BillerField
	for definition := range strings.FieldsFuncSeq(text, func(character rune) bool { return character == '|' || character == '\n' }) {
		field, err := parseField(strings.TrimSpace(definition))
		if err != nil {
			return nil, err
		}
		if slices.ContainsFunc(fields, func(other billsapi.BillerField) bool { return other.Key == field.Key }) {
			return nil, fmt.Errorf("key %q appears twice", field.Key)
		}
		fields = append(fields, field)
	}
	if len(fields) == 0 || len(fields) > maxFieldCount {
		return nil, fmt.Errorf("has %d fields, expected 1 to %d", len(fields), maxFieldCount)
	}
	if fields[0].MinLength == 0 {
		return nil, errors.New("the first field identifies the account, so its min_length must be at least 1")
	}
	return fields, nil
}

func parseField(definition string) (billsapi.BillerField, error) {
	match := fieldPattern.FindStringSubmatch(definition)
	if match == nil {
		return billsapi.BillerField{}, fmt.Errorf("%q does not match %s", definition, fieldSyntax)
	}
	field := billsapi.BillerField{Key: match[1], Format: billsapi.BillerFieldFormat(match[2])}
	field.MinLength, _ = strconv.Atoi(match[3])
	field.MaxLength, _ = strconv.Atoi(match[4])
	field.Labels.En, field.Labels.De = strings.TrimSpace(match[5]), strings.TrimSpace(match[6])
	if field.MaxLength < max(field.MinLength, 1) || field.MaxLength > maxFieldLength {
		return field, fmt.Errorf("max_length of key %q must be from min_length to %d", field.Key, maxFieldLength)
	}
	return field, nil
}

// SetBillers adds or updates all of billers by code, or none.
func (s *Service) SetBillers(ctx context.Context, billers []Biller) error {
	return s.db.RunTransaction(ctx, func(ctx context.Context) error {
		if err := s.db.AcquireLock(ctx, "biller_catalogue"); err != nil {
			return err
		}
		storedBillers, err := s.store.listBillers(ctx)
		if err != nil {
			return err
		}
		billersByCode := map[string]Biller{}
		for _, stored := range storedBillers {
			billersByCode[stored.Code] = stored
		}
		billers = slices.Clone(billers)
		for index := range billers {
			biller := &billers[index]
			biller.ID, biller.SearchText = database.NewID(), usertext.FoldText(biller.Name)
			if stored, exists := billersByCode[biller.Code]; exists {
				if stored.Currency != biller.Currency {
					return imports.ErrInvalidFile.WithDetail("biller code=%s has currency=%s, which cannot change", stored.Code, stored.Currency)
				}
				biller.ID = stored.ID
			}
			billersByCode[biller.Code] = *biller
		}
		if err := checkActiveCount(billersByCode); err != nil {
			return err
		}
		return s.store.upsertBillers(ctx, billers)
	})
}

func checkActiveCount(billersByCode map[string]Biller) error {
	activeCount := 0
	for _, biller := range billersByCode {
		if biller.IsActive {
			activeCount++
		}
	}
	if activeCount > maxActiveBillerCount {
		return imports.ErrInvalidFile.WithDetail("catalogue would have %d active billers, and the maximum is %d", activeCount, maxActiveBillerCount)
	}
	return nil
}
