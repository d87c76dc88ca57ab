// Tabs and slides, one after another, each tab's name in bold above its panel.
import type { Panels } from '../../article/selection';
import { flatParent } from '../../dom/flat-tree';
import { nameOf } from '../../links/name';
import { inlineText } from '../plain-text';
import { PLAIN, plainRun, type BlockNode } from '../tree';
import { readAs } from './element-rules';
import type { ElementRule, Parser } from './parser';

function withName(blocks: BlockNode[], tab: Element | undefined): BlockNode[] {
  const [first] = blocks;
  const name = tab && nameOf(tab);
  // A slide show's dots have only numbers.
  if (!first || !name || /^\d\d?$/.test(name) || ('content' in first && inlineText(first.content) === name))
    return blocks;
  return [{ kind: 'paragraph', content: [plainRun(name, { ...PLAIN, strong: true })] }, ...blocks];
}

/** Rules by which the first panel that the walk meets reads them all. */
export function panelRules({ all, shown, tabs }: Panels): [Element, ElementRule][] {
  let hasBegun = false;
  function read(_element: Element, parser: Parser): boolean {
    if (hasBegun) return false;
    hasBegun = true;
    shown.forEach((panel, index) => {
      const blocks = parser.gather(() => parser.read(panel));
      for (const block of withName(blocks, tabs[index])) parser.flow.addBlock(block);
    });
    for (const panel of all) parser.consumed.set(panel, null);
    parser.noteLeftOut();
    return true;
  }
  const rules = all.map((panel): [Element, ElementRule] => [panel, { read }]);
  const list = all[0]?.localName === 'li' && flatParent(all[0]);
  return list ? [...rules, [list, { read: readAs() }]] : rules;
}
