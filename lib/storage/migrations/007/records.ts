// upgrade.ts then moves each item out of the tables of version 6, and drops them.
const MARK_READ = `WHEN new.kind = 'reading' AND NOT new.unreadable BEGIN
  UPDATE library SET read = coalesce(new.payload ->> 'read', 0) WHERE extraction_id = new.item_id;
END`;

export default `
  CREATE TABLE records (
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    -- No foreign key: a record may arrive before its item's capture, and a tombstone outlives it.
    item_id TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0,
    -- 1 once the server has this copy, or has refused it.
    sent INTEGER NOT NULL DEFAULT 0,
    refusal TEXT,
    -- 1 if this version of the app can't read the payload, which is then kept as it came.
    unreadable INTEGER NOT NULL DEFAULT 0,
    version INTEGER,
    encoding TEXT,
    payload TEXT,
    PRIMARY KEY (item_id, kind, id)
  ) STRICT;
  CREATE INDEX unsent_records ON records (item_id) WHERE sent = 0;
  CREATE INDEX refused_records ON records (item_id) WHERE refusal IS NOT NULL;
  CREATE INDEX unreadable_records ON records (item_id) WHERE unreadable = 1;
  CREATE TRIGGER delete_records AFTER DELETE ON extractions BEGIN
    DELETE FROM records WHERE item_id = old.id;
  END;
  CREATE TRIGGER start_reading AFTER INSERT ON records ${MARK_READ};
  CREATE TRIGGER go_on_reading AFTER UPDATE OF payload ON records ${MARK_READ};

  -- A capture's payload is kept apart, since SQLite writes a whole row again to change one column of it.
  CREATE TABLE captures (
    extraction_id TEXT PRIMARY KEY REFERENCES extractions ON DELETE CASCADE,
    -- The article's text and captions, so that search needs nothing unpacked.
    text TEXT NOT NULL,
    gzip BLOB NOT NULL
  ) STRICT;

  -- What this device knows of the file of an image or source.
  CREATE TABLE downloads (
    extraction_id TEXT NOT NULL REFERENCES extractions ON DELETE CASCADE,
    id TEXT NOT NULL,
    local_path TEXT,
    download_error TEXT,
    bytes INTEGER,
    format TEXT,
    PRIMARY KEY (extraction_id, id)
  ) STRICT, WITHOUT ROWID;

  ALTER TABLE extractions ADD COLUMN deleted_at TEXT;

  INSERT INTO records (id, kind, item_id, updated_at, deleted, sent)
    SELECT id, 'item', id, updated_at, 1, sync_versions.id IS NOT NULL
    FROM tombstones LEFT JOIN sync_versions USING (id, updated_at);
  DROP TABLE tombstones;

  -- Records that were skipped as unreadable are pulled again.
  ALTER TABLE sync_pairing RENAME TO old_pairing;
  CREATE TABLE sync_pairing (device_id TEXT PRIMARY KEY, server_url TEXT NOT NULL, since TEXT NOT NULL) STRICT;
  INSERT INTO sync_pairing SELECT device_id, server_url, coalesce(unread_since, since) FROM old_pairing;
  DROP TABLE old_pairing;
`;
