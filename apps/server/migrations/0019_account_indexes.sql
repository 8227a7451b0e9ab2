CREATE INDEX ON share_claims (user_id) WHERE status = 'active' AND user_id IS NOT NULL;
CREATE INDEX ON favourite_rooms (user_id, created_at, room_id);
CREATE INDEX ON played_rooms (user_id, played_on, room_id);
