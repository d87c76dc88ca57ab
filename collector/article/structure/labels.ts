// Short texts that the model takes for boilerplate, though they label something that it kept.
import { placeholderVideo } from '../../dom/video-placeholders';
import { commonRegion } from '../features';
import { hintSet } from '../features/hints';
import { overlap, wordsOf } from '../features/text';
import type { Passage } from '../features/types';
import type { Draft } from './draft';

const CONSENT = hintSet('consent', 'overlay', 'button');
const LEAD = hintSet('lead');
const NOT_A_SUBTITLE = hintSet('author', 'meta', 'share', 'caption', 'advert', 'signup', 'navigation');
const NOT_A_RECIPE_FACT = hintSet('author', 'review', 'share', 'comment');
const SUBTITLE_SIZE = { least: 20, most: 500 };
const DURATION = /\d\s*(min|h\b|hrs?\b|ho[ur]|heure|std|stund|or[ae]\b|uur|godz|dakika|мин|час|分|時間|小时|분|دقيق)/i;
const YEAR = /\b20\d\d\b/;
const LONGEST_FACT = 50;
/** How many passages may lie between a recipe's facts and its ingredients, or between a text and its sources. */
const REACH = 20;

function keepSubtitle({ features: { passages, head }, headline, chosen }: Draft): void {
  const next =
    headline && passages.slice(headline.index + 1, headline.index + 3).find(({ block }) => block.kind !== 'figure');
  if (!next || next.size < SUBTITLE_SIZE.least || next.size > SUBTITLE_SIZE.most || next.linked || next.block.control)
    return;
  const hints = next.hints & ~headline.hints;
  const header = commonRegion(headline.region, next.region);
  const isInHeader = [...chosen].every(({ index }) => index <= next.index || index >= header.end);
  const isPlain = !(hints & NOT_A_SUBTITLE) && !YEAR.test(next.block.text) && next.shape.capitals < 0.12;
  const isDescription = overlap(next.words, new Set(wordsOf(head.description))) > 0.8;
  if (
    (hints & LEAD && next.shape.digits < 0.1) ||
    (isPlain && (isDescription || (isInHeader && /^(h\d|p)$/.test(next.region.tag))))
  )
    chosen.add(next);
}

/** Times and yield stand in short lines with numbers, above a list of amounts. */
function keepRecipeFacts({ features: { passages }, headline, chosen }: Draft): void {
  const ingredients = passages.find((passage) => {
    const { kind, lines, text } = passage.block;
    const isShortList =
      (kind === 'list' || kind === 'table') && chosen.has(passage) && passage.size < LONGEST_FACT * lines;
    return isShortList && !DURATION.test(text) && (text.match(/[\d¼-¾]+/g)?.length ?? 0) > Math.max(1, lines / 3);
  });
  if (!ingredients) return;
  const lines = passages
    .slice(Math.max(ingredients.index - REACH, (headline?.index ?? -1) + 1), ingredients.index)
    .filter(
      ({ size, linked, hints, block }) =>
        size < 2 * LONGEST_FACT * block.lines &&
        !linked &&
        block.control < block.characters &&
        !(hints & ~ingredients.hints & NOT_A_RECIPE_FACT),
    );
  const time = lines.findLast(({ block }) => DURATION.test(block.text));
  const values = lines.filter(({ block }) => (/\d/.test(block.text) || block.fields) && !YEAR.test(block.text));
  if (!time) return;
  const card = commonRegion(time.region, ingredients.region);
  for (const line of lines) {
    const { wider } = line.region;
    const labels = (value: Passage): boolean =>
      value.region.wider === wider && Math.abs(value.index - line.index) === 1;
    if (line.index >= card.first && (values.includes(line) || (wider !== card && values.some(labels))))
      chosen.add(line);
  }
}

/** The lines "[1] …" that the text's "[1]" refers to, with their heading. */
function keepNumberedSources({ features: { passages }, chosen }: Draft): void {
  const cited = new Set([...chosen].flatMap(({ block }) => block.text.slice(1).match(/\[\d{1,3}\]/g) ?? []));
  const last = cited.size ? passages.findLastIndex((passage) => chosen.has(passage)) : Infinity;
  for (const passage of passages.slice(Math.max(0, last - REACH), last + REACH)) {
    const number = /^(?:[^[]{0,50}[:：] ?)?(\[\d{1,3}\])/.exec(passage.block.text)?.[1];
    const isNumberedList = passage.region.tag === 'ol' && cited.has('[1]') && cited.has(`[${passage.block.lines}]`);
    if (!isNumberedList && !cited.has(number ?? '')) continue;
    const before = passages[passage.index - 1];
    chosen.add(passage);
    if (before && before.size < LONGEST_FACT && !before.linked && !before.block.control) chosen.add(before);
  }
}

/** A click-to-load video is often wrapped as a consent box, which is otherwise boilerplate. */
function keepVideoPlaceholders({ features, live, chosen, media }: Draft): void {
  for (const medium of features.media) {
    const { kind, next, region } = medium;
    if (kind !== 'player' || !(region.hints & CONSENT)) continue;
    const before = features.passages.slice(Math.max(0, next - 4), next).findLast(({ hints }) => !(hints & CONSENT));
    const isVideo =
      region.tag === 'iframe'
        ? /video|youtube|vimeo/.test(region.name)
        : placeholderVideo(live.boxes[region.index] as Element);
    if (isVideo && chosen.has(before as Passage)) media.add(medium);
  }
}

export function keepLabels(draft: Draft): void {
  keepSubtitle(draft);
  keepRecipeFacts(draft);
  keepNumberedSources(draft);
  keepVideoPlaceholders(draft);
}
