import type { ScriptTag } from '~/lib/text/scripts';
import { flatParent, isText } from '../../dom/flat-tree';
import type { Style } from '../tree';
import { readAs } from './element-rules';
import { readScript } from './phrases';
import type { ElementRule, Parser } from './parser';

const SCRIPT_ALIGNMENT: Record<string, ScriptTag> = { super: 'sup', sub: 'sub' };

const isBold = ({ fontWeight }: CSSStyleDeclaration): boolean => Number(fontWeight) >= 600;

/** Word processors mark their text with styled spans instead of tags. */
const STYLED_SPANS: ElementRule = {
  tags: ['span'],
  read(span, parser) {
    const { firstChild } = span;
    const isStyled = span.hasAttribute('style') || (span.hasAttribute('class') && firstChild && isText(firstChild));
    const parent = isStyled && flatParent(span);
    if (!parent) return false;
    const own = getComputedStyle(span);
    const script = SCRIPT_ALIGNMENT[own.verticalAlign];
    if (script) return readScript(span, script, parser);
    const changes: Partial<Style> = {};
    if (isBold(own) && !isBold(getComputedStyle(parent))) changes.strong = true;
    if (own.fontStyle === 'italic' && getComputedStyle(parent).fontStyle !== 'italic') changes.em = true;
    if (own.textDecorationLine.includes('line-through')) changes.strike = true;
    parser.readContent(span, changes);
    return true;
  },
};

/** Text pasted from an online word processor comes wrapped in a `<b>` that is styled as normal. */
function readBold(element: Element, parser: Parser): boolean {
  parser.readContent(
    element,
    !element.hasAttribute('style') || isBold(getComputedStyle(element)) ? { strong: true } : {},
  );
  return true;
}

export const EMPHASIS_RULES: ElementRule[] = [
  { tags: ['strong', 'dt', 'summary'], read: readAs({ strong: true }) },
  { tags: ['b'], read: readBold },
  { tags: ['em', 'i', 'var', 'dfn'], read: readAs({ em: true }) },
  { tags: ['del', 's', 'strike'], read: readAs({ strike: true }) },
  { tags: ['code', 'kbd', 'samp', 'tt'], read: readAs({ code: true }) },
  STYLED_SPANS,
];
