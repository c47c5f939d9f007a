-- Release 1.0.0 added a cancelled upload to read_count, but not to user_message_count.
UPDATE read_markers
SET read_count = chats.user_message_count - (
	SELECT count(*) FROM messages
	WHERE messages.chat_id = chats.id
		AND messages.sequence > read_markers.read_sequence
		AND messages.sender_id <> read_markers.user_id
		AND messages.kind <> 'system'
		AND messages.state = 'sent'
)
FROM chats
WHERE chats.id = read_markers.chat_id
	AND chats.id IN (SELECT chat_id FROM messages WHERE state = 'cancelled');
