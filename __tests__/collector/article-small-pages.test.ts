// On these pages the model has little to go by, so the results must not depend on it.
import { htmlPage, paragraphs } from '../factories/page';
import { setUpCollector } from '../support/collector';

const { collect } = setUpCollector();

const textOf = async (body) => (await collect(htmlPage(`<div><a href="/">Home</a></div>${body}`))).articleText;

test.each([
  ['code', '<pre>pear\nplum</pre>', 'pear\nplum'],
  ['a short list', '<h2>Varieties</h2><ul><li>Comice</li><li>Warden</li></ul>', 'Varieties\n\n• Comice\n• Warden'],
  [
    'its sources',
    '<h2>Sources</h2><ol><li><a href="https://vale.example/a">Vale survey</a></li></ol>',
    '1. Vale survey',
  ],
])('keeps %s at the end of a post', async (_, ending, expected) => {
  const text = await textOf(`<div class="post"><h1>Pears</h1>${paragraphs(0, 2)}${ending}</div>`);
  expect(text.slice(-expected.length)).toBe(expected);
});

test.each([
  ['a copyright line', '<div id="unten"><p>Feldblatt, alle Rechte vorbehalten.</p></div>'],
  ['a box about the site', `<div id="colonne"><h3>À propos</h3>${paragraphs(1, 2)}</div>`],
  ['counted reactions', `<div><h3>2 réactions</h3><div>${paragraphs(1, 2)}</div><div>${paragraphs(2, 3)}</div></div>`],
])('leaves out %s under a short post', async (_, extra) => {
  const post = 'The orchard is shut on Monday. It opens again on Tuesday at nine.';
  expect(await textOf(`<div id="inhalt"><h1>Shut</h1><p>${post}</p></div>${extra}`)).toBe(`Shut\n\n${post}`);
});

test('takes a product’s price and details, and not its button', async () => {
  const text =
    await textOf(`<div><div><h1>Okuliermesser</h1><div><span>28,00 €</span></div><button>In den Warenkorb</button></div>
    <div><p>Ein Klappmesser mit flachem Rücken, einseitig geschliffen.</p></div>
    <div class="daten"><dl><dt>Gewicht</dt><dd>240 g</dd></dl></div></div>`);
  expect(text).toMatch(/28,00 €\n\nEin Klappmesser.*\n\nGewicht\s+240 g$/);
});

test('a menu above a copyright line is no article', async () => {
  const tiles = ['Birnen', 'Pflaumen', 'Führungen und Preise', 'Kontakt'].map(
    (name) => `<div><a href="/x">${name}</a></div>`,
  );
  const html = htmlPage(
    `<h1>Obstgarten</h1><div>${tiles.join('')}</div><p>Feldblatt am Hang, alle Rechte vorbehalten.</p>`,
  );
  expect((await collect(html)).articleFound).toBe(false);
});
