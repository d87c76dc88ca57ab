import { flatParent, isElement } from '../dom/flat-tree';
import type { Choice } from './choice';
import { isCredit } from './choice/media';
import type { Reading } from './reading';
import { wholePage, type Selection } from './selection';
import { commonRegion } from './survey';

const SHOWN = 'img, svg, video, audio, iframe, embed, object';

/** The element that shows the headline and nothing else that has text. */
function headlineElement({ headline, live }: Reading): Element | null {
  if (!headline || headline.region.blocks > 1) return null;
  let { region } = headline;
  while (headline.block.level && !/^h\d$/.test(region.tag) && region.parent?.blocks === 1) region = region.parent;
  return region.parent ? (live.boxes[region.index] ?? null) : null;
}

function keptNodes({ survey, live }: Reading, choice: Choice): Pick<Selection, 'root' | 'keeps'> {
  const [kept, dropped] = [new Set<Node>(), new Set<Node>(live.boxes)];
  let holder = choice.body;
  function mark(nodes: Node[] | undefined, isKept: boolean): void {
    for (const node of nodes ?? []) {
      if (!isKept) dropped.add(node);
      else for (let at: Node | null = node; at && !kept.has(at); at = flatParent(at)) kept.add(at);
    }
  }
  const passages = new Set(choice.passages);
  for (const passage of survey.passages) {
    const nodes = live.blocks[passage.index] ?? [];
    const onlyPictures = passages.has(passage) && isCredit(passage);
    mark(nodes, passages.has(passage) && !onlyPictures);
    if (!onlyPictures) continue;
    for (const element of nodes.filter(isElement)) {
      mark(element.matches(SHOWN) ? [element] : [...element.querySelectorAll(SHOWN)], true);
      mark([...element.querySelectorAll('figcaption')], false);
    }
  }
  survey.media.forEach((medium, index) => mark(live.media[index], choice.media.has(medium)));
  for (const { region } of [...choice.passages, ...choice.media]) {
    if (region.depth <= holder.depth || region.first < holder.first || region.end > holder.end || !region.blocks) {
      holder = commonRegion(holder, region);
    }
  }
  // The root must lie outside any list, table or quotation, which are written only as a whole.
  while (holder.parent && !/^(div|main|article|section)$/.test(holder.tag)) holder = holder.parent;
  // What the outline doesn't know, such as a line break or the inside of a block, goes with its parent.
  return { root: live.boxes[holder.index] as Element, keeps: (node) => kept.has(node) || !dropped.has(node) };
}

/** Turns a reading of the page into the live nodes to write out. */
export function selectArticle(reading: Reading | null, title: string): Selection {
  const headline = reading && headlineElement(reading);
  if (!reading?.choice) return wholePage({ title, headline });
  return { found: true, title, headline, ...keptNodes(reading, reading.choice) };
}
