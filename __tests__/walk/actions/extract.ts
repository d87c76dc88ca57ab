import { addRecent, recentResults, save, savedItems } from '../model';
import { DEAD_PAGE, PAGES } from '../site';

/** With a batch's results on top, the Library still fits on the screen. */
const MOST_SAVED = 10;

async function submit({ user, model }, address) {
  await user.goTo('Extract');
  await user.type('Web address', (model.address = address));
  await user.tap('Extract');
}

export const actions = {
  extract: {
    weight: 10,
    when: (model) => !model.isOffline,
    async run(walk) {
      const { user, model, random } = walk;
      const page = random.pick(PAGES);
      await user.waitFiveSeconds();
      await submit(walk, page.address);
      model.opened = addRecent(model, page);
    },
  },
  'extract a dead address': {
    weight: 1,
    when: (model) => !model.isOffline,
    async run(walk) {
      await submit(walk, DEAD_PAGE.address);
      await walk.app.button('Retry').waitFor();
      await walk.user.back();
    },
  },
  'leave a page that is loading': {
    weight: 1,
    when: (model) => !model.isOffline,
    run: (walk) =>
      walk.site.whileStalled(async () => {
        await submit(walk, PAGES[0].address);
        await walk.app.page.waitForURL(/result/);
        await walk.user.back();
        await walk.check();
      }),
  },
  'open a recent result': {
    weight: 4,
    when: (model) => recentResults(model).length,
    async run({ app, user, model, random, check }) {
      await user.goTo('Extract');
      await check();
      const result = random.pick(recentResults(model));
      const namesakes = recentResults(model).filter(({ page }) => page === result.page);
      await user.tap(app.button(new RegExp(`^${result.page.title}`)).nth(namesakes.indexOf(result)));
      model.opened = result;
    },
  },
  save: {
    weight: 150,
    when: (model) => model.opened?.saved === false && savedItems(model).length < MOST_SAVED,
    async run({ user, model }) {
      await user.tap('Save to Library');
      save(model, model.opened);
    },
  },
};

export function check({ lines, rows, fields, isEnabled }, model) {
  const { opened } = model;
  if (opened) {
    expect(lines).toEqual(
      expect.arrayContaining([opened.saved ? 'Saved ✓' : 'Save to Library', opened.page.title, opened.page.address]),
    );
    expect(lines).not.toContain('Still loading');
  } else if (model.tab === 'Extract') {
    expect([fields['Web address'], isEnabled.Extract]).toEqual([model.address, !model.isOffline]);
    expect(rows.map((row) => [row[0], row[1], row.includes('Saved')])).toEqual(
      recentResults(model).map(({ page, saved }) => [page.title, page.domain, saved]),
    );
  }
}
