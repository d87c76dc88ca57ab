export default `
  -- The sizes and files that are still to be fetched. A row is written with the change that calls for it.
  CREATE TABLE pending_work (
    extraction_id TEXT NOT NULL REFERENCES extractions ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('details', 'files')),
    data TEXT NOT NULL,
    -- How often a server gave no answer although the device was online.
    failures INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (extraction_id, kind, data)
  ) STRICT, WITHOUT ROWID;

  -- From here on, files_due only marks an item that came by sync and has not been opened.
  INSERT INTO pending_work (extraction_id, kind, data)
    SELECT id, 'files', '{"which":"offline","automatic":true}' FROM extractions
    WHERE saved AND files_due AND local_order IS NOT NULL;
  UPDATE extractions SET files_due = 0 WHERE saved AND local_order IS NOT NULL;

  -- Written when a file arrives for an item. Its path may be in the folder of another, which had the same file first.
  CREATE TABLE file_uses (
    extraction_id TEXT NOT NULL REFERENCES extractions ON DELETE CASCADE,
    path TEXT NOT NULL,
    identity TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    -- The crawl and the address for which it was downloaded.
    source TEXT
  ) STRICT;
  CREATE INDEX uses_by_item ON file_uses (extraction_id);
  CREATE INDEX uses_by_path ON file_uses (path);
  CREATE INDEX uses_by_identity ON file_uses (identity);
  CREATE INDEX uses_by_source ON file_uses (source) WHERE source IS NOT NULL;

  -- The ids of the items' folders in which a file has lost its last user.
  CREATE TABLE untidy_folders (id TEXT PRIMARY KEY) STRICT;
  CREATE TRIGGER release_file AFTER DELETE ON file_uses
    WHEN instr(old.path, 'items/' || old.extraction_id || '/') != 1
      AND NOT EXISTS (SELECT 1 FROM file_uses WHERE path = old.path)
    BEGIN
      INSERT INTO untidy_folders VALUES (substr(old.path, 7, instr(substr(old.path, 7), '/') - 1)) ON CONFLICT DO NOTHING;
    END;

  -- How many pictures and sources a whole offline copy has.
  ALTER TABLE extractions ADD COLUMN file_count INTEGER NOT NULL DEFAULT 0;
`;
