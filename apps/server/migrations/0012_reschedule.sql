-- The SEQUENCE of the booking's calendar event.
ALTER TABLE bookings ADD COLUMN reschedule_count integer NOT NULL DEFAULT 0;
