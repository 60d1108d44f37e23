-- A closed user keeps an anonymous row, which the ledger and other users' history refer to.
ALTER TABLE users
    ADD closed_at timestamptz,
    DROP CONSTRAINT users_handle_key,
    DROP CONSTRAINT users_contact_required,
    ADD CONSTRAINT users_contact_required CHECK (num_nonnulls(phone, email, closed_at) > 0);
CREATE UNIQUE INDEX users_handle_key ON users (handle) WHERE closed_at IS NULL;

-- A closed account's QR codes and links must never pay a new owner of its handle.
CREATE TABLE retired_handles (
    handle_hash bytea PRIMARY KEY
);

ALTER TABLE balances
    ADD is_closed boolean NOT NULL DEFAULT false,
    ADD CONSTRAINT balances_closed CHECK (NOT is_closed OR amount_minor <= 0);

CREATE INDEX transactions_pending_idx ON transactions (user_id, created_at) WHERE status = 'pending';
