export default `
  -- One row while this device is paired. Its token is kept apart, in the system's secure store.
  CREATE TABLE sync_pairing (
    device_id TEXT PRIMARY KEY,
    server_url TEXT NOT NULL,
    since TEXT NOT NULL,
    -- Where to pull from to meet again the records that this version of the app could not read.
    unread_since TEXT
  ) STRICT;

  -- The updated_at that the server has, or refused, for each item or tombstone. Any other is waiting to be pushed.
  CREATE TABLE sync_versions (
    id TEXT PRIMARY KEY,
    updated_at TEXT NOT NULL,
    refusal TEXT
  ) STRICT, WITHOUT ROWID;
`;
