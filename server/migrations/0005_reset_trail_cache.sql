-- The cached segments change format. The next read rebuilds them from location_pings.
UPDATE trail_chunks SET segments = NULL;
