// What must change for the markup to parse into the same tree, and to match the same selectors, with no script.
import { escapeAttribute } from '~/lib/text/html';
import { MARKS } from '~/types/snapshot-marks';
import type { Changes, Root } from './changes';

const HEADING = ':is(h1, h2, h3, h4, h5, h6)';
const ENDS_PARAGRAPH = `${HEADING}, address, article, aside, blockquote, center, dd, details, dialog, div, dl, dt,
  fieldset, figcaption, figure, footer, form, header, hgroup, hr, li, main, menu, nav, ol, p, pre, section, summary, table, ul`;
/** Scripts can nest these, but the parser would close the outer one. */
const MISNESTED = `a a, button button, li > li, :is(dd, dt) > :is(dd, dt), ${HEADING} > ${HEADING}`;
/** The parser closes nothing outside this element, which is otherwise a plain inline one now. */
const SCOPE = { before: '<applet>', after: '</applet>' };

export function keepStructure(root: Root, { change }: Changes): void {
  const misnested = new Set(root.querySelectorAll(MISNESTED));
  for (const element of root.querySelectorAll(`p :is(${ENDS_PARAGRAPH})`)) {
    const holder = element.parentElement?.closest(`button, foreignObject, object, ${ENDS_PARAGRAPH}`);
    if (holder?.localName === 'p') misnested.add(element);
  }
  for (const element of misnested) if (!('ownerSVGElement' in element)) change(element, SCOPE);

  // They stay as empty elements, since `:nth-child` and `+` count them.
  for (const element of root.querySelectorAll('script, noscript, template')) {
    change(element, { content: '', attributes: { shadowrootmode: null } });
  }
  // The parser would move these into the body, where they show.
  for (const element of root.querySelectorAll('head > :not(base, link, meta, script, style, title)')) {
    change(element, { name: '' });
  }
  for (const element of root.querySelectorAll(':not(:defined)')) {
    change(element, { attributes: { [MARKS.undefinedElement]: '' } });
  }
}

/** A frame given by `srcdoc` is never in quirks mode, so the quirks that show most are imitated. */
const QUIRKS = `<style>@layer{:is(body,td,th)>:is(${HEADING},p,pre,ul,ol):first-child{margin-top:0}table{font-size:medium;line-height:normal;text-align:start}}</style>`;

/** The first `<base>` counts. A frame has no other record of its address, and a page's may have changed by `history`. */
export function keepBase(page: Document, { change }: Changes): void {
  const isQuirkyFrame = page !== document && page.compatMode === 'BackCompat';
  const base = `<base href="${escapeAttribute(page.baseURI)}">${isQuirkyFrame ? QUIRKS : ''}`;
  const first = page.querySelector('head > :is(base, link, meta, script, style, title)');
  if (first) change(first, { before: base });
  else if (page.head) change(page.head, { appended: base });
}
