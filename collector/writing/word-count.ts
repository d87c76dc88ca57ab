// Words as `Intl.Segmenter` finds them. Starting one takes longer than writing a whole article, so Unicode's few rules
// for Latin, Greek and Cyrillic words are applied here, and it is asked only about other scripts.

const LETTER = 'a-zA-ZªµºÀ-ÖØ-öø-ʯ\\u0300-\\u036fΆΈ-ϵЀ-ҁҊ-ԯḀ-ỿⁿₙ';
const PART = `[${LETTER}\\d_]`;
/** Some punctuation joins two letters, as in "don't", and some joins two digits, as in "1,000.5". */
const JOINER = `[${LETTER}]['‘’.:·](?=[${LETTER}])|\\d['‘’.,;⁄](?=\\d)`;
const SIMPLE_WORD = new RegExp(`(?!_(?!${PART}))(?:${JOINER}|${PART})+`, 'g');
/** Neither one of those letters nor a punctuation mark, symbol or emoji. */
const OTHER_SCRIPT = new RegExp(
  `[^\\0-ÿ${LETTER}\\u2000-\\u200b\\u200e-\\u203e\\u2041-\\u2070\\u2074-\\u208e\\u20a0-\\u20cf™\\u2190-\\u24b5\\u2500-\\u2bff\\ud83c-\\ud83e\\udc00-\\udfff\\ufe0f]`,
);
/** Some engines copy the whole string for every segment that they give. */
const PIECES_AT_ONCE = 50;

const countSimpleWords = (text: string): number => text.match(SIMPLE_WORD)?.length ?? 0;

export function countWords(text: string): number {
  if (!OTHER_SCRIPT.test(text)) return countSimpleWords(text);
  const simple: string[] = [];
  const others: string[] = [];
  // No word runs over a space or an ideographic stop.
  for (const piece of text.split(/[ \n\t。]/)) (OTHER_SCRIPT.test(piece) ? others : simple).push(piece);
  let count = countSimpleWords(simple.join(' '));
  const segmenter = new Intl.Segmenter(undefined, { granularity: 'word' });
  for (let from = 0; from < others.length; from += PIECES_AT_ONCE) {
    for (const { isWordLike } of segmenter.segment(others.slice(from, from + PIECES_AT_ONCE).join('\n'))) {
      if (isWordLike) count++;
    }
  }
  return count;
}
