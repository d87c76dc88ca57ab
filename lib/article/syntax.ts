// The article's Markdown as Lezer reads it: GFM, with footnotes and maths added and HTML taken away.
import { GFM, parser, type BlockParser, type InlineParser, type NodeSpec } from '@lezer/markdown';

const FOOTNOTE_START = /^\[\^[^\\[\]\s]+\]:/;
const FOOTNOTE_INDENT = 4;

/** An inline element that opens with `sign` and has no markup inside. `pattern` is sticky. */
function inlineElement(name: string, sign: string, pattern: RegExp): InlineParser {
  const code = sign.charCodeAt(0);
  return {
    name,
    before: 'HTMLTag',
    parse(context, next, from) {
      if (next !== code) return -1;
      pattern.lastIndex = from - context.offset;
      if (!pattern.test(context.text)) return -1;
      return context.addElement(context.elt(name, from, context.offset + pattern.lastIndex));
    },
  };
}

const INLINE_ELEMENTS = [
  inlineElement('Formula', '$', /\$\$(?:\\[^]|[^\\$])+\$\$|\$(?![\s$])(?:\\.|[^\\$\n])+\$/y),
  inlineElement('FootnoteReference', '[', /\[\^[^\\[\]\s]+\](?!\()/y),
  // Lezer would take `[sic]` for a link by reference, which would undo a link around it.
  inlineElement('Brackets', '[', /\[[^\\`*[\]<&~$]*\](?!\()/y),
  // The collector writes no other HTML, and exports add only `<mark>`.
  inlineElement('Tag', '<', /<(?:\/?(?:strong|em|sup|sub|mark)|br|mark class="[a-z]+")>/y),
];

const footnoteNode: NodeSpec = {
  name: 'Footnote',
  block: true,
  composite(_context, line) {
    const indent = line.baseIndent + FOOTNOTE_INDENT;
    if (line.next >= 0 && line.indent < indent) return false;
    line.moveBaseColumn(indent);
    return true;
  },
};

const footnoteParser: BlockParser = {
  name: 'Footnote',
  parse(context, line) {
    const [label] = FOOTNOTE_START.exec(line.text.slice(line.pos)) ?? [];
    if (!label) return false;
    const from = context.lineStart + line.pos;
    context.startComposite('Footnote', line.pos);
    context.addElement(context.elt('FootnoteLabel', from, from + label.length));
    line.moveBase(line.pos + label.length);
    return null;
  },
};

export const markdownParser = parser.configure([
  GFM,
  {
    defineNodes: [footnoteNode, 'FootnoteLabel', ...INLINE_ELEMENTS.map(({ name }) => name)],
    parseBlock: [footnoteParser],
    parseInline: INLINE_ELEMENTS,
    remove: ['HTMLBlock', 'LinkReference'],
  },
]);
