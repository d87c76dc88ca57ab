import { collapseSpaces } from '~/lib/text/spaces';
import { labelledBy } from '../links/name';
import type { Occurrence } from './candidates';
import { hrefOf, referencedElement } from './sprites';
import { svgFile } from './svg-file';

const DRAWN = ':is(path, rect, circle, ellipse, line, polyline, polygon, text, foreignObject, use)';
const DEFINITION = 'defs, symbol, clipPath, mask, pattern, marker';
/** The size that browsers give a drawing that has none. */
const DEFAULT_SIZE = { width: 300, height: 150 };

type Size = typeof DEFAULT_SIZE;

/** A sprite sheet only defines shapes, and a frame around a photograph is listed as that photograph. */
function drawsSomething(svg: Element): boolean {
  return Array.prototype.some.call(
    svg.querySelectorAll(DRAWN),
    (shape: Element) =>
      !shape.closest(DEFINITION) && (shape.localName !== 'use' || referencedElement(shape, hrefOf(shape))),
  );
}

/** The size that CSS gives it. Where it is not drawn, its attributes and the proportions of its `viewBox` fill in. */
function sizeOf(svg: Element, style: CSSStyleDeclaration): Size {
  const [, , boxWidth = 0, boxHeight = 0] = (svg.getAttribute('viewBox') ?? '')
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  const hasBox = boxWidth > 0 && boxHeight > 0;
  const pixels = (length: string | null): number => Math.max(0, Number(length?.replace(/px$/, '')) || 0);
  function side(name: keyof Size): number {
    const [styled, written] = [pixels(style[name]), pixels(svg.getAttribute(name))];
    // Without a `viewBox`, a narrow screen crops the drawing, and the file should hold all of it.
    return hasBox ? styled || written : Math.max(styled, written);
  }
  const [width, height] = [side('width'), side('height')];
  if (width && height) return { width, height };
  if (!hasBox) return DEFAULT_SIZE;
  const scale = width / boxWidth || height / boxHeight || 1;
  return { width: boxWidth * scale, height: boxHeight * scale };
}

export function svgName(svg: Element): string | null {
  const title = svg.querySelector(':scope > title')?.textContent;
  const name = collapseSpaces(svg.getAttribute('aria-label') || title || labelledBy(svg));
  return name || (svg.matches('[aria-hidden="true"], [role="presentation"], [role="none"]') ? '' : null);
}

function wholePixels(length: number): number {
  return Math.min(Math.max(1, Math.round(length)), 2 ** 31);
}

function asPicture(svg: Element, style: CSSStyleDeclaration): Occurrence[] {
  if (!drawsSomething(svg)) return [];
  const exact = sizeOf(svg, style);
  const size = { width: wholePixels(exact.width), height: wholePixels(exact.height) };
  // XML allows neither control characters nor, like `encodeURIComponent`, lone surrogates.
  const source = svgFile(svg, size).replace(/[\0-\x08\v\f\x0e-\x1f\ud800-\udfff]/gu, '');
  return [{ src: `data:image/svg+xml,${encodeURIComponent(source)}`, kind: 'svg', alt: svgName(svg), ...size }];
}

/** Makes a function that gives an `<svg>` as a picture. An icon that a page repeats is only written once. */
export function inlineSvgFinder(): (svg: Element) => Occurrence[] {
  const written = new Map<string, Occurrence[]>();
  return (svg) => {
    if ((svg as SVGElement).ownerSVGElement) return [];
    const style = getComputedStyle(svg);
    // The same markup can look different elsewhere, where page CSS reaches its shapes by class.
    const styles = [style, ...Array.from(svg.querySelectorAll('[class]'), (shape) => getComputedStyle(shape))];
    const looks = styles.map(({ display, opacity, fill, stroke }) => display + opacity + fill + stroke);
    const key = style.color + style.width + looks.join() + svg.outerHTML;
    const occurrences = written.get(key) ?? asPicture(svg, style);
    written.set(key, occurrences);
    return occurrences;
  };
}
