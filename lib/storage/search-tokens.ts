// Stored text and typed searches are cut into tokens by the one rule here, so that they always meet.
import { foldText } from '~/lib/text/fold';

/** Thai, Lao, Tibetan, Myanmar, Khmer, kana and Han, which put no spaces between words. */
const UNSPACED = '\\u0e00-\\u109f\\u1780-\\u17ff\\u3005-\\u3007\\u3040-\\u30ff\\u3400-\\u9fff\\u{20000}-\\u{3ffff}';
/** Hebrew, Arabic and Hangul, which join articles and particles to their words. */
const JOINING = '\\u05d0-\\u05f2\\u0620-\\u064a\\u066e-\\u06d3\\uac00-\\ud7a3';

/** A letter of those scripts is a token by itself, and so is each sign: `C++` is three. */
const LONE_TOKEN = new RegExp(`[${UNSPACED}${JOINING}]|[^\\p{L}\\p{N}\\p{M}\\0- ]`, 'gu');
const WORD_LETTER = `(?![${UNSPACED}${JOINING}])[\\p{L}\\p{N}\\p{M}]`;
const OPENS_WITH_WORD = new RegExp(`^${WORD_LETTER}`, 'u');
const WORD_OR_OTHER = new RegExp(`(?:${WORD_LETTER})+|[^]`, 'gu');
const ENDS_IN_WORD = new RegExp(`${WORD_LETTER}$`, 'u');
const JOINING_WORD_END = new RegExp(`([${JOINING}])\\s`, 'gu');
/** The quotes, brackets and stops that come along when a word is copied out of a sentence. */
const WRAPPED_WORD = /^["'([{<«‹「『【¿¡]*(.*?)["')\]}>»›」』】.,;:!?。、]*$/u;
/** A phrase in quotation marks, or else whatever stands between two spaces. */
const TERM = /[([]?["«] ?([^"«» ][^"«»]*?) ?["»][)\].,;:!?。、]*(?= |$)|[^ ]+/gu;

export const MAX_SEARCH_LENGTH = 500;

/** A word or phrase that a search asks for. */
export interface SearchTerm {
  /** Folded, with single spaces. */
  text: string;
  /** Whether its last word may go on. */
  isPrefix: boolean;
}

function spaceTokens(folded: string): string {
  // Without a token for the gap, a run of single letters could match across two words.
  return folded.replace(JOINING_WORD_END, '$1_').replace(LONE_TOKEN, ' $& ');
}

/** The text as the index holds it. */
export function tokensOf(text: string): string {
  return spaceTokens(foldText(text.replaceAll('\0', ''))).replace(/ {2,}/g, ' ');
}

/** Text cut into its words and all that lies between them, a character at a time. Joined, they give it back. */
export function splitWords(text: string): string[] {
  return text.match(WORD_OR_OTHER) ?? [];
}

/** Whether one token ends and another may start at this offset of a folded text. */
export function isTokenEdge(folded: string, offset: number): boolean {
  const [before, after] = [folded.substring(offset - 2, offset), folded.substring(offset, offset + 2)];
  return !ENDS_IN_WORD.test(before) || !OPENS_WITH_WORD.test(after);
}

export function termsOf(typed: string): SearchTerm[] {
  const folded = foldText(typed.slice(0, MAX_SEARCH_LENGTH)).replace(/[\s\p{Cc}]+/gu, ' ');
  const terms = Array.from(folded.matchAll(TERM), ([word, phrase]): SearchTerm => {
    const text = phrase ?? (WRAPPED_WORD.exec(word)?.[1] || word);
    return { text, isPrefix: !phrase && ENDS_IN_WORD.test(text) };
  });
  return [...new Map(terms.map((term) => [queryOf(term), term])).values()];
}

/** The FTS5 query that finds a term. */
export function queryOf({ text, isPrefix }: SearchTerm): string {
  return `"${spaceTokens(text).replaceAll('"', '""')}"${isPrefix ? '*' : ''}`;
}
