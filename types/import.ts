/** A web address from a file, with what the file says of it. */
export interface ImportedPage {
  /** Validated. */
  url: string;
  title: string | null;
  /** Its folders, outermost first, and then its own tags. */
  tags: string[];
  /** In ISO 8601: a bookmark's date, or a feed entry's. */
  addedAt: string | null;
}

/** An entry as its file has it, unchecked. */
export interface RawEntry {
  address: string;
  title?: string;
  tags?: string[];
  date?: string;
  /** Why it can't be used, if that is known already. */
  refusal?: string;
}

export interface ParsedFile {
  format: 'bookmarks' | 'table' | 'list' | 'sitemap' | 'feed';
  entries: RawEntry[];
}

export interface FoundPages {
  format: ParsedFile['format'];
  /** In order, each page once. */
  pages: ImportedPage[];
  repeats: number;
  /** The entries that have no usable web address. */
  refused: { text: string; reason: string }[];
  /** What else could not be read, and how to mend it. */
  warnings: string[];
}
