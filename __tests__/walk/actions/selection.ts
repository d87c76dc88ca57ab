import { downloadedZip } from '../../support/downloaded-zip';
import { listedItems, versionsOf } from '../model';
import { canDelete, finishDelete, hasRows, pickRow, TAGS } from './library';

/** Selects one row by a long press, or all of them. */
async function selectRows(walk) {
  const { app, user, model, random } = walk;
  const item = await pickRow(walk);
  const rows = random.chance(0.7) ? listedItems(model) : [item];
  await app.button(new RegExp(`^${item.page.title}`)).hover();
  await app.page.mouse.down();
  await app.text('1 selected').waitFor();
  await app.page.mouse.up();
  if (rows.length > 1) await user.tap('Select all');
  await app.text(`${rows.length} selected`).waitFor();
  return rows;
}

export const withSelection = (act) => ({
  weight: 2,
  when: hasRows,
  async run(walk) {
    await act(walk, await selectRows(walk));
    await walk.user.tap('Stop selecting');
  },
});

export const actions = {
  'tag a selection': withSelection(async ({ app, user, model, random }, rows) => {
    const tag = random.pick(TAGS);
    await user.tap('Tag');
    await user.type(/^Tags/, (await app.field(/^Tags/).inputValue()) + tag);
    await user.tap('Save tags');
    const shared = rows[0].tags.filter((one) => rows.every(({ tags }) => tags.includes(one)));
    for (const version of rows.flatMap((row) => versionsOf(model, row)))
      version.tags = [...new Set([...version.tags, ...shared, tag])];
  }),
  'mark a selection': withSelection(async ({ user, model }, rows) => {
    const isRead = !rows.every((row) => row.isRead);
    await user.tap(isRead ? 'Mark read' : 'Mark unread');
    for (const version of rows.flatMap((row) => versionsOf(model, row))) version.isRead = isRead;
  }),
  'export a selection': withSelection(async ({ app, user }, rows) => {
    await user.tap('Export');
    const files = await downloadedZip(app, () => user.tap(/^Markdown vault/));
    const notes = Object.keys(files).filter((name) => name.endsWith('.md'));
    expect(notes.sort()).toEqual([...rows.map(({ page }) => `${page.title}.md`), 'index.md'].sort());
  }),
  'delete a selection': {
    weight: 2,
    when: canDelete,
    async run(walk) {
      const rows = await selectRows(walk);
      await walk.user.tap('Delete');
      await finishDelete(walk, rows);
    },
  },
};
