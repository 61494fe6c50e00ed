CREATE TABLE roads (
  -- The name without spaces and punctuation. The C collation lets the key serve prefix searches.
  compact_name text COLLATE "C" NOT NULL,
  region_code text NOT NULL,
  name text NOT NULL,
  neighborhood_names text[] NOT NULL,
  PRIMARY KEY (compact_name, region_code)
);
