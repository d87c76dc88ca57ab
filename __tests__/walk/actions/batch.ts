import { setTimeout as sleep } from 'node:timers/promises';
import { share } from '../../support/app-life';
import { chooseFile } from '../../support/files-in-and-out';
import { eventually } from '../../support/until';
import { addResult, save, savedItems } from '../model';
import { DEAD_PAGE, PAGES } from '../site';

const BOX = 'Web addresses, one per line';
const AUTO_SAVE = 'Auto-save results to Library';
/** The Library must fit on the screen. */
const MOST_SAVED = 13;

const queued = (model) => model.jobs.filter(({ state }) => state === 'Queued');
const canStart = (model) => !model.isOffline && queued(model).length > 0;
const canFinish = (model) =>
  canStart(model) && (!model.autoSave || savedItems(model).length + queued(model).length <= MOST_SAVED);

function enqueue(model, page) {
  const place = model.jobs.findIndex((job) => job.page === page);
  model.jobs[place < 0 ? model.jobs.length : place] = { page, state: 'Queued', result: null };
}

function finishRun(model) {
  model.clock++;
  for (const job of queued(model)) {
    job.state = job.page === DEAD_PAGE ? 'Failed' : 'Done';
    if (job.state === 'Failed') continue;
    job.result = addResult(model, job.page, { fromBatch: true });
    if (model.autoSave) save(model, job.result);
  }
}

async function start({ user }) {
  await user.goTo('Batch');
  await user.waitFiveSeconds();
  await user.tap('Start');
}

async function removeAll({ user, model }) {
  await user.tap('Queue options');
  await user.tap('Remove all');
  model.jobs = [];
}

export const actions = {
  'add to the batch': {
    weight: 6,
    async run({ user, model, random }) {
      const pages = Array.from({ length: random.pick([1, 2, 3]) }, () => random.pick([...PAGES, DEAD_PAGE]));
      await user.goTo('Batch');
      await user.type(BOX, pages.map(({ address }) => address).join('\n'));
      await user.tap('Add');
      model.batchDraft = '';
      for (const page of pages) enqueue(model, page);
    },
  },
  'share to the batch': {
    weight: 1,
    async run({ app, user, model, random }) {
      const page = random.pick(PAGES);
      await user.startAnew(() => share(app, `${page.title} ${page.address}`));
      await user.tap('Add to Batch queue');
      model.tab = 'Batch';
      enqueue(model, page);
    },
  },
  'import a bookmark, and save it unless it is saved': {
    weight: 3,
    when: (model) => !model.jobs.length && !model.isOffline && savedItems(model).length < MOST_SAVED,
    async run(walk) {
      const { app, user, model, random } = walk;
      const page = random.pick(PAGES);
      await user.goTo('Batch');
      await chooseFile(
        app,
        () => user.tap('Import a file'),
        'bookmarks.html',
        `<H3>xmas</H3><DL><DT><A HREF="${page.address}"></A></DL>`,
      );
      if (savedItems(model).some((item) => item.page === page)) {
        await app.text('1 already saved').waitFor();
        return user.tap('Close');
      }
      await user.tap('Add 1 address');
      await start(walk);
      await app.text('1 of 1 done').waitFor();
      model.clock++;
      save(model, addResult(model, page, { fromBatch: true })).tags = ['xmas'];
      await removeAll(walk);
    },
  },
  'import more than fits, and kill the host': {
    weight: 1,
    async run(walk) {
      const { app, user, model } = walk;
      const list = Array.from({ length: 150 }, (_, index) => DEAD_PAGE.address + index).join('\n');
      const backlog = app.text(`Backlog · ${model.jobs.length + 50} waiting`);
      await user.goTo('Batch');
      await chooseFile(app, () => user.tap('Import a file'), 'list.txt', list);
      await user.tap('Add 150 addresses');
      await backlog.waitFor();
      await user.startAnew(app.restartHost);
      await user.goTo('Batch');
      await backlog.waitFor();
      await removeAll(walk);
    },
  },
  'leave a draft in the batch': {
    weight: 2,
    async run({ user, model }) {
      await user.goTo('Batch');
      await user.type(BOX, (model.batchDraft = 'half.typed/addr'));
    },
  },
  'switch auto-save': {
    weight: 3,
    async run({ app, user, model }) {
      await user.goTo('Batch');
      await app.page.getByRole('switch', { name: AUTO_SAVE }).click();
      model.autoSave = !model.autoSave;
    },
  },
  'run the batch': {
    weight: 8,
    when: canFinish,
    async run(walk) {
      await start(walk);
      finishRun(walk.model);
    },
  },
  'start the batch and cancel it': {
    weight: 2,
    when: (model) => canStart(model) && queued(model).every(({ page }) => page !== DEAD_PAGE),
    run: (walk) =>
      walk.site.whileStalled(async () => {
        await start(walk);
        await walk.app.text('Running').first().waitFor();
        await walk.user.tap('Cancel');
        await walk.check();
      }),
  },
  'kill the host during a batch, then finish it': {
    weight: 2,
    when: canFinish,
    async run(walk) {
      const { app, user, model, random } = walk;
      await start(walk);
      await sleep(random.pick([0, 200, 500, 1000]));
      await user.startAnew(app.restartHost);
      await user.goTo('Batch');
      // Not `user.tap`: how far the run had got must not change what the seed draws next.
      await eventually(async () => {
        const { rows, isEnabled } = await user.look();
        expect([rows.length, rows.flat().includes('Running')]).toEqual([model.jobs.length, false]);
        if (isEnabled.Start) await app.button('Start').click();
      });
      finishRun(model);
    },
  },
  'open a batch result': {
    weight: 2,
    when: (model) => model.jobs.some(({ result }) => model.results.includes(result)),
    async run({ app, user, model, random, check }) {
      const { page, result } = random.pick(model.jobs.filter((job) => model.results.includes(job.result)));
      await user.goTo('Batch');
      await check();
      await user.tap(app.button(new RegExp(`^${page.address}`)));
      model.opened = result;
    },
  },
  'remove the done jobs': {
    weight: 3,
    when: (model) => model.jobs.some(({ state }) => state === 'Done'),
    async run({ user, model }) {
      await user.goTo('Batch');
      await user.tap('Queue options');
      await user.tap('Remove all done');
      model.jobs = model.jobs.filter(({ state }) => state !== 'Done');
    },
  },
};

function rowOf({ page, state, result }, model) {
  if (state === 'Queued') return [page.address, state];
  if (state === 'Failed') return [page.address, state, expect.any(String)];
  if (!model.results.includes(result)) return [page.address, state, 'Its result was deleted.'];
  return [page.address, state, result.saved ? `Saved · ${page.title}` : page.title];
}

export function check({ lines, rows, fields, switches, isEnabled }, model) {
  if (model.opened || model.tab !== 'Batch') return;
  expect([fields[BOX], switches[AUTO_SAVE]]).toEqual([model.batchDraft, model.autoSave]);
  expect(rows).toEqual(model.jobs.map((job) => rowOf(job, model)));
  if (!model.jobs.length) return expect(lines).toContain('The queue is empty');
  const done = model.jobs.filter(({ state }) => state === 'Done');
  expect(lines).toContainEqual(expect.stringMatching(`^${done.length} of ${model.jobs.length} done`));
  expect(isEnabled.Start).toBe(canStart(model));
}
