-- Every reminder due up to this instant has been sent or skipped. Null stands for confirmed_at.
ALTER TABLE bookings ADD COLUMN reminders_handled_until timestamptz;
