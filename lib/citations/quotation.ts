import { publishedDay } from '~/lib/article/facts';
import type { TextQuote } from '~/types/reader';
import type { Citation } from './citation';

type Quoted = Omit<TextQuote, 'start'>;

/** A term can't cross blocks, and the page writes its footnote marks and raised figures in its own way. */
const GAP = /[\n\t⁰¹²³⁴-₎]+|\[(?:\w{1,4}|\*)\]/;
/** A word with the space after it. In scripts without spaces, a clause. */
const WORD = /[^\s。、，！？]+[\s。、，！？]*/g;
const LETTERS = '[\\p{sc=Latin}\\p{sc=Cyrillic}\\p{sc=Greek}\\p{sc=Arabic}\\p{sc=Hebrew}\\p{M}\\d]';
const [OPENING_LETTERS, CLOSING_LETTERS] = [new RegExp(`^${LETTERS}+`, 'u'), new RegExp(`${LETTERS}+$`, 'u')];
const [TERM_WORDS, CONTEXT_WORDS] = [5, 3];

/** Browsers match only whole words, so one that the selection cuts is completed. */
function withWholeWords({ prefix, exact, suffix }: Quoted): Quoted {
  const head = (OPENING_LETTERS.test(exact) && CLOSING_LETTERS.exec(prefix)?.[0]) || '';
  const tail = (CLOSING_LETTERS.test(exact) && OPENING_LETTERS.exec(suffix)?.[0]) || '';
  return {
    prefix: prefix.slice(0, prefix.length - head.length),
    exact: head + exact + tail,
    suffix: suffix.slice(tail.length),
  };
}

const wordsOf = (text = ''): string[] => text.match(WORD) ?? [];

/** A dash is syntax here, and apps that link an address in text leave out a stop or bracket at its end. */
function termOf(words: string[]): string {
  const percentEncoded = (sign: string): string => `%${sign.charCodeAt(0).toString(16).toUpperCase()}`;
  return encodeURIComponent(words.join('').trim()).replace(/[-.!'()*]/g, percentEncoded);
}

/** The address with a text fragment, at which a browser scrolls to the passage and marks it. */
export function addressOfPassage(address: string, quoted: Quoted): string {
  const { prefix, exact, suffix } = withWholeWords(quoted);
  const stretches = exact
    .split(GAP)
    .map(wordsOf)
    .filter(({ length }) => length);
  const [first, last] = [stretches[0], stretches.at(-1)];
  if (!first || !last) return address;
  const isShort = first === last && first.length <= 2 * TERM_WORDS;
  const ends = isShort ? [first] : [first.slice(0, TERM_WORDS), last.slice(-TERM_WORDS)];
  // The stored context may start and end within a word.
  const before = termOf(wordsOf(prefix.replace(/^\S*/, '').split(GAP).at(-1)).slice(-CONTEXT_WORDS));
  const after = isShort && termOf(wordsOf(suffix.replace(/\S*$/, '').split(GAP)[0]).slice(0, CONTEXT_WORDS));
  const terms = [before && `${before}-`, ...ends.map(termOf), after && `-${after}`].filter(Boolean);
  const [page = ''] = address.split(':~:');
  return `${page}${page.includes('#') ? '' : '#'}:~:text=${terms.join(',')}`;
}

export function citedQuotation(
  { authors, title, journal, site, date, accessed, address }: Citation,
  quoted: Quoted,
): string {
  const source = [
    ...authors,
    `“${title}”`,
    journal || site,
    publishedDay(date) || `accessed ${publishedDay(accessed)}`,
  ];
  return `“${quoted.exact}”\n\n— ${source.join(', ')}\n${addressOfPassage(address, quoted)}`;
}
