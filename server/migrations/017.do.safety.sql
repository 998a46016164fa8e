CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reporter_id uuid NOT NULL,
  target_kind text NOT NULL CHECK (target_kind IN ('user', 'merchant', 'item')),
  target_id uuid NOT NULL,
  -- Copied, so that editing the target does not hide what was reported.
  target_name text NOT NULL,
  target_text text NOT NULL,
  target_image_url text,
  account_id uuid NOT NULL,
  category text NOT NULL,
  reason text NOT NULL,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'dismissed', 'upheld')),
  at timestamptz NOT NULL,
  closed_by uuid,
  closed_at timestamptz
);
CREATE UNIQUE INDEX reports_open_once ON reports (reporter_id, target_id) WHERE state = 'open';
CREATE INDEX reports_open ON reports (id) WHERE state = 'open';
CREATE INDEX reports_closed ON reports (id) WHERE state <> 'open';
CREATE INDEX ON reports (account_id);

CREATE INDEX users_suspended ON users (id) WHERE status = 'suspended';
