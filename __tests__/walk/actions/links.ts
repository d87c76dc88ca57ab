import { save } from '../model';
import { actions as extractActions } from './extract';

export const actions = {
  'check links': {
    weight: 20,
    when: (model) => !model.isOffline && (model.opened?.saved || extractActions.save.when(model)),
    async run({ app, user, model }) {
      await app.openTab('Links');
      await user.tap('Copy, share or check these links');
      await user.tap('Check links');
      // The site has neither of the pages in its menu.
      await app.checkbox('Broken 2').waitFor();
      if (!model.opened.saved) save(model, model.opened);
    },
  },
};
