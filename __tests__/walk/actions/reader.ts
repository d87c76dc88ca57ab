import { readerOf, selectInReader } from '../../support/reader';
import { eventually } from '../../support/until';
import { setTags } from '../model';

const hasHighlight = (model, { page }) => model.results.some((result) => result.page === page && result.isHighlighted);

export const actions = {
  highlight: {
    weight: 20,
    // An Undo could bring back another save of the page, with a second highlight.
    when: (model) => model.opened?.saved && !model.undoable.length && !hasHighlight(model, model.opened),
    async run({ app, user, model, random }) {
      await app.openTab('Article');
      await selectInReader(app, model.opened.page.word);
      await user.tap(`Highlight ${random.pick(['yellow', 'pink'])}`);
      await readerOf(app).locator('mark').getByText(model.opened.page.word).waitFor();
      model.opened.isHighlighted = true;
    },
  },
  'remove a highlight': {
    weight: 10,
    when: (model) => model.opened?.isHighlighted && !model.undoable.length,
    async run({ app, user, model, random }) {
      await app.openTab('Article');
      await readerOf(app).locator('mark').click();
      await user.tap('Remove highlight');
      await app.button('Undo').waitFor();
      model.opened.isHighlighted = random.chance(0.5);
      await (model.opened.isHighlighted ? user.tap('Undo') : user.waitFiveSeconds());
    },
  },
  'copy with citation': {
    weight: 4,
    when: (model) => model.opened && !model.undoable.length,
    async run({ app, user, model }) {
      await app.openTab('Article');
      await selectInReader(app, model.opened.page.word);
      await user.tap('Copy with citation');
      await eventually(async () => expect(await app.clipboard()).toContain(`“${model.opened.page.word}”`));
    },
  },
  'find in the article': {
    weight: 4,
    when: (model) => model.opened && !model.undoable.length,
    async run({ app, user, model }) {
      await app.openTab('Article');
      await user.tap('Find');
      await user.type('Find in the article', `spoke of the ${model.opened.page.word}`);
      await app.text('1 of 1').waitFor();
      await user.tap('Close Find');
    },
  },
  'tag from the Result': {
    weight: 8,
    when: (model) => model.opened?.saved,
    async run({ user, model }) {
      await user.tap('Tags');
      await user.type(/^Tags/, 'cited');
      await user.tap('Save tags');
      setTags(model, model.opened, ['cited']);
    },
  },
};

export function check({ lines, isEnabled }, model) {
  if (model.opened && isEnabled['Text settings'])
    expect(lines.includes('1 highlight')).toBe(hasHighlight(model, model.opened));
}
