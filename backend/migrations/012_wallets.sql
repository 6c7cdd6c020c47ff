-- Up Migration

CREATE TYPE transaction_state AS ENUM ('pending', 'done', 'failed');

-- Unbacked credits have no money behind them, as from a test purchase. They are spent like any
-- others, and never paid out. Each `unbacked_` column is a part of the column before it.
CREATE TABLE wallets (
  user_id uuid PRIMARY KEY REFERENCES users,
  credits bigint NOT NULL DEFAULT 0 CHECK (credits >= 0),
  unbacked_credits bigint NOT NULL DEFAULT 0 CHECK (unbacked_credits BETWEEN 0 AND credits),
  earned_credits bigint NOT NULL DEFAULT 0 CHECK (earned_credits >= 0),
  -- All that others have spent on this person. The share is taken of this total.
  takings bigint NOT NULL DEFAULT 0 CHECK (takings >= 0),
  unbacked_takings bigint NOT NULL DEFAULT 0 CHECK (unbacked_takings BETWEEN 0 AND takings),
  -- Payouts that are pending or done.
  paid_out bigint NOT NULL DEFAULT 0 CHECK (paid_out >= 0)
);

CREATE TABLE purchases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES wallets,
  store text NOT NULL,
  -- Apple's transaction id, or Google's purchase token.
  external_ref text NOT NULL,
  pack_id text NOT NULL,
  credits integer NOT NULL CHECK (credits > 0),
  is_paid boolean NOT NULL,
  state transaction_state NOT NULL DEFAULT 'done',
  UNIQUE (store, external_ref)
);

-- Apart from `purchases`, because word of a refund can come before the receipt does.
CREATE TABLE store_refunds (
  store text NOT NULL,
  external_ref text NOT NULL,
  PRIMARY KEY (store, external_ref)
);

-- From one person to another.
CREATE TABLE payments (
  -- The id of the gift or of the message. A payment outlives either.
  id uuid PRIMARY KEY,
  payer_id uuid NOT NULL REFERENCES wallets,
  payee_id uuid NOT NULL REFERENCES wallets CHECK (payee_id <> payer_id),
  credits integer NOT NULL CHECK (credits > 0),
  unbacked_credits integer NOT NULL CHECK (unbacked_credits BETWEEN 0 AND credits),
  gift_type_id text,
  target_kind text,
  state transaction_state NOT NULL
);
CREATE INDEX ON payments (payee_id);

CREATE TABLE payouts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES wallets,
  client_id uuid NOT NULL,
  credits bigint NOT NULL CHECK (credits > 0),
  state transaction_state NOT NULL DEFAULT 'pending',
  -- The operator's note, such as the number of the bank transfer.
  external_ref text,
  created_at timestamptz NOT NULL,
  ended_at timestamptz,
  UNIQUE (user_id, client_id)
);
CREATE INDEX ON payouts (user_id, position);
CREATE UNIQUE INDEX one_pending_payout ON payouts (user_id) WHERE state = 'pending';

CREATE TABLE ledger (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES wallets,
  -- The first three add up to `wallets.credits`, and the rest to `wallets.earned_credits`.
  kind text NOT NULL CHECK (
    kind IN ('purchase', 'gift_sent', 'agent_fee', 'gift_received', 'agent_earning', 'payout')),
  credits bigint NOT NULL,
  -- The purchase, payment or payout.
  cause_id uuid NOT NULL,
  is_reversal boolean NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (cause_id, kind, is_reversal)
);
CREATE INDEX ON ledger (user_id, position);
CREATE INDEX ON ledger (user_id, created_at) WHERE kind IN ('gift_received', 'agent_earning');

CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE 'The ledger is append-only. Add a line that reverses this one.';
END $$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON ledger
  EXECUTE FUNCTION refuse_ledger_change();
