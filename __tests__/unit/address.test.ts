import fc from 'fast-check';
import { mayNavigate, mayRequest } from '~/lib/address/reach';
import { INVALID_ADDRESS, validateAddress } from '~/lib/address/validate';

test.each([
  ['example.org', 'https://example.org/'],
  ['  example.org/a?b=1#c \n', 'https://example.org/a?b=1#c'],
  ['localhost:3000', 'https://localhost:3000/'],
  ['example.org:8080/a', 'https://example.org:8080/a'],
  ['HTTP://Example.ORG/Path', 'http://example.org/Path'],
  ['//example.org/a', 'https://example.org/a'],
  ['bücher.example/größe', 'https://xn--bcher-kva.example/gr%C3%B6%C3%9Fe'],
  ['例え。テスト', 'https://xn--r8jz45g.xn--zckzah/'],
  ['\u202a\ufeffhttps://exam\u200bple.org/\u202c\u00a0', 'https://example.org/'],
  ['example.org/E\u0301te\u0301', 'https://example.org/%C3%89t%C3%A9'],
  ['<https://example.org/a>', 'https://example.org/a'],
  ['“example.org”', 'https://example.org/'],
  ['example.org/annual report.html', 'https://example.org/annual%20report.html'],
  ['example.org/Mercury_(planet)', 'https://example.org/Mercury_(planet)'],
  ['example.org/@pears', 'https://example.org/@pears'],
  ['http://127.0.0.1:81', 'http://127.0.0.1:81/'],
])('%j is %s', (typed, url) => expect(validateAddress(typed)).toEqual({ url }));

test.each([
  '',
  'not a url',
  'intranet',
  'ftp://example.org',
  'javascript:alert(1)',
  'file:///a.html',
  'mailto:a@example.org',
  'a@example.org',
  '/about.html',
  '2024',
  '3.14',
  '.org',
  'example..org',
  'https://',
  'example.org/a\nexample.org/b',
  'https://example.org/a https://example.org/b',
])('%j is refused', (typed) => expect(validateAddress(typed)).toEqual({ error: INVALID_ADDRESS }));

test('an address with a password is refused, saying why', () => {
  expect(validateAddress('https://user:secret@example.org').error).toMatch(/user name or password/);
});

test('the limit is 2,048 characters', () => {
  const ofLength = (length) => validateAddress('https://example.org/'.padEnd(length, 'a'));
  expect([ofLength(2048).error, ofLength(2049).error]).toEqual([undefined, INVALID_ADDRESS]);
});

test('whatever is accepted is an http(s) address that is accepted again as it is', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.webUrl({ withQueryParameters: true }), fc.domain(), fc.string({ unit: 'binary' })),
      (typed) => {
        const { url } = validateAddress(typed);
        if (url) expect([url, validateAddress(url).url]).toEqual([expect.stringMatching(/^https?:\/\//), url]);
      },
    ),
    { numRuns: 500 },
  );
});

// Only the rule is asked here. Nothing is requested.
test.each([
  'localhost',
  'app.localhost.',
  '127.0.0.1',
  '0x7f.1',
  '2130706433',
  '0.0.0.0',
  '10.1.2.3',
  '192.168.1.1',
  '169.254.0.7',
  '[::1]',
  '[::ffff:10.0.0.1]',
  '[fd00::1]',
])('a public page may not lead to %s, but a local one may', (host) => {
  expect(mayRequest('https://journal.example/', `http://${host}/`)).toBe(false);
  expect(mayRequest('http://localhost:3000/', `http://${host}/`)).toBe(true);
});

test('a view loads web addresses and its own blank frames only', () => {
  const allowed = ['https://other.example/', 'about:blank', 'tel:1', 'file:///a', 'intent://a'].map((url) =>
    mayNavigate('https://journal.example/', url),
  );
  expect(allowed).toEqual([true, true, false, false, false]);
});
