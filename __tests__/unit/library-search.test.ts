import fc from 'fast-check';
import { hideItems, restoreItems } from '~/lib/library/delete';
import { setTags } from '~/lib/library/tags';
import { emptyLog } from '~/lib/storage/vacuum';
import { insertExtraction, updateExtraction } from '~/lib/storage/extraction-rows';
import { makeExtraction } from '../factories/extraction';
import { openDevice, storeExtraction } from '../support/device';
import { databaseHolds, rowsOf, saveItem, titlesFound } from '../support/library';

const ARTICLES = {
  cpp: 'Templates in C++ and generics in C# differ. NEAR the end, AND only then, 100% of snake_case.',
  c: 'Plain C has no templates. Mail ops@depot.net about the well-known bug.',
  quotes: 'She said “don’t” twice.',
  french: 'Un café crème à Besançon, un Œuf, et une ﬁcelle.',
  german: 'Die Straße am Donau\u00addampfer in Köln.',
  polish: 'Łódź i Gdańsk, Ærø.',
  turkish: 'İSTANBUL ve Diyarbakır.',
  vietnamese: 'Đường phố Hà Nội.',
  greek: 'Η ΟΔΟΣ στην Αθήνα, ο κόσμος.',
  russian: 'Зелёная Ёлка в Москве.',
  arabic: 'قرأت الكِتَابَ في أسوان',
  hebrew: 'קראתי בְּסֵפֶר טוב',
  chinese: '北京的猫喜欢用iPhone看书。',
  japanese: '東京のパン屋でコーヒーを飲む。',
  korean: '서울에서 도서관을 찾았다',
  thai: 'ฉันชอบกินข้าวผัด',
  hindi: 'यह किताब अच्छी है',
  emoji: 'Ripe 🍐\ufe0f today',
};

describe('search', () => {
  const device = openDevice();
  beforeAll(async () => {
    for (const [title, articleText] of Object.entries(ARTICLES)) {
      await saveItem(device, { title, articleText });
    }
    await saveItem(device, {
      title: 'Harbour tides',
      articleText: '',
      requestedUrl: 'https://short.link/x9',
      finalUrl: 'https://www.example.org/wiki/%E6%BD%AE%E6%B1%90_(Ebbe)?bad=%20',
      tags: ['To read'],
    });
    await saveItem(device, { title: 'idn', articleText: '', finalUrl: 'https://xn--bcher-kva.example/%E0%A4%A' });
    await storeExtraction(device, { title: 'unsaved', articleText: 'Templates' });
  });

  test.each([
    ['templates', 'c,cpp'],
    ['  TEMPL  ', 'c,cpp'],
    ['generics templates', 'cpp'],
    ['generics plain', ''],
    ['"generics", (templates)?', 'cpp'],
    ['"generics in c#"', 'cpp'],
    ['“has no Templates”, mail', 'c'],
    ['« un cafe creme »', 'french'],
    ['"templates no"', ''],
    ['"templ"', ''],
    ['"templates no', 'c'],
    ['"قرأت الكتاب"', 'arabic'],
    ['"서울에서 도서관을"', 'korean'],
    ['gene\u200brics\u00a0differ\n', 'cpp'],
    ['C++', 'cpp'],
    ['c#', 'cpp'],
    ['100%', 'cpp'],
    ['%', 'Harbour tides,cpp,idn'],
    ['snake_case', 'cpp'],
    ['NEAR', 'cpp'],
    ['generics OR plain', ''],
    ['gen*', ''],
    ['tokens:generics', ''],
    ['"', 'quotes'],
    ["'", 'quotes'],
    ["don't", 'quotes'],
    ['ops@depot.net', 'c'],
    ['well-known', 'c'],
    ['known', 'c'],
    ['harbour', 'Harbour tides'],
    ['example.org', 'Harbour tides'],
    ['https://www.example.org/wiki/%E6%BD%AE%E6%B1%90_(Ebbe)', 'Harbour tides'],
    ['潮汐', 'Harbour tides'],
    ['short.link', 'Harbour tides'],
    ['to read', 'Harbour tides'],
    ['read harbour', 'Harbour tides'],
    ['read templates', ''],
    ['ё', 'russian'],
    ['bücher.example', 'idn'],
    ['CAFE besancon oeuf ficelle', 'french'],
    ['cre\u0300me', 'french'],
    ['strasse koln donaudampfer', 'german'],
    ['STRAẞE', 'german'],
    ['lodz aero', 'polish'],
    ['istanbul DIYARBAKIR', 'turkish'],
    ['duong noi', 'vietnamese'],
    ['οδός αθηνα ΚΟΣ', 'greek'],
    ['елка МОСКВ', 'russian'],
    ['كتاب اسوان', 'arabic'],
    ['بفي', ''],
    ['ספר', 'hebrew'],
    ['猫', 'chinese'],
    ['北京', 'chinese'],
    ['京', 'chinese,japanese'],
    ['京北', ''],
    ['iphone', 'chinese'],
    ['用ｉＰｈｏｎｅ看', 'chinese'],
    ['パン', 'japanese'],
    ['ｺｰﾋｰ', 'japanese'],
    ['「東京」', 'japanese'],
    ['バン', ''],
    ['서울', 'korean'],
    ['도서관', 'korean'],
    ['서도', ''],
    ['ข้าว', 'thai'],
    ['किताब', 'hindi'],
    ['कताब', ''],
    ['🍐', 'emoji'],
  ])('for %j finds %j', async (typed, titles) => {
    expect((await titlesFound(device, typed)).sort().join()).toBe(titles);
  });

  test('for nothing visible lists all that is saved', async () => {
    expect(await titlesFound(device, ' \u200b\0')).toHaveLength(Object.keys(ARTICLES).length + 2);
  });

  test('takes anything that is typed, at any length', async () => {
    const syntax = fc.constantFrom(...'"\'*^:()-+{}, \0\ud800a猫', 'AND', 'NOT', 'NEAR(');
    const typed = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: syntax }));
    await fc.assert(
      fc.asyncProperty(typed, async (search) => expect(await titlesFound(device, search)).not.toContain('unsaved')),
      { numRuns: 500, examples: [['a '.repeat(50_000)], ['.'.repeat(50_000)]] },
    );
  });
});

test('any words copied from an article find it', async () => {
  const device = openDevice();
  const word = fc.string({
    unit: fc.oneof(...['grapheme', 'grapheme-ascii'].map((unit) => fc.string({ unit, maxLength: 1 }))),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(word, { minLength: 1 }), fc.nat(), async (words, start) => {
      const { id } = await saveItem(device, { title: 'it', articleText: words.join(' ') });
      const copied = words.slice(start % words.length).slice(0, 3);
      expect(await titlesFound(device, copied.join(' '))).toEqual(['it']);
      await hideItems(device, [id]);
    }),
    { numRuns: 200 },
  );
});

test('a word or phrase is found exactly where its tokens stand in a row', async () => {
  const device = openDevice();
  const textOf = (units, minLength, maxLength) => fc.string({ unit: fc.constantFrom(...units), minLength, maxLength });
  const spaced = (text) => ` ${text.match(/[ab]+|\S/g)?.join(' ')}`;
  const terms = fc.array(fc.tuple(textOf('ab+猫', 1, 3), textOf('ab+猫', 1, 2)), { minLength: 5 });
  await fc.assert(
    fc.asyncProperty(textOf(['a ', 'b ', 'a', 'b', '+', '猫', ' '], 20, 40), terms, async (articleText, typed) => {
      const { id } = await saveItem(device, { title: 'it', articleText, requestedUrl: '', finalUrl: 'https://z.zz' });
      for (const [term, next] of typed) {
        const holdsPhrase = `${spaced(articleText)} `.includes(`${spaced(`${term} ${next}`)} `);
        expect(await titlesFound(device, `"${term} ${next}"`)).toEqual(holdsPhrase ? ['it'] : []);
        expect(await titlesFound(device, term)).toEqual(spaced(articleText).includes(spaced(term)) ? ['it'] : []);
      }
      await hideItems(device, [id]);
    }),
  );
});

test('a caption that is its picture’s title is found, and nothing else of the Markdown', async () => {
  const device = openDevice();
  const articleMarkdown = '![Boats](https://z.zz/trawler.png "The \\[harbour\\] at dawn. © Smith&Sons")';
  await saveItem(device, { title: 'it', articleMarkdown });
  expect(await titlesFound(device, '[harbour] dawn smith&sons')).toEqual(['it']);
  expect(await titlesFound(device, 'trawler')).toEqual([]);
});

test.each([100_000, 2_000_000])(
  'an article of %i letters is indexed in stretches, and found by any of its words',
  async (length) => {
    const written = [];
    const device = openDevice({
      adapt: ({ sql }) => ({ sql: { ...sql, query: (...call) => (written.push(call), sql.query(...call)) } }),
    });
    const words = Array.from({ length: length / 20 }, (_, index) => `tree${index}-row`.padStart(19));
    await saveItem(device, { title: 'Long', articleText: words.join('\n') });
    await saveItem(device, { title: 'Next', articleText: 'walrus' });

    const stretches = written.filter(([text]) => text.includes('INTO library_search')).map(([, [tokens]]) => tokens);
    expect(Math.max(...stretches.map((tokens) => tokens.length))).toBeLessThan(40_000);
    expect(new Set(stretches.join('\0').match(/tree\d+ - row/g)).size).toBe(words.length);
    const cut = Number(/tree(\d+)/.exec(stretches[2])[1]);
    expect(await titlesFound(device, `"${words.slice(cut - 10, cut + 10).join(' ')}"`)).toEqual(['Long']);
    expect(await titlesFound(device, `${words[0]} ${words.at(-1)}`)).toEqual(['Long']);
    expect(await titlesFound(device, 'walrus')).toEqual(['Next']);
  },
);

test('a tag that is taken off leaves no trace in the index', async () => {
  const device = openDevice();
  const { id } = await saveItem(device, { tags: ['XYLOGRAPHY'] });
  expect(databaseHolds(device.folder, 'ylography')).toBe(true);
  await setTags(device, id, []);
  await device.db.read(emptyLog);
  expect(databaseHolds(device.folder, 'ylography')).toBe(false);
});

test('the index follows every way in which rows change', async () => {
  const device = openDevice();
  const inTransaction = (work) => device.db.transaction(work);
  const item = makeExtraction({ title: 'Synced', articleText: 'walrus', saved: true });

  await inTransaction((sql) => insertExtraction(sql, item));
  expect(await titlesFound(device, 'walrus')).toEqual(['Synced']);

  await inTransaction((sql) => updateExtraction(sql, item.id, { fields: { title: 'Edited', articleText: 'narwhal' } }));
  expect(await titlesFound(device, 'walrus')).toEqual([]);
  expect(await titlesFound(device, 'narwhal edited')).toEqual(['Edited']);

  await setTags(device, item.id, ['arctic']);
  expect(await titlesFound(device, 'arctic')).toEqual(['Edited']);
  await setTags(device, item.id, []);
  expect(await titlesFound(device, 'arctic')).toEqual([]);

  await hideItems(device, [item.id]);
  expect(await titlesFound(device, 'narwhal')).toEqual([]);
  await restoreItems(device, [item.id]);
  expect(await titlesFound(device, 'narwhal')).toEqual(['Edited']);

  await inTransaction(async (sql) => {
    await sql.query('DELETE FROM extractions WHERE id = ?', [item.id]);
    await insertExtraction(sql, item);
  });
  expect(await titlesFound(device, 'narwhal')).toEqual([]);
  expect(await titlesFound(device, 'walrus')).toEqual(['Synced']);
  expect(await rowsOf(device, 'PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});
