import fc from 'fast-check';
import { parseDate } from '~/collector/article/facts/dates';
import { stepBetween } from '~/collector/article/facts/page-numbers';

describe('dates', () => {
  test('a day is read back from how each language writes it', () => {
    const days = fc.date({ min: new Date('1990-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
    const languages = fc.constantFrom('en-US', 'en-GB', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'pl', 'ru', 'ja', 'ko');
    fc.assert(
      fc.property(days, languages, (day, language) => {
        const written = day.toLocaleDateString(language, { dateStyle: 'long', timeZone: 'UTC' });
        expect(parseDate(written, language)).toBe(day.toISOString().slice(0, 10));
      }),
    );
  });

  test.each([
    ['2024-03-12 08:30:00 +0100', 'en', '2024-03-12T08:30:00+01:00'],
    ['03/04/2024', 'en-US', '2024-03-04'],
    ['03/04/2024', 'fr', '2024-04-03'],
    ['03/04/2024', 'en', null],
    ['25/04/2024', 'en', '2024-04-25'],
    ['31 February 2024', 'en', null],
    ['0001-01-01T00:00:00Z', 'en', null],
    ['12 pears 2024', 'en', null],
  ])('%s on a page in %s is %s', (text, language, expected) => {
    expect(parseDate(text, language)).toBe(expected);
  });
});

test.each([
  ['/story/', '/story/page/2/', 'page'],
  ['/story?page=2&utm_source=x', '/story?page=3', 'page'],
  ['/story.html', '/story_2.html', 'added'],
  ['/topic?t=7', '/topic?t=7&start=15', 'offset'],
  ['/comic/11', '/comic/12', 'bare'],
  ['/story?page=2', '/story?page=4', null],
  ['/story?page=3', '/story?page=2', null],
  ['/topic?t=7', '/topic?t=8&page=2', null],
  ['/story/', '/other/2/', null],
])('from %s to %s is a step of kind %s', (here, there, step) => {
  expect(stepBetween(new URL(here, 'https://example.org'), new URL(there, 'https://example.org'))).toBe(step);
});
