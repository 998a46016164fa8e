CREATE TABLE draws (
  -- The command's id, which its ledger entries carry too.
  id uuid PRIMARY KEY,
  -- Taken under the player's lock, so it orders their draws even when servers' clocks differ.
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('mystery-box', 'gacha')),
  -- The box or the pass, and its template.
  item_id uuid NOT NULL REFERENCES items,
  template_id uuid NOT NULL REFERENCES templates,
  prize_item_id uuid NOT NULL REFERENCES items,
  stamps_paid int NOT NULL,
  odds jsonb NOT NULL,
  guaranteed boolean NOT NULL,
  -- Plays since the guarantee was last met, counting this one.
  misses int NOT NULL,
  new_to_collection boolean NOT NULL,
  seen boolean NOT NULL DEFAULT false,
  at timestamptz NOT NULL
);
CREATE INDEX ON draws (user_id, position);
CREATE INDEX ON draws (user_id, template_id, position);
CREATE INDEX draws_unseen ON draws (user_id, position) WHERE NOT seen;
CREATE UNIQUE INDEX draws_box_once ON draws (item_id) WHERE kind = 'mystery-box';
