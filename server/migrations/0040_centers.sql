CREATE EXTENSION cube;

-- A point on a sphere with the Earth's mean radius, in meters.
CREATE FUNCTION build_position(lat double precision, lng double precision) RETURNS cube
IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
  6371009 * cosd(lat) * cosd(lng),
  6371009 * cosd(lat) * sind(lng),
  6371009 * sind(lat)
]);

CREATE FUNCTION fold_name(name text) RETURNS text
IMMUTABLE PARALLEL SAFE
RETURN lower(replace(normalize(name, NFKC), ' ', ''));

-- Every substring of up to four characters. Trigrams cannot index a two-syllable Korean word.
CREATE FUNCTION list_ngrams(name text) RETURNS text[]
IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
  SELECT substr(name, start_index, ngram_length)
  FROM generate_series(1, length(name)) AS start_index, generate_series(1, 4) AS ngram_length
  WHERE start_index + ngram_length - 1 <= length(name)
);

-- The minimum ratings that `rating` satisfies.
CREATE FUNCTION list_rating_terms(rating text) RETURNS text[]
IMMUTABLE PARALLEL SAFE
RETURN (ARRAY['min:A', 'min:B', 'min:C', 'min:D', 'min:E'])[strpos('ABCDE', rating):];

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
  is_hidden boolean NOT NULL DEFAULT false,
  -- NULL for a center that no imported list has contained.
  listing_status text CHECK (listing_status IN ('listed', 'closed')),
  designated_on date,
  -- [{ type, capacity, hasDementiaUnit, staffCounts }], as the insurer lists them.
  services jsonb NOT NULL DEFAULT '[]',
  -- [{ type, rating, score, evaluatedOn }]: the latest of each service, newest first.
  evaluations jsonb NOT NULL DEFAULT '[]',
  position cube GENERATED ALWAYS AS (build_position(lat, lng)) STORED,
  folded_name text GENERATED ALWAYS AS (fold_name(name)) STORED,
  -- One index intersects the name, type and rating filters.
  search_terms text[] COLLATE "C" GENERATED ALWAYS AS (
    types || list_rating_terms(rating) || list_ngrams(fold_name(name))
  ) STORED
);
CREATE INDEX centers_position ON centers USING gist (position) WHERE NOT is_hidden;
CREATE INDEX centers_partner_position ON centers USING gist (position) WHERE is_partner;
CREATE INDEX centers_open_position ON centers USING gist (position) WHERE open_slots > 0;
CREATE INDEX centers_search_terms ON centers USING gin (search_terms);
CREATE INDEX centers_name_length ON centers (length(name), id);
