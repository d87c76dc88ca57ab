/**
 * The accents of Latin, Greek and Cyrillic, the vowel points of Hebrew, Arabic and Syriac, and invisible characters.
 * The marks of kana, Thai and Indic scripts stay, since they spell different words.
 */
const IGNORED = /(?![\u0900-\u1aaf\u3099\u309a\ua800-\uabff])\p{Mn}|[\p{Cf}\p{Cs}\u0640]/gu;

/** Letters that Unicode does not take apart, and the typographic forms of what a keyboard types. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ŧ: 't',
  ς: 'σ',
  ٱ: 'ا',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
  '−': '-',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Text as a search compares it: without case or accents, in any script. */
export function foldText(text: string): string {
  // Normalising is a native call on phones, and most addresses and link texts don't need it.
  if (!/[^\0-\x7f]/.test(text)) return text.toLowerCase();
  return (
    text
      .normalize('NFKD')
      .replace(IGNORED, '')
      // By way of capitals, so that the Turkish dotless i meets the dotted one.
      .toUpperCase()
      .toLowerCase()
      .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter)
      .normalize('NFC')
  );
}
