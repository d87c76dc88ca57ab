import { collapseSpaces } from '~/lib/text/spaces';
import { isHiddenFromScreenReaders } from '../dom/accessibility';
import { labelledBy } from '../links/name';

export function isPresentational(element: Element): boolean {
  return /^\s*(presentation|none)\b/i.test(element.getAttribute('role') ?? '');
}

function ariaName(element: Element): string {
  return labelledBy(element) || collapseSpaces(element.getAttribute('aria-label') ?? '');
}

/** The label of the `role="img"` element that is, or holds, this one. */
export function imageRoleLabel(element: Element): string | null {
  const holder = element.closest('[role~="img" i], [role~="image" i]');
  return (holder && (ariaName(holder) || holder.getAttribute('title')?.trim())) || null;
}

/** Whether a screen reader meets this `<img>` and finds neither alt text nor another name. */
export function isAltMissing(image: Element): boolean {
  if (image.localName !== 'img' || image.hasAttribute('alt') || isPresentational(image)) return false;
  const name = ariaName(image) || image.getAttribute('title')?.trim() || imageRoleLabel(image);
  return !name && !isHiddenFromScreenReaders(image);
}
