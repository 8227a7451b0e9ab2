-- The cities that have an active room, each at the centroid of its venues. The triggers maintain it.
CREATE TABLE cities (
  city_key text PRIMARY KEY,
  name text NOT NULL,
  time_zone text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);

CREATE FUNCTION refresh_cities() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Allows reads. A concurrent refresh waits, and then sees this transaction's changes.
  LOCK TABLE cities IN EXCLUSIVE MODE;
  DELETE FROM cities;
  INSERT INTO cities
    SELECT city_key, mode() WITHIN GROUP (ORDER BY city), mode() WITHIN GROUP (ORDER BY time_zone),
      avg(lat), avg(lng)
    FROM venues WHERE city_key IN (SELECT city_key FROM rooms WHERE active) GROUP BY city_key;
  RETURN NULL;
END $$;
CREATE TRIGGER refresh_cities AFTER INSERT OR UPDATE ON venues
  FOR EACH STATEMENT EXECUTE FUNCTION refresh_cities();
CREATE TRIGGER refresh_cities AFTER INSERT OR UPDATE OF active, city ON rooms
  FOR EACH STATEMENT EXECUTE FUNCTION refresh_cities();

UPDATE venues SET city = city WHERE false;
