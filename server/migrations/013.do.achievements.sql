-- Progress towards a goal lives in users.counters. A row appears here when a goal is first reached, and then
-- counts every period in which it was, so a player has at most one row for each achievement.
CREATE TABLE achievement_progress (
  user_id uuid NOT NULL,
  achievement_id text NOT NULL,
  completions int NOT NULL DEFAULT 1,
  claims int NOT NULL DEFAULT 0,
  -- The day, week or event of the latest completion, which cannot be completed twice.
  round text,
  completed_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, achievement_id),
  CHECK (claims BETWEEN 0 AND completions)
);
