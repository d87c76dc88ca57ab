import { endlessPage, pageOfLevels, pageOfMegabytes, pageOfNodes } from '../factories/large-pages';
import { articlePage, PARAGRAPHS } from '../factories/page';
import { setUpPipeline } from '../support/pipeline';

const { extract } = setUpPipeline();

const FILL_SHADOW = `const root = host.attachShadow({ mode: 'open' }); for (let n = 0; n < 500_000; n++) root.append('')`;

/** The view gets only the start, which spares the machine. */
function endlessForTheApp(request, response) {
  if (request.headers['sec-fetch-dest'] !== 'document') return endlessPage('<!--', 'pear ', true)(request, response);
  response.writeHead(200, { 'content-type': 'text/html' }).write('<!-- pear');
}

test.each([
  ['25 MB of HTML', 'as it declares', () => pageOfMegabytes(26)],
  ['25 MB of HTML', 'that a script adds', () => articlePage(`<script>document.body.title = 'é'.repeat(14e6)</script>`)],
  ['25 MB of HTML', 'in a compressed comment without end', () => endlessForTheApp],
  ['500,000 nodes', 'most of them text and comments', () => pageOfNodes(500_100, 'hidden')],
  [
    '500,000 nodes',
    'in a shadow root',
    () => articlePage(`<div id="host" hidden></div><script>${FILL_SHADOW}</script>`),
  ],
  ['1,000 levels', 'just', () => pageOfLevels(1001)],
  ['1,000 levels', 'by far', () => pageOfLevels(12_000, 'hidden')],
])('refuses a page with over %s, %s', async (limit, _, page) => {
  await expect(extract(page())).rejects.toThrow(`too large to extract: it has more than ${limit}`);
});

test.each([
  ['nodes', () => pageOfNodes(499_000, 'hidden')],
  ['levels', () => pageOfLevels(990)],
])('reads a page that is just under the limit on %s to its end', async (_, page) => {
  expect((await extract(page())).articleText).toContain(PARAGRAPHS.at(-1));
});
