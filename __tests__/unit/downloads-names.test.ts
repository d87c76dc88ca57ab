import fc from 'fast-check';
import { imageStem, uniqueNames } from '~/lib/downloads/names';

test.each([
  ['/photos/quay.2024.JPEG?w=300', 'quay.2024'],
  ['/%E6%B8%AF%E3%81%AE%E5%9C%B0%E5%9B%B3.png', '港の地図'],
  ['/_next/image?url=%2Fphotos%2Fquay.jpg&w=640', 'quay'],
  ['/fetch/w_400/https%3A%2F%2Fold.example%2Fquay.png%3Fv%3D2', 'quay'],
  ['/images/Quay.png/revision/latest', 'Quay'],
  ['/quay.png?fallback=blank.png', 'quay'],
  ['/..%2F..%2Foutside.png', 'outside'],
  ['/..%5Cback%00slash.png', 'back slash'],
  ['/100%.png', '100'],
  ['/CON.png', 'CON_'],
  ['/', 'The quay'],
])('%s is named %s', (path, stem) => {
  expect(imageStem({ src: `https://journal.example${path}`, alt: 'The quay' })).toBe(stem);
});

test('any address and alt text give a short name that stays in its folder', () => {
  const text = fc.oneof(fc.string({ unit: 'binary', size: 'large' }), fc.string().map(encodeURIComponent));
  fc.assert(
    fc.property(fc.constantFrom('https://a.example/', 'data:', ''), text, text, (start, rest, alt) => {
      const stem = imageStem({ src: start + rest, alt });
      expect(stem).toMatch(/^[^./\\\0][^/\\\0]*$/);
      expect(Buffer.byteLength(stem)).toBeLessThan(200);
    }),
  );
});

test('no two names are the same to a file system that ignores case and composition', () => {
  const stems = fc.array(fc.constantFrom('a', 'A', 'a-2', 'a-3', 'é', 'e\u0301', 'É'));
  fc.assert(
    fc.property(stems, (asked) => {
      const nextName = uniqueNames(['A-2.PNG']);
      const names = ['A-2.PNG', ...asked.map((stem) => nextName(stem, 'png'))];
      expect(new Set(names.map((name) => name.normalize().toLowerCase())).size).toBe(names.length);
    }),
  );
});
