// The article's Markdown as a tree of tokens. Each knows its place in the source, so an edit leaves the rest as written.
import type { TreeCursor } from '@lezer/common';
import { atOnce, type Steps } from '~/lib/async/steps';
import type { Span } from '~/lib/text/spans';
import { markdownParser } from './syntax';

type Container = 'paragraph' | 'quote' | 'item' | 'table' | 'header' | 'row' | 'cell' | 'em' | 'strong' | 'del';

export type Token = Span & { children: Token[] } & (
    | { type: Container | 'rule' | 'break' }
    | { type: 'heading'; level: number }
    /** `start` is null for bullets. */
    | { type: 'list'; start: number | null }
    | { type: 'task'; checked: boolean }
    | { type: 'codeBlock'; language: string }
    | { type: 'footnote' | 'reference'; label: string }
    /** A `text` is its source letter for letter. An `escape` can't be cut: `\*`, `&amp;` or `[sic]`. */
    | { type: 'text' | 'escape' | 'code'; text: string }
    | { type: 'tag'; html: string }
    | { type: 'formula'; tex: string; display: boolean }
    | { type: 'autolink'; href: string; text: string }
    | { type: 'link'; href: string; destination: Span }
    | { type: 'image'; href: string; destination: Span; alt: string; title: string }
  );

/** One of Lezer's nodes. They are only the markup: text is what lies between them. */
interface SyntaxNode extends Span {
  name: string;
  nodes: SyntaxNode[];
}

const BLOCK_CONTAINERS: Record<string, Container> = { Blockquote: 'quote', ListItem: 'item', Table: 'table' };
const INLINE_CONTAINERS: Record<string, Container> = {
  Paragraph: 'paragraph',
  Emphasis: 'em',
  StrongEmphasis: 'strong',
  Strikethrough: 'del',
};
const PUNCTUATION_NODE = /(Mark|Marker|Delimiter|FootnoteLabel)$/;
/** The collector writes no named reference but `&amp;`. */
const ESCAPE = /\\([!-/:-@[-`{-~])|&#(\d{1,6});|&amp;/g;

function syntaxNodeAt(cursor: TreeCursor): SyntaxNode {
  const node: SyntaxNode = { name: cursor.name, from: cursor.from, to: cursor.to, nodes: [] };
  if (!cursor.firstChild()) return node;
  do node.nodes.push(syntaxNodeAt(cursor));
  while (cursor.nextSibling());
  cursor.parent();
  return node;
}

function unescaped(text: string): string {
  return text.replace(
    ESCAPE,
    (_escape, sign?: string, code?: string) => sign ?? (code ? String.fromCodePoint(+code) : '&'),
  );
}

function textToken(source: string, from: number, to: number): Token {
  return { type: 'text', from, to, children: [], text: source.slice(from, to) };
}

function inlineTokens(source: string, { from, to, nodes }: Omit<SyntaxNode, 'name'>): Token[] {
  const tokens: Token[] = [];
  for (const node of nodes) {
    if (node.from > from) tokens.push(textToken(source, from, node.from));
    for (const token of tokensOf(source, node)) tokens.push(token);
    from = node.to;
  }
  if (to > from) tokens.push(textToken(source, from, to));
  return tokens;
}

function linkTokens(source: string, node: SyntaxNode): Token[] {
  const { name, from, to, nodes } = node;
  const [open, close] = nodes.filter((one) => one.name === 'LinkMark');
  const partNamed = (part: string): Span | undefined => nodes.find((one) => one.name === part && one.from >= close!.to);
  const destination = open && close && partNamed('URL');
  if (!destination) return inlineTokens(source, { ...node, nodes: nodes.filter((one) => one.name !== 'LinkMark') });

  const within = nodes.filter((one) => one.from >= open.to && one.to <= close.from && one.name !== 'URL');
  const children = inlineTokens(source, { from: open.to, to: close.from, nodes: within });
  const href = unescaped(source.slice(destination.from, destination.to).replace(/^<(.*)>$/, '$1'));
  if (name === 'Link') return [{ type: 'link', from, to, children, href, destination }];
  const quoted = partNamed('LinkTitle');
  const title = quoted ? unescaped(source.slice(quoted.from + 1, quoted.to - 1)) : '';
  return [{ type: 'image', from, to, children: [], href, destination, alt: textOf(children), title }];
}

/** Lezer has no node for an empty cell, and leaves the `\|` of a cell's code and formulas escaped. */
function cellTokens(source: string, { nodes }: SyntaxNode): Token[] {
  return nodes.flatMap((node, index): Token[] => {
    const isCell = node.name === 'TableCell';
    if (!isCell && nodes[index - 1]?.name !== 'TableDelimiter') return [];
    const children = isCell ? inlineTokens(source, node) : [];
    for (const token of descendants(children)) {
      if (token.type === 'code') token.text = token.text.replaceAll('\\|', '|');
      if (token.type === 'formula') token.tex = token.tex.replaceAll('\\|', '|');
    }
    return [{ type: 'cell', from: node.from, to: isCell ? node.to : node.from, children }];
  });
}

function tokensOf(source: string, node: SyntaxNode): Token[] {
  const { name, from, to, nodes } = node;
  const inlines = (): Token[] => inlineTokens(source, node);
  const blocks = (): Token[] => nodes.flatMap((one) => tokensOf(source, one));
  const written = (span: Span = node): string => source.slice(span.from, span.to);

  const [blockType, inlineType] = [BLOCK_CONTAINERS[name], INLINE_CONTAINERS[name]];
  if (blockType) return [{ type: blockType, from, to, children: blocks() }];
  if (inlineType) return [{ type: inlineType, from, to, children: inlines() }];
  if (PUNCTUATION_NODE.test(name)) return [];
  if (name.includes('Heading')) return [{ type: 'heading', from, to, children: inlines(), level: Number(name.at(-1)) }];
  switch (name) {
    case 'BulletList':
      return [{ type: 'list', from, to, children: blocks(), start: null }];
    case 'OrderedList':
      return [{ type: 'list', from, to, children: blocks(), start: parseInt(written(nodes[0]?.nodes[0]), 10) }];
    case 'Task':
      return [{ type: 'task', from, to, children: inlines(), checked: source[from + 1] !== ' ' }];
    case 'TableHeader':
    case 'TableRow':
      return [{ type: name === 'TableRow' ? 'row' : 'header', from, to, children: cellTokens(source, node) }];
    case 'FencedCode':
    case 'CodeBlock': {
      const info = nodes.find((one) => one.name === 'CodeInfo');
      const children = nodes.flatMap((one) => (one.name === 'CodeText' ? textToken(source, one.from, one.to) : []));
      return [{ type: 'codeBlock', from, to, children, language: info ? written(info) : '' }];
    }
    case 'Footnote':
      return [{ type: 'footnote', from, to, children: blocks(), label: written(nodes[0]).slice(2, -2) }];
    case 'FootnoteReference':
      return [{ type: 'reference', from, to, children: [], label: written().slice(2, -1) }];
    case 'HorizontalRule':
    case 'HardBreak':
      return [{ type: name === 'HardBreak' ? 'break' : 'rule', from, to, children: [] }];
    case 'Tag':
      if (written() === '<br>') return [{ type: 'break', from, to, children: [] }];
      return [{ type: 'tag', from, to, children: [], html: written() }];
    case 'Brackets':
    case 'Escape':
    case 'Entity':
      return [{ type: 'escape', from, to, children: [], text: unescaped(written()) }];
    case 'InlineCode':
      return [{ type: 'code', from, to, children: [], text: textOf(inlines()).replace(/^ (.+) $/, '$1') }];
    case 'Formula': {
      const signs = source.startsWith('$$', from) ? 2 : 1;
      const tex = textOf(inlines()).slice(signs, -signs).trim();
      return [{ type: 'formula', from, to, children: [], tex, display: signs === 2 }];
    }
    case 'Link':
    case 'Image':
      return linkTokens(source, node);
    case 'Autolink':
    case 'URL': {
      const text = written(nodes[1]);
      const scheme = /^[\w+.-]+:/.test(text) ? '' : text.startsWith('www.') ? 'http://' : 'mailto:';
      return [{ type: 'autolink', from, to, children: [], href: scheme + text, text }];
    }
    default:
      return inlines();
  }
}

/** The blocks of a document. */
export function* parseMarkdownInSteps(markdown: string): Steps<Token[]> {
  const parsing = markdownParser.startParse(markdown);
  let tree = parsing.advance();
  for (; !tree; tree = parsing.advance()) yield;
  const blocks: Token[][] = [];
  const cursor = tree.cursor();
  for (let hasBlock = cursor.firstChild(); hasBlock; hasBlock = cursor.nextSibling()) {
    yield blocks.push(tokensOf(markdown, syntaxNodeAt(cursor)));
  }
  return blocks.flat();
}

/** In one go, which for a long article would hold a phone's screen. */
export function parseMarkdown(markdown: string): Token[] {
  return atOnce(parseMarkdownInSteps(markdown));
}

/** The tokens and all that they hold, in the order of the source. */
export function descendants(tokens: Token[], found: Token[] = []): Token[] {
  for (const token of tokens) {
    found.push(token);
    descendants(token.children, found);
  }
  return found;
}

/** The words of some tokens, without their pictures, formulas and footnote marks. */
export function textOf(tokens: Token[]): string {
  return tokens.map((token) => ('text' in token ? token.text : textOf(token.children))).join('');
}

/** A footnote's mark as its page showed it. In Markdown a sign is labelled `note`, and a repeated label has a suffix. */
export function footnoteMark(label: string): string {
  return label.replace(/_\d+$/, '').replace(/^note$/, '*');
}
