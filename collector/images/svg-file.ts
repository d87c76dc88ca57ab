// Copies an inline SVG into a file that needs nothing from its page.
import { absolute } from './candidates';
import { referencedElement } from './sprites';

/** What page CSS usually paints, with the value that a file starts from. All are inherited. */
const INITIAL_PAINT = {
  color: 'rgb(0, 0, 0)',
  fill: 'rgb(0, 0, 0)',
  stroke: 'none',
  'stroke-width': '1px',
  'stroke-linecap': 'butt',
  'stroke-linejoin': 'miter',
  'stroke-dasharray': 'none',
  'stroke-dashoffset': '0px',
  'stroke-opacity': '1',
  'fill-opacity': '1',
  'fill-rule': 'nonzero',
  visibility: 'visible',
};
/** The same for what is not inherited. */
const INITIAL_EFFECTS: Paint = { display: 'inline', opacity: '1' };
const PROPERTIES = Object.keys({ ...INITIAL_PAINT, ...INITIAL_EFFECTS });
const TEXT_PROPERTIES = ['font-family', 'font-size', 'font-style', 'font-weight', 'text-anchor', 'dominant-baseline'];
/** What it paints on one kind of element only. */
const PAINT_BY_ELEMENT: Record<string, string[] | undefined> = {
  text: TEXT_PROPERTIES,
  tspan: TEXT_PROPERTIES,
  stop: ['stop-color', 'stop-opacity'],
};
const TRANSFORM_PROPERTIES = ['transform', 'transform-origin', 'transform-box'];
/** Frameworks leave names such as `@click` that XML refuses, and handlers must never run. */
const KEPT_ATTRIBUTE = /^(?!on|xmlns|data-)(?:xlink:)?[a-z_][\w.-]*$/i;
const KEPT_ELEMENT = /^(?!script$)[a-z][\w.-]*$/i;
const REFERENCE = /url\(\s*["']?(#[^"')\s]+)/g;
const XLINK = 'http://www.w3.org/1999/xlink';

type Paint = Record<string, string>;

/** A sprite file is not drawn, so it has no paint but its attributes. */
function paintOf(live: Element): Paint {
  const paint: Paint = {};
  if (!live.ownerDocument.defaultView) return paint;
  const style = getComputedStyle(live);
  for (const property of [...PROPERTIES, ...(PAINT_BY_ELEMENT[live.localName] ?? [])]) {
    paint[property] = style.getPropertyValue(property);
  }
  // In SVG, every other value of `display` draws the same.
  if (paint.display !== 'none') paint.display = 'inline';
  return paint;
}

function writePaint(copy: Element, paint: Paint, inherited: Paint): void {
  for (const property of Object.keys(paint)) {
    const value = paint[property];
    const written = copy.getAttribute(property);
    // In a symbol, `currentColor` must keep following whatever uses the symbol.
    const isNeeded =
      written === null ? value !== (INITIAL_EFFECTS[property] ?? inherited[property]) : !/currentcolor/i.test(written);
    if (value && isNeeded) copy.setAttribute(property, value);
  }
}

/** What an attribute can't carry: a CSS transform, and effects that must outrank the drawing's own `<style>`. */
function writeStyle(live: Element, copy: Element, paint: Paint): void {
  if (!live.ownerDocument.defaultView) return;
  const style = getComputedStyle(live);
  const properties = Object.keys(INITIAL_EFFECTS).filter((name) => paint[name] !== INITIAL_EFFECTS[name]);
  if (!live.hasAttribute('transform') && style.transform.startsWith('matrix')) properties.push(...TRANSFORM_PROPERTIES);
  const declarations = properties.map((property) => `${property}:${style.getPropertyValue(property)}`);
  if (declarations.length)
    copy.setAttribute('style', [copy.getAttribute('style') ?? [], declarations].flat().join(';'));
}

/** The XML document in which the copies are made. */
let inert: XMLDocument | undefined;

export function svgFile(svg: Element, size: { width: number; height: number }): string {
  const file = (inert ??= document.implementation.createDocument(null, null));
  const copied = new Set<Element>();
  const wanted: Element[] = [];

  function copyAttributes(live: Element, copy: Element): void {
    for (const name of live.getAttributeNames()) {
      if (!KEPT_ATTRIBUTE.test(name)) continue;
      const value = live.getAttribute(name) ?? '';
      let kept = name === 'style' ? value.replace(/[^;]*var\([^;]*;?/g, '') : value;
      if (name.endsWith('href')) {
        const target = live.localName === 'a' ? null : referencedElement(live, value);
        if (target) wanted.push(target);
        kept = target ? `#${target.id}` : (absolute(value, live.baseURI) ?? '');
      }
      if (name.startsWith('xlink:')) copy.setAttributeNS(XLINK, name, kept);
      else copy.setAttribute(name, kept);
    }
  }

  function copyTree(live: Element, inherited: Paint): Element {
    const copy = file.createElementNS(live.namespaceURI, live.localName);
    copied.add(live);
    copyAttributes(live, copy);
    const paint = paintOf(live);
    writePaint(copy, paint, inherited);
    if (live !== svg) writeStyle(live, copy, paint);
    for (const name of copy.getAttributeNames()) {
      const value = copy.getAttribute(name) ?? '';
      for (const [, fragment = ''] of value.includes('url(') ? value.matchAll(REFERENCE) : []) {
        wanted.push(referencedElement(live, fragment) ?? live);
      }
    }
    for (let child = live.firstChild; child; child = child.nextSibling) {
      if (child.nodeType === Node.TEXT_NODE || child.nodeType === Node.CDATA_SECTION_NODE)
        copy.append(child.nodeValue ?? '');
      else if (child.nodeType === Node.ELEMENT_NODE && KEPT_ELEMENT.test((child as Element).localName)) {
        copy.append(copyTree(child as Element, paint));
      }
    }
    return copy;
  }

  const root = copyTree(svg, INITIAL_PAINT);
  const borrowed = file.createElementNS(svg.namespaceURI, 'defs');
  // The list grows while it is walked, as symbols use other symbols.
  for (const target of wanted) {
    if (!copied.has(target)) borrowed.append(copyTree(target, paintOf(target.parentElement ?? target)));
  }
  if (borrowed.firstChild) root.prepend(borrowed);
  // These place or hide it in the page.
  for (const name of ['style', 'display', 'visibility']) root.removeAttribute(name);
  if (root.getAttribute('opacity') === '0') root.removeAttribute('opacity');
  root.setAttribute('width', String(size.width));
  root.setAttribute('height', String(size.height));
  return new XMLSerializer().serializeToString(root);
}
