import { BLOCK_TAGS } from '../../dom/block-tags';
import { forEachFlatChild, isElement, isText } from '../../dom/flat-tree';
import { displayOf } from '../../dom/visibility';
import { addMedium, joinRuns, startRun, type Place, type Run } from './runs';
import { effectiveTag, mediumKind } from './tags';
import { emptyCensus, UNIT_TAGS, unitKind } from './units';

const [LINKED, BOLD, ITALIC, CONTROL] = [1, 2, 4, 8];
const STYLES = new Map([
  ['b', BOLD],
  ['strong', BOLD],
  ['i', ITALIC],
  ['em', ITALIC],
  ['small', ITALIC],
  ['button', CONTROL],
  ['label', CONTROL],
]);
const HEADING_LEVELS = new Map([1, 2, 3, 4, 5, 6].map((level) => [`h${level}`, level]));
const HOME_ADDRESS = /^((https?:)?\/\/[^/]+\/?|\/)(index\.\w+)?$/;
const INNER_ELEMENTS = 3;

/** Cuts what is visible under `root` into runs. It goes by tags, so a page is cut alike without its stylesheets. */
export function cutIntoRuns(root: Element, url: string): { runs: Run[]; texts: Text[] } {
  const runs: Run[] = [];
  const texts: Text[] = [];
  const census = emptyCensus();
  const site = new URL(url).hostname.replace(/^www\./, '');
  let open: Run | null = null;
  let place: Place = { element: root, tag: root.localName, parent: null, depth: 0, box: -1 };
  /** The outermost place that the walk has been in since the open run began. */
  let reach = place;
  let [style, level, lineBreaks] = [0, 0, 0];
  /** Of the link that was entered last. */
  let address = '';

  function close(blockTag: string): void {
    if (open?.tally.characters && blockTag === 'div') census.looseBlocks++;
    open = null;
  }

  function extend(node: Node): Run {
    if (!open) runs.push((open = startRun(place, level)));
    // A picture beside the text says nothing of where the text belongs.
    if (!open.nodes.length || (isText(node) && !open.tally.characters)) reach = place;
    if (isText(node) || !open.tally.characters) open.place = reach;
    open.nodes.push(node);
    return open;
  }

  function addText(node: Text): void {
    const { data } = node;
    const { length } = data.trim();
    if (!length) {
      if (open) open.text += ' ';
      return;
    }
    texts.push(node);
    const run = extend(node);
    const { tally } = run;
    if (lineBreaks || !tally.characters) tally.lines++;
    lineBreaks = 0;
    run.text += data;
    tally.characters += length;
    if (style & LINKED) tally.linked += length;
    else if (!tally.linked) tally.beforeLink += length;
    if (style & LINKED) run.address ||= address;
    if (style & BOLD) tally.bold += length;
    if (style & ITALIC) tally.italic += length;
    if (style & CONTROL) tally.control += length;
  }

  function addLineBreak(): void {
    if (open) open.text += ' ';
    // A blank line is how old pages and forums end a paragraph.
    if (++lineBreaks > 1 && !level) close('br');
  }

  function countLink(link: Element, href: string): void {
    const run = open ?? runs[runs.length - 1];
    if (!run) return;
    run.tally.links++;
    if (href.startsWith('#')) run.tally.jumps++;
    else if (HOME_ADDRESS.test(href)) run.tally.homeLinks++;
    if (href.startsWith('http') && !href.includes(site)) run.tally.outLinks++;
    if (/sponsored|nofollow/.test(link.getAttribute('rel') ?? '')) run.tally.sponsored++;
  }

  function countTag(tag: string): void {
    if (tag === 'li' || tag === 'dt' || tag === 'dd') census.items++;
    else if (HEADING_LEVELS.has(tag)) census.headings++;
  }

  function visitInline(element: Element, tag: string): void {
    const outerStyle = style;
    const outerRun = open;
    const runCount = runs.length;
    const nodeCount = open?.nodes.length ?? 0;
    const href = tag === 'a' ? element.getAttribute('href') : null;
    address = href ?? address;
    style |= href === null ? (STYLES.get(tag) ?? 0) : LINKED;
    forEachFlatChild(element, visit);
    style = outerStyle;
    const isEmpty = runs.length === runCount && (outerRun?.nodes.length ?? 0) === nodeCount;
    if (href !== null && isEmpty) addMedium(extend(element), 'icon');
    if (href !== null) countLink(element, href);
    if (!open || isEmpty || runs.length > runCount + (outerRun ? 0 : 1)) return;
    // The element lies within one run, so it stands for the nodes inside it.
    open.nodes.length = nodeCount;
    open.nodes.push(element);
    if (open.inner.length < INNER_ELEMENTS) open.inner.push(element);
  }

  function visitBlock(element: Element, tag: string): void {
    close(place.parent?.tag ?? '');
    const outerLevel = level;
    const first = runs.length;
    const before = UNIT_TAGS.has(tag) ? { ...census } : null;
    countTag(tag);
    level = HEADING_LEVELS.get(tag) ?? level;
    forEachFlatChild(element, visit);
    close(tag);
    level = outerLevel;
    if (!before || runs.length === first) return;
    const kind = unitKind(element, tag, () => runs.slice(first), before, census);
    if (!kind) return;
    runs.push(joinRuns(runs.splice(first), place, kind));
    census.looseBlocks = before.looseBlocks;
  }

  function visit(node: Node): void {
    if (isText(node)) return addText(node);
    if (!isElement(node)) return;
    const display = displayOf(node);
    if (display === 'none') return;
    const tag = node.localName;
    if (tag === 'br') return addLineBreak();
    // The pronunciation in a `<ruby>` would split its word.
    if (tag === 'rt' || tag === 'rp') return;
    const parent = place;
    place = { element: node, tag, parent, depth: parent.depth + 1, box: -1 };
    const medium = mediumKind(node, tag);
    if (medium) {
      // A player is judged apart from the button that loads it.
      if (medium === 'rule' || (medium === 'player' && open?.tally.control)) close(parent.tag);
      const run = extend(node);
      addMedium(run, medium);
      if (medium === 'picture') run.tally.pictures++;
      if (medium === 'field') run.tally.fields++;
      if (medium === 'rule') close(tag);
    } else if (BLOCK_TAGS.has(tag) || (tag.includes('-') && !display.startsWith('inline'))) {
      visitBlock(node, effectiveTag(node, tag));
    } else {
      visitInline(node, tag);
    }
    place = parent;
    if (reach.depth > parent.depth) reach = parent;
  }

  forEachFlatChild(root, visit);
  return { runs, texts };
}
