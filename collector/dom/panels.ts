// Tabs and slide shows: sibling panels of which the page shows one at a time.
import { collapseSpaces } from '~/lib/text/spaces';
import { remembered } from '../remembered';
import { classOf, looksAlike } from './attributes';

export interface PanelGroup {
  panels: Element[];
  /** The tab that names each panel. Slides have none. */
  tabs: Element[];
}

export const PANEL_TAG = /^(div|section|figure|article|li|img|pre|table|\w+-[\w-]+)$/;
const SLIDE_NAME = /slide|carr?ousel|karussell|gall?er[yi]|diapo/i;
const LONGEST_TAB = 60;
const MOST_SIBLINGS = 200;
/** How many wrappers may lie between the panels, or the tabs, and the box that holds both. */
const MOST_WRAPPERS = 3;

const groups = new Map<Element, PanelGroup | null>();
let isOpen = remembered(isDrawnOpen);

export function forgetPanels(): void {
  groups.clear();
  isOpen = remembered(isDrawnOpen);
}

function isDrawnOpen(panel: Element): boolean {
  const style = getComputedStyle(panel);
  if (style.display === 'none' || style.visibility !== 'visible' || style.opacity === '0') return false;
  return style.overflowY === 'visible' || panel.clientHeight > 0;
}

/** Styles are slow to ask for, so it stops at the second. */
function hasOneOpen(panels: Element[]): boolean {
  let open = 0;
  return !panels.some((panel) => isOpen(panel) && ++open > 1) && open === 1;
}

/** A short name that leads to no other page. */
function mayBeTab(element: Element | null | undefined): element is Element {
  if (!element || element.childElementCount > 4 || element.matches('p, td, th, script, style')) return false;
  const { length } = collapseSpaces(element.textContent ?? '');
  if (!length || length > LONGEST_TAB || element.closest('h1, h2, h3, h4, h5, h6')) return false;
  const link = (element.closest('a[href]') ?? element.querySelector('a[href]')) as HTMLAnchorElement | null;
  return !link || link.pathname === location.pathname || /^(#|javascript:)/.test(link.getAttribute('href') ?? '');
}

/** The row of `count` look-alike names in `box`. */
function tabStripIn(box: Element | null, count: number, depth = 0): Element[] | undefined {
  if (!box || depth > MOST_WRAPPERS || box.childElementCount > 2 * count + 2) return undefined;
  const children = Array.from(box.children);
  const names = children.filter(mayBeTab);
  const ofOneTag = names.filter(({ localName }) => localName === names[1]?.localName);
  // The strip may also hold a title or a copy button.
  const tabs = ofOneTag.length > count ? ofOneTag.filter((name) => looksAlike(name, ofOneTag[1] as Element)) : ofOneTag;
  const inner = children.map((child) => tabStripIn(child, count, depth + 1)).find(Boolean);
  return inner && tabs.length !== count ? inner : tabs.length === count ? tabs : undefined;
}

function tabByReference(panel: Element): Element | null | undefined {
  const labelId = panel.getAttribute('aria-labelledby');
  if (labelId) return (panel.getRootNode() as Document | ShadowRoot).getElementById(labelId);
  const id = CSS.escape(panel.getAttribute('id') ?? '');
  const around = id ? panel.parentElement?.parentElement : null;
  return around?.querySelector(`[aria-controls="${id}"], [href="#${id}"], [data-bs-target="#${id}"]`);
}

function tabsOf(panels: Element[]): Element[] | undefined {
  const referenced = panels.map(tabByReference);
  if (referenced.every(mayBeTab)) return referenced;
  // Tabs made of radio buttons put each label just before its panel.
  const labels = panels.map(({ previousElementSibling: before }) => (before?.matches('label, button') ? before : null));
  if (labels.every(mayBeTab)) return labels;
  let box = panels.length > 1 ? panels[0] : null;
  for (let depth = 0; box && depth < MOST_WRAPPERS; depth++, box = box.parentElement) {
    const before: Element[] = [];
    for (let at = box.previousElementSibling; at && before.length < panels.length; at = at.previousElementSibling) {
      if (at.firstChild) before.unshift(at);
    }
    const isBareStrip =
      before.length === panels.length && before.every((one) => /^(label|button|a)$|-/.test(one.localName));
    const tabs = isBareStrip && before.every(mayBeTab) ? before : tabStripIn(before.at(-1) ?? null, panels.length);
    if (tabs) return tabs;
  }
  // Two controls under two slides are more likely "previous" and "next".
  const last = panels.length > 2 ? panels.at(-1) : null;
  const below = tabStripIn(last?.nextElementSibling ?? last?.parentElement?.nextElementSibling ?? null, panels.length);
  return below?.every((tab) => tab.matches('button, label, [role="tab"]')) ? below : undefined;
}

function areSlides(panels: Element[], parent: Element): boolean {
  if (panels.length < 2 || parent.querySelector('form, textarea, input[type="text"]')) return false;
  const boxes = [panels[0], parent, parent.parentElement];
  if (boxes.some((box) => box && SLIDE_NAME.test(`${classOf(box)} ${box.getAttribute('aria-roledescription')}`)))
    return true;
  // Two could be the versions of one thing for light and dark, or narrow and wide.
  if (panels.length < 3) return false;
  if (panels.every((panel) => panel.localName === 'img' || panel.querySelector('img'))) return true;
  const controls = (parent.parentElement ?? parent).querySelectorAll('button, [role="button"], [onclick], a[href="#"]');
  return Array.from(controls).filter((control) => !panels.some((panel) => panel.contains(control))).length > 1;
}

function findGroup(element: Element, siblings: Element[], alike: Element[]): PanelGroup | null {
  const declared = siblings.filter((sibling) => sibling.getAttribute('role') === 'tabpanel');
  if (declared.includes(element)) return { panels: declared, tabs: tabsOf(declared) ?? [] };
  const showsOne = (panels: Element[]): boolean => panels.length > 1 && panels.includes(element) && hasOneOpen(panels);
  // Panels may share no class, and the first sibling may be their tab strip.
  for (const panels of [alike, siblings, siblings.slice(1)].filter(showsOne)) {
    const tabs = tabsOf(panels);
    if (tabs) return { panels, tabs };
  }
  return showsOne(alike) && areSlides(alike, element.parentElement as Element) ? { panels: alike, tabs: [] } : null;
}

/** The tabs or slides of which this element is one panel. */
export function panelGroupOf(element: Element): PanelGroup | null {
  const known = groups.get(element);
  const parent = element.parentElement;
  const tag = element.localName;
  if (known !== undefined || !parent || !PANEL_TAG.test(tag) || parent.children[MOST_SIBLINGS]) return known ?? null;
  const siblings: Element[] = [];
  for (let at = parent.firstElementChild; at; at = at.nextElementSibling) if (at.localName === tag) siblings.push(at);
  const alike = siblings.filter((sibling) => looksAlike(sibling, element));
  const group = findGroup(element, siblings, alike);
  // The first sibling may be a tab strip that looks like its panels, so its answer isn't theirs.
  const answered = group?.panels ?? (element === siblings[0] ? [element] : alike);
  for (const panel of answered) groups.set(panel, groups.get(panel) ?? group);
  return group;
}
