// Markdown's signs work only where they hug a word or stand clear of one. Elsewhere, as beside CJK punctuation, tags do.
import { isText } from '../../dom/flat-tree';
import type { Rules } from './nodes';

type Side = 'space' | 'punctuation' | 'letter';

/** Parsers differ over symbols such as £, so those count as whichever is worse. */
const MAY_BE_PUNCTUATION = /[\p{P}\p{S}]/u;
const PUNCTUATION = /[\p{P}!-/:-@[-`{-~]/u;
const EMPHASIS = 'strong, em';

const firstOf = (text: string): string => [...text.slice(0, 2)][0] ?? '';
const lastOf = (text: string): string => [...text.slice(-2)].pop() ?? '';

function sideOf(neighbour: Node | null, edgeOf: (text: string) => string): Side {
  if (!neighbour || neighbour.nodeName === 'BR') return 'space';
  if (!isText(neighbour)) return 'punctuation';
  const character = edgeOf(neighbour.data);
  return /\s/.test(character) ? 'space' : PUNCTUATION.test(character) ? 'punctuation' : 'letter';
}

function signWorks(outside: Side, inside: string, isNested: boolean): boolean {
  if (outside === 'space') return true;
  const hugsLetter = !MAY_BE_PUNCTUATION.test(inside);
  // Within other emphasis, a sign that could both open and close might pair with the wrong one.
  return isNested ? hugsLetter && outside === 'punctuation' : hugsLetter || outside === 'punctuation';
}

function emphasis(content: string, node: HTMLElement): string {
  const { previousSibling, nextSibling, localName } = node;
  const isNested = !!node.parentElement?.closest(EMPHASIS);
  const followsSigns = !!previousSibling && !isText(previousSibling) && (previousSibling as Element).matches(EMPHASIS);
  const signsWork =
    !followsSigns &&
    signWorks(sideOf(previousSibling, lastOf), firstOf(content), isNested) &&
    signWorks(sideOf(nextSibling, firstOf), lastOf(content), isNested);
  const sign = localName === 'em' ? '*' : '**';
  return signsWork ? sign + content + sign : `<${localName}>${content}</${localName}>`;
}

const asEntity = (character: string): string => `&#${character.codePointAt(0)};`;

/** Struck text has no tag to fall back on, so a letter that would stop its signs is written as an entity. */
export function clearStrikeSigns(nodes: (Node | string)[]): void {
  nodes.forEach((node, index) => {
    if (typeof node === 'string' || node.nodeName !== 'S') return;
    const [before, after] = [nodes[index - 1], nodes[index + 1]];
    const isLetter = (character: string): boolean => /\S/.test(character) && !PUNCTUATION.test(character);
    const needsRoom = (edge: Node | null, edgeOf: (text: string) => string): boolean =>
      !edge || !isText(edge) || MAY_BE_PUNCTUATION.test(edgeOf(edge.data));
    if (typeof before === 'string' && isLetter(lastOf(before)) && needsRoom(node.firstChild, firstOf)) {
      nodes[index - 1] = before.slice(0, -lastOf(before).length) + asEntity(lastOf(before));
    }
    if (typeof after === 'string' && isLetter(firstOf(after)) && needsRoom(node.lastChild, lastOf)) {
      nodes[index + 1] = asEntity(firstOf(after)) + after.slice(firstOf(after).length);
    }
  });
}

export const EMPHASIS_RULES: Rules = {
  emphasis: { filter: ['strong', 'em'], replacement: emphasis },
  strike: { filter: 's', replacement: (content) => `~~${content}~~` },
};
