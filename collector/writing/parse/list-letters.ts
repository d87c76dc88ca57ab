const ROMAN_DIGITS = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});
const LARGEST_ROMAN = 3999;

function alphabetic(number: number): string {
  return number ? alphabetic(Math.floor((number - 1) / 26)) + String.fromCharCode(97 + ((number - 1) % 26)) : '';
}

function roman(number: number): string {
  const digit = ROMAN_DIGITS.find(([, value]) => value <= number);
  return digit ? digit[0] + roman(number - digit[1]) : '';
}

/** An item's number in the letters of a CSS `list-style-type`, if that uses any. */
export function inLetters(number: number, listStyleType: string): string | undefined {
  const [, letterCase, system] = /^(lower|upper)-(alpha|latin|roman)$/.exec(listStyleType) ?? [];
  if (!system || number < 1 || number > LARGEST_ROMAN) return undefined;
  const letters = system === 'roman' ? roman(number) : alphabetic(number);
  return letterCase === 'upper' ? letters.toUpperCase() : letters;
}
