// Accordions, tabs and slide shows hide text that belongs to the page as much as a closed <details> does.
import { panelGroupOf } from './panels';

const PANEL_NAME = /accordion|collaps|tab-?(pane|content)|tabs?[-_]+panel|faq|toggle-content|spoiler/i;
const NOT_A_PANEL_NAME = /menu|nav|modal|dialog|drop-?down|search|pop-?(up|over)|tooltip|drawer|cart|filter|share/i;
const BOILERPLATE = 'nav, header, footer, dialog, [role="navigation"], [role="banner"], [role="dialog"], [role="menu"]';
/** React streams late parts of a page in hidden, and they stay so if its script doesn't get to place them. */
const STREAMED_PART_ID = /^S:[\da-f]+$/;
const OPENER = '[aria-expanded="false"]';

function hasOpener(element: Element): boolean {
  const before = element.previousElementSibling;
  const opener = before?.matches(OPENER) ? before : before?.querySelector(`:scope > ${OPENER}`);
  if (!opener || opener.matches('[aria-haspopup]:not([aria-haspopup="false"])')) return false;
  // A button within a sentence opens a tooltip.
  if ([opener, opener.parentElement].some((box) => box?.previousSibling?.nodeValue?.trim() && box.closest('p, li')))
    return false;
  return (opener.getAttribute('aria-controls') ?? element.id) === element.id;
}

/** Whether an element that isn't drawn is a section that the reader can open in place. */
export function isFolded(element: Element): boolean {
  if (element.getAttribute('hidden')?.toLowerCase() === 'until-found') return true;
  if (STREAMED_PART_ID.test(element.getAttribute('id') ?? '')) return true;
  const name = `${element.getAttribute('class') ?? ''} ${element.getAttribute('id') ?? ''}`;
  if (element.closest(BOILERPLATE)) return false;
  // Only a tab of its own outweighs such a name.
  if (NOT_A_PANEL_NAME.test(name) || isResponsiveCopy(name)) return !!panelGroupOf(element)?.tabs.length;
  const isPanel = element.getAttribute('role') === 'tabpanel' || PANEL_NAME.test(name) || hasOpener(element);
  return isPanel || !!panelGroupOf(element);
}

function isResponsiveCopy(name: string): boolean {
  return /mobile|desktop|tablet|(^|\s)((sm|md|lg|xl):|d-(none|sm|md|lg)|hidden-|visible-)/i.test(name);
}
