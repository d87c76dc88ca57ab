// Threads and live reports: boxes that repeat down the page, each with a body and an author or a time.
import { flatAncestors } from '../../../dom/flat-tree';
import { hintSet } from '../../features/hints';
import type { Passage } from '../../features/types';
import type { Byline, Thread } from '../../selection';
import type { Draft } from '../draft';
import { postBoxes } from './boxes';
import { isDiscussion, SHORTEST_OPENING } from './evidence';
import { authorAt, bestField, CLOCK, dateAt, DECLARED, endsSentence, repeatedFields } from './fields';
import { bylineOf, nestPosts } from './nesting';
import { readPosts, type FoundPost } from './posts';
import { TextIndex } from './text-index';

const ELSEWHERE = hintSet('navigation', 'footer', 'sidebar', 'related', 'consent', 'overlay', 'signup', 'advert');
/** How many passages above the headline the opening post's byline may stand. */
const BYLINE_REACH = 3;
const LONGEST_BYLINE = 150;

/** Posts of one template, with their place among the page's passages. */
interface Series {
  posts: FoundPost[];
  first: Passage;
  last: Passage;
  /** The texts of the bodies, and their length. */
  written: Text[];
  size: number;
  hasAuthors: boolean;
}

const lengthOf = (texts: Text[]): number => texts.reduce((sum, { data }) => sum + data.trim().length, 0);
const proseOf = (passages: Passage[]): number =>
  passages.reduce((sum, { prose, headings }) => sum + (headings ? 0 : prose), 0);
const isMostly = <T>(items: T[], test: (item: T) => unknown): boolean => items.filter(test).length > items.length / 2;

function findSeries(draft: Draft, groups: Text[][], index: TextIndex, limits = new Set<Element>()): Series[] {
  const seen = new Set<string>();
  return groups.flatMap((fields) => {
    const boxes = postBoxes(fields, index, limits);
    const key = boxes.map(([element]) => `${index.positionOf(element)}+${index.lengthOf(element)}`).join();
    if (seen.has(key)) return [];
    const posts = readPosts(boxes, fields, index, (text) => draft.isChosen(text));
    const [first, last] = [draft.passageOf(posts[0]?.texts[0]), draft.passageOf(posts.at(-1)?.texts.at(-1))];
    if (posts.length < 2 || !first || !last) return [];
    seen.add(key);
    const written = posts.flatMap(({ body }) => body.flatMap((node) => index.textsIn(node)));
    return {
      posts,
      first,
      last,
      written,
      size: lengthOf(written),
      hasAuthors: isMostly(posts, ({ author }) => author),
    };
  });
}

/** The text between the headline and the posts: an opening post that looks unlike them, or a story. */
function openingOf({ features, headline, chosen }: Draft, { first }: Series): Passage[] {
  const isProse = ({ prose, hints }: Passage): boolean =>
    !!headline && prose > SHORTEST_OPENING && !(hints & ~headline.hints & ELSEWHERE);
  const before = features.passages.slice(headline ? headline.index + 1 : 0, first.index);
  const kept = before.filter((passage) => chosen.has(passage));
  return proseOf(kept) > SHORTEST_OPENING ? kept : before.filter(isProse);
}

function isMainContent(draft: Draft, series: Series): boolean {
  const { features, headline, chosen } = draft;
  const { posts, first, last, written, size, hasAuthors } = series;
  if (headline && last.index < headline.index) return false;
  const isDeclared = isMostly(posts, ({ author, date }) => author?.score === DECLARED && date);
  const opening = proseOf(openingOf(draft, series));
  const isTalk =
    opening < SHORTEST_OPENING &&
    isMostly(posts, ({ author, body }) => author?.score && endsSentence(body.at(-1)?.textContent?.trim() ?? ''));
  // Lists, tables and quotations already hold each label with its text.
  const isUnit = ({ author, date, body }: FoundPost): boolean => {
    const passage = draft.passageOf((date ?? author)?.node);
    if (!hasAuthors) return passage?.block.kind !== 'text' || passage === draft.passageOf(body[0]);
    return (
      /quote|figure/.test(passage?.block.kind ?? '') || (passage?.block.kind === 'table' && !isDeclared && !isTalk)
    );
  };
  if (isMostly(posts, isUnit)) return false;
  const closing = proseOf([...chosen].filter(({ index }) => index > last.index));
  if (closing > size) return false;
  const isDated = isMostly(posts, ({ date }) => date);
  if (isDated && lengthOf(written.filter((text) => draft.isChosen(text))) > Math.max(size / 2, opening)) return true;
  if (!hasAuthors)
    return size > opening && posts.length > 2 && isMostly(posts, ({ date }) => CLOCK.test(date?.text ?? ''));
  // Without dates, only a name that comes again tells a conversation from a list of people or products.
  const isConversation = isDated || new Set(posts.map(({ author }) => author?.text)).size < posts.length;
  return isConversation && isDiscussion({ features, headline, first, opening, posts: size });
}

/** Remarks in a template of their own that lie inside the posts, as comments under an answer do. */
function remarksIn({ posts, written }: Series, draft: Draft, groups: Text[][], index: TextIndex): FoundPost[] {
  const own = posts.flatMap(({ author, date, body }) => [author?.node ?? [], date?.node ?? [], body[0] ?? []].flat());
  const rest = new Set(posts.flatMap(({ texts }) => texts));
  for (const text of [...written, ...own.flatMap((node) => index.textsIn(node))]) rest.delete(text);
  const fields = groups.map((group) => group.filter((text) => rest.has(text))).filter(({ length }) => length > 1);
  const isRemark = ({ author, date, body }: FoundPost): boolean =>
    author?.score === DECLARED &&
    (date?.score ?? 0) > 1 &&
    body.some((node) => /\S \S+ \S|[。！？]/.test(node.textContent ?? ''));
  const found = findSeries(draft, fields, index, new Set(own.flatMap(flatAncestors)));
  return found.find((series) => isMostly(series.posts, isRemark))?.posts ?? [];
}

/** Keeps an opening post that looks unlike the replies, and moves its author and date into a byline like theirs. */
function takeOpening(draft: Draft, series: Series, index: TextIndex): Byline | null {
  const { features, live, headline, chosen } = draft;
  const opening = openingOf(draft, series);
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

/** Finds the page's thread, if it has one, and adds its passages to the draft. */
export function findThread(draft: Draft): Thread | null {
  const groups = repeatedFields(draft.live.texts);
  if (!groups.length) return null;
  const index = new TextIndex(draft.live.texts);
  const rank = ({ size, posts }: Series): number => size * Math.sqrt(posts.length);
  const all = findSeries(draft, groups, index).sort((a, b) => rank(b) - rank(a));
  const main = all.find((series) => isMainContent(draft, series));
  if (!main) return null;
  const opening = takeOpening(draft, main, index);
  draft.chosen.add(main.first).add(main.last);
  const posts = [...main.posts, ...remarksIn(main, draft, groups, index)];
  return { opening, posts: nestPosts(posts.sort((a, b) => index.positionOf(a.box[0]) - index.positionOf(b.box[0]))) };
}
