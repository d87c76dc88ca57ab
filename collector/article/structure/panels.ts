// Tabs and slide shows in the article are kept whole: each panel once, in order.
import { looksAlike } from '../../dom/attributes';
import { matchesIn } from '../../dom/matching';
import { PANEL_TAG, panelGroupOf, type PanelGroup } from '../../dom/panels';
import { isHidden } from '../../dom/visibility';
import { hintSet } from '../features/hints';
import type { Region } from '../features/types';
import type { LiveNodes } from '../outline/types';
import type { Panels } from '../selection';
import type { Draft } from './draft';

const NOT_CONTENT = hintSet('comment', 'review', 'related', 'advert', 'share', 'signup', 'form');
/** How many passages, such as tabs and counters, may stand between a group and the text around it. */
const REACH = 2;

/** Slides that stand in a row wider than the screen. */
function slidingGroupOf(slide: Element): PanelGroup | null {
  const panels = Array.from(slide.parentElement?.children ?? []).filter(
    (one) => looksAlike(one, slide) && !isHidden(one),
  );
  const [first, last] = [slide.getBoundingClientRect(), (panels.at(-1) ?? slide).getBoundingClientRect()];
  const isRow = last.top < first.bottom && Math.abs(last.left - first.left) + last.width > window.innerWidth;
  return isRow && panels.length > 2 ? { panels, tabs: [] } : null;
}

function contentOf(slide: Element): string {
  const pictures = matchesIn([slide], 'img').map((one) => one.getAttribute('data-src') ?? one.getAttribute('src'));
  return `${slide.textContent?.trim()} ${pictures.join()}`;
}

/** A looping slide show copies slides to both ends of its row, or moves them round and numbers them. */
function inShownOrder(slides: Element[]): Element[] {
  const contents = slides.map(contentOf);
  const leadingClones = Math.floor((slides.length - new Set(contents).size) / 2);
  const { left, right } = (slides[0] as Element).getBoundingClientRect();
  const startsOutOfView = left + right < 0 || left + right > 2 * window.innerWidth;
  const start =
    startsOutOfView && contents.every((content) => contents.includes(content, leadingClones)) ? leadingClones : 0;
  const originals = slides.filter((_, at) => contents.indexOf(contents[at] ?? '', start) === at);
  const numberOf = (slide: Element): number => {
    const name = slide.getAttributeNames().find((one) => /^data-.*index$|^aria-posinset$/.test(one));
    return Number(/\d+/.exec(slide.getAttribute(name ?? 'aria-label') ?? '')?.[0]);
  };
  return originals.some((slide) => Number.isNaN(numberOf(slide)))
    ? originals
    : originals.sort((a, b) => numberOf(a) - numberOf(b));
}

/** Adds all of a group's content to the draft, if part of it is chosen or it stands amid the text. */
function keepWhole({ features, chosen, media }: Draft, regions: Region[], { tabs }: PanelGroup): boolean {
  const inherited = regions[0]?.wider?.wider?.hints ?? 0n;
  const own = new Set(regions);
  const isInside = (region: Region | null): boolean => !!region && (own.has(region) || isInside(region.parent));
  const passages = regions.flatMap(({ first, end }) => features.passages.slice(first, end));
  const pictures = features.media.filter(
    ({ kind, region }) => (kind === 'picture' || kind === 'player') && isInside(region),
  );
  const [from, to] = [passages[0]?.index ?? 0, (passages.at(-1)?.index ?? -1) + 1];
  const holdsChosen = (start: number, end: number): boolean =>
    features.passages.slice(Math.max(0, start), end).some((passage) => chosen.has(passage));
  const follows = holdsChosen(from - REACH - tabs.length, from);
  const isAmidText =
    follows && (holdsChosen(to, to + REACH + 1) || passages.some(({ block }) => block.kind === 'code'));
  const isBegun = holdsChosen(from, to) || pictures.some((picture) => media.has(picture));
  const areTeasers = regions.every(({ linked, size }) => linked > (tabs.length ? size / 4 : 0));
  if (areTeasers || !(isBegun || isAmidText)) return isBegun;
  for (const passage of passages) {
    const { block, hints, linkShare } = passage;
    if (
      block.kind === 'code' ||
      (!(hints & ~inherited & NOT_CONTENT) && block.control < block.characters && linkShare < 0.9)
    )
      chosen.add(passage);
  }
  for (const picture of pictures) if (!(picture.region.hints & ~inherited & NOT_CONTENT)) media.add(picture);
  return true;
}

/** The groups within a list or a figure, which is one block and so is chosen whole. */
function groupsInUnit({ region }: { region: Region }, live: LiveNodes): PanelGroup[] {
  const unit = /^(ul|ol|dl|figure)$/.test(region.tag) && live.boxes[region.index];
  if (!unit) return [];
  const maySlide = unit.querySelectorAll('img').length > 2;
  return Array.from(
    unit.querySelectorAll(maySlide ? 'div, li, figure, img' : 'div, section, :scope > li:first-child'),
  ).flatMap((one) => panelGroupOf(one) ?? ((maySlide && !one.previousElementSibling && slidingGroupOf(one)) || []));
}

/** Finds the tabs and slide shows under `root` that belong to the article, and adds their content to the draft. */
export function findPanels(draft: Draft, root: Region): Panels[] {
  const { features, live, chosen, media } = draft;
  const members = new Map<PanelGroup, Region[]>();
  const groups = new Map<Element, PanelGroup>();
  for (const region of features.regions.slice(root.index + 1)) {
    if (region.depth <= root.depth) break;
    const element = live.boxes[region.index] as Element;
    if (!PANEL_TAG.test(region.tag)) continue;
    const opensRow = !region.rank && region.alike.members > 2;
    const group = groups.get(element) ?? panelGroupOf(element) ?? (opensRow && slidingGroupOf(element));
    if (!group || members.get(group)?.push(region)) continue;
    members.set(group, [region]);
    for (const panel of group.panels) groups.set(panel, group);
  }
  const kept = [...members].flatMap(([group, regions]) => (keepWhole(draft, regions, group) ? group : []));
  const inUnits = [...chosen, ...media].flatMap((unit) => groupsInUnit(unit, live));
  return Array.from(new Set([...kept, ...inUnits]), ({ panels, tabs }) => ({
    all: panels,
    shown: tabs.length ? panels : inShownOrder(panels),
    tabs,
  }));
}
