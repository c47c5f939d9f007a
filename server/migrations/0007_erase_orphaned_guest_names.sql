-- A placeholder user without a row in guests belonged to a deleted event.
UPDATE users SET display_name = '', deleted_at = coalesce(deleted_at, now())
WHERE is_placeholder AND NOT EXISTS (SELECT FROM guests WHERE user_id = users.id);
