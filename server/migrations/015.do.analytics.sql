-- A player's latest check-in at a merchant, and the branch date of the one before it.
CREATE TABLE visitors (
  user_id uuid NOT NULL,
  merchant_id uuid NOT NULL,
  last_at timestamptz NOT NULL,
  last_day date NOT NULL,
  day_before date,
  PRIMARY KEY (user_id, merchant_id)
) WITH (fillfactor = 90);

-- A day's counters are spread over a few shards, so that a queue of customers does not wait on one row.
CREATE TABLE daily_figures (
  merchant_id uuid NOT NULL,
  day date NOT NULL,
  branch_id uuid NOT NULL,
  shard smallint NOT NULL,
  check_ins int NOT NULL DEFAULT 0,
  -- Players for whom this was the day's first check-in at any of the merchant's branches.
  arrivals int NOT NULL DEFAULT 0,
  redemptions int NOT NULL DEFAULT 0,
  PRIMARY KEY (merchant_id, day, branch_id, shard)
) WITH (fillfactor = 90);

CREATE INDEX items_outstanding ON items (merchant_id, type, coalesce(expires_at, 'infinity'))
  WHERE type IN ('stamp', 'coupon') AND state IN ('owned', 'listed');
