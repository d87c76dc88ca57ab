// A file may hold one script, a few letters or only icons. What it lacks would be drawn in another font, so is left out.

const SAMPLES = [
  'The quick brown fox jumps over the lazy dog',
  'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  'abcdefghijklmnopqrstuvwxyz',
  '0123456789',
  'ĀĆČĎĘĞŁŃŐŘŠŽ āćčďęğłńőřšž',
  'АБВГДЕЖЗИК абвгдежзик',
  'ΑΒΓΔΕΖΗΘ αβγδεζηθ',
  'אבגדהוזחטי',
  'أبجد هوز حطي كلمن',
  'अ आ इ क ख ग घ',
  'กขคงจฉชซ',
  'あいうえお アイウエオ',
  '天地人日月山水',
  '가나다라마바사',
];
/** The likeliest first: European alphabets, icons in the private use area, other scripts and symbols, emoji. */
const RANGES = [
  [0x21, 0x52f],
  [0x1e00, 0x1fff],
  [0xe000, 0xf8ff],
  [0x530, 0x1dff],
  [0x2000, 0xd7a3],
  [0x1f300, 0x1f6ff],
] as const;
const MAX_CHARACTERS = 40;
/** So many characters are tried at once, since most runs have none of the font's. */
const RUN_LENGTH = 32;

function measurer(families: string): (character: string) => string {
  const context = document.createElement('canvas').getContext('2d')!;
  context.font = `100px ${families}`;
  return (character) => {
    const { width, actualBoundingBoxAscent, actualBoundingBoxRight } = context.measureText(character);
    return actualBoundingBoxAscent || actualBoundingBoxRight
      ? `${width} ${actualBoundingBoxAscent} ${actualBoundingBoxRight}`
      : '';
  };
}

/** Lines that a loaded family can draw by itself. */
export function samplesFor(family: string): string[] {
  const pairs = ['serif', 'monospace'].map((other) => [measurer(`${family}, ${other}`), measurer(other)] as const);
  const has = (character: string): boolean =>
    pairs.some(([own, fallback]) => !['', fallback(character)].includes(own(character)));
  const samples = SAMPLES.filter((sample) => [...sample.replaceAll(' ', '')].every(has));
  if (samples.length) return samples;

  for (const [first, last] of RANGES) {
    const found: string[] = [];
    for (let start = first; start <= last && found.length < MAX_CHARACTERS; start += RUN_LENGTH) {
      const codes = Array.from({ length: RUN_LENGTH }, (_, offset) => start + offset);
      const run = String.fromCodePoint(...codes).match(/[\p{L}\p{N}\p{S}\p{Co}]/gu) ?? [];
      if (has(run.join(''))) found.push(...run.filter(has));
    }
    if (found.length) return [found.slice(0, MAX_CHARACTERS).join(' ')];
  }
  return [];
}
