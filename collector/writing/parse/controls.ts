// Parts of kept content that are there to be pressed, not read.
import { collapseSpaces } from '~/lib/text/spaces';
import { classOf, names } from '../../dom/attributes';
import type { ElementRule } from './parser';

const COPY_NAME = /(^|[^a-z])copy(?![a-z])|copy-?(btn|button|code)|clipboard/i;
const PERMALINK_SIGN = /^[¶§#🔗⚓∞\u200b\ufe0f]*$/u;
const PERMALINK_NAME = /anchor|permalink|head(er|ing)-?link|hash-?link/i;
const LONGEST_LABEL = 30;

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

/** The sign beside a heading or a definition that links to it. */
function isPermalink(link: Element): boolean {
  if (!link.getAttribute('href')?.includes('#')) return false;
  const label = labelOf(link);
  if (PERMALINK_SIGN.test(label)) return !link.querySelector('img');
  const isNamedSo = /^(perma)?link\b/i.test(label) && PERMALINK_NAME.test(classOf(link));
  return isNamedSo && labelOf(link.parentElement ?? link) !== label;
}

export const FORM_FIELDS: ElementRule = {
  tags: ['select', 'textarea', 'input', 'progress', 'meter'],
  read: () => true,
};

export const CONTROLS: ElementRule[] = [
  { tags: ['a'], read: isPermalink },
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
