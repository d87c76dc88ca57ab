// marked copies all that is left of its input after each token, which on Hermes takes quadratic time in a long one.
// So it is given pieces, cut where no markup runs across.

const PIECE_LENGTH = 2000;
/** A fenced block, to be stepped over, or the line break before a block or list item at the margin. */
const FENCE_OR_JOINT = /^(`{3,})[^`\n]*\n[^]*?^\1`*$|\n(?:\n(?=\S)|(?=(?:[-*]|\d+[.)]) ))/gm;
/** An escaped sign, or code, whether fenced or inline. What looks like markup there is text. */
export const LITERAL = /\\[^]|(`+)(?!`)[^]*?[^`]\1(?!`)/.source;
export const FORMULA = /\$(?![\s$])(?:\\.|[^\\$\n])+\$/.source;
export const TITLE = / "(?:\\.|[^\\"\n])*"/.source;
const ADDRESS = /(?:\\.|[^\s\\()]|\([^\s()]*\))*/.source;
export const DESTINATION = `\\(${ADDRESS}(?:${TITLE})?\\)`;
/** A link's end with its address, and signs that stand apart, which open nothing. */
const CLOSED = `\\]${DESTINATION}|(?<= )[*~]+(?= )`;
const SIGN_OR_JOINT = new RegExp(`${LITERAL}|${FORMULA}|${CLOSED}|(\\*+|~~|\\[|\\])|([.,] |\\n|。(?![*~]))`, 'g');

function cutAt(text: string, joints: number[]): string[] {
  const pieces: string[] = [];
  let start = 0;
  for (const joint of joints) if (joint - start >= PIECE_LENGTH) pieces.push(text.slice(start, (start = joint)));
  return [...pieces, text.slice(start)];
}

export function blockPieces(markdown: string): string[] {
  const joints = Array.from(markdown.matchAll(FENCE_OR_JOINT)).flatMap(({ 1: fence, index }) => (fence ? [] : index));
  return cutAt(markdown, joints);
}

export function inlinePieces(source: string): string[] {
  if (source.length <= PIECE_LENGTH) return [source];
  const open = { em: false, strong: false, del: false, brackets: 0 };
  const joints: number[] = [];
  for (const { 0: found, 2: sign = '', 3: joint, index } of source.matchAll(SIGN_OR_JOINT)) {
    if (found === '[') open.brackets++;
    if (found[0] === ']') open.brackets--;
    if (sign === '~~') open.del = !open.del;
    if (sign === '*' || sign === '***') open.em = !open.em;
    if (sign === '**' || sign === '***') open.strong = !open.strong;
    if (joint && !(open.em || open.strong || open.del || open.brackets)) joints.push(index + joint.length);
  }
  return cutAt(source, joints);
}
