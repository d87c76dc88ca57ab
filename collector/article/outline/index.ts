import { collapseSpaces } from '~/lib/text/spaces';
import { cutIntoRuns } from './cut';
import type { Place } from './runs';
import { nameOf } from './tags';
import type { Head, LiveNodes, Outline, TextStyle } from './types';

function styleOf(element: Element): TextStyle | null {
  const { left, width } = element.getBoundingClientRect();
  if (!width) return null;
  const { fontSize, color } = getComputedStyle(element);
  return { fontSize: parseFloat(fontSize), colour: color, left, width };
}

/** Reads what is visible under `root` as an outline, and tells which live nodes stand behind it. */
export function readOutline(root: Element, head: Head): { outline: Outline; live: LiveNodes } {
  const outline: Outline = { head, boxes: [], blocks: [], media: [] };
  const { runs, texts } = cutIntoRuns(root, head.url);
  const isStyled = root.ownerDocument.styleSheets.length > 0;
  const live: LiveNodes = { boxes: [], blocks: [], media: [], texts };

  function boxOf(place: Place): number {
    if (place.box < 0) {
      const parent = place.parent ? boxOf(place.parent) : -1;
      place.box = outline.boxes.push({ parent, tag: place.tag, name: nameOf(place.element) }) - 1;
      live.boxes.push(place.element);
    }
    return place.box;
  }

  for (const { place, kind, level, medium, text, address, nodes, inner, tally } of runs) {
    const box = boxOf(place);
    if (tally.characters) {
      let innerName = '';
      for (const element of inner) innerName += ` ${element.localName} ${element.getAttribute('class') ?? ''}`;
      const style = isStyled && tally.linked < tally.characters ? styleOf(place.element) : null;
      outline.blocks.push(
        Object.assign(tally, { box, kind, level, text: collapseSpaces(text), innerName, address, style }),
      );
      live.blocks.push(nodes);
    } else {
      outline.media.push({ box, kind: medium, next: outline.blocks.length });
      live.media.push(nodes);
    }
  }
  return { outline, live };
}
