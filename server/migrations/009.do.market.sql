-- A listing changes only under its seller's lock.
CREATE TABLE listings (
  id uuid PRIMARY KEY,
  item_id uuid NOT NULL REFERENCES items,
  seller_id uuid NOT NULL REFERENCES users,
  currency text NOT NULL CHECK (currency IN ('gold', 'silver')),
  price int NOT NULL CHECK (price > 0),
  state text NOT NULL CHECK (state IN ('open', 'sold', 'cancelled')),
  -- Copies of the item's, which never change, so that filters have an index.
  template_id uuid NOT NULL,
  type text NOT NULL,
  rarity text NOT NULL,
  expires_at timestamptz,
  created_at timestamptz NOT NULL,
  closed_at timestamptz,
  buyer_id uuid REFERENCES users,
  fee int,
  -- The sale's entries in the ledger.
  command_id uuid,
  CHECK ((state = 'sold') = (buyer_id IS NOT NULL))
);
CREATE UNIQUE INDEX listings_one_per_item ON listings (item_id) WHERE state = 'open';
CREATE INDEX ON listings (id) WHERE state = 'open';
CREATE INDEX ON listings (currency, id) WHERE state = 'open';
CREATE INDEX ON listings (type, id) WHERE state = 'open';
CREATE INDEX ON listings (rarity, id) WHERE state = 'open';
CREATE INDEX ON listings (type, rarity, id) WHERE state = 'open';
CREATE INDEX ON listings (expires_at) WHERE state = 'open' AND expires_at IS NOT NULL;
CREATE INDEX ON listings (seller_id, (state = 'open'), id) WHERE state <> 'cancelled';
CREATE INDEX ON listings (template_id, closed_at) WHERE state = 'sold';
