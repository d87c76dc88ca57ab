import { readFileSync } from 'node:fs';
import { withSelection } from './selection';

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
      await user.tap('Close Find');
    },
  },
  'audit a selection': withSelection(async ({ app, user }, rows) => {
    await user.tap('Export');
    const [download] = await Promise.all([app.page.waitForEvent('download'), user.tap('Audit as CSV')]);
    expect(readFileSync(await download.path(), 'utf8').match(/^warning,description-missing,/gm)).toHaveLength(
      rows.length,
    );
  }),
};
