CREATE TABLE centers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The insurer's 11-digit 장기요양기관기호.
  institution_code text UNIQUE,
  name text NOT NULL,
  types text[] NOT NULL,
  address text NOT NULL,
  region_code text NOT NULL,
  neighborhood text,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- False while the point is the neighborhood's, true once a partner has set its pin.
  is_location_exact boolean NOT NULL DEFAULT false,
  phone text,
  capacity integer,
  -- NULL means unknown.
  open_slots integer,
  rating text CHECK (rating IN ('A', 'B', 'C', 'D', 'E')),
  is_partner boolean NOT NULL DEFAULT false,
  hours text,
  introduction text,
  highlights text[] NOT NULL DEFAULT '{}',
  -- Set when a partner saves its profile. An import keeps the edited columns of such a center.
  profile_updated_at timestamptz(3),
  -- A closed center, or a registration that is not approved.
  is_hidden boolean NOT NULL DEFAULT false
);
