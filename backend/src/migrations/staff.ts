export default `
CREATE TABLE operators (
  id text PRIMARY KEY,
  email text NOT NULL UNIQUE,
  name text NOT NULL,
  role text NOT NULL CHECK (role IN ('support', 'fleet', 'admin')),
  disabled boolean NOT NULL DEFAULT false,
  password_hash text,
  totp_sealed text NOT NULL,
  totp_step bigint NOT NULL DEFAULT 0,
  invitation_hash text UNIQUE,
  invited_at timestamptz,
  signed_in_at timestamptz
);

CREATE TABLE operator_sessions (
  token_hash text PRIMARY KEY,
  operator_id text NOT NULL REFERENCES operators,
  created_at timestamptz NOT NULL,
  active_at timestamptz NOT NULL
);

CREATE TABLE audit_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  at timestamptz NOT NULL,
  operator_id text REFERENCES operators,
  action text NOT NULL,
  subject_kind text CHECK (subject_kind IN ('driver', 'rental', 'car', 'operator')),
  subject_id text,
  user_id text REFERENCES users ON DELETE SET NULL,
  reason text,
  details jsonb NOT NULL
);
CREATE INDEX ON audit_log (at, id);
CREATE INDEX ON audit_log (operator_id, at, id);
CREATE INDEX ON audit_log (action, at, id);
CREATE INDEX ON audit_log (subject_id, at, id);
CREATE INDEX ON audit_log (user_id) WHERE user_id IS NOT NULL;

-- The one change that an entry may undergo: it forgets the driver whom it is about, and what was written of them.
CREATE FUNCTION keep_audit_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'UPDATE' OR OLD.user_id IS NULL OR NEW.user_id IS NOT NULL THEN
    RAISE EXCEPTION 'The audit log is only ever added to';
  END IF;
  OLD.subject_id := nullif(OLD.subject_id, OLD.user_id);
  OLD.user_id := NULL;
  OLD.reason := NULL;
  RETURN OLD;
END $$;
CREATE TRIGGER an_audit_entry_is_final BEFORE UPDATE OR DELETE ON audit_log FOR EACH ROW EXECUTE FUNCTION keep_audit_entry();
CREATE TRIGGER the_audit_log_is_kept BEFORE TRUNCATE ON audit_log EXECUTE FUNCTION keep_audit_entry();

CREATE TABLE help_texts (
  topic text PRIMARY KEY,
  texts jsonb NOT NULL
);

-- lower() leaves Cyrillic alone in a database of the C locale. Apostrophes are dropped, and ё is е.
CREATE FUNCTION name_words(name text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT array_remove(regexp_split_to_array(translate(lower(name),
    'АБВГДЕЖЗИІЙКЛМНОПРСТУЎФХЦЧШЩЪЫЬЭЮЯЁё''’ʼ',
    'абвгдежзиійклмнопрстуўфхцчшщъыьэюяее'), '[[:space:][:punct:]<|>]+'), '')
$$;
ALTER TABLE users ADD name_vector tsvector GENERATED ALWAYS AS (array_to_tsvector(name_words(full_name))) STORED;
CREATE INDEX users_by_name ON users USING gin (name_vector);
CREATE INDEX users_by_phone_ending ON users (reverse(phone) text_pattern_ops);
`
