// Reads look-alike boxes as posts: an author, a date and a body for each.
import { hasLetter } from '~/lib/text/letters';
import { remembered } from '../../../remembered';
import { flatAncestors, flatParent } from '../../../dom/flat-tree';
import { shapeOf } from '../../features/text';
import { findBodies, type BodyMeasures } from './bodies';
import type { PostBox } from './boxes';
import { authorAt, bestField, dateAt, DECLARED, LONGEST_FIELD, textOf, type Field } from './fields';
import type { TextIndex } from './text-index';

export interface FoundPost {
  box: PostBox;
  author: Field | null;
  date: Field | null;
  body: Node[];
  /** Its visible texts, without those of its replies. */
  texts: Text[];
}

/** Shorter texts count for less as writing, since counters and labels are short. */
const FULL_LINE = 50;
const SHORTEST_TITLE = 20;

const isWithin = (text: Text, selector: string): boolean => !!flatParent(text)?.closest(selector);

const mayBeField = (text: Text): boolean =>
  text.data.trim().length <= LONGEST_FIELD && !isWithin(text, 'blockquote, pre, code, h1');

function measuresOf(posts: FoundPost[], index: TextIndex, isChosen: (text: Text) => boolean): BodyMeasures {
  const wordingOf = remembered(({ data }: Text) => data.replace(/\d+/g, '').trim());
  const uses = new Map<string, number>();
  for (const { texts } of posts) {
    for (const wording of new Set(texts.map(wordingOf))) uses.set(wording, (uses.get(wording) ?? 0) + 1);
  }
  const isRepeated = (text: Text, share = 1 / 3): boolean =>
    text.length < FULL_LINE * 2 && (uses.get(wordingOf(text)) ?? 0) > Math.max(1, share * posts.length);
  const weights = new Map<Text, number>();
  const seen = new Set<string>();
  for (const text of posts.flatMap(({ texts }) => texts)) {
    const isQuoted = text.length > FULL_LINE && seen.has(text.data);
    seen.add(text.data);
    const size = isWithin(text, 'a[href], button, h1') ? 0 : shapeOf(text.data.trim()).size;
    weights.set(text, size * Math.min(1, size / FULL_LINE) * (isQuoted ? 0.01 : isRepeated(text) ? 0.1 : 1));
  }
  return {
    weightOf: remembered((node) => index.textsIn(node).reduce((sum, text) => sum + (weights.get(text) ?? 0), 0)),
    isTemplateText: (node, share) =>
      index.lengthOf(node) > 0 && index.textsIn(node).every((text) => isRepeated(text, share)),
    isChosen: (node) => index.textsIn(node).some(isChosen),
  };
}

/** A teaser has a title that leads to another page. A post's own links are names, dates and buttons. */
function isTeaser({ texts, author, date }: FoundPost, written: Set<Text>, measures: BodyMeasures): boolean {
  const opening = texts.find((text) => written.has(text));
  return texts.some((text) => {
    const link = flatParent(text)?.closest<HTMLAnchorElement>('a[href]');
    if (!link || link.hash || link.href === location.href || measures.isTemplateText(text)) return false;
    const isName = textOf(text) === author?.text && (author.score === DECLARED || author.text.split(' ').length < 3);
    if (isName || (date && link.contains(date.node) && !link.querySelector('h2, h3, h4'))) return false;
    if (isWithin(text, 'h1, h2, h3, h4')) return true;
    const isTitle =
      !written.has(text) || (text === opening && link.host === location.host && !link.nextSibling?.nodeValue?.trim());
    return isTitle && shapeOf(text.data.trim()).size > SHORTEST_TITLE;
  });
}

function findAuthor({ texts }: FoundPost, written: Set<Text>, measures: BodyMeasures): Field | null {
  const candidates = texts.filter((text) => !written.has(text) && mayBeField(text)).map(authorAt);
  const outside = bestField(
    candidates.filter(
      (field) =>
        field &&
        (field.score >= DECLARED ||
          (field.node === texts[0] && isWithin(texts[0], 'a[href]')) ||
          !measures.isTemplateText(field.node, 0.75)),
    ),
  );
  if (outside) return outside;
  // The name may share the body's box.
  const opening = texts.find((text) => written.has(text));
  const inside = opening && mayBeField(opening) ? authorAt(opening) : null;
  return inside && (inside.score >= DECLARED || (inside.score && !isWithin(opening as Text, 'h2, h3, h4')))
    ? inside
    : null;
}

/** A date beside another person's name is that of their edit or remark. */
function findDate({ texts, author }: FoundPost, candidates: Text[]): Field | null {
  const dates = candidates.map((text) => {
    const date = dateAt(text);
    const before = date && texts.slice(0, texts.indexOf(text)).findLast(({ data }) => hasLetter(data));
    const isOfOther =
      before && before !== author?.node && isWithin(before, 'a') && authorAt(before)?.score === DECLARED;
    return date && isOfOther ? { ...date, score: 1 } : date;
  });
  return bestField(dates);
}

/** The posts in these boxes, each of which holds one of the `seeds`. None if they are something else, such as teasers. */
export function readPosts(
  boxes: PostBox[],
  seeds: Text[],
  index: TextIndex,
  isChosen: (text: Text) => boolean,
): FoundPost[] {
  const posts = boxes.map((box): FoundPost => ({ box, author: null, date: null, body: [], texts: [] }));
  const owners = new Map<Text, FoundPost>();
  // A reply lies deeper than its parent, and so takes its own texts from it.
  const depths = new Map(posts.map((post) => [post, flatAncestors(post.box[0]).length]));
  for (const post of [...posts].sort((a, b) => (depths.get(a) ?? 0) - (depths.get(b) ?? 0))) {
    for (const text of post.box.flatMap((node) => index.textsIn(node))) owners.set(text, post);
  }
  for (const [text, post] of owners) post.texts.push(text);
  const measures = measuresOf(posts, index, isChosen);
  const seedOf = new Map(seeds.map((seed) => [owners.get(seed), seed]));

  /** Sets the bodies, given the fields known so far, and returns their texts. */
  function split(): Set<Text> {
    const templates = posts.map((post) => {
      const fields = [post.author?.node ?? [], post.date?.node ?? []].flat();
      return { box: post.box, fields: fields.length ? fields : [seedOf.get(post) ?? []].flat() };
    });
    const bodies = findBodies(templates, measures);
    posts.forEach((post, at) => (post.body = bodies?.[at] ?? []));
    return new Set(bodies?.flat().flatMap((node) => index.textsIn(node)));
  }

  const firstGuess = split();
  if (!firstGuess.size) return [];
  for (const post of posts) {
    const edges = [post.texts[0], post.texts[1], post.texts.at(-1)];
    const candidates = post.texts.filter(
      (text) => (!firstGuess.has(text) || (edges.includes(text) && !isWithin(text, 'p'))) && mayBeField(text),
    );
    post.author = findAuthor(post, firstGuess, measures);
    post.date = findDate(post, candidates);
  }
  for (const kind of ['author', 'date'] as const) {
    const lacking = posts.filter((post) => !post[kind]?.node.contains(seedOf.get(post) ?? null));
    // The seeds fill one slot, so the few that we can't read are of the same kind as the rest.
    for (const post of lacking.length < posts.length / 2 ? lacking : []) {
      const node = seedOf.get(post);
      if (node) post[kind] ??= { node, text: textOf(node), score: 1 };
    }
  }
  // A bold word that opens a few entries is no name.
  if (posts.filter(({ author }) => author).length <= 0.75 * posts.length) {
    for (const post of posts) if (post.author && post.author.score <= 1) post.author = null;
  }
  const written = split();
  posts.forEach((post, at) => {
    const hasOnlyDate = post.texts.every((text) => written.has(text) || post.date?.node.contains(text));
    // A chat names an author once for several messages in a row.
    const before = posts[at - 1]?.author;
    if (hasOnlyDate && before && post.date) post.author ??= { ...before, node: post.date.node };
  });
  const teasers = posts.filter((post) => isTeaser(post, written, measures));
  return teasers.length > posts.length / 2 ? [] : posts.filter(({ body }) => body.length);
}
