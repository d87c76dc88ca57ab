import { save, savedItems } from '../model';

/** With a batch's results on top, the Library still fits on the screen. */
const MOST_SAVED = 10;

export const actions = {
  'download all images': {
    weight: 25,
    when: (model) => model.opened?.saved === false && !model.isOffline && savedItems(model).length < MOST_SAVED,
    async run({ app, user, model }) {
      await app.openTab('Images');
      await user.tap('Download all');
      await app.button('Downloaded').waitFor();
      save(model, model.opened);
    },
  },
};
