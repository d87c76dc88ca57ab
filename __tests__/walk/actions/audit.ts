export const actions = {
  'follow a finding': {
    weight: 10,
    when: (model) => model.opened,
    async run({ app, user }) {
      await app.openTab('Audit');
      // Every page of the site is plain http, and has no description and no social card.
      await app.text('3 warnings').waitFor();
      await user.tap(/No description Search results/);
      await app.page.getByRole('tabpanel', { name: 'HTML' }).filter({ visible: true }).waitFor();
    },
  },
};
