import { holds } from '../features';
import { HINTS, OUTSIDE_ARTICLE, type Hint } from '../features/hints';
import type { Passage, Region, PageFeatures } from '../features/types';
import { share } from './scales';

/** The region that most directly holds the most prose, outside parts named as something else. */
export function findCore({ page, regions, passages }: PageFeatures): Region {
  const weights = new Float64Array(regions.length);
  let core = page;
  let most = 0;
  for (const { region, prose, hints } of passages) {
    let weight = hints & OUTSIDE_ARTICLE ? prose / 5 : prose;
    let holder = region.blocks > 1 ? region : region.wider;
    for (let level = 0; holder && level < 3; level++, holder = holder.wider, weight /= 2) {
      const sum = (weights[holder.index] = (weights[holder.index] ?? 0) + weight);
      if (sum > most) [core, most] = [holder, sum];
    }
  }
  return core;
}

/** What a region takes over from its ancestors. */
export interface Lineage {
  /** For each hint, how little of the page's prose the nearest region so named holds. The names of wrappers mislead. */
  hints: Record<Hint, number>;
  /** The two nearest regions with a known name. */
  named: Region | null;
  outerNamed: Region | null;
  leastScore: number;
  leastMeanScore: number;
  bestMeanScore: number;
  /** The innermost regions that also hold the headline, and the core. */
  withHeadline: Region;
  withCore: Region;
  /** The outermost region that holds none of the core, or the core's child that it is in. */
  branch: Region;
  /** The nearest region of several blocks that has look-alikes beside it: a card, post or section. */
  repeated: Region | null;
  /** The nearest `article` element. */
  article: Region | null;
  isInMain: boolean;
}

export function traceLineages({ page, regions }: PageFeatures, headline: Passage | null, core: Region): Lineage[] {
  const top: Lineage = {
    hints: Object.fromEntries(HINTS.map((hint) => [hint, 0])) as Lineage['hints'],
    named: null,
    outerNamed: null,
    leastScore: 50,
    leastMeanScore: 50,
    bestMeanScore: 0,
    withHeadline: page,
    withCore: page,
    branch: page,
    repeated: null,
    article: null,
    isInMain: false,
  };
  const lineages: Lineage[] = [];
  for (const region of regions) {
    const outer = (region.parent && lineages[region.parent.index]) ?? top;
    const { hintList, mean, least } = region.naming;
    let { hints } = outer;
    for (const hint of hintList) hints = { ...hints, [hint]: 110 - share(region.prose, page.prose) };
    const isNamed = mean > 0 && region.name !== '';
    const holdsCore = region.first <= core.first && region.end >= core.end;
    const counts = mean > 0 && !holdsCore;
    lineages.push({
      hints,
      named: isNamed ? region : outer.named,
      outerNamed: isNamed ? outer.named : outer.outerNamed,
      leastScore: counts ? Math.min(least, outer.leastScore) : outer.leastScore,
      leastMeanScore: counts ? Math.min(mean, outer.leastMeanScore) : outer.leastMeanScore,
      bestMeanScore: Math.max(mean, outer.bestMeanScore),
      withHeadline: headline && holds(region, headline) ? region : outer.withHeadline,
      withCore: holdsCore ? region : outer.withCore,
      branch: holdsCore || outer.branch === outer.withCore ? region : outer.branch,
      repeated: region.blocks > 1 && region.alike.members > 1 ? region : outer.repeated,
      article: region.tag === 'article' ? region : outer.article,
      isInMain: outer.isInMain || region.tag === 'main',
    });
  }
  return lineages;
}
