export default `
  CREATE TABLE crawls (
    id TEXT PRIMARY KEY,
    root TEXT NOT NULL UNIQUE,
    start TEXT NOT NULL,
    tags TEXT NOT NULL,
    counts TEXT NOT NULL,
    delay_ms REAL NOT NULL,
    stopped INTEGER NOT NULL DEFAULT 0,
    -- Tells whether the copy in memory is current, which after a rollback it is not.
    revision INTEGER NOT NULL DEFAULT 0,
    robots TEXT NOT NULL
  ) STRICT;

  CREATE TABLE crawl_entries (
    crawl_id TEXT NOT NULL REFERENCES crawls ON DELETE CASCADE,
    key TEXT NOT NULL,
    entry TEXT NOT NULL,
    UNIQUE (crawl_id, key)
  ) STRICT;

  ALTER TABLE batch_jobs ADD COLUMN crawl_id TEXT;
  ALTER TABLE batch_backlog ADD COLUMN crawl_id TEXT;
  CREATE INDEX backlog_by_crawl ON batch_backlog (crawl_id) WHERE state = 'queued';
  ALTER TABLE extractions ADD COLUMN crawl_id TEXT;

  -- Addresses that a crawl found to lead to one of its pages, so that an export can resolve links to them.
  CREATE TABLE redirects (url TEXT PRIMARY KEY, page_key TEXT NOT NULL) STRICT;
  CREATE INDEX redirects_by_page ON redirects (page_key);
  CREATE TRIGGER forget_redirects AFTER DELETE ON library
    WHEN NOT EXISTS (SELECT 1 FROM extractions WHERE id = old.extraction_id)
      AND NOT EXISTS (SELECT 1 FROM library WHERE page_key = old.page_key)
    BEGIN DELETE FROM redirects WHERE page_key = old.page_key; END;
`;
