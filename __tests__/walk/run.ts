// Each file in actions/ may export two things:
//   actions: by name, { weight, when(model), run(walk) }. `run` acts on the screens, and tells the model.
//   check(screen, model): throws unless the screen shows what the model says. It runs after every step.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { openApp } from '../support/app';
import { eventually } from '../support/until';
import { atInstall } from './model';
import { seededRandom } from './random';
import { startWalkSite } from './site';
import { createUser, PAGE_SCRIPT } from './user';

/** Tall enough for every row to be drawn, clear of the toasts. */
const VIEWPORT = { width: 390, height: 2600 };
const FIRST_TIME_WEIGHT = 15;
const LOG_LINES_SHOWN = 60;

const features = readdirSync(join(__dirname, 'actions'))
  .sort()
  .map((file) => jest.requireActual(`./actions/${file}`));
const actions = features.flatMap((feature) => Object.entries(feature.actions ?? {}));

/** Favours the actions that have not been taken yet, so that a short walk takes most of them. */
function chooseAction({ model, random }, taken) {
  const possible = actions.filter(([, { when }]) => !when || when(model));
  return random.pick(
    possible.flatMap(([name, action]) =>
      Array(action.weight + (taken.has(name) ? 0 : FIRST_TIME_WEIGHT)).fill([name, action]),
    ),
  );
}

/** Takes so many random steps on a fresh install. A failure lists the last of them. */
export async function takeWalk(seed, steps) {
  const site = await startWalkSite();
  const app = await openApp({
    viewport: VIEWPORT,
    deviceScaleFactor: 1,
    hosts: site.hosts,
    isKillable: true,
    beforeLoad: (page) => page.addInitScript(PAGE_SCRIPT),
  });
  const lines = [];
  const taken = new Set();
  const walk = { app, site, model: atInstall(), random: seededRandom(seed), log: (line) => lines.push(line) };
  walk.user = createUser(walk);
  walk.check = () =>
    eventually(async () => {
      const screen = await walk.user.look();
      for (const feature of features) feature.check?.(screen, walk.model);
    });

  try {
    for (let step = 1; step <= steps; step++) {
      const [name, { run }] = chooseAction(walk, taken);
      taken.add(name);
      walk.log(`${step}. ${name}`);
      await run(walk);
      await walk.check();
      expect(app.pageErrors).toEqual([]);
    }
  } catch (error) {
    const story = [`Seed ${seed}:`, ...lines.slice(-LOG_LINES_SHOWN)].join('\n');
    const screen = JSON.stringify(await walk.user.look().catch(() => null));
    throw new Error(`${story}\n\nOn screen: ${screen}\n\n${error.stack}`);
  } finally {
    await app.close();
    await site.close();
  }
}
