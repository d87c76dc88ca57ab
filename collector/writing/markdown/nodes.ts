// Turndown reads a DOM, so the tree is given to it as a few plain elements.
import type TurndownService from 'turndown';

export type Rules = Record<string, TurndownService.Rule>;

let inert: Document | undefined;

/** An element in a document of its own, where nothing loads or runs. Strings become text. */
export function element(tag: string, children: (Node | string)[], data: Record<string, string> = {}): HTMLElement {
  inert ??= document.implementation.createHTMLDocument('');
  const made = inert.createElement(tag);
  for (const name in data) if (data[name]) made.setAttribute(`data-${name}`, data[name]);
  for (const child of children) made.append(child);
  return made;
}

/** Markdown that is already written. Turndown collapses spaces and line breaks everywhere but in `<code>`. */
export function written(markdown: string): Node | string {
  return markdown.includes('\n') || markdown.includes('  ') ? element('code', [markdown]) : markdown;
}

export function dataOf(node: Node, name: string): string {
  return (node as Element).getAttribute(`data-${name}`) ?? '';
}

export function asBlock(markdown: string): string {
  return `\n\n${markdown}\n\n`;
}

/** Indents every line but the first, and leaves empty lines empty. */
export function indented(markdown: string, width: number): string {
  return markdown.replace(/\n(?!\n)/g, `\n${' '.repeat(width)}`);
}
