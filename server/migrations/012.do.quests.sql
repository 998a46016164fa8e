CREATE TABLE quests (
  id uuid PRIMARY KEY,
  merchant_id uuid NOT NULL REFERENCES merchants,
  title text NOT NULL,
  steps jsonb NOT NULL,
  reward_template_id uuid NOT NULL REFERENCES templates,
  xp int NOT NULL,
  created_at timestamptz NOT NULL,
  ends_at timestamptz,
  accepted_count int NOT NULL DEFAULT 0,
  claimed_count int NOT NULL DEFAULT 0
);
CREATE INDEX ON quests (merchant_id, id);
CREATE INDEX quests_running ON quests (merchant_id, (coalesce(ends_at, 'infinity')));

CREATE TABLE quest_progress (
  user_id uuid NOT NULL REFERENCES users,
  quest_id uuid NOT NULL REFERENCES quests,
  merchant_id uuid NOT NULL,
  step_counts int[] NOT NULL,
  state text NOT NULL CHECK (state IN ('active', 'completed', 'claimed')),
  -- The limited reward that was set aside, if any.
  reservation_id uuid,
  held_until timestamptz,
  accepted_at timestamptz NOT NULL,
  claimed_at timestamptz,
  -- The Monday of the player's week.
  claimed_week date,
  xp_paid int NOT NULL DEFAULT 0,
  CONSTRAINT quest_progress_once PRIMARY KEY (user_id, quest_id)
);
CREATE INDEX quest_progress_open ON quest_progress (user_id) WHERE claimed_at IS NULL;
CREATE INDEX quest_progress_claims ON quest_progress (user_id, merchant_id, claimed_at) WHERE claimed_at IS NOT NULL;
CREATE INDEX quest_progress_holds ON quest_progress (quest_id) WHERE reservation_id IS NOT NULL AND claimed_at IS NULL;
