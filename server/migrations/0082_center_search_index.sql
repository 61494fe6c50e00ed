-- Every two adjacent characters, or the only one. Trigrams cannot index a two-syllable Korean word.
CREATE FUNCTION list_bigrams(name text) RETURNS text[]
IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
  SELECT substr(name, start_index, 2)
  FROM generate_series(1, greatest(length(name) - 1, 1)) AS start_index
  WHERE name <> ''
);

-- Matches a search_vector that has all `terms`. The vector's text form quotes each of them.
CREATE FUNCTION build_search_query(terms text[]) RETURNS tsquery
IMMUTABLE PARALLEL SAFE
RETURN replace(array_to_tsvector(terms)::text, ' ', '&')::tsquery;

DROP INDEX centers_position, centers_name_length;
ALTER TABLE centers
  DROP COLUMN search_terms,
  -- One term for each name, type, rating and district filter that the center satisfies.
  ADD COLUMN search_vector tsvector GENERATED ALWAYS AS (array_to_tsvector(
    list_bigrams(fold_name(name)) || string_to_array(fold_name(name), NULL)
    || types || list_rating_terms(rating) || ARRAY['region:' || region_code]
  )) STORED;
DROP FUNCTION list_ngrams;

-- A scan in the order of the first column skips each subtree whose signature lacks a required term.
CREATE INDEX centers_search_by_position ON centers
USING gist (position, search_vector tsvector_ops (siglen = 256)) WHERE NOT is_hidden;
CREATE INDEX centers_search_by_name_length ON centers
USING gist (cube(length(name)), search_vector tsvector_ops (siglen = 256)) WHERE NOT is_hidden;
ANALYZE centers;
