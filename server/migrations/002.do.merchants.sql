CREATE TABLE merchants (
  id uuid PRIMARY KEY,
  owner_user_id uuid NOT NULL REFERENCES users CONSTRAINT merchants_one_per_owner UNIQUE,
  name text NOT NULL,
  -- The name's words without case or accents, for search.
  name_words text[] NOT NULL DEFAULT '{}',
  description text NOT NULL DEFAULT '',
  category text NOT NULL DEFAULT 'shop',
  logo_url text,
  -- Follows the owner's account: suspended with it, and closed when it is deleted.
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended', 'closed')),
  plan_tier text NOT NULL DEFAULT 'free',
  plan_expires_at timestamptz,
  pack_quota int NOT NULL DEFAULT 0,
  minted_count int NOT NULL DEFAULT 0 CHECK (minted_count >= 0),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON merchants USING gin (array_to_tsvector(name_words));

CREATE TABLE branches (
  id uuid PRIMARY KEY,
  merchant_id uuid NOT NULL REFERENCES merchants,
  name text NOT NULL,
  address text NOT NULL,
  city text NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  time_zone text NOT NULL,
  qr_secret text NOT NULL,
  created_at timestamptz NOT NULL,
  closed_at timestamptz
);
CREATE INDEX ON branches (merchant_id, id);
