CREATE TABLE money_requests (
    id           uuid PRIMARY KEY,
    requester_id uuid        NOT NULL REFERENCES users,
    chat_id      uuid        NOT NULL,
    currency     text        NOT NULL,
    -- The sum of the shares and of the requester's own part of a split bill.
    total_minor  bigint      NOT NULL CHECK (total_minor > 0),
    note         text        NOT NULL,
    -- True while any share is open.
    is_open      boolean     NOT NULL,
    created_at   timestamptz NOT NULL,
    expires_at   timestamptz NOT NULL
);
CREATE INDEX money_requests_requester_idx ON money_requests (requester_id, is_open, expires_at, id);
CREATE INDEX money_requests_expiry_idx ON money_requests (expires_at) WHERE is_open;

CREATE TABLE money_request_shares (
    request_id   uuid        NOT NULL REFERENCES money_requests,
    payer_id     uuid        NOT NULL REFERENCES users,
    amount_minor bigint      NOT NULL CHECK (amount_minor > 0),
    status       text        NOT NULL CHECK (status IN ('open', 'paid', 'declined', 'cancelled', 'expired')),
    -- Copied from the request, so that one index orders a payer's list.
    expires_at   timestamptz NOT NULL,
    PRIMARY KEY (request_id, payer_id)
);
CREATE INDEX money_request_shares_payer_idx ON money_request_shares (payer_id, status, expires_at, request_id);
