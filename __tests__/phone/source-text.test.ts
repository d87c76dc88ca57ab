import { decodeSource } from '~/lib/sources/source-text';

const SHIFT_JIS = [0x97, 0x9c];
const UTF8 = [0xe6, 0xa2, 0xa8];
const rule = (label) => Array.from(`@charset "${label}";`, (letter) => letter.charCodeAt(0));

test.each([
  ['its mark before its header', 'css', [0xef, 0xbb, 0xbf, ...UTF8], 'Shift_JIS', 'GBK'],
  ['its header before its @charset', 'css', [...rule('GBK'), ...SHIFT_JIS], 'Shift_JIS', 'GBK'],
  ['its @charset before its page', 'css', [...rule('sjis'), ...SHIFT_JIS], 'unknown', 'GBK'],
  ['UTF-8 if its @charset says UTF-16', 'css', [...rule('utf-16'), ...UTF8], null, 'GBK'],
  ['its page last, and never a script’s @charset', 'js', [...rule('GBK'), ...SHIFT_JIS], null, 'Shift_JIS'],
])('a source is decoded by %s', (_, kind, bytes, charset, fallbackCharset) => {
  expect(decodeSource(Uint8Array.from(bytes), { kind, charset, fallbackCharset })).toMatch(/(^|;)梨$/);
});
