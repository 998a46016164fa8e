CREATE TABLE purchases (
  id uuid PRIMARY KEY,
  -- Null for the operator's grants.
  store_transaction_id text UNIQUE,
  -- The same for every period of one subscription.
  subscription_id text,
  -- Null when the store announced a refund before any account had sent the receipt.
  user_id uuid REFERENCES users,
  merchant_id uuid REFERENCES merchants,
  product_id text NOT NULL,
  state text NOT NULL CHECK (state IN ('pending', 'granted', 'refunded')),
  -- The gold or the quota units granted, so that a refund takes back exactly that.
  amount int NOT NULL,
  -- A plan's end. Null on a plan is one that does not end.
  expires_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON purchases (subscription_id, id) WHERE subscription_id IS NOT NULL;
CREATE INDEX ON purchases (merchant_id, product_id, expires_at) WHERE state = 'granted';

-- A Basic plan that is paid for beyond the end of a Pro one takes over then, with no job to run.
ALTER TABLE merchants ADD basic_follows boolean NOT NULL DEFAULT false, ADD basic_expires_at timestamptz;
