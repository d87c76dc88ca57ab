// The library gains versions, filters and ranking, and its keys have changed. The upgrade enters each item again.

const chooseNewest = (pageKey: string): string => `
  UPDATE library SET newest = iif(hidden, NULL, (
    SELECT entry FROM library WHERE page_key = ${pageKey} AND NOT hidden ORDER BY fetched_at DESC, entry DESC LIMIT 1))
  WHERE page_key = ${pageKey};`;

export default `
  -- Erasing each entry's words would take minutes in a large index.
  DROP TABLE library_search;
  CREATE VIRTUAL TABLE library_search USING fts5(
    tokens, prefix = 1, tokenize = "ascii tokenchars '!""#$%&''()*+,-./:;<=>?@[\\]^_\`{|}~'"
  );
  INSERT INTO library_search (library_search, rank) VALUES ('secure-delete', 1), ('automerge', 2), ('pgsz', 990);
  DELETE FROM library;

  -- The same for all versions of one page.
  ALTER TABLE library ADD COLUMN page_key TEXT NOT NULL DEFAULT '';
  -- A deleted item keeps its entry for as long as the delete can be undone.
  ALTER TABLE library ADD COLUMN hidden INTEGER NOT NULL DEFAULT 0;
  -- The entry of the page's newest version, which stands for the page in the list. Null for a hidden item.
  ALTER TABLE library ADD COLUMN newest INTEGER;
  ALTER TABLE library ADD COLUMN read INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE library ADD COLUMN highlights INTEGER NOT NULL DEFAULT 0;

  DROP INDEX library_by_date;
  DROP INDEX library_by_title;
  DROP INDEX library_by_domain;
  CREATE INDEX library_by_date ON library (fetched_at) WHERE newest = entry;
  CREATE INDEX library_by_title ON library (title_key, fetched_at DESC) WHERE newest = entry;
  CREATE INDEX library_by_domain ON library (domain, fetched_at DESC) WHERE newest = entry;
  CREATE INDEX library_by_page ON library (page_key, fetched_at);
  CREATE INDEX unlisted_entries ON library (fetched_at) WHERE newest IS NOT entry;

  CREATE TRIGGER add_version AFTER INSERT ON library BEGIN ${chooseNewest('new.page_key')} END;
  CREATE TRIGGER remove_version AFTER DELETE ON library BEGIN ${chooseNewest('old.page_key')} END;
  CREATE TRIGGER hide_version AFTER UPDATE OF hidden ON library BEGIN ${chooseNewest('new.page_key')} END;
  CREATE TRIGGER hide_entry AFTER UPDATE OF deleted ON extractions BEGIN
    UPDATE library SET hidden = new.deleted WHERE extraction_id = new.id;
  END;

  CREATE TABLE library_tags (
    -- The tag in lower case.
    tag_key TEXT NOT NULL,
    entry INTEGER NOT NULL REFERENCES library ON DELETE CASCADE,
    tag TEXT NOT NULL,
    PRIMARY KEY (tag_key, entry)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX tags_by_entry ON library_tags (entry);
`;
