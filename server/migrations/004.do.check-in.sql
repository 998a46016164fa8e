CREATE TABLE check_ins (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  branch_id uuid NOT NULL REFERENCES branches,
  merchant_id uuid NOT NULL,
  day date NOT NULL,
  at timestamptz NOT NULL,
  xp_awarded int NOT NULL,
  CONSTRAINT check_ins_once_a_day UNIQUE (user_id, day, branch_id)
);
