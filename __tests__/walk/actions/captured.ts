export const actions = {
  'see the page as captured': {
    weight: 6,
    when: (model) => model.opened,
    async run({ app, model }) {
      await app.openTab('HTML');
      await app.radio('As captured').click();
      await app.viewer('"The page as captured"').getByText(model.opened.page.word).waitFor();
      await app.radio('Source').click();
      await app.openTab('Article');
    },
  },
};
