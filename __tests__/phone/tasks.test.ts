import { act, renderHook } from '@testing-library/react-native';
import { Cancelled } from '~/lib/async/scope';
import { cancelAllTasks, defineTask, useIsAnyTaskRunning } from '~/stores/tasks';

function setUp() {
  const kind = defineTask<number>();
  const started = [];
  const work = (task) => new Promise((resolve, reject) => started.push({ ...task, resolve, reject }));
  const { result: shown } = renderHook(() => [kind.useProgress('a'), useIsAnyTaskRunning()]);
  const outcomes = [];
  const start = (subject = 'a') => act(async () => void outcomes.push(kind.run(subject, 0, work).catch((e) => e)));
  return { kind, started, shown, outcomes, start };
}

test('a task shows its progress until it ends, and a second start meanwhile is dropped', async () => {
  const { started, shown, outcomes, start } = setUp();
  await start();
  await start();
  await start('b');
  expect(started).toHaveLength(2);
  await act(async () => started[0].onProgress(3));
  expect(shown.current).toEqual([3, true]);

  const failure = new Error('No room.');
  await act(async () => started[0].resolve('file'));
  expect(shown.current).toEqual([undefined, true]);
  await act(async () => started[1].reject(failure));
  expect(shown.current).toEqual([undefined, false]);
  expect(await Promise.all(outcomes)).toEqual(['file', expect.any(Cancelled), failure]);
});

test('a cancelled task leaves the screen at once, and the next one waits until it has stopped', async () => {
  const { kind, started, shown, start } = setUp();
  await start();
  const stopped = jest.fn();
  await act(async () => void kind.cancel('a').then(stopped));
  expect([started[0].signal.aborted, shown.current[0]]).toEqual([true, undefined]);

  await start();
  await act(async () => started[0].onProgress(9));
  expect([started.length, shown.current[0], stopped.mock.calls.length]).toEqual([1, 0, 0]);
  await act(async () => started[0].reject(new Cancelled()));
  expect([started.length, shown.current[0], stopped.mock.calls.length]).toEqual([2, 0, 1]);
  await act(async () => started[1].resolve());
});

test('cancelling everything reaches tracked work too', async () => {
  const { kind, shown } = setUp();
  const cancel = async () => kind.track('a', null, cancel);
  await act(async () => kind.track('a', 5, cancel));
  expect(shown.current).toEqual([5, true]);
  await act(cancelAllTasks);
  expect(shown.current).toEqual([undefined, false]);
});
