// The database of release 1.0.0.

/** The columns that every child table opens with, and its key. */
const childTable = (name: string, columns: string): string => `
  CREATE TABLE ${name} (
    extraction_id TEXT NOT NULL REFERENCES extractions ON DELETE CASCADE,
    id TEXT NOT NULL,
    position INTEGER NOT NULL,
    ${columns},
    PRIMARY KEY (extraction_id, id)
  ) STRICT;`;

export default `
  CREATE TABLE extractions (
    id TEXT PRIMARY KEY,
    requested_url TEXT NOT NULL,
    final_url TEXT NOT NULL,
    status_code INTEGER NOT NULL,
    title TEXT NOT NULL,
    favicon_url TEXT,
    favicon_path TEXT,
    fetched_at TEXT NOT NULL,
    partial INTEGER NOT NULL,
    article_found INTEGER NOT NULL,
    word_count INTEGER NOT NULL,
    author TEXT,
    published_at TEXT,
    direction TEXT NOT NULL,
    next_page_url TEXT,
    user_agent TEXT NOT NULL,
    referrer_policy TEXT NOT NULL,
    unread_frames INTEGER NOT NULL,
    saved INTEGER NOT NULL,
    tags TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    -- Counts up with each extraction made on this device. Null for those that came by sync.
    local_order INTEGER,
    -- Whether a saved item's files are still to be fetched, as they are for one that came by sync.
    files_due INTEGER NOT NULL DEFAULT 1
  ) STRICT;
  CREATE INDEX extractions_by_local_order ON extractions (local_order);
  CREATE INDEX unsaved_extractions ON extractions (local_order) WHERE saved = 0;

  CREATE TABLE bodies (
    extraction_id TEXT PRIMARY KEY REFERENCES extractions ON DELETE CASCADE,
    headers TEXT NOT NULL,
    article_text TEXT NOT NULL,
    article_markdown TEXT NOT NULL,
    page_text TEXT NOT NULL,
    html TEXT NOT NULL
  ) STRICT;

  ${childTable(
    'images',
    `src TEXT NOT NULL, width INTEGER, height INTEGER, alt TEXT, kind TEXT NOT NULL, in_article INTEGER NOT NULL,
    caption TEXT, variants TEXT NOT NULL, format TEXT, bytes INTEGER, local_path TEXT, download_error TEXT,
    inline_data TEXT`,
  )}
  ${childTable(
    'links',
    `href TEXT NOT NULL, text TEXT NOT NULL, internal INTEGER NOT NULL, type TEXT NOT NULL, rel TEXT,
    count INTEGER NOT NULL, in_article INTEGER NOT NULL, check_result TEXT`,
  )}
  ${childTable('fonts', 'family TEXT NOT NULL, weight TEXT NOT NULL, style TEXT NOT NULL, source_url TEXT, format TEXT')}
  ${childTable(
    'sources',
    'kind TEXT NOT NULL, url TEXT, size_bytes INTEGER, local_path TEXT, download_error TEXT, content TEXT',
  )}
  ${childTable('meta', '"group" TEXT NOT NULL, "key" TEXT NOT NULL, value TEXT NOT NULL')}

  -- All that stays of a deleted library item, so that sync can tell other devices.
  CREATE TABLE tombstones (id TEXT PRIMARY KEY, updated_at TEXT NOT NULL) STRICT;

  CREATE TABLE batch_jobs (
    id TEXT PRIMARY KEY,
    url TEXT NOT NULL UNIQUE,
    state TEXT NOT NULL CHECK (state IN ('queued', 'running', 'done', 'failed')),
    error TEXT,
    extraction_id TEXT REFERENCES extractions ON DELETE SET NULL,
    created_at TEXT NOT NULL,
    position INTEGER NOT NULL,
    -- The id under which the latest attempt stores its result. Only that attempt may end the job.
    attempt_id TEXT
  ) STRICT;

  -- Holds a row while a run is paused in the background, where the system may end the app.
  CREATE TABLE batch_pause (id INTEGER PRIMARY KEY CHECK (id = 1)) STRICT;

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
  -- An entry's tags and the stretches of its text are rows of their own, numbered from entry * 64.
  -- First letters have an index, since one letter opens too many words to merge at each search.
  CREATE VIRTUAL TABLE library_search USING fts5(
    tokens, prefix = 1, columnsize = 0, tokenize = "ascii tokenchars '!""#$%&''()*+,-./:;<=>?@[\\]^_\`{|}~'"
  );
  -- Erasing a word looks into every segment, and walks up to four pages of each. So both are kept small.
  INSERT INTO library_search (library_search, rank) VALUES ('secure-delete', 1), ('automerge', 2), ('pgsz', 990);
  CREATE TRIGGER leave_search AFTER DELETE ON library BEGIN
    DELETE FROM library_search WHERE rowid BETWEEN old.entry * 64 AND old.entry * 64 + 63;
  END;

  CREATE INDEX downloaded_images ON images (extraction_id, local_path) WHERE local_path IS NOT NULL;
  CREATE INDEX downloaded_sources ON sources (extraction_id, local_path) WHERE local_path IS NOT NULL;
  CREATE INDEX deleted_extractions ON extractions (id) WHERE deleted = 1;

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
