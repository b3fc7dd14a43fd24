export default `
CREATE TABLE users (
  id text PRIMARY KEY,
  auth_id uuid NOT NULL DEFAULT gen_random_uuid(),
  person_id uuid NOT NULL DEFAULT gen_random_uuid(),
  phone text NOT NULL UNIQUE,
  full_name text,
  birth_date date,
  licence_sealed text,
  licence_hash text,
  licence_issued date,
  status text NOT NULL DEFAULT 'guest' CHECK (status IN ('guest', 'pending', 'approved', 'rejected', 'blocked')),
  status_before_block text,
  reject_reason text,
  revision integer NOT NULL DEFAULT 0,
  applied_at timestamptz CHECK (status <> 'pending' OR applied_at IS NOT NULL),
  first_approved_at timestamptz,
  bonus_balance integer NOT NULL DEFAULT 0 CHECK (bonus_balance >= 0),
  language text NOT NULL DEFAULT 'en',
  notifications jsonb NOT NULL DEFAULT '{ "reminders": true, "bonuses": true, "sms": true }',
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX one_approved_account_per_licence ON users (licence_hash) WHERE coalesce(status_before_block, status) = 'approved';
CREATE INDEX ON users (licence_hash);
CREATE INDEX ON users (person_id);
CREATE INDEX ON users (applied_at, id) WHERE status = 'pending';
CREATE INDEX ON users (created_at, id);
CREATE INDEX ON users (status, created_at, id);
CREATE INDEX ON users (coalesce(full_name, ''), id);

CREATE TABLE licences (
  hash text PRIMARY KEY,
  person_id uuid,
  blocked boolean NOT NULL DEFAULT false
);
CREATE INDEX ON licences (person_id);

CREATE TABLE sign_in_codes (
  phone_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  tries_left integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id text PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  device_name text,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE photos (
  id text PRIMARY KEY,
  user_id text REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  attached boolean NOT NULL DEFAULT false
);
CREATE INDEX ON photos (user_id);
CREATE INDEX ON photos (created_at) WHERE NOT attached;

CREATE TABLE documents (
  id text PRIMARY KEY REFERENCES photos,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('licence', 'selfie')),
  UNIQUE (user_id, kind)
);

CREATE TABLE notices (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  blanks jsonb NOT NULL,
  rental_id text,
  car_id text,
  muted boolean NOT NULL DEFAULT false,
  read boolean NOT NULL DEFAULT false,
  sms_due_at timestamptz,
  sms_to text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notices (user_id, id);
CREATE INDEX ON notices (sms_due_at) WHERE sms_due_at IS NOT NULL;
CREATE INDEX ON notices (created_at);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
`
