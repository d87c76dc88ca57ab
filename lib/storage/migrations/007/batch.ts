const JOB_DETAILS = [
  'title TEXT',
  `tags TEXT NOT NULL DEFAULT '[]'`,
  'added_at TEXT',
  `saving TEXT NOT NULL DEFAULT 'as set' CHECK (saving IN ('as set', 'always', 'if new'))`,
];

export default `
  ${JOB_DETAILS.map((column) => `ALTER TABLE batch_jobs ADD COLUMN ${column};`).join('')}

  -- The jobs that are not in the queue: queued ones wait for a place, and the others have given theirs up.
  CREATE TABLE batch_backlog (
    position INTEGER PRIMARY KEY,
    page_key TEXT NOT NULL UNIQUE,
    url TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('queued', 'done', 'failed')),
    error TEXT,
    -- No foreign key, which would make each delete of an item search this table.
    extraction_id TEXT,
    created_at TEXT NOT NULL,
    ${JOB_DETAILS.join()}
  ) STRICT;
  CREATE INDEX backlog_by_state ON batch_backlog (state);

  ALTER TABLE extractions ADD COLUMN imported_title TEXT;
  ALTER TABLE extractions ADD COLUMN added_at TEXT;
  CREATE INDEX extractions_by_request ON extractions (requested_url);
`;
