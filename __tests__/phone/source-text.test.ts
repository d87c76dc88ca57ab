import { decodeSource } from '~/lib/sources/source-text';

test('a source in a legacy encoding is read, though the phone’s TextDecoder knows only UTF-8', () => {
  expect(decodeSource(Uint8Array.of(0x97, 0x9c), 'Shift_JIS')).toBe('梨');
  expect(decodeSource(Uint8Array.of(0xef, 0xbb, 0xbf, 0xc3, 0xa9), 'unknown')).toBe('é');
});
