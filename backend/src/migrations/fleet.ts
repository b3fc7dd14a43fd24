export default `
-- Telemetry rewrites these rows all the time: spare room and no index on what it changes keep the updates cheap.
CREATE TABLE cars (
  id text PRIMARY KEY,
  plate text NOT NULL,
  plate_key text NOT NULL UNIQUE,
  model text NOT NULL,
  class text NOT NULL CHECK (class IN ('economy', 'comfort', 'premium')),
  body text NOT NULL CHECK (body IN ('hatchback', 'saloon', 'suv')),
  telematics_id text NOT NULL UNIQUE,
  full_range_km integer NOT NULL CHECK (full_range_km > 0),
  fuel_pin_sealed text,

  state text NOT NULL DEFAULT 'service' CHECK (state IN ('free', 'booked', 'in_trip', 'service')),
  service_reason text DEFAULT 'silent' CHECK ((service_reason IS NOT NULL) = (state = 'service')),
  hold text CHECK (hold IN ('retired', 'staff', 'problem')),
  silent boolean NOT NULL DEFAULT true,
  rental_count integer NOT NULL DEFAULT 0,
  updated_at timestamptz NOT NULL,

  lat double precision NOT NULL,
  lng double precision NOT NULL,
  fuel_pct integer NOT NULL DEFAULT 0,
  lowest_fuel_pct integer NOT NULL DEFAULT 0,
  odometer_km double precision,
  tracked_km double precision NOT NULL DEFAULT 0,
  locked boolean NOT NULL DEFAULT false,
  doors_closed boolean NOT NULL DEFAULT true,
  ignition_off boolean NOT NULL DEFAULT true,
  reported_ms bigint NOT NULL DEFAULT 0,
  placed_ms bigint NOT NULL DEFAULT 0,
  jump jsonb,
  run_count integer NOT NULL DEFAULT 0,
  ran_ms bigint NOT NULL DEFAULT 0,
  abroad boolean NOT NULL DEFAULT false,
  crossing_count integer NOT NULL DEFAULT 0,

  command_in_flight bigint,
  open_unlock bigint,
  unlock_lapsed_ms bigint NOT NULL DEFAULT 0,
  unlock_seen boolean NOT NULL DEFAULT false,

  CONSTRAINT a_free_car_is_locked CHECK (state <> 'free' OR (locked AND open_unlock IS NULL))
) WITH (fillfactor = 50);

CREATE TABLE zones (
  id text PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('start_finish', 'travel', 'no_parking')),
  name text NOT NULL,
  polygon jsonb NOT NULL
);

-- A change of price retires the row and adds another, so a booking gets exactly the prices that its screen showed, or none.
CREATE TABLE tariffs (
  id text PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('minute', 'daily', 'fix', 'pass')),
  class text NOT NULL CHECK (class IN ('economy', 'comfort', 'premium')),
  drive_rate integer NOT NULL CHECK (drive_rate >= 0),
  park_rate integer NOT NULL CHECK (park_rate >= 0),
  daily_price integer CHECK (kind <> 'daily' OR coalesce(daily_price, 0) > 0),
  free_wait_min integer NOT NULL DEFAULT 15 CHECK (free_wait_min >= 0),
  ext_insurance_rate integer NOT NULL CHECK (ext_insurance_rate >= 0),
  pass_price integer,
  pass_minutes integer,
  pass_days integer CHECK (kind <> 'pass' OR num_nulls(pass_price, pass_minutes, pass_days) = 0),
  retired_at timestamptz
);
CREATE UNIQUE INDEX one_current_tariff ON tariffs (class, kind) WHERE retired_at IS NULL;

CREATE TABLE places (
  id text PRIMARY KEY,
  names jsonb NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);
`
