// Where an address ends when brackets, quotes or punctuation touch it.

const BRACKETS: Record<string, string> = { '(': ')', '[': ']', '{': '}', '（': '）' };
const QUOTES: Record<string, string> = { '<': '>', '"': '"', '`': '`', '“': '”', '„': '“', '«': '»', '「': '」' };
const CELL_SEPARATORS = ',;|';
const ALWAYS_ENDS = ')]}）<>"`“”«»';
const ENDS_A_SENTENCE = `${CELL_SEPARATORS}.:!?…'’*`;
/** Scripts without spaces run on straight after their punctuation. */
const WIDE_PUNCTUATION = /[。，、；：！？「」『』【】《》]/;
const HAS_PATH = /[^/]\/[^/]/;

function withoutLast(text: string, characters: string): string {
  let end = text.length;
  while (end > 0 && characters.includes(text.charAt(end - 1))) end--;
  return text.slice(0, end);
}

/** What closes the quote, bracket or table cell that `opener` began. */
function closerOf(opener: string): string | undefined {
  return BRACKETS[opener] ?? QUOTES[opener] ?? (opener && CELL_SEPARATORS.includes(opener) ? opener : undefined);
}

/** Brackets that the address itself opens are part of it, as in `…/Mercury_(planet)`. */
function endOfAddress(text: string, closer: string | undefined): number {
  const open: string[] = [];
  for (let index = 0; index < text.length; index++) {
    const character = text.charAt(index);
    const bracket = BRACKETS[character];
    if (bracket) open.push(bracket);
    else if (character === open.at(-1)) open.pop();
    else if (character === closer || ALWAYS_ENDS.includes(character)) return index;
  }
  return text.length;
}

/**
 * The address with which `text` opens, given the character before it. One that is enclosed, or alone on its line,
 * keeps its last characters, as `…/Apple_Inc.` must. In a sentence they belong to the sentence.
 */
export function leadingAddress(text: string, before: string, isAlone: boolean): string {
  const closer = closerOf(before);
  if (closer && QUOTES[before] && text.includes(closer)) return text.slice(0, text.indexOf(closer));
  const end = endOfAddress(text, closer);
  const address = text.slice(0, end);
  const isExact = end < text.length ? text[end] === closer : isAlone;
  if (isExact && HAS_PATH.test(address)) return withoutLast(address, CELL_SEPARATORS);
  const emphasis = before === '_' || before === '~' ? before : '';
  return withoutLast(address.split(WIDE_PUNCTUATION, 1)[0] ?? '', ENDS_A_SENTENCE + emphasis);
}
