export default `
  DROP TRIGGER leave_search;
  DROP TABLE library_search;
  DELETE FROM library;

  -- An entry's tags and the stretches of its text are rows of their own, numbered from entry * 64.
  -- First letters have an index, since one letter opens too many words to merge at each search.
  CREATE VIRTUAL TABLE library_search USING fts5(
    tokens, prefix = 1, columnsize = 0, tokenize = "ascii tokenchars '!""#$%&''()*+,-./:;<=>?@[\\]^_\`{|}~'"
  );
  INSERT INTO library_search (library_search, rank) VALUES ('secure-delete', 1);
  CREATE TRIGGER leave_search AFTER DELETE ON library BEGIN
    DELETE FROM library_search WHERE rowid BETWEEN old.entry * 64 AND old.entry * 64 + 63;
  END;
`;
