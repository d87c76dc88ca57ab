import { chooseFile, receiveFile } from '../../support/files-in-and-out';
import { eventually } from '../../support/until';
import { savedItems } from '../model';

/** The Library must fit on the screen. */
const MOST_ITEMS = 13;

const missing = (model) => model.backup.items.filter(({ item }) => !model.results.includes(item));

/** The reader's checks count one highlight a page. */
const wouldHighlightTwice = (model) =>
  missing(model).some(
    ({ copy }) =>
      copy.isHighlighted && model.results.some(({ page, isHighlighted }) => isHighlighted && page === copy.page),
  );

/** Waits for downloads and deletes to end, so that the model knows which files there are. */
async function openSettingsAtRest({ app, user }) {
  await user.goTo('Settings');
  await user.waitFiveSeconds();
  const unfinished = 'SELECT 1 FROM pending_work UNION ALL SELECT 1 FROM extractions WHERE deleted';
  await eventually(async () => expect(await app.query(unfinished)).toEqual([]));
}

export const actions = {
  'back up': {
    weight: 2,
    when: (model) => savedItems(model).length && !model.isOffline,
    async run(walk) {
      const { app, user, model } = walk;
      await openSettingsAtRest(walk);
      const bytes = await receiveFile(app, () => user.tap('Back up'));
      model.backup = {
        bytes,
        autoSave: model.autoSave,
        items: savedItems(model).map((item) => ({ item, copy: { ...item } })),
      };
    },
  },
  restore: {
    weight: 3,
    when: (model) =>
      model.backup &&
      !model.isOffline &&
      savedItems(model).length + missing(model).length <= MOST_ITEMS &&
      !wouldHighlightTwice(model),
    async run(walk) {
      const { app, user, model } = walk;
      await openSettingsAtRest(walk);
      await chooseFile(app, () => user.tap('Restore'), 'backup.zip', model.backup.bytes);
      await app
        .text(/Backup restored|Nothing new in this backup/)
        .first()
        .waitFor();
      // Like a batch's results, restored items are not among the recent ones.
      for (const entry of missing(model)) model.results.push((entry.item = { ...entry.copy, fromBatch: true }));
      for (const { item, copy } of model.backup.items) item.assets ||= copy.assets;
      model.autoSave ||= model.backup.autoSave;
    },
  },
};
