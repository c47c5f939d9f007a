-- declared_properties holds a video's thumbnail, which a deletion now erases.
UPDATE media SET declared_properties = NULL WHERE status = 'deleted';
