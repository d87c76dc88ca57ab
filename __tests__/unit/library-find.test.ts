import fc from 'fast-check';
import { atOnce } from '~/lib/async/steps';
import { hideItems } from '~/lib/library/delete';
import { deleteHighlight, putHighlight } from '~/lib/library/highlights';
import { listFacets, listLibrary, listLibraryIds } from '~/lib/library/list';
import { markRead, putReadingState } from '~/lib/library/reading-state';
import { suggestTags } from '~/lib/library/suggest-tags';
import { renameTag, tagPages } from '~/lib/library/tags';
import { findPassage } from '~/lib/search/passages';
import { termsOf } from '~/lib/storage/search-tokens';
import { replaceSpans } from '~/lib/text/spans';
import { makeHighlight } from '../factories/highlight';
import { openDevice } from '../support/device';
import { saveItem, titlesFound } from '../support/library';

const FILLER = 'Nothing much happens in this sentence. '.repeat(40);
const shown = ({ text, marks }) =>
  replaceSpans(
    text,
    marks.map((mark) => ({ ...mark, text: `[${text.slice(mark.from, mark.to)}]` })),
  );
const passageIn = (text, typed) => atOnce(findPassage([{ kind: 'text', text }], termsOf(typed)));
const rows = async (device, search = '') => (await listLibrary(device, { search, sort: 'relevance' })).items;

test('the best match comes first: in the title, then often, then once', async () => {
  const device = openDevice();
  const texts = { Quinces: 'A quince.', Often: 'Quince jam. '.repeat(9), Once: 'A quince.', Never: '' };
  for (const [title, text] of Object.entries(texts)) await saveItem(device, { title, articleText: FILLER + text });
  expect(await titlesFound(device, 'quince', { sort: 'relevance' })).toEqual(['Quinces', 'Often', 'Once']);
  expect(await titlesFound(device, 'quince', { sort: 'newest' })).toEqual(['Once', 'Often', 'Quinces']);
  expect((await rows(device, 'quince'))[0].titleMarks).toEqual([{ from: 0, to: 7 }]);
});

test.each([
  ['They start the art of pruning.', 'art', 'They start the [art] of pruning.', 'art'],
  [`${FILLER}\nDie Straße im Café.`, 'strasse caf', 'Die [Straße] im [Café].', 'Straße im Café'],
  [`Pears. ${FILLER}\n${FILLER} Ripe pears fall.`, 'pear ripe', '[Ripe] [pears] fall.', 'Ripe pears'],
  [`${FILLER}\nQuinces\n\nThey keep.`, 'quince', '[Quinces] · They keep.', 'Quinces'],
  ['No frosty nights. No frost.', '"no frost"', '[No frost].', 'No frost'],
  ['北京的猫喜欢用iPhone看书。', '猫 iph', '北京的[猫]喜欢用[iPhone]看书。', '猫喜欢用iPhone'],
  [`${'word '.repeat(20)}limpet`, 'limpet', '…word word word word word [limpet]', 'limpet'],
])('passage %#', (text, typed, marked, find) => {
  const passage = passageIn(text, typed);
  expect([shown(passage), passage.find]).toEqual([marked, find]);
});

test('any word of a text is marked near the start of its passage', () => {
  const word = fc.string({ unit: fc.constantFrom(...'aÉßİж猫한'), minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 600, size: 'max' }), fc.nat(), (words, place) => {
      const typed = words[place % words.length];
      const { text, marks } = passageIn(words.join(' '), typed);
      expect(marks[0].from).toBeLessThan(35);
      expect(termsOf(text.slice(marks[0].from, marks[0].to))[0].text).toContain(termsOf(typed)[0].text);
    }),
  );
});

test('authors, highlights and notes are found, and open at their words', async () => {
  const device = openDevice();
  const { id } = await saveItem(device, { author: 'Zoë Marsh', tags: ['machine', 'learning'] });
  await putHighlight(device, makeHighlight(id, { exact: 'south slope', note: 'Ask about drainage' }));
  const passage = async (search) => (await rows(device, search))[0].passage;
  expect(await passage('zoe')).toMatchObject({ kind: 'author', text: 'Zoë Marsh', find: undefined });
  expect(await passage('slope')).toMatchObject({ kind: 'highlight', find: 'south slope' });
  expect(await passage('drainage')).toMatchObject({ kind: 'note', find: 'south slope' });
  expect(await rows(device, '"machine learning"')).toEqual([]);
});

test('filters are exact, combine, and are counted', async () => {
  const device = openDevice();
  const pages = { A: ['Art'], B: ['art', 'work'], C: ['article'], Hidden: ['art', 'gone'] };
  const ids = {};
  for (const [title, tags] of Object.entries(pages)) ids[title] = (await saveItem(device, { title, tags })).id;
  const highlight = makeHighlight(ids.C);
  await putHighlight(device, highlight);
  await putReadingState(device, ids.B, { progress: 0.4 });
  await markRead(device, [ids.A], true);
  await hideItems(device, [ids.Hidden]);

  expect(await listFacets(device)).toMatchObject({
    tags: [
      { name: 'Art', count: 2 },
      { name: 'article', count: 1 },
      { name: 'work', count: 1 },
    ],
    unread: 2,
    highlighted: 1,
  });
  expect(await rows(device)).toMatchObject([{ highlightCount: 1 }, { progress: 0.4, read: false }, { read: true }]);
  expect(await listLibraryIds(device, { search: '', sort: 'title', tag: 'ART' })).toEqual([ids.A, ids.B]);
  expect(await titlesFound(device, 'orchard', { tag: 'art', unread: true })).toEqual(['B']);
  expect(await titlesFound(device, '', { highlighted: true })).toEqual(['C']);

  await deleteHighlight(device, highlight);
  await markRead(device, [ids.A], false);
  expect(await listFacets(device)).toMatchObject({ unread: 3, highlighted: 0 });
});

test('tagging many keeps what only some have, and a rename merges', async () => {
  const device = openDevice();
  const first = await saveItem(device, { title: 'A', tags: ['old', 'own'] });
  const ids = [first.id, (await saveItem(device, { title: 'B', tags: ['Old'] })).id];
  const tags = async () => (await rows(device)).map((row) => row.tags.join());

  await tagPages(device, ids, ['new']);
  expect(await tags()).toEqual(['new', 'new,own']);
  await expect(tagPages(device, ids, [...'abcdefghijklmnopqrst'])).rejects.toThrow('up to 20 tags');
  await expect(renameTag(device, 'new', 'a, b')).rejects.toThrow('one name');
  await renameTag(device, 'NEW', ' own ');
  expect(await tags()).toEqual(['own', 'own']);
});

test('a suggested tag completes the one being typed, or is added or taken out', () => {
  const existing = [
    { name: 'café', count: 1 },
    { name: 'work', count: 5 },
  ];
  const lines = (typed) => suggestTags(existing, typed).map(({ toggled }) => toggled);
  expect(lines('a, cafe')).toEqual(['a, café, ']);
  expect(lines('Work, new')).toEqual(['new, ', 'Work, new, café, ']);
});
