// Parts of kept content that are there to be pressed, not read.
import { collapseSpaces } from '~/lib/text/spaces';
import { classOf, names } from '../../dom/attributes';
import { flatAncestors } from '../../dom/flat-tree';
import { showsQuantity } from '../../dom/form-values';
import { matchesIn } from '../../dom/matching';
import { decodedFragmentOf } from './notes/marks';
import type { ElementRule, Parser } from './parser';

const COPY_NAME = /(^|[^a-z])copy(?![a-z])|copy-?(btn|button|code)|clipboard/i;
const PERMALINK_SIGN = /^[¶§#🔗⚓∞\u200b\ufe0f]*$/u;
const PERMALINK_NAME = /anchor|permalink|head(er|ing)-?link|hash-?link/i;
const FIGURE_FILE = /\.(jpe?g|png|gif|webp|tiff?|svg|eps|pptx?)(\?|$)|download/i;
const HEADINGS = 'h1, h2, h3, h4, h5, h6';
const LONGEST_LABEL = 30;
const LONGEST_HEADING_CONTROL = 80;

const labelOf = (element: Element): string => collapseSpaces(element.textContent ?? '');

/** The first test spares reading the text of a large element. */
const isBrief = (element: Element): boolean =>
  element.childElementCount < 6 && labelOf(element).length <= LONGEST_LABEL;

const holdsCode = (box: Element | null): boolean =>
  box?.localName === 'pre' || box?.firstElementChild?.localName === 'pre';

/** Code blocks keep their buttons and labels in a wrapper, or in a bar within one. */
function isBesideCode(element: Element): boolean {
  const bar = element.parentElement;
  return [element, bar, bar?.parentElement].some(
    (box) => box && (holdsCode(box.previousElementSibling) || holdsCode(box.nextElementSibling)) && isBrief(box),
  );
}

/** Other buttons may hold a picture to enlarge, or the question of an accordion. */
function isCodeButton(button: Element): boolean {
  const hints = [classOf(button), button.getAttribute('aria-label'), button.getAttribute('title')].join(' ');
  // On anything but a button, "copy" may well mean body text.
  const isNamedSo = COPY_NAME.test(hints) && button.matches('button, clipboard-copy, [role="button"]');
  const isForCode = isNamedSo ? isBrief(button) : isBesideCode(button);
  return isForCode && !button.querySelector('img, p') && !button.closest('h1, h2, h3, h4, h5, h6');
}

/** The heading that a control stands in, or shares a small wrapper with. */
function headingBeside(control: Element): Element | null {
  let box = control.parentElement;
  while (box?.childNodes.length === 1 && !box.matches(HEADINGS)) box = box.parentElement;
  const heading =
    control.closest(HEADINGS) ??
    (box && box.childElementCount < 5 ? box.querySelector(`:scope > :is(${HEADINGS})`) : null);
  const isBeside =
    heading &&
    box &&
    (heading.contains(control) || labelOf(box).length < labelOf(heading).length + 2 * LONGEST_HEADING_CONTROL);
  return isBeside ? heading : null;
}

/** A link or a button may hold the heading's own words: all of them, those after its number, or those before a badge. */
function holdsHeadingText(control: Element, heading: Element): boolean {
  if (!heading.contains(control)) return false;
  const [whole, label] = [labelOf(heading), labelOf(control)];
  if (whole.startsWith(label)) return !!label && !/\p{L}/u.test(control.nextSibling?.nodeValue ?? '');
  return /^\P{L}*$|[:.–—-] ?$/u.test(whole.replace(label, ''));
}

/** A permalink, "copy link" or "edit", known by its place and its target, so in any language. */
function isHeadingControl(control: Element): boolean {
  const href = control.getAttribute('href') ?? '';
  if (href && !/#|^javascript:|action=edit/.test(href)) return false;
  const label = labelOf(control);
  if (href.includes('#') && PERMALINK_SIGN.test(label)) return !control.querySelector('img');
  if (/^(perma)?link\b/i.test(label) && PERMALINK_NAME.test(classOf(control)))
    return labelOf(control.parentElement ?? control) !== label;
  const heading =
    label.length <= LONGEST_HEADING_CONTROL && (href || control.localName !== 'a') && headingBeside(control);
  if (!heading || control.hasAttribute('aria-expanded') || holdsHeadingText(control, heading)) return false;
  const id = decodedFragmentOf(control);
  const target = id && (control.getRootNode() as Document).getElementById(id);
  return (
    !id ||
    (!!target && (target.contains(heading) || heading.contains(target) || target === control || !target.firstChild))
  );
}

/** Whether an element lies in a `<figure>`, or in a small box that opens with a picture. */
function isInFigure(element: Element): boolean {
  const opensWithPicture = (box: Element): boolean =>
    box.childElementCount <= 3 && matchesIn([box.firstElementChild as Element], 'img').length > 0;
  return !!element.closest('figure')?.querySelector('img') || flatAncestors(element).slice(0, 4).some(opensWithPicture);
}

/** "Download", "Full size" and the like, which stand by themselves beside a figure's picture. */
function isFigureControl(control: Element): boolean {
  const { href = '', origin } = control as HTMLAnchorElement;
  const isFile = FIGURE_FILE.test(href);
  const isButton =
    /^(#?$|javascript:)/.test(control.getAttribute('href') ?? '') ||
    control.hasAttribute('download') ||
    (origin === location.origin && !control.closest('figcaption, [class*="caption"]'));
  if (
    !(isFile || (isButton && control.closest('figure'))) ||
    control.querySelector('img') ||
    control.closest('td, blockquote')
  )
    return false;
  // A link within a sentence or after a label, such as "Source:", is part of the caption.
  const [before, after] = [control.previousSibling?.nodeValue ?? '', control.nextSibling?.nodeValue ?? ''];
  const standsAlone = !(before + after).trim() || (!/[\p{L}:©]\s*$/u.test(before) && !/\p{L}{3}/u.test(after));
  return standsAlone && labelOf(control).length < 2 * LONGEST_LABEL && isInFigure(control);
}

/** A figure's box of files, with the label above them. */
function isDownloadBox(box: Element): boolean {
  const isNamed = classOf(box).includes('download') && !box.querySelector('img, p');
  return isNamed && !!box.parentElement?.closest('figure, .figure')?.querySelector('img');
}

/** Skips such a control, with the separator or file size after it. */
function readControl(control: Element, parser: Parser): boolean {
  if (!isHeadingControl(control) && !isFigureControl(control)) return false;
  const after = control.nextSibling;
  if (after && /^\s*([|·•/]|\([\d.,]+ ?[kM]B\))\s*$/i.test(after.nodeValue ?? '')) parser.consumed.set(after, null);
  return true;
}

function readField(field: Element, { flow, style }: Parser): boolean {
  if (showsQuantity(field)) flow.addText(` ${(field as HTMLInputElement).value} `, style);
  return true;
}

export const FORM_FIELDS: ElementRule = { tags: ['select', 'textarea', 'input', 'progress', 'meter'], read: readField };

export const CONTROLS: ElementRule[] = [
  {
    tags: ['a', 'button'],
    roles: ['button'],
    read: readControl,
  },
  { tags: ['div'], read: isDownloadBox },
  // An icon font draws a word such as "info" as a picture.
  {
    classes: names('mw-editsection editsection material-icons material-icons-outlined material-symbols-outlined'),
    read: isBrief,
  },
  {
    tags: ['button', 'clipboard-copy'],
    roles: ['button'],
    classes: names('copy copybtn copy-btn copy-button copy-code copy-code-button copy-to-clipboard code-copy'),
    read: isCodeButton,
  },
  { classes: names('lang language-name language-label code-lang code-language toolbar'), read: isBesideCode },
];
