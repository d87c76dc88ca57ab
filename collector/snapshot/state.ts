// What scripts have set that no attribute records.
import { pinned, type Changes, type Root } from './changes';

const PLACE = ['position', 'inset', 'margin', 'width', 'height', 'max-width', 'max-height', 'display', 'overflow'];
const POPOVER_LOOK = ['padding', 'border', 'color', 'background-color', 'opacity', 'transform'];
const MOST_TARGETS = 50;
const NO_PROPERTY = /^(offset|computedOffset|easing|composite)$/;

function keepTopLayer(root: Root, { change }: Changes): void {
  // Within `:is()`, a selector that the engine lacks is no error.
  for (const element of root.querySelectorAll(':is(dialog:modal, [popover]:popover-open)')) {
    const backdrop = getComputedStyle(element, '::backdrop').backgroundColor;
    const style = `${pinned(element, [...PLACE, ...POPOVER_LOOK])}z-index:2147483647;outline:100vmax solid ${backdrop};`;
    change(element, { style });
  }
}

/** Tabs and menus made of CSS hang on an unseen checkbox or radio button. In a form, or where the user could tick it, it is a value. */
function keepSwitches(root: Root, { change }: Changes): void {
  for (const input of root.querySelectorAll<HTMLInputElement>('input:is([type="checkbox"], [type="radio"])')) {
    if (input.form || window.__signInPage?.typed || input.checked === input.defaultChecked) continue;
    const isUnseen = input.offsetWidth <= 1 || getComputedStyle(input).opacity === '0';
    if (isUnseen) change(input, { attributes: { checked: input.checked ? '' : null } });
  }
}

/** CSS animations play again by themselves. Those that a script began are kept where they stand. */
function keepAnimations(root: Root, { change }: Changes): void {
  for (const animation of root.getAnimations()) {
    const effect = animation.effect as KeyframeEffect | null;
    if (!effect?.target || effect.pseudoElement || 'animationName' in animation || 'transitionProperty' in animation) {
      continue;
    }
    const names = new Set(effect.getKeyframes().flatMap((keyframe) => Object.keys(keyframe)));
    const properties = [...names].flatMap((name) =>
      NO_PROPERTY.test(name) ? [] : name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
    );
    change(effect.target, { style: pinned(effect.target, properties) });
  }
}

function scrollsWith(box: Element, element: Element): boolean {
  return (
    element === box ||
    (/static|relative/.test(getComputedStyle(element).position) && scrollsWith(box, element.parentElement!))
  );
}

/** Sidebars scroll to the current page's entry. Engines that lack `scroll-initial-target` show them from their start. */
export function keepScrolling(elements: Element[], { change }: Changes): void {
  for (const box of elements) {
    if (!box.firstElementChild || !box.scrollTop || box === box.ownerDocument.scrollingElement) continue;
    const edge = box.getBoundingClientRect().top + box.clientTop;
    const [nearest] = Array.from(box.querySelectorAll('*'))
      .filter((element) => element.clientHeight)
      .map((element) => ({ element, gap: element.getBoundingClientRect().top - edge }))
      .sort((a, b) => Math.abs(a.gap) - Math.abs(b.gap))
      .slice(0, MOST_TARGETS)
      .filter(({ element }) => scrollsWith(box, element));
    if (!nearest) continue;
    // The initial target takes no margin, so a snap point covers the last pixels.
    change(box, { style: 'scroll-padding:0;scroll-snap-type:y proximity;' });
    change(nearest.element, {
      style: `scroll-initial-target:nearest;scroll-snap-align:start;scroll-margin-top:${nearest.gap}px;`,
    });
  }
}

export function keepState(root: Root, changes: Changes): void {
  for (const keep of [keepTopLayer, keepSwitches, keepAnimations]) keep(root, changes);
}
