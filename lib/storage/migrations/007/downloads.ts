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

  -- How many pictures and sources a whole offline copy has.
  ALTER TABLE extractions ADD COLUMN file_count INTEGER NOT NULL DEFAULT 0;
`;
