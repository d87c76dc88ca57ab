// The article's Markdown as marked reads it: GFM, with footnotes and maths added.
import { Lexer, Marked, type MarkedToken, type TokenizerExtension } from 'marked';
import { blockPieces, FORMULA, inlinePieces } from './pieces';

/** marked's own tokens, and those of the extensions here. */
export type SyntaxToken =
  | MarkedToken
  | { type: 'note'; label: string; tokens: SyntaxToken[] }
  | { type: 'mark'; label: string }
  | { type: 'formula'; tex: string };

const NOTE = /^\[\^([^\]\s]+)\]:[ \t]*(.*(?:\n+ {4}.*)*)/;
const MARK = /^\[\^([^\]\s]+)\]/;
const DISPLAYED_FORMULA = /^\$\$\s*((?:\\[^]|[^\\$])+?)\s*\$\$ *(?:\n|$)/;
const INLINE_FORMULA = new RegExp(`^${FORMULA}`);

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
      const [raw] = INLINE_FORMULA.exec(source) ?? [];
      return raw ? { type: 'formula', raw, tex: raw.slice(1, -1) } : undefined;
    },
  },
];

const { defaults } = new Marked({ gfm: true, extensions: EXTENSIONS });

/** The blocks of a document. What is inside their lines, which is most of the work, is left to `inlineTokens`. */
export function blockTokens(markdown: string): SyntaxToken[] {
  return blockPieces(markdown).flatMap((piece) => new Lexer(defaults).blockTokens(piece) as SyntaxToken[]);
}

export function inlineTokens(source: string): SyntaxToken[] {
  return inlinePieces(source).flatMap((piece) => new Lexer(defaults).inlineTokens(piece) as SyntaxToken[]);
}
