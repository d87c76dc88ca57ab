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
`;
