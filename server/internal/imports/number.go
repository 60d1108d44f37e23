package imports

import (
	"errors"
	"fmt"
	"regexp"
	"strings"

	"github.com/shopspring/decimal"

	"tidewire/server/internal/api/importsapi"
)

const maxNumberLength = 40

var (
	// pointNumberPattern accepts no digit groups, groups of three, and Indian groups (1,00,000).
	pointNumberPattern = regexp.MustCompile(
		`^[+-]?(\d*|[1-9]\d{0,2}((,\d{3})+|( \d{3})+)|[1-9]\d?(,\d{2})+,\d{3})(\.\d+)?([eE][+-]?\d{1,2})?$`)
	groupSpaceReplacer     = strings.NewReplacer("\u00a0", " ", "\u202f", " ", "\u2009", " ", "'", " ", "’", " ", "−", "-")
	separatorSwapReplacer  = strings.NewReplacer(",", ".", ".", ",")
	groupSeparatorReplacer = strings.NewReplacer(",", "", " ", "")
)

// numberParser reads the numbers of one file and collects evidence of its decimal separator.
type numberParser struct {
	// separator is empty if it is not known.
	separator          importsapi.DecimalSeparator
	hasDecimalPoint    bool
	hasDecimalComma    bool
	hasAmbiguousNumber bool
}

func (p *numberParser) parseCell(source cell) (decimal.Decimal, error) {
	pointValue, isPointValid := parsePointNumber(source.text)
	commaValue, isCommaValid := parsePointNumber(separatorSwapReplacer.Replace(source.text))
	switch {
	case !isPointValid && !isCommaValid:
		return decimal.Zero, errors.New("is not a number")
	case isPointValid && (source.isNumber || p.separator == importsapi.DecimalSeparatorPoint):
		return pointValue, nil
	case isCommaValid && p.separator == importsapi.DecimalSeparatorComma:
		return commaValue, nil
	case p.separator != "":
		return decimal.Zero, fmt.Errorf("is not a number with a decimal %s", p.separator)
	case !isCommaValid:
		p.hasDecimalPoint = true
		return pointValue, nil
	case !isPointValid:
		p.hasDecimalComma = true
		return commaValue, nil
	case pointValue.Equal(commaValue):
		return pointValue, nil
	default:
		p.hasAmbiguousNumber = true
		return decimal.Zero, fmt.Errorf("is ambiguous: it is %s with --decimal-separator=point and %s with --decimal-separator=comma",
			pointValue, commaValue)
	}
}

// inferDecimalSeparator reports true if a number was ambiguous and all others agree on the separator.
func (p *numberParser) inferDecimalSeparator() (importsapi.DecimalSeparator, bool) {
	if !p.hasAmbiguousNumber || p.hasDecimalPoint == p.hasDecimalComma {
		return "", false
	}
	if p.hasDecimalPoint {
		return importsapi.DecimalSeparatorPoint, true
	}
	return importsapi.DecimalSeparatorComma, true
}

func parsePointNumber(text string) (decimal.Decimal, bool) {
	text = groupSpaceReplacer.Replace(text)
	if len(text) > maxNumberLength || !pointNumberPattern.MatchString(text) {
		return decimal.Zero, false
	}
	value, err := decimal.NewFromString(groupSeparatorReplacer.Replace(text))
	return value, err == nil
}
