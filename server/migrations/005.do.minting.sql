CREATE TABLE stamp_cards (
  id uuid PRIMARY KEY,
  merchant_id uuid NOT NULL REFERENCES merchants,
  stamps_required int NOT NULL,
  reward_template_id uuid NOT NULL REFERENCES templates,
  created_at timestamptz NOT NULL,
  retired_at timestamptz
);
CREATE INDEX ON stamp_cards (merchant_id, id);
