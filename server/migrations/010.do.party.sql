CREATE TABLE parties (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  invite_code text NOT NULL CONSTRAINT parties_code_unique UNIQUE,
  owner_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);

CREATE TABLE party_members (
  party_id uuid NOT NULL REFERENCES parties ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  -- Orders members by when they joined.
  join_id uuid NOT NULL,
  PRIMARY KEY (party_id, user_id)
);
CREATE UNIQUE INDEX party_members_one_party ON party_members (user_id);

-- No foreign keys: a member's check-in writes here, and must not lock the party's row.
CREATE TABLE feed_events (
  id uuid PRIMARY KEY,
  party_id uuid NOT NULL,
  user_id uuid NOT NULL,
  to_user_id uuid,
  kind text NOT NULL,
  payload jsonb NOT NULL,
  at timestamptz NOT NULL
);
CREATE INDEX ON feed_events (party_id, id);
CREATE INDEX ON feed_events (at);
CREATE INDEX ON feed_events (user_id);

-- A reaction that was taken back keeps its row, so that it counts towards achievements only once.
CREATE TABLE feed_reactions (
  event_id uuid NOT NULL REFERENCES feed_events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  emoji text,
  PRIMARY KEY (event_id, user_id)
);

CREATE TABLE gifts (
  id uuid PRIMARY KEY,
  from_id uuid NOT NULL REFERENCES users,
  to_id uuid NOT NULL REFERENCES users,
  item_instance_id uuid NOT NULL REFERENCES items,
  at timestamptz NOT NULL
);
