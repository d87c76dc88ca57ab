// Markdown's signs work only where they hug a word or stand clear of one. Elsewhere, as beside CJK punctuation, tags do.
import type { Style } from '../tree';

/** Emphasis whose signs are not chosen yet, since they depend on what stands on either side. */
export interface Emphasis {
  style: 'strong' | 'em' | 'strike';
  markdown: string;
}

const SIGNS = { strong: '**', em: '*', strike: '~~' };
const ASCII_PUNCTUATION = '!"#$%&\'()*+,-./:;<=>?@[\\]^_`{|}~';

const firstOf = (text: string): string => [...text.slice(0, 2)][0] ?? '';
const lastOf = (text: string): string => [...text.slice(-2)].pop() ?? '';

// Parsers differ over symbols such as £, so those count as whichever is worse.
const isPunctuation = (sign: string): boolean =>
  sign < '\x80' ? ASCII_PUNCTUATION.includes(sign) : /\p{P}/u.test(sign);
const mayBePunctuation = (sign: string): boolean => isPunctuation(sign) || (sign >= '\x80' && /\p{S}/u.test(sign));

function signWorks(outside: string, inside: string, isNested = false): boolean {
  if (!outside.trim()) return true;
  // Within other emphasis, a sign that could both open and close might pair with the wrong one.
  if (isNested) return !mayBePunctuation(inside) && isPunctuation(outside);
  return !mayBePunctuation(inside) || isPunctuation(outside);
}

/** Signs must touch their text, so the spaces that overlapping styles leave at its ends go outside. */
export function emphasised(style: Emphasis['style'], content: string): (string | Emphasis)[] {
  const markdown = content.trim();
  if (!markdown) return [content];
  const start = content.length - content.trimStart().length;
  return [content.slice(0, start), { style, markdown }, content.slice(start + markdown.length)].filter(Boolean);
}

/** Not every parser takes a tilde beside a star for punctuation. */
const tildeAsLetter = (sign: string): string => (sign === '~' ? 'a' : sign);

const asEntity = (character: string): string => `&#${character.codePointAt(0)};`;

/** Struck text has no tag to fall back on, so a letter that would stop its signs is written as an entity. */
function addStrikeSigns(pieces: (string | Emphasis)[]): void {
  pieces.forEach((piece, index) => {
    if (typeof piece === 'string' || piece.style !== 'strike') return;
    const [before, after] = [pieces[index - 1], pieces[index + 1]];
    if (typeof before === 'string' && !signWorks(lastOf(before), firstOf(piece.markdown))) {
      // A backslash would escape the entity.
      const rest = before
        .slice(0, -lastOf(before).length)
        .replace(/\\+$/, (run) => (run.length % 2 ? `${run}\\` : run));
      pieces[index - 1] = rest + asEntity(lastOf(before));
    }
    if (typeof after === 'string' && !signWorks(firstOf(after), lastOf(piece.markdown))) {
      pieces[index + 1] =
        asEntity(firstOf(after)) + after.slice(firstOf(after).length).replace(/^_+/, (run) => '\\_'.repeat(run.length));
    }
    pieces[index] = SIGNS.strike + piece.markdown + SIGNS.strike;
  });
}

/** Joins the pieces of a line. `open` is the style that they all stand within. */
export function joinWithEmphasis(pieces: (string | Emphasis)[], open: Style): string {
  const isNested = open.strong || open.em;
  const edge = open.strike ? '~' : '';
  addStrikeSigns(pieces);
  let joined = '';
  for (let index = 0; index < pieces.length; index++) {
    const piece = pieces[index] as string | Emphasis;
    if (typeof piece === 'string') {
      joined += piece;
      continue;
    }
    const { style, markdown } = piece;
    const [before = edge, after = edge] = [pieces[index - 1], pieces[index + 1]];
    const signsWork =
      typeof before === 'string' &&
      signWorks(tildeAsLetter(lastOf(before)), firstOf(markdown), isNested) &&
      signWorks(typeof after === 'string' ? tildeAsLetter(firstOf(after)) : '<', lastOf(markdown), isNested);
    joined += signsWork ? SIGNS[style] + markdown + SIGNS[style] : `<${style}>${markdown}</${style}>`;
  }
  return joined;
}
