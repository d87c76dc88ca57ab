import TurndownService from 'turndown';
import { collapseSpaces } from '~/lib/text/spaces';
import { plainRun, type Tree } from '../tree';
import { BLOCK_RULES, blockElements, noteElement } from './blocks';
import { inlineMarkdown } from './inlines';
import { LIST_RULES } from './lists';
import { element } from './nodes';
import { TABLE_RULES } from './tables';

const RULES = { ...LIST_RULES, ...BLOCK_RULES, ...TABLE_RULES };

export function markdownOf({ title, blocks, notes }: Tree): string {
  const turndown = new TurndownService({ preformattedCode: true });
  // Turndown tries the rule added last first, and the commonest are listed first.
  for (const [name, rule] of Object.entries(RULES).reverse()) turndown.addRule(name, rule);
  // Text comes to it escaped.
  turndown.escape = (text) => text;
  const headline = element('h1', [inlineMarkdown([plainRun(collapseSpaces(title))])]);
  return turndown.turndown(element('div', [headline, ...blockElements(blocks), ...notes.map(noteElement)]));
}
