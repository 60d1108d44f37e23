-- Daily totals are derived from immutable columns. They cover a user's rows from before end_at, by
-- calendar day in time_zone. Deleting a user's row here only makes reports read the history again.
CREATE TABLE daily_total_ranges (
    user_id   uuid PRIMARY KEY REFERENCES users,
    time_zone text        NOT NULL,
    end_at    timestamptz NOT NULL
);

CREATE TABLE daily_wallet_totals (
    user_id       uuid        NOT NULL REFERENCES daily_total_ranges ON DELETE CASCADE,
    currency      text        NOT NULL,
    day_start     timestamptz NOT NULL,
    credit_minor  bigint      NOT NULL,
    debit_minor   bigint      NOT NULL,
    posting_count bigint      NOT NULL,
    PRIMARY KEY (user_id, currency, day_start)
);

-- Includes debits of every status, because a status can change after its day.
CREATE TABLE daily_debit_totals (
    user_id       uuid        NOT NULL REFERENCES daily_total_ranges ON DELETE CASCADE,
    day_start     timestamptz NOT NULL,
    currency      text        NOT NULL,
    type          text        NOT NULL,
    amount_minor  bigint      NOT NULL,
    payment_count bigint      NOT NULL,
    PRIMARY KEY (user_id, day_start, currency, type)
);

CREATE INDEX transactions_unsuccessful_idx ON transactions (user_id, created_at) WHERE status IN ('failed', 'reversed');

-- PostgreSQL inlines both functions, so a caller's conditions reach the indexes. They return daily
-- totals where those exist for day_time_zone, and single rows otherwise.

-- Nets the entries of each posting, such as an amount and its fee.
CREATE FUNCTION list_wallet_changes(owner uuid, day_time_zone text)
RETURNS TABLE (currency text, created_at timestamptz, credit_minor bigint, debit_minor bigint, posting_count bigint)
LANGUAGE sql STABLE AS $$
    SELECT currency, day_start, credit_minor, debit_minor, posting_count FROM daily_wallet_totals
    WHERE user_id = (SELECT user_id FROM daily_total_ranges WHERE user_id = owner AND time_zone = day_time_zone)
    UNION ALL
    SELECT currency, created_at, greatest(sum(amount_minor), 0)::bigint, greatest(-sum(amount_minor), 0)::bigint, 1::bigint
    FROM entries
    WHERE owner_id = owner AND account_kind = 'wallet' AND created_at >= coalesce(
        (SELECT end_at FROM daily_total_ranges WHERE user_id = owner AND time_zone = day_time_zone), '-infinity')
    GROUP BY currency, created_at, posting_id
$$;

-- The rows sum to the pending and completed debits with their fees. The second branch is negative.
CREATE FUNCTION list_debits(owner uuid, day_time_zone text)
RETURNS TABLE (currency text, type text, created_at timestamptz, amount_minor bigint, payment_count bigint)
LANGUAGE sql STABLE AS $$
    SELECT currency, type, day_start, amount_minor, payment_count FROM daily_debit_totals
    WHERE user_id = (SELECT user_id FROM daily_total_ranges WHERE user_id = owner AND time_zone = day_time_zone)
    UNION ALL
    SELECT currency, type, created_at, -amount_minor - fee_minor, -1::bigint FROM transactions
    WHERE user_id = owner AND direction = 'debit' AND status IN ('failed', 'reversed')
    UNION ALL
    SELECT currency, type, created_at, amount_minor + fee_minor, 1::bigint FROM transactions
    WHERE user_id = owner AND direction = 'debit' AND created_at >= coalesce(
        (SELECT end_at FROM daily_total_ranges WHERE user_id = owner AND time_zone = day_time_zone), '-infinity')
$$;
