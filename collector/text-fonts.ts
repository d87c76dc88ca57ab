// Which families the page's text is set in. No API names the font that was drawn, so each stack is resolved here.
import type { FontFace, TextFont } from '~/types/details';
import { remembered } from './remembered';

/** Of a larger page, so many elements are read, spread over all of it. */
const SAMPLE_SIZE = 300;
/** These often have a family of their own, and too few elements for the sample to meet. */
const ALWAYS_READ = ['h1', 'h2', 'h3', 'code', 'blockquote', 'figcaption', 'button'];
const FAMILY = /"((?:[^"\\]|\\.)*)"|[^,\s][^,]*/g;
const GENERIC = /^(serif|sans-serif|monospace|cursive|fantasy|system-ui)$/;

function ownTextLength(element: Element): number {
  let length = 0;
  for (let node = element.firstChild; node; node = node.nextSibling) {
    if (node.nodeType === Node.TEXT_NODE) length += (node as Text).data.trim().length;
  }
  return length;
}

/** How many characters have each `font-family` value. */
function countByStack(elements: Element[]): Map<string, number> {
  const counts = new Map<string, number>();
  function count(element: Element, length: number): void {
    // A frame has web fonts of its own.
    if (!length || element.ownerDocument !== document || !element.getClientRects().length) return;
    const stack = getComputedStyle(element).fontFamily;
    counts.set(stack, (counts.get(stack) ?? 0) + length);
  }

  const spacing = Math.max(1, elements.length / SAMPLE_SIZE);
  for (let index = 0; index < Math.min(elements.length, SAMPLE_SIZE); index++) {
    // Even steps could meet the same column of a table every time.
    const element = elements[Math.floor((index + ((index * Math.SQRT2) % 1)) * spacing)]!;
    count(element, ownTextLength(element) * spacing);
  }
  for (const tag of spacing > 1 ? ALWAYS_READ : []) {
    const element = document.querySelector(tag);
    if (element) count(element, element.textContent?.trim().length ?? 0);
  }
  return counts;
}

/** The most used first. Each stack counts for the first of its families that loaded or is installed. */
export function readTextFonts(elements: Element[], faces: FontFace[]): TextFont[] {
  const declared = new Set(faces.map(({ family }) => family.toLowerCase()));
  const loaded = new Set(faces.flatMap(({ family, used, failed }) => (used && !failed ? family.toLowerCase() : [])));
  let canvas: CanvasRenderingContext2D | null | undefined;

  /** Text in a missing family takes the width of its fallback. */
  const isInstalled = remembered((name: string): boolean => {
    const context = (canvas ??= document.createElement('canvas').getContext?.('2d'));
    if (!context) return false;
    const [first, second] = ['serif', 'monospace'].map((fallback) => {
      context.font = `16px ${name}, ${fallback}`;
      return context.measureText('il').width;
    });
    return first === second;
  });

  function resolve(stack: string): Omit<TextFont, 'share'> {
    for (const [name, family = name] of stack.matchAll(FAMILY)) {
      const key = family.toLowerCase();
      if (loaded.has(key)) return { family, system: false };
      // Measuring a declared family would request its file.
      if (!declared.has(key) && (GENERIC.test(name) || isInstalled(name))) return { family, system: true };
    }
    return { family: 'Browser default', system: true };
  }

  const counts = [...countByStack(elements)];
  const total = counts.reduce((sum, [, count]) => sum + count, 0);
  const fonts = new Map<string, TextFont>();
  for (const [stack, count] of counts) {
    const font = resolve(stack);
    const key = font.family.toLowerCase();
    fonts.set(key, { ...font, share: (fonts.get(key)?.share ?? 0) + count / total });
  }
  return [...fonts.values()].sort((a, b) => b.share - a.share);
}
