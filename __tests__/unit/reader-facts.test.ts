import { describeByline, describeLength } from '~/lib/article/facts';

test.each([
  [1, '1 word · 1 min read'],
  [1200, '1,200 words · 5 min read'],
  [100_000, '100,000 words · 7.5 h read'],
])('the length of %d words', (words, expected) => expect(describeLength(words)).toBe(expected));

test.each([
  ['Desk', '2026-05-14T23:30:00-11:00', 'Desk · 14 May 2026'],
  [null, '2026-05-14', '14 May 2026'],
  [null, '2026-05', '2026-05'],
  ['Desk', '2026-13-45', 'Desk · 2026-13-45'],
  [null, null, ''],
])('the byline of %s, %s', (author, publishedAt, expected) =>
  expect(describeByline({ author, publishedAt })).toBe(expected),
);
