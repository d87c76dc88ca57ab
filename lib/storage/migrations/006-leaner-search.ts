export default `
  DROP TABLE library_search;
  CREATE VIRTUAL TABLE library_search USING fts5(
    tokens, prefix = 1, columnsize = 0, tokenize = "ascii tokenchars '!""#$%&''()*+,-./:;<=>?@[\\]^_\`{|}~'"
  );
  -- Erasing a word looks into every segment, and walks up to four pages of each. So both are kept small.
  INSERT INTO library_search (library_search, rank) VALUES ('secure-delete', 1), ('automerge', 2), ('pgsz', 990);

  -- Last, so that its trigger has nothing to erase.
  DELETE FROM library;
`;
