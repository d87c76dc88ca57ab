import { addResult, save, savedItems } from '../model';
import { DEAD_PAGE, PAGES } from '../site';

/** The Library must fit on the screen. */
const MOST_SAVED = 12;

async function askForSite({ user }, address) {
  await user.goTo('Batch');
  await user.waitFiveSeconds();
  await user.tap('Add a whole site');
  await user.type('Site address', address);
  await user.type('Page limit', '1');
  await user.type('Tags', 'xmas');
  await user.tap('Add site');
}

export const actions = {
  'crawl a site up to its limit, perhaps through a kill': {
    weight: 3,
    when: (model) => !model.jobs.length && !model.isOffline && savedItems(model).length < MOST_SAVED,
    async run(walk) {
      const { app, site, user, model, random } = walk;
      const page = random.pick(PAGES);
      await askForSite(walk, page.address);
      await app.text('1 found · 0 done · 0 failed').waitFor();
      if (random.chance(0.4)) {
        await site.whileStalled(async () => {
          await user.tap('Start');
          await app.text('Running').first().waitFor();
          await user.startAnew(app.restartHost);
        });
        await user.goTo('Batch');
      }
      await user.tap('Start');
      await app.text('3 found · 1 done · 0 failed').waitFor();
      await app.button('Raise the limit').waitFor();
      model.clock++;
      const result = save(model, addResult(model, page, { fromBatch: true }));
      result.tags = [...new Set([...result.tags, 'xmas'])];
      await user.tap('Queue options');
      await user.tap('Remove all');
    },
  },
  'add a site that can’t be reached': {
    weight: 1,
    when: (model) => !model.isOffline,
    async run(walk) {
      await askForSite(walk, DEAD_PAGE.address);
      await walk.app.page.getByRole('dialog').getByText('Could not find the server').last().waitFor();
      await walk.user.tap('Close');
    },
  },
};

export function check({ lines }) {
  expect(lines.filter((line) => / found · \d+ done/.test(line))).toEqual([]);
}
