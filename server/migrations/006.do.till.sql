CREATE TABLE devices (
  id uuid PRIMARY KEY,
  branch_id uuid NOT NULL REFERENCES branches,
  label text NOT NULL,
  token_hash text UNIQUE,
  linked_at timestamptz,
  revoked_at timestamptz
);
CREATE INDEX ON devices (branch_id);
