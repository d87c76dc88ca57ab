import type { MetaTags } from '../outline/head';
import { ENDINGS } from '../features/text';
import type { BylineLine } from './byline';
import { parseDate } from './dates';

const META_KEYS = `article:published_time og:article:published_time og:published_time article:published datepublished
  citation_publication_date citation_date parsely-pub-date sailthru.date pubdate publishdate publish-date publish_date
  publication_date dc.date.issued dcterms.issued dcterms.created dc.date.created dc.date dcterms.date date`.split(
  /\s+/,
);
const MARKED = `[datetime]:not(ins, del), [itemprop~="datePublished"], [property$="datePublished"],
  [property~="dc:created"], abbr.published, .dt-published`;
const PUBLISHED = /publi|posted|written|veröffentl|erstellt|pubblic|опубл|发布|公開|입력/i;
const REVISED =
  /updat|modifi|edited|aktualis|geändert|mis à jour|actualiz|atualiz|aggiorn|bijgewerkt|uppdat|обновл|更新|수정/i;
const DATED_PATH = /\/(\d{4}\/\d\d\/\d\d|\d{4}-\d\d-\d\d)[/-]/;

type Statement = string | null | undefined;

function markedDate(element: Element): Statement {
  return (
    ['datetime', 'content', 'value', 'title'].map((name) => element.getAttribute(name)).find(Boolean) ??
    element.textContent
  );
}

function taggedDate(): Statement {
  const tagged = document.querySelectorAll('meta[itemprop~="datePublished"]');
  return tagged.length === 1 ? tagged[0]?.getAttribute('content') : null;
}

/** The texts of a byline that may give the date, the most trusted first. */
function statementsIn({ passage, label, find }: BylineLine): Statement[] {
  const { block, shape, size, words } = passage;
  const publishedAt = block.text.search(PUBLISHED);
  const isSentence = shape.ending === ENDINGS.stop && (size > 60 || (words.length > 7 && publishedAt < 0));
  if (isSentence || (REVISED.test(label) && publishedAt < 0)) return [];
  const revisedAt = block.text.search(REVISED);
  if (revisedAt >= 0 && publishedAt > revisedAt) return [block.text.slice(publishedAt)];
  // "Updated on…" gives another date.
  const text = revisedAt < 0 ? block.text : block.text.slice(0, revisedAt);
  if (revisedAt >= 0 && !/\d/.test(text)) return [];
  const marked = find(MARKED).filter((element) => {
    const name = `${element.getAttribute('class')} ${element.getAttribute('itemprop')}`;
    return /publish/i.test(name) || !REVISED.test(name);
  });
  return [...marked.map(markedDate), !block.level || size < 40 ? text : null];
}

/** When the page says that the article was first published, in ISO 8601. */
export function findPublished(stated: string | null, tags: MetaTags, lines: () => BylineLine[]): string | null {
  const language = document.documentElement.getAttribute('lang') ?? '';
  function firstDate(statements: Statement[]): string | null {
    for (const text of statements) {
      const date = text && parseDate(text, language);
      if (date) return date;
    }
    return null;
  }
  return (
    firstDate([stated, ...META_KEYS.map((key) => tags.get(key))]) ??
    firstDate([taggedDate(), ...lines().flatMap(statementsIn), DATED_PATH.exec(location.pathname)?.[1]])
  );
}
