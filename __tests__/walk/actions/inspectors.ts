import { actions as extracting } from './extract';

export const actions = {
  'ask for the desktop version': {
    ...extracting.extract,
    weight: 2,
    async run(walk) {
      await walk.user.goTo('Extract');
      await walk.app.page.getByRole('switch', { name: 'Ask for the desktop version' }).check();
      await extracting.extract.run(walk);
      await walk.app.text(/^Desktop version$/).waitFor();
    },
  },
  'find in the HTML': {
    weight: 6,
    when: (model) => model.opened,
    async run({ app, user }) {
      await app.openTab('HTML');
      await app.checkbox('Pretty').click();
      await user.tap('Find');
      await app.field('Find in the code').fill('<!doctype');
      await app.text('1 of 1').waitFor();
      await user.tap('Close Find');
      await app.openTab('Article');
    },
  },
  'search the headers': {
    weight: 4,
    when: (model) => model.opened,
    async run({ app, user }) {
      await app.openTab('Headers');
      await app.field('Search headers').fill('no such header');
      await user.tap('Show all headers');
      await app.button(/^content-type/).waitFor();
    },
  },
};
