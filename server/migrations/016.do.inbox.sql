CREATE TABLE notices (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('gift', 'sale')),
  -- No foreign key: checking one would lock a template that all players share.
  template_id uuid NOT NULL,
  from_user_id uuid,
  currency text,
  net int,
  unread boolean NOT NULL DEFAULT true,
  at timestamptz NOT NULL
);
CREATE INDEX ON notices (user_id, id);
CREATE INDEX notices_unread ON notices (user_id, id) WHERE unread;
CREATE INDEX ON notices (at);

-- A user with no row gets every push.
CREATE TABLE push_settings (
  user_id uuid PRIMARY KEY REFERENCES users,
  gift boolean NOT NULL,
  sale boolean NOT NULL
);
