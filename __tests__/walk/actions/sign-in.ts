import { eventually } from '../../support/until';
import { addRecent } from '../model';
import { PAGES } from '../site';

const STAY = 'Stay signed in to sites';

const sitesOf = ({ sites, keptSites }) => keptSites ?? sites;
const inAscii = (domain) => new URL(`http://${domain}`).hostname;

export const actions = {
  'sign in on the live page': {
    weight: 8,
    when: (model) => model.opened && !model.isOffline,
    async run({ app, site, user, model, random }) {
      const { page } = model.opened;
      await user.waitFiveSeconds();
      await user.tap(`Details of ${page.title}`);
      await user.tap('Open page');
      site.requests.length = 0;
      await eventually(async () => {
        await app.field('Live page').click();
        expect(site.requests.map(({ path }) => path)).toContain('/join');
      });
      if (!sitesOf(model).includes(page.domain)) sitesOf(model).push(page.domain);
      const extracts = random.chance(0.6);
      await user.tap(extracts ? 'Extract this page' : 'Close');
      await app.field('Live page').waitFor({ state: 'hidden' });
      if (extracts) model.opened = addRecent(model, page);
    },
  },
  'extract, and look at the cookies': {
    weight: 3,
    when: (model) => !model.isOffline,
    async run({ site, user, model, random, check }) {
      const page = random.pick(PAGES);
      await user.waitFiveSeconds();
      await user.goTo('Extract');
      await user.type('Web address', (model.address = page.address));
      await user.tap('Extract');
      model.opened = addRecent(model, page);
      await check();
      const { headers } = site.requests.findLast(({ path }) => path === page.path);
      expect(Boolean(headers.cookie)).toBe(sitesOf(model).includes(page.domain));
    },
  },
  'change whether sign-ins stay': {
    weight: 2,
    async run({ app, user, model }) {
      await user.goTo('Settings');
      const [sites, checked] = [sitesOf(model), !model.keptSites];
      await app.page.getByRole('switch', { name: STAY }).click();
      await app.page.getByRole('switch', { name: STAY, checked, disabled: false }).waitFor();
      Object.assign(model, { sites, keptSites: checked ? sites : null });
    },
  },
  'sign out of all': {
    weight: 1,
    when: (model) => sitesOf(model).length,
    async run({ user, model }) {
      await user.goTo('Settings');
      await user.tap('Sign out of all');
      await user.tap('Sign out');
      sitesOf(model).length = 0;
    },
  },
};

export function check({ lines, switches }, model) {
  if (model.opened || model.tab !== 'Settings') return;
  expect(switches[STAY]).toBe(Boolean(model.keptSites));
  expect(lines).toContain(sitesOf(model).map(inAscii).sort().join(', ') || 'No sites opened');
}
