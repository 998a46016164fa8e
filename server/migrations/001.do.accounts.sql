CREATE TABLE users (
  id uuid PRIMARY KEY,
  -- Null once the account is deleted.
  email text CONSTRAINT users_email_unique UNIQUE,
  handle text NOT NULL,
  handle_key text CONSTRAINT users_handle_unique UNIQUE,
  roles text[] NOT NULL DEFAULT '{player}',
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended', 'deleted')),
  onboarded boolean NOT NULL DEFAULT false,
  theme text NOT NULL,
  language text NOT NULL,
  created_at timestamptz NOT NULL,
  merchant_id uuid,
  party_id uuid,
  xp bigint NOT NULL DEFAULT 0 CHECK (xp >= 0),
  silver bigint NOT NULL DEFAULT 0 CHECK (silver >= 0),
  gold bigint NOT NULL DEFAULT 0,
  time_zone text NOT NULL,
  -- Read and written whole by every command, which is cheaper as json than as jsonb.
  streak json NOT NULL,
  power_ups json NOT NULL,
  counters json NOT NULL DEFAULT '{}'
  -- Spare room on each page lets the frequent updates leave the indexes alone.
) WITH (fillfactor = 80);

CREATE TABLE sign_ins (
  email text PRIMARY KEY,
  code_hash text,
  code_expires_at timestamptz,
  resend_at timestamptz,
  failures int NOT NULL DEFAULT 0,
  locked_until timestamptz,
  touched_at timestamptz NOT NULL
);
CREATE INDEX ON sign_ins (touched_at);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- The target is a user or a merchant.
CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  target_id uuid NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, target_id)
);
CREATE INDEX ON blocks (target_id);

CREATE TABLE idempotency_keys (
  caller_id uuid NOT NULL,
  key text NOT NULL,
  request_hash text NOT NULL,
  answer text NOT NULL,
  at timestamptz NOT NULL,
  CONSTRAINT idempotency_keys_once PRIMARY KEY (caller_id, key)
);

-- The shapes of these two tables are set by rate-limiter-flexible and by Socket.IO's PostgreSQL adapter.
CREATE TABLE rate_limits (key varchar(255) PRIMARY KEY, points int NOT NULL DEFAULT 0, expire bigint);
CREATE TABLE socket_io_attachments (id bigserial UNIQUE, created_at timestamptz DEFAULT now(), payload bytea);
