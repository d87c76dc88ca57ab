// The article's Markdown as marked reads it: GFM, with footnotes and maths added.
import { Lexer, Marked, type MarkedToken, type TokenizerExtension } from 'marked';

/** marked's own tokens, and those of the extensions here. */
export type SyntaxToken =
  | MarkedToken
  | { type: 'note'; label: string; tokens: SyntaxToken[] }
  | { type: 'mark'; label: string }
  | { type: 'formula'; tex: string };

const NOTE = /^\[\^([^\]\s]+)\]:[ \t]*(.*(?:\n+ {4}.*)*)/;
const MARK = /^\[\^([^\]\s]+)\]/;
const DISPLAYED_FORMULA = /^\$\$\s*((?:\\[^]|[^\\$])+?)\s*\$\$ *(?:\n|$)/;
const INLINE_FORMULA = /^\$(?![\s$])((?:\\.|[^\\$\n])+)\$/;

const EXTENSIONS: TokenizerExtension[] = [
  {
    name: 'note',
    level: 'block',
    tokenizer(source) {
      const [raw, label, body = ''] = NOTE.exec(source) ?? [];
      if (!raw) return undefined;
      return { type: 'note', raw, label, tokens: this.lexer.blockTokens(body.replace(/^ {4}/gm, '')) };
    },
  },
  {
    name: 'formula',
    level: 'block',
    tokenizer(source) {
      const [raw, tex] = DISPLAYED_FORMULA.exec(source) ?? [];
      return raw ? { type: 'formula', raw, tex } : undefined;
    },
  },
  {
    name: 'mark',
    level: 'inline',
    tokenizer(source) {
      const [raw, label] = MARK.exec(source) ?? [];
      return raw ? { type: 'mark', raw, label } : undefined;
    },
  },
  {
    name: 'formula',
    level: 'inline',
    start: (source) => source.indexOf('$'),
    tokenizer(source) {
      const [raw, tex] = INLINE_FORMULA.exec(source) ?? [];
      return raw ? { type: 'formula', raw, tex } : undefined;
    },
  },
];

const { defaults } = new Marked({ gfm: true, extensions: EXTENSIONS });

const PIECE_LENGTH = 2000;
/** A fenced block, to be stepped over, or the line break before a block or list item at the margin. */
const FENCE_OR_JOINT = /^(`{3,})[^`\n]*\n[^]*?^\1`*$|\n(?:\n(?=\S)|(?=(?:[-*]|\d+[.)]) ))/gm;

/** marked copies all that is left of its input after each token, which on Hermes takes quadratic time in a long one. */
function piecesOf(markdown: string): string[] {
  const pieces: string[] = [];
  let start = 0;
  for (const { 1: fence, index } of markdown.matchAll(FENCE_OR_JOINT)) {
    if (fence || index - start < PIECE_LENGTH) continue;
    pieces.push(markdown.slice(start, index));
    start = index;
  }
  return [...pieces, markdown.slice(start)];
}

/** The blocks of a document. What is inside their lines, which is most of the work, is left to `inlineTokens`. */
export function blockTokens(markdown: string): SyntaxToken[] {
  return piecesOf(markdown).flatMap((piece) => new Lexer(defaults).blockTokens(piece) as SyntaxToken[]);
}

export function inlineTokens(source: string): SyntaxToken[] {
  return new Lexer(defaults).inlineTokens(source) as SyntaxToken[];
}
