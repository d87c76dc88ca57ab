import fc from 'fast-check';
import { pageKey } from '~/lib/address/same-page';

const at = (rest) => `https://a.example${rest}`;

test.each([
  ['/p#comments', '/p'],
  ['/p?#', '/p'],
  ['/p?utm_source=feed&id=7&fbclid=x', '/p?id=7'],
  ['/p?UTM_Medium&gclid=1#:~:text=pears', '/p'],
  ['/#/', '/'],
  ['/?msclkid=1#/inbox', '/#/inbox'],
])('%s is the page %s', (address, page) => {
  expect(pageKey(at(address))).toBe(at(page));
});

test.each(['/p/', '/P', '/p?page=2', '/p?ref=main', '/p?q=utm_source', '/p?gclid2=1', '/p#/inbox', '/p#!inbox'])(
  '%s is not the page /p',
  (address) => expect(pageKey(at(address))).toBe(at(address)),
);

test('a key is an address of its own page', () => {
  fc.assert(
    fc.property(
      fc.webUrl({ withQueryParameters: true, withFragments: true }),
      (url) => pageKey(pageKey(url)) === pageKey(url),
    ),
  );
});
