// Stored text and typed searches are cut into tokens by the one rule here, so that they always meet.
import { foldText } from '~/lib/text/fold';

/** Thai, Lao, Tibetan, Myanmar, Khmer, kana and Han, which put no spaces between words. */
const UNSPACED = '\\u0e00-\\u109f\\u1780-\\u17ff\\u3005-\\u3007\\u3040-\\u30ff\\u3400-\\u9fff\\u{20000}-\\u{3ffff}';
/** Hebrew, Arabic and Hangul, which join articles and particles to their words. */
const JOINING = '\\u05d0-\\u05f2\\u0620-\\u064a\\u066e-\\u06d3\\uac00-\\ud7a3';

/** A letter of those scripts is a token by itself, and so is each sign: `C++` is three. */
const LONE_TOKEN = new RegExp(`[${UNSPACED}${JOINING}]|[^\\p{L}\\p{N}\\p{M}\\0- ]`, 'gu');
const STANDS_ALONE = new RegExp(`^(?:${LONE_TOKEN.source})`, 'u');
const JOINING_WORD_END = new RegExp(`([${JOINING}])\\s`, 'gu');
const WORD_AT_END = /[\p{L}\p{N}\p{M}]$/u;
/** The quotes, brackets and stops that come along when a word is copied out of a sentence. */
const WRAPPED_WORD = /^["'([{<«‹「『【¿¡]*(.*?)["')\]}>»›」』】.,;:!?。、]*$/u;

const MAX_SEARCH_LENGTH = 500;

function spaceTokens(folded: string): string {
  // Without a token for the gap, a run of single letters could match across two words.
  return folded.replace(JOINING_WORD_END, '$1_').replace(LONE_TOKEN, ' $& ');
}

/** The text as the index holds it. No phrase has two words in a row, so a repeat between two words is left out. */
export function tokensOf(text: string): string {
  const tokens = spaceTokens(foldText(text.replaceAll('\0', ''))).match(/[^\0- ]+/g) ?? [];
  const isLone = tokens.map((token) => STANDS_ALONE.test(token));
  const seen = new Set<string>();
  const isNew = (token: string): boolean => seen.size < seen.add(token).size;
  return tokens.filter((token, at) => isNew(token) || isLone[at - 1] || isLone[at] || isLone[at + 1]).join(' ');
}

function phraseOf(term: string): string {
  const word = WRAPPED_WORD.exec(term)?.[1] || term;
  return `"${spaceTokens(word).replaceAll('"', '""')}"${WORD_AT_END.test(word) ? '*' : ''}`;
}

/** An FTS5 query for each typed term, which finds it whole or as the start of a word. */
export function phrasesOf(typed: string): string[] {
  const terms = foldText(typed.slice(0, MAX_SEARCH_LENGTH))
    .split(/[\s\p{Cc}]+/u)
    .filter(Boolean);
  return [...new Set(terms.map(phraseOf))];
}
