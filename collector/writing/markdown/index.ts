import TurndownService from 'turndown';
import { collapseSpaces } from '~/lib/text/spaces';
import { plainRun, type Tree } from '../tree';
import { BLOCK_RULES, blockElements, noteElement } from './blocks';
import { EMPHASIS_RULES } from './emphasis';
import { INLINE_RULES, inlineNodes } from './inlines';
import { LIST_RULES } from './lists';
import { element } from './nodes';
import { TABLE_RULES } from './tables';

const RULES = { ...BLOCK_RULES, ...LIST_RULES, ...TABLE_RULES, ...INLINE_RULES, ...EMPHASIS_RULES };

export function markdownOf({ title, blocks, notes }: Tree): string {
  const turndown = new TurndownService({ preformattedCode: true });
  for (const [name, rule] of Object.entries(RULES)) turndown.addRule(name, rule);
  // Text is escaped as its node is made, when what stands around it is known.
  turndown.escape = (text) => text;
  const headline = element('h1', inlineNodes([plainRun(collapseSpaces(title))]));
  return turndown.turndown(element('div', [headline, ...blockElements(blocks), ...notes.map(noteElement)]));
}
