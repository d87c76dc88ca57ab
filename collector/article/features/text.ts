// Measures of text that mean the same in any language.

const WORD = /[a-z\d\u00c0-\u1fff]+|[\u3040-\ud7ff]|[©@€£$»›→|]/g;
export const SOFT_HYPHEN = '\u00ad';
const PRICE = /[$€£¥₹₽₩] ?\d|\d ?([$€£₽円元]|zł|kr|CHF|EUR|USD)/;
const DATE = /\d[./:-]\d\d?[./:-]\d|\b20\d\d\b|\d \w+ ago\b/;
/** In a longer text a price, a date or a cue is only a subject. */
export const LONGEST_LABEL = 70;
const OPENING_LENGTH = 160;
/** Only so much of a block is looked at letter by letter. */
const SAMPLE_LENGTH = 400;
/** An ideograph or syllable says about as much as this many letters. */
const WIDE_CHARACTER_SIZE = 2.5;

/** Lower-cased words, with each ideograph and telling symbol as a word of its own. */
export function wordsOf(text: string): string[] {
  return text.toLowerCase().replaceAll(SOFT_HYPHEN, '').match(WORD) ?? [];
}

/** For each word of some lists, which list it is in. */
export function indexWords<Name extends string>(lists: Record<Name, string>): Map<string, Name> {
  const names = new Map<string, Name>();
  for (const name in lists) lists[name].split(/\s+/).forEach((word) => names.set(word, name));
  return names;
}

/** The words that a block opens with, numbers reduced to their length. Boilerplate gives itself away in these. */
export function openingWords(text: string): string[] {
  return wordsOf(text.slice(0, OPENING_LENGTH).replace(/\d/g, '0'));
}

export interface TextShape {
  /** Length, counted so that scripts compare. */
  size: number;
  /** These four are shares of the characters. */
  digits: number;
  capitals: number;
  commas: number;
  stops: number;
  ending: Ending;
  hasPrice: boolean;
  hasDate: boolean;
}

export const ENDINGS = { other: 0, ellipsis: 1, colon: 2, question: 3, stop: 4 };
type Ending = (typeof ENDINGS)[keyof typeof ENDINGS];

function endingOf(text: string): Ending {
  const tail = text.slice(-8);
  if (/(\.\.\.|…)\W*$/.test(tail)) return ENDINGS.ellipsis;
  if (/[.!。！।۔](["'”“’»«)」』\s]|\[?\d+\]?)*$/.test(tail) && !/\d\.\d+$/.test(tail)) return ENDINGS.stop;
  if (/[?？؟]["'”“’»«)」]?$/.test(tail)) return ENDINGS.question;
  return /[:：]$/.test(tail) ? ENDINGS.colon : ENDINGS.other;
}

export function shapeOf(text: string): TextShape {
  const length = Math.min(text.length, SAMPLE_LENGTH) || 1;
  let wide = 0;
  let digits = 0;
  let capitals = 0;
  let commas = 0;
  let stops = 0;
  for (let index = 0; index < length; index++) {
    const code = text.charCodeAt(index);
    if (code >= 0x61 && code < 0x600) continue;
    if (code >= 0x41 && code <= 0x5a) capitals++;
    else if (code >= 0x30 && code <= 0x39) digits++;
    else if (code === 0x2c || code === 0x3001 || code === 0xff0c || code === 0x60c) commas++;
    else if (code === 0x2e || code === 0x3002 || code === 0x964) stops++;
    else if (code >= 0x3040 && code <= 0xd7ff) wide++;
  }
  const sampleSize = length + wide * (WIDE_CHARACTER_SIZE - 1);
  return {
    size: (text.length * sampleSize) / length,
    digits: digits / sampleSize,
    capitals: capitals / sampleSize,
    commas: commas / sampleSize,
    stops: stops / sampleSize,
    ending: endingOf(text),
    hasPrice: digits > 0 && text.length < LONGEST_LABEL && PRICE.test(text),
    hasDate: digits > 0 && text.length < LONGEST_LABEL && DATE.test(text),
  };
}

/** The share of `words` that are among `others`. */
export function overlap(words: string[], others: Set<string>): number {
  let shared = 0;
  for (const word of words) if (others.has(word)) shared++;
  return words.length && shared / words.length;
}

/** The first words of a link's address, which tell a tag, a profile or a share button from a source. */
export function addressWords(address: string): string[] {
  return (
    address
      .toLowerCase()
      .replace(/^https?:..(www\.)?/, '')
      .match(/[a-z]{2,}|[#?]/g)
      ?.slice(0, 5) ?? []
  );
}
