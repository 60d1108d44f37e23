package callbilling

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tidewire/server/internal/ledger"
	"tidewire/server/internal/money"
	"tidewire/server/internal/platform/database"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/platform/usertext"
)

type store struct {
	db *database.DB
}

func (s store) getPhoneLink(ctx context.Context, userID uuid.UUID) (PhoneLink, error) {
	var link PhoneLink
	err := s.db.Conn(ctx).Where("user_id = ?", userID).Take(&link).Error
	if database.IsNotFound(err) {
		return link, ErrPhoneLinkRequired
	}
	return link, database.WrapError(err, "select phone link user_id=%s", userID)
}

func (s store) replacePhoneLink(ctx context.Context, link PhoneLink) error {
	err := s.db.Conn(ctx).Where("phone_number = ?", link.PhoneNumber).Delete(&PhoneLink{}).Error
	if err == nil {
		err = s.db.Conn(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&link).Error
	}
	return database.WrapError(err, "replace phone link user_id=%s", link.UserID)
}

func (s store) deletePhoneLink(ctx context.Context, userID uuid.UUID) error {
	err := s.db.Conn(ctx).Where("user_id = ?", userID).Delete(&PhoneLink{}).Error
	return database.WrapError(err, "delete phone link user_id=%s", userID)
}

// getLastDialledNumber returns "" if userID has never called a phone number.
func (s store) getLastDialledNumber(ctx context.Context, userID uuid.UUID) (phoneNumber string, err error) {
	err = s.db.SQL(ctx).QueryRowContext(ctx, `
		SELECT coalesce((
			SELECT phone_number FROM calls WHERE caller_id = $1 AND kind = 'pstn' ORDER BY started_at DESC LIMIT 1
		), '')`, userID).Scan(&phoneNumber)
	return phoneNumber, database.WrapError(err, "select last dialled number user_id=%s", userID)
}

// getRateCurrency returns "" if the table is empty. The ordering uses the index, which skips the
// dead rows of an import faster than a sequential scan does.
func (s store) getRateCurrency(ctx context.Context) (currency money.Currency, err error) {
	err = s.db.SQL(ctx).QueryRowContext(ctx,
		"SELECT coalesce((SELECT currency FROM call_rates ORDER BY prefix LIMIT 1), '')").Scan(&currency)
	return currency, database.WrapError(err, "select currency of call rates")
}

func (s store) getLongestRate(ctx context.Context, prefixes []string) (Rate, error) {
	var rate Rate
	err := s.db.SQL(ctx).QueryRowContext(ctx, `
		SELECT prefix, destination, per_minute_minor, currency FROM call_rates
		WHERE prefix = ANY ($1) ORDER BY length(prefix) DESC LIMIT 1`, prefixes,
	).Scan(&rate.Prefix, &rate.Destination, &rate.PerMinuteMinor, &rate.Currency)
	if database.IsNotFound(err) {
		return rate, ErrRateNotFound
	}
	return rate, database.WrapError(err, "select call rate")
}

// rateFilter matches by digits if they are set, and by namePattern otherwise.
type rateFilter struct {
	digits      string
	namePattern string
}

func (s store) listRates(ctx context.Context, filter rateFilter, request pagination.Request[RateKey]) ([]Rate, error) {
	query := s.db.Conn(ctx).Table("call_rates").
		Select("DISTINCT ON (search_text, per_minute_minor) prefix, destination, per_minute_minor, currency")
	if filter.digits == "" {
		query = query.Where("search_text LIKE ?", filter.namePattern)
	} else {
		query = query.Where("prefix LIKE ? OR prefix = (SELECT max(prefix) FROM call_rates WHERE prefix IN ?)",
			filter.digits+"%", listPrefixes(filter.digits))
	}
	if request.After != nil {
		query = query.Where("(search_text, per_minute_minor) > (?, ?)", request.After.SearchText, request.After.PerMinuteMinor)
	}
	var rates []Rate
	err := query.Order("search_text, per_minute_minor, prefix").Limit(request.GetFetchLimit()).Find(&rates).Error
	return rates, database.WrapError(err, "select call rates")
}

// replaceRatesSQL writes only the rows that differ, because most of a rate table stays the same.
const replaceRatesSQL = `
WITH imported AS (
    SELECT * FROM unnest($1::text[], $2::text[], $3::bigint[], $4::text[])
        AS imported (prefix, destination, per_minute_minor, search_text)
), deleted AS (
    DELETE FROM call_rates WHERE prefix IN (SELECT prefix FROM call_rates EXCEPT SELECT prefix COLLATE "C" FROM imported)
)
INSERT INTO call_rates (prefix, destination, per_minute_minor, search_text, currency)
SELECT prefix, destination, per_minute_minor, search_text, $5 FROM imported
ON CONFLICT (prefix) DO UPDATE SET
    destination = excluded.destination, per_minute_minor = excluded.per_minute_minor,
    search_text = excluded.search_text, currency = excluded.currency
WHERE call_rates IS DISTINCT FROM excluded`

func (s store) replaceRates(ctx context.Context, rates []Rate) error {
	var prefixes, destinations, searchTexts []string
	var pricesMinor []int64
	for _, rate := range rates {
		prefixes = append(prefixes, rate.Prefix)
		destinations = append(destinations, rate.Destination)
		searchTexts = append(searchTexts, usertext.FoldText(rate.Destination))
		pricesMinor = append(pricesMinor, rate.PerMinuteMinor)
	}
	_, err := s.db.SQL(ctx).ExecContext(ctx, replaceRatesSQL, prefixes, destinations, pricesMinor, searchTexts, rates[0].Currency)
	return database.WrapError(err, "replace call rates rate_count=%d", len(rates))
}

func (s store) lockRateTable(ctx context.Context) error {
	return database.WrapError(s.db.Conn(ctx).Exec("LOCK TABLE call_rates").Error, "lock call rates")
}

func (s store) isCreditHeld(ctx context.Context, currency money.Currency) (isHeld bool, err error) {
	err = s.db.SQL(ctx).QueryRowContext(ctx,
		"SELECT EXISTS (SELECT FROM balances WHERE account_kind = $1 AND currency = $2 AND amount_minor > 0)",
		ledger.KindCallCredit, currency).Scan(&isHeld)
	return isHeld, database.WrapError(err, "select call credit currency=%s", currency)
}
