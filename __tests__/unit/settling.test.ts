import { createSettling } from '~/lib/extraction/settling';
import { makeStatus } from '../support/canned-page';

/** When, in reports 10 ms apart, a page first gets this verdict. `statusAt` gives its status at each time. */
function timeOf(verdict, statusAt) {
  const judge = createSettling();
  for (let now = 0; now < 20_000; now += 10) {
    const { isLeaving = false, ...status } = statusAt(now);
    if (judge({ status: makeStatus({ hasScripts: true, ...status }), now, isLeaving }) === verdict) return now;
  }
  return null;
}

test.each([
  ['with no scripts at once', () => ({ hasScripts: false, hasContent: false }), 0],
  ['that is quiet after a moment', () => ({}), 20],
  ['when its work has ended', (now) => (now < 900 ? { pendingWork: 1 } : { activity: 1 }), 920],
  [
    'that scripts are filling after a longer silence',
    (now) => ({ grewByScript: true, activity: Math.min(now, 500) }),
    900,
  ],
  [
    'that never rests 3 s after loading',
    (now) => ({ phase: now < 1000 ? 'loading' : 'complete', activity: now }),
    4000,
  ],
  ['that stays an empty shell at the ceiling', () => ({ hasContent: false }), 3000],
  ['that was watched late after the longer silence', () => ({ watchedLate: true }), 400],
  ['that redirects only once the next has', (now) => (now < 5000 ? { isLeaving: true } : { documentId: 'next' }), 5020],
  ['that only refreshes much later without waiting for that', () => ({ refreshSeconds: 300 }), 20],
  ['that never loads never', () => ({ phase: 'interactive' }), null],
])('a page %s settles', (_, statusAt, time) => expect(timeOf('settled', statusAt)).toBe(time));

test('a preview is asked for once content is there, and not of a page that settles first', () => {
  expect(timeOf('preview', (now) => ({ phase: 'interactive', hasContent: now >= 100 }))).toBe(160);
  expect(timeOf('preview', () => ({ phase: 'loading' }))).toBe(250);
  expect(timeOf('preview', (now) => ({ phase: 'loading', activity: now }))).toBe(250);
  expect(timeOf('preview', () => ({ phase: 'interactive', hasContent: false }))).toBeNull();
});
