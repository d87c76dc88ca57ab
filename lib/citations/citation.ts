// What a page says of itself that a reference needs. Nothing is guessed or looked up.
import { domainOf } from '~/lib/address/parse-url';
import { languageOf } from '~/lib/article/facts';
import { collapseSpaces } from '~/lib/text/spaces';
import type { Extraction } from '~/types/extraction';

/** What is not known is empty. */
export interface Citation {
  title: string;
  authors: string[];
  /** `2026`, `2026-05` or `2026-05-14`, as `accessed` is. */
  date: string;
  accessed: string;
  address: string;
  site: string;
  language: string;
  doi: string;
  journal: string;
  volume: string;
  issue: string;
  /** The first and the last, as far as they are stated. */
  pages: string[];
  publisher: string;
}

function isoDay(date: string): string {
  const [, ...parts] = /^(\d{4})(?:[-/](\d\d?)(?:[-/](\d\d?))?)?(?!\d)/.exec(date) ?? [];
  return parts.flatMap((part) => part?.padStart(2, '0') ?? []).join('-');
}

/** A byline is a list only if each part is a full name: "Lovelace, Ada" is one person. */
function namesIn(byline: string): string[] {
  const names = byline.split(/[,;] (?:and )?| and | & /);
  return names.every((name) => name.includes(' ')) ? names : [byline];
}

/** From the tags of Highwire Press, PRISM, Dublin Core and Open Graph. */
export function citationOf(page: Extraction): Citation {
  const all = (...names: string[]): string[] =>
    names.flatMap((name) =>
      page.meta.flatMap(({ key, value }) => (key.toLowerCase() === name && collapseSpaces(value)) || []),
    );
  const first = (...names: string[]): string => all(...names)[0] ?? '';
  const authors = [...new Set(all('citation_author'))];
  const pages = [first('citation_firstpage', 'prism.startingpage'), first('citation_lastpage', 'prism.endingpage')];
  return {
    title: first('citation_title') || collapseSpaces(page.title),
    authors: authors.length || !page.author ? authors : namesIn(collapseSpaces(page.author)),
    date:
      isoDay(first('citation_publication_date', 'citation_date', 'prism.publicationdate')) ||
      isoDay(page.publishedAt ?? ''),
    accessed: isoDay(page.fetchedAt),
    address: page.finalUrl,
    site: first('og:site_name') || domainOf(page.finalUrl),
    language: collapseSpaces(languageOf(page)),
    doi:
      /\b10\.\d{4,9}\/\S+/.exec(
        all('citation_doi', 'prism.doi', 'dc.identifier.doi', 'dc.identifier').join(' '),
      )?.[0] ?? '',
    journal: first('citation_journal_title', 'prism.publicationname'),
    volume: first('citation_volume', 'prism.volume'),
    issue: first('citation_issue', 'prism.number'),
    pages: [...new Set(pages.filter(Boolean))],
    publisher: first('citation_publisher', 'dc.publisher'),
  };
}

/** A person's name as "family, given". Null for what looks like a desk's, a site's or a handle. */
export function familyNameFirst(name: string, { site }: Citation): string | null {
  if (name === site || / and |[^\p{L}\p{M} .,'’-]/iu.test(name)) return null;
  if (/^[^,]+, [^,]+$/.test(name)) return name;
  const [, given, family] = /^((?:\p{Lu}[^\s,]* ){1,3})((?:\p{Ll}{1,3} ){0,2}\p{Lu}[^\s,]*)$/u.exec(name) ?? [];
  return given ? `${family}, ${given.trim()}` : null;
}
