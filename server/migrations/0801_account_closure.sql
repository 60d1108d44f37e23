-- A closed account's QR codes and links must never pay a new owner of its handle.
CREATE TABLE retired_handles (
    handle_hash bytea PRIMARY KEY
);

ALTER TABLE balances
    ADD is_closed boolean NOT NULL DEFAULT false,
    ADD CONSTRAINT balances_closed CHECK (NOT is_closed OR amount_minor <= 0);

CREATE INDEX transactions_pending_idx ON transactions (user_id, created_at) WHERE status = 'pending';
