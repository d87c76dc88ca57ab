import fc from 'fast-check';
import { enqueue, listJobs, retryJobs } from '~/lib/batch/queue';
import { scriptedRunner, settle, stateLog, watchStates } from '../support/batch';
import { openDevice } from '../support/device';

const pick = (items, number) => items[number % items.length];
const jobIds = async ({ device }, number) =>
  (await listJobs(device)).filter((_, index) => index % 3 === number % 3).map(({ id }) => id);

/** None is awaited unless a "wait" follows, so they also overlap. */
const ACTIONS = {
  add: ({ device }, number) =>
    enqueue(
      device,
      [number, number + 1].map((page) => `https://a.example/${page}`),
    ),
  start: ({ runner }) => runner.start(),
  cancel: ({ runner }) => runner.cancel(),
  pause: ({ runner }) => runner.pause(),
  resume: ({ runner }) => runner.resume(),
  network: ({ runner }, number) => runner.setOnline(number % 3 > 0),
  succeed: ({ runner }, number) => pick(runner.pages, number)?.succeed(),
  fail: ({ runner }, number) => pick(runner.pages, number)?.fail('Refused.'),
  retry: async (app, number) => retryJobs(app.device, await jobIds(app, number)),
  remove: async (app, number) => app.runner.remove(await jobIds(app, number)),
};
const OFTEN = ['start', 'succeed', 'fail', 'wait', 'wait', 'wait', 'wait'];
const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS), ...OFTEN, 'restart'), fc.nat(7)), {
  maxLength: 50,
  size: 'max',
});

/** Each change that may happen, with the actions of which one must have come before it. */
const LEGAL = {
  'queued>running': ['start'],
  'running>done': ['succeed'],
  'running>failed': ['fail'],
  'running>queued': ['cancel', 'pause', 'restart'],
  'failed>queued': ['retry'],
};

test('no order of actions makes an illegal change of state, runs three jobs or strands one', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      let device = openDevice();
      let runner = scriptedRunner(device);
      await watchStates(device);
      await ACTIONS.add({ device }, 0);
      const work = [];
      for (const [action, number] of script) {
        if (action in ACTIONS) work.push(ACTIONS[action]({ device, runner }, number));
        else await Promise.all(work).then(() => settle(device));
        if (action === 'restart') {
          device.kill();
          device = openDevice({ folder: device.folder });
          runner = scriptedRunner(device);
          await runner.recover();
        }
        expect(runner.pages.length).toBeLessThanOrEqual(2);
      }
      await Promise.all(work).then(() => settle(device));

      const taken = script.map(([action]) => action);
      for (const { change, running } of await stateLog(device)) {
        seen.add(change);
        expect(LEGAL[change]?.some((action) => taken.includes(action))).toBe(true);
        expect(running).toBeLessThanOrEqual(2);
      }

      runner.setOnline(true);
      await runner.resume().then(runner.start);
      for (await settle(device); runner.pages.length; await settle(device)) runner.pages[0].succeed();
      expect(runner.progress.status).toBe('idle');
      for (const { state, url, result } of await listJobs(device)) {
        expect([state, result?.title]).toEqual(
          state === 'failed' ? ['failed', result ? `Title of ${url}` : undefined] : ['done', `Title of ${url}`],
        );
      }
      device.kill();
    }),
    { numRuns: 150 },
  );
  expect([...seen].sort()).toEqual(Object.keys(LEGAL).sort());
});
