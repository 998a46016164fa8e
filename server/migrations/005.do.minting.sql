CREATE TABLE stamp_cards (
  id uuid PRIMARY KEY,
  merchant_id uuid NOT NULL REFERENCES merchants,
  stamps_required int NOT NULL,
  reward_template_id uuid NOT NULL REFERENCES templates,
  created_at timestamptz NOT NULL,
  retired_at timestamptz
);
CREATE INDEX ON stamp_cards (merchant_id, id);

CREATE INDEX ON templates (merchant_id, id);
-- Tells whether any unit of a template was ever issued.
CREATE INDEX items_by_template ON items (template_id);

CREATE TABLE pictures (
  url text PRIMARY KEY,
  uploader_id uuid NOT NULL REFERENCES users,
  jpeg bytea NOT NULL,
  -- Moves forward when the picture is put to use, which keeps the sweep off it meanwhile.
  touched_at timestamptz NOT NULL
);
CREATE INDEX templates_by_picture ON templates (image_url) WHERE image_url IS NOT NULL;
CREATE INDEX merchants_by_picture ON merchants (logo_url) WHERE logo_url IS NOT NULL;
