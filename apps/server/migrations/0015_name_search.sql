-- Removes differences of case, accents and apostrophes. Unlike normalize_search_text it keeps
-- whitespace, so that a search word cannot match across two words of a name.
CREATE FUNCTION normalize_name(value text) RETURNS text
  LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
  RETURN lower(
    translate(regexp_replace(normalize(value, NFKD), '[\u0300-\u036f]', '', 'g'), '’', ''''));

-- The substrings of min_length to 3 characters of each word; a shorter word is returned whole.
-- pg_trgm cannot look up punctuation or a word of 1 or 2 characters, with which each search starts.
-- COST makes the planner read the index below instead of calling this for each room.
CREATE FUNCTION list_ngrams(value text, min_length integer) RETURNS text[]
  LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 1000 AS $$
BEGIN
  RETURN ARRAY(
    SELECT substr(word, start_index, ngram_length)
    FROM unnest(regexp_split_to_array(value, '\s+')) AS word,
      unnest(ARRAY[1, 2, 3]) AS ngram_length,
      generate_series(1, greatest(length(word) - ngram_length + 1, 1)) AS start_index
    WHERE word <> '' AND ngram_length >= min_length);
END $$;

-- The room's and its venue's names, so that one index covers both. The triggers maintain it.
ALTER TABLE rooms ADD COLUMN search_text text NOT NULL DEFAULT '';

CREATE FUNCTION set_room_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.search_text := normalize_name(
    concat_ws(' ', NEW.name, (SELECT name FROM venues WHERE id = NEW.venue_id)));
  RETURN NEW;
END $$;
CREATE TRIGGER set_search_text BEFORE INSERT OR UPDATE OF name, venue_id ON rooms
  FOR EACH ROW EXECUTE FUNCTION set_room_search_text();

CREATE FUNCTION refresh_room_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE rooms SET name = name WHERE venue_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER refresh_room_search_text AFTER UPDATE OF name ON venues
  FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION refresh_room_search_text();

UPDATE rooms SET name = name;

-- With fastupdate, each search would scan the list of pending entries until the next vacuum.
CREATE INDEX ON rooms USING gin (list_ngrams(search_text, 1)) WITH (fastupdate = off) WHERE active;
