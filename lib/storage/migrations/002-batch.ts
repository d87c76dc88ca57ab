export default `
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
`;
