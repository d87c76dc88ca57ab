// Parts of kept content that are there to be pressed, not read.
import { collapseSpaces } from '~/lib/text/spaces';
import { classOf, type Kind } from './kind';

const COPY_NAME = /(^|[^a-z])copy(?![a-z])|copy-?(btn|button|code)|clipboard/i;
const PERMALINK_SIGN = /^[¶§#🔗⚓∞\u200b\ufe0f]*$/u;
const PERMALINK_NAME = /anchor|permalink|head(er|ing)-?link|hash-?link/i;
const LONGEST_LABEL = 30;

const shortText = (element: Element): string | null => {
  const text = collapseSpaces(element.textContent ?? '');
  return text.length <= LONGEST_LABEL ? text : null;
};

/** Code blocks keep their buttons and labels in a wrapper, or in a bar within one. */
function isBesideCode(element: Element): boolean {
  const bar = element.parentElement;
  const neighbours = [element, bar, bar?.parentElement].flatMap((box) =>
    box && shortText(box) !== null ? [box.previousElementSibling, box.nextElementSibling] : [],
  );
  return neighbours.some((box) => box?.localName === 'pre' || box?.firstElementChild?.localName === 'pre');
}

function isCodeButton(element: Element): boolean {
  if (shortText(element) === null || element.querySelector('img') || element.closest('h1, h2, h3, h4, h5, h6'))
    return false;
  const names = [classOf(element), element.getAttribute('aria-label'), element.getAttribute('title')].join(' ');
  return COPY_NAME.test(names) || isBesideCode(element);
}

export const CONTROLS: Kind[] = [
  { tags: ['select', 'textarea', 'input', 'progress', 'meter', 'clipboard-copy'], read: () => true },
  { classes: /mw-editsection|material-(?:icons|symbols)[\w-]*/, read: (element) => shortText(element) !== null },
  {
    tags: ['button'],
    roles: ['button'],
    classes: /copy-?(?:btn|button|code|to-clipboard)[\w-]*|code-copy[\w-]*/,
    read: isCodeButton,
  },
  {
    classes: /lang|language-(?:name|label)|code-lang(?:uage)?|toolbar/,
    read: (element) => shortText(element) !== null && isBesideCode(element),
  },
];

/** The sign beside a heading or a definition that links to it. */
export const PERMALINKS: Kind = {
  tags: ['a'],
  read(link) {
    if (!link.getAttribute('href')?.includes('#') || link.querySelector('img')) return false;
    const text = shortText(link) ?? 'long';
    return PERMALINK_SIGN.test(text) || (/^(perma)?link\b/i.test(text) && isExtraInHeading(link, text));
  },
};

function isExtraInHeading(link: Element, text: string): boolean {
  return PERMALINK_NAME.test(classOf(link)) && collapseSpaces(link.parentElement?.textContent ?? '') !== text;
}
