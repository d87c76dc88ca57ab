// Each page in fixtures/writing stands beside its Markdown and its plain text. UPDATE_FIXTURES=1 rewrites those.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { roundTripFault } from '~/bench/markdown-parts/round-trip';
import { setUpWriter } from './fixtures/writing/write-page';

const { write } = setUpWriter();
const pathOf = (name) => join(__dirname, 'fixtures/writing', name);
const kinds = readdirSync(pathOf('')).flatMap((name) => /^(.*)\.html$/.exec(name)?.[1] ?? []);

test.each(kinds)('writes %s', async (kind) => {
  const { articleMarkdown, articleText, content } = await write(readFileSync(pathOf(`${kind}.html`), 'utf8'));
  for (const [name, written] of Object.entries({ [`${kind}.md`]: articleMarkdown, [`${kind}.txt`]: articleText })) {
    if (process.env.UPDATE_FIXTURES) writeFileSync(pathOf(name), `${written}\n`);
    expect(`${written}\n`).toBe(readFileSync(pathOf(name), 'utf8'));
  }
  expect(roundTripFault(articleMarkdown, content)).toBeNull();
});
