import { act, render, renderHook } from '@testing-library/react-native';
import { ExpoKeepAwakeTag } from 'expo-keep-awake';
import { setTimeout as sleep } from 'node:timers/promises';
import { KeepAwake } from '~/components/root/keep-awake';
import { withScope } from '~/lib/async/scope';
import { useForegroundClock } from '~/platform/foreground';
import { defineTask } from '~/stores/tasks';
import { goToBackground, setAppState } from '../support/app-state';

const mockLocks = new Set();
jest.mock('../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => ({
  activate: async (tag) => mockLocks.add(tag),
  deactivate: async (tag) => mockLocks.delete(tag),
}));

test('the screen stays on from the first task’s start to the last one’s end', async () => {
  const task = defineTask();
  const track = (subject, progress) => act(async () => task.track(subject, progress, async () => undefined));
  render(<KeepAwake />);
  const locks = [mockLocks.size];
  for (const step of [
    ['a', 1],
    ['b', 1],
    ['a', null],
    ['b', null],
  ]) {
    await track(...step);
    locks.push(mockLocks.size);
    // Development builds hold that one for good.
    expect(mockLocks.has(ExpoKeepAwakeTag)).toBe(false);
  }
  expect(locks).toEqual([0, 1, 1, 1, 0]);
});

test('a time limit that ran out in the background does not strike on return', async () => {
  renderHook(useForegroundClock);
  await goToBackground();
  let answer;
  const outcome = withScope(300, undefined, (scope) => scope.race(new Promise((resolve) => (answer = resolve))));
  await sleep(350);
  const returning = setAppState('active');
  answer('in time');
  await returning;
  expect(await outcome).toBe('in time');
});
