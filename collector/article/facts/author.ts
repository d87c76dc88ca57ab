import { collapseSpaces } from '~/lib/text/spaces';
import type { MetaTags } from '../outline/head';
import type { BylineLine } from './byline';

const META_KEYS = [
  'citation_author',
  'author',
  'article:author',
  'parsely-author',
  'dc.creator',
  'dcterms.creator',
  'byl',
];
const MARKED = `[rel~="author"], [itemprop~="author"], [itemprop~="author"] [itemprop="name"], [class*="author" i],
  [class*="autor" i], [class*="byline" i], a[href*="/author"], a[href*="/autor"], .fn, .username`;
const BY =
  '(?:(?:written|posted|published|words|story|geschrieben|verfasst|écrit|publié|escrito) )?(?:by|von|par|por|door|av)';
const LABEL = `(?:${BY}:? |(?:authors?|autor(?:in|en|a|e)?|auteur|text|автор|作者|著者|文) ?[:：/] ?)`;
const LEADING_LABEL = new RegExp(`^(?:${LABEL}|author )`, 'i');
const LABELLED = new RegExp(`(?:^|[|·•,–—/-] ?|\\d )${LABEL}(.+)`, 'i');
/** What follows a name in a byline: its date, the author's post, a count of comments. */
const TAIL =
  /\s*(?:[|·•(/@]|\s[–—-]\s|\s(?:on|am|in|at|for|für|updated|published|posted|last|reviewed)\b|,?\s(?:(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.? |le )?\d).*$/i;
const NOT_A_NAME =
  /^(admin(istrator)?|authors?|autor(in)?|by|von|unknown|anonymous|null|undefined|user|editor|share|follow)$|https?:|www\.|[{}<>]|^\W*\d+\W*$|\b(about|posts|more|view|follow|written|updated|published|über)\b/i;
const MOST_WORDS = 6;

function cleanName(text: string): string {
  const name = collapseSpaces(text.slice(0, 400))
    .replace(LEADING_LABEL, '')
    .replace(TAIL, '')
    .replace(/[\s,;:]+$/, '');
  const isShort = name.split(/,| and | und | et | & /).every((one) => one.trim().split(' ').length <= MOST_WORDS);
  return name.length > 1 && isShort && !NOT_A_NAME.test(name) ? name : '';
}

function joinNames(names: string[]): string {
  return [...new Set(names.map(cleanName).filter(Boolean))].join(', ');
}

function markedAuthor({ find }: BylineLine): string {
  const marked = find(MARKED);
  const innermost = marked.filter((one) => !marked.some((other) => other !== one && one.contains(other)));
  return joinNames(
    innermost
      .filter((one) => !/date|time|role|job|title|position|bio|desc|label/i.test(one.getAttribute('class') ?? ''))
      .map((one) => one.textContent ?? ''),
  );
}

function labelledAuthor({ passage }: BylineLine): string {
  const name = cleanName(LABELLED.exec(passage.block.text)?.[1] ?? '');
  // "By summer the crews had left" is a sentence.
  const isProper = name
    .split(' ')
    .every((word) => word[0] === word[0]?.toUpperCase() || /^(and|und|et|de|van|von|der)$/.test(word));
  return isProper ? name : '';
}

/** The author as the page states it: in structured data, in the byline, or in a meta tag. */
export function findAuthor(stated: string[], tags: MetaTags, lines: () => BylineLine[]): string | null {
  function fromByline(leading: boolean): string {
    for (const line of lines()) {
      const name = line.leads === leading && (markedAuthor(line) || labelledAuthor(line));
      if (name) return name;
    }
    return '';
  }
  const fromTags = (): string | undefined => META_KEYS.map((key) => cleanName(tags.get(key) ?? '')).find(Boolean);
  return joinNames(stated) || fromByline(true) || fromTags() || fromByline(false) || null;
}
