/** Between spaces, what `Intl.Segmenter` always takes for one word: letters or digits, with punctuation around them. */
const ONE_WORD = /^[("'[“‘«„$£€]*(?:[a-zA-ZÀ-ÖØ-öø-ɏА-я]+(?:['’][a-z]+)?|\d+)[.,;:!?)"'\]”’“»%…]*$/;
const NO_WORD = /^[•–—|&/*=+-]?$/;
/** Some engines copy the whole string for every segment that they give. */
const PIECES_AT_ONCE = 50;

/** Words as `Intl.Segmenter` finds them. It is slow, so it is only asked about what isn't plainly one word. */
export function countWords(text: string): number {
  let count = 0;
  const unclear: string[] = [];
  // No word runs over a space or an ideographic stop.
  for (const piece of text.split(/[ \n\t。]/)) {
    if (ONE_WORD.test(piece)) count++;
    else if (!NO_WORD.test(piece)) unclear.push(piece);
  }
  if (!unclear.length) return count;
  const segmenter = new Intl.Segmenter(undefined, { granularity: 'word' });
  for (let from = 0; from < unclear.length; from += PIECES_AT_ONCE) {
    for (const { isWordLike } of segmenter.segment(unclear.slice(from, from + PIECES_AT_ONCE).join('\n'))) {
      if (isWordLike) count++;
    }
  }
  return count;
}
