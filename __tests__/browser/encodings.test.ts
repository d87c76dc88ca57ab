import { setUpPipeline } from '../support/pipeline';

const { extract } = setUpPipeline();

const SENTENCE =
  "Le verger fut planté là où le gel s'écoule, et chaque été les poires mûres sont pesées à côté du pré.";
const page = (head = '') =>
  `<!doctype html>\n<head>${head}<title>Verger</title></head>\n<p>${SENTENCE}</p>\n<pre>un\ndeux</pre>\n<p>${SENTENCE}</p>`;
const BOM = '\ufeff';

test.each([
  ['UTF-8 that nothing declares', Buffer.from(page()), ''],
  ['UTF-8 with a byte-order mark, against its header', Buffer.from(BOM + page()), '; charset=iso-8859-1'],
  ['UTF-16, little-endian', Buffer.from(BOM + page('<meta charset="utf-8">'), 'utf16le'), ''],
  ['UTF-16, big-endian', Buffer.from(BOM + page(), 'utf16le').swap16(), '; charset=utf-8'],
  ['Latin-1 that a tag declares', Buffer.from(page('<meta charset="ISO-8859-1">'), 'latin1'), ''],
  ['Latin-1 that a header declares', Buffer.from(page(), 'latin1'), ';Charset="latin1"'],
  ['Latin-1 that nothing declares', Buffer.from(page(), 'latin1'), ''],
  ['Windows line ends', Buffer.from(page().replaceAll('\n', '\r\n')), '; charset=utf-8'],
  ['old Mac line ends', Buffer.from(page().replaceAll('\n', '\r')), '; charset=utf-8'],
])('reads a page saved with %s', async (_, body, charset) => {
  const { articleText } = await extract({ body, type: `text/html${charset}` });
  expect(articleText).toBe(`Verger\n\n${SENTENCE}\n\nun\ndeux\n\n${SENTENCE}`);
});

test.each(['windows-1252', 'shift_jis'])(
  'reads undeclared UTF-8 that the engine takes for %s, as iOS does',
  async (guess) => {
    const last = 'Quarante variétés y poussent maintenant, presque toutes greffées sur des arbres du village.';
    const body = `${page()}<p id="end"></p><script>const last = "${last}"; end.textContent = last</script>`;
    const { articleText, meta, redirects } = await extract(({ headers }) => ({
      body,
      type: headers['sec-fetch-dest'] === 'document' ? `text/html; charset=${guess}` : 'text/html',
    }));
    expect(articleText).toBe(`Verger\n\n${SENTENCE}\n\nun\ndeux\n\n${SENTENCE}\n\n${last}`);
    expect([meta.find(({ key }) => key === 'charset').value, redirects]).toEqual(['UTF-8', []]);
  },
);
