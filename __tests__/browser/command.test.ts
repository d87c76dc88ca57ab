import { execFile } from 'node:child_process';
import { articlePage, PARAGRAPHS } from '../factories/page';
import { startSite } from '../support/site';

let site;
beforeAll(async () => {
  site = await startSite({
    '/slow': { body: articlePage('', { headline: 'Slow' }), delayMs: 500 },
    '/quick': articlePage('', { headline: 'Quick' }),
  });
});
afterAll(() => site.close());

const extract = (...args) =>
  new Promise((resolve) =>
    execFile('node', ['desktop/dist/extract.mjs', ...args], (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    ),
  );

test('prints one line for each address in the order given, and fails if any did', async () => {
  const { status, stdout } = await extract(site.at('/slow'), 'not a url', site.at('/quick'));
  expect(
    stdout
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    expect.objectContaining({ requestedUrl: site.at('/slow'), title: 'Slow' }),
    { requestedUrl: 'not a url', error: 'Enter a valid web address.' },
    expect.objectContaining({ title: 'Quick' }),
  ]);
  expect(status).toBe(1);
});

test.each([
  ['markdown', '# Quick'],
  ['text', 'Quick'],
])('prints the article as %s', async (format, headline) => {
  const { status, stdout } = await extract('--format', format, site.at('/quick'));
  expect([status, stdout.trimEnd()]).toEqual([0, [headline, ...PARAGRAPHS].join('\n\n')]);
});

test.each([
  [[], /at least one address/],
  [['--timeout', 'soon', 'localhost'], /--timeout takes a number/],
  [['--format', 'pdf', 'localhost'], /--format takes/],
])('explains the wrong arguments %j', async (args, message) => {
  expect(await extract(...args)).toEqual({ status: 2, stdout: '', stderr: expect.stringMatching(message) });
});
