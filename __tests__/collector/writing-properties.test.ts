// Hundreds of generated pages are written in one visit to the browser, and then checked one by one.
import fc from 'fast-check';
import { roundTripFault } from '~/bench/markdown-parts/round-trip';
import { PARSERS, decode } from './fixtures/writing/rendering';
import { trickyText } from './fixtures/writing/tricky-text';
import { setUpWriter } from './fixtures/writing/write-page';

const { inPage } = setUpWriter();
const SAMPLES = Number(process.env.SAMPLES ?? 600);
const STYLES = { strong: 'strong', em: 'em', s: 's', del: 's', code: 'code', sup: 'sup' };

const asHtml = (text) => text.replace(/[&<"]/g, (sign) => `&#${sign.charCodeAt(0)};`);
const text = trickyText.map((whole) => asHtml([...whole].slice(0, 12).join('')));
const several = (part) => fc.array(part, { minLength: 1, maxLength: 4 }).map((parts) => parts.join(''));
const within = (tag, content, attributes = '') => content.map((inner) => `<${tag}${attributes}>${inner}</${tag}>`);

function inlines(leaves, depth = 3) {
  if (!depth) return several(fc.oneof(...leaves));
  const inner = inlines(leaves, depth - 1);
  const styled = ['strong', 'em', 's', 'code', 'sup'].map((tag) => within(tag, inner));
  return several(fc.oneof({ arbitrary: fc.oneof(...leaves), weight: 10 }, ...styled, within('a', text, ' href="to"')));
}

function blocks(line, depth = 3) {
  const flat = [within('p', line), within('h2', line), within('pre', text), fc.constant('<hr>')];
  if (!depth) return several(fc.oneof(...flat));
  const inner = blocks(line, depth - 1);
  const items = several(within('li', inner));
  const table = within('table', several(within('tr', several(within('td', line)))));
  const nested = [within('blockquote', inner), within('ul', items), within('ol', items, ' start="9"'), table];
  return several(fc.oneof({ arbitrary: fc.oneof(...flat), weight: 8 }, ...nested));
}

const words = [text, text, fc.constantFrom('a', ' ', 'b c', '港', '<br>')];

async function writeEach(arbitrary, count = SAMPLES) {
  const samples = fc.sample(arbitrary, count).map((html, index) => html.replaceAll('@note', `note${index}`));
  const written = await inPage(
    samples.map((html) => `<section>${html}</section>`).join(''),
    'return [...document.body.children].map((root) => writer.writeWithin(root))',
  );
  expect(written).toHaveLength(count);
  return written.map((result, index) => ({ ...result, html: samples[index] }));
}

/** Each visible character of some HTML, with the styles around it. Tags that we never write count as text. */
function styledCharacters(html) {
  const open = {};
  return html.split(/(<\/?(?:p|a|br|strong|em|s|del|code|sup)(?: href="[^"]*")?>)/).flatMap((piece, index) => {
    const tag = index % 2 ? /\w+/.exec(piece)[0] : null;
    if (STYLES[tag]) open[STYLES[tag]] = (open[STYLES[tag]] ?? 0) + (piece[1] === '/' ? -1 : 1);
    const styles = Object.keys(open).filter((name) => open[name]);
    const characters = tag ? [] : [...decode(piece.replaceAll('<', 'LIVE')).replace(/\s/g, '')];
    return characters.map((character) => character + styles.sort());
  });
}

const faultsOf = (written, faultOf) =>
  written
    .map((result) => ({ fault: faultOf(result), html: result.html, markdown: result.articleMarkdown }))
    .filter(({ fault }) => fault)
    .sort((a, b) => a.html.length - b.html.length)
    .slice(0, 5);

test('any styled text comes back with the same characters in the same styles, and none as HTML', async () => {
  // Code with lines is a block, a long superscript is small print, and marked misreads backticks in styled code.
  const isExempt = /<code>.*<br>.*<\/code>|<sup>.{60,}<\/sup>|<code>.*`.*<\/code>/s;
  const written = await writeEach(within('p', inlines(words)).filter((html) => !isExempt.test(html)));
  for (const [parser, render] of PARSERS) {
    const differs = ({ html, articleMarkdown }) =>
      `${styledCharacters(render(articleMarkdown))}` !== `${styledCharacters(html)}` && parser;
    expect(faultsOf(written, differs)).toEqual([]);
  }
});

test('any nesting of blocks, pictures, formulas and notes survives the round trip', async () => {
  const others = [
    text.map((alt) => `<img src="p-1x1.png" alt="${alt}">`),
    text.map((tex) => `<span class="math" data-tex="${tex}"></span>`),
    fc.constant('<sup><a href="#@note">1</a></sup>'),
  ];
  const line = inlines([...words, ...others], 1);
  const note = blocks(inlines(words, 1), 1).map((body) => `<div id="@note">Note${body.replaceAll('h2>', 'p>')}</div>`);
  const page = fc.tuple(blocks(line, 2), note).map((parts) => parts.join(''));
  const written = await writeEach(page, SAMPLES / 6);
  expect(faultsOf(written, ({ articleMarkdown, content }) => roundTripFault(articleMarkdown, content))).toEqual([]);
});

test('no formula holds HTML or a link for a parser that knows no maths', async () => {
  const formula = fc.tuple(fc.constantFrom('span', 'div'), trickyText.map(asHtml));
  const pieces = several(
    fc.oneof(
      text,
      formula.map(([tag, tex]) => `<${tag} class="math" data-tex="${tex}"></${tag}>`),
    ),
  );
  const written = await writeEach(pieces);
  const [[, render]] = PARSERS;
  const isLive = ({ articleMarkdown }) => /<(?!\/?(p|em|strong|s)>)/.test(render(articleMarkdown));
  expect(faultsOf(written, isLive)).toEqual([]);
});
