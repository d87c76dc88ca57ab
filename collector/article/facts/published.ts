import type { MetaTags } from '../outline/head';
import { ENDINGS } from '../survey/text';
import type { BylineLine } from './byline';
import { parseDate } from './dates';

const META_KEYS = `article:published_time og:article:published_time og:published_time article:published datepublished
  citation_publication_date citation_date parsely-pub-date sailthru.date pubdate publishdate publish-date publish_date
  publication_date dc.date.issued dcterms.issued dcterms.created dc.date.created dc.date dcterms.date date`.split(
  /\s+/,
);
const MARKED = 'time[datetime], [itemprop~="datePublished"], abbr.published';
const REVISED = /updat|modifi|edited|aktualis|geändert|mis à jour|actualiz|aggiorn|更新/i;
const DATED_PATH = /\/(\d{4}\/\d\d\/\d\d|\d{4}-\d\d-\d\d)[/-]/;

type Statement = string | null | undefined;

function markedDate(element: Element): Statement {
  return (
    ['datetime', 'content', 'title'].map((name) => element.getAttribute(name)).find(Boolean) ?? element.textContent
  );
}

/** The texts that may give the date, the most trusted first. */
function* statements(stated: string | null, tags: MetaTags, lines: () => BylineLine[]): Generator<Statement> {
  yield stated;
  for (const key of META_KEYS) yield tags.get(key);
  const tagged = document.querySelectorAll('meta[itemprop~="datePublished"]');
  if (tagged.length === 1) yield tagged[0]?.getAttribute('content');
  for (const { passage, find } of lines()) {
    const { block, shape, size } = passage;
    const revisedAt = block.text.search(REVISED);
    // "Updated on…" gives another date.
    const text = revisedAt < 0 ? block.text : block.text.slice(0, revisedAt);
    if (revisedAt >= 0 && !/\d/.test(text)) continue;
    const isSentence = shape.ending === ENDINGS.stop && size > 60;
    if (isSentence) continue;
    for (const element of find(MARKED)) {
      const name = `${element.getAttribute('class')} ${element.getAttribute('itemprop')}`;
      if (/publish/i.test(name) || !REVISED.test(name)) yield markedDate(element);
    }
    if (!block.level || size < 40) yield text;
  }
  yield DATED_PATH.exec(location.pathname)?.[1];
}

/** When the page says that the article was first published, in ISO 8601. */
export function findPublished(stated: string | null, tags: MetaTags, lines: () => BylineLine[]): string | null {
  const language = document.documentElement.getAttribute('lang') ?? '';
  for (const text of statements(stated, tags, lines)) {
    const date = text && /\d{4}/.test(text) && parseDate(text, language);
    if (date) return date;
  }
  return null;
}
