export default `
  CREATE TABLE batch_jobs (
    id TEXT PRIMARY KEY,
    url TEXT NOT NULL UNIQUE,
    state TEXT NOT NULL CHECK (state IN ('queued', 'running', 'done', 'failed')),
    error TEXT,
    extraction_id TEXT REFERENCES extractions ON DELETE SET NULL,
    created_at TEXT NOT NULL,
    position INTEGER NOT NULL
  ) STRICT;
`;
