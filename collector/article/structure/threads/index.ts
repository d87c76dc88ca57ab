// Threads and live reports: boxes that repeat down the page, each with a body and an author or a time.
import { flatAncestors } from '../../../dom/flat-tree';
import { hintSet } from '../../features/hints';
import { ENDINGS } from '../../features/text';
import type { Byline, Thread } from '../../selection';
import type { Passage } from '../../features/types';
import type { Draft } from '../draft';
import { authorAt, bestField, dateAt, DECLARED, fieldGroups, LONGEST_FIELD } from './fields';
import {
  BYLINE_REACH,
  findLoneReply,
  isMainContent,
  isPlainStory,
  mayBeLoneReply,
  mayBeMainContent,
  openingOf,
} from './main-content';
import { bylineOf, nestPosts } from './nesting';
import type { FoundPost } from './posts';
import { findSeries, isMostly, type Series } from './series';
import { TextIndex } from './text-index';

const LONGEST_BYLINE = 150;

/** Remarks in a template of their own that lie inside the posts, as comments under an answer do. */
function remarksIn({ posts, written }: Series, draft: Draft, groups: Text[][], index: TextIndex): FoundPost[] {
  const own = posts.flatMap(({ author, date, body }) => [author?.node ?? [], date?.node ?? [], body[0] ?? []].flat());
  const rest = new Set(posts.flatMap(({ texts }) => texts));
  for (const text of [...written, ...own.flatMap((node) => index.textsIn(node))]) rest.delete(text);
  const fields = groups.map((group) => group.filter((text) => rest.has(text))).filter(({ length }) => length > 1);
  const isRemark = ({ author, date, body }: FoundPost): boolean =>
    author?.score === DECLARED &&
    (date?.score ?? 0) > 1 &&
    body.every((node) => index.textsIn(node).every((text) => rest.has(text))) &&
    body.some((node) => /\S \S+ \S|[。！？]/.test(node.textContent ?? ''));
  const limits = new Set(own.flatMap(flatAncestors));
  return findSeries(draft, fields, index, limits, (series) => isMostly(series.posts, isRemark))?.posts ?? [];
}

/** Keeps an opening post that looks unlike the replies, and moves its author and date into a byline like theirs. */
function takeOpening(draft: Draft, series: Series, index: TextIndex): Byline | null {
  const { features, live, headline, chosen } = draft;
  const opening = openingOf(draft, series.first);
  for (const passage of opening) chosen.add(passage);
  if (!opening.length || !series.hasAuthors) return null;
  const from = Math.max(0, (headline ?? (opening[0] as Passage)).index - BYLINE_REACH);
  const texts = features.passages
    .slice(from, series.first.index)
    .filter(
      (passage) =>
        passage !== headline &&
        passage.size < LONGEST_BYLINE &&
        !(passage.hints & ~(headline?.hints ?? 0n) & hintSet('navigation')),
    )
    .flatMap((passage) => live.blocks[passage.index]?.flatMap((node) => index.textsIn(node)) ?? []);
  const date = bestField(texts.map(dateAt));
  const names = new Set(series.posts.map((post) => post.author?.text));
  const author = bestField(
    texts.map(authorAt).filter((field) => {
      const isBesideDate = field?.score && draft.passageOf(field.node) === draft.passageOf(date?.node);
      return field && (field.score === DECLARED || names.has(field.text) || isBesideDate);
    }),
  );
  if (!author) return null;
  for (const field of [author, date]) chosen.delete(draft.passageOf(field?.node) as Passage);
  return bylineOf({ author, date });
}

/** Above its first post, a board counts posts, pages and visitors. */
function dropStatusLines({ chosen }: Draft, { first }: Series): void {
  const above = [...chosen].filter(({ index }) => index < first.index);
  if (above.some(({ size }) => size > LONGEST_FIELD)) return;
  for (const line of above) if (line.shape.digits && line.shape.ending !== ENDINGS.question) chosen.delete(line);
}

/** Finds the page's thread, if it has one, and adds its passages to the draft. */
export function findThread(draft: Draft): Thread | null {
  if (isPlainStory(draft)) return null;
  const groups = fieldGroups(draft.live.texts);
  const candidates = groups.filter(
    (fields) => (fields.length > 1 || mayBeLoneReply(draft, fields[0])) && mayBeMainContent(draft, fields),
  );
  if (!candidates.length) return null;
  const index = new TextIndex(draft.live.texts);
  const repeated = candidates.filter(({ length }) => length > 1);
  const main =
    findSeries(draft, repeated, index, new Set(draft.live.boxes.slice(0, 1)), (series) =>
      isMainContent(draft, series),
    ) ?? findLoneReply(draft, candidates.filter(({ length }) => length === 1).flat(), index);
  if (!main) return null;
  const opening = takeOpening(draft, main, index);
  if (main.hasAuthors && !opening) dropStatusLines(draft, main);
  draft.chosen.add(main.first).add(main.last);
  const posts = [...main.posts, ...remarksIn(main, draft, groups, index)];
  return { opening, posts: nestPosts(posts.sort((a, b) => index.positionOf(a.box[0]) - index.positionOf(b.box[0]))) };
}
