export default `
CREATE TABLE users (
  id text PRIMARY KEY,
  auth_id uuid NOT NULL DEFAULT gen_random_uuid(),
  phone text NOT NULL UNIQUE,
  full_name text,
  birth_date date,
  licence_sealed text,
  licence_hash text,
  licence_issued date,
  status text NOT NULL DEFAULT 'guest' CHECK (status IN ('guest', 'pending', 'approved', 'rejected', 'blocked')),
  reject_reason text,
  bonus_balance integer NOT NULL DEFAULT 0 CHECK (bonus_balance >= 0),
  language text NOT NULL DEFAULT 'en',
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id text PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE photos (
  id text PRIMARY KEY,
  user_id text REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  attached boolean NOT NULL DEFAULT false
);
CREATE INDEX ON photos (user_id);

CREATE TABLE notices (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  blanks jsonb NOT NULL,
  rental_id text,
  car_id text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notices (user_id, id);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
`
