// Superscripts and subscripts in plain text, where 10⁶ must never read as 106.

export type ScriptTag = 'sup' | 'sub';

const LEVEL = '0123456789+-−–=()n';
const SHIFTED = { sup: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ⁿ', sub: '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ₙ' };
const SIGN = { sup: '^', sub: '_' };
/** Signs such as ® and †, bracketed citations, and trade marks are clear as they stand. */
const isClearAsItIs = (text: string): boolean => /^[^\p{L}\p{N}+−–-]+$|^\[|^(TM|SM)$/u.test(text);
const ORDINAL_ENDING = /^(st|nd|rd|th|e|er|re|[èe]re|[èe]me|es|o|a|º|ª)$/i;

export function scriptText(tag: ScriptTag, text: string): string {
  const shifted = Array.from(text, (sign) => SHIFTED[tag][LEVEL.indexOf(sign)]);
  if (shifted.every(Boolean)) return shifted.join('');
  return SIGN[tag] + (/^(.|\(.*\))$/u.test(text) ? text : `(${text})`);
}

/** A script in running text, which follows `before`. */
export function proseScript(tag: ScriptTag, text: string, before: string): string {
  const isOrdinal =
    tag === 'sup' && ORDINAL_ENDING.test(text) && (text.length > 1 ? /[\dIVX]$/ : /(\d|[IVX]{2})$/).test(before);
  return isOrdinal || isClearAsItIs(text) ? text : scriptText(tag, text);
}
