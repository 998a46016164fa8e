CREATE TABLE airdrops (
  id uuid PRIMARY KEY,
  merchant_id uuid NOT NULL REFERENCES merchants,
  template_id uuid NOT NULL REFERENCES templates,
  quantity int NOT NULL CHECK (quantity > 0),
  audience text NOT NULL CHECK (audience IN ('all', 'cross-promo')),
  partner_merchant_id uuid REFERENCES merchants,
  partner_visitors text CHECK (partner_visitors IN ('recent', 'ever')),
  state text NOT NULL CHECK (state IN ('proposed', 'sent', 'declined', 'withdrawn')),
  -- Holds the units that are still unclaimed.
  reservation_id uuid REFERENCES reservations,
  sent_at timestamptz,
  sent_day date,
  -- When a proposal lapses, or a sent airdrop closes.
  ends_at timestamptz NOT NULL,
  CONSTRAINT airdrops_one_a_day UNIQUE (merchant_id, sent_day),
  CHECK ((audience = 'cross-promo') = (partner_merchant_id IS NOT NULL)),
  CHECK ((state = 'sent') = (reservation_id IS NOT NULL))
);
CREATE INDEX ON airdrops (merchant_id, audience, id);
CREATE INDEX ON airdrops (ends_at, id) WHERE state = 'sent';
CREATE INDEX ON airdrops (partner_merchant_id, ends_at, id) WHERE state = 'proposed';

CREATE TABLE airdrop_claims (
  user_id uuid NOT NULL REFERENCES users,
  airdrop_id uuid NOT NULL REFERENCES airdrops,
  PRIMARY KEY (user_id, airdrop_id)
);
