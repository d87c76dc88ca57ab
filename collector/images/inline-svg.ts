import { collapseSpaces } from '~/lib/text/spaces';
import { labelledBy } from '../links/name';
import type { Sighting } from './candidates';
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

function sizeOf(svg: Element): Size {
  const pixels = (name: string): number => Number(svg.getAttribute(name)?.replace(/px$/, '')) || 0;
  const [width, height] = [pixels('width'), pixels('height')];
  if (width > 0 && height > 0) return { width, height };
  const [, , boxWidth = 0, boxHeight = 0] =
    svg
      .getAttribute('viewBox')
      ?.trim()
      .split(/[\s,]+/)
      .map(Number) ?? [];
  if (boxWidth > 0 && boxHeight > 0) {
    const scale = width / boxWidth || height / boxHeight || 1;
    return { width: boxWidth * scale, height: boxHeight * scale };
  }
  const drawn = svg.getBoundingClientRect();
  return drawn.width && drawn.height ? drawn : DEFAULT_SIZE;
}

export function svgName(svg: Element): string | null {
  const title = svg.querySelector(':scope > title')?.textContent;
  const name = collapseSpaces(svg.getAttribute('aria-label') || title || labelledBy(svg));
  return name || (svg.matches('[aria-hidden="true"], [role="presentation"], [role="none"]') ? '' : null);
}

function wholePixels(length: number): number {
  return Math.min(Math.max(1, Math.round(length)), 2 ** 31);
}

function sight(svg: Element): Sighting[] {
  if (!drawsSomething(svg)) return [];
  const exact = sizeOf(svg);
  const size = { width: wholePixels(exact.width), height: wholePixels(exact.height) };
  // XML allows neither control characters nor, like `encodeURIComponent`, lone surrogates.
  const source = svgFile(svg, size).replace(/[\0-\x08\v\f\x0e-\x1f\p{Cs}]/gu, '');
  return [{ src: `data:image/svg+xml,${encodeURIComponent(source)}`, kind: 'svg', alt: svgName(svg), ...size }];
}

/** Makes a function that gives an `<svg>` as a picture. An icon that a page repeats is only written once. */
export function inlineSvgFinder(): (svg: Element) => Sighting[] {
  const written = new Map<string, Sighting[]>();
  return (svg) => {
    if ((svg as SVGElement).ownerSVGElement) return [];
    const { color, fill } = getComputedStyle(svg);
    const key = color + fill + svg.outerHTML;
    const sightings = written.get(key) ?? sight(svg);
    written.set(key, sightings);
    return sightings;
  };
}
