// Text as Markdown that renders as that very text. Only what a parser could take for markup is escaped.
import { collapseSpaces } from './spaces';

/** What the writer knows of the line that a piece of text stands in. With nothing known, more is escaped. */
export interface Surroundings {
  /** Nothing follows the text on its line, or only the signs that close a link or an emphasis. */
  isLast?: boolean;
  /** The paragraph has no second `$` to close a formula. */
  loneDollar?: boolean;
}

const MAY_BE_MARKUP = /[\\`*_[\]<&~$!^]/;
/** Brackets around plain words, runs of emphasis signs, and single signs. */
const CANDIDATE = /\[[^\\`*_[\]<&~$!^]*\]|\*+|_+|~+|&#?\w+;|&#?\w*$|[\\`[\]<$]|[!^]$/g;
const ASCII_PUNCTUATION = /[!-/:-@[-`{-~]/;
const BARE_ADDRESS = /(?:https?|ftp):\/\/\S*|www\.\S*/gi;
/** A heading, quotation, bullet, rule, underline or the line under a table's header. */
const BLOCK_START = /^(?:#{1,6}(?: |$)|>|[-+](?: |$)|=+ *$|[|:-][|: -]*$)/;

/** Unicode's classes are slow to compile, so they come last. */
const isLetterOrDigit = (sign: string): boolean =>
  /[a-zA-Z\d]/.test(sign) || (sign >= '\x80' && /[\p{L}\p{N}]/u.test(sign));

function isMarkup(sign: string, before: string, after: string, { isLast, loneDollar }: Surroundings): boolean {
  const standsApart = before === ' ' && after === ' ';
  switch (sign[0]) {
    case '\\':
      return !after || ASCII_PUNCTUATION.test(after);
    case '*':
    case '~':
      return !standsApart;
    case '_':
      return !standsApart && !(isLetterOrDigit(before) && isLetterOrDigit(after));
    case '[':
      return /^\[([ xX]?\])?$/.test(sign) || /[[\]^]/.test(before) || (after ? /[([:]/.test(after) : !isLast);
    case '<':
      return after !== ' ';
    case '$':
      return !loneDollar;
    case '&':
      return sign.endsWith(';') || !isLast;
    case '!':
    case '^':
      // Before a link, these would make a picture or a footnote of it.
      return !isLast;
    default:
      return true;
  }
}

/** Escapes text that stands within one line. `escapeLineStart` must still see the whole line. */
export function escapeInline(text: string, surroundings: Surroundings = {}): string {
  const escaped = !MAY_BE_MARKUP.test(text)
    ? text
    : text.replace(CANDIDATE, (sign: string, at: number) =>
        isMarkup(sign, text.charAt(at - 1), text.charAt(at + sign.length), surroundings)
          ? sign.replace(/^.|[*_~\]]/g, '\\$&')
          : sign,
      );
  // GFM links a bare address up to the next space, and would take backslashes and adjoining markup into it.
  return escaped.replace(BARE_ADDRESS, (address: string, at: number) =>
    /[\\[\]|]/.test(address) || (at + address.length === escaped.length && !surroundings.isLast)
      ? address.replace(/:(?=\/\/)|(www)\./gi, (sign, www = '') => `${www}\\${sign.slice(-1)}`)
      : address,
  );
}

/** Keeps a line of inline Markdown from opening a block. */
export function escapeLineStart(line: string): string {
  return BLOCK_START.test(line) ? `\\${line}` : line.replace(/^(\d{1,9})([.)](?: |$))/, '$1\\$2');
}

/** Keeps the `#` at the end of a heading's inline Markdown from being read as its closing sign. */
export function escapeHeadingEnd(line: string): string {
  return line.endsWith('#') ? line.replace(/(^| )(#+)$/, '$1\\$2') : line;
}

/** Any text as one line of literal Markdown, fit for a paragraph, heading, list item, table cell or link. */
export function escapeMarkdown(text: string): string {
  const line = escapeInline(collapseSpaces(text)).replace(/\|/g, '\\|');
  return escapeHeadingEnd(escapeLineStart(line));
}

/** Whether an address may be a link's target: scripts, local files and content held in the address may not. */
export function isLinkable(href: string): boolean {
  return /^(?!(?:javascript|vbscript|data|file|blob|about):)[a-z][a-z\d+.-]*:/i.test(href);
}

/** An address as it stands between the round brackets of a link or picture. */
export function linkDestination(href: string): string {
  const encoded = href.replace(/[\s\0-\x1f\x7f<>\\`|]/g, encodeURIComponent).replace(/&(?=#?\w+;)/g, '&amp;');
  const isBalanced = !/[()]/.test(encoded.replace(/\([^()]*\)/g, ''));
  return isBalanced ? encoded : encoded.replace(/[()]/g, '\\$&');
}

/** A link to an absolute address, named by the address if `text` is empty. One that isn't linkable gives its text. */
export function markdownLink(text: string, href: string): string {
  const name = escapeMarkdown(text.trim() || href);
  return isLinkable(href) ? `[${name}](${linkDestination(href)})` : name;
}

function backticksAround(code: string, fewest: number): string {
  const longest = (code.match(/`+/g) ?? []).reduce((most, run) => Math.max(most, run.length), 0);
  return '`'.repeat(Math.max(fewest, longest + 1));
}

/** One line of code within a paragraph. */
export function inlineCode(code: string): string {
  const fence = backticksAround(code, 1);
  const padding = /^`|`$|^ .* $/.test(code) ? ' ' : '';
  return fence + padding + code + padding + fence;
}

export function fencedCode(code: string, language = ''): string {
  const fence = backticksAround(code, 3);
  return `${fence}${language.replace(/[^\w+#.-]/g, '')}\n${code}\n${fence}`;
}
