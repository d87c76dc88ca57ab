// Titles now sort by their numbers' values, and domains are kept in their own letters. The upgrade enters each item again.
export default `
  -- Erasing each entry's words would take minutes in a large index.
  DROP TABLE library_search;
  CREATE VIRTUAL TABLE library_search USING fts5(
    tokens, prefix = 1, columnsize = 0, tokenize = "ascii tokenchars '!""#$%&''()*+,-./:;<=>?@[\\]^_\`{|}~'"
  );
  INSERT INTO library_search (library_search, rank) VALUES ('secure-delete', 1), ('automerge', 2), ('pgsz', 990);
  DELETE FROM library;

  -- The same for all saves of one page.
  ALTER TABLE library ADD COLUMN page_key TEXT NOT NULL DEFAULT '';
  CREATE INDEX library_by_page ON library (page_key, fetched_at DESC);
`;
