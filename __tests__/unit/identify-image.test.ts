import fc from 'fast-check';
import { dataUrlBytes } from '~/lib/http/data-url';
import { identifyImage } from '~/lib/images/identify';
import { jpegHead } from '../factories/picture';
import { png } from '../support/site';

const identify = (content) => identifyImage(new Uint8Array(Buffer.from(content)));

test('gives the type and size from the first bytes', () => {
  expect(identify(png(640, 480).subarray(0, 40))).toEqual({
    format: 'PNG',
    extension: 'png',
    mimeType: 'image/png',
    width: 640,
    height: 480,
  });
});

test.each([
  [1, 120, 80],
  [3, 120, 80],
  [6, 80, 120],
  [8, 80, 120],
])('measures a JPEG of orientation %i upright', (orientation, width, height) => {
  expect(identify(jpegHead(120, 80, { orientation }))).toMatchObject({ extension: 'jpg', width, height });
});

test.each([
  ['<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 480 120"/>', 480, 120],
  [
    '\ufeff<?xml version="1.0"?>\n<!-- <html> -->\n<!DOCTYPE svg [<!ENTITY a "b">]>\n<svg width="10" height="20"/>',
    10,
    20,
  ],
  ['<svg xmlns="http://www.w3.org/2000/svg" width="100%"><path/></svg>', null, null],
])('takes %s for SVG', (source, width, height) => {
  expect(identify(source)).toMatchObject({ extension: 'svg', width, height });
});

test.each([
  '<!doctype html><svg width="9" height="9"></svg><p>Sign in',
  '<div><svg width="9" height="9"></svg></div>',
  '{"error": "not found"}',
  '\0'.repeat(12) + '\x10\0\x10\0\0\0',
  '',
])('takes %j for no picture', (source) => expect(identify(source)).toBeNull());

test('any bytes come back from a data: address, in either encoding', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => {
      const buffer = Buffer.from(bytes);
      const escaped = buffer.toString('hex').replace(/../g, '%$&');
      for (const tail of [`;base64,${encodeURIComponent(buffer.toString('base64'))}`, `,${escaped}`]) {
        expect([...dataUrlBytes(`data:image/png${tail}`)]).toEqual([...bytes]);
      }
    }),
  );
});

test('a data: address keeps a stray percent sign, and a damaged one is refused', () => {
  expect(Buffer.from(dataUrlBytes('data:image/svg+xml,<svg width="100%">é')).toString()).toBe('<svg width="100%">é');
  expect(() => dataUrlBytes('data:image/png;base64,!!')).toThrow('damaged');
});
