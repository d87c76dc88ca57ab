import { atInstall, savedItems } from '../model';

const hasFiles = (model) => savedItems(model).some(({ assets }) => assets);

export const actions = {
  'clear downloaded files': {
    weight: 3,
    when: (model) => hasFiles(model) && !model.isOffline,
    async run({ user, model }) {
      await user.goTo('Settings');
      await user.tap('Clear downloaded files');
      await user.tap('Clear files');
      for (const item of [...model.results, ...model.undoable.flatMap(({ items }) => items)]) item.assets = 0;
    },
  },
  'think better of deleting all data': {
    weight: 2,
    async run({ user }) {
      await user.goTo('Settings');
      await user.tap('Delete all data');
      await user.tap('Cancel');
    },
  },
  'delete all data': {
    weight: 1,
    async run({ app, user, model }) {
      await user.goTo('Settings');
      await user.tap('Delete all data');
      await user.tap('Delete everything');
      await app.toast('All data deleted');
      Object.assign(model, atInstall(), { tab: 'Settings', isOffline: model.isOffline, clock: model.clock });
    },
  },
};

export function check({ lines }, model) {
  if (model.opened || model.tab !== 'Settings' || model.isOffline || model.undoable.length) return;
  expect(lines).toContainEqual(hasFiles(model) ? expect.stringMatching(/B used$/) : 'No files downloaded');
}
