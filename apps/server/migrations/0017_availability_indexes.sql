-- Availability is read from these two indexes alone. A room's bookings are on unrelated table
-- pages, so each visit to the table was a buffer miss once the data outgrew shared_buffers.
CREATE INDEX bookings_availability_idx ON bookings (room_id, starts_at)
  INCLUDE (ends_at, status, hold_until);
DROP INDEX bookings_room_id_starts_at_idx;

ALTER TABLE slots
  DROP CONSTRAINT slots_room_id_starts_at_key,
  ADD CONSTRAINT slots_room_id_starts_at_key
    UNIQUE (room_id, starts_at) INCLUDE (id, is_closed, is_scheduled);
