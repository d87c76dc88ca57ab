// The rules that are in force, where they differ from the text of the page's stylesheets.
import { escapeAttribute } from '~/lib/text/html';
import { MARKS } from '~/types/snapshot-marks';
import { rulesOf } from '../dom/style-rules';
import type { Changes, Root } from './changes';

const OWNERS = 'style, link[rel~="stylesheet" i]';

/** The files of the linked stylesheets, by address. */
const linkedTexts = new Map<string, string>();

/** Reads the files from the view's cache, since only a comparison shows whether scripts have changed their rules. */
export async function loadLinkedSheets(): Promise<void> {
  const readable = Array.from(document.styleSheets).filter((sheet) => sheet.href?.startsWith('http') && rulesOf(sheet));
  await Promise.allSettled(
    readable.map(async ({ href }) => {
      const response = await fetch(href!, { cache: 'force-cache' });
      if (response.ok) linkedTexts.set(href!, await response.text());
    }),
  );
}

const isImport = (rule: CSSRule): rule is CSSImportRule => 'styleSheet' in rule;
const textsOf = (rules: Iterable<CSSRule>): string[] => Array.from(rules, ({ cssText }) => cssText);
const asContent = (rules: string[]): string => rules.join('\n').replace(/<\/(?=style)/gi, '<\\/');

export function styleElement(rules: string[], sheet?: CSSStyleSheet): string {
  const media = sheet?.media.length ? ` media="${escapeAttribute(sheet.media.mediaText)}"` : '';
  const base = sheet?.href?.startsWith('http') ? ` ${MARKS.sheetAddress}="${escapeAttribute(sheet.href)}"` : '';
  return rules.length ? `<style${media}${base}>${asContent(rules)}</style>` : '';
}

/**
 * The rules that scripts have put before and after those of `text`. Null if they changed those too.
 * The text is kept where it can be: engines drop each other's rules, and can't write out every shorthand with `var()`.
 */
function addedRules(live: CSSRuleList, text: string): { before: string[]; after: string[] } | null {
  const parsed = new CSSStyleSheet();
  parsed.replaceSync(text);
  const written = textsOf(parsed.cssRules);
  const now = textsOf(Array.from(live).filter((rule) => !isImport(rule)));
  for (let start = 0; start + written.length <= now.length; start++) {
    if (written.every((rule, index) => rule === now[start + index])) {
      return { before: now.slice(0, start), after: now.slice(start + written.length) };
    }
  }
  return null;
}

function needFiles(sheet: CSSStyleSheet, changes: Changes): void {
  if (sheet.href) changes.need(sheet.href, 'stylesheet');
  for (const rule of rulesOf(sheet) ?? []) {
    if ('selectorText' in rule) break;
    if (isImport(rule) && rule.styleSheet) needFiles(rule.styleSheet, changes);
  }
}

function keepSheet(owner: HTMLLinkElement | HTMLStyleElement, changes: Changes): void {
  const { sheet } = owner;
  const rules = sheet && rulesOf(sheet);
  const isLink = owner.localName === 'link';
  const emptied = isLink ? { attributes: { href: null } } : { content: '' };
  if (!sheet || sheet.disabled || rules?.length === 0 || owner.matches('[rel~="alternate" i]')) {
    return changes.change(owner, emptied);
  }
  needFiles(sheet, changes);
  if (isLink) changes.change(owner, { attributes: { href: sheet.href } });
  if (sheet.media.length || owner.media) changes.change(owner, { attributes: { media: sheet.media.mediaText } });

  const isFile = sheet.href?.startsWith('http');
  const text = isFile ? linkedTexts.get(sheet.href!) : owner.textContent;
  if (!rules || text === undefined) return;
  const added = text ? addedRules(rules, text) : null;
  if (added)
    changes.change(owner, { before: styleElement(added.before, sheet), after: styleElement(added.after, sheet) });
  else {
    const attributes = { [MARKS.sheetAddress]: isFile ? sheet.href : null };
    changes.change(owner, { name: 'style', attributes, content: asContent(textsOf(rules)) });
  }
}

export function keepStylesheets(root: Root, changes: Changes): void {
  const owners = Array.from(root.querySelectorAll<HTMLLinkElement | HTMLStyleElement>(OWNERS));
  for (const owner of owners) keepSheet(owner, changes);

  const adopted = Array.from(root.adoptedStyleSheets ?? [], (sheet) =>
    sheet.disabled ? '' : styleElement(textsOf(sheet.cssRules), sheet),
  ).join('');
  if (!adopted) return;
  // They come last in the cascade. Beside another sheet, they change no element's place among its siblings that shows.
  const last = owners.filter((owner) => !owner.closest('svg')).pop();
  if (last) changes.change(last, { after: adopted });
  else if ('head' in root) changes.change(root.head ?? root.documentElement, { appended: adopted });
  else changes.change(root.host, { shadowStyles: adopted });
}
