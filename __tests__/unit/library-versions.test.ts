import fc from 'fast-check';
import { atOnce } from '~/lib/async/steps';
import { compareText } from '~/lib/compare/compare-text';
import { compareVersions } from '~/lib/compare/compare-versions';
import { finishDelete, hideItems, restoreItems } from '~/lib/library/delete';
import { listFacets, listLibrary } from '~/lib/library/list';
import { setTags } from '~/lib/library/tags';
import { listVersions, withOtherVersions } from '~/lib/library/versions';
import { makeExtraction } from '../factories/extraction';
import { openDevice } from '../support/device';
import { saveItem } from '../support/library';

const changesOf = (before, after) => atOnce(compareText(before, after));
const compare = (before, after) => atOnce(compareVersions(before, after));
const ADDRESS = 'https://journal.example/prices';

describe('saves of one page', () => {
  let device, older, newer;
  const rows = async (search = '') => (await listLibrary(device, { search, sort: 'relevance' })).items;
  beforeEach(async () => {
    device = openDevice();
    const save = (day, ending, fields) =>
      saveItem(device, { fetchedAt: `2026-01-0${day}T00:00:00.000Z`, finalUrl: ADDRESS + ending, ...fields });
    newer = await save(2, '?utm_source=mail', { articleText: 'pears plums', tags: ['fruit'] });
    older = await save(1, '#top', { articleText: 'pears quinces' });
  });

  test('are one row, which a route is not part of', async () => {
    expect(await rows()).toMatchObject([{ id: newer.id, versionCount: 2, isNewest: true }]);
    expect(await listFacets(device)).toMatchObject({ domains: [{ count: 1 }], tags: [{ count: 1 }] });
    await saveItem(device, { finalUrl: `${ADDRESS}#/basket` });
    expect(await rows()).toHaveLength(2);
    expect((await withOtherVersions(device, [newer.id])).sort()).toEqual([older.id, newer.id].sort());
  });

  test('are found once, as the newest version that matches', async () => {
    expect(await rows('pears')).toMatchObject([{ id: newer.id }]);
    expect(await rows('quinces')).toMatchObject([{ id: older.id, isNewest: false }]);
  });

  test('share their tags', async () => {
    expect(await listVersions(device, ADDRESS)).toMatchObject([{ id: newer.id }, { tags: ['fruit'] }]);
    await setTags(device, older.id, ['market']);
    expect(await listVersions(device, ADDRESS)).toMatchObject([{ tags: ['market'] }, { tags: ['market'] }]);
  });

  test('stand in for one that is deleted', async () => {
    await hideItems(device, [newer.id]);
    expect([await rows(), await rows('plums')]).toMatchObject([[{ id: older.id, versionCount: 1 }], []]);
    await restoreItems(device, [newer.id]);
    expect(await rows('plums')).toMatchObject([{ id: newer.id, versionCount: 2 }]);
    await hideItems(device, [newer.id]);
    await finishDelete(device, newer.id);
    expect(await rows()).toMatchObject([{ id: older.id, isNewest: true, tags: ['fruit'] }]);
  });
});

describe('comparing', () => {
  const SIGNS = { same: ['', ''], added: ['{', '}'], removed: ['[', ']'] };
  const shown = ({ parts, unchanged }) =>
    unchanged?.length ?? parts.map(({ kind, text }) => SIGNS[kind].join(text)).join('');

  test.each([
    [
      'A\n\nPears cost 3 pounds a box.\n\nB',
      'A\n\nPears cost 4 euros a box.\n\nB',
      [1, 'Pears cost [3 pounds]{4 euros} a box.', 1],
    ],
    [
      'We shut at five.\nEnd',
      'New hours apply\nWe shut at six.\nEnd',
      ['{New hours apply}', 'We shut at [five]{six}.', 1],
    ],
    ['The tide is out.', 'Quinces keep until the spring.', ['[The tide is out.]', '{Quinces keep until the spring.}']],
    ['北京的猫喜欢看书。', '北京的狗喜欢看书。', ['北京的[猫]{狗}喜欢看书。']],
    ['On top of a rather odd list', 'On top of the list', ['On top of [a rather odd]{the} list']],
    ['We do sell data.', 'We do not sell data.', ['We do {not }sell data.']],
  ])('%j with %j', (before, after, blocks) => {
    expect(changesOf(before, after).blocks.map(shown)).toEqual(blocks);
  });

  test('loses no word of either text', () => {
    const text = fc.string({
      unit: fc.constantFrom('a ', 'b ', 'cd', '猫', '.', ' ', '\n'),
      maxLength: 80,
      size: 'max',
    });
    const linesOf = (whole) => whole.split('\n').flatMap((line) => line.trim() || []);
    fc.assert(
      fc.property(text, text, (before, after) => {
        const without = (left) =>
          changesOf(before, after).blocks.flatMap(
            ({ parts, unchanged }) =>
              unchanged ?? (parts.map((part) => (part.kind === left ? '' : part.text)).join('') || []),
          );
        expect([without('added'), without('removed')]).toEqual([linesOf(before), linesOf(after)]);
      }),
      { numRuns: 500 },
    );
  });

  test('stays word by word when each of 3,000 paragraphs has changed', () => {
    const book = (word) => Array.from({ length: 3000 }, (_, row) => `Tree ${row} in the row is ${word}.`).join('\n');
    expect(changesOf(book('bare'), book('green'))).toMatchObject({ wordsAdded: 3000, wordsRemoved: 3000 });
  });

  test('lists links and images added or removed, and not those that differ by tracking or size', () => {
    const at = (path) => `https://z.zz/${path}`;
    const { links, images } = compare(
      makeExtraction({
        links: [{ href: at('a?utm_id=1') }, { href: at('b') }],
        images: [{ src: at('small') }, { src: at('old') }],
      }),
      makeExtraction({
        links: [{ href: at('a?utm_id=2') }, { href: at('c') }],
        images: [
          { src: at('large'), variants: [{ src: at('small') }] },
          { src: at('pixel'), width: 1, height: 1 },
        ],
      }),
    );
    expect(links).toMatchObject({ added: [{ href: at('c') }], removed: [{ href: at('b') }] });
    expect(images).toMatchObject({ added: [], removed: [{ src: at('old') }] });
  });
});
