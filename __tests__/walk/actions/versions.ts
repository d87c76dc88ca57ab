import { share } from '../../support/app-life';
import { addRecent, listedItems, save, savedItems, versionsOf } from '../model';
import { PAGES } from '../site';
import { chooseFromMenu, hasRows } from './library';

const MOST_SAVED = 10;

const canSave = (model) => !model.isOffline && savedItems(model).length < MOST_SAVED;
const hasVersions = (model) => (item) => versionsOf(model, item).length > 1;

export const actions = {
  'extract again': {
    weight: 4,
    when: (model) => hasRows(model) && canSave(model),
    async run(walk) {
      await walk.user.waitFiveSeconds();
      const { page } = await chooseFromMenu(walk, 'Extract again');
      const version = save(walk.model, addRecent(walk.model, page));
      await walk.app.toast(`Saved as version ${versionsOf(walk.model, version).length}`);
    },
  },
  'share and save': {
    weight: 2,
    when: canSave,
    async run({ app, user, model, random }) {
      const page = random.pick(PAGES);
      await user.startAnew(() => share(app, page.address));
      if (versionsOf(model, { page }).length) await app.text('Already saved').waitFor();
      await user.tap('Save');
      await app.text('Shared address').waitFor({ state: 'hidden' });
      save(model, addRecent(model, page));
    },
  },
  'compare versions': {
    weight: 2,
    when: (model) => listedItems(model).some(hasVersions(model)),
    async run(walk) {
      await chooseFromMenu(walk, 'Versions', hasVersions(walk.model));
      await walk.user.tap('Compare');
      await walk.app.text('No change in the text').waitFor();
      await walk.user.back();
    },
  },
};
