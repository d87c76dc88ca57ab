export default `
  -- One narrow row for each item that the Library shows, so that sorting and counting never touch the wide tables.
  CREATE TABLE library (
    entry INTEGER PRIMARY KEY,
    extraction_id TEXT NOT NULL UNIQUE REFERENCES extractions ON DELETE CASCADE,
    title_key TEXT NOT NULL,
    domain TEXT NOT NULL,
    fetched_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX library_by_date ON library (fetched_at);
  CREATE INDEX library_by_title ON library (title_key, fetched_at DESC);
  CREATE INDEX library_by_domain ON library (domain, fetched_at DESC);

  -- The app folds the text and puts spaces between its tokens, so all that SQLite has to do is split at them.
  CREATE VIRTUAL TABLE library_search USING fts5(
    tokens, columnsize = 0, tokenize = "ascii tokenchars '!""#$%&''()*+,-./:;<=>?@[\\]^_\`{|}~'"
  );
  INSERT INTO library_search (library_search, rank) VALUES ('secure-delete', 1);
  CREATE TRIGGER leave_search AFTER DELETE ON library BEGIN
    DELETE FROM library_search WHERE rowid = old.entry;
  END;

  CREATE INDEX downloaded_images ON images (extraction_id, local_path) WHERE local_path IS NOT NULL;
  CREATE INDEX downloaded_sources ON sources (extraction_id, local_path) WHERE local_path IS NOT NULL;
  CREATE INDEX deleted_extractions ON extractions (id) WHERE deleted = 1;
`;
