export default `
CREATE TABLE radars (
  user_id text PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  class text NOT NULL CHECK (class IN ('economy', 'comfort', 'premium')),
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  expires_at timestamptz NOT NULL
);
`
