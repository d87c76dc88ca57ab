import { countWords } from '~/collector/writing/word-count';
import { appendPages, MAX_APPENDED_PAGES } from '~/lib/article/append-pages';
import { Cancelled } from '~/lib/async/scope';
import { extractAndStore } from '~/lib/extraction/extract-and-store';
import { readExtraction } from '~/lib/storage/extractions';
import { signInPage, storyPage } from '../factories/reader-pages';
import { openDevice } from '../support/device';
import { startSite } from '../support/site';

const OPTIONS = { timeoutSec: 60 };
const pathOf = (number) => (number === 1 ? '/story' : `/story/${number}`);
const story = (count) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, at) => [pathOf(at + 1), storyPage(at + 1, at + 1 < count && pathOf(at + 2))]),
  );

let site;
afterEach(() => site.close());

async function firstPageOf(routes, path = '/story') {
  site = await startSite(routes);
  const device = openDevice();
  const { id } = await extractAndStore(device, site.at(path), OPTIONS);
  await device.live.get(id).details?.done;
  const read = () => readExtraction(device, id);
  return {
    read,
    append: (options = {}) => appendPages(device, id, { ...OPTIONS, ...options }),
    parts: async () => (await read()).articleText.match(/(?<=Part )\d+/g).map(Number),
  };
}

test('the remaining pages are added in order, with their footnotes, pictures and links', async () => {
  const { append, read, parts } = await firstPageOf(story(3));
  const progress = [];
  expect(await append({ onProgress: (added) => progress.push(added) })).toBe(2);
  const after = await read();
  expect([progress, await parts(), after.nextPageUrl]).toEqual([[1, 2], [1, 2, 3], null]);
  expect(after.articleMarkdown.match(/^# .*|tree \d\[\^\d\]|^\[\^.*/gm)).toEqual([
    '# Notes from the orchard',
    ...[1, 2, 3].flatMap((number) => [`tree ${number}[^${number}]`, `[^${number}]: The note of page ${number}.`]),
  ]);
  expect(after.images.map(({ alt, width }) => [alt, width])).toEqual(
    [1, 2, 3].map((number) => [`Tree ${number}`, 300 + number]),
  );
  expect(after.links.map(({ href }) => href)).toContain(site.at('/gate-3'));
  expect(after.wordCount).toBe(countWords(after.articleText));
});

test('an article opened on its second page gets the pages before and after it', async () => {
  const second = storyPage(2, '/story/3').replace('<a rel="next"', '<a href="/story">1</a> $&');
  const { append, read, parts } = await firstPageOf({ ...story(3), '/story/2': second }, '/story/2');
  expect((await read()).previousPageUrl).toBe(site.at('/story'));
  expect([await append(), await parts()]).toEqual([2, [1, 2, 3]]);
  expect(await read()).toMatchObject({ previousPageUrl: null, nextPageUrl: null });
});

test('Cancel keeps what was added, and the next call goes on from there', async () => {
  const { append, parts } = await firstPageOf(story(3));
  const controller = new AbortController();
  await expect(append({ signal: controller.signal, onProgress: () => controller.abort() })).rejects.toBeInstanceOf(
    Cancelled,
  );
  expect(await parts()).toEqual([1, 2]);
  expect([await append(), await parts()]).toEqual([1, [1, 2, 3]]);
});

test('it stops after twenty pages, and still says that there are more', async () => {
  const { append, read } = await firstPageOf(story(MAX_APPENDED_PAGES + 2));
  expect([await append(), (await read()).nextPageUrl]).toEqual([20, site.at('/story/22')]);
}, 400_000);

test('a site that answers every later page with its last adds it once', async () => {
  const { append, parts, read } = await firstPageOf({ ...story(3), '/story/3': storyPage(2, '/story/4') });
  expect([await append(), await parts(), (await read()).nextPageUrl]).toEqual([1, [1, 2], null]);
});

test.each([
  ['status 404', () => ({ status: 404, body: storyPage(2) })],
  ['no article', () => signInPage()],
  ['another site', () => ({ status: 302, headers: { location: site.elsewhere('/story/3') } })],
])('a next page with %s is refused, and nothing changes', async (reason, route) => {
  const { append, read } = await firstPageOf({ ...story(3), '/story/2': route });
  const before = await read();
  await expect(append()).rejects.toThrow(reason);
  expect(await read()).toEqual(before);
});
