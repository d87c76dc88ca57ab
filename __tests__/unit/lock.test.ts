import fc from 'fast-check';
import { AT_LAUNCH, coverFor, withPassedCheck, withPresence } from '~/lib/lock/lock-state';

const at = (wall, steady = wall) => ({ wall: wall * 1000, steady: steady * 1000 });
const OPEN = withPassedCheck(AT_LAUNCH, at(0));

/** Each step is a presence, or "passed", and its moment. */
function coverAfter(...steps) {
  const apply = (state, [step, now]) =>
    step === 'passed' ? withPassedCheck(state, now) : withPresence(state, step, now);
  return coverFor(steps.reduce(apply, OPEN));
}

test('it is locked at launch, and stays so until a check passes', () => {
  expect(coverFor(AT_LAUNCH)).toBe('lock');
  const presences = fc.array(fc.tuple(fc.constantFrom('active', 'inactive', 'background'), fc.integer(), fc.nat()));
  fc.assert(
    fc.property(presences, (steps) => {
      const state = steps.reduce(
        (last, [presence, wall, steady]) => withPresence(last, presence, { wall, steady }),
        AT_LAUNCH,
      );
      expect(coverFor(state)).toBe('lock');
    }),
  );
});

test.each([
  ['59.9 seconds', at(159.9), 'none'],
  ['60 seconds', at(160), 'lock'],
  ['a night asleep, which the steady clock missed', at(30_000, 105), 'lock'],
  ['an hour, with the clock set back to just after leaving', at(110, 3700), 'lock'],
  ['a moment, with the clock set back further', at(50, 101), 'lock'],
])('back from the background after %s', (_, now, cover) => {
  expect(coverAfter(['background', at(100)], ['active', now])).toBe(cover);
});

test('the time counts from leaving, whatever is reported on the way back', () => {
  expect(coverAfter(['background', at(0)], ['background', at(59)], ['inactive', at(60)], ['active', at(61)])).toBe(
    'lock',
  );
});

test('short absences do not add up', () => {
  expect(coverAfter(['background', at(0)], ['active', at(50)], ['background', at(55)], ['active', at(105)])).toBe(
    'none',
  );
});

test('being inactive blurs the app, and never locks it', () => {
  expect(coverAfter(['inactive', at(0)])).toBe('blur');
  expect(coverAfter(['inactive', at(0)], ['active', at(500)])).toBe('none');
});

test('nothing shows from leaving until the app is active again', () => {
  expect(coverAfter(['background', at(0)])).toBe('blank');
  expect(coverAfter(['background', at(0)], ['inactive', at(90)])).toBe('blank');
});

test('a slow passcode on Android’s own screen does not lock the app again', () => {
  expect(coverAfter(['background', at(0)], ['passed', at(90)], ['active', at(91)])).toBe('none');
  expect(coverAfter(['background', at(0)], ['passed', at(90)], ['active', at(151)])).toBe('lock');
});
