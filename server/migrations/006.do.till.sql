CREATE TABLE devices (
  id uuid PRIMARY KEY,
  branch_id uuid NOT NULL REFERENCES branches,
  label text NOT NULL,
  token_hash text UNIQUE,
  linked_at timestamptz NOT NULL,
  revoked_at timestamptz
);
CREATE INDEX ON devices (branch_id, id) WHERE revoked_at IS NULL;

CREATE TABLE pairing_codes (
  branch_id uuid PRIMARY KEY REFERENCES branches,
  code_hash text NOT NULL CONSTRAINT pairing_codes_once UNIQUE,
  label text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE profile_codes (
  code text PRIMARY KEY REFERENCES codes ON DELETE CASCADE,
  id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL,
  used_at timestamptz,
  used_at_branch_id uuid REFERENCES branches
);
CREATE INDEX ON profile_codes (user_id, used_at, id);
CREATE INDEX ON profile_codes (expires_at);

-- One grant or redemption. An undo marks it here and reverses it in the ledger.
CREATE TABLE till_entries (
  id uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('grant', 'redemption')),
  branch_id uuid NOT NULL REFERENCES branches,
  -- Null for the owner's own phone.
  device_id uuid REFERENCES devices,
  user_id uuid NOT NULL REFERENCES users,
  template_id uuid NOT NULL REFERENCES templates,
  item_ids uuid[] NOT NULL,
  doubled boolean NOT NULL DEFAULT false,
  method text,
  at timestamptz NOT NULL,
  -- The date at the branch.
  day date NOT NULL,
  undone_at timestamptz
);
CREATE INDEX ON till_entries (branch_id, day, id);
CREATE UNIQUE INDEX till_entries_redeemed_once ON till_entries ((item_ids[1]))
  WHERE kind = 'redemption' AND undone_at IS NULL;
